import sortBy from 'lodash/sortBy.js';

import { countDaysBetween, listDates } from '../../dates.js';
import { CommandError, parseInput } from '../../errors.js';
import { getBaselineDate } from '../../schedule/lookup.js';
import { filterRecords } from '../../records.js';
import { dateSchema } from '../../schemas/fields.js';
import { isUnfinished } from '../drafts.js';
import { isTimeOff } from '../periods.js';
import { createDayRange, widenRange } from '../../ranges.js';
import { getSession, listSessions } from '../sessionQueries.js';
import { findMoveConflict, MAX_MOVE_DAYS } from '../stages/moves.js';
import {
  addSessionAdjustments,
  assertUnfinished,
  requireSession,
  sessionInputSchema,
} from './sessionAdjustments.js';

const MAX_SESSIONS_PER_DAY = 2;

const moveInputSchema = sessionInputSchema.extend({ date: dateSchema });

function findRefusalCode(state, sessionId, date, context) {
  if (date < context.today) return 'moveToPast';
  if (isTimeOff(state, date)) return 'moveToTimeOff';
  return findMoveConflict(state.plan, sessionId, date);
}

/** Leaves a long session on its day if it can; then prefers the same sport and a similar length. */
function findSwappedSession(state, session, daySessions, context) {
  const candidates = daySessions.filter(
    (candidate) =>
      isUnfinished(candidate) && !findRefusalCode(state, candidate.id, session.date, context),
  );
  return sortBy(candidates, [
    (candidate) => candidate.isLong && !session.isLong,
    (candidate) => candidate.sport !== session.sport,
    (candidate) => Math.abs(candidate.durationMin - session.durationMin),
  ])[0];
}

/** Returns `{ date, swappedSession }` for each valid date. fixedSessionIds are never swapped. */
function listSessionMoves(state, session, context, fixedSessionIds = []) {
  const range = widenRange(createDayRange(getBaselineDate(session.id)), MAX_MOVE_DAYS);
  const sessions = listSessions(state, range, context).filter(({ status }) => status !== 'skipped');
  return listDates(range.fromDate, range.toDate)
    .filter((date) => date !== session.date && !findRefusalCode(state, session.id, date, context))
    .flatMap((date) => {
      const daySessions = sessions.filter((candidate) => candidate.date === date);
      if (daySessions.length < MAX_SESSIONS_PER_DAY) return [{ date, swappedSession: null }];
      const movableSessions = daySessions.filter(({ id }) => !fixedSessionIds.includes(id));
      const swappedSession = findSwappedSession(state, session, movableSessions, context);
      return swappedSession ? [{ date, swappedSession }] : [];
    });
}

/** Returns `{ date, swappedSession }` for each date that moveSession accepts, earliest first. */
export function listMoveDates(state, { sessionId }, context) {
  const session = getSession(state, sessionId, context);
  return session && isUnfinished(session) ? listSessionMoves(state, session, context) : [];
}

/** Returns the valid date nearest to date, the later one of two equally near, or null. */
function findNearestDate(moves, date) {
  const [nearestMove] = sortBy(moves, [
    (move) => Math.abs(countDaysBetween(date, move.date)),
    (move) => move.date < date,
  ]);
  return nearestMove?.date ?? null;
}

/** Moves a session to date. When that day already has two sessions, one of them swaps with it. */
export function moveSession(state, input, context) {
  const { sessionId, date, groupId } = parseInput(moveInputSchema, input);
  const session = requireSession(state, sessionId, context);
  assertUnfinished(session);
  if (date === session.date) return state;

  // A swap must not send back a session that the same group has just moved.
  const group = groupId
    ? filterRecords(state, 'adjustments', (other) => other.groupId === groupId)
    : [];
  const groupSessionIds = group.map((adjustment) => adjustment.sessionId);
  const moves = listSessionMoves(state, session, context, groupSessionIds);
  const move = moves.find((candidate) => candidate.date === date);
  if (!move) {
    const code = findRefusalCode(state, sessionId, date, context) ?? 'dayFull';
    const details = { date, nearestDate: findNearestDate(moves, date) };
    throw new CommandError(code, `Session ${sessionId} cannot move to ${date} (${code})`, details);
  }
  if (!move.swappedSession) {
    return addSessionAdjustments(state, [{ type: 'move', groupId, sessionId, date }], context);
  }
  const swap = { type: 'move', groupId: groupId ?? context.createId() };
  const changes = [
    { ...swap, sessionId, date },
    { ...swap, sessionId: move.swappedSession.id, date: session.date },
  ];
  return addSessionAdjustments(state, changes, context);
}
