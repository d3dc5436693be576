import isMatch from 'lodash/isMatch.js';
import merge from 'lodash/merge.js';

import { getNextUpdatedAt } from '../../records.js';
import { countWeeksBetween } from '../outline/calendar.js';
import { extendPlan, getPostRacePreparationIndex } from './extendPlan.js';
import { getFullWeekStartDate, getNearestWeek } from '../../schedule/lookup.js';
import { getRaceWeekOutline } from '../outline/outline.js';
import { countBlockWeeks } from '../outline/phases.js';
import { assertRaceDateInRange, getRaceDateRange } from '../outline/raceDate.js';
import { parseRaceInput } from './raceInput.js';
import {
  finishReplan,
  replanCurrentWeek,
  replanLaterWeeks,
  updatePlan,
  updateWeek,
} from './replan.js';

/** A race that is today counts as raced, so that an edit on its evening sets the next goal. */
function isRaceMovable(race, today) {
  return race.date !== null && race.date > today;
}

function getPreparationStartIndex(state, newRace, today) {
  const { plan, race } = state;
  const currentIndex = getNearestWeek(plan, today).index;
  if (race.date === today && plan.weeks.at(-1).race) return getPostRacePreparationIndex(state);
  // A moved race keeps its preparation, and fitness blocks go on.
  if (isRaceMovable(race, today) === (newRace.date !== null)) return plan.preparationStartIndex;
  // Fitness blocks count the loading weeks just done, so that recovery comes on time.
  const countedWeekCount = newRace.date ? 0 : countBlockWeeks(plan.weeks.slice(0, currentIndex));
  if (countedWeekCount > 0) return currentIndex + 1 - countedWeekCount;
  // Recovery from the last race is finished first.
  return Math.max(plan.preparationStartIndex, currentIndex + 1);
}

function replanToRace(state, today) {
  const { race, plan } = state;
  const currentWeek = getNearestWeek(plan, today);
  const hasFullWeekLeft =
    race.date === null || countWeeksBetween(currentWeek.endDate, race.date) > 0;
  if (hasFullWeekLeft) return replanLaterWeeks(state, today);
  const outline = getRaceWeekOutline(currentWeek, race);
  return replanCurrentWeek(state, today, { outline, earliestDate: getFullWeekStartDate(outline) });
}

/** Changes the race fields in input, and regenerates the weeks after the current one. */
export function updateRace(state, input, context) {
  const { today } = context;
  const fields = parseRaceInput(merge({}, state.race, input));
  if (isMatch(state.race, fields)) return state;
  const isMovable = isRaceMovable(state.race, today);
  if (!isMovable || fields.date !== state.race.date) {
    assertRaceDateInRange(fields, getRaceDateRange(context, { isEdit: true }));
  }

  const race = { ...state.race, ...fields, updatedAt: getNextUpdatedAt(state.race, context) };
  let nextState = extendPlan(state, context);
  const preparationStartIndex = getPreparationStartIndex(nextState, race, today);
  if (isMovable) nextState = updateWeek(nextState, nextState.plan.weeks.length, { race: null });
  nextState = updatePlan({ ...nextState, race }, { preparationStartIndex });
  return finishReplan(state, replanToRace(nextState, today), context);
}
