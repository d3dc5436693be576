import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAULTS } from './support/faultProxy.js';
import { listKillPoints } from './support/killPoints.js';
import {
  EMAIL,
  getSharedTraining,
  interceptRoute,
  listUploads,
  logFirstSession,
  startOfflinePhones,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

/** Resolves a sync fixture, with a `phone` whose account, `accountId`, another phone has deleted. */
async function startPhoneOfDeletedAccount(t) {
  const fixture = await startSyncFixture(t);
  const phone = await fixture.onboardPhone();
  logFirstSession(phone);
  await syncPhones(phone);
  await (await fixture.signInPhone()).actions.deleteAccount();
  await phone.actions.syncNow();
  return { ...fixture, phone, accountId: phone.state.account.id };
}

test('deleteAccount leaves nothing in storage', async (t) => {
  const { onboardPhone } = await startSyncFixture(t);
  const phone = await onboardPhone();
  logFirstSession(phone);

  await phone.actions.deleteAccount();

  assert.equal(phone.state.status, 'signedOut');
  assert.deepEqual(await phone.services.storage.getAllKeys(), []);
});

test('an offline deleteAccount rejects and deletes nothing', async (t) => {
  const [phone] = await startOfflinePhones(t);
  logFirstSession(phone);

  await assert.rejects(phone.actions.deleteAccount(), { code: 'offline' });
  await phone.launch();

  assert.equal(phone.training.logs.length, 1);
});

test('a deleteAccount whose reply was lost rejects with timeout, not offline', async (t) => {
  const [phone] = await startOfflinePhones(t);
  interceptRoute(phone, 'DELETE /account', FAULTS.lostResponse);

  await assert.rejects(phone.actions.deleteAccount(), { code: 'timeout' });
});

test('removeLocalData leaves nothing of an account that another phone deleted', async (t) => {
  const { phone, accountId } = await startPhoneOfDeletedAccount(t);

  await phone.actions.removeLocalData(accountId);

  assert.equal(phone.state.status, 'signedOut');
  assert.deepEqual(await phone.services.storage.getAllKeys(), []);
});

for (const isSignedOut of [false, true]) {
  test(`a sign-in that gets a new account id asks first, isSignedOut ${isSignedOut}`, async (t) => {
    const { phone } = await startPhoneOfDeletedAccount(t);
    if (isSignedOut) await phone.actions.signOut();

    const uploads = await listUploads(phone, () => phone.signIn(EMAIL));
    await phone.launch();

    assert.deepEqual(uploads, []);
    assert.equal(phone.state.status, 'accountChanged');
  });
}

test("a previous account's unreadable values are not removed unasked", async (t) => {
  const { phone } = await startPhoneOfDeletedAccount(t);
  await phone.actions.signOut();
  const { values } = phone.services.storage;
  for (const key of values.keys()) if (!key.endsWith(':email')) values.set(key, '{"formatVer');

  await phone.signIn(EMAIL);

  assert.equal(phone.state.status, 'accountChanged');
});

test('answerAccountChange with isKept uploads the training to the new account', async (t) => {
  const { phone, signInPhone } = await startPhoneOfDeletedAccount(t);
  const expectedTraining = getSharedTraining(phone);
  await phone.signIn(EMAIL);

  await phone.actions.answerAccountChange({ isKept: true });
  await syncPhones(phone);

  assert.deepEqual(getSharedTraining(await signInPhone()), expectedTraining);
});

test('answerAccountChange without isKept leads to onboarding', async (t) => {
  const { phone } = await startPhoneOfDeletedAccount(t);
  await phone.signIn(EMAIL);

  await phone.actions.answerAccountChange({ isKept: false });
  await syncPhones(phone);

  assert.deepEqual([phone.state.status, phone.training], ['ready', null]);
});

for (const isKept of [false, true]) {
  test(`answerAccountChange removes the previous account's keys, isKept ${isKept}`, async (t) => {
    const { phone, accountId } = await startPhoneOfDeletedAccount(t);
    await phone.signIn(EMAIL);

    await phone.actions.answerAccountChange({ isKept });

    const keys = await phone.services.storage.getAllKeys();
    assert.equal(keys.filter((key) => key.includes(accountId)).length, 0);
  });
}

test('a kill at any write of answerAccountChange loses no training', async (t) => {
  const { phone, launchOfflinePhone } = await startPhoneOfDeletedAccount(t);
  const expectedTraining = getSharedTraining(phone);
  await phone.signIn(EMAIL);
  const keepTraining = ({ actions }) => actions.answerAccountChange({ isKept: true });

  for (const services of await listKillPoints(phone, () => keepTraining(phone))) {
    const restartedPhone = await launchOfflinePhone(services);
    await keepTraining(restartedPhone);
    assert.deepEqual(getSharedTraining(restartedPhone), expectedTraining);
  }
});

test("kept training does not replace the new account's own plan unasked", async (t) => {
  const { phone, onboardPhone } = await startPhoneOfDeletedAccount(t);
  await onboardPhone({ race: { distance: 'half' } });
  await phone.signIn(EMAIL);

  await phone.actions.answerAccountChange({ isKept: true });
  await syncPhones(phone);

  assert.equal(phone.state.offeredPlan.race.distance, 'half');
});
