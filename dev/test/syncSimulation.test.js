import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { createTestDatabase } from '@tercet/server/test/support/testDatabase.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import merge from 'lodash/merge.js';

import { listRecordVersions, runSimulation } from './support/simulation.js';
import { getSharedTraining } from './support/syncFixture.js';

const SEEDS = (process.env.SIMULATION_SEEDS ?? '1').split(',').map(Number);

const { databaseUrl, drop } = await createTestDatabase();
after(drop);

function listShownSessions({ training, actions }, range) {
  return listTestSessions(training, range, actions.getContext().today);
}

// A phone's own health-store workouts can ease or shorten a session, but not add or remove one.
function describeSession({ id, date, status, log }) {
  return { id, date, isSkipped: status === 'skipped', isLogged: Boolean(log) };
}

for (const seed of SEEDS) {
  test(`after 1,000 operations with faults on two phones, seed ${seed}`, async (t) => {
    const { phones, newPhone, latestUpdatedAts, expectedProfileFields, completedDays } =
      await runSimulation(t, {
        seed,
        databaseUrl,
      });

    await t.test('both phones equal a phone that restores from the server', () => {
      for (const phone of phones) {
        assert.deepEqual(getSharedTraining(phone), getSharedTraining(newPhone));
      }
    });

    await t.test('both phones show the sessions that the restored phone shows', () => {
      for (const phone of phones) {
        assert.deepEqual(
          listShownSessions(phone).map(describeSession),
          listShownSessions(newPhone).map(describeSession),
        );
      }
    });

    await t.test('a completed day whose logs are unchanged has no missed session', () => {
      const unchangedDays = completedDays
        .map(({ date, sessionIds }) => ({
          sessionIds: sessionIds.toSorted(),
          sessions: listShownSessions(newPhone, { fromDate: date, toDate: date }),
        }))
        .filter(({ sessionIds, sessions }) => {
          const loggedSessions = sessions.filter(({ log }) => log);
          return sessionIds.length > 0 && isEqual(map(loggedSessions, 'id').sort(), sessionIds);
        });

      assert.ok(unchangedDays.length >= 5, `only ${unchangedDays.length} days are checked`);
      for (const { sessionIds, sessions } of unchangedDays) {
        assert.deepEqual(map(sessions, 'id').sort(), sessionIds);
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
