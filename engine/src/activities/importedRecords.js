// Writes the records that an import creates and removes by itself.
import compact from 'lodash/compact.js';
import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';

import { MEASUREMENT_FIELDS } from '../logs/logRecords.js';
import { getLinkedLogId, listLinkedActivities } from '../logs/resolvedLogs.js';
import { EPOCH_CONTEXT, findRecord, saveRecords } from '../records.js';

export const ERASED_FIELDS = ['start', 'durationSec', 'movingDurationSec', ...MEASUREMENT_FIELDS];

/**
 * Saves records with the lowest updatedAt that replaces their stored versions. The greater updatedAt
 * wins a sync, so they never overwrite what the athlete typed or deleted on another phone.
 */
export function saveImportedRecords(state, collectionName, records) {
  return saveRecords(state, collectionName, records, EPOCH_CONTEXT);
}

export function deleteImportedRecords(state, collectionName, records, context) {
  const deletedRecords = records.map((record) => ({ ...record, deletedAt: context.now }));
  return saveImportedRecords(state, collectionName, deletedRecords);
}

/** Tells whether the athlete deleted record. An import's deletion has a lower updatedAt. */
export function isDeletedByAthlete(record) {
  return record.updatedAt >= record.deletedAt;
}

/** Tells whether activity, the source's next version of previousActivity, is a cropped one. */
export function isCroppedVersion({ durationSec }, previousActivity) {
  if (durationSec === previousActivity.durationSec) return Boolean(previousActivity.isCropped);
  return durationSec < previousActivity.durationSec;
}

export function omitMetrics(activity) {
  return omit(activity, ERASED_FIELDS);
}

/** Returns the log that activity is linked to, or undefined when it is absent or deleted. */
export function findLinkedLog(state, activity) {
  const logId = getLinkedLogId(activity);
  return logId && findRecord(state, 'logs', logId);
}

/** Returns the imported logs that previousActivities were linked to and that now have no activity. */
export function listOrphanedLogs(state, previousActivities) {
  return uniq(compact(previousActivities.map((activity) => findLinkedLog(state, activity)))).filter(
    (log) => log.source !== 'manual' && isEmpty(listLinkedActivities(state, log)),
  );
}
