// Shares a week's minutes among the sports and their sessions, before rounding.
import { clamp } from '../../clamp.js';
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

function getStrengthMin({ rank }, maxDurationMin, { volumeMin }) {
  return clamp(STRENGTH_SHARES[rank] * volumeMin, MIN_DURATION_MIN, maxDurationMin);
}

/** Returns the minutes of swim, bike and run that the strength sessions leave. */
function getSportMinutes(placements, maxDurations, { target, schedule: { limiter } }) {
  const strengthMin = placements.reduce(
    (totalMin, placement, index) =>
      placement.plannedSport === 'strength'
        ? totalMin + getStrengthMin(placement, maxDurations[index], target)
        : totalMin,
    0,
  );
  const getSportMin = (sport) =>
    Math.max(0, target.volumeMin - strengthMin) *
    (SPORT_SHARES[sport] + (sport === limiter ? 2 * LIMITER_SHARE : -LIMITER_SHARE));
  return { swim: getSportMin('swim'), bike: getSportMin('bike'), run: getSportMin('run') };
}

function countBySport(placements) {
  const counts = { swim: 0, bike: 0, run: 0, strength: 0 };
  placements.forEach(({ plannedSport }) => {
    counts[plannedSport] += 1;
  });
  return counts;
}

/** Returns the unrounded minutes of each of placements. The first of a sport is its longest. */
export function listIdealDurations(placements, maxDurations, weekContext) {
  const remainingMinutes = getSportMinutes(placements, maxDurations, weekContext);
  const sessionCounts = countBySport(placements);
  const remainingCounts = { ...sessionCounts };
  const meanMin = weekContext.target.volumeMin / placements.length;
  const leastMin = clamp(MIN_MEAN_SHARE * meanMin, MIN_DURATION_MIN, PREFERRED_MIN_DURATION_MIN);
  return placements.map((placement, index) => {
    const { plannedSport: sport, isLong } = placement;
    if (sport === 'strength')
      return getStrengthMin(placement, maxDurations[index], weekContext.target);
    const remainingCount = remainingCounts[sport];
    const weight = remainingCount === sessionCounts[sport] ? LONGEST_SESSION_WEIGHTS[sport] : 1;
    const weightedMin = (remainingMinutes[sport] * weight) / (weight + remainingCount - 1);
    const reservedMin = getReservedMin(placement, weekContext);
    const idealMin = Math.max(weightedMin, reservedMin, leastMin);
    const limitedMin = Math.min(idealMin, maxDurations[index]);
    remainingMinutes[sport] -= limitedMin;
    remainingCounts[sport] -= 1;
    // A long session at its maxDurationMin keeps the higher idealMin, so it is trimmed last.
    return isLong && isLoadingWeek(weekContext) ? idealMin : limitedMin;
  });
}
