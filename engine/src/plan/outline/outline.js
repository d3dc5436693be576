// An outline is a week before it has sessions: `{ index, startDate, endDate, phase, level }`,
// with `race` in race week and `startingHours` where the volume starts again.
import max from 'lodash/max.js';
import takeRight from 'lodash/takeRight.js';
import times from 'lodash/times.js';

import { addDays } from '../../dates.js';
import { addWeeks, countWeeksBetween, getFitnessWeekEndDate, listWeekRanges } from './calendar.js';
import { getGoal, getStartingHours } from './goal.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import {
  assignRecoveryWeeks,
  listFitnessStages,
  listRaceStages,
  RECOVERY_STAGE,
  TAPER_STAGE,
  WEEKS_PER_BLOCK,
} from './phases.js';
import { isRaceAhead } from './raceDate.js';

const MIN_FITNESS_WEEKS_AHEAD = 8;

/** Returns the length of the current preparation once plan has addedWeekCount more weeks. */
function countPreparationWeeks(plan, addedWeekCount) {
  return plan.weeks.length + addedWeekCount - plan.preparationStartIndex + 1;
}

/** Returns the stages of the added weeks. Those before the preparation recover from a race. */
function takeAddedStages(preparationStages, addedWeekCount) {
  const postRaceStages = times(addedWeekCount - preparationStages.length, () => RECOVERY_STAGE);
  return [...postRaceStages, ...takeRight(preparationStages, addedWeekCount)];
}

function getRaceLegs(race) {
  return { distance: race.distance, ...getGoal(race).legs };
}

function outlineRaceWeeks({ plan, race }, startDate) {
  const goal = getGoal(race);
  const weekCount = countWeeksBetween(addDays(startDate, -1), race.date);
  const preparationWeekCount = Math.max(1, countPreparationWeeks(plan, weekCount));
  const preparationStages = listRaceStages(preparationWeekCount, goal.taperWeekCount);
  const stages = assignRecoveryWeeks(takeAddedStages(preparationStages, weekCount), plan.weeks);
  const ranges = listWeekRanges(startDate, addWeeks(race.date, 1 - weekCount), weekCount);
  return ranges.map((range, weekOffset) => ({
    ...range,
    ...stages[weekOffset],
    race: range.endDate === race.date ? getRaceLegs(race) : undefined,
  }));
}

function outlineFitnessWeeks({ plan }, startDate, today) {
  const firstEndDate = getFitnessWeekEndDate(startDate);
  const minWeekCount = 1 + MIN_FITNESS_WEEKS_AHEAD - countWeeksBetween(today, firstEndDate);
  const blockCount = Math.ceil(countPreparationWeeks(plan, minWeekCount) / WEEKS_PER_BLOCK);
  const preparationStages = listFitnessStages(blockCount * WEEKS_PER_BLOCK);
  const weekCount = preparationStages.length - countPreparationWeeks(plan, 0);
  const stages = takeAddedStages(preparationStages, weekCount);
  const ranges = listWeekRanges(startDate, firstEndDate, weekCount);
  return ranges.map((range, weekOffset) => ({ ...range, ...stages[weekOffset] }));
}

/** The volume starts with the plan, after each race, and where a replaced week restarted it. */
function getNextStartingHours(state, replacedWeeks) {
  const { weeks } = state.plan;
  const replacedWeek = replacedWeeks.find(({ index }) => index === weeks.length + 1);
  if (replacedWeek?.startingHours) return replacedWeek.startingHours;
  return weeks.length === 0 || weeks.at(-1).race ? getStartingHours(state) : undefined;
}

/** Returns the outlines of the weeks that state.plan lacks: up to the race, or far enough ahead. */
export function outlineNextWeeks(state, today, replacedWeeks) {
  const { weeks } = state.plan;
  const lastWeek = weeks.at(-1);
  const startDate = lastWeek ? addDays(lastWeek.endDate, 1) : state.plan.startDate;
  const outlines = isRaceAhead(state.race, today)
    ? outlineRaceWeeks(state, startDate)
    : outlineFitnessWeeks(state, startDate, today);
  return outlines.map((outline, weekOffset) => ({
    ...outline,
    index: weeks.length + 1 + weekOffset,
    startingHours: weekOffset === 0 ? getNextStartingHours(state, replacedWeeks) : undefined,
  }));
}

/** Returns the outline from which a stored week was planned. */
export function getWeekOutline(week) {
  const { index, startDate, endDate, phase, race, startingHours } = week;
  const level = max(listFullWeekSessions(week).map((session) => session.level)) ?? 0;
  return { index, startDate, endDate, phase, level, race, startingHours };
}

/** Returns the outline of a stored week that is to end with race. */
export function getRaceWeekOutline(week, race) {
  return { ...getWeekOutline(week), ...TAPER_STAGE, endDate: race.date, race: getRaceLegs(race) };
}
