import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAULTS } from './support/faultProxy.js';
import {
  EMAIL,
  interceptRoute,
  logFirstSession,
  startOfflinePhones,
  startSyncFixture,
} from './support/syncFixture.js';

/** Resolves a phone whose account another phone has deleted, and the id of that account. */
async function startPhoneOfDeletedAccount(t) {
  const { onboardPhone, signInPhone } = await startSyncFixture(t);
  const phone = await onboardPhone();
  await (await signInPhone()).actions.deleteAccount();
  await phone.actions.syncNow();
  return { phone, accountId: phone.state.account.id };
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
  const { phone } = await startPhoneOfDeletedAccount(t);

  await phone.actions.removeLocalData();

  assert.equal(phone.state.status, 'signedOut');
  assert.deepEqual(await phone.services.storage.getAllKeys(), []);
});

for (const isSignedOut of [false, true]) {
  test(`a sign-in with a deleted account's address removes its data, isSignedOut ${isSignedOut}`, async (t) => {
    const { phone, accountId } = await startPhoneOfDeletedAccount(t);
    if (isSignedOut) await phone.actions.signOut();

    await phone.signIn(EMAIL);

    const keys = await phone.services.storage.getAllKeys();
    assert.equal(keys.filter((key) => key.includes(accountId)).length, 0);
  });
}
