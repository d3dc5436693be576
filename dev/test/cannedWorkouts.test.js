import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createDayState,
  DATE,
  importBatch,
  listUnplannedLogs,
} from '@tercet/engine/test/activities/builders.js';
import { listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { storeSignedInAccount } from '@tercet/mobile/test/support/storedAccount.js';

import { createFakeServices } from '../fakes/fakeServices.js';
import { createTestPhone } from './support/testPhone.js';

const SINCE = '2027-02-16T00:00:00.000Z';

async function createFakes(testContext, training) {
  testContext.mock.timers.enable({ apis: ['Date'], now: new Date(`${DATE}T09:00`) });
  const { services } = createTestPhone();
  await storeSignedInAccount(services, { training });
  return createFakeServices(services);
}

async function importCannedWorkouts(testContext, training) {
  const { healthSource } = await createFakes(testContext, training);
  return importBatch(training, ...(await healthSource.listWorkouts(SINCE)));
}

for (const [description, training] of Object.entries({
  'a swim and a run': createDayState({ swim: 15, run: 45 }),
  'a ride and strength': createDayState({ bike: 300, strength: 30 }),
  'dryland and a brick': createDayState({ swim: 30, brick: 330 }, { equipment: { pool: false } }),
})) {
  test(`canned workouts complete a day with ${description}`, async (testContext) => {
    const state = await importCannedWorkouts(testContext, training);
    const sessions = listTestSessions(state, { fromDate: DATE, toDate: DATE });
    assert.deepEqual(
      sessions.map(({ status }) => status),
      ['done', 'done'],
    );
  });
}

test('a day with no session gets one unplanned canned workout', async (testContext) => {
  const state = await importCannedWorkouts(testContext, createDayState({}));
  assert.equal(listUnplannedLogs(state).length, 1);
});

test('canned workouts can be turned off', async (testContext) => {
  const fakes = await createFakes(testContext, createDayState({ run: 45 }));
  await fakes.setCannedWorkoutsEnabled(false);
  assert.deepEqual(await fakes.healthSource.listWorkouts(SINCE), []);
});
