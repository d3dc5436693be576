import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeRecord } from '../../src/index.js';

function createLog(hour, fields) {
  return {
    id: 'log:2027-03-02:bike',
    sessionId: '2027-03-02:bike',
    date: '2027-03-02',
    sport: 'bike',
    actualDurationMin: null,
    rough: false,
    source: 'manual',
    updatedAt: `2027-03-02T${hour}:00:00.000Z`,
    ...fields,
  };
}

const METRICS = { actualDurationMin: 62, distanceM: 30_000, avgPowerW: 180 };

for (const [localFields, serverFields] of [
  [METRICS, { feel: 4 }],
  [{ feel: 4 }, METRICS],
]) {
  test(`a new log with ${Object.keys(localFields)} keeps the server's other fields`, () => {
    const localRecord = createLog(10, localFields);
    const serverRecord = createLog(11, serverFields);

    assert.deepEqual(
      mergeRecord('logs', { localRecord, serverRecord, earlierRecords: [null] }),
      createLog(11, { ...METRICS, feel: 4, updatedAt: '2027-03-02T11:00:00.001Z' }),
    );
  });
}

for (const [localHour, expectedFeel] of [
  [10, 4],
  [11, 4],
  [12, 2],
]) {
  test(`feel 2 at ${localHour}:00 against the server's 4 at 11:00 gives ${expectedFeel}`, () => {
    const logs = {
      localRecord: createLog(localHour, { feel: 2 }),
      serverRecord: createLog(11, { feel: 4 }),
    };

    assert.equal(mergeRecord('logs', { ...logs, earlierRecords: [null] }).feel, expectedFeel);
  });
}

test('a field that either side cleared stays cleared', () => {
  const log = mergeRecord('logs', {
    earlierRecords: [createLog(10, { feel: 3, avgHr: 140 })],
    localRecord: createLog(11, { avgHr: 140 }),
    serverRecord: createLog(12, { feel: 3 }),
  });

  assert.deepEqual([log.feel, log.avgHr], [undefined, undefined]);
});

test("a correction wins over this phone's earlier value in a newer serverRecord", () => {
  const log = mergeRecord('logs', {
    earlierRecords: [null, createLog(10, { actualDurationMin: 20 })],
    localRecord: createLog(11, { actualDurationMin: 30 }),
    serverRecord: createLog(12, { actualDurationMin: 20, feel: 4 }),
  });

  assert.deepEqual([log.actualDurationMin, log.feel], [30, 4]);
});

test("a corrected date stays beside the server's later change of source", () => {
  const log = mergeRecord('logs', {
    earlierRecords: [createLog(10)],
    localRecord: createLog(11, { date: '2027-03-01' }),
    serverRecord: createLog(12, { source: 'health' }),
  });

  assert.deepEqual([log.date, log.source], ['2027-03-01', 'health']);
});

test('a later deletion wins over an edit', () => {
  const serverRecord = createLog(12, { deletedAt: '2027-03-02T12:00:00.000Z' });
  const localRecord = createLog(11, { feel: 2 });

  assert.equal(
    mergeRecord('logs', { localRecord, serverRecord, earlierRecords: [createLog(10)] }),
    serverRecord,
  );
});

test('a log that was deleted and made again regains none of its earlier fields', () => {
  const serverRecord = createLog(10, METRICS);
  const deletedLog = createLog(11, { ...METRICS, deletedAt: '2027-03-02T11:00:00.000Z' });
  const localRecord = createLog(12, { feel: 2 });

  assert.equal(
    mergeRecord('logs', { localRecord, serverRecord, earlierRecords: [serverRecord, deletedLog] }),
    localRecord,
  );
});

for (const [firstSide, lastSide] of [
  ['localRecord', 'serverRecord'],
  ['serverRecord', 'localRecord'],
]) {
  test(`a session that both phones logged keeps the earlier snapshot, of ${firstSide}`, () => {
    const log = mergeRecord('logs', {
      earlierRecords: [null],
      [firstSide]: createLog(10, { snapshot: { durationMin: 45 } }),
      [lastSide]: createLog(11, { snapshot: { durationMin: 105 } }),
    });

    assert.equal(log.snapshot.durationMin, 45);
  });
}

const INJURY = { id: 'a', sport: 'run', severity: 'mild', note: '', startDate: '2027-03-01' };
const TIME_OFF = { id: 'b', type: 'timeOff', startDate: '2027-03-08', endDate: '2027-03-14' };

/** Merges two edits of record, of which serverChanges is the later. */
function mergeEdits(collectionName, record, localChanges, serverChanges) {
  return mergeRecord(collectionName, {
    earlierRecords: [record],
    localRecord: { ...record, ...localChanges, updatedAt: '2027-03-06T10:00:00.000Z' },
    serverRecord: { ...record, ...serverChanges, updatedAt: '2027-03-06T11:00:00.000Z' },
  });
}

for (const [startDate, expectedResolvedDate] of [
  ['2027-03-02', '2027-03-04'],
  ['2027-03-05', undefined],
]) {
  test(`resolvedDate 2027-03-04 is ${expectedResolvedDate} beside a later startDate ${startDate}`, () => {
    const injury = mergeEdits('injuries', INJURY, { resolvedDate: '2027-03-04' }, { startDate });

    assert.deepEqual([injury.startDate, injury.resolvedDate], [startDate, expectedResolvedDate]);
  });
}

test('the endDate of time off stays beside a later edit of its cause', () => {
  const period = mergeEdits(
    'adjustments',
    TIME_OFF,
    { endDate: '2027-03-10' },
    { cause: 'illness' },
  );

  assert.deepEqual([period.endDate, period.cause], ['2027-03-10', 'illness']);
});

for (const [endDate, startDate] of [
  ['2027-03-10', '2027-03-12'],
  ['2028-03-01', '2027-03-01'],
]) {
  test(`an invalid merged period, ${startDate} to ${endDate}, takes the later edit's dates`, () => {
    const period = mergeEdits('adjustments', TIME_OFF, { endDate }, { startDate });

    assert.deepEqual([period.startDate, period.endDate], [startDate, TIME_OFF.endDate]);
  });
}
