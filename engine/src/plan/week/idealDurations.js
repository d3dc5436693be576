// Shares a week's minutes among the sports and their sessions, before rounding.
import { clamp } from '../../clamp.js';
import { groupToMap } from '../../groupToMap.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { SPORT_SHARES } from '../outline/goal.js';
import { isLoadingWeek } from '../outline/phases.js';
import { getLongSessionMin, getStatedMin } from './longSessions.js';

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

function getReservedMin({ plannedSport, rank }, weekContext) {
  if (rank === 0) {
    return Math.max(
      getLongSessionMin(plannedSport, weekContext),
      getStatedMin(plannedSport, weekContext),
    );
  }
  if (plannedSport !== 'bike') return 0;
  return (rank === 1 ? MIN_HARD_RIDE_SHARE : MIN_EASY_RIDE_SHARE) * weekContext.target.volumeMin;
}

/** Shares sport's part of totalMin among sportSlots, the first of which is the longest. */
function shareSportMinutes(sport, sportSlots, totalMin, leastMin, weekContext) {
  const { target, schedule } = weekContext;
  const limiterShare = sport === schedule.limiter ? 2 * LIMITER_SHARE : -LIMITER_SHARE;
  let remainingMin = totalMin * (SPORT_SHARES[sport] + limiterShare);
  sportSlots.forEach((slot, index) => {
    const weight = index === 0 ? LONGEST_SESSION_WEIGHTS[sport] : 1;
    const remainingCount = sportSlots.length - index;
    const weightedMin = (remainingMin * weight) / (weight + remainingCount - 1);
    const idealMin = Math.max(weightedMin, getReservedMin(slot, weekContext), leastMin);
    const limitedMin = Math.min(idealMin, slot.maxDurationMin);
    remainingMin -= limitedMin;
    // A long session at its maxDurationMin keeps the higher idealMin, so it is trimmed last.
    const isTrimmedLast = slot.isLong && isLoadingWeek(weekContext);
    slot.idealDurationMin = (isTrimmedLast ? idealMin : limitedMin) * target.durationScale;
  });
}

/** Sets the idealDurationMin of each of slots. */
export function setIdealDurations(slots, weekContext) {
  const { volumeMin, durationScale } = weekContext.target;
  const slotsBySport = groupToMap(slots, (slot) => slot.plannedSport);
  let strengthMin = 0;
  slotsBySport.get('strength')?.forEach((slot) => {
    const idealMin = clamp(
      STRENGTH_SHARES[slot.rank] * volumeMin,
      MIN_DURATION_MIN,
      slot.maxDurationMin,
    );
    strengthMin += idealMin;
    slot.idealDurationMin = idealMin * durationScale;
  });
  const totalMin = Math.max(0, volumeMin - strengthMin);
  const meanMin = volumeMin / slots.length;
  const leastMin = clamp(MIN_MEAN_SHARE * meanMin, MIN_DURATION_MIN, PREFERRED_MIN_DURATION_MIN);
  slotsBySport.forEach((sportSlots, sport) => {
    if (sport !== 'strength') shareSportMinutes(sport, sportSlots, totalMin, leastMin, weekContext);
  });
}
