// Shares a week's minutes among its sessions, the long ones first.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';

import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import {
  canShorten,
  DURATION_STEP_MIN,
  getMaxDuration,
  MIN_DURATION_MIN,
  roundToStep,
} from './durationLimits.js';
import { SPORT_SHARES } from '../outline/goal.js';
import { isLoadingWeek } from '../outline/phases.js';
import { sumSlots } from './slot.js';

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

function getReservedMin({ sport, rank }, week) {
  if (rank === 0) return getLongSessionMin(sport, week);
  if (sport !== 'bike') return 0;
  return (rank === 1 ? MIN_HARD_RIDE_SHARE : MIN_EASY_RIDE_SHARE) * week.target.volumeMin;
}

function getSportShare(sport, limiter) {
  return SPORT_SHARES[sport] + (sport === limiter ? 2 * LIMITER_SHARE : -LIMITER_SHARE);
}

/** Shares sportMin among the slots of one sport, which are sorted by rank. */
function shareSportMinutes(sportSlots, sportMin, week) {
  let remainingMin = sportMin;
  sportSlots.forEach((slot, slotIndex) => {
    const weight = slotIndex === 0 ? LONGEST_SESSION_WEIGHTS[slot.sport] : 1;
    const weightedMin = (remainingMin * weight) / (weight + sportSlots.length - slotIndex - 1);
    const idealMin = Math.max(weightedMin, getReservedMin(slot, week), MIN_DURATION_MIN);
    const limitedMin = Math.min(idealMin, slot.maxDurationMin);
    // A long session that its limit holds back keeps the higher ideal, so it is trimmed last.
    slot.idealDurationMin = slot.isLong && isLoadingWeek(week) ? idealMin : limitedMin;
    remainingMin -= limitedMin;
  });
}

function assignIdealDurations(slots, week) {
  const { volumeMin, durationScale } = week.target;
  const strengthSlots = slots.filter((slot) => slot.sport === 'strength');
  for (const slot of strengthSlots) {
    slot.idealDurationMin = clamp(
      STRENGTH_SHARES[slot.rank] * volumeMin,
      MIN_DURATION_MIN,
      slot.maxDurationMin,
    );
  }
  const enduranceMin = Math.max(0, volumeMin - sumSlots(strengthSlots, 'idealDurationMin'));
  for (const sport of TRIATHLON_SPORTS) {
    const sportSlots = slots.filter((slot) => slot.sport === sport);
    if (sportSlots.length === 0) continue;
    const sportMin = enduranceMin * getSportShare(sport, week.schedule.limiter);
    shareSportMinutes(sportSlots, sportMin, week);
  }
  for (const slot of slots) slot.idealDurationMin *= durationScale;
}

/** Takes five minutes from the slot furthest above its ideal. Returns that slot, if any. */
export function shortenOneSlot(slots, week) {
  let shortenedSlot;
  let maxShare = 0;
  slots.forEach((slot) => {
    const share = (slot.durationMin - DURATION_STEP_MIN / 2) / slot.idealDurationMin;
    if (share > maxShare && canShorten(slot, slots, week)) {
      maxShare = share;
      shortenedSlot = slot;
    }
  });
  if (shortenedSlot) shortenedSlot.durationMin -= DURATION_STEP_MIN;
  return shortenedSlot;
}

function lengthenOneSlot(slots, week) {
  const lengthenedSlot = minBy(
    slots.filter((slot) => slot.durationMin < getMaxDuration(slot, slots, week)),
    (slot) => (slot.durationMin + DURATION_STEP_MIN / 2) / slot.idealDurationMin,
  );
  if (lengthenedSlot) lengthenedSlot.durationMin += DURATION_STEP_MIN;
  return lengthenedSlot;
}

/** Brings the slots' total to the week's target, as far as their limits allow. */
function balanceDurations(slots, week) {
  const { volumeMin, durationScale } = week.target;
  const missingMin = roundToStep(volumeMin * durationScale) - sumSlots(slots, 'durationMin');
  const resizeOneSlot = missingMin > 0 ? lengthenOneSlot : shortenOneSlot;
  let stepCount = Math.abs(missingMin) / DURATION_STEP_MIN;
  while (stepCount > 0 && resizeOneSlot(slots, week)) stepCount -= 1;
}

/** Sets each slot's durationMin. The long day's slot must come first, as it limits the others. */
export function assignDurations(slots, week) {
  assignIdealDurations(slots, week);
  for (const slot of slots) {
    const durationMin = Math.min(
      roundToStep(slot.idealDurationMin),
      getMaxDuration(slot, slots, week),
    );
    slot.durationMin = Math.max(durationMin, slot.minDurationMin);
  }
  balanceDurations(slots, week);
}

/** Keeps slot at requiredMin or longer. Any added minutes come from the other slots. */
export function reserveDuration(slot, requiredMin, slots, week) {
  slot.minDurationMin = Math.max(slot.minDurationMin, requiredMin);
  slot.durationMin = clamp(slot.durationMin, slot.minDurationMin, slot.maxDurationMin);
  balanceDurations(slots, week);
}
