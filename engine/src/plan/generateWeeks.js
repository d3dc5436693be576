// Plans consecutive weeks, each from a summary of those before it.
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';

import { filterRecords, listRecords } from '../records.js';
import { listWeeksInRange } from '../schedule/lookup.js';
import { getProfileStart } from './outline/goal.js';
import { addStart, getStart, outlineNextWeeks } from './outline/outline.js';
import { getPostRaceStart } from './outline/postRace.js';
import { addWeekStart, extendSummary, summarizeWeeks } from './week/planSummary.js';
import { planFullWeek, planWeek } from './week/planWeek.js';
import { createWeekContext } from './week/weekContext.js';

export function getLoggedSessionIds(state) {
  return new Set(listRecords(state, 'logs').map((log) => log.sessionId));
}

/** Returns the date of each moved session's latest move, by session id. */
function getMoveDates(state) {
  const moves = filterRecords(state, 'adjustments', ({ type }) => type === 'move');
  return new Map(sortBy(moves, 'createdAt').map(({ sessionId, date }) => [sessionId, date]));
}

export function listPreviousSessions(previousWeeks, { startDate, endDate }) {
  if (previousWeeks.length === 0) return [];
  return listWeeksInRange({ weeks: previousWeeks }, { fromDate: startDate, toDate: endDate })
    .flatMap((week) => week.sessions)
    .filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns a predicate of the sessions that are logged, before fromDate or moved to before today. */
export function createKeptPredicate(state, { today, fromDate }) {
  const loggedSessionIds = getLoggedSessionIds(state);
  const moveDates = getMoveDates(state);
  return ({ id, date }) => date < fromDate || loggedSessionIds.has(id) || moveDates.get(id) < today;
}

/** Returns replacedWeek when it equals week, so that storage and caches see no change. */
export function reuseEqualWeek(week, replacedWeek) {
  // Most changed weeks differ in plannedLoad, which is much faster to compare than the sessions.
  const isUnchanged = week.plannedLoad === replacedWeek?.plannedLoad && isEqual(week, replacedWeek);
  return isUnchanged ? replacedWeek : week;
}

export function updatePlan(state, changes) {
  return { ...state, plan: { ...state.plan, ...changes } };
}

/**
 * Returns state with the weeks that its plan lacks on today. They replace replacedWeeks,
 * and the first of them gets the start fields in start.
 */
export function appendNextWeeks(state, today, { replacedWeeks = [], start = {} } = {}) {
  const outlines = outlineNextWeeks(state, today);
  if (outlines.length === 0) return state;
  const weeks = [...state.plan.weeks];
  const previousStart = weeks.length === 0 ? getProfileStart(state) : getStart(replacedWeeks[0]);
  outlines[0] = addStart({ ...outlines[0], ...previousStart }, start);
  const fromDate = state.plan.startDate;
  const isKept = createKeptPredicate(state, { today, fromDate });
  const summary = summarizeWeeks(weeks);

  outlines.forEach((outline, weekOffset) => {
    const postRaceStart = getPostRaceStart(state, weeks, outline);
    const startedOutline = postRaceStart ? { ...postRaceStart, ...outline } : outline;
    const previousSessions = listPreviousSessions(replacedWeeks, outline);
    addWeekStart(summary, startedOutline);
    const options = { summary, fromDate, previousSessions, isKept };
    const weekContext = createWeekContext(startedOutline, state, options);
    const fullWeekSlots = planFullWeek(weekContext);
    const week = planWeek(weekContext, fullWeekSlots);
    weeks.push(reuseEqualWeek(week, replacedWeeks[weekOffset]));
    extendSummary(summary, week, fullWeekSlots);
  });
  return updatePlan(state, { weeks });
}
