// Shares a week's minutes among its sessions, the long ones first.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';

import { DURATION_STEP_MIN, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { SPORT_SHARES } from '../outline/goal.js';
import { isLoadingWeek } from '../outline/phases.js';
import { canShorten, getMaxDuration, listDurationLimits } from './durationLimits.js';
import { createSlot, replaceSlot, sumDurationMin } from './slot.js';

// Shares of the week's minutes: each strength session by rank, and the least for a short ride.
const STRENGTH_SHARES = [0.07, 0.03];
const MIN_HARD_RIDE_SHARE = 0.075;
const MIN_EASY_RIDE_SHARE = 0.05;
// The limiter takes this share of the week from each other sport.
const LIMITER_SHARE = 0.015;
// The length of each sport's longest session, relative to each of its other sessions.
const LONGEST_SESSION_WEIGHTS = { swim: 1.3, bike: 1.8, run: 1.5 };
// Each sport's longest session takes at least a share of the week, which grows toward the race.
const EARLY_LONG_SHARES = { swim: 0.07, bike: 0.24, run: 0.14 };
const PEAK_LONG_SHARES = { swim: 0.1, run: 0.18 };
const GROWTH_WEEKS_TO_RACE = { first: 24, last: 4 };

function getLongSessionMin(sport, { goal, weeksToRace, target }) {
  const { first, last } = GROWTH_WEEKS_TO_RACE;
  const progress = Math.min(1, Math.max(0, first - weeksToRace) / (first - last));
  const earlyShare = EARLY_LONG_SHARES[sport];
  const peakShare = sport === 'bike' ? goal.peakLongRideShare : PEAK_LONG_SHARES[sport];
  const durationMin = target.volumeMin * (earlyShare + progress * (peakShare - earlyShare));
  return sport === 'swim' ? Math.min(durationMin, goal.longSwimMin) : durationMin;
}

function getReservedMin({ plannedSport, rank }, weekContext) {
  if (rank === 0) return getLongSessionMin(plannedSport, weekContext);
  if (plannedSport !== 'bike') return 0;
  return (rank === 1 ? MIN_HARD_RIDE_SHARE : MIN_EASY_RIDE_SHARE) * weekContext.target.volumeMin;
}

function getStrengthMin({ rank }, { maxDurationMin }, { volumeMin }) {
  return clamp(STRENGTH_SHARES[rank] * volumeMin, MIN_DURATION_MIN, maxDurationMin);
}

/** Returns the minutes of swim, bike and run that the strength sessions leave. */
function getSportMinutes(placements, limits, { target, schedule: { limiter } }) {
  const strengthMin = placements.reduce(
    (totalMin, placement, index) =>
      placement.plannedSport === 'strength'
        ? totalMin + getStrengthMin(placement, limits[index], target)
        : totalMin,
    0,
  );
  const getSportMin = (sport) =>
    Math.max(0, target.volumeMin - strengthMin) *
    (SPORT_SHARES[sport] + (sport === limiter ? 2 * LIMITER_SHARE : -LIMITER_SHARE));
  return { swim: getSportMin('swim'), bike: getSportMin('bike'), run: getSportMin('run') };
}

/** Returns the unrounded minutes of each of placements. The first of a sport is its longest. */
function listIdealDurations(placements, limits, weekContext) {
  const remainingMinutes = getSportMinutes(placements, limits, weekContext);
  const sports = placements.map(({ plannedSport }) => plannedSport);
  return placements.map((placement, index) => {
    const { plannedSport: sport, isLong } = placement;
    if (sport === 'strength') return getStrengthMin(placement, limits[index], weekContext.target);
    const weight = sports.indexOf(sport) === index ? LONGEST_SESSION_WEIGHTS[sport] : 1;
    const remainingCount = sports.slice(index).filter((other) => other === sport).length;
    const weightedMin = (remainingMinutes[sport] * weight) / (weight + remainingCount - 1);
    const reservedMin = getReservedMin(placement, weekContext);
    const idealMin = Math.max(weightedMin, reservedMin, MIN_DURATION_MIN);
    const limitedMin = Math.min(idealMin, limits[index].maxDurationMin);
    remainingMinutes[sport] -= limitedMin;
    // A long session at its maxDurationMin keeps the higher idealMin, so it is trimmed last.
    return isLong && isLoadingWeek(weekContext) ? idealMin : limitedMin;
  });
}

/** Returns the slot whose durationMin most exceeds its idealDurationMin and can be reduced. */
export function findSlotToShorten(slots, weekContext) {
  let longestSlot;
  let maxShare = 0;
  slots.forEach((slot) => {
    if (slot.isKept) return;
    const share = (slot.durationMin - DURATION_STEP_MIN / 2) / slot.bounds.idealDurationMin;
    if (share > maxShare && canShorten(slot, slots, weekContext)) {
      maxShare = share;
      longestSlot = slot;
    }
  });
  return longestSlot;
}

function findSlotToLengthen(slots, weekContext) {
  return minBy(
    slots.filter((slot) => slot.durationMin < getMaxDuration(slot, slots, weekContext)),
    (slot) => (slot.durationMin + DURATION_STEP_MIN / 2) / slot.bounds.idealDurationMin,
  );
}

/** Returns slots with the total durationMin of the week's target, as far as their bounds allow. */
function balanceDurations(slots, weekContext) {
  const { volumeMin, durationScale } = weekContext.target;
  const missingMin = roundToStep(volumeMin * durationScale) - sumDurationMin(slots);
  if (missingMin === 0) return slots;
  const slot = (missingMin > 0 ? findSlotToLengthen : findSlotToShorten)(slots, weekContext);
  if (!slot) return slots;
  const durationMin = slot.durationMin + Math.sign(missingMin) * DURATION_STEP_MIN;
  return balanceDurations(replaceSlot(slots, slot, { ...slot, durationMin }), weekContext);
}

/** Returns a slot for each of placements. The long day's is the first, as it limits the others. */
export function allocateDurations(placements, intents, weekContext) {
  const limits = listDurationLimits(placements, intents, weekContext);
  const slots = [];
  listIdealDurations(placements, limits, weekContext).forEach((unscaledMin, index) => {
    const placement = placements[index];
    const { minDurationMin, maxDurationMin } = limits[index];
    const idealDurationMin = unscaledMin * weekContext.target.durationScale;
    const bounds = { minDurationMin, maxDurationMin, idealDurationMin };
    const limitMin = getMaxDuration({ placement, bounds }, slots, weekContext);
    const durationMin = Math.max(Math.min(roundToStep(idealDurationMin), limitMin), minDurationMin);
    const date = weekContext.datesByWeekday[placement.weekday];
    slots.push(createSlot({ date, placement, intent: intents[index], bounds, durationMin }));
  });
  return balanceDurations(slots, weekContext);
}

/**
 * Returns slots with newSlot instead of slot, lasting requiredMin or more. Any added minutes come
 * from the other slots.
 */
export function reserveDuration(slots, { slot, newSlot, requiredMin }, weekContext) {
  const minDurationMin = Math.max(newSlot.bounds.minDurationMin, requiredMin);
  const reservedSlot = {
    ...newSlot,
    bounds: { ...newSlot.bounds, minDurationMin },
    durationMin: clamp(newSlot.durationMin, minDurationMin, newSlot.bounds.maxDurationMin),
  };
  return balanceDurations(replaceSlot(slots, slot, reservedSlot), weekContext);
}
