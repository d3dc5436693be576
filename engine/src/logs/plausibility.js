// Limits on the duration and speed of a log.

// Above what a professional holds for a session: 0:40 per 100 m, 80 km/h and 2:13 per km.
const MAX_SPEEDS_M_PER_SEC = { swim: 2.5, bike: 22.2, brick: 22.2, run: 7.5 };
// Refuses kilometres typed as metres.
const MIN_SPEED_M_PER_SEC = 0.02;

// 6:40 to 1:00 per 100 m, 7 to 50 km/h, and 14:00 to 2:47 per km.
const PLAUSIBLE_SPEEDS_M_PER_SEC = {
  swim: { min: 0.25, max: 1.67 },
  bike: { min: 2, max: 13.9 },
  brick: { min: 2, max: 13.9 },
  run: { min: 1.19, max: 6 },
};
const MAX_PLAUSIBLE_DURATIONS_MIN = {
  swim: 180,
  bike: 480,
  brick: 480,
  run: 240,
  strength: 150,
  dryland: 150,
};
const MAX_PLAUSIBLE_PLANNED_RATIO = 4;

export function isPossibleSpeed(sport, distanceM, durationSec) {
  const maxSpeed = MAX_SPEEDS_M_PER_SEC[sport];
  if (!maxSpeed || !distanceM || !durationSec) return true;
  const speed = distanceM / durationSec;
  return speed >= MIN_SPEED_M_PER_SEC && speed <= maxSpeed;
}

/**
 * Returns 'tooSlow', 'tooFast' or 'tooLong' for metrics that are possible but probably mistyped, and
 * otherwise null. distanceM and plannedDurationMin are optional.
 */
export function findImplausibility({ sport, durationMin, distanceM, plannedDurationMin }) {
  const speedLimit = PLAUSIBLE_SPEEDS_M_PER_SEC[sport];
  if (speedLimit && distanceM && durationMin) {
    const speed = distanceM / (durationMin * 60);
    if (speed < speedLimit.min) return 'tooSlow';
    if (speed > speedLimit.max) return 'tooFast';
  }
  const maxDurationMin = Math.min(
    MAX_PLAUSIBLE_DURATIONS_MIN[sport],
    MAX_PLAUSIBLE_PLANNED_RATIO * (plannedDurationMin ?? Infinity),
  );
  return durationMin > maxDurationMin ? 'tooLong' : null;
}
