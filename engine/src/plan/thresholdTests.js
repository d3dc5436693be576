// Schedules threshold tests: early in the plan, then about every eight weeks.
import sortBy from 'lodash/sortBy.js';

import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { WORKOUT_TEMPLATES } from '../workouts/catalog.js';
import { ceilToStep, getMaxDuration } from './durationLimits.js';
import { balanceDurations } from './durations.js';
import { isLoadingWeek } from './phases.js';
import { isSubstituted } from './slot.js';

const TEST_INTERVAL_WEEKS = 8;
const MIN_WEEKS_TO_RACE = 3;

/** Returns the sports whose test is due in week, the longest overdue first. */
export function listDueTestSports(week) {
  if (!isLoadingWeek(week) || week.weeksToRace < MIN_WEEKS_TO_RACE) return [];
  const getTestWeekIndex = (sport) => week.history.testWeekIndexes[sport] ?? -Infinity;
  const dueSports = TRIATHLON_SPORTS.filter(
    (sport) =>
      week.index - getTestWeekIndex(sport) >= TEST_INTERVAL_WEEKS &&
      !(sport === 'run' && week.isBeginner),
  );
  return sortBy(dueSports, getTestWeekIndex);
}

function getTestDurationMin(sport) {
  const template = WORKOUT_TEMPLATES.find(
    (candidate) => candidate.purpose === 'test' && candidate.sport === sport,
  );
  return ceilToStep(template.minDurationMin);
}

/** Returns the sport's hard session, or its only session. */
function findTestSlot(slots, sport) {
  const sportSlots = slots.filter((slot) => slot.sport === sport);
  const slot = sportSlots[1] ?? sportSlots[0];
  const isTaken = !slot || isSubstituted(slot) || slot.isBrick || slot.purpose === 'openWater';
  return isTaken ? undefined : slot;
}

/** Turns a session into the test of sport. Returns false when no session can hold the test. */
export function assignTest(slots, sport, week) {
  const slot = findTestSlot(slots, sport);
  const testDurationMin = getTestDurationMin(sport);
  if (!slot || testDurationMin > getMaxDuration(slot, slots, week)) return false;
  slot.purpose = 'test';
  slot.minDurationMin = testDurationMin;
  slot.durationMin = Math.max(slot.durationMin, testDurationMin);
  balanceDurations(slots, week);
  return true;
}
