// Reads and writes the record collections of a training state. A deleted record stays in its
// collection with `deletedAt`, so that the deletion reaches other phones.
import keyBy from 'lodash/keyBy.js';

import { compareByField } from './compareByField.js';
import { addMilliseconds, countSecondsBetween, normalizeInstant } from './dates.js';
import { createSortedMap } from './sortedMap.js';

const SORT_VALUE_GETTERS = {
  logs: (log) => log.date,
  activities: (activity) => activity.localDate,
  injuries: (injury) => injury.startDate,
  // A sessionId begins with the baseline date of its session.
  adjustments: (adjustment) => adjustment.sessionId ?? adjustment.type,
  proposals: (proposal) => normalizeInstant(proposal.createdAt),
};

export const COLLECTION_NAMES = Object.keys(SORT_VALUE_GETTERS);

/** Gives a saved record the lowest `updatedAt` that replaces its stored version. */
export const EPOCH_CONTEXT = { now: '1970-01-01T00:00:00.000Z' };

export const compareByCreatedAt = compareByField('createdAt');

// Sorts after every character of a date or an id.
const MAX_KEY_CHARACTER = '~';

// Collections are immutable arrays in any order. Each is sorted once, and a write derives the next
// index from the previous one, so the cost of a query follows its date range and not the record count.
const indexesByCollection = new WeakMap();

function getSortKey(collectionName, record) {
  return `${SORT_VALUE_GETTERS[collectionName](record)} ${record.id}`;
}

function getIndex(state, collectionName) {
  const collection = state[collectionName];
  let index = indexesByCollection.get(collection);
  if (!index) {
    const getKey = (record) => getSortKey(collectionName, record);
    index = {
      bySortKey: createSortedMap(collection, getKey),
      deletedBySortKey: createSortedMap(
        collection.filter((record) => record.deletedAt),
        getKey,
      ),
      byId: createSortedMap(collection, (record) => record.id),
      recordsByPredicate: new Map(),
      recordsByType: {},
    };
    indexesByCollection.set(collection, index);
  }
  return index;
}

function excludeDeleted(records) {
  return records.filter((record) => !record.deletedAt);
}

function listRecordsByKeyPrefix(state, collectionName, fromPrefix, toPrefix) {
  const { bySortKey, deletedBySortKey } = getIndex(state, collectionName);
  const endKey = toPrefix + MAX_KEY_CHARACTER;
  const records = bySortKey.listValues(fromPrefix, endKey);
  return deletedBySortKey.hasKeyBetween(fromPrefix, endKey) ? excludeDeleted(records) : records;
}

/** Returns the records that are not deleted, in the order of SORT_VALUE_GETTERS and then of id. */
export function listRecords(state, collectionName) {
  return excludeDeleted(getIndex(state, collectionName).bySortKey.values);
}

/** Returns those of listRecords that satisfy predicate, in one pass over the collection. */
export function filterRecords(state, collectionName, predicate) {
  return excludeDeleted(getIndex(state, collectionName).bySortKey.values.filter(predicate));
}

/**
 * Returns the result of filterRecords, as the same array until a write changes a record that
 * satisfies predicate. The cache key is predicate itself, so it must be a module-level function.
 */
export function filterRecordsCached(state, collectionName, predicate) {
  const { recordsByPredicate } = getIndex(state, collectionName);
  if (!recordsByPredicate.has(predicate)) {
    recordsByPredicate.set(predicate, filterRecords(state, collectionName, predicate));
  }
  return recordsByPredicate.get(predicate);
}

/**
 * Returns the records from fromDate to toDate inclusive, oldest first. For adjustments, these are
 * the ones whose session has its baseline date in the range.
 */
export function listRecordsInRange(state, collectionName, { fromDate, toDate }) {
  return listRecordsByKeyPrefix(state, collectionName, fromDate, toDate);
}

/** Returns the adjustments of a type that has no sessionId, such as timeOff, as a shared array. */
export function listPeriodAdjustments(state, type) {
  const { recordsByType } = getIndex(state, 'adjustments');
  return (recordsByType[type] ??= listRecordsByKeyPrefix(state, 'adjustments', type, type));
}

/** Returns the record with recordId even when it is deleted, or undefined when it is absent. */
export function findStoredRecord(state, collectionName, recordId) {
  return getIndex(state, collectionName).byId.get(recordId);
}

/** Returns the record with recordId, or undefined when it is absent or deleted. */
export function findRecord(state, collectionName, recordId) {
  const record = findStoredRecord(state, collectionName, recordId);
  return record?.deletedAt ? undefined : record;
}

/** Returns an `updatedAt` later than that of previousRecord, even when the clock is behind it. */
export function getNextUpdatedAt(previousRecord, context) {
  const isNowLater =
    !previousRecord || countSecondsBetween(previousRecord.updatedAt, context.now) > 0;
  return isNowLater ? context.now : addMilliseconds(previousRecord.updatedAt, 1);
}

/** Returns a state in which changedRecords are inserted or replaced by id, with new `updatedAt`. */
export function saveRecords(state, collectionName, changedRecords, context) {
  if (changedRecords.length === 0) return state;
  const previousIndex = getIndex(state, collectionName);
  const bySortKey = previousIndex.bySortKey.copy();
  const deletedBySortKey = previousIndex.deletedBySortKey.copy();
  const byId = previousIndex.byId.copy();
  const affectedRecords = [...changedRecords];

  for (const changedRecord of Object.values(keyBy(changedRecords, 'id'))) {
    const previousRecord = byId.get(changedRecord.id);
    if (previousRecord) {
      const previousKey = getSortKey(collectionName, previousRecord);
      bySortKey.delete(previousKey);
      deletedBySortKey.delete(previousKey);
      affectedRecords.push(previousRecord);
    }
    const record = { ...changedRecord, updatedAt: getNextUpdatedAt(previousRecord, context) };
    const sortKey = getSortKey(collectionName, record);
    bySortKey.set(sortKey, record);
    if (record.deletedAt) deletedBySortKey.set(sortKey, record);
    byId.set(record.id, record);
  }

  const recordsByPredicate = new Map(
    [...previousIndex.recordsByPredicate].filter(([predicate]) => !affectedRecords.some(predicate)),
  );
  indexesByCollection.set(bySortKey.values, {
    bySortKey,
    deletedBySortKey,
    byId,
    recordsByPredicate,
    recordsByType: {},
  });
  return { ...state, [collectionName]: bySortKey.values };
}

/** Returns a state in which each of records has `deletedAt`. */
export function deleteRecords(state, collectionName, records, context) {
  const deletedRecords = records.map((record) => ({ ...record, deletedAt: context.now }));
  return saveRecords(state, collectionName, deletedRecords, context);
}

/** Removes null and undefined values: a stored record omits an optional field that is absent. */
export function omitAbsentFields(fields) {
  const presentFields = {};
  for (const name in fields) {
    const value = fields[name];
    if (value !== null && value !== undefined) presentFields[name] = value;
  }
  return presentFields;
}

/** Tells whether a record identifies a health-store workout and so must never leave the phone. */
export function isLocalOnlyRecord(collectionName, record) {
  if (record.source !== 'health') return false;
  return collectionName === 'activities' || record.sessionId === null;
}
