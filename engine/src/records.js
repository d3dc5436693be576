// Reads and writes the record collections of a training state. A deleted record stays in its
// collection with `deletedAt`, so that the deletion reaches other phones.
import isNil from 'lodash/isNil.js';
import keyBy from 'lodash/keyBy.js';
import omitBy from 'lodash/omitBy.js';
import pullAt from 'lodash/pullAt.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import without from 'lodash/without.js';

import { addMilliseconds } from './dates.js';

const SORT_VALUE_GETTERS = {
  logs: (log) => log.date,
  activities: (activity) => activity.localDate,
  injuries: (injury) => injury.startDate,
  // A sessionId begins with the baseline date of its session.
  adjustments: (adjustment) => adjustment.sessionId ?? adjustment.type,
  proposals: (proposal) => proposal.createdAt,
};

export const COLLECTION_NAMES = Object.keys(SORT_VALUE_GETTERS);

// Sorts after every character of a date or an id.
const MAX_KEY_CHARACTER = '~';

// Collections are immutable arrays in any order. Each is sorted once, and a write derives the next
// index from the previous one, so the cost of a query follows its date range and not the history.
const indexesByCollection = new WeakMap();

function getSortKey(collectionName, record) {
  return `${SORT_VALUE_GETTERS[collectionName](record)} ${record.id}`;
}

function getIndex(state, collectionName) {
  const collection = state[collectionName];
  if (!indexesByCollection.has(collection)) {
    const records = sortBy(collection, (record) => getSortKey(collectionName, record));
    indexesByCollection.set(collection, {
      records,
      ids: records.map((record) => record.id),
      sortKeys: records.map((record) => getSortKey(collectionName, record)),
    });
  }
  return indexesByCollection.get(collection);
}

function excludeDeleted(records) {
  return records.filter((record) => !record.deletedAt);
}

function listRecordsByKeyPrefix(state, collectionName, fromPrefix, toPrefix) {
  const { records, sortKeys } = getIndex(state, collectionName);
  const startIndex = sortedIndex(sortKeys, fromPrefix);
  const endIndex = sortedIndex(sortKeys, toPrefix + MAX_KEY_CHARACTER);
  return excludeDeleted(records.slice(startIndex, endIndex));
}

/** Returns the records that are not deleted, in the order of SORT_VALUE_GETTERS and then of id. */
export function listRecords(state, collectionName) {
  return excludeDeleted(getIndex(state, collectionName).records);
}

/** Returns those of listRecords that satisfy predicate, in one pass over the collection. */
export function filterRecords(state, collectionName, predicate) {
  return excludeDeleted(getIndex(state, collectionName).records.filter(predicate));
}

/**
 * Returns the records from fromDate to toDate inclusive, oldest first. For adjustments, these are
 * the ones whose session has its baseline date in the range.
 */
export function listRecordsInRange(state, collectionName, { fromDate, toDate }) {
  return listRecordsByKeyPrefix(state, collectionName, fromDate, toDate);
}

/** Returns the adjustments of a type that has no sessionId: timeOff or equipmentOutage. */
export function listAdjustmentsOfType(state, type) {
  return listRecordsByKeyPrefix(state, 'adjustments', type, type);
}

/** Returns the record with recordId, or undefined when it is absent or deleted. */
export function findRecord(state, collectionName, recordId) {
  const { records, ids } = getIndex(state, collectionName);
  const record = records[ids.lastIndexOf(recordId)];
  return record?.deletedAt ? undefined : record;
}

/** Returns an `updatedAt` later than that of previousRecord, even when the clock is behind it. */
export function getNextUpdatedAt(previousRecord, context) {
  if (!previousRecord || previousRecord.updatedAt < context.now) return context.now;
  return addMilliseconds(previousRecord.updatedAt, 1);
}

/** Returns a state in which changedRecords are inserted or replaced by id, with new `updatedAt`. */
export function saveRecords(state, collectionName, changedRecords, context) {
  if (changedRecords.length === 0) return state;
  const previousIndex = getIndex(state, collectionName);
  const records = previousIndex.records.slice();
  const ids = previousIndex.ids.slice();
  const sortKeys = previousIndex.sortKeys.slice();

  const uniqueRecords = Object.values(keyBy(changedRecords, 'id'));
  const previousIndexes = uniqueRecords.map((record) => previousIndex.ids.lastIndexOf(record.id));
  for (const column of [records, ids, sortKeys]) pullAt(column, without(previousIndexes, -1));

  uniqueRecords.forEach((record, changeIndex) => {
    const updatedAt = getNextUpdatedAt(
      previousIndex.records[previousIndexes[changeIndex]],
      context,
    );
    const sortKey = getSortKey(collectionName, record);
    const insertionIndex = sortedIndex(sortKeys, sortKey);
    records.splice(insertionIndex, 0, { ...record, updatedAt });
    ids.splice(insertionIndex, 0, record.id);
    sortKeys.splice(insertionIndex, 0, sortKey);
  });

  indexesByCollection.set(records, { records, ids, sortKeys });
  return { ...state, [collectionName]: records };
}

/** Returns a state in which each of records has `deletedAt`. */
export function deleteRecords(state, collectionName, records, context) {
  const deletedRecords = records.map((record) => ({ ...record, deletedAt: context.now }));
  return saveRecords(state, collectionName, deletedRecords, context);
}

/** Removes null and undefined values: a stored record omits an optional field that is absent. */
export function omitAbsentFields(fields) {
  return omitBy(fields, isNil);
}

/** Tells whether a record identifies a health-store workout and so must never leave the phone. */
export function isLocalOnlyRecord(collectionName, record) {
  if (record.source !== 'health') return false;
  return collectionName === 'activities' || record.sessionId === null;
}
