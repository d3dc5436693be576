// The week's non-stop swim: the race distance, or the next distance on the way to it.
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { DURATION_STEP_MIN } from '../../rules/durations.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { getMaxReservableMin, reserveDuration } from './durations.js';
import { getContinuousTemplateId } from './ladderTemplates.js';

const DISTANCE_STEP_M = 50;
// Below the 1.5 of getMaxContinuousSwimM, because each distance is rounded down to fit.
const EXPECTED_GROWTH_RATIO = 1.4;
const WEEKS_PER_GROWTH_STEP = 3;

/** A beginner swims further every week, and any other athlete often enough to reach the race. */
function isGrowthDue(weekContext) {
  const { abilities, goal, weeksToRace } = weekContext;
  const { isBeginner, longestM, canGrow } = abilities.swim;
  if (!weekContext.isLoading || !canGrow) return false;
  if (isBeginner || !goal.legs) return isBeginner;
  const stepCount = Math.ceil(
    Math.log(goal.legs.swimM / longestM) / Math.log(EXPECTED_GROWTH_RATIO),
  );
  return stepCount > 0 && stepCount * WEEKS_PER_GROWTH_STEP >= weeksToRace - goal.taperWeekCount;
}

/** Returns the greatest multiple of DISTANCE_STEP_M up to maxM that fits in maxMin, or 0. */
function findLongestDistanceM(getRequiredMin, maxM, maxMin) {
  const distanceM = maxM - (maxM % DISTANCE_STEP_M);
  if (distanceM === 0) return 0;
  const requiredMin = getRequiredMin(distanceM);
  if (requiredMin <= maxMin) return distanceM;
  const shorterM = Math.min(
    distanceM - DISTANCE_STEP_M,
    (distanceM * maxMin) / (requiredMin - DURATION_STEP_MIN),
  );
  return findLongestDistanceM(getRequiredMin, Math.floor(shorterM), maxMin);
}

/** Returns `{ purpose, continuousSwimM, requiredMin }` for slot, or undefined if no distance fits. */
function chooseSwim(slot, maxMin, { abilities: { swim }, goal, swimPaceSec }) {
  const raceSwimM = goal.legs?.swimM ?? 0;
  const wholeRaceM = Math.ceil(raceSwimM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  const purpose = slot.purpose === 'openWater' ? 'openWater' : 'continuous';
  if (purpose === 'continuous' && !swim.isBeginner && wholeRaceM <= swim.maxContinuousM) {
    const requiredMin = getMinDurationMin({
      templateId: 'swim-race-distance',
      swimPaceSec,
      raceSwimM,
    });
    if (requiredMin <= maxMin) return { purpose: 'raceDistance', continuousSwimM: 0, requiredMin };
  }
  const templateId = getContinuousTemplateId(purpose, swim);
  const getRequiredMin = (continuousSwimM) =>
    getMinDurationMin({ templateId, swimPaceSec, continuousSwimM });
  const goalM = Math.max(wholeRaceM, swim.isBeginner ? BEGINNER_LIMITS.swim : 0);
  const continuousSwimM = findLongestDistanceM(
    getRequiredMin,
    Math.min(goalM, swim.maxContinuousM),
    maxMin,
  );
  const isSufficientDistance =
    continuousSwimM > swim.longestM ||
    (slot.purpose === 'raceDistance' && continuousSwimM >= BEGINNER_LIMITS.swim);
  if (!isSufficientDistance) return undefined;
  return { purpose, continuousSwimM, requiredMin: getRequiredMin(continuousSwimM) };
}

/**
 * Makes the first swim of slots a non-stop swim, when its purpose is raceDistance or a longer
 * distance is due. A raceDistance that cannot be one becomes endurance.
 */
export function addContinuousSwim(slots, weekContext) {
  const slot = slots.find(({ plannedSport }) => plannedSport === 'swim');
  if (!slot || slot.purpose === 'test') return;
  const isRaceDistance = slot.purpose === 'raceDistance';
  const isDue = (isRaceDistance && weekContext.goal.legs) || isGrowthDue(weekContext);
  const swim =
    isDue &&
    slot.sport === 'swim' &&
    chooseSwim(slot, getMaxReservableMin(slot, slots, weekContext), weekContext);
  if (swim) {
    slot.purpose = swim.purpose;
    slot.continuousSwimM = swim.continuousSwimM;
    reserveDuration(slot, swim.requiredMin, slots, weekContext);
  } else if (isRaceDistance) {
    slot.purpose = 'endurance';
  }
}
