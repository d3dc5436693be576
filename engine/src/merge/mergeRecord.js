import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { countPeriodDays, MAX_PERIOD_DAYS } from '../adaptation/periods.js';
import { addMilliseconds } from '../dates.js';
import { applyLogChanges, ENTERED_FIELDS, isCatchUpLog } from '../logs/logRecords.js';

const SESSION_FIELDS = ['sport', 'snapshot', 'sportThreshold', 'thresholdHr'];
const INJURY_DATE_FIELDS = ['startDate', 'resolvedDate'];
const PERIOD_DATE_FIELDS = ['startDate', 'endDate'];

function copyFields(record, sourceRecord, fields) {
  return { ...omit(record, fields), ...pick(sourceRecord, fields) };
}

/** When localRecord and serverRecord both log one session, keeps the earlier snapshot. */
function reconcileLog(log, { localRecord, serverRecord, baseRecords }) {
  const isLoggedOnBoth =
    localRecord.snapshot &&
    !baseRecords[0].snapshot &&
    !baseRecords.some(({ snapshot }) => isEqual(snapshot, serverRecord.snapshot));
  if (!isLoggedOnBoth) return log;
  // The updatedAt of a catch-up or imported log does not tell when it was created.
  const [firstLog] = sortBy(
    [serverRecord, localRecord],
    [isCatchUpLog, ({ source }) => source !== 'manual', 'updatedAt'],
  );
  return copyFields(log, firstLog, SESSION_FIELDS);
}

function reconcileInjury(injury, { newerRecord }) {
  const isInvalid = injury.resolvedDate < injury.startDate;
  return isInvalid ? copyFields(injury, newerRecord, INJURY_DATE_FIELDS) : injury;
}

function reconcileAdjustment(adjustment, { newerRecord }) {
  if (!adjustment.endDate) return adjustment;
  const dayCount = countPeriodDays(adjustment);
  const isInvalid = dayCount < 1 || dayCount > MAX_PERIOD_DAYS;
  return isInvalid ? copyFields(adjustment, newerRecord, PERIOD_DATE_FIELDS) : adjustment;
}

// Each of `fields` merges by itself, and a record's other fields merge as one. reconcileRecord then
// corrects the values that are invalid together.
const MERGE_RULES = {
  logs: {
    fields: [...ENTERED_FIELDS, 'date', 'calibratedAt'],
    reconcileRecord: reconcileLog,
    emptyRecord: applyLogChanges({}),
  },
  injuries: {
    fields: ['sport', 'severity', 'note', ...INJURY_DATE_FIELDS],
    reconcileRecord: reconcileInjury,
  },
  adjustments: { fields: ['cause', ...PERIOD_DATE_FIELDS], reconcileRecord: reconcileAdjustment },
};

/** The collections in which the athlete can edit a record's fields separately. */
export const EDITABLE_COLLECTION_NAMES = Object.keys(MERGE_RULES);

function listPartSelectors(fields) {
  return [
    ...fields.map((field) => (record) => pick(record, field)),
    (record) => omit(record, fields, 'updatedAt'),
  ];
}

/**
 * Returns one record with the edits of localRecord and of serverRecord. earlierRecords are this
 * phone's versions since the last confirmed one, inclusive, with null for "no record yet". The
 * greater `updatedAt` decides a field that both edited, and between an edit and a deletion.
 */
export function mergeRecord(collectionName, { localRecord, serverRecord, earlierRecords }) {
  const newerRecord = localRecord.updatedAt > serverRecord.updatedAt ? localRecord : serverRecord;
  if (localRecord.deletedAt || serverRecord.deletedAt) return newerRecord;

  const { fields, reconcileRecord, emptyRecord = {} } = MERGE_RULES[collectionName];
  const baseRecords = earlierRecords.map((record) =>
    record && !record.deletedAt ? record : emptyRecord,
  );
  const parts = listPartSelectors(fields).map((selectPart) => {
    const differsFrom = (record) => (base) => !isEqual(selectPart(base), selectPart(record));
    if (!baseRecords.some(differsFrom(localRecord))) return selectPart(serverRecord);
    // After a lost reply the server holds one of baseRecords, which is not another phone's edit.
    return selectPart(baseRecords.every(differsFrom(serverRecord)) ? newerRecord : localRecord);
  });

  const versions = { localRecord, serverRecord, newerRecord, baseRecords };
  const record = reconcileRecord(Object.assign({}, ...parts), versions);
  if (isEqual(record, omit(newerRecord, 'updatedAt'))) return newerRecord;
  return { ...record, updatedAt: addMilliseconds(newerRecord.updatedAt, 1) };
}
