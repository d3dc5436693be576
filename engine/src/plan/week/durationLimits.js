// The shortest and longest duration that each session may have.
import { addDays, countDaysBetween } from '../../dates.js';
import {
  ceilToStep,
  DURATION_STEP_MIN,
  floorToStep,
  MAX_DURATIONS_MIN,
  MIN_DURATION_MIN,
} from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getOriginalTemplate } from './slot.js';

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

// The limit of a sport with no session in GROWTH_DAY_COUNT days, as when its equipment is new.
const FIRST_SESSION_MAX_MIN = { swim: 45, bike: 90, run: 45 };

function getLongDayShare({ race }) {
  return race ? RACE_WEEK_LONG_DAY_SHARE : LONG_DAY_SHARE;
}

function getGrowthLimit(sport, fromDate, summary) {
  const longestMin = summary.recentSessions[sport].reduce(
    (maxMin, { date, durationMin }) => (date >= fromDate ? Math.max(maxMin, durationMin) : maxMin),
    0,
  );
  if (longestMin === 0) return summary.previousWeek ? FIRST_SESSION_MAX_MIN[sport] : Infinity;
  return longestMin + getGrowthStepMin(sport, longestMin);
}

/** Counts GROWTH_DAY_COUNT back from endDate, so that the limits hold on each date of the week. */
function getGrowthLimits({ endDate, summary }) {
  const fromDate = addDays(endDate, -GROWTH_DAY_COUNT);
  return {
    swim: getGrowthLimit('swim', fromDate, summary),
    bike: getGrowthLimit('bike', fromDate, summary),
    run: getGrowthLimit('run', fromDate, summary),
    strength: Infinity,
  };
}

function getShortestSwimMin(week) {
  const swims = (week?.sessions ?? []).filter(
    (session) => getOriginalTemplate(session).sport === 'swim',
  );
  return Math.min(...swims.map((session) => session.durationMin));
}

function getRaceWeekLimit(placement, { datesByWeekday, endDate, summary }) {
  const { plannedSport, weekday, isLongDay } = placement;
  const isLate = countDaysBetween(datesByWeekday[weekday], endDate) <= RACE_WEEK_LATE_DAY_COUNT;
  const lateMaxMin = isLongDay ? RACE_WEEK_LATE_MAX_LONG_DAY_MIN : RACE_WEEK_LATE_MAX_DURATION_MIN;
  const maxMin = isLate ? lateMaxMin : RACE_WEEK_MAX_DURATIONS_MIN[plannedSport];
  if (plannedSport !== 'swim') return maxMin;
  // Otherwise the swims would take the minutes that the rides and runs cannot hold.
  return Math.min(maxMin, getShortestSwimMin(summary.lastLoadingWeek));
}

function getLongSessionLimit(sport, { goal, weeksToRace }) {
  const goalMaxMin = sport === 'run' ? goal.maxRunMin : goal.maxRideMin;
  if (weeksToRace <= LATE_WEEKS_TO_RACE) return Math.min(goalMaxMin, LATE_MAX_DURATIONS_MIN[sport]);
  const isEarlyRide = sport === 'bike' && weeksToRace >= EARLY_WEEKS_TO_RACE;
  return isEarlyRide ? Math.min(goalMaxMin, EARLY_MAX_RIDE_MIN) : goalMaxMin;
}

function getSessionTypeLimit(placement, { purpose }, weekContext) {
  const { plannedSport, isLong } = placement;
  if (weekContext.race) return getRaceWeekLimit(placement, weekContext);
  if (purpose === 'recovery' && weekContext.phase === 'recovery') return MAX_RECOVERY_SESSION_MIN;
  return isLong ? getLongSessionLimit(plannedSport, weekContext) : MAX_DURATIONS_MIN[plannedSport];
}

/** The long day's minimum lets every other ride and run reach its own within the long day share. */
function getMinDuration({ plannedSport, isLong, isLongDay }, weekContext) {
  if (!isLongDay) return isLong ? MIN_LONG_RUN_MIN : MIN_DURATION_MIN;
  const otherMin = isLong && plannedSport === 'bike' ? MIN_LONG_RUN_MIN : MIN_DURATION_MIN;
  return ceilToStep(otherMin / getLongDayShare(weekContext));
}

/** Returns `{ minDurationMin, maxDurationMin }` for each of placements, whatever the others last. */
export function listDurationLimits(placements, intents, weekContext) {
  const growthLimits = getGrowthLimits(weekContext);
  return placements.map((placement, index) => {
    const { plannedSport, isLong, isLongDay } = placement;
    const isShortRun = plannedSport === 'run' && !isLong && !isLongDay;
    const limitMin = Math.min(
      placement.maxDurationMin,
      getSessionTypeLimit(placement, intents[index], weekContext),
      growthLimits[plannedSport] * (isShortRun ? SHORT_RUN_SHARE : 1),
    );
    const minDurationMin = getMinDuration(placement, weekContext);
    return { minDurationMin, maxDurationMin: Math.max(minDurationMin, floorToStep(limitMin)) };
  });
}

/** Returns the maximum durationMin of another ride or run beside a long day of longDayMin. */
export function getLongDayLimit(longDayMin, weekContext) {
  return floorToStep(longDayMin * getLongDayShare(weekContext));
}

export function isLimitedByLongDay({ placement }) {
  return !placement.isLongDay && isRideOrRun(placement);
}

/** Returns the maximum durationMin of slot, given the durationMin of the long day in slots. */
export function getMaxDuration(slot, slots, weekContext) {
  const { maxDurationMin } = slot.bounds;
  const longDaySlot = isLimitedByLongDay(slot) && slots.find((other) => other.placement.isLongDay);
  if (!longDaySlot) return maxDurationMin;
  return Math.min(maxDurationMin, getLongDayLimit(longDaySlot.durationMin, weekContext));
}

export function canShorten(slot, slots, weekContext) {
  const durationMin = slot.durationMin - DURATION_STEP_MIN;
  if (durationMin < slot.bounds.minDurationMin) return false;
  if (!slot.placement.isLongDay) return true;
  const limitMin = getLongDayLimit(durationMin, weekContext);
  return slots.every((other) => !isLimitedByLongDay(other) || other.durationMin <= limitMin);
}
