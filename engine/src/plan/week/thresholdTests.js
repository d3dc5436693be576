// Schedules threshold tests: early in the plan, then about every eight weeks.
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { roundToStep } from './durationLimits.js';
import { reserveFixedLength } from './fixedLength.js';
import { WEEKS_PER_BLOCK } from '../outline/phases.js';
import { precedesHardDay } from './purposes.js';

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

/** Returns the sports whose test is due in week, the longest overdue first. */
export function listDueTestSports(week) {
  if (!TEST_PHASES.includes(week.phase)) return [];
  const getTestWeekIndex = (sport) => week.history.testWeekIndexes[sport] ?? -TEST_INTERVAL_WEEKS;
  const dueSports = TRIATHLON_SPORTS.filter(
    (sport) =>
      week.index - getTestWeekIndex(sport) >= TEST_INTERVAL_WEEKS && canTakeTest(sport, week),
  );
  return dueSports.sort((first, second) => getTestWeekIndex(first) - getTestWeekIndex(second));
}

/** Returns the sport's hard session, or its only session, unless that rehearses the race. */
function findTestSlot(slots, sport) {
  const sportSlots = slots.filter((slot) => slot.sport === sport);
  const slot = sportSlots[1] ?? sportSlots[0];
  const isRehearsal = slot.isBrick || RACE_SWIM_PURPOSES.includes(slot.purpose);
  return isRehearsal ? undefined : slot;
}

/** Without this limit, a week of short sessions takes all of a test's minutes from the long run. */
function protectLongRun(slots) {
  const longRun = slots.find((slot) => slot.sport === 'run' && slot.isLong);
  const protectedMin = roundToStep(MIN_LONG_RUN_SHARE * longRun.durationMin);
  longRun.minDurationMin = Math.max(longRun.minDurationMin, protectedMin);
}

/** Turns a session into the test of sport. Returns false when no session can hold the test. */
export function assignTest(slots, sport, week) {
  const slot = findTestSlot(slots, sport);
  if (!slot || (sport === 'run' && precedesHardDay(slot, slots, week))) return false;
  protectLongRun(slots);
  return reserveFixedLength(slot, 'test', slots, week);
}
