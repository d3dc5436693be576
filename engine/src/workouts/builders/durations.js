const INCREMENT_MIN = 5;
const STRENGTH_BLOCK_STARTS_MIN = [10, 35];

export function roundDown(value, increment) {
  return value - (value % increment);
}

export function roundToNearest(value, increment) {
  return Math.round(value / increment) * increment;
}

/**
 * Returns the minutes of a session's second part, such as a brick's run, which takes the five
 * minutes that follow each of startsMin. Neither part shrinks as durationMin grows, and both are
 * multiples of five when durationMin is.
 */
export function calculateSecondPartMin(durationMin, startsMin) {
  return startsMin.reduce(
    (totalMin, startMin) => totalMin + Math.max(0, Math.min(INCREMENT_MIN, durationMin - startMin)),
    0,
  );
}

/** Returns the minutes of the bodyweight block that ends a session of sport, or 0. */
export function getStrengthBlockMin({ hasStrengthBlock, durationMin }, sport) {
  if (!hasStrengthBlock || sport === 'dryland') return 0;
  return calculateSecondPartMin(durationMin, STRENGTH_BLOCK_STARTS_MIN);
}
