import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startWithDatabase } from './support/databaseBackup.js';
import { startIntegrationFixture } from './support/integrationFixture.js';
import { EMAIL, syncPhones } from './support/syncFixture.js';

const DISTANCE_M = 5000;

async function importRun({ phone, uploadToStrava }) {
  await uploadToStrava({ sourceId: '1', distanceM: DISTANCE_M });
  await phone.actions.connectStrava();
  await syncPhones(phone);
}

async function disconnectStrava({ phone }) {
  await phone.actions.disconnectStrava();
  await syncPhones(phone);
}

/** Resolves the run's distanceM on the fixture's phone and on a new one. */
async function listDistances({ phone, addPhone, getRun }) {
  await phone.actions.refreshActivities();
  await syncPhones(phone, phone);
  return [phone, await addPhone()].map((listedPhone) => getRun(listedPhone).log.distanceM);
}

async function startWithLostConnection(t, stepsBeforeBackup = []) {
  const fixture = await startWithDatabase(t, startIntegrationFixture);
  for (const runStep of stepsBeforeBackup) await runStep(fixture);
  const restoreBackup = fixture.createBackup();
  await importRun(fixture);
  restoreBackup();
  return fixture;
}

test('activities stay after the restore of a backup from before the connection', async (t) => {
  const fixture = await startWithLostConnection(t);

  assert.deepEqual(await listDistances(fixture), [DISTANCE_M, DISTANCE_M]);
});

test('activities stay after the restore of a backup from before a reconnect', async (t) => {
  const fixture = await startWithLostConnection(t, [importRun, disconnectStrava]);

  assert.deepEqual(await listDistances(fixture), [DISTANCE_M, DISTANCE_M]);
});

test('a connection that the backup lacks has the status needsReconnect', async (t) => {
  const { phone } = await startWithLostConnection(t);

  await phone.actions.refreshActivities();

  assert.equal(phone.state.settings.strava.status, 'needsReconnect');
});

test('activities stay erased after the restore of a backup from before the disconnect', async (t) => {
  const fixture = await startWithDatabase(t, startIntegrationFixture);
  await importRun(fixture);
  const restoreBackup = fixture.createBackup();
  await disconnectStrava(fixture);

  restoreBackup();

  assert.deepEqual(await listDistances(fixture), [undefined, undefined]);
});

test('activities stay when their training is kept for a new account id', async (t) => {
  const fixture = await startIntegrationFixture(t);
  const { phone, addPhone } = fixture;
  await importRun(fixture);
  await (await addPhone()).actions.deleteAccount();

  await phone.signIn(EMAIL);
  await phone.actions.answerAccountChange({ isKept: true });

  assert.deepEqual(await listDistances(fixture), [DISTANCE_M, DISTANCE_M]);
});
