import sortBy from 'lodash/sortBy.js';
import without from 'lodash/without.js';

import { countDaysBetween, listDates } from '../../dates.js';
import { CommandError, parseInput } from '../../errors.js';
import { createDayRange, filterByRange, widenRange } from '../../ranges.js';
import { filterRecords } from '../../records.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { getBaselineDate } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { findPlacementConflict, getRemainingMinutes } from '../../schedule/placementConflict.js';
import { dateSchema } from '../../schemas/fields.js';
import { isUnfinished } from '../drafts.js';
import { getSession } from '../sessionQueries.js';
import { findMoveRefusal, listUnskippedSessions } from './moveRules.js';
import {
  addSessionAdjustments,
  assertUnfinished,
  requireSession,
  sessionInputSchema,
} from './sessionAdjustments.js';

const moveInputSchema = sessionInputSchema.extend({ date: dateSchema });

/** Tells whether session respects the pool days and, with daySessions, the minutes of date. */
function fitsCalendar(plan, session, date, daySessions) {
  const availability = getDayAvailability(plan, date);
  const maxMinutes = getRemainingMinutes(daySessions, availability);
  return !findPlacementConflict(session, [], { ...availability, maxMinutes });
}

/**
 * Returns the one of targetSessions that takes session.date, beside sourceSessions. The athlete did
 * not choose it, so the calendar binds it. The order of preference is: not long, then the sport of
 * session, then the nearest durationMin.
 */
function findSwappedSession(state, { session, sourceSessions, targetSessions }, context) {
  const { date } = session;
  const candidates = targetSessions.filter(
    (candidate) =>
      isUnfinished(candidate) &&
      !findMoveRefusal(state, { session: candidate, date, daySessions: sourceSessions }, context) &&
      fitsCalendar(state.plan, candidate, date, sourceSessions),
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
  const sessions = listUnskippedSessions(state, range, context).filter(
    ({ id }) => id !== session.id,
  );
  const sourceSessions = filterByRange(sessions, createDayRange(session.date));
  return without(listDates(range.fromDate, range.toDate), session.date).flatMap((date) => {
    const daySessions = filterByRange(sessions, createDayRange(date));
    const code = findMoveRefusal(state, { session, date, daySessions }, context);
    if (code !== 'dayFull') return code ? [] : [{ date, swappedSession: null }];
    const targetSessions = daySessions.filter(({ id }) => !fixedSessionIds.includes(id));
    const swap = { session, sourceSessions, targetSessions };
    const swappedSession = findSwappedSession(state, swap, context);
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

  // A swap must not reverse an earlier move with the same groupId.
  const group = groupId
    ? filterRecords(state, 'adjustments', (other) => other.groupId === groupId)
    : [];
  const groupSessionIds = group.map((adjustment) => adjustment.sessionId);
  const moves = listSessionMoves(state, session, context, groupSessionIds);
  const move = moves.find((candidate) => candidate.date === date);
  if (!move) {
    const code = findMoveRefusal(state, { session, date, daySessions: [] }, context) ?? 'dayFull';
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
