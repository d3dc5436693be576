// The path of every plan edit: restore the day's checkpoint, then replan for the net difference.
// An edit is `{ profile, race, statedFields, isRestart, hasLogs }`:
// - statedFields are the profile's hours and lengths that count as stated even when unchanged;
// - isRestart applies them from today, without the limits of the earlier weeks;
// - hasLogs tells whether anything was logged before the day's first edit.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import { listRecords } from '../../records.js';
import { getLoggedSessionIds, updatePlan } from '../generateWeeks.js';
import { createCheckpoint, findOpenCheckpoint, restoreCheckpoint } from './checkpoint.js';
import { startPlan } from './createTrainingState.js';
import { assertDatePlausible, assertPlanStarted, isBuiltOnLaterDate } from './deviceDate.js';
import { reapplyAdjustments } from './editAdjustments.js';
import { fitWeeksToDate } from './fitWeeksToDate.js';
import { affectsPlan, replanWeeks } from './replan.js';

const CHECKPOINT_EDIT_FIELDS = ['statedFields', 'isRestart', 'hasLogs'];

/** Returns the net edit that has been made on today. */
export function getOpenEdit(state, today) {
  return {
    profile: state.profile,
    race: state.race,
    statedFields: [],
    isRestart: false,
    hasLogs: listRecords(state, 'logs').length > 0,
    ...pick(findOpenCheckpoint(state.plan, today), CHECKPOINT_EDIT_FIELDS),
  };
}

/** Returns state without the edits of today, and without what a later date caused. */
function getBaseState(state, today) {
  const restoredState = restoreCheckpoint(state, today);
  return isBuiltOnLaterDate(restoredState, today)
    ? startPlan(restoredState, today)
    : fitWeeksToDate(restoredState, today);
}

/**
 * Returns the logged sessions of the weeks that today's edits replanned, as loggedSessions.
 * hasAddedSession tells that baseState's plan lacks one of them.
 */
function findLoggedSessions(state, baseState) {
  const listUnsharedSessions = (plan, otherPlan) =>
    plan.weeks
      .filter((week) => week !== otherPlan.weeks[week.index - 1])
      .flatMap((week) => week.sessions);
  const baseIds = new Set(listUnsharedSessions(baseState.plan, state.plan).map(({ id }) => id));
  const loggedSessionIds = getLoggedSessionIds(state);
  const loggedSessions = listUnsharedSessions(state.plan, baseState.plan).filter(({ id }) =>
    loggedSessionIds.has(id),
  );
  return { loggedSessions, hasAddedSession: loggedSessions.some(({ id }) => !baseIds.has(id)) };
}

/** Returns state with the next version if its plan or race differs from previousState's. */
export function raiseVersion(previousState, state) {
  const { plan, race } = previousState;
  const isUnchanged = state.race === race && isEqual(state.plan, plan);
  return isUnchanged ? { ...state, plan } : updatePlan(state, { version: plan.version + 1 });
}

/** Returns state replanned from date, with changes added to the open edit. */
export function editPlan(state, changes, context, date = context.today) {
  assertDatePlausible(state, context);
  const edit = { ...getOpenEdit(state, date), ...changes };
  const baseState = getBaseState(state, date);
  assertPlanStarted(baseState, context);
  const { loggedSessions, hasAddedSession } = findLoggedSessions(state, baseState);
  const isReversed = !affectsPlan(baseState, edit) && !hasAddedSession;
  const editedState = isReversed
    ? { ...baseState, profile: edit.profile, race: edit.race }
    : replanWeeks(baseState, edit, { today: date, loggedSessions, hasAddedSession });
  const plannedState = fitWeeksToDate(editedState, context.today);

  const reapplied = reapplyAdjustments(state, plannedState, baseState.plan, {
    ...context,
    today: date,
  });
  if (isReversed) return raiseVersion(state, reapplied.state);
  const checkpoint = {
    ...createCheckpoint(baseState, date),
    ...pick(edit, CHECKPOINT_EDIT_FIELDS),
    adjustments: reapplied.adjustmentReferences,
  };
  return raiseVersion(state, updatePlan(reapplied.state, { checkpoint }));
}
