// An outline is a week before it has sessions: `{ index, startDate, endDate, phase, level }`, with
// `race` in race week. Its start is the optional WEEK_START_FIELDS and `restartDate`.
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import takeRight from 'lodash/takeRight.js';
import times from 'lodash/times.js';

import { addDays } from '../../dates.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { WEEK_START_FIELDS } from '../../schemas/plan.js';
import { addWeeks, countWeeksBetween, getFitnessWeekEndDate, listWeekRanges } from './calendar.js';
import { getGoal } from './goal.js';
import {
  assignRecoveryWeeks,
  listFitnessPhaseLevels,
  listRacePhaseLevels,
  RECOVERY_PHASE_LEVEL,
  TAPER_PHASE_LEVEL,
  WEEKS_PER_BLOCK,
} from './phases.js';
import { getPreparationStartIndex } from './postRace.js';
import { isRaceAhead } from './raceDate.js';

const MIN_FITNESS_WEEKS_AHEAD = 8;

/** Returns the length of the current preparation once plan has addedWeekCount more weeks. */
function countPreparationWeeks(plan, addedWeekCount) {
  return plan.weeks.length + addedWeekCount - getPreparationStartIndex(plan) + 1;
}

/** Returns the phase levels of the added weeks. Those before the preparation are recovery weeks. */
function takeAddedPhaseLevels(preparation, addedWeekCount) {
  const recovery = times(addedWeekCount - preparation.length, () => RECOVERY_PHASE_LEVEL);
  return [...recovery, ...takeRight(preparation, addedWeekCount)];
}

function getRaceLegs(race) {
  return { distance: race.distance, ...getGoal(race).legs };
}

/** Returns an outline after plan.weeks for each of ranges, with its entry of phaseLevels. */
function createOutlines(plan, ranges, phaseLevels, race) {
  return ranges.map(({ startDate, endDate }, weekOffset) => ({
    index: plan.weeks.length + 1 + weekOffset,
    startDate,
    endDate,
    phase: phaseLevels[weekOffset].phase,
    level: phaseLevels[weekOffset].level,
    race: endDate === race?.date ? getRaceLegs(race) : undefined,
  }));
}

function outlineRaceWeeks({ plan, race }, startDate) {
  const goal = getGoal(race);
  const weekCount = countWeeksBetween(addDays(startDate, -1), race.date);
  const preparationWeekCount = Math.max(1, countPreparationWeeks(plan, weekCount));
  const preparation = listRacePhaseLevels(preparationWeekCount, goal.taperWeekCount);
  const phaseLevels = assignRecoveryWeeks(takeAddedPhaseLevels(preparation, weekCount), plan.weeks);
  const ranges = listWeekRanges(startDate, addWeeks(race.date, 1 - weekCount), weekCount);
  return createOutlines(plan, ranges, phaseLevels, race);
}

function outlineFitnessWeeks({ plan }, startDate, today) {
  const firstEndDate = getFitnessWeekEndDate(startDate);
  const minWeekCount = 1 + MIN_FITNESS_WEEKS_AHEAD - countWeeksBetween(today, firstEndDate);
  const blockCount = Math.ceil(countPreparationWeeks(plan, minWeekCount) / WEEKS_PER_BLOCK);
  const preparation = listFitnessPhaseLevels(blockCount * WEEKS_PER_BLOCK);
  const weekCount = preparation.length - countPreparationWeeks(plan, 0);
  const phaseLevels = takeAddedPhaseLevels(preparation, weekCount);
  const ranges = listWeekRanges(startDate, firstEndDate, weekCount);
  return createOutlines(plan, ranges, phaseLevels);
}

/** Returns the outlines of the weeks that state.plan lacks: up to the race, or eight weeks ahead. */
export function outlineNextWeeks(state, today) {
  const lastWeek = state.plan.weeks.at(-1);
  const startDate = lastWeek ? addDays(lastWeek.endDate, 1) : state.plan.startDate;
  return isRaceAhead(state.race, today)
    ? outlineRaceWeeks(state, startDate)
    : outlineFitnessWeeks(state, startDate, today);
}

export function getStart(week) {
  return pick(week, WEEK_START_FIELDS, 'restartDate');
}

/** Returns outline with the fields of start. New startingHours end an earlier regainHours. */
export function addStart(outline, start) {
  return { ...(start.startingHours ? omit(outline, 'regainHours') : outline), ...start };
}

/** Returns the outline from which a stored week was planned. Most of its sessions have its level. */
export function getWeekOutline(week) {
  const levelGroups = Object.values(groupBy(listFullWeekSessions(week), 'level'));
  const level = maxBy(levelGroups, 'length')?.[0].level ?? 0;
  return { ...omit(week, 'plannedLoad', 'sessions', 'removedSessions'), level };
}

/** Returns the outline of a stored week that is to end with race. */
export function getRaceWeekOutline(week, race) {
  return {
    ...getWeekOutline(week),
    ...TAPER_PHASE_LEVEL,
    endDate: race.date,
    race: getRaceLegs(race),
  };
}
