// The risks of a move or of a harder session, which the athlete sees before the change applies.
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import find from 'lodash/find.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqWith from 'lodash/uniqWith.js';
import without from 'lodash/without.js';

import { countDaysBetween } from '../../dates.js';
import { widenRange } from '../../ranges.js';
import { MAX_RACE_WEEK_DURATION_MIN } from '../../rules/durations.js';
import { isHardDay } from '../../rules/intensity.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { findPlacementConflict, isRideOrRun } from '../../schedule/placementConflict.js';
import { getWeeks } from '../getWeeks.js';
import { findSessionDate } from '../sessionQueries.js';
import { hasAdjustment } from './sessionAdjustments.js';

const CHECKED_TYPES = ['move', 'harder'];
const SAME_DAY_CONFLICTS = ['sameSport', 'besideLongSession'];

function isHardOrLong(session) {
  return isHardDay(session.date, [session]) || (session.isLong && isRideOrRun(session));
}

/** Returns the type of the warning about two sessions on their dates, or null. */
function findPairConflict(plan, session, otherSession) {
  const dayCount = Math.abs(countDaysBetween(session.date, otherSession.date));
  if (dayCount > 1) return null;
  if (dayCount === 0) {
    const availability = getDayAvailability(plan, session.date);
    const conflict = findPlacementConflict(session, [otherSession], availability);
    if (SAME_DAY_CONFLICTS.includes(conflict)) return conflict;
  }
  return isHardOrLong(session) && isHardOrLong(otherSession) ? 'besideHardDay' : null;
}

/** Tells whether session has the date and the intensity that the planner gave it. */
function isAsPlanned(session) {
  return CHECKED_TYPES.every((type) => !hasAdjustment(session, type));
}

function findRaceWarning(plan, previousSession, session) {
  const week = findWeek(plan, session.date);
  const isNearer = week.race && session.date > previousSession.date;
  if (!isNearer || session.durationMin <= MAX_RACE_WEEK_DURATION_MIN) return null;
  return { type: 'nearRace', session, dayCount: countDaysBetween(session.date, week.endDate) };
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
  const newReasons = differenceBy(session.reasons, previousSession.reasons, 'text').filter(
    ({ code }) => code !== 'move',
  );
  // An outage's reason names its days, and the equipment reason before it does not.
  const reason = newReasons.find(({ code }) => code !== 'equipment') ?? newReasons[0];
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

/** Returns the race warning of a changed session, and a warning for each new conflict with another. */
function listSessionWarnings(plan, sessionId, before, after) {
  const previousSession = find(before.sessions, { id: sessionId });
  const session = find(after.sessions, { id: sessionId });
  if (!previousSession || !session) return [];
  const pairWarnings = without(after.sessions, session).map((otherSession) => {
    const type = findPairConflict(plan, session, otherSession);
    if (!type || [session, otherSession].every(isAsPlanned)) return null;
    const previousOther = find(before.sessions, { id: otherSession.id });
    const previousType = previousOther && findPairConflict(plan, previousSession, previousOther);
    return type === previousType ? null : { type, session, otherSession };
  });
  return [findRaceWarning(plan, previousSession, session), ...pairWarnings];
}

/** Tells whether the warnings first and second name the same two sessions, as when both moved. */
function isSamePair(first, second) {
  return (
    first.otherSession &&
    first.otherSession === second.session &&
    first.session === second.otherSession
  );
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
 * Returns the risks of changedState, the result of moveSession, switchDays, hardenSession, an undo or a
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
  const targetDates = adjustments
    .filter(({ type }) => type === 'move')
    .map(({ sessionId }) => findSessionDate(changedState, sessionId));
  const dates = sessionIds.map(getBaselineDate).sort();
  const range = widenRange({ fromDate: dates[0], toDate: dates.at(-1) }, MAX_MOVE_DAYS + 1);
  const before = readSessions(state, range, context);
  const after = readSessions(changedState, range, context);
  const warnings = compact([
    ...sessionIds.flatMap((sessionId) => listSessionWarnings(state.plan, sessionId, before, after)),
    ...uniq(compact(targetDates)).flatMap((date) =>
      listDayWarnings(state.plan, date, before, after),
    ),
  ]);
  return uniqWith(warnings, isSamePair);
}
