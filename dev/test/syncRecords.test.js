import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getTestWeeks, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { FAULTS } from './support/faultProxy.js';
import {
  addRun,
  getSharedTraining,
  interceptRoute,
  listLoggedMinutes,
  listUploads,
  logFirstSession,
  runDuringRequest,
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

  assert.deepEqual(getTestWeeks(otherPhone.training)[0].unplannedLogs, []);
});

test("an activity's deletion is uploaded before that of its log", async (t) => {
  const [phone] = await startOfflinePhones(t);
  phone.actions.importActivities([STRAVA_RUN]);
  await syncPhones(phone);
  const logId = phone.training.logs[0].id;

  const uploads = await listUploads(phone, () => phone.actions.deleteLog({ logId }));

  assert.deepEqual(map(uploads, 'route'), ['POST /activities', 'POST /logs']);
});

test("pulling a phone's own uploads leaves its training state the same object", async (t) => {
  const [phone] = await startOfflinePhones(t);
  logFirstSession(phone);
  phone.actions.updateProfile({ restDay: 3 });
  const { training } = phone;

  await syncPhones(phone, phone);

  assert.equal(phone.training, training);
});

test('an unmatched health workout is not in pendingCount', async (t) => {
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

  assert.deepEqual(map(getTestWeeks(phone.training)[0].unplannedLogs, 'activities.length'), [2]);
});
