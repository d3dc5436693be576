// Creates the stored form of a log.
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

import { EPOCH_CONTEXT, omitAbsentFields } from '../records.js';
import { prescriptionSchema } from '../schemas/prescription.js';
import { MAX_SNAPSHOT_REASON_COUNT } from '../schemas/records.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';

export const MEASUREMENT_FIELDS = ['distanceM', 'avgHr', 'avgPowerW'];
export const METRIC_FIELDS = ['actualDurationMin', ...MEASUREMENT_FIELDS];
export const ENTERED_FIELDS = [...METRIC_FIELDS, 'feel', 'rough', 'testResult'];

const PRESCRIPTION_FIELDS = Object.keys(prescriptionSchema.shape);
const LOG_DEFAULTS = { sessionId: null, actualDurationMin: null, rough: false, source: 'manual' };

/**
 * Derives the id from sessionId, so that a repeated command or a second phone gives the same log.
 */
export function getSessionLogId(sessionId) {
  return `log:${sessionId}`;
}

/** Tells whether the athlete entered a metric, a rating or a test result in a stored log. */
export function hasEnteredFields(log) {
  return ENTERED_FIELDS.some((field) => log[field]);
}

/** Tells whether answerUnloggedSessions created log, and the athlete has not edited it since. */
export function isCatchUpLog({ source, updatedAt }) {
  return source === 'manual' && updatedAt === EPOCH_CONTEXT.now;
}

export function getEnteredFields(log) {
  return pickBy(pick(log, ENTERED_FIELDS));
}

/** Returns the sport whose threshold applies to a log. A brick is mostly riding. */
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
  return Object.assign({}, LOG_DEFAULTS, omitAbsentFields(Object.assign({}, log, changes)));
}

/** `fields` holds at least id, date and sport. `thresholds` is the result of getThresholds. */
export function createUnplannedLog(fields, thresholds) {
  return applyLogChanges(getLogThresholds(fields.sport, thresholds), fields);
}

/** A log is synced, so it takes syncedText from a reason whose text has health-store data. */
function listSnapshotReasons({ reasons }) {
  const keptReasons = reasons
    .filter(({ code }) => code !== 'skip')
    .slice(0, MAX_SNAPSHOT_REASON_COUNT)
    .map(({ code, text, syncedText = text }) => ({ code, text: syncedText }));
  return keptReasons.length > 0 ? keptReasons : undefined;
}

function createSnapshot(session, thresholds) {
  const { prescription, sport, zone, isLong, titlePrefix } = session;
  const snapshot = { zone, isLong, titlePrefix, reasons: listSnapshotReasons(session) };
  PRESCRIPTION_FIELDS.forEach((field) => {
    if (field in prescription) snapshot[field] = prescription[field];
  });
  if (session.poolUnit === 'yd') snapshot.poolUnit = 'yd';
  if (sport === 'brick') snapshot.runThresholdSecPerKm = thresholds.runThresholdSecPerKm;
  return omitAbsentFields(snapshot);
}

/** Returns the log of a derived session, with a snapshot of the session as it is shown. */
export function createSessionLog(session, fields, thresholds) {
  const { id: sessionId, date, sport } = session;
  const snapshot = createSnapshot(session, thresholds);
  const id = getSessionLogId(sessionId);
  const log = { id, sessionId, date, sport, snapshot, ...getLogThresholds(sport, thresholds) };
  return applyLogChanges(log, fields);
}
