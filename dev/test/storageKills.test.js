// Kills the app after each write of an action, and launches it again on what was left.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { listTestSessions, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';

import { listKillPoints } from './support/killPoints.js';
import {
  addRun,
  disconnectPhone,
  EMAIL,
  getSharedTraining,
  logFirstSession,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

// The weeks are stored under the keys of two years.
const ONBOARDING_OVERRIDES = { race: { date: '2028-01-16' } };

function createStravaRun(hour) {
  const start = `${START_DATE}T0${hour}:00:00.000Z`;
  const metrics = { sport: 'run', start, localDate: START_DATE, durationSec: 600 };
  return { source: 'strava', sourceId: String(hour), ...metrics };
}

// Each changes several stored keys.
const ACTIONS = {
  importActivities: ({ actions }) => actions.importActivities([createStravaRun(5)]),
  deleteLog: ({ actions, training }) => actions.deleteLog({ logId: training.logs[0].id }),
  removeSourceActivities: ({ actions }) => actions.removeSourceActivities({ source: 'strava' }),
  applyProposal: ({ actions, training }) =>
    actions.applyProposal({ proposalId: training.proposals[0].id }),
  updateProfile: ({ actions }) => actions.updateProfile({ restDay: 3 }),
  updateRace: ({ actions }) => actions.updateRace({ date: '2028-02-05' }),
};

/** Resolves a sync fixture with an offline `phone` that has a target for each of ACTIONS. */
async function startWithTraining(t) {
  const fixture = await startSyncFixture(t);
  const phone = await fixture.onboardPhone(ONBOARDING_OVERRIDES);
  disconnectPhone(phone);
  const [session] = listTestSessions(phone.training, { fromDate: '2027-03-03' });
  phone.actions.skipSession({ sessionId: session.id });
  phone.actions.createProposal({ requestText: 'make tomorrow easier' });
  phone.actions.importActivities([createStravaRun(1)]);
  await setImmediate();
  return { ...fixture, phone };
}

function describePhone(phone) {
  return { ...getSharedTraining(phone), pendingCount: phone.state.sync.pendingCount };
}

for (const [actionName, runAction] of Object.entries(ACTIONS)) {
  test(`a kill at any write of ${actionName} leaves the state before it or after it`, async (t) => {
    const { phone, launchOfflinePhone } = await startWithTraining(t);
    const initialState = describePhone(phone);

    const states = [];
    for (const services of await listKillPoints(phone, () => runAction(phone))) {
      states.push(describePhone(await launchOfflinePhone(services)));
    }

    assert.deepEqual(uniqWith(states, isEqual), [initialState, describePhone(phone)]);
  });
}

test('the launch after a kill removes the keys that the manifest does not list', async (t) => {
  const { phone, launchOfflinePhone } = await startWithTraining(t);

  for (const services of await listKillPoints(phone, () => ACTIONS.updateProfile(phone))) {
    await (await launchOfflinePhone(services)).actions.stop();
    assert.equal(services.storage.values.size, phone.services.storage.values.size);
  }
});

test('after a kill at any write of a merging sync, the next sync gives the same training', async (t) => {
  const { phone, signInPhone, launchPhone } = await startWithTraining(t);
  const otherPhone = await signInPhone();
  otherPhone.actions.updateProfile({ restDay: 4 });
  logFirstSession(otherPhone, { feel: 4 });
  addRun(otherPhone, 20);
  await syncPhones(otherPhone);
  phone.actions.updateProfile({ limiter: 'swim' });
  logFirstSession(phone, { avgHr: 150 });
  await setImmediate();

  for (const services of await listKillPoints(phone, () => syncPhones(phone))) {
    const restartedPhone = await launchPhone(services);
    await syncPhones(restartedPhone);
    assert.deepEqual(describePhone(restartedPhone), describePhone(phone));
  }
});

test('after a kill at any write of removeLocalData, a sign-in restores the account', async (t) => {
  const { onboardPhone, launchPhone } = await startSyncFixture(t);
  const phone = await onboardPhone();
  logFirstSession(phone);
  await syncPhones(phone, phone);
  const expectedState = describePhone(phone);
  const removeLocalData = () => phone.actions.removeLocalData(phone.state.account.id);

  for (const services of await listKillPoints(phone, removeLocalData)) {
    const restartedPhone = await launchPhone(services);
    await restartedPhone.signIn(EMAIL);
    await syncPhones(restartedPhone);
    assert.deepEqual(describePhone(restartedPhone), expectedState);
  }
});
