// The real store, API and Strava client, against the fake Strava.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getToday } from '@tercet/engine';

import { FAULTS } from './support/faultProxy.js';
import { startIntegrationFixture } from './support/integrationFixture.js';
import { disconnectPhone, interceptRoute, setClock, syncPhones } from './support/syncFixture.js';

async function startConnectedFixture(testContext) {
  const fixture = await startIntegrationFixture(testContext);
  await fixture.uploadToStrava({ distanceM: 5000 });
  await fixture.phone.actions.connectStrava();
  await syncPhones(fixture.phone);
  return fixture;
}

test('a workout from both Strava and the health store is logged once', async (testContext) => {
  const { phone, createWorkout, getRun } = await startConnectedFixture(testContext);
  phone.services.healthSource.addWorkout(createWorkout());
  await phone.actions.connectHealth();
  assert.equal(getRun().log.activities.length, 2);
  assert.equal(phone.training.logs.length, 1);
});

test('a virtual ride counts, and a walk, e-bike ride or unknown type does not', async (testContext) => {
  const { phone, uploadToStrava } = await startIntegrationFixture(testContext);
  for (const sportType of ['Walk', 'EBikeRide', 'NewSport', 'VirtualRide']) {
    await uploadToStrava({ sportType, sourceId: sportType });
  }
  await phone.actions.connectStrava();
  assert.deepEqual(
    phone.training.activities.map(({ id }) => id),
    ['strava:VirtualRide'],
  );
});

test('a disconnect reaches another phone, where the session stays done', async (testContext) => {
  const { phone, addPhone, getRun } = await startConnectedFixture(testContext);
  const otherPhone = await addPhone();
  await otherPhone.actions.refreshActivities();
  assert.equal(getRun(otherPhone).log.distanceM, 5000);

  await phone.actions.disconnectStrava();
  await otherPhone.actions.refreshActivities();
  const { status, log } = getRun(otherPhone);
  assert.equal(otherPhone.state.settings.strava.status, 'disconnected');
  assert.deepEqual([status, log.distanceM], ['done', undefined]);
});

test('a reconnect three weeks later restores the metrics on every phone', async (testContext) => {
  const { phone, addPhone, getRun } = await startConnectedFixture(testContext);
  await phone.actions.disconnectStrava();
  setClock('2027-03-28T09:00');
  await phone.actions.connectStrava();
  await syncPhones(phone, phone);
  assert.equal(getRun().log.distanceM, 5000);
  assert.equal(getRun(await addPhone()).log.distanceM, 5000);
});

test('a deleted activity stays deleted after a disconnect and reconnect', async (testContext) => {
  const { phone, getRun } = await startConnectedFixture(testContext);
  phone.actions.deleteLog({ logId: getRun().log.id });
  await syncPhones(phone);
  await phone.actions.disconnectStrava();
  await phone.actions.connectStrava();
  assert.equal(getRun().status, 'planned');
  assert.deepEqual(getToday(phone.training, phone.actions.getContext()).unplannedLogs, []);
});

test('an activity that joined a log which another phone deleted is matched again', async (testContext) => {
  const { phone, addPhone, session, uploadToStrava, getRun } =
    await startIntegrationFixture(testContext);
  const otherPhone = await addPhone();
  phone.actions.logSession({ sessionId: session.id, actualDurationMin: session.durationMin });
  await syncPhones(phone, otherPhone);
  disconnectPhone(otherPhone);
  otherPhone.actions.deleteLog({ logId: getRun().log.id });
  await uploadToStrava({ distanceM: 5000 });
  await phone.actions.connectStrava();
  await syncPhones(otherPhone, phone);

  await phone.actions.refreshActivities();
  await syncPhones(phone, otherPhone);

  assert.equal(getRun(otherPhone).log.distanceM, 5000);
});

test('a disconnect erases an activity that another phone has not uploaded', async (testContext) => {
  const { phone, addPhone, uploadToStrava, getRun } = await startIntegrationFixture(testContext);
  interceptRoute(phone, 'POST /activities', FAULTS.droppedRequest);
  await uploadToStrava({ distanceM: 5000 });
  await phone.actions.connectStrava();
  await (await addPhone()).actions.disconnectStrava();

  await syncPhones(phone);
  await phone.actions.refreshActivities();

  assert.equal(getRun().log.distanceM, undefined);
});
