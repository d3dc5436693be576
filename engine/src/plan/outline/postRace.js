// What follows a race: the index of the next preparation, and the values from which it starts.
import dropRightWhile from 'lodash/dropRightWhile.js';
import max from 'lodash/max.js';

import { clampNumber } from '../../clampNumber.js';
import { addDays } from '../../dates.js';
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { floorToStep, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { listWeeksInRange } from '../../schedule/lookup.js';
import { LIMITS } from '../../schemas/fields.js';
import { getGoal } from './goal.js';
import { getLongestLogged, getMeanWeeklyHours } from './loggedTraining.js';
import { isLoadingWeek } from './phases.js';
import { isRaceAhead } from './raceDate.js';

const REFERENCE_WEEK_COUNT = 8;
const STARTING_SHARE = 0.7;
// A preparation that starts later than this after a race builds from the fitness plan alone.
const MAX_REGAIN_WEEK_COUNT = 8;

/**
 * Returns the index of the first week of the preparation that continues or follows weeks. It is
 * after the recovery from their last race. A stored index that is later still came from a wrong clock.
 */
export function getPreparationStartIndex({ weeks, preparationStartIndex }) {
  const storedIndex = preparationStartIndex <= weeks.length + 1 ? preparationStartIndex : 1;
  const raceWeek = weeks.findLast((week) => week.race);
  if (!raceWeek) return storedIndex;
  const { distance, swimM, bikeKm, runKm } = raceWeek.race;
  const goal = getGoal({ distance, customSwimM: swimM, customBikeKm: bikeKm, customRunKm: runKm });
  return Math.max(storedIndex, raceWeek.index + goal.postRaceWeekCount + 1);
}

/** Returns the dates of the last eight weeks before the taper that ends with raceWeek. */
function getReferenceRange(weeks, raceWeek) {
  const earlierWeeks = dropRightWhile(weeks.slice(0, raceWeek.index), { phase: 'taper' });
  const referenceWeeks = earlierWeeks.slice(-REFERENCE_WEEK_COUNT);
  return {
    fromDate: (referenceWeeks[0] ?? weeks[0]).startDate,
    toDate: (referenceWeeks.at(-1) ?? raceWeek).endDate,
  };
}

function limitHours(hours) {
  return clampNumber(
    roundToStep(hours * 60) / 60,
    LIMITS.startingHours.min,
    LIMITS.startingHours.max,
  );
}

/** Returns the longest run that the runs of weeks allow on endDate. */
function getMaxRunMin(weeks, endDate) {
  const fromDate = addDays(endDate, -GROWTH_DAY_COUNT);
  const runs = listWeeksInRange({ weeks }, { fromDate })
    .flatMap((week) => week.sessions)
    .filter(({ sport, date }) => sport === 'run' && date >= fromDate);
  const longestMin = max(runs.map((run) => run.durationMin)) ?? 0;
  return floorToStep(longestMin + getGrowthStepMin('run', longestMin));
}

/**
 * Each length is at least its BEGINNER_LIMITS entry, unless the logged longestSwimM was below that.
 */
function getStartingLengths(state, range, maxRunMin) {
  const { longestSwimM, longestRideMin, longestRunMin } = getLongestLogged(state, range);
  const swimM = Math.max(Math.round(STARTING_SHARE * longestSwimM), BEGINNER_LIMITS.swim);
  const rideMin = roundToStep(STARTING_SHARE * longestRideMin);
  const runMin = Math.min(roundToStep(STARTING_SHARE * longestRunMin), maxRunMin);
  return {
    ...(longestSwimM > 0 && { startingSwimM: Math.min(swimM, longestSwimM) }),
    startingRideMin: clampNumber(rideMin, BEGINNER_LIMITS.bike, LIMITS.longestRideMin.max),
    startingRunMin: Math.max(runMin, BEGINNER_LIMITS.run),
  };
}

/** The week after a race always has startingHours, so only its restartDate is the athlete's. */
function hasStatedHours(postRaceWeeks) {
  return postRaceWeeks.some((week, weekOffset) =>
    weekOffset > 0 ? week.startingHours : week.restartDate,
  );
}

/**
 * Returns the WEEK_START_FIELDS that the logs before the last race of weeks give to outline, which
 * follows weeks: the hours for the week after that race, and the start of the next race's preparation.
 * For any other outline, returns undefined.
 */
export function getPostRaceStart(state, weeks, outline) {
  const startsPreparation =
    outline.index === state.plan.preparationStartIndex &&
    isRaceAhead(state.race, outline.startDate);
  const raceWeek = startsPreparation ? weeks.findLast((week) => week.race) : weeks.at(-1);
  if (!raceWeek?.race || outline.startingHours) return undefined;
  const postRaceWeeks = weeks.slice(raceWeek.index);
  if (postRaceWeeks.length > MAX_REGAIN_WEEK_COUNT || hasStatedHours(postRaceWeeks))
    return undefined;

  const range = getReferenceRange(weeks, raceWeek);
  const meanHours = getMeanWeeklyHours(state, range);
  const startingHours = limitHours(STARTING_SHARE * meanHours);
  if (!startsPreparation) return { startingHours };
  const regainHours = limitHours(meanHours);
  if (postRaceWeeks.some(isLoadingWeek)) return { regainHours };
  const lengths = getStartingLengths(state, range, getMaxRunMin(weeks, outline.endDate));
  return { startingHours, regainHours, ...lengths };
}
