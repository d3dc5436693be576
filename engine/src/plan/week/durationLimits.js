// The shortest and longest duration that each session may have.
import { addDays, countDaysBetween } from '../../dates.js';
import { getOriginalTemplate } from './history.js';
import { isRideOrRun } from './slot.js';

export const DURATION_STEP_MIN = 5;
export const MIN_DURATION_MIN = 15;

const MAX_DURATIONS_MIN = { swim: 90, bike: 120, run: 75, strength: 45 };
const MAX_RECOVERY_SESSION_MIN = 45;
const EARLY_MAX_RIDE_MIN = 180;
const EARLY_WEEKS_TO_RACE = 20;
// Longer sessions than these in the last three weeks leave too little time to recover.
const LATE_MAX_DURATIONS_MIN = { bike: 240, run: 120 };
const LATE_WEEKS_TO_RACE = 2;
const MIN_LONG_RUN_MIN = 20;

const RACE_WEEK_MAX_DURATIONS_MIN = { swim: 30, bike: 40, run: 40 };
const RACE_WEEK_LATE_MAX_DURATION_MIN = 20;
const RACE_WEEK_LATE_MAX_LONG_DAY_MIN = 30;
const RACE_WEEK_LATE_DAY_COUNT = 2;

// Other rides and runs last at most this share of the long day's session.
const LONG_DAY_SHARE = 0.7;
const RACE_WEEK_LONG_DAY_SHARE = 0.9;
// Other runs may use this share of the growth limit, so that the long run stays the longest.
const SHORT_RUN_SHARE = 0.85;

// A session may exceed its sport's longest of the previous 30 days by the greater of these.
const GROWTH_DAY_COUNT = 30;
const MAX_GROWTH_SHARE = 0.1;
const MAX_GROWTH_MIN = { swim: 15, bike: 20, run: 5 };
// The limit of a sport with no session in those days, as when its equipment is new.
const FIRST_SESSION_MAX_MIN = { swim: 45, bike: 90, run: 45 };

// Absorbs floating-point error, as in 0.7 × 150 = 104.99999999999999.
const TOLERANCE_MIN = 1e-6;

function floorToStep(durationMin) {
  return Math.floor((durationMin + TOLERANCE_MIN) / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

export function roundToStep(durationMin) {
  return Math.round(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

function ceilToStep(durationMin) {
  return Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

function getLongDayShare(week) {
  return week.race ? RACE_WEEK_LONG_DAY_SHARE : LONG_DAY_SHARE;
}

function getGrowthLimit(sport, fromDate, history) {
  const sessions = history.sessionsBySport[sport];
  const recentSessions = sessions.slice(sessions.findLastIndex(({ date }) => date < fromDate) + 1);
  const longestMin = Math.max(0, ...recentSessions.map((session) => session.durationMin));
  if (longestMin === 0) return history.previousWeek ? FIRST_SESSION_MAX_MIN[sport] : Infinity;
  return longestMin + Math.max(MAX_GROWTH_SHARE * longestMin, MAX_GROWTH_MIN[sport]);
}

/** Counts the 30 days from the week's end, so that the limits hold on each of its dates. */
function getGrowthLimits({ endDate, history }) {
  const fromDate = addDays(endDate, -GROWTH_DAY_COUNT);
  return {
    swim: getGrowthLimit('swim', fromDate, history),
    bike: getGrowthLimit('bike', fromDate, history),
    run: getGrowthLimit('run', fromDate, history),
    strength: Infinity,
  };
}

function getShortestSwimMin(storedWeek) {
  const swims = (storedWeek?.sessions ?? []).filter(
    (session) => getOriginalTemplate(session).sport === 'swim',
  );
  return Math.min(...swims.map((session) => session.durationMin));
}

function getRaceWeekLimit({ sport, date, isLongDay }, { endDate, history }) {
  const isLate = countDaysBetween(date, endDate) <= RACE_WEEK_LATE_DAY_COUNT;
  const lateMaxMin = isLongDay ? RACE_WEEK_LATE_MAX_LONG_DAY_MIN : RACE_WEEK_LATE_MAX_DURATION_MIN;
  const maxMin = isLate ? lateMaxMin : RACE_WEEK_MAX_DURATIONS_MIN[sport];
  // Otherwise the swims would take the minutes that the rides and runs cannot hold.
  return sport === 'swim' ? Math.min(maxMin, getShortestSwimMin(history.lastLoadingWeek)) : maxMin;
}

function getLongSessionLimit(sport, { goal, weeksToRace }) {
  const goalMaxMin = sport === 'run' ? goal.maxRunMin : goal.maxRideMin;
  if (weeksToRace <= LATE_WEEKS_TO_RACE) return Math.min(goalMaxMin, LATE_MAX_DURATIONS_MIN[sport]);
  const isEarlyRide = sport === 'bike' && weeksToRace >= EARLY_WEEKS_TO_RACE;
  return isEarlyRide ? Math.min(goalMaxMin, EARLY_MAX_RIDE_MIN) : goalMaxMin;
}

function getSessionTypeLimit(slot, week) {
  if (week.race) return getRaceWeekLimit(slot, week);
  if (slot.purpose === 'recovery' && week.phase === 'recovery') return MAX_RECOVERY_SESSION_MIN;
  return slot.isLong ? getLongSessionLimit(slot.sport, week) : MAX_DURATIONS_MIN[slot.sport];
}

/** The long day's minimum lets every other ride and run reach its own within the long day share. */
function getMinDuration({ sport, isLong, isLongDay }, week) {
  if (!isLongDay) return isLong ? MIN_LONG_RUN_MIN : MIN_DURATION_MIN;
  const isLongRide = isLong && sport === 'bike';
  return ceilToStep((isLongRide ? MIN_LONG_RUN_MIN : MIN_DURATION_MIN) / getLongDayShare(week));
}

/** Sets the limits of each slot that do not depend on the other slots. */
export function assignDurationLimits(slots, week) {
  const growthLimits = getGrowthLimits(week);
  for (const slot of slots) {
    const isShortRun = slot.sport === 'run' && !slot.isLong && !slot.isLongDay;
    const growthLimitMin = growthLimits[slot.sport] * (isShortRun ? SHORT_RUN_SHARE : 1);
    const limitMin = Math.min(slot.maxDurationMin, getSessionTypeLimit(slot, week), growthLimitMin);
    slot.minDurationMin = getMinDuration(slot, week);
    slot.maxDurationMin = Math.max(slot.minDurationMin, floorToStep(limitMin));
  }
}

/** Returns the longest that another ride or run may be beside a long day of longDayMin. */
export function getLongDayLimit(longDayMin, week) {
  return floorToStep(longDayMin * getLongDayShare(week));
}

/** Tells whether slot's duration is limited by the long day's session. */
export function isLimitedByLongDay(slot) {
  return isRideOrRun(slot) && !slot.isLongDay;
}

/** Returns the longest that slot may be, given the present duration of the long day's session. */
export function getMaxDuration(slot, slots, week) {
  const longDaySlot = isLimitedByLongDay(slot) && slots.find((other) => other.isLongDay);
  if (!longDaySlot) return slot.maxDurationMin;
  return Math.min(slot.maxDurationMin, getLongDayLimit(longDaySlot.durationMin, week));
}

export function canShorten(slot, slots, week) {
  const durationMin = slot.durationMin - DURATION_STEP_MIN;
  if (slot.isKept || durationMin < slot.minDurationMin) return false;
  if (!slot.isLongDay) return true;
  const limitMin = getLongDayLimit(durationMin, week);
  return slots.every((other) => !isLimitedByLongDay(other) || other.durationMin <= limitMin);
}
