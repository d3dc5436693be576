// Creates the stored form of a log.
import { omitAbsentFields } from '../records.js';
import { logSchema } from '../schemas/records.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';

const LOG_DEFAULTS = { sessionId: null, actualDurationMin: null, rough: false, source: 'manual' };

/** One id for each session, so that a repeated tap or a second phone gives the same log. */
export function getSessionLogId(sessionId) {
  return `log:${sessionId}`;
}

/** A brick is measured as a ride, which is most of it. */
export function getThresholdSport(sport) {
  return sport === 'brick' ? 'bike' : sport;
}

/** Returns the fields that keep the thresholds against which a log's load is measured. */
export function getLogThresholds(sport, thresholds) {
  const field = THRESHOLD_FIELDS[getThresholdSport(sport)];
  return { sportThreshold: thresholds[field], thresholdHr: thresholds.thresholdHr };
}

/** Returns log with changes applied. A null or undefined value resets its field. */
export function applyLogChanges(log, changes) {
  return { ...LOG_DEFAULTS, ...omitAbsentFields({ ...log, ...changes }) };
}

/** `fields` holds at least id, date and sport. `thresholds` is the result of getThresholds. */
export function createUnplannedLog(fields, thresholds) {
  return applyLogChanges(getLogThresholds(fields.sport, thresholds), fields);
}

/** Returns the log of a derived session, with a snapshot of the session as it is shown. */
export function createSessionLog(session, fields, thresholds) {
  const { id: sessionId, date, sport, prescription, zone, isLong, titlePrefix } = session;
  const snapshot = logSchema.shape.snapshot.parse(
    omitAbsentFields({ ...prescription, zone, isLong, titlePrefix }),
  );
  const id = getSessionLogId(sessionId);
  const log = { id, sessionId, date, sport, snapshot, ...getLogThresholds(sport, thresholds) };
  return applyLogChanges(log, fields);
}
