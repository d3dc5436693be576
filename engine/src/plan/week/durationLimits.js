// The longest duration that each session may have.
import { addDays, countDaysBetween } from '../../dates.js';
import {
  DURATION_STEP_MIN,
  floorToStep,
  MAX_DURATIONS_MIN,
  MAX_RACE_WEEK_DURATION_MIN,
} from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { getBrickRunMin } from '../../workouts/builders/brickSteps.js';
import { getLongSessionLimits } from './longSessions.js';
import { findLongestLength } from './recentSessions.js';
import { getOriginalTemplate } from './slot.js';

const MAX_RECOVERY_SESSION_MIN = 45;
const MAX_BESIDE_LONG_DAY_MIN = 45;
// A swim may pass its goal's longSwimMin by these minutes, or last as long as the mean session of
// a week with at most MAX_SWIM_DIVISOR sessions.
const MAX_ADDED_SWIM_MIN = 15;
const MAX_SWIM_DIVISOR = 8;

const RACE_WEEK_MAX_SWIM_MIN = 30;
const RACE_WEEK_LATE_MAX_DURATION_MIN = 20;
const RACE_WEEK_LATE_MAX_LONG_DAY_MIN = 30;
const RACE_WEEK_LATE_DAY_COUNT = 2;

// Other rides and runs last at most this share of the long day's session.
const LONG_DAY_SHARE = 0.7;
const RACE_WEEK_LONG_DAY_SHARE = 0.9;
// A shorter run on the long day would leave the rides too short.
const MIN_LONG_DAY_RUN_MIN = 65;
// Other runs may use this share of the long run's limit, so that it stays the longest.
const SHORT_RUN_SHARE = 0.85;
const NEW_RUNNER_SHORT_RUN_SHARE = 0.75;

// The limit of a sport with no session in GROWTH_DAY_COUNT days, as when its equipment is new.
const FIRST_SESSION_MAX_MIN = { swim: 45, bike: 90, run: 45 };

function getDurationMin(session) {
  return session.durationMin;
}

function getGrowthLimit(sport, fromDate, { summary, abilities }) {
  const { isNewlyStated, maxDurationMin } = abilities[sport];
  if (isNewlyStated || !summary.previousWeek) return maxDurationMin;
  const longestMin = findLongestLength(summary.sessions[sport], fromDate, getDurationMin);
  const grownMin = longestMin + getGrowthStepMin(sport, longestMin);
  return Math.min(maxDurationMin, longestMin > 0 ? grownMin : FIRST_SESSION_MAX_MIN[sport]);
}

/** Counts GROWTH_DAY_COUNT back from endDate, so that the limits hold on each date of the week. */
function getGrowthLimits(weekContext) {
  const fromDate = addDays(weekContext.endDate, -GROWTH_DAY_COUNT);
  return {
    swim: getGrowthLimit('swim', fromDate, weekContext),
    bike: getGrowthLimit('bike', fromDate, weekContext),
    run: getGrowthLimit('run', fromDate, weekContext),
  };
}

function getShortestSwimMin(week) {
  const swims = (week?.sessions ?? []).filter(
    (session) => getOriginalTemplate(session).sport === 'swim',
  );
  return Math.min(...swims.map((session) => session.durationMin));
}

function getRaceWeekLimit(slot, { endDate, summary }) {
  const { plannedSport, date, isLongDay } = slot;
  if (plannedSport === 'swim') {
    // Otherwise the swims would take the minutes that the rides and runs cannot hold.
    return Math.min(RACE_WEEK_MAX_SWIM_MIN, getShortestSwimMin(summary.lastLoadingWeek));
  }
  const isLate = countDaysBetween(date, endDate) <= RACE_WEEK_LATE_DAY_COUNT;
  if (!isLate) return MAX_RACE_WEEK_DURATION_MIN;
  return isLongDay ? RACE_WEEK_LATE_MAX_LONG_DAY_MIN : RACE_WEEK_LATE_MAX_DURATION_MIN;
}

/** Without this limit, the swims would take all the minutes that the rides and runs cannot hold. */
function getSwimLimit({ goal, target, schedule }) {
  const limitMin = Math.max(
    goal.longSwimMin + MAX_ADDED_SWIM_MIN,
    target.volumeMin / Math.min(schedule.sessionsPerWeek, MAX_SWIM_DIVISOR),
  );
  return Math.min(limitMin, MAX_DURATIONS_MIN.swim);
}

function getSessionTypeLimit(slot, longLimits, maxSwimMin, weekContext) {
  const { plannedSport } = slot;
  if (weekContext.race) return getRaceWeekLimit(slot, weekContext);
  if (slot.purpose === 'recovery' && weekContext.phase === 'recovery') {
    return MAX_RECOVERY_SESSION_MIN;
  }
  if (slot.rank > 0 && slot.weekday === weekContext.schedule.longDay) {
    return MAX_BESIDE_LONG_DAY_MIN;
  }
  if (plannedSport === 'swim') return maxSwimMin;
  return slot.isLong ? longLimits[plannedSport] : MAX_DURATIONS_MIN[plannedSport];
}

/** Returns the longest brick up to durationMin whose run lasts at most maxRunMin. */
function limitBrick(durationMin, maxRunMin) {
  const isAllowed = getBrickRunMin({ durationMin }) <= maxRunMin;
  return isAllowed ? durationMin : limitBrick(durationMin - DURATION_STEP_MIN, maxRunMin);
}

/** Sets the maxDurationMin that each of slots has, whatever the others last. */
export function setMaxDurations(slots, weekContext) {
  const growthLimits = getGrowthLimits(weekContext);
  const maxRideMin = slots.find(({ sport }) => sport === 'bike')?.maxDurationMin ?? 0;
  const longLimits = getLongSessionLimits(Math.min(growthLimits.bike, maxRideMin), weekContext);
  const shortRunShare = weekContext.abilities.run.hasEasyRacePace
    ? NEW_RUNNER_SHORT_RUN_SHARE
    : SHORT_RUN_SHARE;
  const maxShortRunMin = shortRunShare * Math.min(growthLimits.run, longLimits.run);
  const maxSwimMin = getSwimLimit(weekContext);
  slots.forEach((slot) => {
    const isShortRun = slot.sport === 'run' && !slot.isLong && !slot.isLongDay;
    const limitMin = Math.min(
      slot.maxDurationMin,
      getSessionTypeLimit(slot, longLimits, maxSwimMin, weekContext),
      isShortRun ? maxShortRunMin : (growthLimits[slot.sport] ?? Infinity),
    );
    const maxMin = Math.max(slot.minDurationMin, floorToStep(limitMin));
    slot.maxDurationMin = slot.isBrick ? limitBrick(maxMin, growthLimits.run) : maxMin;
  });
}

/** Returns the maximum durationMin of another ride or run beside a long day of longDayMin. */
export function getLongDayLimit(longDayMin, { race }) {
  return floorToStep(longDayMin * (race ? RACE_WEEK_LONG_DAY_SHARE : LONG_DAY_SHARE));
}

/**
 * Tells whether a custom goal's requiredRunMin exceeds the limit beside its longest ride, and the
 * run may last MIN_LONG_DAY_RUN_MIN. options are `{ endDate, summary, abilities }`.
 */
export function needsRunOnLongDay({ requiredRunMin, maxRideMin }, options) {
  return (
    floorToStep(requiredRunMin) > floorToStep(LONG_DAY_SHARE * floorToStep(maxRideMin)) &&
    getGrowthLimits(options).run >= MIN_LONG_DAY_RUN_MIN
  );
}

/** Returns getLongDayLimit of the long day in slots, or Infinity when they have none. */
export function getMaxBesideLongDay(slots, weekContext) {
  const longDaySlot = slots.find((slot) => slot.isLongDay);
  return longDaySlot ? getLongDayLimit(longDaySlot.durationMin, weekContext) : Infinity;
}

/** Returns the maximum durationMin of slot, given the result of getMaxBesideLongDay. */
export function getMaxDuration({ maxDurationMin, isLimitedByLongDay }, maxBesideLongDayMin) {
  return isLimitedByLongDay ? Math.min(maxDurationMin, maxBesideLongDayMin) : maxDurationMin;
}

export function canShorten(slot, slots, weekContext) {
  const durationMin = slot.durationMin - DURATION_STEP_MIN;
  if (durationMin < slot.minDurationMin) return false;
  if (!slot.isLongDay) return true;
  const limitMin = getLongDayLimit(durationMin, weekContext);
  return slots.every((other) => !other.isLimitedByLongDay || other.durationMin <= limitMin);
}
