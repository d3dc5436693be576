import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeeks } from '@tercet/engine';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { FAULTS } from './support/faultProxy.js';
import {
  getSharedTraining,
  interceptRoute,
  listUploads,
  logFirstSession,
  runDuringRequest,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

// Five hours match no session of the first week.
const LONG_RUN = {
  sport: 'run',
  start: `${START_DATE}T01:00:00.000Z`,
  localDate: START_DATE,
  durationSec: 18_000,
};
const HEALTH_RUN = { ...LONG_RUN, source: 'health', sourceId: 'workout-1' };
const STRAVA_RUN = { ...LONG_RUN, source: 'strava', sourceId: '1001' };

function addRun(phone, actualDurationMin) {
  phone.actions.addUnplannedLog({ date: START_DATE, sport: 'run', actualDurationMin });
}

function listLoggedMinutes(phone) {
  return map(phone.training.logs, 'actualDurationMin').sort();
}

/** Makes the real server refuse each 20-minute log, by giving it an invalid feel on the way. */
async function syncWithRefusedLog(phone) {
  const corruptLog = (log) => (log.actualDurationMin === 20 ? { ...log, feel: 9 } : log);
  interceptRoute(phone, 'POST /logs', ({ body, forward }) =>
    forward({ records: body.records.map(corruptLog) }),
  );
  for (const durationMin of [10, 20, 30]) addRun(phone, durationMin);
  await phone.actions.syncNow();
  return phone.training.logs.find((log) => log.actualDurationMin === 20);
}

test('a log made offline survives a restart and reaches another phone', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  logFirstSession(phone, { actualDurationMin: 52 });

  await phone.launch();
  await syncPhones(phone, otherPhone);

  assert.deepEqual(listLoggedMinutes(otherPhone), [52]);
});

test('logging a session uploads that log and nothing else', async (t) => {
  const [phone] = await startOfflinePhones(t);
  addRun(phone, 30);
  await syncPhones(phone);

  const uploads = await listUploads(phone, () => logFirstSession(phone, { rough: true }));

  const log = phone.training.logs.find(({ sessionId }) => sessionId);
  assert.deepEqual(map(uploads, 'body'), [{ records: [log] }]);
});

test('a log whose reply was lost is not uploaded again', async (t) => {
  const [phone] = await startOfflinePhones(t);
  interceptRoute(phone, 'POST /logs', FAULTS.lostResponse);
  logFirstSession(phone);

  await phone.actions.syncNow();
  await syncPhones(phone);

  assert.equal(phone.state.sync.pendingCount, 0);
  assert.equal(phone.proxy.requests.filter(({ route }) => route === 'POST /logs').length, 1);
});

test('201 records are uploaded in batches of 200 and 1', async (t) => {
  const [phone] = await startOfflinePhones(t);

  const uploads = await listUploads(phone, () => times(201, () => addRun(phone, 30)));

  assert.deepEqual(map(uploads, 'body.records.length'), [200, 1]);
});

test('two phones that logged offline end equal, with every log', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  addRun(phone, 20);
  addRun(otherPhone, 30);

  await syncPhones(phone, otherPhone, phone);

  assert.deepEqual(listLoggedMinutes(phone), [20, 30]);
  assert.deepEqual(getSharedTraining(phone), getSharedTraining(otherPhone));
});

for (const syncOrder of ['first', 'last']) {
  test(`the greater updatedAt wins when its phone syncs ${syncOrder}`, async (t) => {
    const phones = await startOfflinePhones(t);
    logFirstSession(phones[0], { actualDurationMin: 20 });
    setClock(`${START_DATE}T10:00`);
    logFirstSession(phones[1], { actualDurationMin: 30 });

    if (syncOrder === 'first') phones.reverse();
    await syncPhones(...phones, ...phones);

    assert.deepEqual(phones.map(listLoggedMinutes), [[30], [30]]);
  });
}

test("the server's copy wins a tie of updatedAt", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  logFirstSession(phone, { actualDurationMin: 20 });
  logFirstSession(otherPhone, { actualDurationMin: 30 });

  await syncPhones(phone, otherPhone);

  assert.deepEqual(listLoggedMinutes(otherPhone), [20]);
});

test('a log that is edited during its upload is uploaded again', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  runDuringRequest(phone, 'POST /logs', () => logFirstSession(phone, { actualDurationMin: 30 }));

  logFirstSession(phone, { actualDurationMin: 20 });
  await phone.actions.syncNow();
  await syncPhones(phone, otherPhone);

  assert.deepEqual(listLoggedMinutes(otherPhone), [30]);
});

test('a log that is made during a pull is kept', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  addRun(otherPhone, 20);
  await syncPhones(otherPhone);
  runDuringRequest(phone, 'GET /changes', () => addRun(phone, 30));

  await phone.actions.syncNow();

  assert.deepEqual(listLoggedMinutes(phone), [20, 30]);
});

test('a deletion reaches another phone', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  addRun(phone, 30);
  await syncPhones(phone, otherPhone);

  phone.actions.deleteLog({ logId: phone.training.logs[0].id });
  await syncPhones(phone, otherPhone);

  assert.deepEqual(getWeeks(otherPhone.training)[0].unplannedLogs, []);
});

test("pulling a phone's own uploads leaves its training state the same object", async (t) => {
  const [phone] = await startOfflinePhones(t);
  logFirstSession(phone);
  phone.actions.updateProfile({ restDay: 3 });
  const { training } = phone;

  await syncPhones(phone, phone);

  assert.equal(phone.training, training);
});

test('a refused record blocks no other', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);

  await syncWithRefusedLog(phone);
  await syncPhones(otherPhone);

  assert.deepEqual(listLoggedMinutes(otherPhone), [10, 30]);
});

test('a refused record is reported with its field', async (t) => {
  const [phone] = await startOfflinePhones(t);

  const { id } = await syncWithRefusedLog(phone);

  assert.deepEqual(phone.state.sync.refusedRecords, [
    { collectionName: 'logs', id, field: 'feel' },
  ]);
});

test('a refused record is not uploaded by the next sync', async (t) => {
  const [phone] = await startOfflinePhones(t);
  await syncWithRefusedLog(phone);

  assert.deepEqual(await listUploads(phone, phone.actions.syncNow), []);
});

test('a refused record stays queued and is offered again after a restart', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  await syncWithRefusedLog(phone);

  await phone.launch();
  await syncPhones(phone, otherPhone);

  assert.deepEqual(listLoggedMinutes(otherPhone), [10, 20, 30]);
});

test('editing a refused record ends its refusal', async (t) => {
  const [phone] = await startOfflinePhones(t);
  const { id } = await syncWithRefusedLog(phone);

  phone.actions.updateLog({ logId: id, actualDurationMin: 21 });
  await phone.actions.syncNow();

  assert.deepEqual(phone.state.sync.refusedRecords, []);
  assert.equal(phone.state.sync.pendingCount, 0);
});

test('an unmatched health workout is not counted as waiting', async (t) => {
  const [phone] = await startOfflinePhones(t);

  phone.actions.importActivities([HEALTH_RUN]);

  assert.equal(phone.training.logs.length, 1);
  assert.equal(phone.state.sync.pendingCount, 0);
});

test('an unmatched health workout uploads nothing', async (t) => {
  const [phone] = await startOfflinePhones(t);

  assert.deepEqual(
    await listUploads(phone, () => phone.actions.importActivities([HEALTH_RUN])),
    [],
  );
});

test("a health workout and another phone's Strava copy of it become one log", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.importActivities([HEALTH_RUN]);
  otherPhone.actions.importActivities([STRAVA_RUN]);

  await syncPhones(otherPhone, phone);

  assert.deepEqual(map(getWeeks(phone.training)[0].unplannedLogs, 'activities.length'), [2]);
});
