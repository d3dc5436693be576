// How fast a session's length and a week's load may grow.

/** A session is compared with the longest of its sport in this many previous days. */
export const GROWTH_DAY_COUNT = 30;

/** A loading week's load, relative to the last loading week's. */
export const MAX_LOAD_RATIO = 1.08;

const RUN_GROWTH_SHARE = 0.1;
const GROWTH_STEPS_MIN = { swim: 15, bike: 20, run: 5 };

/** Returns the minutes, unrounded, by which a session of sport may exceed longestMin. */
export function getGrowthStepMin(sport, longestMin) {
  return Math.max(sport === 'run' ? RUN_GROWTH_SHARE * longestMin : 0, GROWTH_STEPS_MIN[sport]);
}
