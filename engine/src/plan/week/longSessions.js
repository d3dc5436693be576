// How the long ride and the long run develop toward the race. They approach their goal's maximum in
// the last loading weeks, and take turns at the greatest lengths.
import { clampNumber } from '../../clampNumber.js';
import { floorToStep } from '../../rules/durations.js';
import { getPlannedSport } from '../../schedule/lookup.js';

// Each sport's longest session takes at least a share of the week, which grows toward the race.
const EARLY_SHARES = { swim: 0.07, bike: 0.24, run: 0.14 };
const PEAK_SHARES = { swim: 0.1, run: 0.18, runBetweenRehearsals: 0.2 };
const GROWTH_WEEKS_TO_RACE = { first: 24, last: 4 };
// The share that it may take to keep a stated length, or to reach the length that the race
// requires.
const MAX_SHARES = { bike: 0.42, run: 0.25 };
const MAX_STATED_RUN_SHARE = 0.33;
// A stated length is the athlete's longest, not their usual one. By the week of the block.
const STATED_LENGTH_SHARES = [0.8, 0.9];
const LONG_SESSION_COUNT = 2;
const MIN_OTHER_SESSION_MIN = 25;

// Far from the race, the limit is the lesser of these and EARLY_LIMIT_SHARE of the goal's maximum.
const EARLY_LIMITS_MIN = { bike: 150, run: 80 };
const EARLY_LIMIT_SHARE = 0.75;
// A stated length, or many hours in few sessions, raises that limit up to this share.
const MAX_EARLY_LIMIT_SHARE = 0.9;
const MEAN_SESSION_RATIOS = { bike: 1.7, run: 1 };
// Each week further from the peak keeps this share of the minutes above the early limit.
const WEEKLY_LIMIT_RATIO = 0.93;
const FITNESS_PEAK_LEVEL = 6;
const FITNESS_WEEKS_PER_LEVEL = 3;

const REDUCED_WEEK_LONG_SHARE = 0.9;
const EARLY_MAX_RIDE_MIN = 180;
const EARLY_WEEKS_TO_RACE = 20;

// Longer sessions take weeks to recover from: at most one a week, and none in the last three weeks.
const ORDINARY_MAX_DURATIONS_MIN = { bike: 240, run: 120 };
const LATE_WEEKS_TO_RACE = 2;
// A rehearsal and the long run of its week, together.
const MAX_REHEARSAL_AND_RUN_MIN = 405;
// Both peak weeks rehearse the ride, so such a run peaks this many weeks earlier.
const EARLIER_RUN_PEAK_WEEK_COUNT = 2;

/** Tells whether the long day rehearses the race: in every second build week and each peak week. */
export function isRehearsalWeek({ phase, phaseWeekCount }) {
  return phase === 'peak' || (phase === 'build' && phaseWeekCount % 2 === 0);
}

function isRunWeek(weekContext) {
  return weekContext.phase === 'build' && !isRehearsalWeek(weekContext);
}

/**
 * Returns the minutes of target.volumeMin that keep sport's longest session at its stated length.
 */
function getStatedMin(sport, { abilities, block, target }) {
  const { statedMin } = abilities[sport];
  if (statedMin === 0) return 0;
  const share = block.isFirst ? 1 : (STATED_LENGTH_SHARES[block.weekCount] ?? 1);
  const maxShare = sport === 'run' ? MAX_STATED_RUN_SHARE : MAX_SHARES.bike;
  return Math.min(share * statedMin, maxShare * target.volumeMin);
}

function getPeakShare(usualShare, requiredMin, maxShare, { target, block }) {
  // A near race is no reason to start with longer sessions than the hours suggest.
  return block.isFirst
    ? usualShare
    : clampNumber(requiredMin / target.volumeMin, usualShare, maxShare);
}

/** Returns, by sport, the minutes of its longest session's share of target.volumeMin. */
function getShareMinutes(weekContext) {
  const { goal, weeksToRace, target } = weekContext;
  const { first, last } = GROWTH_WEEKS_TO_RACE;
  const progress = clampNumber((first - weeksToRace) / (first - last), 0, 1);
  const getShareMin = (earlyShare, peakShare) =>
    target.volumeMin * (earlyShare + progress * (peakShare - earlyShare));
  const { peakLongRideShare, requiredRideMin, requiredRunMin } = goal;
  const usualRunShare = isRunWeek(weekContext) ? PEAK_SHARES.runBetweenRehearsals : PEAK_SHARES.run;
  const rideShare = getPeakShare(peakLongRideShare, requiredRideMin, MAX_SHARES.bike, weekContext);
  const runShare = getPeakShare(usualRunShare, requiredRunMin, MAX_SHARES.run, weekContext);
  return {
    swim: Math.min(getShareMin(EARLY_SHARES.swim, PEAK_SHARES.swim), goal.longSwimMin),
    bike: getShareMin(EARLY_SHARES.bike, rideShare),
    run: getShareMin(EARLY_SHARES.run, runShare),
  };
}

/**
 * Returns the minutes of each sport's longest session. It gets reservedMin, the greater of its share
 * and its stated length, before the others. The preferredMin of a ride or run includes the stated
 * length only where the hours leave enough for the other sessions.
 */
export function getLongSessions(weekContext) {
  const { target, schedule } = weekContext;
  const shareMinutes = getShareMinutes(weekContext);
  const statedRideMin = getStatedMin('bike', weekContext);
  const statedRunMin = getStatedMin('run', weekContext);
  const otherMin = target.volumeMin - statedRideMin - statedRunMin;
  const hasRoom =
    otherMin >= MIN_OTHER_SESSION_MIN * (schedule.sessionsPerWeek - LONG_SESSION_COUNT);
  const createLongSession = (shareMin, statedMin) => {
    const reservedMin = Math.max(shareMin, statedMin);
    return { reservedMin, preferredMin: hasRoom ? reservedMin : shareMin };
  };
  return {
    swim: createLongSession(shareMinutes.swim, 0),
    bike: createLongSession(shareMinutes.bike, statedRideMin),
    run: createLongSession(shareMinutes.run, statedRunMin),
  };
}

function countWeeksToPeak(sport, { goal, weeksToRace, level }) {
  if (weeksToRace === Infinity) return (FITNESS_PEAK_LEVEL - level) * FITNESS_WEEKS_PER_LEVEL;
  const isEarlier = sport === 'run' && goal.maxRunMin > ORDINARY_MAX_DURATIONS_MIN.run;
  return weeksToRace - goal.taperWeekCount - 1 - (isEarlier ? EARLIER_RUN_PEAK_WEEK_COUNT : 0);
}

function getApproachLimit(sport, weekContext) {
  const { goal, abilities, target, schedule } = weekContext;
  const goalMaxMin = sport === 'run' ? goal.maxRunMin : goal.maxRideMin;
  const neededMin = Math.max(
    abilities[sport].statedMin,
    (MEAN_SESSION_RATIOS[sport] * target.volumeMin) / schedule.sessionsPerWeek,
  );
  const earlyMin = Math.max(
    Math.min(EARLY_LIMITS_MIN[sport], EARLY_LIMIT_SHARE * goalMaxMin),
    Math.min(neededMin, MAX_EARLY_LIMIT_SHARE * goalMaxMin, ORDINARY_MAX_DURATIONS_MIN[sport]),
  );
  const weekCount = Math.max(0, countWeeksToPeak(sport, weekContext));
  return earlyMin + (goalMaxMin - earlyMin) * WEEKLY_LIMIT_RATIO ** weekCount;
}

/**
 * Otherwise a long session at its limit would keep its whole length in a recovery or taper week.
 */
function getReducedWeekLimit(sport, weekContext) {
  const { lastLoadingWeek, startingHours } = weekContext.summary;
  if (weekContext.isLoading || startingHours) return Infinity;
  const session = lastLoadingWeek?.sessions.findLast(
    ({ id, isLong }) => isLong && getPlannedSport(id) === sport,
  );
  return session ? REDUCED_WEEK_LONG_SHARE * session.durationMin : Infinity;
}

function getLongSessionLimit(sport, weekContext) {
  const { weeksToRace } = weekContext;
  const isSportWeek = (sport === 'bike' ? isRehearsalWeek : isRunWeek)(weekContext);
  const isEarlyRide = sport === 'bike' && weeksToRace >= EARLY_WEEKS_TO_RACE;
  return Math.min(
    getApproachLimit(sport, weekContext),
    getReducedWeekLimit(sport, weekContext),
    isSportWeek && weeksToRace > LATE_WEEKS_TO_RACE ? Infinity : ORDINARY_MAX_DURATIONS_MIN[sport],
    isEarlyRide ? EARLY_MAX_RIDE_MIN : Infinity,
  );
}

/** Returns the limits of the long ride and run, as `{ bike, run }`. No ride can pass maxRideMin. */
export function getLongSessionLimits(maxRideMin, weekContext) {
  const bike = floorToStep(Math.min(getLongSessionLimit('bike', weekContext), maxRideMin));
  const remainingMin = isRehearsalWeek(weekContext) ? MAX_REHEARSAL_AND_RUN_MIN - bike : Infinity;
  return { bike, run: Math.min(getLongSessionLimit('run', weekContext), remainingMin) };
}
