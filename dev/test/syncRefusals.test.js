import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addRun,
  interceptRoute,
  listLoggedMinutes,
  listUploads,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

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

test('a refused record stays queued and is uploaded again after a restart', async (t) => {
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
