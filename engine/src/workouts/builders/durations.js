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
 * minutes that follow each of startsMin, in ascending order. Neither part shrinks as durationMin
 * grows, and both are multiples of five when durationMin is.
 */
export function calculateSecondPartMin(durationMin, startsMin) {
  const index = startsMin.findLastIndex((startMin) => startMin < durationMin);
  if (index === -1) return 0;
  return index * INCREMENT_MIN + Math.min(INCREMENT_MIN, durationMin - startsMin[index]);
}

/** Returns the minutes of the bodyweight block that ends a session of sport, or 0. */
export function getStrengthBlockMin(prescription, sport) {
  if (!prescription.hasStrengthBlock || sport === 'dryland') return 0;
  return calculateSecondPartMin(prescription.durationMin, STRENGTH_BLOCK_STARTS_MIN);
}
