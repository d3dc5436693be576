import { addDays } from '../dates.js';
import { findBaselineSession, findWeek, listWeeksInRange } from '../schedule/lookup.js';
import { findRecord } from '../records.js';
import { getTemplate } from '../workouts/catalog.js';
import { buildWeek } from './buildWeeks.js';
import { deriveDrafts } from './deriveDrafts.js';
import { isUnfinished } from './drafts.js';
import { getWeek, getWeeks } from './getWeeks.js';
import { getSessionLogId } from '../logs/logRecords.js';
import { createDayRange, filterByRange } from '../ranges.js';
import { applyPoolUnit } from './poolUnit.js';
import { isUnfinishedAndHard } from './stages/easyShare.js';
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
  const session = findBaselineSession(state.plan, sessionId);
  return session && getMovedDate(state, session);
}

/**
 * Derives a session from its date alone. Returns undefined for a hard one, which depends on the rest
 * of its week through the 80% rule.
 */
function findEasySession(state, sessionId, date, context) {
  const baselineWeek = findWeek(state.plan, date);
  const baselineSession = findBaselineSession(state.plan, sessionId);
  if (!baselineWeek || !baselineSession || getTemplate(baselineSession.templateId).isHard)
    return undefined;
  const { drafts, logs } = deriveDrafts(state, createDayRange(date), context);
  const easyDrafts = drafts.filter(
    (draft) => draft.id === sessionId && !isUnfinishedAndHard(draft),
  );
  return applyPoolUnit(buildWeek(baselineWeek, easyDrafts, logs, context), logs, state.profile)
    .sessions[0];
}

/** Returns the session with sessionId, or undefined when it is absent or removed. */
export function getSession(state, sessionId, context) {
  const date = findSessionDate(state, sessionId);
  if (!date) return undefined;
  return (
    findEasySession(state, sessionId, date, context) ??
    listSessions(state, createDayRange(date), context).find(({ id }) => id === sessionId)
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
