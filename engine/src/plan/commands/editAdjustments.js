// Reapplies the athlete's adjustments of upcoming sessions after each edit of a day. An original is
// an adjustment as the athlete made it. Its `date` is a move's destination or, for a skip or an
// easing, the day that it covers as a whole. The checkpoint refers to the originals, so each edit
// derives the stored adjustments from them and not from the result of the edit before.
import differenceBy from 'lodash/differenceBy.js';
import isMatch from 'lodash/isMatch.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import unionBy from 'lodash/unionBy.js';

import { addDays } from '../../dates.js';
import {
  deleteRecords,
  findRecord,
  findStoredRecord,
  listRecords,
  saveRecords,
} from '../../records.js';
import { listWeeksInRange } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { getLoggedSessionIds } from '../generateWeeks.js';
import { findOpenCheckpoint } from './checkpoint.js';
import { addCoveredDate, applyMoves, fitAdjustments } from './fitAdjustments.js';

function getDayKey({ id, type, date }) {
  return date && type !== 'move' ? `${type}:${date}` : id;
}

function getStoredKey({ id, type, date }) {
  return type === 'move' ? `${id}:${date}` : id;
}

function listCheckpointOriginals(state, today) {
  const references = findOpenCheckpoint(state.plan, today)?.adjustments ?? [];
  return references.flatMap((reference) => {
    const adjustment = findStoredRecord(state, 'adjustments', reference.id);
    return adjustment ? { ...omit(adjustment, 'deletedAt'), ...reference } : [];
  });
}

/** Returns a function that lists a plan's unlogged sessions that can fall on today or later. */
function createSessionLister(state, originals, today) {
  const listSessions = (plan) =>
    listWeeksInRange(plan, { fromDate: addDays(today, -MAX_MOVE_DAYS) }).flatMap(
      (week) => week.sessions,
    );
  const closedSessionIds = getLoggedSessionIds(state);
  for (const session of applyMoves(listSessions(state.plan), listRecords(state, 'adjustments'))) {
    const hasOriginal = originals.some(({ sessionId }) => sessionId === session.id);
    if (session.move && session.date < today && !hasOriginal) closedSessionIds.add(session.id);
  }
  return (plan) => listSessions(plan).filter(({ id }) => !closedSessionIds.has(id));
}

/** Returns the stored adjustments of those sessions that fall on today or later, as originals. */
function listUpcomingAdjustments(state, sessions, today) {
  const adjustments = listRecords(state, 'adjustments');
  const upcomingSessions = applyMoves(sessions, adjustments).filter(({ date }) => date >= today);
  const sessionIds = new Set(upcomingSessions.map(({ id }) => id));
  const upcomingAdjustments = adjustments.filter(({ sessionId }) => sessionIds.has(sessionId));
  return upcomingAdjustments.map((adjustment) =>
    addCoveredDate(adjustment, upcomingAdjustments, upcomingSessions),
  );
}

/**
 * Returns originals with the athlete's changes since the last edit, so that fitOriginals gives
 * storedAdjustments. Undoing part of a day-wide adjustment ends all originals of that day and type.
 */
function updateOriginals(originals, storedAdjustments, fitOriginals) {
  const addUnexplained = (candidates) =>
    unionBy(candidates, differenceBy(storedAdjustments, fitOriginals(candidates), 'id'), 'id');
  const candidates = addUnexplained(originals);
  const unstored = differenceBy(fitOriginals(candidates), storedAdjustments, getStoredKey);
  return addUnexplained(differenceBy(candidates, unstored, getDayKey));
}

function replaceAdjustments(state, previousAdjustments, adjustments, context) {
  const changedRecords = adjustments
    .map((adjustment) => omit(adjustment, 'updatedAt', adjustment.type === 'move' ? [] : 'date'))
    .filter((record) => !isMatch(findRecord(state, 'adjustments', record.id), record));
  const removedRecords = differenceBy(previousAdjustments, adjustments, 'id').map(({ id }) =>
    findRecord(state, 'adjustments', id),
  );
  const savedState = saveRecords(state, 'adjustments', changedRecords, context);
  return deleteRecords(savedState, 'adjustments', removedRecords, context);
}

/**
 * Returns `{ state, adjustmentReferences }`: state with the adjustments of previousState fitted to
 * its plan, and the checkpoint's references to their originals. basePlan is the checkpoint's plan.
 */
export function reapplyAdjustments(previousState, state, basePlan, context) {
  const { today } = context;
  const checkpointOriginals = listCheckpointOriginals(previousState, today);
  const listSessions = createSessionLister(previousState, checkpointOriginals, today);
  const baseSessionIds = new Set(listSessions(basePlan).map(({ id }) => id));
  const fitToPlan = (originals, plan) =>
    fitAdjustments(originals, { plan, sessions: listSessions(plan), baseSessionIds, today });

  const storedAdjustments = listUpcomingAdjustments(
    previousState,
    listSessions(previousState.plan),
    today,
  );
  const originals = updateOriginals(checkpointOriginals, storedAdjustments, (candidates) =>
    fitToPlan(candidates, previousState.plan),
  );
  return {
    state: replaceAdjustments(state, storedAdjustments, fitToPlan(originals, state.plan), context),
    adjustmentReferences: originals.map((original) => pick(original, 'id', 'date')),
  };
}
