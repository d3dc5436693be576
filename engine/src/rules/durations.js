// The step, minimum and maximums of a session's durationMin.

export const DURATION_STEP_MIN = 5;
export const MIN_DURATION_MIN = 15;

/** By sport. The long ride and the long run have the maximums of their goal instead. */
export const MAX_DURATIONS_MIN = { swim: 90, bike: 120, run: 75, strength: 45 };

/** The most for a session in the last days before a race. */
export const MAX_RACE_WEEK_DURATION_MIN = 40;

// Absorbs floating-point error, as in 0.7 × 150 = 104.99999999999999.
const TOLERANCE_MIN = 1e-6;

export function floorToStep(durationMin) {
  return Math.floor((durationMin + TOLERANCE_MIN) / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

export function roundToStep(durationMin) {
  return Math.round(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

export function ceilToStep(durationMin) {
  return Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}
