// Notices about thresholds: a changed value, a better one seen in an activity, and a test that is due
// or lacks its result.
import { countDaysBetween } from '../dates.js';
import { listRecordsInRange } from '../records.js';
import { LIMITS, TRIATHLON_SPORTS } from '../schemas/fields.js';
import { calculatePaceSec } from '../units/convert.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';
import { FTP_SHARE_OF_TEST_POWER } from '../zones/thresholdTests.js';
import { getActivityDurationSec } from '../logs/activityMetrics.js';
import { isTestLog } from '../logs/history.js';
import { createDayRange, prependDays } from '../ranges.js';
import {
  getCalibration,
  getCurrentCalibration,
  IMPROVEMENT_SIGNS,
  isAfterReference,
} from './thresholds.js';

export const CHANGE_NOTICE_DAYS = 7;
const SUGGESTION_DAYS = 14;
const MIN_RUN_DURATION_SEC = 30 * 60;
const MIN_RIDE_DURATION_SEC = 20 * 60;

function findLastChange(state, sport, { reference, lastChange }) {
  if (lastChange || !reference.logId) return lastChange;
  const from = getCalibration(state, sport, reference.date).value;
  return from === reference.value ? null : { logId: reference.logId, date: reference.date, from };
}

/** `from` is null when a test set the sport's first threshold. */
function findChangeNotice(state, sport, calibration, context) {
  const change = findLastChange(state, sport, calibration);
  if (!change || countDaysBetween(change.date, context.today) > CHANGE_NOTICE_DAYS) return null;
  return {
    id: `thresholdChanged:${change.logId}:${calibration.value}`,
    type: 'thresholdChanged',
    field: THRESHOLD_FIELDS[sport],
    from: change.from,
    to: calibration.value,
  };
}

/** Returns the threshold that an activity would have set as a test, or null. */
function estimateThreshold(activity) {
  const { sport, distanceM, avgPowerW } = activity;
  const durationSec = getActivityDurationSec(activity);
  if (sport === 'run' && distanceM && durationSec >= MIN_RUN_DURATION_SEC) {
    return Math.round(calculatePaceSec({ distanceM, durationSec }, 'run'));
  }
  if (sport === 'bike' && avgPowerW && durationSec >= MIN_RIDE_DURATION_SEC) {
    return Math.round(avgPowerW * FTP_SHARE_OF_TEST_POWER);
  }
  return null;
}

function findSuggestionNotice(activities, sport, { reference, value }) {
  if (value === null) return null;
  const field = THRESHOLD_FIELDS[sport];
  const { min, max } = LIMITS[field];
  const estimates = activities
    .filter((activity) => activity.sport === sport)
    .filter((activity) => isAfterReference(activity.localDate, activity.start, reference))
    .map(estimateThreshold)
    .filter((estimate) => estimate >= min && estimate <= max);
  const to =
    IMPROVEMENT_SIGNS[sport] > 0 ? Math.max(value, ...estimates) : Math.min(value, ...estimates);
  // An estimate is whole, and a value that was typed per mile is not.
  if (Math.abs(to - value) < 1) return null;
  const type = 'thresholdSuggested';
  return { id: `${type}:${field}:${to}`, type, field, from: value, to };
}

function findTestNotice(sport, { isAtDriftLimit, lastChange }) {
  if (!isAtDriftLimit) return null;
  return { id: `testSuggested:${lastChange.logId}`, type: 'testSuggested', sport };
}

/** A recording or answerUnloggedSessions finishes a test without asking for its testResult. */
function findMissingResultNotice(logs, sport, { reference }) {
  const log = logs.findLast((candidate) => candidate.sport === sport && isTestLog(candidate));
  if (!log || log.date <= reference.date) return null;
  const type = 'testResultMissing';
  return { id: `${type}:${log.id}`, type, sport, sessionId: log.sessionId };
}

export function listThresholdNotices(state, context) {
  const range = prependDays(createDayRange(context.today), SUGGESTION_DAYS);
  const logs = listRecordsInRange(state, 'logs', range);
  const activities = listRecordsInRange(state, 'activities', range);
  return TRIATHLON_SPORTS.flatMap((sport) => {
    const calibration = getCurrentCalibration(state, sport);
    return [
      findChangeNotice(state, sport, calibration, context),
      findMissingResultNotice(logs, sport, calibration) ??
        findSuggestionNotice(activities, sport, calibration),
      findTestNotice(sport, calibration),
    ].filter(Boolean);
  });
}
