const INCREMENT_MIN = 5;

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
