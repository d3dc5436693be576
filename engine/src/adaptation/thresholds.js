// Derives the current thresholds. A reference, `{ value, date, enteredAt }`, is the last value that
// the athlete entered or tested; ratings of later zone 4 sessions move the threshold from there.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';

import { clampNumber } from '../clampNumber.js';
import { countSecondsBetween } from '../dates.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { filterRecordsCached } from '../records.js';
import { LIMITS, TRIATHLON_SPORTS } from '../schemas/fields.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';
import { calculateTestThreshold } from '../zones/thresholdTests.js';
import { findSortedIndex, MAX_DATE, MIN_DATE } from '../ranges.js';

const THRESHOLD_ZONE = 4;
const VERY_EASY_FEEL = 1;
const VERY_HARD_FEEL = 5;
const IMPROVEMENT_STREAK_LENGTH = 3;
const STEP_PERCENT = 2;
const MAX_DRIFT_PERCENT = 6;

/** The sign of an improvement: more watts, but fewer seconds. */
export const IMPROVEMENT_SIGNS = { swim: -1, bike: 1, run: -1 };

/** Returns what in a log can change a threshold: its test result or zone 4 rating, if any. */
export function getCalibrationInput({ testResult, snapshot, feel }) {
  return testResult ?? (snapshot?.zone === THRESHOLD_ZONE ? feel : undefined);
}

// A rating that followed its activity from another log has no calibratedAt.
function getCalibratedAt(log) {
  return log.calibratedAt ?? log.updatedAt;
}

const groupCalibrationLogs = memoizeByIdentity((calibrationLogs) => {
  const [tests, ratings] = partition(calibrationLogs, (log) => log.testResult);
  return { tests: groupBy(tests, 'sport'), ratings: groupBy(ratings, 'sport') };
});

/** Returns `{ tests, ratings }`. Each holds logs by sport, oldest first. */
function getCalibrationLogs(state) {
  return groupCalibrationLogs(filterRecordsCached(state, 'logs', getCalibrationInput));
}

/** Tells whether an event on date, recorded at instant, is later than reference. */
export function isAfterReference(date, instant, reference) {
  if (date !== reference.date) return date > reference.date;
  return countSecondsBetween(reference.enteredAt, instant) > 0;
}

/** Returns the reference of the last test of sport that was logged before beforeDate, if any. */
export function findTestReference(state, sport, beforeDate = MAX_DATE) {
  const { tests } = getCalibrationLogs(state);
  const test = tests[sport]?.findLast((log) => log.date < beforeDate);
  if (!test) return undefined;
  const { value } = calculateTestThreshold(sport, test.testResult);
  return { value, date: test.date, enteredAt: getCalibratedAt(test), logId: test.id };
}

function getReferenceThreshold(state, sport, beforeDate) {
  const { thresholdEntries, [THRESHOLD_FIELDS[sport]]: value } = state.profile;
  const entry = { value, date: MIN_DATE, ...thresholdEntries[sport] };
  const test = findTestReference(state, sport, beforeDate);
  return test && isAfterReference(test.date, test.enteredAt, entry) ? test : entry;
}

/** Returns the sport's rated zone 4 logs that are after reference and before beforeDate. */
function listRatedLogs(state, sport, reference, beforeDate) {
  const logs = getCalibrationLogs(state).ratings[sport] ?? [];
  const findDateIndex = (date) => findSortedIndex(logs, (log) => log.date >= date);
  const logsInRange = logs.slice(findDateIndex(reference.date), findDateIndex(beforeDate));
  const startIndex = logsInRange.findIndex((log) =>
    isAfterReference(log.date, getCalibratedAt(log), reference),
  );
  return startIndex === -1 ? [] : logsInRange.slice(startIndex);
}

/** Returns `{ log, direction }` for each rating that improves (1) or eases (-1) the threshold. */
function listRatingSteps(ratedLogs) {
  const steps = [];
  let streakLength = 0;
  ratedLogs.forEach((log) => {
    streakLength = log.feel === VERY_EASY_FEEL ? streakLength + 1 : 0;
    if (streakLength === IMPROVEMENT_STREAK_LENGTH) {
      steps.push({ log, direction: 1 });
      streakLength = 0;
    }
    if (log.feel === VERY_HARD_FEEL) steps.push({ log, direction: -1 });
  });
  return steps;
}

function getDriftLimits(sport, referenceValue) {
  const maxDrift = Math.floor((referenceValue * MAX_DRIFT_PERCENT) / 100);
  const { min, max } = LIMITS[THRESHOLD_FIELDS[sport]];
  return [
    Math.max(min, Math.ceil(referenceValue - maxDrift)),
    Math.min(max, Math.floor(referenceValue + maxDrift)),
  ];
}

/**
 * Returns `{ reference, value, lastChange, isAtDriftLimit }` from the logs before beforeDate.
 * `lastChange` is `{ logId, date, from }` of the last rating that changed the value, or null.
 */
export function getCalibration(state, sport, beforeDate = MAX_DATE) {
  const reference = getReferenceThreshold(state, sport, beforeDate);
  if (reference.value === null) {
    return { reference, value: null, lastChange: null, isAtDriftLimit: false };
  }

  const ratedLogs = listRatedLogs(state, sport, reference, beforeDate);
  const limits = getDriftLimits(sport, reference.value);
  let { value } = reference;
  let lastChange = null;
  for (const { log, direction } of listRatingSteps(ratedLogs)) {
    const percent = 100 + direction * IMPROVEMENT_SIGNS[sport] * STEP_PERCENT;
    const nextValue = clampNumber(Math.round((value * percent) / 100), ...limits);
    if (nextValue !== value) lastChange = { logId: log.id, date: log.date, from: value };
    value = nextValue;
  }
  const isAtDriftLimit = value !== reference.value && limits.includes(value);
  return { reference, value, lastChange, isAtDriftLimit };
}

// By calibration logs, then by profile, then by sport.
const getCalibrationCache = memoizeByIdentity(() => memoizeByIdentity(() => ({})));

/** Returns getCalibration of all logs, cached until a test, a rating or the profile changes. */
export function getCurrentCalibration(state, sport) {
  const getCalibrationsBySport = getCalibrationCache(getCalibrationLogs(state));
  return (getCalibrationsBySport(state.profile)[sport] ??= getCalibration(state, sport));
}

/** Returns the profile's four threshold fields, after tests and recalibration. */
export function getThresholds(state) {
  const thresholds = { thresholdHr: state.profile.thresholdHr };
  for (const sport of TRIATHLON_SPORTS) {
    thresholds[THRESHOLD_FIELDS[sport]] = getCurrentCalibration(state, sport).value;
  }
  return thresholds;
}
