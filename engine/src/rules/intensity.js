// Limits on hard minutes: their share of a week, and the spacing of hard days.
import { addDays } from '../dates.js';
import { isRideOrRun } from '../schedule/placementConflict.js';

const MAX_HARD_PERCENT = 20;

/** The baseline's limit. The margin lets an easy session be skipped without breaking the 80%. */
export const MAX_PLANNED_HARD_SHARE = 0.17;

/** The hard minutes of riding and running from which a day is hard. */
const HARD_DAY_MIN = 10;

/** Tells whether at least 80% of totalMin is in zones 1 and 2. */
export function hasEasyShare(hardMin, totalMin) {
  return 100 * hardMin <= MAX_HARD_PERCENT * totalMin;
}

/** Tells whether date is a hard day of sessions, each `{ date, sport, hardMin }`. */
export function isHardDay(date, sessions) {
  const hardMin = sessions.reduce(
    (totalMin, session) =>
      session.date === date && isRideOrRun(session) ? totalMin + session.hardMin : totalMin,
    0,
  );
  return hardMin >= HARD_DAY_MIN;
}

/** Returns the day before or after date when both it and date are hard days, or undefined. */
export function findAdjacentHardDate(date, sessions) {
  if (!isHardDay(date, sessions)) return undefined;
  const previousDate = addDays(date, -1);
  if (isHardDay(previousDate, sessions)) return previousDate;
  const nextDate = addDays(date, 1);
  return isHardDay(nextDate, sessions) ? nextDate : undefined;
}
