import assert from 'node:assert/strict';
import { test } from 'node:test';

import { START_DATE } from '@tercet/engine/test/support/fixtures.js';

import {
  listUploads,
  logDays,
  runWithLostReply,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

/** Resolves two phones. The server has stored the first one's restDay 3, but the reply was lost. */
async function startWithLostPlanReply(t) {
  const [phone, otherPhone] = await startOfflinePhones(t);
  await runWithLostReply(phone, 'PUT /plan', () => phone.actions.updateProfile({ restDay: 3 }));
  return [phone, otherPhone];
}

test('an edit whose reply was lost is not uploaded again', async (t) => {
  const [phone] = await startWithLostPlanReply(t);

  assert.deepEqual(await listUploads(phone, () => setClock('2027-03-02T09:00')), []);
});

test('two weeks of logs after a lost reply leave the plan as it is', async (t) => {
  const [phone] = await startWithLostPlanReply(t);
  phone.actions.updateProfile({ restDay: 2 });
  const expectedPlan = phone.training.plan;
  logDays(phone, START_DATE, '2027-03-14');

  await syncPhones(phone);

  assert.equal(phone.training.plan, expectedPlan);
});

test('reverting an edit whose reply was lost reaches the server', async (t) => {
  const [phone, otherPhone] = await startWithLostPlanReply(t);

  phone.actions.updateProfile({ restDay: 5 });
  await syncPhones(phone, otherPhone);

  assert.equal(otherPhone.training.profile.restDay, 5);
});

test("an edit whose reply was lost does not replace another phone's later edit", async (t) => {
  const [phone, otherPhone] = await startWithLostPlanReply(t);
  await syncPhones(otherPhone);
  otherPhone.actions.updateProfile({ restDay: 4 });

  await phone.launch();
  await syncPhones(otherPhone, phone);

  assert.equal(phone.training.profile.restDay, 4);
});
