// The timing of an activity, and the combined metrics of the activities that are linked to one log.
import defaults from 'lodash/defaults.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';

import { countSecondsBetween } from '../dates.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';

// The `start` that Strava reports when the athlete hides the start time.
const HIDDEN_START_SUFFIX = 'T00:00:01.000Z';
const MAX_DUPLICATE_OFFSET_SEC = 120;
const MIN_DUPLICATE_OVERLAP_SHARE = 0.5;
// A longer pause means that the recording was left running.
const MAX_PAUSES_SEC = { swim: 2 * 3600, strength: 2 * 3600, bike: 12 * 3600, run: 12 * 3600 };
// The share of a workout's duration that a recording must cover for its metrics to describe it.
const MIN_COVERED_SHARE = 0.9;
const MIN_AVERAGED_SHARE = 0.5;

/** Returns durationSec, or movingDurationSec when the difference exceeds MAX_PAUSES_SEC. */
export function getElapsedSec({ sport, durationSec, movingDurationSec }) {
  return durationSec - movingDurationSec > MAX_PAUSES_SEC[sport] ? movingDurationSec : durationSec;
}

/** Returns moving time for rides and runs where the source has it, and elapsed time otherwise. */
export function getActivityDurationSec(activity) {
  const { sport, durationSec, movingDurationSec } = activity;
  const usesMovingTime = sport === 'bike' || sport === 'run';
  return usesMovingTime ? (movingDurationSec ?? durationSec) : getElapsedSec(activity);
}

export function hasKnownStart({ source, start }) {
  return source !== 'strava' || !start.endsWith(HIDDEN_START_SUFFIX);
}

/** Returns `{ startSec, endSec }` in epoch seconds. activity has a known start. */
export function getInterval(activity) {
  const startSec = Date.parse(activity.start) / 1000;
  return { startSec, endSec: startSec + getElapsedSec(activity) };
}

export function hasSameStart(firstActivity, secondActivity) {
  const offsetSec = countSecondsBetween(firstActivity.start, secondActivity.start);
  return Math.abs(offsetSec) <= MAX_DUPLICATE_OFFSET_SEC;
}

function getOverlapSec(firstActivity, secondActivity) {
  const [first, second] = [firstActivity, secondActivity].map(getInterval);
  return Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec);
}

/** Tells whether two activities of one sport, with known starts, record the same minutes. */
export function isDuplicate(firstActivity, secondActivity) {
  if (hasSameStart(firstActivity, secondActivity)) return true;
  const shorterSec = Math.min(getElapsedSec(firstActivity), getElapsedSec(secondActivity));
  return getOverlapSec(firstActivity, secondActivity) >= MIN_DUPLICATE_OVERLAP_SHARE * shorterSec;
}

/** Returns the parts that have field, or null when they last under minShare of all parts. */
function listCoveringParts(parts, field, minShare) {
  const coveringParts = parts.filter((part) => part[field] !== undefined);
  const minDurationSec = minShare * sumBy(parts, getActivityDurationSec);
  return sumBy(coveringParts, getActivityDurationSec) >= minDurationSec ? coveringParts : null;
}

function calculateAverage(parts, field) {
  const coveringParts = listCoveringParts(parts, field, MIN_AVERAGED_SHARE);
  if (!coveringParts) return undefined;
  const weightedSum = sumBy(coveringParts, (part) => part[field] * getActivityDurationSec(part));
  return Math.round(weightedSum / sumBy(coveringParts, getActivityDurationSec));
}

function sumDistances(parts) {
  const coveringParts = listCoveringParts(parts, 'distanceM', MIN_COVERED_SHARE);
  return coveringParts ? sumBy(coveringParts, 'distanceM') : undefined;
}

/** Returns consecutive parts of one sport as one recording. */
function sumParts(parts) {
  if (parts.length === 1) return parts[0];
  const hasMovingTime = parts.some((part) => part.movingDurationSec);
  return {
    sport: parts[0].sport,
    durationSec: sumBy(parts, getElapsedSec),
    movingDurationSec: hasMovingTime ? sumBy(parts, getActivityDurationSec) : undefined,
    distanceM: sumDistances(parts),
    avgHr: calculateAverage(parts, 'avgHr'),
    avgPowerW: calculateAverage(parts, 'avgPowerW'),
  };
}

function sortLongestFirst(recordings) {
  return orderBy(recordings, [getElapsedSec, 'id'], ['desc', 'asc']);
}

/** Stricter than isDuplicate, because a ride's recording can be left running through the next run. */
function isCopyInAnySport(...activities) {
  const [longer, shorter] = sortLongestFirst(activities);
  const comparedSec = getElapsedSec(shorter.isCropped ? shorter : longer);
  return getOverlapSec(longer, shorter) >= MIN_DUPLICATE_OVERLAP_SHARE * comparedSec;
}

/**
 * Returns the sport of the workout that activity records. Two endurance sports cannot be done at
 * once, so a health activity takes that of its Strava copy among activities, which every phone has.
 */
export function getWorkoutSport(activity, activities) {
  const { source, sport } = activity;
  if (source === 'strava' || !TRIATHLON_SPORTS.includes(sport)) return sport;
  const duplicates = activities
    .filter((other) => other.source === 'strava' && TRIATHLON_SPORTS.includes(other.sport))
    .filter((other) => hasKnownStart(other) && isDuplicate(activity, other));
  if (duplicates.some((other) => other.sport === sport)) return sport;
  return duplicates.find((other) => isCopyInAnySport(activity, other))?.sport ?? sport;
}

/** Returns activities without those that a copy with another sport, or a cropped copy, replaces. */
export function excludeReplacedCopies(activities) {
  if (activities.length <= 1) return activities;
  const sportActivities = activities.filter(
    (activity) => getWorkoutSport(activity, activities) === activity.sport,
  );
  const [cropped, uncropped] = partition(sportActivities.filter(hasKnownStart), 'isCropped');
  const replacedActivities = uncropped.filter((activity) =>
    cropped.some((other) => other.sport === activity.sport && isDuplicate(activity, other)),
  );
  return difference(sportActivities, replacedActivities);
}

/** Returns recording with the fields that only its shorter duplicate has. */
function addMissingMetrics(recording, duplicate) {
  const minDurationSec = MIN_COVERED_SHARE * getActivityDurationSec(recording);
  return duplicate.durationSec >= minDurationSec ? defaults({}, recording, duplicate) : recording;
}

/** Returns one recording for each set of duplicates among activities, which have known starts. */
function listParts(activities) {
  if (activities.length <= 1) return activities;
  const [longest, ...others] = sortLongestFirst(activities);
  const [duplicates, remaining] = partition(others, (other) => isDuplicate(longest, other));
  const part =
    duplicates.length > 0 ? addMissingMetrics(longest, sumParts(listParts(duplicates))) : longest;
  return [part, ...listParts(remaining)];
}

/** Returns the activities of one workout as one recording. Parts add up; duplicates count once. */
export function mergeActivities(activities) {
  if (activities.length === 1) return activities[0];
  const [timedActivities, untimedActivities] = partition(activities, hasKnownStart);
  const partLists = [listParts(timedActivities), untimedActivities];
  const recordings = partLists.filter((parts) => parts.length > 0).map(sumParts);
  return sortLongestFirst(recordings).reduce(addMissingMetrics);
}

function getActivityMetrics(activity) {
  const { sport, distanceM, avgHr } = activity;
  const avgPowerW = sport === 'bike' ? activity.avgPowerW : undefined;
  return { durationSec: getActivityDurationSec(activity), distanceM, avgHr, avgPowerW };
}

/** Returns one recording for each sport of activities. Different sports are the legs of a brick. */
export function mergeActivitiesBySport(activities) {
  return mapValues(groupBy(excludeReplacedCopies(activities), 'sport'), mergeActivities);
}

/**
 * Returns `{ durationSec, distanceM, avgHr, avgPowerW }` of one or more activities. A brick's power
 * is the ride's.
 */
export function combineActivityMetrics(activities) {
  if (activities.length === 1) return getActivityMetrics(activities[0]);
  const legsBySport = mergeActivitiesBySport(activities);
  const legs = Object.values(legsBySport);
  return {
    durationSec: sumBy(legs, getActivityDurationSec),
    distanceM: sumDistances(legs),
    avgHr: calculateAverage(legs, 'avgHr'),
    avgPowerW: legsBySport.bike?.avgPowerW,
  };
}
