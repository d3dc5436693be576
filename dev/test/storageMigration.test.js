// phoneFormat1.json is the storage of a phone that ran the first release, and the bodies that it had
// uploaded before it went offline. It has unsynced changes in the profile, plan and every collection.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import {
  COLLECTION_NAMES,
  getPlanWeeklyHours,
  planSchema,
  profileSchema,
  RECORD_SCHEMAS,
} from '@tercet/engine';
import { createApi } from '@tercet/mobile/src/api/createApi.js';
import isMatch from 'lodash/isMatch.js';
import map from 'lodash/map.js';

import { TEST_CODE } from '../server/testLogin.js';
import { listKillPoints } from './support/killPoints.js';
import {
  disconnectPhone,
  EMAIL,
  getSharedTraining,
  setClock,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

const FIXTURE = JSON.parse(readFileSync(new URL('fixtures/phoneFormat1.json', import.meta.url)));
const FIXTURE_ACCOUNT_ID = 'account-1';
const FIXTURE_PENDING_COUNT = 11;
const TODAY = '2027-01-05';

function listFixtureData(type) {
  return Object.entries(FIXTURE.storage)
    .filter(([key]) => key.startsWith(`tercet:${FIXTURE_ACCOUNT_ID}:${type}`))
    .map(([, { data }]) => data);
}

function getFixtureTraining() {
  const [{ profile, race, plan }] = listFixtureData('plan');
  const training = { profile, race, plan: { ...plan, weeks: listFixtureData('weeks').flat() } };
  for (const name of COLLECTION_NAMES)
    training[name] = map(listFixtureData(name), 'records').flat();
  return training;
}

/** Resolves a sync fixture, and an offline `phone` whose next launch reads format 1. */
async function startWithFormat1Phone(testContext, storedValues = FIXTURE.storage) {
  const fixture = await startSyncFixture(testContext);
  setClock(`${TODAY}T09:00`);
  const phone = await fixture.launchPhone();
  const api = createApi({ apiUrl: phone.proxy.url });
  await api.requestCode(EMAIL);
  const { accountId, token: authToken } = await api.verifyCode(EMAIL, TEST_CODE);
  api.setAuthToken(authToken);
  await api.savePlan(FIXTURE.confirmedUploads['PUT /plan']);
  await api.saveRecords('logs', FIXTURE.confirmedUploads['POST /logs'].records);

  const { storage, secureStore } = phone.services;
  const storageText = JSON.stringify(storedValues).replaceAll(FIXTURE_ACCOUNT_ID, accountId);
  for (const [key, value] of Object.entries(JSON.parse(storageText))) {
    await storage.setItem(key, JSON.stringify(value));
  }
  const secrets = { accountId, authToken, discardedTokens: [] };
  await secureStore.setItemAsync('tercet.auth', JSON.stringify(secrets));
  disconnectPhone(phone);
  return { ...fixture, phone };
}

test('format 1 opens with every stored value of its training', async (t) => {
  const { phone } = await startWithFormat1Phone(t);

  await phone.launch();

  assert.ok(isMatch(phone.training, getFixtureTraining()));
});

test('format 1 opens with its settings and its unsynced changes', async (t) => {
  const { phone } = await startWithFormat1Phone(t);

  await phone.launch();

  assert.deepEqual(phone.state.settings.dismissedNoticeIds, ['notice-1']);
  assert.equal(phone.state.sync.pendingCount, FIXTURE_PENDING_COUNT);
});

test('migrated format 1 has every field that the current schemas require or default', async (t) => {
  const { phone } = await startWithFormat1Phone(t);

  await phone.launch();

  const { profile, plan } = phone.training;
  assert.deepEqual(profile, profileSchema.parse(profile));
  assert.deepEqual(plan, planSchema.parse(plan));
  for (const [name, schema] of Object.entries(RECORD_SCHEMAS)) {
    assert.deepEqual(phone.training[name], schema.array().parse(phone.training[name]));
  }
});

test('the unsynced changes of format 1 reach a new phone', async (t) => {
  const { phone, signInPhone } = await startWithFormat1Phone(t);
  await phone.launch();
  const expectedTraining = getSharedTraining(phone);

  await syncPhones(phone);

  assert.deepEqual(getSharedTraining(await signInPhone()), expectedTraining);
});

test("an unsynced replan of format 1 is merged with another phone's race edit", async (t) => {
  const storedValues = structuredClone(FIXTURE.storage);
  const planData = storedValues[`tercet:${FIXTURE_ACCOUNT_ID}:plan`].data;
  const weeks = planData.weeksKeys.flatMap((key) => storedValues[key].data);
  weeks.find(({ startDate }) => startDate > TODAY).startingHours = 2;
  planData.editedFields.push('plan.acceptReplan');
  const { phone, signInPhone } = await startWithFormat1Phone(t, storedValues);
  const otherPhone = await signInPhone();
  otherPhone.actions.updateRace({ date: '2027-04-11' });

  await phone.launch();
  await syncPhones(otherPhone, phone);

  assert.equal(getPlanWeeklyHours(phone.training, { today: TODAY }), 2);
});

test('a kill at any write of the migration loses nothing', async (t) => {
  const { phone, launchOfflinePhone } = await startWithFormat1Phone(t);

  const killPoints = await listKillPoints(phone, () => phone.launch());

  assert.ok(killPoints.length > COLLECTION_NAMES.length);
  for (const services of killPoints) {
    const { training, state } = await launchOfflinePhone(services);
    assert.deepEqual(training, phone.training);
    assert.equal(state.sync.pendingCount, FIXTURE_PENDING_COUNT);
  }
});
