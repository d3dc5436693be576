// Answers the app's questions about the baseline plan.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import min from 'lodash/min.js';

import { getNearestWeek } from '../schedule/lookup.js';

/** Returns the N and M of "Week N of M". A date outside the plan gives the nearest week. */
export function getWeekPosition({ plan }, date) {
  return { index: getNearestWeek(plan, date).index, weekCount: plan.weeks.length };
}

/** Returns, by id, the sessions of plan's weeks that otherPlan does not share. */
function getUnsharedSessions(plan, otherPlan) {
  const weeks = plan.weeks.filter((week, weekOffset) => week !== otherPlan.weeks[weekOffset]);
  return keyBy(
    weeks.flatMap((week) => week.sessions),
    (session) => session.id,
  );
}

/** Returns the earliest date whose baseline sessions differ between two states, or null. */
export function findFirstChangedDate(previousState, state) {
  const previousSessions = getUnsharedSessions(previousState.plan, state.plan);
  const sessions = getUnsharedSessions(state.plan, previousState.plan);
  const changedSessions = Object.values({ ...previousSessions, ...sessions }).filter(
    ({ id }) => !isEqual(previousSessions[id], sessions[id]),
  );
  return min(changedSessions.map((session) => session.date)) ?? null;
}
