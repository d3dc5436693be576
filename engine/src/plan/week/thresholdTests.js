// Schedules threshold tests: early in the plan, then about every eight weeks.
import { roundToStep } from '../../rules/durations.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { WEEKS_PER_BLOCK } from '../outline/phases.js';
import { reserveFixedLength } from './fixedLength.js';
import { precedesHardDay } from './purposes.js';
import { replaceSlot, updateBounds } from './slot.js';

const TEST_INTERVAL_WEEKS = 8;
const TEST_PHASES = ['base', 'build'];
// In a smaller week, the test would displace every other key session.
const MIN_VOLUME_FOR_RIDE_OR_RUN_TEST_MIN = 180;
// The share of its minutes that the long run keeps in a week with a test.
const MIN_LONG_RUN_SHARE = 0.8;
const RACE_SWIM_PURPOSES = ['openWater', 'raceDistance'];

function canTakeTest(sport, { isBeginner, index, schedule, target }) {
  if (getSubstitution(sport, schedule.equipment).sport !== sport) return false;
  // A beginner takes only the short swim test, and only after one block of training.
  if (sport === 'swim') return !isBeginner || index > WEEKS_PER_BLOCK;
  return !isBeginner && target.volumeMin >= MIN_VOLUME_FOR_RIDE_OR_RUN_TEST_MIN;
}

/** Returns the sports whose test is due in the week, the longest overdue first. */
export function listDueTestSports(weekContext) {
  const { phase, index, summary } = weekContext;
  if (!TEST_PHASES.includes(phase)) return [];
  const getTestWeekIndex = (sport) => summary.testWeekIndexes[sport] ?? -TEST_INTERVAL_WEEKS;
  const dueSports = TRIATHLON_SPORTS.filter(
    (sport) =>
      index - getTestWeekIndex(sport) >= TEST_INTERVAL_WEEKS && canTakeTest(sport, weekContext),
  );
  return dueSports.sort((first, second) => getTestWeekIndex(first) - getTestWeekIndex(second));
}

/** Returns the sport's hard slot, or its only slot, unless that rehearses the race. */
function findTestSlot(slots, sport) {
  const sportSlots = slots.filter(({ placement }) => placement.plannedSport === sport);
  const slot = sportSlots[1] ?? sportSlots[0];
  const isRehearsal = slot.intent.isBrick || RACE_SWIM_PURPOSES.includes(slot.intent.purpose);
  return isRehearsal ? undefined : slot;
}

/** Without this minimum, a week of short sessions takes all of a test's minutes from the long run. */
function raiseLongRunMinimum(slots) {
  const longRun = slots.find(({ placement }) => placement.sport === 'run' && placement.isLong);
  const keptMin = roundToStep(MIN_LONG_RUN_SHARE * longRun.durationMin);
  const minDurationMin = Math.max(longRun.bounds.minDurationMin, keptMin);
  return replaceSlot(slots, longRun, updateBounds(longRun, { minDurationMin }));
}

/** Returns slots with the test of sport in one of them, or undefined when none can hold it. */
export function addTest(slots, sport, weekContext) {
  const boundedSlots = raiseLongRunMinimum(slots);
  const slot = findTestSlot(boundedSlots, sport);
  if (!slot) return undefined;
  const placements = slots.map(({ placement }) => placement);
  if (sport === 'run' && precedesHardDay(slot.placement, placements, weekContext)) return undefined;
  return reserveFixedLength(boundedSlots, { slot, purpose: 'test' }, weekContext);
}
