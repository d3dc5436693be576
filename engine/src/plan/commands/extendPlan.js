import { appendNextWeeks } from '../generateWeeks.js';
import { getGoal } from '../outline/goal.js';
import { isRaceAhead } from '../outline/raceDate.js';
import { finishReplan, updatePlan } from './replan.js';

/** Returns the index of the first week after the recovery from the race that ends state.plan. */
export function getPostRacePreparationIndex({ plan, race }) {
  return plan.weeks.length + getGoal(race).postRaceWeekCount + 1;
}

/** Adds the weeks that passing time calls for: recovery after a race, then fitness blocks. */
export function extendPlan(state, context) {
  if (isRaceAhead(state.race, context.today)) return state;
  const preparedState = state.plan.weeks.at(-1).race
    ? updatePlan(state, { preparationStartIndex: getPostRacePreparationIndex(state) })
    : state;
  return finishReplan(state, appendNextWeeks(preparedState, context.today), context);
}
