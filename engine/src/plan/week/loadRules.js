// Reduces a week's real sessions, one small step at a time, until they keep the load rules.
import maxBy from 'lodash/maxBy.js';

import { countDaysBetween } from '../../dates.js';
import { countDaysApart } from '../outline/calendar.js';
import { shortenOneSlot } from './durations.js';
import { prescribeSlot, rebuildSlot } from './prescribe.js';
import { getEasyPurpose } from './purposes.js';
import { isHardRideOrRun, isRideOrRun, sumSlots } from './slot.js';

// Below the rule's 20%, so that a skipped easy session does not break the rule at once.
const MAX_HARD_SHARE = 0.17;
const HARD_DAY_MIN = 10;
const HARD_PHASES = ['build', 'peak', 'taper'];

/** Applies each of reductions in turn, for as long as it changes a slot and the rule is broken. */
function reduceWhile(isRuleBroken, reductions, slots, week) {
  for (const applyReduction of reductions) {
    do {
      if (!isRuleBroken()) return true;
    } while (applyReduction(slots, week));
  }
  return !isRuleBroken();
}

function findHardestSlot(slots) {
  return maxBy(
    slots.filter((slot) => slot.hardMin > 0 && !slot.isKept && slot.purpose !== 'test'),
    (slot) => slot.hardMin,
  );
}

function changePurpose(slot, purpose, slots, week) {
  slot.purpose = purpose;
  slot.level = week.level;
  prescribeSlot(slot, slots, week);
}

// Each reduction changes one slot and returns it, or returns undefined when it can change none.

function trimMinutes(slots, week) {
  const slot = shortenOneSlot(slots, week);
  if (!slot) return undefined;
  const previousHardMin = slot.hardMin;
  rebuildSlot(slot, slots, week);
  // A template for shorter sessions can have more hard minutes than the one that it replaces.
  if (slot.hardMin > previousHardMin) separateHardDays(slots, week);
  return slot;
}

function trimAddedMinutes(slots, week) {
  const hasAddedMinutes = sumSlots(slots, 'durationMin') > week.target.minVolumeMin;
  return hasAddedMinutes ? trimMinutes(slots, week) : undefined;
}

function lowerHardestLevel(slots, week) {
  const slot = findHardestSlot(slots.filter(({ level }) => level > 1));
  if (!slot) return undefined;
  slot.level -= 1;
  rebuildSlot(slot, slots, week);
  return slot;
}

function easeHardestSlot(slots, week) {
  const slot = findHardestSlot(
    slots.filter((other) => !['openWater', getEasyPurpose(other)].includes(other.purpose)),
  );
  if (slot) changePurpose(slot, getEasyPurpose(slot), slots, week);
  return slot;
}

function lowerEasySlotToZone1(slots, week) {
  const slot = slots.find(
    (other) => isRideOrRun(other) && other.purpose === 'endurance' && !other.isKept,
  );
  if (slot) changePurpose(slot, 'recovery', slots, week);
  return slot;
}

function isOnHardDay({ date }, hardSlots) {
  const daySlots = hardSlots.filter((slot) => slot.date === date);
  return sumSlots(daySlots, 'hardMin') >= HARD_DAY_MIN;
}

function isOnConsecutiveHardDays(slot, hardSlots) {
  return hardSlots.some(
    (other) =>
      // Weekdays are compared first because that is much faster than comparing dates.
      countDaysApart(slot.weekday, other.weekday) === 1 &&
      Math.abs(countDaysBetween(slot.date, other.date)) === 1 &&
      isOnHardDay(slot, hardSlots) &&
      isOnHardDay(other, hardSlots),
  );
}

/** Makes a ride or run easy when both its day and the day before or after it are hard. */
export function separateHardDays(slots, week) {
  const hardSlots = week.previousDayHardSlots
    .concat(week.keptLeadInSlots, slots)
    .filter(isHardRideOrRun);
  // A long session is made easy first, as it is still worth doing without its hard minutes.
  hardSlots.sort((first, second) => second.isLong - first.isLong);
  for (const slot of hardSlots) {
    if (slot.isKept || !isOnConsecutiveHardDays(slot, hardSlots)) continue;
    changePurpose(slot, getEasyPurpose(slot), slots, week);
  }
}

function isTooHard(slots) {
  return sumSlots(slots, 'hardMin') > MAX_HARD_SHARE * sumSlots(slots, 'durationMin');
}

/** Cuts hard minutes to their share of the slots' minutes. Returns whether that was possible. */
export function limitHardShare(slots, week) {
  return reduceWhile(() => isTooHard(slots), [lowerHardestLevel, easeHardestSlot], slots, week);
}

function listLoadReductions({ phase }, hasTest) {
  const firstReductions = [trimAddedMinutes, lowerHardestLevel];
  // A test may take the place of other hard work, but it is deferred before it costs volume.
  if (hasTest) return [...firstReductions, easeHardestSlot];
  // A taper loses a session before it loses its race-pace efforts.
  if (phase === 'taper') return [...firstReductions, trimMinutes];
  return [...firstReductions, trimMinutes, easeHardestSlot, lowerEasySlotToZone1];
}

/** Cuts the load to the week's limit with reductions. Returns whether that was possible. */
function limitLoad(reductions, slots, week) {
  return reduceWhile(() => sumSlots(slots, 'load') > week.target.maxLoad, reductions, slots, week);
}

/** Adds strides to a week of HARD_PHASES with no hard minutes. Returns whether its load fits. */
function ensureHardMinutes(slots, week) {
  if (!HARD_PHASES.includes(week.phase) || slots.some((slot) => slot.hardMin > 0)) return true;
  const runs = slots.filter(
    (slot) => slot.sport === 'run' && !slot.isKept && !slot.hasStrengthBlock,
  );
  if (runs.length === 0) return true;
  const run = runs.find((slot) => !slot.isLong) ?? runs[0];
  // At level 1 a speed run stays below HARD_DAY_MIN, so any day can hold it.
  run.purpose = 'speed';
  run.level = 1;
  prescribeSlot(run, slots, week);
  return limitLoad([trimMinutes, lowerEasySlotToZone1], slots, week);
}

/** Fits the slots of a week's last seven days to the rules. Returns whether they can be used. */
export function fitToLoadRules(slots, week) {
  const hasTest = slots.some((slot) => slot.purpose === 'test' && !slot.isKept);
  const reductions = listLoadReductions(week, hasTest);

  separateHardDays(slots, week);
  let isHardShareKept;
  // Trimming minutes can raise the hard share again, so the two limits are applied alternately.
  do {
    isHardShareKept = limitHardShare(slots, week);
    if (!limitLoad(reductions, slots, week)) return false;
  } while (isHardShareKept && isTooHard(slots));
  // Without a test, only kept sessions can hold the share too high, and fewer would not help.
  if (hasTest && !isHardShareKept) return false;
  return ensureHardMinutes(slots, week);
}
