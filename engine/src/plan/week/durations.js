// Gives each session a durationMin, so that together they have the minutes of the week's target.
import { clampNumber } from '../../clampNumber.js';
import { ceilToStep, DURATION_STEP_MIN, floorToStep, roundToStep } from '../../rules/durations.js';
import { PREFERRED_SWIM_MIN } from './dayMinutes.js';
import {
  canShorten,
  getLongDayLimit,
  getMaxBesideLongDay,
  getMaxDuration,
  setMaxDurations,
} from './durationLimits.js';
import { setIdealDurations } from './idealDurations.js';
import { findPreviousKeySession, getNextKeyDurationMin } from './keySessions.js';
import { getLongSessions } from './longSessions.js';
import { sumDurationMin } from './slot.js';

// The most that a swim prefers relative to the week's mean session, and a key session to its ideal.
const MAX_PREFERRED_RATIO = 1.2;
// A key session that is further above its ideal predates a cut in the week's hours.
const MAX_CONTINUED_RATIO = 1.75;
// A long session goes down to this share of its preferred minutes before the others go below
// theirs.
const MIN_PREFERRED_LONG_SHARE = 0.85;
// The share of the week's minutes above their preferred ones that one session may take.
const MAX_REALLOCATED_SHARE = 0.2;
// The warm-up, one walk and the cool-down of a run-walk.
const WALKING_MIN = 9;
const HALF_STEP_MIN = DURATION_STEP_MIN / 2;

function findLongestSlot(slots, isCandidate, weekContext) {
  let longestSlot;
  let maxShare = 0;
  slots.forEach((slot) => {
    if (slot.isKept) return;
    const share = (slot.durationMin - HALF_STEP_MIN) / slot.idealDurationMin;
    if (share > maxShare && isCandidate(slot) && canShorten(slot, slots, weekContext)) {
      maxShare = share;
      longestSlot = slot;
    }
  });
  return longestSlot;
}

function hasSurplus(slot) {
  return slot.durationMin > slot.preferredDurationMin;
}

function isLongAndNearPreferred(slot) {
  return slot.isLong && slot.durationMin > MIN_PREFERRED_LONG_SHARE * slot.preferredDurationMin;
}

/** Returns the slot above its preferredDurationMin that most exceeds its idealDurationMin. */
export function findSurplusSlot(slots, weekContext) {
  return findLongestSlot(slots, hasSurplus, weekContext);
}

/** Returns findSurplusSlot, or else a long slot, or else any that can lose DURATION_STEP_MIN. */
export function findSlotToShorten(slots, weekContext) {
  return (
    findSurplusSlot(slots, weekContext) ??
    findLongestSlot(slots, isLongAndNearPreferred, weekContext) ??
    findLongestSlot(slots, () => true, weekContext)
  );
}

function findSlotToLengthen(slots, maxBesideLongDayMin) {
  let shortestSlot;
  let minShare = Infinity;
  slots.forEach((slot) => {
    const { durationMin } = slot;
    const share = (durationMin + HALF_STEP_MIN) / slot.idealDurationMin;
    if (share < minShare && (durationMin < maxBesideLongDayMin || !slot.isLimitedByLongDay)) {
      minShare = share;
      shortestSlot = slot;
    }
  });
  return shortestSlot;
}

function canLengthen(slot) {
  return slot.durationMin < slot.maxDurationMin;
}

function lengthenToLimit(slot, slots, weekContext) {
  const limitMin = getMaxDuration(slot, getMaxBesideLongDay(slots, weekContext));
  slot.durationMin = Math.max(slot.durationMin, limitMin);
}

/** Adds addedMin to slots in steps, as far as their limits allow. */
function addMinutes(slots, addedMin, weekContext) {
  const candidates = slots.filter(canLengthen);
  const roomMin = candidates.reduce(
    (totalMin, slot) => totalMin + slot.maxDurationMin - slot.durationMin,
    0,
  );
  // When addedMin fills every slot, no steps are needed. The long day's comes first in slots,
  // so it has its final durationMin before it limits the others.
  if (roomMin <= addedMin) {
    candidates.forEach((slot) => lengthenToLimit(slot, slots, weekContext));
    return;
  }
  let limitMin = getMaxBesideLongDay(slots, weekContext);
  for (let remainingMin = addedMin; remainingMin > 0; remainingMin -= DURATION_STEP_MIN) {
    const slot = findSlotToLengthen(candidates, limitMin);
    if (!slot) return;
    slot.durationMin += DURATION_STEP_MIN;
    if (slot.isLongDay) limitMin = getLongDayLimit(slot.durationMin, weekContext);
    if (!canLengthen(slot)) candidates.splice(candidates.indexOf(slot), 1);
  }
}

/** Takes removedMin from slots in steps, as far as their limits allow. */
function removeMinutes(slots, removedMin, weekContext) {
  for (let remainingMin = removedMin; remainingMin > 0; remainingMin -= DURATION_STEP_MIN) {
    const slot = findSlotToShorten(slots, weekContext);
    if (!slot) return;
    slot.durationMin -= DURATION_STEP_MIN;
  }
}

/** Gives slots the total durationMin of the week's target, as far as their limits allow. */
function balanceDurations(slots, weekContext) {
  const { volumeMin, durationScale, maxVolumeMin } = weekContext.target;
  const totalMin = Math.min(roundToStep(volumeMin * durationScale), maxVolumeMin);
  const addedMin = totalMin - sumDurationMin(slots);
  if (addedMin > 0) addMinutes(slots, addedMin, weekContext);
  else removeMinutes(slots, -addedMin, weekContext);
}

/** Returns the durationMin that holds the running interval of a loading week's run-walk, or 0. */
function getRunWalkMin(weekContext) {
  const { intervalMin } = weekContext.abilities.run;
  return intervalMin && weekContext.isLoading ? ceilToStep(intervalMin + WALKING_MIN) : 0;
}

/**
 * Returns the preferredDurationMin of slot. In a loading week it covers a long session's share,
 * the progression of a key session and the shortest useful pool swim.
 */
function getPreferredMin(slot, meanMin, longSessions, weekContext) {
  const { sport, isLong } = slot;
  const runWalkMin = sport === 'run' ? getRunWalkMin(weekContext) : 0;
  if (isLong) {
    const longMin = weekContext.isLoading ? longSessions[sport].preferredMin : 0;
    return Math.max(floorToStep(longMin), runWalkMin);
  }
  if (runWalkMin) return runWalkMin;
  const swimMin =
    sport === 'swim' ? Math.min(PREFERRED_SWIM_MIN, floorToStep(MAX_PREFERRED_RATIO * meanMin)) : 0;
  const previousSession = findPreviousKeySession(slot, weekContext);
  if (!previousSession || weekContext.target.isLower) return swimMin;
  const { idealDurationMin, maxDurationMin } = slot;
  if (previousSession.durationMin > MAX_CONTINUED_RATIO * idealDurationMin) return swimMin;
  const canGrow =
    previousSession.durationMin <
      Math.min(MAX_PREFERRED_RATIO * idealDurationMin, maxDurationMin) &&
    !weekContext.target.prioritizesVolume;
  return Math.max(
    swimMin,
    canGrow ? getNextKeyDurationMin(previousSession) : previousSession.durationMin,
  );
}

/** Sets the durations of slots. The long day's slot is the first, as it limits the others. */
export function allocateDurations(slots, weekContext) {
  const { volumeMin, durationScale } = weekContext.target;
  setMaxDurations(slots, weekContext);
  const longSessions = getLongSessions(weekContext);
  setIdealDurations(slots, longSessions, weekContext);
  const meanMin = (volumeMin * durationScale) / slots.length;
  let maxBesideLongDayMin = Infinity;
  slots.forEach((slot) => {
    const preferredMin = Math.max(
      slot.minDurationMin,
      getPreferredMin(slot, meanMin, longSessions, weekContext),
    );
    const requestedMin = Math.max(roundToStep(slot.idealDurationMin), preferredMin);
    const limitMin = getMaxDuration(slot, maxBesideLongDayMin);
    slot.preferredDurationMin = preferredMin;
    slot.durationMin = clampNumber(requestedMin, slot.minDurationMin, limitMin);
    if (slot.isLongDay) maxBesideLongDayMin = getLongDayLimit(slot.durationMin, weekContext);
  });
  balanceDurations(slots, weekContext);
}

/**
 * Returns the longest durationMin that reserveDuration can give slot for a fixed-length workout.
 */
export function getMaxReservableMin(slot, slots, weekContext) {
  const limitMin = getMaxDuration(slot, getMaxBesideLongDay(slots, weekContext));
  if (slot.durationMin >= limitMin) return limitMin;
  const surplusMin = slots.reduce(
    (totalMin, other) => totalMin + Math.max(0, other.durationMin - other.preferredDurationMin),
    0,
  );
  return floorToStep(Math.min(slot.durationMin + MAX_REALLOCATED_SHARE * surplusMin, limitMin));
}

/** Makes slot last requiredMin or more. Any added minutes come from the others of slots. */
export function reserveDuration(slot, requiredMin, slots, weekContext) {
  slot.minDurationMin = Math.max(slot.minDurationMin, requiredMin);
  slot.durationMin = Math.max(slot.durationMin, slot.minDurationMin);
  balanceDurations(slots, weekContext);
}
