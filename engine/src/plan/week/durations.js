// Gives each session a durationMin, so that together they have the minutes of the week's target.
import sumBy from 'lodash/sumBy.js';

import { ceilToStep, DURATION_STEP_MIN, floorToStep, roundToStep } from '../../rules/durations.js';
import { isLoadingWeek } from '../outline/phases.js';
import { PREFERRED_SWIM_MIN } from './dayMinutes.js';
import {
  canShorten,
  getMaxBesideLongDay,
  getMaxDuration,
  isLimitedByLongDay,
  listMaxDurations,
} from './durationLimits.js';
import { listIdealDurations } from './idealDurations.js';
import { findPreviousKeySession, getNextKeyDurationMin } from './keySessions.js';
import { getPreferredLongMin } from './longSessions.js';
import {
  createSlot,
  replaceSlot,
  setDuration,
  sumDurationMin,
  updateBounds,
  updateIntent,
} from './slot.js';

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

function findLongestSlot(slots, isCandidate, weekContext) {
  let longestSlot;
  let maxShare = 0;
  slots.forEach((slot) => {
    if (slot.isKept) return;
    const share = (slot.durationMin - DURATION_STEP_MIN / 2) / slot.bounds.idealDurationMin;
    if (share > maxShare && isCandidate(slot) && canShorten(slot, slots, weekContext)) {
      maxShare = share;
      longestSlot = slot;
    }
  });
  return longestSlot;
}

/** Returns the slot above its preferredDurationMin that most exceeds its idealDurationMin. */
export function findSurplusSlot(slots, weekContext) {
  const hasSurplus = (slot) => slot.durationMin > slot.bounds.preferredDurationMin;
  return findLongestSlot(slots, hasSurplus, weekContext);
}

/** Returns findSurplusSlot, or else a long slot, or else any that can lose DURATION_STEP_MIN. */
export function findSlotToShorten(slots, weekContext) {
  const isNearPreferred = ({ placement, durationMin, bounds }) =>
    placement.isLong && durationMin > MIN_PREFERRED_LONG_SHARE * bounds.preferredDurationMin;
  return (
    findSurplusSlot(slots, weekContext) ??
    findLongestSlot(slots, isNearPreferred, weekContext) ??
    findLongestSlot(slots, () => true, weekContext)
  );
}

function findSlotToLengthen(slots, maxBesideLongDayMin) {
  let shortestSlot;
  let minShare = Infinity;
  for (let index = 0; index < slots.length; index += 1) {
    const slot = slots[index];
    const { durationMin, bounds } = slot;
    if (durationMin >= bounds.maxDurationMin) continue;
    const share = (durationMin + DURATION_STEP_MIN / 2) / bounds.idealDurationMin;
    if (share < minShare && (durationMin < maxBesideLongDayMin || !isLimitedByLongDay(slot))) {
      minShare = share;
      shortestSlot = slot;
    }
  }
  return shortestSlot;
}

/** Adds addedMin to slots in steps, as far as their bounds allow. */
function addMinutes(slots, addedMin, weekContext) {
  const canGrow = (slot) => slot.durationMin < slot.bounds.maxDurationMin;
  const newSlots = slots.map((slot) => (canGrow(slot) ? { ...slot } : slot));
  const growingSlots = newSlots.filter(canGrow);
  let limitMin = getMaxBesideLongDay(newSlots, weekContext);
  for (let remainingMin = addedMin; remainingMin > 0; remainingMin -= DURATION_STEP_MIN) {
    const slot = findSlotToLengthen(growingSlots, limitMin);
    if (!slot) break;
    slot.durationMin += DURATION_STEP_MIN;
    if (slot.placement.isLongDay) limitMin = getMaxBesideLongDay(newSlots, weekContext);
  }
  return newSlots;
}

/** Takes removedMin from slots in steps, as far as their bounds allow. */
function removeMinutes(slots, removedMin, weekContext) {
  const slot = removedMin > 0 && findSlotToShorten(slots, weekContext);
  if (!slot) return slots;
  const newSlots = replaceSlot(
    slots,
    slot,
    setDuration(slot, slot.durationMin - DURATION_STEP_MIN),
  );
  return removeMinutes(newSlots, removedMin - DURATION_STEP_MIN, weekContext);
}

/** Returns slots with the total durationMin of the week's target, as far as their bounds allow. */
function balanceDurations(slots, weekContext) {
  const { volumeMin, durationScale, maxVolumeMin } = weekContext.target;
  const totalMin = Math.min(roundToStep(volumeMin * durationScale), maxVolumeMin);
  const addedMin = totalMin - sumDurationMin(slots);
  return addedMin > 0
    ? addMinutes(slots, addedMin, weekContext)
    : removeMinutes(slots, -addedMin, weekContext);
}

/** Returns the durationMin that holds the running interval of a loading week's run-walk, or 0. */
function getRunWalkMin(weekContext) {
  const { intervalMin } = weekContext.abilities.run;
  return intervalMin && isLoadingWeek(weekContext) ? ceilToStep(intervalMin + WALKING_MIN) : 0;
}

/**
 * Returns the preferredDurationMin of request. In a loading week it covers a long session's share,
 * the progression of a key session and the shortest useful pool swim.
 */
function getPreferredMin(request, meanMin, weekContext) {
  const { placement, idealDurationMin, maxDurationMin } = request;
  const { sport, isLong } = placement;
  const runWalkMin = sport === 'run' ? getRunWalkMin(weekContext) : 0;
  if (isLong) {
    const longMin = isLoadingWeek(weekContext) ? getPreferredLongMin(sport, weekContext) : 0;
    return Math.max(floorToStep(longMin), runWalkMin);
  }
  if (runWalkMin) return runWalkMin;
  const swimMin =
    sport === 'swim' ? Math.min(PREFERRED_SWIM_MIN, floorToStep(MAX_PREFERRED_RATIO * meanMin)) : 0;
  const previousSession = findPreviousKeySession(request, weekContext);
  if (!previousSession || weekContext.target.isLower) return swimMin;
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

/** Returns a slot for each of placements. The long day's is the first, as it limits the others. */
export function allocateDurations(placements, intents, weekContext) {
  const { target, datesByWeekday } = weekContext;
  const maxDurations = listMaxDurations(placements, intents, weekContext);
  const meanMin = (target.volumeMin * target.durationScale) / placements.length;
  const slots = [];
  listIdealDurations(placements, maxDurations, weekContext).forEach((unscaledMin, index) => {
    const placement = placements[index];
    const intent = intents[index];
    const idealDurationMin = unscaledMin * target.durationScale;
    const maxDurationMin = maxDurations[index];
    const preferredMin = getPreferredMin(
      { placement, intent, idealDurationMin, maxDurationMin },
      meanMin,
      weekContext,
    );
    const bounds = {
      minDurationMin: placement.durationMin,
      preferredDurationMin: Math.max(placement.durationMin, preferredMin),
      idealDurationMin,
      maxDurationMin,
    };
    const requestedMin = Math.max(roundToStep(idealDurationMin), preferredMin);
    const limitMin = getMaxDuration({ placement, bounds }, slots, weekContext);
    const durationMin = Math.max(Math.min(requestedMin, limitMin), bounds.minDurationMin);
    const date = datesByWeekday[placement.weekday];
    slots.push(createSlot({ date, placement, intent, bounds, durationMin }));
  });
  return balanceDurations(slots, weekContext);
}

/**
 * Returns the longest durationMin that reserveDuration can give slot for a fixed-length workout.
 */
export function getMaxReservableMin(slot, slots, weekContext) {
  const surplusMin = sumBy(slots, (other) =>
    Math.max(0, other.durationMin - other.bounds.preferredDurationMin),
  );
  const maxMin = slot.durationMin + MAX_REALLOCATED_SHARE * surplusMin;
  return floorToStep(Math.min(maxMin, getMaxDuration(slot, slots, weekContext)));
}

/**
 * Returns slots in which slot has `changes` in its intent and lasts requiredMin or more. Any added
 * minutes come from the other slots.
 */
export function reserveDuration(slots, { slot, changes, requiredMin }, weekContext) {
  const minDurationMin = Math.max(slot.bounds.minDurationMin, requiredMin);
  const reservedSlot = {
    ...updateBounds(updateIntent(slot, changes), { minDurationMin }),
    durationMin: Math.max(slot.durationMin, minDurationMin),
  };
  return balanceDurations(replaceSlot(slots, slot, reservedSlot), weekContext);
}
