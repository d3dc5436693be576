// Regenerates the part of a plan that an edit may change. Past weeks are never touched.
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';

import { getWeekday } from '../dates.js';
import { deleteRecords, listRecords, omitAbsentFields } from '../records.js';
import { appendNextWeeks, appendWeeks, getLoggedSessionIds } from './generateWeeks.js';
import { findWeek, getNearestWeek, getSchedulePeriod, listWeeksInRange } from './lookup.js';

export function updatePlan(state, changes) {
  return { ...state, plan: { ...state.plan, ...changes } };
}

/** Returns state with changes made to the week with weekIndex. A null value removes its field. */
export function updateWeek(state, weekIndex, changes) {
  const weeks = state.plan.weeks.map((week) =>
    week.index === weekIndex ? omitAbsentFields({ ...week, ...changes }) : week,
  );
  return updatePlan(state, { weeks });
}

/** Returns state with the weeks after the current one planned again. */
export function replanLaterWeeks(state, today) {
  const { weeks } = state.plan;
  const keptWeekCount = getNearestWeek(state.plan, today).index;
  const shortenedState = updatePlan(state, { weeks: weeks.slice(0, keptWeekCount) });
  return appendNextWeeks(shortenedState, today, weeks.slice(keptWeekCount));
}

/** Returns state with the current week planned again as outline, and the later weeks. */
export function replanCurrentWeek(state, today, { outline, earliestDate = today }) {
  const fromDate = max([today, earliestDate]);
  const { weeks } = state.plan;
  const replacedWeeks = weeks.slice(outline.index - 1);
  const shortenedState = updatePlan(state, { weeks: weeks.slice(0, outline.index - 1) });
  const currentState = appendWeeks(shortenedState, [outline], { today, fromDate, replacedWeeks });
  return appendNextWeeks(currentState, today, replacedWeeks);
}

function listSessionIds(plan, fromDate) {
  return listWeeksInRange(plan, { fromDate }).flatMap((week) => week.sessions.map(({ id }) => id));
}

function isTrainingDate({ plan, race }, date) {
  const isRestDay = getWeekday(date) === getSchedulePeriod(plan, date).restDay;
  return findWeek(plan, date) !== undefined && date !== race.date && !isRestDay;
}

/** Returns the adjustments of sessions that are gone, and moves to a day that now holds none. */
function listObsoleteAdjustments(previousState, state, today) {
  const previousSessionIds = new Set(listSessionIds(previousState.plan, today));
  const sessionIds = new Set(listSessionIds(state.plan, today));
  const loggedSessionIds = getLoggedSessionIds(state);
  return listRecords(state, 'adjustments').filter(({ type, sessionId, date }) => {
    if (previousSessionIds.has(sessionId) && !sessionIds.has(sessionId)) return true;
    const isOpenMove = type === 'move' && date >= today && !loggedSessionIds.has(sessionId);
    return isOpenMove && !isTrainingDate(state, date);
  });
}

/** Ends a command: raises the version once if the plan or its race differs from previousState's. */
export function finishReplan(previousState, state, context) {
  const { plan, race } = previousState;
  if (state.race === race && isEqual(state.plan, plan)) {
    return state.profile === previousState.profile ? previousState : { ...state, plan };
  }
  const obsoleteAdjustments = listObsoleteAdjustments(previousState, state, context.today);
  const versionedState = updatePlan(state, { version: plan.version + 1 });
  return deleteRecords(versionedState, 'adjustments', obsoleteAdjustments, context);
}
