// Schedules threshold tests: early in the plan, then about every eight weeks.
import { roundToStep } from '../../rules/durations.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { listTemplates } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { THRESHOLD_FIELDS } from '../../zones/thresholdFields.js';
import { WEEKS_PER_BLOCK } from '../outline/phases.js';
import { getMaxReservableMin, reserveDuration } from './durations.js';
import { isRehearsalWeek } from './longSessions.js';
import { precedesHardDay } from './purposes.js';

const TEST_INTERVAL_WEEKS = 8;
const TEST_PHASES = ['base', 'build'];
// In a smaller week, the test would displace every other key session.
const MIN_VOLUME_FOR_RIDE_OR_RUN_TEST_MIN = 180;
const MIN_VOLUME_FOR_EARLY_ZONE_5_MIN = 300;
// The share of its minutes that the long run keeps in a week with a test.
const MIN_LONG_RUN_SHARE = 0.8;
const RACE_SWIM_PURPOSES = ['openWater', 'raceDistance'];

/** The swim test ends in zone 5, which an athlete on few hours meets only after one block. */
function canTakeTest(sport, { abilities, index, summary, schedule, target }) {
  if (getSubstitution(sport, schedule.equipment).sport !== sport) return false;
  if (abilities[sport].isBeginner) return false;
  if (sport !== 'swim') return index > 1 && target.volumeMin >= MIN_VOLUME_FOR_RIDE_OR_RUN_TEST_MIN;
  const { hours = 0, weekIndex = 1 } = summary.start ?? {};
  const volumeMin = Math.min(hours * 60, target.volumeMin);
  return volumeMin >= MIN_VOLUME_FOR_EARLY_ZONE_5_MIN || index - weekIndex >= WEEKS_PER_BLOCK;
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

/** The first test of a sport with no threshold may cost its week's rise in volume. */
export function getTestContext(sport, weekContext) {
  const { summary, thresholds, target } = weekContext;
  if (summary.testWeekIndexes[sport] || thresholds[THRESHOLD_FIELDS[sport]]) return weekContext;
  return { ...weekContext, target: { ...target, minVolumeMin: target.heldVolumeMin } };
}

/** Returns the sport's hard slot, or its only slot, unless that rehearses the race. */
function findTestSlot(slots, sport, weekContext) {
  const sportSlots = slots.filter((other) => other.sport === sport);
  const slot = sportSlots[1] ?? sportSlots[0];
  const isRehearsal =
    (slot?.isLong && isRehearsalWeek(weekContext)) || RACE_SWIM_PURPOSES.includes(slot?.purpose);
  return isRehearsal ? undefined : slot;
}

/**
 * Without this minimum, a week of short sessions takes all of a test's minutes from the long run.
 */
function raiseLongRunMinimum(slots) {
  const longRun = slots.find((slot) => slot.isLong && slot.sport === 'run');
  if (!longRun) return;
  const keptMin = roundToStep(MIN_LONG_RUN_SHARE * longRun.durationMin);
  longRun.minDurationMin = Math.max(longRun.minDurationMin, keptMin);
}

/** Puts the test of sport in one of slots. Returns false, with no change, when none can hold it. */
export function addTest(slots, sport, weekContext) {
  const slot = findTestSlot(slots, sport, weekContext);
  if (!slot) return false;
  const templateId = listTemplates(sport, 'test')[0].id;
  const requiredMin = getMinDurationMin({ templateId, swimPaceSec: weekContext.swimPaceSec });
  if (requiredMin > getMaxReservableMin(slot, slots, weekContext)) return false;
  if (sport === 'run' && precedesHardDay(slot, slots, weekContext)) return false;
  raiseLongRunMinimum(slots);
  slot.purpose = 'test';
  reserveDuration(slot, requiredMin, slots, weekContext);
  return true;
}
