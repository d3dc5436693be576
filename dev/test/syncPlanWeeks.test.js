import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLastRestart, getWeekday } from '@tercet/engine';
import { listTestSessions, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';

import {
  disconnectPhone,
  listMissedSessionIds,
  logDays,
  logFirstSession,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

test("a restart is merged with another phone's newer plan", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  setClock('2027-03-15T09:00');
  phone.actions.updateRace({ date: '2027-07-11' });
  otherPhone.actions.restartPlan({ currentWeeklyHours: 2 });

  await syncPhones(phone, otherPhone, phone);

  assert.equal(getLastRestart(phone.training).input.currentWeeklyHours, 2);
});

for (const isRestartSynced of [false, true]) {
  test(`an undone restart stays undone in a merge, isRestartSynced ${isRestartSynced}`, async (t) => {
    const [phone, otherPhone] = await startOfflinePhones(t);
    setClock('2027-03-15T09:00');
    otherPhone.actions.restartPlan({ currentWeeklyHours: 2 });
    if (isRestartSynced) await syncPhones(otherPhone);
    disconnectPhone(otherPhone);
    otherPhone.actions.undoReplan({});
    phone.actions.updateProfile({ restDay: 3 });

    await syncPhones(phone, otherPhone, phone);

    assert.equal(getLastRestart(phone.training), null);
  });
}

test("a session that one phone logged stays done after the other's replan removed it", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ restDay: getWeekday(START_DATE) });
  logFirstSession(otherPhone);

  await syncPhones(phone, otherPhone, phone);

  const sessions = listTestSessions(phone.training, { fromDate: START_DATE, toDate: START_DATE });
  assert.deepEqual(map(sessions, 'status'), ['done']);
});

test('two phones that extended a fitness plan offline end with the same weeks', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t, { race: { distance: 'fitness' } });
  const weekCount = phone.training.plan.weeks.length;
  setClock('2027-03-30T09:00');
  await phone.launch();
  await otherPhone.launch();

  await syncPhones(phone, otherPhone);

  assert.ok(phone.training.plan.weeks.length > weekCount);
  assert.deepEqual(otherPhone.training.plan, phone.training.plan);
});

test("a rest day that was changed offline survives another phone's edit", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ restDay: 3 });
  otherPhone.actions.updateProfile({ limiter: 'swim' });
  logDays(phone, START_DATE, '2027-03-14');

  await syncPhones(otherPhone, phone, otherPhone);

  assert.deepEqual([phone, otherPhone].map(listMissedSessionIds), [[], []]);
});

for (const syncOrder of ['first', 'last']) {
  test(`an unused phone's edit changes no logged day when it syncs ${syncOrder}`, async (t) => {
    const phones = await startOfflinePhones(t);
    phones[1].actions.updateProfile({ restDay: 3 });
    logDays(phones[0], START_DATE, '2027-03-14');

    if (syncOrder === 'first') phones.reverse();
    await syncPhones(...phones, ...phones);

    assert.deepEqual(phones.map(listMissedSessionIds), [[], []]);
    assert.deepEqual(map(phones, 'training.profile.restDay'), [3, 3]);
  });
}

test('two phones that each logged one week keep their own week', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ restDay: 3 });
  logDays(phone, START_DATE, '2027-03-07');
  logDays(otherPhone, '2027-03-08', '2027-03-14');

  await syncPhones(otherPhone, phone, otherPhone);

  assert.deepEqual([phone, otherPhone].map(listMissedSessionIds), [[], []]);
});
