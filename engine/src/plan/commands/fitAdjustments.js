// Fits session adjustments to the sessions of an edited plan.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays } from '../../dates.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { getBaselineDate } from '../../schedule/lookup.js';
import { isInMoveWindow } from '../../schedule/moveWindow.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';

const DAY_WIDE_TYPES = ['skip', 'easier', 'shorter'];

function hasAdjustment(adjustments, type, sessionId) {
  return adjustments.some((other) => other.type === type && other.sessionId === sessionId);
}

/** Tells whether a session has an adjustment of type, or is skipped and so needs none. */
function isCovered(adjustments, type, sessionId) {
  return (
    hasAdjustment(adjustments, type, sessionId) || hasAdjustment(adjustments, 'skip', sessionId)
  );
}

/** Returns sessions on the dates that adjustments move them to. A moved one has its latest `move`. */
export function applyMoves(sessions, adjustments) {
  const moves = adjustments.filter(({ type }) => type === 'move');
  const movesBySessionId = keyBy(sortBy(moves, 'createdAt'), 'sessionId');
  return sessions.map((session) => {
    const move = movesBySessionId[session.id];
    return move ? { ...session, date: move.date, move } : session;
  });
}

/** Returns adjustment with `date` when every session of its day has an adjustment of its type. */
export function addCoveredDate(adjustment, adjustments, movedSessions) {
  if (!DAY_WIDE_TYPES.includes(adjustment.type)) return adjustment;
  const { date } = movedSessions.find(({ id }) => id === adjustment.sessionId);
  const coversDay = movedSessions
    .filter((session) => session.date === date)
    .every(({ id }) => isCovered(adjustments, adjustment.type, id));
  return coversDay ? { ...adjustment, date } : adjustment;
}

/** Returns a copy of each day-wide original for each session of its day that lacks its type. */
function listDayWideCopies(originals, adjustments, sessions) {
  const ownMoveIds = new Set(originals.map(({ id }) => id));
  const candidates = applyMoves(sessions, adjustments).filter(
    ({ move }) => !ownMoveIds.has(move?.id),
  );
  const copies = originals
    .filter(({ type, date }) => date && DAY_WIDE_TYPES.includes(type))
    .flatMap((original) =>
      candidates
        .filter(({ date }) => date === original.date)
        .filter(({ id }) => !isCovered(adjustments, original.type, id))
        .map(({ id: sessionId }) => ({
          ...original,
          id: `${original.type}:${sessionId}`,
          sessionId,
        })),
    );
  return uniqBy(copies, 'id');
}

function findMoveConflict(session, date, movedSessions, { plan, today }) {
  const daySessions = movedSessions.filter(
    (other) => other.date === date && other.id !== session.id,
  );
  const availability = getDayAvailability(plan, date, { today });
  return findPlacementConflict(session, daySessions, availability, { isAthleteMove: true });
}

/** Returns a session that the edit added to date, the long session last. */
function findAddedSession(date, movedSessions, { baseSessionIds }) {
  const addedSessions = movedSessions.filter(
    (session) => session.date === date && !session.move && !baseSessionIds.has(session.id),
  );
  return sortBy(addedSessions, 'isLong')[0];
}

function isMoveDisplaced(session, movedSessions, target) {
  const conflictCode = findMoveConflict(session, session.date, movedSessions, target);
  if (conflictCode !== 'dayFull') return conflictCode !== null;
  return findAddedSession(session.date, movedSessions, target) !== undefined;
}

/**
 * Returns adjustments in which the displaced move of session becomes a swap. Failing that it is
 * removed, or goes to an adjacent day when the session's baseline date cannot take it back.
 */
function resolveMove(session, adjustments, movedSessions, target) {
  const { id: sessionId, move } = session;
  const baselineDate = getBaselineDate(sessionId);
  const hasRoom = (date) =>
    isInMoveWindow(sessionId, date) && !findMoveConflict(session, date, movedSessions, target);
  const addedSession = findAddedSession(move.date, movedSessions, target);
  if (addedSession && hasRoom(baselineDate)) {
    const swapFields = { id: `move:${addedSession.id}`, sessionId: addedSession.id };
    const swapMove = { ...pick(move, 'type', 'createdAt', 'groupId'), ...swapFields };
    return [...adjustments, { ...swapMove, date: baselineDate }];
  }
  const otherAdjustments = adjustments.filter(
    (other) => other.type !== 'move' || other.sessionId !== sessionId,
  );
  const adjacentDates = [addDays(move.date, -1), addDays(move.date, 1)];
  const date = !hasRoom(baselineDate) && adjacentDates.find(hasRoom);
  return date ? [...otherAdjustments, { ...move, date }] : otherAdjustments;
}

function resolveMoves(adjustments, target) {
  const movedSessions = applyMoves(target.sessions, adjustments).filter(
    ({ id }) => !hasAdjustment(adjustments, 'skip', id),
  );
  const session = movedSessions.find(
    (candidate) => candidate.move && isMoveDisplaced(candidate, movedSessions, target),
  );
  if (!session) return adjustments;
  return resolveMoves(resolveMove(session, adjustments, movedSessions, target), target);
}

/**
 * Returns what originals become in target, `{ plan, sessions, baseSessionIds, today }`. sessions are
 * plan's unlogged ones, and baseSessionIds identify those that existed before the day's edits.
 */
export function fitAdjustments(originals, target) {
  const sessionIds = new Set(target.sessions.map(({ id }) => id));
  const remainingOriginals = originals.filter(({ sessionId }) => sessionIds.has(sessionId));
  const adjustments = resolveMoves(remainingOriginals, target);
  return [...adjustments, ...listDayWideCopies(originals, adjustments, target.sessions)];
}
