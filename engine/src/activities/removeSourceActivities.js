import * as z from 'zod';

import { parseInput } from '../errors.js';
import { hasEnteredFields } from '../logs/logRecords.js';
import { listLinkedActivities } from '../logs/resolvedLogs.js';
import { filterRecords, saveRecords } from '../records.js';
import { activitySchema } from '../schemas/records.js';
import { importActivities } from './importActivities.js';
import { deleteImportedRecords, ERASED_FIELDS, omitMetrics } from './importedRecords.js';

const inputSchema = z.object({ source: activitySchema.shape.source });

/** Returns activity as deleted and without its metrics, or activity itself when it already is. */
export function eraseActivity(activity, now) {
  if (!ERASED_FIELDS.some((field) => field in activity)) return activity;
  const erasedActivity = omitMetrics(activity);
  if (activity.deletedAt) return erasedActivity;
  return { ...erasedActivity, deletedAt: now, isRemovedByDisconnect: true };
}

function listEmptyUnplannedLogs(state, source) {
  return filterRecords(state, 'logs', (log) => log.source === source && log.sessionId === null)
    .filter((log) => !hasEnteredFields(log))
    .filter((log) => listLinkedActivities(state, log).length === 0);
}

/**
 * Erases the activities of a source that was disconnected. Sessions stay done. An unplanned log with
 * entered fields keeps its id, and so stays in the account; any other is deleted, and its activities
 * from the other source get their own.
 */
export function removeSourceActivities(state, input, context) {
  const { source } = parseInput(inputSchema, input);
  const erasedActivities = state.activities
    .filter((activity) => activity.source === source && activity.start)
    .map((activity) => eraseActivity(activity, context.now));
  const erasedState = saveRecords(state, 'activities', erasedActivities, context);
  const relinkedState = importActivities(erasedState, [], context);
  const emptyLogs = listEmptyUnplannedLogs(relinkedState, source);
  return deleteImportedRecords(relinkedState, 'logs', emptyLogs, context);
}
