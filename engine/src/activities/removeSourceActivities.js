import omit from 'lodash/omit.js';
import * as z from 'zod';

import { hasEnteredFields, MEASUREMENT_FIELDS } from '../logs/logRecords.js';
import { listLinkedActivities } from '../logs/resolvedLogs.js';
import { parseInput } from '../errors.js';
import { filterRecords, saveRecords } from '../records.js';
import { activitySchema } from '../schemas/records.js';
import { deleteImportedRecords } from './importedRecords.js';
import { mergeDuplicates } from './mergeDuplicates.js';

const ERASED_FIELDS = ['start', 'durationSec', 'movingDurationSec', ...MEASUREMENT_FIELDS];

const inputSchema = z.object({ source: activitySchema.shape.source });

/** Returns activity as deleted and without its metrics, or activity itself when it already is. */
export function eraseActivity(activity, now) {
  if (!ERASED_FIELDS.some((field) => field in activity)) return activity;
  const erasedActivity = omit(activity, ERASED_FIELDS);
  if (activity.deletedAt) return erasedActivity;
  return { ...erasedActivity, deletedAt: now, isRemovedByDisconnect: true };
}

function listEmptyUnplannedLogs(state, source) {
  return filterRecords(state, 'logs', (log) => log.source === source && log.sessionId === null)
    .filter((log) => !hasEnteredFields(log))
    .filter((log) => listLinkedActivities(state, log).length === 0);
}

/**
 * Erases the activities of a source that was disconnected. Sessions stay done, and an unplanned log
 * stays only if the athlete entered something in it or the other source has the workout too.
 */
export function removeSourceActivities(state, input, context) {
  const { source } = parseInput(inputSchema, input);
  const erasedActivities = state.activities
    .filter((activity) => activity.source === source && activity.start)
    .map((activity) => eraseActivity(activity, context.now));
  const erasedState = saveRecords(state, 'activities', erasedActivities, context);
  const mergedState = mergeDuplicates(erasedState, context);
  const emptyLogs = listEmptyUnplannedLogs(mergedState, source);
  return deleteImportedRecords(mergedState, 'logs', emptyLogs, context);
}
