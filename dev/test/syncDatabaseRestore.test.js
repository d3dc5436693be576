import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLastRestart } from '@tercet/engine';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import times from 'lodash/times.js';

import { startWithDatabase } from './support/databaseBackup.js';
import {
  addRun,
  disconnectPhone,
  EMAIL,
  getSharedTraining,
  logDays,
  setClock,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

/**
 * Resolves a fixture whose database has lost two weeks of logs and two race edits. latestPhone made
 * them, middlePhone has the first of each, and stalePhone last synced before the backup.
 */
async function startAfterRestore(t) {
  const fixture = await startWithDatabase(t, startSyncFixture);
  const latestPhone = await fixture.onboardPhone();
  logDays(latestPhone, START_DATE, '2027-03-07');
  await syncPhones(latestPhone);
  const [middlePhone, stalePhone] = [await fixture.signInPhone(), await fixture.signInPhone()];
  const restoreBackup = fixture.createBackup();

  latestPhone.actions.updateRace({ date: '2027-07-04' });
  latestPhone.actions.updateProfile({ restDay: 3 });
  logDays(latestPhone, '2027-03-08', '2027-03-14');
  await syncPhones(latestPhone, middlePhone);
  latestPhone.actions.updateRace({ distance: 'half', date: '2027-07-17' });
  latestPhone.actions.deleteLog({ logId: latestPhone.training.logs[0].id });
  logDays(latestPhone, '2027-03-15', '2027-03-21');
  await syncPhones(latestPhone);

  const phones = { latestPhone, middlePhone, stalePhone };
  Object.values(phones).forEach(disconnectPhone);
  restoreBackup();
  return { ...fixture, ...phones };
}

for (const phoneNames of [
  ['latestPhone', 'middlePhone', 'stalePhone'],
  ['stalePhone', 'middlePhone', 'latestPhone'],
]) {
  test(`every phone regains the latest training when ${phoneNames[0]} syncs first`, async (t) => {
    const fixture = await startAfterRestore(t);
    const expectedTraining = getSharedTraining(fixture.latestPhone);
    const phones = phoneNames.map((name) => fixture[name]);

    await syncPhones(...phones, ...phones);

    for (const phone of [...phones, await fixture.signInPhone()]) {
      assert.deepEqual(getSharedTraining(phone), expectedTraining);
    }
  });
}

for (const syncOrder of ['first', 'last']) {
  /**
   * One phone runs makeLostEdit after the backup. Another, which lacks that edit, then runs
   * makeStaleEdit. Resolves a new phone's training after the restore.
   */
  async function mergeAfterRestore(t, makeLostEdit, makeStaleEdit) {
    const fixture = await startWithDatabase(t, startSyncFixture);
    const phones = [await fixture.onboardPhone(), await fixture.signInPhone()];
    const restoreBackup = fixture.createBackup();
    setClock('2027-03-10T09:00');
    makeLostEdit(phones[0].actions);
    await syncPhones(phones[0]);
    phones.forEach(disconnectPhone);
    restoreBackup();
    setClock('2027-03-10T10:00');
    makeStaleEdit(phones[1].actions);

    if (syncOrder === 'first') phones.reverse();
    await syncPhones(...phones, ...phones);
    return (await fixture.signInPhone()).training;
  }

  test(`lost poolWeekdays and a stale phone's ftpW both stay when it syncs ${syncOrder}`, async (t) => {
    const { profile } = await mergeAfterRestore(
      t,
      (actions) => actions.updateProfile({ poolWeekdays: [2, 4] }),
      (actions) => actions.updateProfile({ ftpW: 222 }),
    );

    assert.deepEqual([profile.poolWeekdays, profile.ftpW], [[2, 4], 222]);
  });

  test(`a lost race date and a stale phone's distance both stay when it syncs ${syncOrder}`, async (t) => {
    const { race } = await mergeAfterRestore(
      t,
      (actions) => actions.updateRace({ date: '2027-07-18' }),
      (actions) => actions.updateRace({ distance: 'sprint' }),
    );

    assert.deepEqual([race.date, race.distance], ['2027-07-18', 'sprint']);
  });

  test(`a lost restart stays when a stale phone's restDay syncs ${syncOrder}`, async (t) => {
    const training = await mergeAfterRestore(
      t,
      (actions) => actions.restartPlan({ currentWeeklyHours: 3 }),
      (actions) => actions.updateProfile({ restDay: 2 }),
    );

    assert.equal(getLastRestart(training)?.date, '2027-03-10');
  });
}

test("a restore is detected after another phone's uploads have passed the cursor", async (t) => {
  const { latestPhone, stalePhone, signInPhone } = await startAfterRestore(t);
  const expectedLogCount = latestPhone.training.logs.length + 50;
  times(50, () => addRun(stalePhone, 30));

  await syncPhones(stalePhone, latestPhone);

  assert.equal(latestPhone.training.logs.length, expectedLogCount);
  assert.equal((await signInPhone()).training.logs.length, expectedLogCount);
});

test('the training of an account that is newer than the backup is kept on request', async (t) => {
  const { createBackup, onboardPhone, signInPhone } = await startWithDatabase(t, startSyncFixture);
  const restoreBackup = createBackup();
  const phone = await onboardPhone();
  logDays(phone, START_DATE, '2027-03-07');
  await syncPhones(phone);
  const expectedTraining = getSharedTraining(phone);
  restoreBackup();

  await phone.actions.syncNow();
  await phone.signIn(EMAIL);
  await phone.actions.answerAccountChange({ isKept: true });
  await syncPhones(phone);

  assert.deepEqual(getSharedTraining(await signInPhone()), expectedTraining);
});
