// Shares a week's minutes among the sports and their sessions, before rounding.
import { clampNumber } from '../../clampNumber.js';
import { groupToMap } from '../../groupToMap.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { SPORT_SHARES } from '../outline/goal.js';

// Shares of the week's minutes: each strength session by rank, and the least for a short ride.
const STRENGTH_SHARES = [0.07, 0.03];
const MIN_HARD_RIDE_SHARE = 0.075;
const MIN_EASY_RIDE_SHARE = 0.05;
// The limiter takes this share of the week from each other sport.
const LIMITER_SHARE = 0.015;
// The length of each sport's longest session, relative to each of its other sessions.
const LONGEST_SESSION_WEIGHTS = { swim: 1.3, bike: 1.8, run: 1.5 };
// A ride or run gets this share of the week's mean session, up to PREFERRED_MIN_DURATION_MIN.
const MIN_MEAN_SHARE = 0.7;
const PREFERRED_MIN_DURATION_MIN = 30;

/**
 * Sets the weight and remainingWeight by which the placements of a sport share its minutes. The first
 * of them is the longest.
 */
export function setWeights(placements) {
  groupToMap(placements, ({ plannedSport }) => plannedSport).forEach((sportPlacements, sport) => {
    if (sport === 'strength') return;
    sportPlacements.forEach((placement, index) => {
      placement.weight = index === 0 ? LONGEST_SESSION_WEIGHTS[sport] : 1;
      const remainingCount = sportPlacements.length - index;
      placement.remainingWeight = placement.weight + remainingCount - 1;
    });
  });
}

function getReservedMin({ plannedSport, rank }, longSessions, volumeMin) {
  if (rank === 0) return longSessions[plannedSport].reservedMin;
  if (plannedSport !== 'bike') return 0;
  return (rank === 1 ? MIN_HARD_RIDE_SHARE : MIN_EASY_RIDE_SHARE) * volumeMin;
}

function getSportShare(sport, { limiter }) {
  return SPORT_SHARES[sport] + (sport === limiter ? 2 * LIMITER_SHARE : -LIMITER_SHARE);
}

/** Sets the idealDurationMin of the strength slots. Returns their total before durationScale. */
function setStrengthDurations(slots, { volumeMin, durationScale }) {
  return slots.reduce((totalMin, slot) => {
    if (slot.plannedSport !== 'strength') return totalMin;
    const shareMin = STRENGTH_SHARES[slot.rank] * volumeMin;
    const idealMin = clampNumber(shareMin, MIN_DURATION_MIN, slot.maxDurationMin);
    slot.idealDurationMin = idealMin * durationScale;
    return totalMin + idealMin;
  }, 0);
}

/** Sets the idealDurationMin of each of slots, given the result of getLongSessions. */
export function setIdealDurations(slots, longSessions, { target, schedule, isLoading }) {
  const { volumeMin, durationScale } = target;
  const totalMin = Math.max(0, volumeMin - setStrengthDurations(slots, target));
  const meanMin = volumeMin / slots.length;
  const leastMin = clampNumber(
    MIN_MEAN_SHARE * meanMin,
    MIN_DURATION_MIN,
    PREFERRED_MIN_DURATION_MIN,
  );
  const remainingMinutes = {
    swim: totalMin * getSportShare('swim', schedule),
    bike: totalMin * getSportShare('bike', schedule),
    run: totalMin * getSportShare('run', schedule),
  };
  slots.forEach((slot) => {
    const { plannedSport } = slot;
    if (plannedSport === 'strength') return;
    const remainingMin = remainingMinutes[plannedSport];
    const weightedMin = (remainingMin * slot.weight) / slot.remainingWeight;
    const idealMin = Math.max(weightedMin, getReservedMin(slot, longSessions, volumeMin), leastMin);
    const limitedMin = Math.min(idealMin, slot.maxDurationMin);
    remainingMinutes[plannedSport] = remainingMin - limitedMin;
    // A long session at its maxDurationMin keeps the higher idealMin, so it is trimmed last.
    slot.idealDurationMin = (slot.isLong && isLoading ? idealMin : limitedMin) * durationScale;
  });
}
