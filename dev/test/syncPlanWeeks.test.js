import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeekday } from '@tercet/engine';
import { listTestSessions, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';

import {
  disconnectPhone,
  finishOnboarding,
  getSharedTraining,
  logFirstSession,
  setClock,
  startOfflinePhones,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

async function onboardBothOffline(t, otherOverrides) {
  const { signInPhone } = await startSyncFixture(t);
  const phones = [await signInPhone(), await signInPhone()];
  for (const phone of phones) disconnectPhone(phone);
  finishOnboarding(phones[0]);
  finishOnboarding(phones[1], otherOverrides);
  return phones;
}

test("an accepted replan is made again on another phone's newer plan", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  setClock('2027-03-15T09:00');
  phone.actions.updateProfile({ restDay: 3 });
  otherPhone.actions.acceptReplan({});

  await syncPhones(phone, otherPhone, phone);

  // Nothing was logged in weeks 1 and 2, so week 4 starts from the minimum of two hours.
  assert.equal(phone.training.plan.weeks[3].startingHours, 2);
});

for (const isAcceptanceSynced of [false, true]) {
  test(`an undone replan stays undone in a merge, isAcceptanceSynced ${isAcceptanceSynced}`, async (t) => {
    const [phone, otherPhone] = await startOfflinePhones(t);
    setClock('2027-03-15T09:00');
    otherPhone.actions.acceptReplan({});
    if (isAcceptanceSynced) await syncPhones(otherPhone);
    disconnectPhone(otherPhone);
    otherPhone.actions.undoReplan({});
    phone.actions.updateProfile({ restDay: 3 });

    await syncPhones(phone, otherPhone, phone);

    assert.equal(phone.training.plan.weeks[3].startingHours, undefined);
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

test('two phones that finished onboarding offline end with one plan', async (t) => {
  const [phone, otherPhone] = await onboardBothOffline(t, { race: { distance: 'half' } });
  logFirstSession(otherPhone);

  await syncPhones(phone, otherPhone, phone);

  assert.equal(phone.training.race.distance, 'half');
  assert.equal(phone.training.logs.length, 1);
  assert.deepEqual(getSharedTraining(phone), getSharedTraining(otherPhone));
});

test("a threshold left blank in a second onboarding keeps the first one's value", async (t) => {
  const [phone, otherPhone] = await onboardBothOffline(t, { profile: { ftpW: null } });

  await syncPhones(phone, otherPhone);

  assert.equal(otherPhone.training.profile.ftpW, 200);
});
