import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import * as z from 'zod';

import { CommandError, parseInput } from '../../errors.js';
import { deleteRecords, findRecord, isLocalOnlyRecord, saveRecords } from '../../records.js';
import { dateSchema, idSchema } from '../../schemas/fields.js';
import { logSchema } from '../../schemas/records.js';
import {
  applyLogChanges,
  createSessionLog,
  createUnplannedLog,
  ENTERED_FIELDS,
  METRIC_FIELDS,
  getLogThresholds,
  getSessionLogId,
} from '../../logs/logRecords.js';
import { listLinkedActivities, resolveLog } from '../../logs/resolvedLogs.js';
import { updateRoughDays } from '../../logs/roughDays.js';
import { convertToMetres } from '../../units/convert.js';
import { getCalibrationInput, getThresholds } from '../thresholds.js';
import {
  assertDuration,
  assertLogDate,
  assertPossibleSpeed,
  assertPossibleTestResult,
  isRecordedLog,
} from './logValidation.js';
import { requireRecord } from '../../requireRecord.js';
import { requireSession } from './sessionAdjustments.js';

const UNPLANNED_FIELDS = ['date', 'sport'];
const SPEED_FIELDS = ['sport', 'actualDurationMin', 'distanceM'];

// The coarsest unit in which a distance is shown is 0.01 mi.
const DISTANCE_ROUNDING_M = convertToMetres(0.005, 'mi');

const enteredFieldsSchema = z.object(
  mapValues(pick(logSchema.shape, ENTERED_FIELDS), (schema) => schema.nullish()),
);
const sessionLogInputSchema = enteredFieldsSchema.extend({
  sessionId: idSchema,
  date: dateSchema.optional(),
});
const unplannedLogInputSchema = enteredFieldsSchema.extend(pick(logSchema.shape, UNPLANNED_FIELDS));
const updateInputSchema = unplannedLogInputSchema.partial().extend({ logId: idSchema });

/** Stores log, with a new `calibratedAt` when its test result or zone 4 rating has changed. */
export function saveLog(state, log, context) {
  const input = getCalibrationInput(log);
  const storedInput = getCalibrationInput(findRecord(state, 'logs', log.id) ?? {});
  const changes = isEqual(input, storedInput) ? {} : { calibratedAt: input && context.now };
  const nextState = saveRecords(state, 'logs', [applyLogChanges(log, changes)], context);
  return isLocalOnlyRecord('logs', log) ? updateRoughDays(nextState, state, context) : nextState;
}

function insertLog(state, log, context) {
  assertLogDate(state, log, context);
  const resolvedLog = resolveLog(log);
  assertDuration(resolvedLog);
  assertPossibleSpeed(resolvedLog);
  assertPossibleTestResult(log);
  return saveLog(state, log, context);
}

/**
 * A form that was prefilled from linked activities sends their metrics back. They stay out of the
 * log, which is synced, because a metric from the health store must not leave the phone.
 */
function clearActivityMetrics(changes, log, activities) {
  if (activities.length === 0) return changes;
  const recordedLog = resolveLog(applyLogChanges(omit(log, METRIC_FIELDS), {}), activities);
  return mapValues(changes, (value, field) => {
    if (!METRIC_FIELDS.includes(field) || value === log[field]) return value;
    const tolerance = field === 'distanceM' ? DISTANCE_ROUNDING_M : 0;
    return Math.abs(value - recordedLog[field]) <= tolerance ? null : value;
  });
}

/**
 * Throws when changes alter the date or sport of a recorded log, or the sport of a session's log.
 */
function assertUnlockedFields(log, changes, activities) {
  const isRecorded = isRecordedLog(resolveLog(log, activities));
  const isLocked = { date: isRecorded, sport: isRecorded || Boolean(log.sessionId) };
  const field = UNPLANNED_FIELDS.find((name) => isLocked[name] && changes[name] !== log[name]);
  if (!field) return;
  const message = `${field} of log ${log.id} follows its session or activity`;
  throw new CommandError('logFieldLocked', message, { field });
}

function editLog(state, log, fields, context) {
  const { date = log.date, sport = log.sport } = fields;
  const thresholds = sport === log.sport ? {} : getLogThresholds(sport, getThresholds(state));
  const changes = { ...fields, ...thresholds, date, sport };
  const activities = listLinkedActivities(state, log);
  assertUnlockedFields(log, changes, activities);
  const editedLog = applyLogChanges(log, clearActivityMetrics(changes, log, activities));
  if (isEqual(editedLog, log)) return state;

  // Only changed metrics are checked, so a faulty or missing recording can still be rated.
  const resolvedLog = resolveLog(editedLog, activities);
  const isChanged = (field) => editedLog[field] !== log[field];
  if (isChanged('date')) assertLogDate(state, editedLog, context);
  if (isChanged('actualDurationMin')) assertDuration(resolvedLog);
  if (SPEED_FIELDS.some(isChanged)) assertPossibleSpeed(resolvedLog);
  assertPossibleTestResult(editedLog);
  return saveLog(state, editedLog, context);
}

/**
 * Finishes a session, or edits its log: a field left out of input is kept, and null clears it.
 * Without actualDurationMin, the log has the prescribed duration until an activity is linked.
 */
export function logSession(state, input, context) {
  const { sessionId, ...fields } = parseInput(sessionLogInputSchema, input);
  const log = findRecord(state, 'logs', getSessionLogId(sessionId));
  if (log) return editLog(state, log, fields, context);
  const session = requireSession(state, sessionId, context);
  const datedFields = { ...fields, date: fields.date ?? session.date };
  return insertLog(state, createSessionLog(session, datedFields, getThresholds(state)), context);
}

export function addUnplannedLog(state, input, context) {
  const fields = { id: context.createId(), ...parseInput(unplannedLogInputSchema, input) };
  return insertLog(state, createUnplannedLog(fields, getThresholds(state)), context);
}

/** Edits any log, as logSession does. */
export function updateLog(state, input, context) {
  const { logId, ...fields } = parseInput(updateInputSchema, input);
  return editLog(state, requireRecord(state, 'logs', logId), fields, context);
}

/** Deletes a log and its linked activities, which are then not imported again. */
export function deleteLog(state, { logId }, context) {
  const log = requireRecord(state, 'logs', logId);
  const nextState = deleteRecords(state, 'activities', listLinkedActivities(state, log), context);
  return updateRoughDays(deleteRecords(nextState, 'logs', [log], context), state, context);
}
