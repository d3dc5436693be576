import isMatch from 'lodash/isMatch.js';

import { CommandError } from '../../errors.js';
import { deleteRecords, filterRecords } from '../../records.js';
import { requireRecord } from '../../requireRecord.js';
import { hasReason } from '../drafts.js';
import { getWeek } from '../getWeeks.js';
import { findSessionDate } from '../sessionQueries.js';
import { findMoveRefusal } from './moveRules.js';

const UNDO_CODES_BY_MOVE_CODE = { moveToPast: 'undoToPast', dayFull: 'undoToFullDay' };

// Several of these on one session are separate changes. Several of any other type are duplicates.
const REPEATABLE_TYPES = ['move', 'trim'];

/** Returns the unskipped sessions of date, with those that exceed MAX_SESSIONS_PER_DAY. */
function listCompetingSessions(state, date, context) {
  const { sessions, removedSessions } = getWeek(state, date, context);
  return [
    ...sessions.filter(({ status }) => status !== 'skipped'),
    ...removedSessions.filter((session) => hasReason(session, 'dayFull')),
  ].filter((session) => session.date === date);
}

/** Throws when the deletion of a move or a skip returns its session to a day that refuses it. */
function assertCanReturn(state, restoredState, { type, sessionId }, context) {
  const date = findSessionDate(restoredState, sessionId);
  if (!date) return;
  const isReturning =
    type === 'skip' ? date >= context.today : date !== findSessionDate(state, sessionId);
  if (!isReturning) return;

  const daySessions = listCompetingSessions(restoredState, date, context).filter(
    ({ id }) => id !== sessionId,
  );
  const move = { session: { id: sessionId }, date, daySessions };
  const moveCode = findMoveRefusal(restoredState, move, context);
  if (!moveCode) return;
  const code = UNDO_CODES_BY_MOVE_CODE[moveCode] ?? 'undoToDayOff';
  const message = `Session ${sessionId} cannot return to ${date} (${moveCode})`;
  throw new CommandError(code, message, { sessionId, date });
}

/** Deletes adjustments, unless a session would return to a past, full or unavailable day. */
export function undoAdjustments(state, adjustments, context) {
  const restoredState = deleteRecords(state, 'adjustments', adjustments, context);
  for (const adjustment of adjustments.filter(({ type }) => type === 'move' || type === 'skip')) {
    assertCanReturn(state, restoredState, adjustment, context);
  }
  return restoredState;
}

/** Undoes an adjustment, with the others of its groupId and any duplicate from another phone. */
export function undoAdjustment(state, { adjustmentId }, context) {
  const { groupId, type, sessionId } = requireRecord(state, 'adjustments', adjustmentId);
  const canHaveDuplicates = Boolean(sessionId) && !REPEATABLE_TYPES.includes(type);
  const adjustments = filterRecords(state, 'adjustments', (other) => {
    const isInGroup = groupId !== undefined && other.groupId === groupId;
    const isDuplicate = canHaveDuplicates && isMatch(other, { type, sessionId });
    return other.id === adjustmentId || isInGroup || isDuplicate;
  });
  return undoAdjustments(state, adjustments, context);
}
