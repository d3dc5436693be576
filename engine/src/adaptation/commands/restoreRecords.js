import omit from 'lodash/omit.js';

import { findStoredRecord, saveRecords } from '../../records.js';

/** Returns a state in which no record with one of recordIds has `deletedAt`. */
export function restoreRecords(state, collectionName, recordIds, context) {
  const records = recordIds
    .map((recordId) => findStoredRecord(state, collectionName, recordId))
    .filter((record) => record?.deletedAt)
    .map((record) => omit(record, 'deletedAt'));
  return saveRecords(state, collectionName, records, context);
}
