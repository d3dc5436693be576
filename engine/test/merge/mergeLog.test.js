import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeLog } from '../../src/index.js';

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
    const localLog = createLog(10, localFields);
    const serverLog = createLog(11, serverFields);

    assert.deepEqual(
      mergeLog({ localLog, serverLog, earlierLogs: [null] }),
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
      localLog: createLog(localHour, { feel: 2 }),
      serverLog: createLog(11, { feel: 4 }),
    };

    assert.equal(mergeLog({ ...logs, earlierLogs: [null] }).feel, expectedFeel);
  });
}

test('a field that either side cleared stays cleared', () => {
  const log = mergeLog({
    earlierLogs: [createLog(10, { feel: 3, avgHr: 140 })],
    localLog: createLog(11, { avgHr: 140 }),
    serverLog: createLog(12, { feel: 3 }),
  });

  assert.deepEqual([log.feel, log.avgHr], [undefined, undefined]);
});

test("a correction wins over this phone's earlier value in a newer serverLog", () => {
  const log = mergeLog({
    earlierLogs: [null, createLog(10, { actualDurationMin: 20 })],
    localLog: createLog(11, { actualDurationMin: 30 }),
    serverLog: createLog(12, { actualDurationMin: 20, feel: 4 }),
  });

  assert.deepEqual([log.actualDurationMin, log.feel], [30, 4]);
});

test("a corrected date stays beside the server's later change of source", () => {
  const log = mergeLog({
    earlierLogs: [createLog(10)],
    localLog: createLog(11, { date: '2027-03-01' }),
    serverLog: createLog(12, { source: 'health' }),
  });

  assert.deepEqual([log.date, log.source], ['2027-03-01', 'health']);
});

test('a later deletion wins over an edit', () => {
  const serverLog = createLog(12, { deletedAt: '2027-03-02T12:00:00.000Z' });
  const localLog = createLog(11, { feel: 2 });

  assert.equal(mergeLog({ localLog, serverLog, earlierLogs: [createLog(10)] }), serverLog);
});

test('a log that was deleted and made again regains none of its earlier fields', () => {
  const serverLog = createLog(10, METRICS);
  const deletedLog = createLog(11, { ...METRICS, deletedAt: '2027-03-02T11:00:00.000Z' });
  const localLog = createLog(12, { feel: 2 });

  assert.equal(mergeLog({ localLog, serverLog, earlierLogs: [serverLog, deletedLog] }), localLog);
});

for (const [firstSide, lastSide] of [
  ['localLog', 'serverLog'],
  ['serverLog', 'localLog'],
]) {
  test(`a session that both phones logged keeps the earlier snapshot, of ${firstSide}`, () => {
    const log = mergeLog({
      earlierLogs: [null],
      [firstSide]: createLog(10, { snapshot: { durationMin: 45 } }),
      [lastSide]: createLog(11, { snapshot: { durationMin: 105 } }),
    });

    assert.equal(log.snapshot.durationMin, 45);
  });
}
