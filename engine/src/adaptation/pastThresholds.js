// The thresholds of an earlier day, so that a finished session and a past race keep their targets.
import { addDays } from '../dates.js';
import { getThresholdSport } from '../logs/logRecords.js';
import { MIN_DATE } from '../ranges.js';
import { listRecordsInRange } from '../records.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';
import { getCalibration, getThresholds } from './thresholds.js';

/**
 * Returns the threshold of date from the logs, which each keep theirs: the last one of sport up to
 * date, or else the first before entryDate. With neither, it is unknown and so null.
 */
function findLoggedThreshold(state, sport, { date, entryDate }) {
  const range = { fromDate: MIN_DATE, toDate: addDays(entryDate, -1) };
  const logs = listRecordsInRange(state, 'logs', range).filter(
    (log) => getThresholdSport(log.sport) === sport,
  );
  return (logs.findLast((log) => log.date <= date) ?? logs[0])?.sportThreshold ?? null;
}

/** Returns the four threshold fields as they were on date; from today on, the current ones. */
export function getThresholdsOnDate(state, date, context) {
  if (date >= context.today) return getThresholds(state);
  const profile = {
    ...state.profile,
    ...state.profile.pastThresholds?.find(({ raceDate }) => raceDate >= date),
  };
  const thresholds = { thresholdHr: profile.thresholdHr };
  for (const [sport, field] of Object.entries(THRESHOLD_FIELDS)) {
    const entryDate = profile.thresholdEntries[sport]?.date ?? MIN_DATE;
    thresholds[field] =
      entryDate > date
        ? findLoggedThreshold(state, sport, { date, entryDate })
        : getCalibration({ ...state, profile }, sport, addDays(date, 1)).value;
  }
  return thresholds;
}

/** Returns the thresholds of a session's targets: those of its log, or else the current ones. */
export function getSessionThresholds(state, { log }, context) {
  if (!log) return getThresholds(state);
  const thresholds = { thresholdHr: log.thresholdHr ?? null };
  if (log.sport === 'brick') {
    thresholds.runThresholdSecPerKm =
      log.snapshot.runThresholdSecPerKm ??
      getThresholdsOnDate(state, log.date, context).runThresholdSecPerKm;
  }
  const field = THRESHOLD_FIELDS[getThresholdSport(log.sport)];
  if (field) thresholds[field] = log.sportThreshold ?? null;
  return thresholds;
}
