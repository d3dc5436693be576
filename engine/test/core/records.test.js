import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  deleteRecords,
  filterRecords,
  filterRecordsCached,
  findRecord,
  isLocalOnlyRecord,
  listPeriodAdjustments,
  listRecords,
  listRecordsInRange,
  omitAbsentFields,
  saveRecords,
} from '../../src/records.js';

const UPDATED_AT = '2027-03-05T08:00:00.000Z';
const CONTEXT = { now: '2027-03-06T08:00:00.000Z' };

const STATE = {
  logs: Object.freeze([
    { id: 'c', date: '2027-03-03', updatedAt: UPDATED_AT },
    { id: 'a', date: '2027-03-01', updatedAt: UPDATED_AT },
    { id: 'deleted', date: '2027-03-02', updatedAt: UPDATED_AT, deletedAt: UPDATED_AT },
    { id: 'd', date: '2027-03-04', updatedAt: UPDATED_AT },
    { id: 'b', date: '2027-03-02', updatedAt: UPDATED_AT },
  ]),
  adjustments: [
    { id: 'timeOff', type: 'timeOff' },
    { id: 'lateSkip', type: 'skip', sessionId: '2027-03-09:run' },
    { id: 'outage', type: 'equipmentOutage' },
    { id: 'earlySkip', type: 'skip', sessionId: '2027-03-03:swim' },
  ],
};
const RANGE = { fromDate: '2027-03-02', toDate: '2027-03-03' };

function listIds(records) {
  return records.map((record) => record.id);
}

test('listRecords sorts by date and omits deleted records', () => {
  assert.deepEqual(listIds(listRecords(STATE, 'logs')), ['a', 'b', 'c', 'd']);
});

test('filterRecords omits deleted records that satisfy the predicate', () => {
  assert.deepEqual(listIds(filterRecords(STATE, 'logs', (log) => log.date === '2027-03-02')), [
    'b',
  ]);
});

function isOnFirstDay(log) {
  return log.date === '2027-03-01';
}

function filterAfterWrite(changedLog) {
  const previousLogs = filterRecordsCached(STATE, 'logs', isOnFirstDay);
  const state = saveRecords(STATE, 'logs', [changedLog], CONTEXT);
  return { previousLogs, logs: filterRecordsCached(state, 'logs', isOnFirstDay) };
}

test('filterRecordsCached returns the same array after an unrelated write', () => {
  const { previousLogs, logs } = filterAfterWrite({ id: 'new', date: '2027-03-09' });
  assert.equal(logs, previousLogs);
});

test('filterRecordsCached includes a new record that satisfies the predicate', () => {
  assert.deepEqual(listIds(filterAfterWrite({ id: 'new', date: '2027-03-01' }).logs), ['a', 'new']);
});

test('filterRecordsCached omits a record that no longer satisfies the predicate', () => {
  assert.deepEqual(filterAfterWrite({ id: 'a', date: '2027-03-09' }).logs, []);
});

test('listRecordsInRange includes both ends', () => {
  assert.deepEqual(listIds(listRecordsInRange(STATE, 'logs', RANGE)), ['b', 'c']);
});

test('listRecordsInRange omits a record that a write deleted', () => {
  const state = deleteRecords(STATE, 'logs', [findRecord(STATE, 'logs', 'd')], CONTEXT);
  const range = { fromDate: '2027-03-03', toDate: '2027-03-04' };
  assert.deepEqual(listIds(listRecordsInRange(state, 'logs', range)), ['c']);
});

test('listRecordsInRange selects adjustments by the baseline date of their session', () => {
  assert.deepEqual(listIds(listRecordsInRange(STATE, 'adjustments', RANGE)), ['earlySkip']);
});

test('listPeriodAdjustments returns only that type', () => {
  assert.deepEqual(listIds(listPeriodAdjustments(STATE, 'equipmentOutage')), ['outage']);
});

test('findRecord returns undefined for a deleted record', () => {
  assert.equal(findRecord(STATE, 'logs', 'deleted'), undefined);
});

test('saveRecords replaces a record by id and sorts it by its new date', () => {
  const state = saveRecords(STATE, 'logs', [{ id: 'a', date: '2027-03-09' }], CONTEXT);
  assert.deepEqual(listIds(listRecords(state, 'logs')), ['b', 'c', 'd', 'a']);
});

test('saveRecords stores the last of two changes to one id', () => {
  const changes = ['2027-03-08', '2027-03-09'].map((date) => ({ id: 'new', date }));
  const { logs } = saveRecords({ logs: [] }, 'logs', changes, CONTEXT);
  assert.deepEqual(logs, [{ id: 'new', date: '2027-03-09', updatedAt: CONTEXT.now }]);
});

test('saveRecords leaves the previous state readable as it was', () => {
  saveRecords(STATE, 'logs', [{ id: 'new', date: '2027-03-02' }], CONTEXT);
  assert.deepEqual(listIds(listRecords(STATE, 'logs')), ['a', 'b', 'c', 'd']);
});

test('saveRecords keeps the identity of unchanged records', () => {
  const state = saveRecords(STATE, 'logs', [{ id: 'new', date: '2027-03-02' }], CONTEXT);
  assert.equal(findRecord(state, 'logs', 'c'), STATE.logs[0]);
});

test('saveRecords returns the same state for no records', () => {
  assert.equal(saveRecords(STATE, 'logs', [], CONTEXT), STATE);
});

test('saveRecords raises updatedAt even when the clock is behind', () => {
  const state = saveRecords(STATE, 'logs', [STATE.logs[0]], { now: '2027-01-01T00:00:00.000Z' });
  assert.equal(findRecord(state, 'logs', 'c').updatedAt, '2027-03-05T08:00:00.001Z');
});

test('saveRecords compares an instant with an offset by time', () => {
  const state = saveRecords(STATE, 'logs', [STATE.logs[0]], { now: '2027-03-05T09:00:00+02:00' });
  assert.equal(findRecord(state, 'logs', 'c').updatedAt, '2027-03-05T08:00:00.001Z');
});

test('deleteRecords keeps the record, with deletedAt', () => {
  const state = deleteRecords(STATE, 'logs', [STATE.logs[0]], CONTEXT);
  assert.equal(state.logs.find((log) => log.id === 'c').deletedAt, CONTEXT.now);
});

test('omitAbsentFields keeps false, zero and empty text', () => {
  const fields = { rough: false, count: 0, note: '' };
  assert.deepEqual(omitAbsentFields({ ...fields, feel: null, avgHr: undefined }), fields);
});

const LOCAL_ONLY_CASES = [
  ['a health activity', 'activities', { source: 'health' }, true],
  ['an unplanned health log', 'logs', { source: 'health', sessionId: null }, true],
  ["a session's health log", 'logs', { source: 'health', sessionId: '2027-03-01:run' }, false],
  ['a Strava activity', 'activities', { source: 'strava' }, false],
];

for (const [description, collectionName, record, expected] of LOCAL_ONLY_CASES) {
  test(`isLocalOnlyRecord is ${expected} for ${description}`, () => {
    assert.equal(isLocalOnlyRecord(collectionName, record), expected);
  });
}
