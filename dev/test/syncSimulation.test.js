import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTestDatabase } from '@tercet/server/test/support/testDatabase.js';
import merge from 'lodash/merge.js';

import { listRecordVersions, runSimulation } from './support/simulation.js';
import { getSharedTraining } from './support/syncFixture.js';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);

const { databaseUrl, drop } = await createTestDatabase();
after(drop);

for (const seed of SEEDS) {
  test(`after 1,000 operations with faults on two phones, seed ${seed}`, async (t) => {
    const { phones, newPhone, latestUpdatedAts, expectedProfileFields } = await runSimulation(t, {
      seed,
      databaseUrl,
    });

    await t.test('both phones equal a phone that restores from the server', () => {
      for (const phone of phones) {
        assert.deepEqual(getSharedTraining(phone), getSharedTraining(newPhone));
      }
    });

    await t.test('each record exists once, in its latest version', () => {
      assert.deepEqual(
        listRecordVersions(newPhone).sort(),
        Object.entries(latestUpdatedAts).sort(),
      );
    });

    await t.test('the last edit of each profile field that one phone edits is kept', () => {
      const { profile } = newPhone.training;
      assert.deepEqual(profile, merge({}, profile, expectedProfileFields));
    });

    await t.test('no change is waiting', () => {
      for (const phone of phones) assert.equal(phone.state.sync.pendingCount, 0);
    });
  });
}
