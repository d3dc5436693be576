// Reduces a week's prescribed slots, one small step at a time, until they keep the load rules.
import maxBy from 'lodash/maxBy.js';

import { DURATION_STEP_MIN } from '../../rules/durations.js';
import { MAX_PLANNED_HARD_SHARE } from '../../rules/intensity.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { findSlotToShorten, findSurplusSlot } from './durations.js';
import { listAdjacentHardSlots } from './hardDays.js';
import { findPreviousKeySession } from './keySessions.js';
import { lowerSlotLevel, prescribeSlot, shortenSlot } from './prescribe.js';
import { getEasyPurpose } from './purposes.js';
import { sumDurationMin, sumHardMin, sumLoad } from './slot.js';

const HARD_PHASES = ['build', 'peak', 'taper'];

/**
 * Applies each of reductions in turn to slots that break a rule, for as long as it changes them and
 * isRuleBroken. Returns false when the rule is still broken.
 */
function reduceWhile(isRuleBroken, reductions, slots, weekContext) {
  for (const reduceSlots of reductions) {
    while (reduceSlots(slots, weekContext)) {
      if (!isRuleBroken(slots, weekContext)) return true;
    }
  }
  return false;
}

function hasHardMinutes(slot) {
  return slot.hardMin > 0;
}

function findHardestSlot(slots) {
  return maxBy(
    slots.filter((slot) => slot.hardMin > 0 && !slot.isKept && slot.purpose !== 'test'),
    (slot) => slot.hardMin,
  );
}

function changeIntent(slot, purpose, level, weekContext) {
  slot.purpose = purpose;
  slot.level = level;
  prescribeSlot(slot, weekContext);
}

// Each reduction changes one of slots and returns true, or returns false when it can change none.

function easeSlot(slot, weekContext) {
  if (!slot) return false;
  changeIntent(slot, getEasyPurpose(slot), weekContext.level, weekContext);
  return true;
}

function trimSlot(slot, slots, weekContext) {
  if (!slot) return false;
  const previousHardMin = slot.hardMin;
  shortenSlot(slot, slot.durationMin - DURATION_STEP_MIN, weekContext);
  // A template for shorter sessions can have more hard minutes than the one that it replaces.
  if (slot.hardMin > previousHardMin) separateHardDays(slots, weekContext);
  return true;
}

function trimMinutes(slots, weekContext) {
  return trimSlot(findSlotToShorten(slots, weekContext), slots, weekContext);
}

function trimAddedMinutes(slots, weekContext) {
  if (sumDurationMin(slots) - DURATION_STEP_MIN < weekContext.target.minVolumeMin) return false;
  return trimSlot(findSurplusSlot(slots, weekContext), slots, weekContext);
}

function isRehearsal(slot) {
  return slot.purpose === 'raceRehearsal';
}

/** A key session stays at or above the level of the one that it continues. */
function lowerLevel(slots, isCandidate, weekContext) {
  const canLower = (slot) =>
    slot.session.level > (findPreviousKeySession(slot, weekContext)?.level ?? 1);
  const slot = findHardestSlot(slots.filter((other) => isCandidate(other) && canLower(other)));
  if (!slot) return false;
  lowerSlotLevel(slot, weekContext);
  return true;
}

function lowerHardestLevel(slots, weekContext) {
  return lowerLevel(slots, (slot) => !isRehearsal(slot), weekContext);
}

function lowerRehearsalLevel(slots, weekContext) {
  return lowerLevel(slots, isRehearsal, weekContext);
}

function canEase(slot) {
  return slot.purpose !== 'openWater' && slot.purpose !== getEasyPurpose(slot);
}

function easeHardestSlot(slots, weekContext) {
  return easeSlot(findHardestSlot(slots.filter(canEase)), weekContext);
}

/** Leaves one hard session, which is the long day's where that has hard minutes. */
function easeExtraHardSlot(slots, weekContext) {
  const hardSlots = slots.filter(hasHardMinutes);
  if (hardSlots.length <= 1) return false;
  const candidates = hardSlots.filter((slot) => canEase(slot) && !slot.isLongDay);
  const newSlots = candidates.filter((slot) => !findPreviousKeySession(slot, weekContext));
  return easeSlot(findHardestSlot(newSlots) ?? findHardestSlot(candidates), weekContext);
}

function lowerEasySlotToZone1(slots, weekContext) {
  const slot = slots.find(
    (other) => isRideOrRun(other) && other.purpose === 'endurance' && !other.isKept,
  );
  if (!slot) return false;
  changeIntent(slot, 'recovery', weekContext.level, weekContext);
  return true;
}

/** Removes the hard minutes of each ride or run whose day and an adjacent day are hard. */
export function separateHardDays(slots, weekContext) {
  const adjacentSlots = listAdjacentHardSlots(slots, weekContext);
  // A long session is made easy first, because its durationMin matters more than its hardMin.
  const slot = adjacentSlots.find(({ isLong }) => isLong) ?? adjacentSlots[0];
  if (easeSlot(slot, weekContext)) separateHardDays(slots, weekContext);
}

function isTooHard(slots) {
  return sumHardMin(slots) > MAX_PLANNED_HARD_SHARE * sumDurationMin(slots);
}

function isTooLong(slots, { target }) {
  return target.maxVolumeMin < Infinity && sumDurationMin(slots) > target.maxVolumeMin;
}

function isOverloaded(slots, { target }) {
  return sumLoad(slots) > target.maxLoad;
}

/** Cuts the hard minutes of slots toward MAX_PLANNED_HARD_SHARE. Returns false if they stay above. */
export function limitHardShare(slots, weekContext) {
  if (!isTooHard(slots)) return true;
  const reductions = [lowerHardestLevel, easeExtraHardSlot, lowerRehearsalLevel, easeHardestSlot];
  return reduceWhile(isTooHard, reductions, slots, weekContext);
}

function limitVolume(slots, weekContext) {
  return (
    !isTooLong(slots, weekContext) || reduceWhile(isTooLong, [trimMinutes], slots, weekContext)
  );
}

function listLoadReductions({ phase, target }, hasTest) {
  const firstReductions = [trimAddedMinutes, lowerHardestLevel];
  // A test may replace other hard sessions, but is deferred when it would reduce the week's
  // minutes.
  if (hasTest) return [...firstReductions, easeHardestSlot];
  // A taper loses a session before it loses its race-pace efforts.
  if (phase === 'taper') return [...firstReductions, trimMinutes];
  const lastReductions = [trimMinutes, easeHardestSlot, lowerEasySlotToZone1];
  return [
    ...firstReductions,
    ...(target.prioritizesVolume ? [easeExtraHardSlot] : []),
    ...lastReductions,
  ];
}

/** Reduces slots to maxLoad and, as far as possible, the hard share. Returns false if impossible. */
function limitHardShareAndLoad(slots, hasTest, weekContext) {
  const isEasyEnough = limitHardShare(slots, weekContext);
  // Without a test, only kept sessions can hold the share too high, and fewer would not help.
  if (hasTest && !isEasyEnough) return false;
  if (!isOverloaded(slots, weekContext)) return true;
  const reductions = listLoadReductions(weekContext, hasTest);
  if (!reduceWhile(isOverloaded, reductions, slots, weekContext)) return false;
  // Trimming minutes can raise the hard share again, so the two limits are applied alternately.
  const isTooHardAgain = isEasyEnough && isTooHard(slots);
  return !isTooHardAgain || limitHardShareAndLoad(slots, hasTest, weekContext);
}

/**
 * Puts pick-ups in a run or ride, when a week of HARD_PHASES has no hard minutes. Returns false when
 * they do not fit in maxLoad.
 */
function ensureHardMinutes(slots, weekContext) {
  if (!HARD_PHASES.includes(weekContext.phase) || slots.some(hasHardMinutes)) return true;
  const sport = weekContext.abilities.run.intervalMin ? 'bike' : 'run';
  const candidates = slots.filter(
    (slot) => slot.sport === sport && !slot.isKept && !slot.hasStrengthBlock && !slot.isBrick,
  );
  if (candidates.length === 0) return true;
  const slot = candidates.find(({ isLong }) => !isLong) ?? candidates[0];
  changeIntent(slot, 'pickUps', 1, weekContext);
  separateHardDays(slots, weekContext);
  if (!isOverloaded(slots, weekContext)) return true;
  return reduceWhile(isOverloaded, [trimMinutes, lowerEasySlotToZone1], slots, weekContext);
}

/** Reduces the slots of a week's last seven days to the rules. Returns false if that is impossible. */
export function fitToLoadRules(slots, weekContext) {
  const hasTest = slots.some((slot) => slot.purpose === 'test' && !slot.isKept);
  if (!limitVolume(slots, weekContext)) return false;
  separateHardDays(slots, weekContext);
  return (
    limitHardShareAndLoad(slots, hasTest, weekContext) && ensureHardMinutes(slots, weekContext)
  );
}
