// The week's non-stop swim: the race distance, or the next distance on the way to it.
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { DURATION_STEP_MIN } from '../../rules/durations.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { isLoadingWeek } from '../outline/phases.js';
import { getMaxReservableMin, reserveDuration } from './durations.js';
import { getContinuousTemplateId } from './ladderTemplates.js';
import { replaceSlot, updateIntent } from './slot.js';

const DISTANCE_STEP_M = 50;
// Below the 1.5 of getMaxContinuousSwimM, because each distance is rounded down to fit.
const EXPECTED_GROWTH_RATIO = 1.4;
const WEEKS_PER_GROWTH_STEP = 3;

/** A beginner swims further every week, and any other athlete often enough to reach the race. */
function isGrowthDue(weekContext) {
  const { abilities, goal, weeksToRace } = weekContext;
  const { isBeginner, longestM, canGrow } = abilities.swim;
  if (!isLoadingWeek(weekContext) || !canGrow) return false;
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

/**
 * Returns `{ changes, requiredMin }` for the intent of slot, or undefined when no distance fits.
 */
function chooseSwim(slot, maxMin, { abilities: { swim }, goal, swimPaceSec }) {
  const raceSwimM = goal.legs?.swimM ?? 0;
  const wholeRaceM = Math.ceil(raceSwimM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  const purpose = slot.intent.purpose === 'openWater' ? 'openWater' : 'continuous';
  if (purpose === 'continuous' && !swim.isBeginner && wholeRaceM <= swim.maxContinuousM) {
    const requiredMin = getMinDurationMin({
      templateId: 'swim-race-distance',
      swimPaceSec,
      raceSwimM,
    });
    if (requiredMin <= maxMin) return { changes: { purpose: 'raceDistance' }, requiredMin };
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
    (slot.intent.purpose === 'raceDistance' && continuousSwimM >= BEGINNER_LIMITS.swim);
  if (!isSufficientDistance) return undefined;
  return { changes: { purpose, continuousSwimM }, requiredMin: getRequiredMin(continuousSwimM) };
}

/**
 * Returns slots with a non-stop swim in the first swim, when its purpose is raceDistance or a
 * longer distance is due. A raceDistance that cannot be one becomes endurance.
 */
export function addContinuousSwim(slots, weekContext) {
  const slot = slots.find(({ placement }) => placement.plannedSport === 'swim');
  if (!slot || slot.intent.purpose === 'test') return slots;
  const isRaceDistance = slot.intent.purpose === 'raceDistance';
  const isDue = (isRaceDistance && weekContext.goal.legs) || isGrowthDue(weekContext);
  const swim =
    isDue &&
    slot.placement.sport === 'swim' &&
    chooseSwim(slot, getMaxReservableMin(slot, slots, weekContext), weekContext);
  if (swim) return reserveDuration(slots, { slot, ...swim }, weekContext);
  if (!isRaceDistance) return slots;
  return replaceSlot(slots, slot, updateIntent(slot, { purpose: 'endurance' }));
}
