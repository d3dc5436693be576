// The risks of a move or of a harder session, which the athlete sees before the change applies.
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { countDaysBetween } from '../../dates.js';
import { widenRange } from '../../ranges.js';
import { MAX_RACE_WEEK_DURATION_MIN } from '../../rules/durations.js';
import { isHardDay } from '../../rules/intensity.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { findPlacementConflict, isRideOrRun } from '../../schedule/placementConflict.js';
import { getWeeks } from '../getWeeks.js';
import { MAX_MOVE_DAYS } from '../stages/moves.js';

const CHECKED_TYPES = ['move', 'harder'];
const SAME_DAY_CONFLICTS = ['sameSport', 'besideLongSession'];

function isHardOrLong(session) {
  return isHardDay(session.date, [session]) || (session.isLong && isRideOrRun(session));
}

/** Returns the hard or long sessions within one day of session, if that is hard or long too. */
function listHardNeighbors(session, sessions) {
  if (!isHardOrLong(session)) return [];
  return sessions.filter(
    (other) =>
      other.id !== session.id &&
      isHardOrLong(other) &&
      Math.abs(countDaysBetween(session.date, other.date)) <= 1,
  );
}

function findRaceWarning(plan, previousSession, session) {
  const week = findWeek(plan, session.date);
  const isNearer = week.race && session.date > previousSession.date;
  if (!isNearer || session.durationMin <= MAX_RACE_WEEK_DURATION_MIN) return null;
  return { type: 'nearRace', session, dayCount: countDaysBetween(session.date, week.endDate) };
}

/** Returns the warning of a conflict with daySessions or, without one, of a hard neighbor. */
function findSpacingWarning(plan, session, daySessions, newNeighbors) {
  const type = findPlacementConflict(session, daySessions, getDayAvailability(plan, session.date));
  if (SAME_DAY_CONFLICTS.includes(type)) return { type, session, otherSession: daySessions[0] };
  const [otherSession] = newNeighbors;
  return otherSession ? { type: 'besideHardDay', session, otherSession } : null;
}

function findMinutesWarning(plan, date, sessions) {
  const { maxMinutes } = getDayAvailability(plan, date);
  const totalMin = sumBy(sessions, (session) => (session.date === date ? session.durationMin : 0));
  return totalMin > maxMinutes ? { type: 'overDayMinutes', date, totalMin, maxMinutes } : null;
}

/** Returns a warning when session has another sport, or fewer minutes, than previousSession. */
function findReductionWarning(previousSession, session) {
  const isReduced =
    session.sport !== previousSession.sport ||
    session.durationMin < previousSession.durationMin ||
    session.hardMin < previousSession.hardMin;
  const reason = differenceBy(session.reasons, previousSession.reasons, 'text').findLast(
    ({ code }) => code !== 'move',
  );
  return isReduced && reason ? { type: 'sessionReduced', previousSession, session, reason } : null;
}

/** Returns the unskipped sessions and the removed sessions of the weeks that overlap range. */
function readSessions(state, range, context) {
  const weeks = getWeeks(state, range, context);
  return {
    sessions: weeks.flatMap((week) => week.sessions).filter(({ status }) => status !== 'skipped'),
    removedSessions: weeks.flatMap((week) => week.removedSessions),
  };
}

function listSessionWarnings(plan, sessionId, before, after) {
  const [previousSession, session] = [before, after].map(({ sessions }) =>
    sessions.find(({ id }) => id === sessionId),
  );
  if (!previousSession || !session) return [];
  const newNeighbors = differenceBy(
    listHardNeighbors(session, after.sessions),
    listHardNeighbors(previousSession, before.sessions),
    'id',
  );
  const newDaySessions = after.sessions.filter(
    ({ id, date }) => id !== sessionId && date === session.date && date !== previousSession.date,
  );
  return [
    findRaceWarning(plan, previousSession, session),
    findSpacingWarning(plan, session, newDaySessions, newNeighbors),
  ];
}

/** Returns the warnings about the sessions that a move to date shortens, replaces or removes. */
function listDayWarnings(plan, date, before, after) {
  const sessionWarnings = before.sessions.map((previousSession) => {
    const isOnDate = (session) => session.id === previousSession.id && session.date === date;
    const removedSession = after.removedSessions.find(isOnDate);
    if (removedSession) return { type: 'sessionRemoved', session: removedSession };
    const session = after.sessions.find(isOnDate);
    return session && findReductionWarning(previousSession, session);
  });
  return [findMinutesWarning(plan, date, after.sessions), ...sessionWarnings];
}

/**
 * Returns the risks of changedState, the result of moveSession, switchDays, hardenSession or a
 * proposal on state. A warning has a `type` and these fields, with sessions as in changedState:
 * - `nearRace`: session, dayCount;
 * - `sameSport`, `besideLongSession`, `besideHardDay`: session, otherSession;
 * - `overDayMinutes`: date, totalMin, maxMinutes;
 * - `sessionReduced`: previousSession, session, reason;
 * - `sessionRemoved`: session.
 */
export function listChangeWarnings(state, changedState, context) {
  const adjustments = difference(changedState.adjustments, state.adjustments).filter(({ type }) =>
    CHECKED_TYPES.includes(type),
  );
  if (adjustments.length === 0) return [];
  const sessionIds = uniq(adjustments.map(({ sessionId }) => sessionId));
  const targetDates = uniq(compact(adjustments.map(({ date }) => date)));
  const dates = sessionIds.map(getBaselineDate).sort();
  const range = widenRange({ fromDate: dates[0], toDate: dates.at(-1) }, MAX_MOVE_DAYS + 1);
  const before = readSessions(state, range, context);
  const after = readSessions(changedState, range, context);
  return compact([
    ...sessionIds.flatMap((sessionId) => listSessionWarnings(state.plan, sessionId, before, after)),
    ...targetDates.flatMap((date) => listDayWarnings(state.plan, date, before, after)),
  ]);
}
