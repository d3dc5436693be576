// Adds or removes weeks at the end of a plan, so that it has those that today calls for.
import max from 'lodash/max.js';

import { getNearestWeek } from '../../schedule/lookup.js';
import { appendNextWeeks, updatePlan } from '../generateWeeks.js';
import { outlineNextWeeks } from '../outline/outline.js';
import { getPreparationStartIndex } from '../outline/postRace.js';
import { isRaceAhead } from '../outline/raceDate.js';

/** Returns how many weeks the plan has on today: up to the race, or eight weeks ahead in blocks. */
function countRequiredWeeks(state, today) {
  const { plan, race } = state;
  if (isRaceAhead(race, today)) return getNearestWeek(plan, race.date).index;
  const weeks = plan.weeks.slice(0, getNearestWeek(plan, today).index);
  return weeks.length + outlineNextWeeks(updatePlan(state, { weeks }), today).length;
}

/** The first release moved preparationStartIndex past the race when it added weeks after it. */
function repairPreparationStartIndex(state) {
  const { plan } = state;
  if (plan.preparationStartIndex <= plan.weeks.length + 1) return state;
  const index = getPreparationStartIndex({ ...plan, weeks: plan.weeks.slice(0, -1) });
  return index === plan.preparationStartIndex
    ? state
    : updatePlan(state, { preparationStartIndex: index });
}

/** Returns state with the weeks that today calls for, and without those of a later date. */
export function fitWeeksToDate(state, today) {
  const { weeks, startDate } = state.plan;
  const weekCount = countRequiredWeeks(state, max([today, startDate]));
  if (weekCount > weeks.length) return appendNextWeeks(state, today);
  return repairPreparationStartIndex(
    weekCount < weeks.length ? updatePlan(state, { weeks: weeks.slice(0, weekCount) }) : state,
  );
}
