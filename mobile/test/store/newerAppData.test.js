import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import merge from 'lodash/merge.js';

import { launchSignedIn, launchStore } from '../support/launchStore.js';
import { createSyncRoutes } from '../support/syncRoutes.js';

const CREATED_AT = '2027-03-01T08:30:00.000Z';

/** Returns training with fields, values and a record type that this app's schemas do not have. */
function addNewerAppData(training) {
  return merge({}, training, {
    profile: { thresholdHr: 240, shoeSize: 43, updatedAt: CREATED_AT },
    race: { name: 'Lakeside' },
    plan: { version: 2, author: 'coach', weeks: [{ sessions: [{ templateId: 'run-newer' }] }] },
    adjustments: [{ id: 'heat-1', type: 'heat', createdAt: CREATED_AT, updatedAt: CREATED_AT }],
  });
}

test('data that a newer app has synced is unchanged after a restart', async () => {
  const training = createTestState();
  const expectedTraining = addNewerAppData(training);
  const routes = createSyncRoutes(expectedTraining);
  const { actions, services, api } = await launchSignedIn({ training, routes });
  await actions.stop();
  delete api.routes['GET /changes'];

  const { getState } = await launchStore(services);

  expect(getState().training).toEqual(expectedTraining);
});
