// What the athlete can do in each sport in the planned week. An ability has these fields:
// - isBeginner: the sport gets beginner workouts and no test;
// - hasEasyRacePace: its leg is paced easily, so it gets no race-pace work;
// - maxDurationMin: the limit that a recently stated length puts on its sessions;
// - isNewlyStated: no loading week has followed that length, so no earlier session limits it;
// - statedMin, for bike and run: the length that the long session keeps, as far as the hours allow;
// - run only, intervalMin: the running between two walks; undefined for continuous running;
// - swim only, longestM and maxContinuousM: the longest step so far and allowed, or Infinity;
//   canGrow, from the second week in the pool; and lessonIndex while the athlete cannot swim a
//   length.
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { getMaxContinuousSwimM, getSessionLongestM } from '../../rules/continuousSwim.js';
import { getGrowthStepMin } from '../../rules/growth.js';
import { getTemplate, listTemplates } from '../../workouts/catalog.js';
import { RUN_INTERVALS_MIN } from '../../workouts/templates/runWalkLadder.js';
import { THRESHOLD_FIELDS } from '../../zones/thresholdFields.js';
import { findLongestLength, listRecentSessions } from './recentSessions.js';

// An athlete who starts on few hours is taken to have these lengths in each sport for which they
// give neither a length nor a threshold.
const MAX_ASSUMED_BEGINNER_HOURS = 3;
const ASSUMED_LENGTHS = { swim: 100, bike: 30, run: 10 };

const POOL_LENGTH_M = 25;
const BEGINNER_RIDE_WEEK_COUNT = 6;
// The loading weeks of continuous easy running between run-walk and the first hard run.
const EASY_RUNNING_WEEK_COUNT = 2;
// After this many loading weeks, the sessions since a statement are the only recent ones.
const STATED_LIMIT_WEEK_COUNT = 3;
const FIRST_DURATIONS_MIN = { swim: 30, bike: 30, run: 20 };
const SWIM_METRES_PER_ADDED_MIN = 40;
const MAX_BEGINNER_SWIM_MIN = 40;

const UNLIMITED_ABILITY = {
  isBeginner: false,
  hasEasyRacePace: false,
  maxDurationMin: Infinity,
  isNewlyStated: false,
  statedMin: 0,
  intervalMin: undefined,
  longestM: Infinity,
  maxContinuousM: Infinity,
  canGrow: false,
  lessonIndex: undefined,
};

function getBeginnerSwimLimitMin(longestM) {
  if (longestM >= BEGINNER_LIMITS.swim) return Infinity;
  return longestM < ASSUMED_LENGTHS.swim ? FIRST_DURATIONS_MIN.swim : MAX_BEGINNER_SWIM_MIN;
}

function countSwimsFrom(date, { sessions }) {
  const swims = listRecentSessions(sessions.swim);
  const index = swims.findIndex((swim) => swim.date >= date);
  return index < 0 ? 0 : swims.length - index;
}

function setSwimProgress(ability, { length, date }, weekCount, summary) {
  const plannedM =
    weekCount > 0 ? findLongestLength(summary.sessions.swim, date, getSessionLongestM) : 0;
  const longestM = Math.max(length, plannedM);
  // Weeks without a pool advance nothing.
  const stepCount = Math.min(weekCount, countSwimsFrom(date, summary));
  const needsLessons =
    length < POOL_LENGTH_M && stepCount < listTemplates('swim', 'learnToSwim').length;
  ability.isBeginner = longestM < BEGINNER_LIMITS.swim;
  ability.maxDurationMin = getBeginnerSwimLimitMin(longestM);
  ability.longestM = longestM;
  ability.maxContinuousM = needsLessons ? POOL_LENGTH_M : getMaxContinuousSwimM(longestM);
  ability.canGrow = stepCount > 0 && !needsLessons;
  if (needsLessons) ability.lessonIndex = stepCount;
}

function setRideProgress(ability, { length }, weekCount) {
  ability.isBeginner = length < BEGINNER_LIMITS.bike && weekCount < BEGINNER_RIDE_WEEK_COUNT;
}

function isContinuousRun({ templateId, sport }) {
  return getTemplate(templateId, sport).audience !== 'beginner';
}

/** The first interval is at most half of length, and each loading week takes the next. */
function setRunProgress(ability, { length }, weekCount, { statedLengths, sessions }) {
  if (length >= BEGINNER_LIMITS.run) return;
  const firstIndex = RUN_INTERVALS_MIN.findLastIndex((intervalMin) => intervalMin <= length / 2);
  const index = Math.max(0, firstIndex) + weekCount;
  if (index >= RUN_INTERVALS_MIN.length + EASY_RUNNING_WEEK_COUNT) return;
  const intervalMin = RUN_INTERVALS_MIN[index];
  // An earlier release, or a threshold that was since cleared, can have planned continuous runs.
  const isAssumedRunWalk = intervalMin && !statedLengths.run;
  if (isAssumedRunWalk && listRecentSessions(sessions.run).some(isContinuousRun)) return;
  ability.isBeginner = true;
  ability.hasEasyRacePace = true;
  ability.intervalMin = intervalMin;
}

const PROGRESS_SETTERS = { swim: setSwimProgress, bike: setRideProgress, run: setRunProgress };

function getStatedLimitMin(sport, { length }, weekCount, { intervalMin }) {
  if (weekCount >= STATED_LIMIT_WEEK_COUNT && !intervalMin) return Infinity;
  const entryMin = FIRST_DURATIONS_MIN[sport];
  const firstMin =
    sport === 'swim' ? entryMin + length / SWIM_METRES_PER_ADDED_MIN : Math.max(entryMin, length);
  const stepMin = getGrowthStepMin(sport, firstMin);
  // The share of running rises every week, so a run-walk's minutes rise only every second week.
  return firstMin + (intervalMin ? Math.floor(weekCount / 2) : weekCount) * stepMin;
}

function findAssumedLength(sport, { plan, profile }, { firstHours }) {
  const isAssumed = firstHours <= MAX_ASSUMED_BEGINNER_HOURS && !profile[THRESHOLD_FIELDS[sport]];
  return isAssumed && { length: ASSUMED_LENGTHS[sport], date: plan.startDate, loadingWeekCount: 0 };
}

function getAbility(sport, state, summary, isLoading) {
  const stated = summary.statedLengths[sport];
  const origin = stated ?? findAssumedLength(sport, state, summary);
  if (!origin) return UNLIMITED_ABILITY;
  const doneWeekCount = summary.loadingWeekCount - origin.loadingWeekCount;
  // A recovery or taper week stays at the step of the last loading week.
  const weekCount = isLoading ? doneWeekCount : Math.max(0, doneWeekCount - 1);
  const ability = { ...UNLIMITED_ABILITY };
  PROGRESS_SETTERS[sport](ability, origin, weekCount, summary);
  if (!stated) return ability;
  const limitMin = getStatedLimitMin(sport, stated, weekCount, ability);
  ability.hasEasyRacePace = stated.length < BEGINNER_LIMITS[sport];
  ability.maxDurationMin = Math.min(ability.maxDurationMin, limitMin);
  ability.isNewlyStated = doneWeekCount === 0;
  if (sport !== 'swim') ability.statedMin = stated.length;
  return ability;
}

/** Returns the ability of swim, bike and run in the week that follows summary. */
export function getAbilities(state, summary, isLoading) {
  return {
    swim: getAbility('swim', state, summary, isLoading),
    bike: getAbility('bike', state, summary, isLoading),
    run: getAbility('run', state, summary, isLoading),
  };
}

/**
 * Tells whether the long day holds the long run although there are rides: while a stated ride is
 * too short to stay longer than the stated run.
 */
export function isRunLongerThanRide({ bike, run }) {
  const rideMin = Math.max(bike.statedMin, FIRST_DURATIONS_MIN.bike);
  return bike.maxDurationMin < Infinity && run.statedMin > rideMin;
}
