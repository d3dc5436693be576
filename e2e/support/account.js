// An account as the server sees it, through the app's own API client.
import { randomUUID } from 'node:crypto';

import { TEST_CODE } from '@tercet/dev/server/testLogin.js';
import { listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { createApi } from '@tercet/mobile/src/api/createApi.js';

/** Creates an account with no data, and resolves `{ email, savePlan, fetchTraining }`. */
export async function createAccount() {
  const email = `${randomUUID()}@example.com`;
  const api = createApi({ apiUrl: process.env.E2E_API_URL });
  await api.requestCode(email);
  api.setAuthToken((await api.verifyCode(email, TEST_CODE)).token);
  return {
    email,
    savePlan: ({ profile, race, plan }) => api.savePlan({ profile, race, plan }),
    fetchTraining: async () => ({ ...(await api.listChanges()), ...(await api.getPlan()) }),
  };
}

/** Resolves the sport of every session in the plan that the app has synced. */
export async function fetchSessionSports(account) {
  return listTestSessions(await account.fetchTraining()).map((session) => session.sport);
}
