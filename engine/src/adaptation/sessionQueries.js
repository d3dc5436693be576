import { addDays } from '../dates.js';
import { getBaselineDate, listBaselineSessions, listWeeksInRange } from '../schedule/lookup.js';
import { findRecord } from '../records.js';
import { isUnfinished } from './drafts.js';
import { getWeek, getWeeks } from './getWeeks.js';
import { getSessionLogId } from '../logs/logRecords.js';
import { createDayRange, filterByRange } from '../ranges.js';
import { getMovedDate } from './stages/moves.js';

const UP_NEXT_COUNT = 5;

/** Returns the sessions from fromDate to toDate inclusive; by default, all of them. */
export function listSessions(state, range, context) {
  const sessions = getWeeks(state, range, context).flatMap((week) => week.sessions);
  return filterByRange(sessions, range);
}

/** Returns the date of a session's log or latest move, or else its baseline date. */
export function findSessionDate(state, sessionId) {
  const log = findRecord(state, 'logs', getSessionLogId(sessionId));
  if (log) return log.date;
  const sessions = listBaselineSessions(state.plan, createDayRange(getBaselineDate(sessionId)));
  const session = sessions.find(({ id }) => id === sessionId);
  return session && getMovedDate(state, session);
}

/** Returns the session with sessionId, or undefined when it is absent or removed. */
export function getSession(state, sessionId, context) {
  const date = findSessionDate(state, sessionId);
  return (
    date && listSessions(state, createDayRange(date), context).find(({ id }) => id === sessionId)
  );
}

/** Returns the next five unfinished sessions after today. derivedWeeks are not derived again. */
export function listNextSessions(state, derivedWeeks, context) {
  const range = { fromDate: addDays(context.today, 1) };
  const sessions = [];
  for (const { index, endDate } of listWeeksInRange(state.plan, range)) {
    const week =
      derivedWeeks.find((derivedWeek) => derivedWeek.index === index) ??
      getWeek(state, endDate, context);
    sessions.push(...filterByRange(week.sessions, range).filter(isUnfinished));
    if (sessions.length >= UP_NEXT_COUNT) break;
  }
  return sessions.slice(0, UP_NEXT_COUNT);
}

/** Returns the next five unfinished sessions after today. */
export function getUpNext(state, context) {
  return listNextSessions(state, [], context);
}
