import assert from 'node:assert/strict';
import { test } from 'node:test';

import { START_DATE } from '@tercet/engine/test/support/fixtures.js';

import {
  listLoggedMinutes,
  logFirstSession,
  runDuringRequest,
  runWithLostReply,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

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

for (const syncOrder of ['first', 'last']) {
  test(`typed metrics and a rating both stay when the rating syncs ${syncOrder}`, async (t) => {
    const phones = await startOfflinePhones(t);
    logFirstSession(phones[0], { actualDurationMin: 62, avgHr: 150 });
    await phones[0].launch();
    setClock(`${START_DATE}T10:00`);
    logFirstSession(phones[1], { actualDurationMin: undefined, feel: 4 });

    if (syncOrder === 'first') phones.reverse();
    await syncPhones(...phones, ...phones);

    for (const { training } of phones) {
      const [{ actualDurationMin, avgHr, feel }] = training.logs;
      assert.deepEqual([actualDurationMin, avgHr, feel], [62, 150, 4]);
    }
  });
}

test('a rating that reaches the server between the pull and the push stays', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  logFirstSession(otherPhone, { feel: 4 });
  setClock(`${START_DATE}T10:00`);
  runDuringRequest(phone, 'POST /logs', () => syncPhones(otherPhone));

  logFirstSession(phone, { avgHr: 150 });
  await phone.actions.syncNow();
  await syncPhones(otherPhone);

  const [{ avgHr, feel }] = otherPhone.training.logs;
  assert.deepEqual([avgHr, feel], [150, 4]);
});

test('a rating that was cleared after a lost reply stays cleared', async (t) => {
  const [phone] = await startOfflinePhones(t);
  await runWithLostReply(phone, 'POST /logs', () => logFirstSession(phone, { feel: 4 }));

  logFirstSession(phone, { feel: null });
  await syncPhones(phone);

  assert.equal(phone.training.logs[0].feel, undefined);
});
