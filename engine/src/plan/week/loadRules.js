// Reduces a week's prescribed slots, one small step at a time, until they keep the load rules.
import maxBy from 'lodash/maxBy.js';

import { DURATION_STEP_MIN } from '../../rules/durations.js';
import { findAdjacentHardDate, MAX_PLANNED_HARD_SHARE } from '../../rules/intensity.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { findSlotToShorten, findSurplusSlot } from './durations.js';
import { findPreviousKeySession } from './keySessions.js';
import { lowerSlotLevel, prescribeSlot, shortenSlot } from './prescribe.js';
import { getEasyPurpose } from './purposes.js';
import { replaceSlot, sumDurationMin, sumHardMin, sumLoad, updateIntent } from './slot.js';

const HARD_PHASES = ['build', 'peak', 'taper'];

/**
 * Applies each of reductions in turn, for as long as it returns slots and isRuleBroken. Returns
 * `{ slots, isValid }`, where isValid is false when the rule is still broken.
 */
function reduceWhile(isRuleBroken, reductions, slots, weekContext) {
  if (reductions.length === 0) return { slots, isValid: false };
  if (!isRuleBroken(slots, weekContext)) return { slots, isValid: true };
  const reducedSlots = reductions[0](slots, weekContext);
  return reducedSlots
    ? reduceWhile(isRuleBroken, reductions, reducedSlots, weekContext)
    : reduceWhile(isRuleBroken, reductions.slice(1), slots, weekContext);
}

function hasHardMinutes({ workout }) {
  return workout.hardMin > 0;
}

function findHardestSlot(slots) {
  return maxBy(
    slots.filter(
      ({ workout, isKept, intent }) => workout.hardMin > 0 && !isKept && intent.purpose !== 'test',
    ),
    (slot) => slot.workout.hardMin,
  );
}

function changeIntent(slots, slot, changes, weekContext) {
  const changedSlot = updateIntent(slot, { level: weekContext.level, ...changes });
  return replaceSlot(slots, slot, prescribeSlot(changedSlot, slots, weekContext));
}

function easeSlot(slots, slot, weekContext) {
  return changeIntent(slots, slot, { purpose: getEasyPurpose(slot) }, weekContext);
}

// Each reduction returns slots with one of them changed, or undefined when it can change none.

function trimSlot(slots, slot, weekContext) {
  if (!slot) return undefined;
  const trimmedSlot = shortenSlot(slot, slot.durationMin - DURATION_STEP_MIN, slots, weekContext);
  const trimmedSlots = replaceSlot(slots, slot, trimmedSlot);
  // A template for shorter sessions can have more hard minutes than the one that it replaces.
  const isHarder = trimmedSlot.workout.hardMin > slot.workout.hardMin;
  return isHarder ? separateHardDays(trimmedSlots, weekContext) : trimmedSlots;
}

function trimMinutes(slots, weekContext) {
  return trimSlot(slots, findSlotToShorten(slots, weekContext), weekContext);
}

function trimAddedMinutes(slots, weekContext) {
  if (sumDurationMin(slots) - DURATION_STEP_MIN < weekContext.target.minVolumeMin) return undefined;
  return trimSlot(slots, findSurplusSlot(slots, weekContext), weekContext);
}

function isRehearsal({ intent }) {
  return intent.purpose === 'raceRehearsal';
}

/** A key session stays at or above the level of the one that it continues. */
function lowerLevel(slots, isCandidate, weekContext) {
  const canLower = (slot) =>
    slot.session.level > (findPreviousKeySession(slot, weekContext)?.level ?? 1);
  const slot = findHardestSlot(slots.filter((other) => isCandidate(other) && canLower(other)));
  return slot && replaceSlot(slots, slot, lowerSlotLevel(slot));
}

function lowerHardestLevel(slots, weekContext) {
  return lowerLevel(slots, (slot) => !isRehearsal(slot), weekContext);
}

function lowerRehearsalLevel(slots, weekContext) {
  return lowerLevel(slots, isRehearsal, weekContext);
}

function canEase(slot) {
  return !['openWater', getEasyPurpose(slot)].includes(slot.intent.purpose);
}

function easeHardestSlot(slots, weekContext) {
  const slot = findHardestSlot(slots.filter(canEase));
  return slot && easeSlot(slots, slot, weekContext);
}

/** Leaves one hard session, which is the long day's where that has hard minutes. */
function easeExtraHardSlot(slots, weekContext) {
  const hardSlots = slots.filter(hasHardMinutes);
  const candidates = hardSlots.filter((slot) => canEase(slot) && !slot.placement.isLongDay);
  const newSlots = candidates.filter((slot) => !findPreviousKeySession(slot, weekContext));
  const slot = hardSlots.length > 1 && (findHardestSlot(newSlots) ?? findHardestSlot(candidates));
  return slot ? easeSlot(slots, slot, weekContext) : undefined;
}

function lowerEasySlotToZone1(slots, weekContext) {
  const slot = slots.find(
    ({ placement, intent, isKept }) =>
      isRideOrRun(placement) && intent.purpose === 'endurance' && !isKept,
  );
  return slot && changeIntent(slots, slot, { purpose: 'recovery' }, weekContext);
}

/** Returns slots without hard minutes in a ride or run whose day and an adjacent day are hard. */
export function separateHardDays(slots, weekContext) {
  const hardSlots = weekContext.keptLeadInSlots
    .concat(slots)
    .filter((slot) => slot.workout.hardMin > 0 && isRideOrRun(slot.placement));
  const hardSessions = hardSlots
    .map(({ date, placement: { sport }, workout: { hardMin } }) => ({ date, sport, hardMin }))
    .concat(weekContext.previousDaySessions);
  const adjacentSlots = hardSlots.filter(
    ({ date, isKept }) => !isKept && findAdjacentHardDate(date, hardSessions),
  );
  // A long session is made easy first, because its durationMin matters more than its hardMin.
  const slot = adjacentSlots.find(({ placement }) => placement.isLong) ?? adjacentSlots[0];
  return slot ? separateHardDays(easeSlot(slots, slot, weekContext), weekContext) : slots;
}

function isTooHard(slots) {
  return sumHardMin(slots) > MAX_PLANNED_HARD_SHARE * sumDurationMin(slots);
}

function isTooLong(slots, { target }) {
  return sumDurationMin(slots) > target.maxVolumeMin;
}

function isOverloaded(slots, { target }) {
  return sumLoad(slots) > target.maxLoad;
}

/** Cuts the hard minutes of slots toward MAX_PLANNED_HARD_SHARE. Returns `{ slots, isValid }`. */
export function limitHardShare(slots, weekContext) {
  const reductions = [lowerHardestLevel, easeExtraHardSlot, lowerRehearsalLevel, easeHardestSlot];
  return reduceWhile(isTooHard, reductions, slots, weekContext);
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

/** Returns slots within maxLoad and, as far as possible, the hard share, or else undefined. */
function limitHardShareAndLoad(slots, hasTest, weekContext) {
  const eased = limitHardShare(slots, weekContext);
  // Without a test, only kept sessions can hold the share too high, and fewer would not help.
  if (hasTest && !eased.isValid) return undefined;
  const reductions = listLoadReductions(weekContext, hasTest);
  const reduced = reduceWhile(isOverloaded, reductions, eased.slots, weekContext);
  if (!reduced.isValid) return undefined;
  // Trimming minutes can raise the hard share again, so the two limits are applied alternately.
  const isTooHardAgain = eased.isValid && reduced.slots !== eased.slots && isTooHard(reduced.slots);
  return isTooHardAgain
    ? limitHardShareAndLoad(reduced.slots, hasTest, weekContext)
    : reduced.slots;
}

/**
 * Returns slots with pick-ups in a run or ride, when a week of HARD_PHASES has no hard minutes.
 * Returns undefined when the pick-ups do not fit in maxLoad.
 */
function ensureHardMinutes(slots, weekContext) {
  if (!HARD_PHASES.includes(weekContext.phase) || slots.some(hasHardMinutes)) return slots;
  const sport = weekContext.abilities.run.intervalMin ? 'bike' : 'run';
  const candidates = slots.filter(
    ({ placement, intent, isKept }) =>
      placement.sport === sport && !isKept && !intent.hasStrengthBlock && !intent.isBrick,
  );
  if (candidates.length === 0) return slots;
  const slot = candidates.find(({ placement }) => !placement.isLong) ?? candidates[0];
  const hardSlots = changeIntent(slots, slot, { purpose: 'pickUps', level: 1 }, weekContext);
  const separatedSlots = separateHardDays(hardSlots, weekContext);
  const reductions = [trimMinutes, lowerEasySlotToZone1];
  const reduced = reduceWhile(isOverloaded, reductions, separatedSlots, weekContext);
  return reduced.isValid ? reduced.slots : undefined;
}

/** Returns the slots of a week's last seven days within the rules, or undefined if impossible. */
export function fitToLoadRules(slots, weekContext) {
  const hasTest = slots.some(({ intent, isKept }) => intent.purpose === 'test' && !isKept);
  const trimmed = reduceWhile(isTooLong, [trimMinutes], slots, weekContext);
  if (!trimmed.isValid) return undefined;
  const separatedSlots = separateHardDays(trimmed.slots, weekContext);
  const fittedSlots = limitHardShareAndLoad(separatedSlots, hasTest, weekContext);
  return fittedSlots && ensureHardMinutes(fittedSlots, weekContext);
}
