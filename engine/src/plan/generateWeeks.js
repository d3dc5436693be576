// Plans consecutive weeks, each from a summary of those before it.
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';

import { filterRecords, listRecords } from '../records.js';
import { listWeeksInRange } from '../schedule/lookup.js';
import { outlineNextWeeks } from './outline/outline.js';
import { EMPTY_SUMMARY, extendSummary } from './week/planSummary.js';
import { planWeek } from './week/planWeek.js';
import { createWeekContext } from './week/weekContext.js';

export function getLoggedSessionIds(state) {
  return new Set(listRecords(state, 'logs').map((log) => log.sessionId));
}

/** Returns the date of each moved session's latest move, by session id. */
function getMoveDates(state) {
  const moves = filterRecords(state, 'adjustments', ({ type }) => type === 'move');
  return new Map(sortBy(moves, 'createdAt').map(({ sessionId, date }) => [sessionId, date]));
}

function listPreviousSessions(previousWeeks, { startDate, endDate }) {
  return listWeeksInRange({ weeks: previousWeeks }, { fromDate: startDate, toDate: endDate })
    .flatMap((week) => week.sessions)
    .filter(({ date }) => date >= startDate && date <= endDate);
}

/**
 * Returns state with a week appended to its plan for each of outlines. They take the place of
 * replacedWeeks, whose sessions stay when they are logged, dated before fromDate or moved to a
 * date before today.
 */
export function appendWeeks(
  state,
  outlines,
  { today, fromDate = state.plan.startDate, replacedWeeks },
) {
  if (outlines.length === 0) return state;
  const loggedSessionIds = getLoggedSessionIds(state);
  const moveDates = getMoveDates(state);
  const isKept = ({ id, date }) =>
    date < fromDate || loggedSessionIds.has(id) || moveDates.get(id) < today;
  const weeks = [...state.plan.weeks];
  let summary = extendSummary(EMPTY_SUMMARY, weeks);

  for (const outline of outlines) {
    const previousSessions = listPreviousSessions(replacedWeeks, outline);
    const week = planWeek(
      createWeekContext(outline, state, { summary, fromDate, previousSessions, isKept }),
    );
    const replacedWeek = replacedWeeks.find(({ index }) => index === week.index);
    // Most changed weeks differ in load, which is much faster to compare than the sessions.
    const isUnchanged =
      week.plannedLoad === replacedWeek?.plannedLoad && isEqual(week, replacedWeek);
    weeks.push(isUnchanged ? replacedWeek : week);
    summary = extendSummary(summary, [week]);
  }
  return { ...state, plan: { ...state.plan, weeks } };
}

/** Returns state with the weeks that its plan lacks on today, in place of replacedWeeks. */
export function appendNextWeeks(state, today, replacedWeeks = []) {
  return appendWeeks(state, outlineNextWeeks(state, today, replacedWeeks), {
    today,
    replacedWeeks,
  });
}
