// Regenerates the part of a plan that an edit may change. Past weeks are never touched.
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';

import { addDays, getWeekday } from '../../dates.js';
import { deleteRecords, listRecords, omitAbsentFields, saveRecords } from '../../records.js';
import { appendNextWeeks, appendWeeks, getLoggedSessionIds } from '../generateWeeks.js';
import {
  findWeek,
  getBaselineDate,
  getNearestWeek,
  getSchedulePeriod,
  listWeeksInRange,
} from '../../schedule/lookup.js';

export function updatePlan(state, changes) {
  return { ...state, plan: { ...state.plan, ...changes } };
}

/** Returns state with changes made to the week with weekIndex. A null value removes its field. */
export function updateWeek(state, weekIndex, changes) {
  const weeks = state.plan.weeks.map((week) =>
    week.index === weekIndex ? omitAbsentFields({ ...week, ...changes }) : week,
  );
  return updatePlan(state, { weeks });
}

/** Returns state with the weeks after the current one planned again. */
export function replanLaterWeeks(state, today) {
  const { weeks } = state.plan;
  const keptWeekCount = getNearestWeek(state.plan, today).index;
  const shortenedState = updatePlan(state, { weeks: weeks.slice(0, keptWeekCount) });
  return appendNextWeeks(shortenedState, today, weeks.slice(keptWeekCount));
}

/** Returns state with the current week planned again as outline, and the later weeks. */
export function replanCurrentWeek(state, today, { outline, earliestDate = today }) {
  const fromDate = max([today, earliestDate]);
  const { weeks } = state.plan;
  const replacedWeeks = weeks.slice(outline.index - 1);
  const shortenedState = updatePlan(state, { weeks: weeks.slice(0, outline.index - 1) });
  const currentState = appendWeeks(shortenedState, [outline], { today, fromDate, replacedWeeks });
  return appendNextWeeks(currentState, today, replacedWeeks);
}

function listSessionIds(plan, fromDate) {
  return listWeeksInRange(plan, { fromDate }).flatMap((week) => week.sessions.map(({ id }) => id));
}

function isTrainingDate({ plan, race }, date) {
  const isRestDay = getWeekday(date) === getSchedulePeriod(plan, date).restDay;
  return findWeek(plan, date) !== undefined && date !== race.date && !isRestDay;
}

function deleteRemovedSessionAdjustments(previousState, state, context) {
  const previousSessionIds = new Set(listSessionIds(previousState.plan, context.today));
  const sessionIds = new Set(listSessionIds(state.plan, context.today));
  const adjustments = listRecords(state, 'adjustments').filter(
    ({ sessionId }) => previousSessionIds.has(sessionId) && !sessionIds.has(sessionId),
  );
  return deleteRecords(state, 'adjustments', adjustments, context);
}

/** Returns move deleted, or on an adjacent day when deletion would put its session in the past. */
function resolveInvalidMove(state, move, { today, now }) {
  const date = [addDays(move.date, -1), addDays(move.date, 1)].find(
    (adjacentDate) => adjacentDate >= today && isTrainingDate(state, adjacentDate),
  );
  const isRedirected = date && getBaselineDate(move.sessionId) < today;
  return isRedirected ? { ...move, date } : { ...move, deletedAt: now };
}

/** Resolves the moves to a day that now holds no sessions. */
function resolveInvalidMoves(state, context) {
  const loggedSessionIds = getLoggedSessionIds(state);
  const moves = listRecords(state, 'adjustments')
    .filter(({ type, sessionId }) => type === 'move' && !loggedSessionIds.has(sessionId))
    .filter(({ date }) => date >= context.today && !isTrainingDate(state, date))
    .map((move) => resolveInvalidMove(state, move, context));
  return saveRecords(state, 'adjustments', moves, context);
}

/** Ends a command: raises the version once if the plan or its race differs from previousState's. */
export function finishReplan(previousState, state, context) {
  const { plan, race } = previousState;
  if (state.race === race && isEqual(state.plan, plan)) {
    return state.profile === previousState.profile ? previousState : { ...state, plan };
  }
  const versionedState = updatePlan(state, { version: plan.version + 1 });
  const prunedState = deleteRemovedSessionAdjustments(previousState, versionedState, context);
  return resolveInvalidMoves(prunedState, context);
}
