// Schedules threshold tests: early in the plan, then about every eight weeks.
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { reserveFixedLength } from './fixedLength.js';
import { isLoadingWeek, WEEKS_PER_BLOCK } from './phases.js';
import { precedesHardDay } from './purposes.js';
import { isSubstituted } from './slot.js';

const TEST_INTERVAL_WEEKS = 8;
const MIN_WEEKS_TO_RACE = 3;
const RACE_SWIM_PURPOSES = ['openWater', 'raceDistance'];

/** A beginner takes only the short swim test, and only after one block of training. */
function isReadyForTest(sport, { isBeginner, index }) {
  return !isBeginner || (sport === 'swim' && index > WEEKS_PER_BLOCK);
}

/** Returns the sports whose test is due in week, the longest overdue first. */
export function listDueTestSports(week) {
  if (!isLoadingWeek(week) || week.weeksToRace < MIN_WEEKS_TO_RACE) return [];
  const getTestWeekIndex = (sport) => week.history.testWeekIndexes[sport] ?? -TEST_INTERVAL_WEEKS;
  const dueSports = TRIATHLON_SPORTS.filter(
    (sport) =>
      week.index - getTestWeekIndex(sport) >= TEST_INTERVAL_WEEKS && isReadyForTest(sport, week),
  );
  return dueSports.sort((first, second) => getTestWeekIndex(first) - getTestWeekIndex(second));
}

/** Returns the sport's hard session, or its only session, unless that rehearses the race. */
function findTestSlot(slots, sport) {
  const sportSlots = slots.filter((slot) => slot.sport === sport);
  const slot = sportSlots[1] ?? sportSlots[0];
  const isTaken =
    !slot || isSubstituted(slot) || slot.isBrick || RACE_SWIM_PURPOSES.includes(slot.purpose);
  return isTaken ? undefined : slot;
}

/** Turns a session into the test of sport. Returns false when no session can hold the test. */
export function assignTest(slots, sport, week) {
  const slot = findTestSlot(slots, sport);
  if (!slot || (sport === 'run' && precedesHardDay(slot, slots, week))) return false;
  return reserveFixedLength(slot, 'test', slots, week);
}
