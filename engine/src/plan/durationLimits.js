// The shortest and longest duration that each session may have.
import { addDays, countDaysBetween } from '../dates.js';
import { isRideOrRun } from './slot.js';

export const DURATION_STEP_MIN = 5;
export const MIN_DURATION_MIN = 15;

const MAX_DURATIONS_MIN = { swim: 90, bike: 120, run: 75, strength: 45 };
const EARLY_MAX_RIDE_MIN = 180;
const EARLY_WEEKS_TO_RACE = 20;
const RACE_WEEK_MAX_DURATION_MIN = 40;
const RACE_WEEK_LATE_MAX_DURATION_MIN = 20;
const RACE_WEEK_LATE_DAY_COUNT = 2;

// Other rides and runs last at most this share of the long day's session.
const LONG_DAY_SHARE = 0.7;
const RACE_WEEK_LONG_DAY_SHARE = 0.9;
const LONG_RUN_SHARE = 0.85;

// A session may exceed its sport's longest of the previous 30 days by the greater of these.
const GROWTH_DAY_COUNT = 30;
const MAX_GROWTH_SHARE = 0.1;
const MAX_GROWTH_MIN = { swim: 15, bike: 20, run: 5 };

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
  let longestMin = 0;
  for (
    let index = sessions.length - 1;
    index >= 0 && sessions[index].date >= fromDate;
    index -= 1
  ) {
    if (sessions[index].durationMin > longestMin) longestMin = sessions[index].durationMin;
  }
  if (longestMin === 0) return Infinity;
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

function getRaceWeekLimit(slot, raceDate) {
  const isLate = countDaysBetween(slot.date, raceDate) <= RACE_WEEK_LATE_DAY_COUNT;
  return isLate && !slot.isLongDay ? RACE_WEEK_LATE_MAX_DURATION_MIN : RACE_WEEK_MAX_DURATION_MIN;
}

function getSessionTypeLimit(slot, { race, endDate, goal, weeksToRace }) {
  if (race) return getRaceWeekLimit(slot, endDate);
  if (!slot.isLong) return MAX_DURATIONS_MIN[slot.sport];
  if (slot.sport === 'run') return goal.maxRunMin;
  const isEarly = weeksToRace >= EARLY_WEEKS_TO_RACE;
  return Math.min(goal.maxRideMin, isEarly ? EARLY_MAX_RIDE_MIN : Infinity);
}

/** Sets the limits of each slot that do not depend on the other slots. */
export function assignDurationLimits(slots, week) {
  const growthLimits = getGrowthLimits(week);
  for (const slot of slots) {
    const isShortRun = slot.sport === 'run' && !slot.isLong && !slot.isLongDay;
    const growthLimitMin = growthLimits[slot.sport] * (isShortRun ? LONG_RUN_SHARE : 1);
    const limitMin = Math.min(slot.maxDurationMin, getSessionTypeLimit(slot, week), growthLimitMin);
    slot.minDurationMin = ceilToStep(
      MIN_DURATION_MIN / (slot.isLongDay ? getLongDayShare(week) : 1),
    );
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
