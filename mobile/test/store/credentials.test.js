import {
  flushPromises,
  launchSignedIn,
  launchStore,
  logTodaysSession,
} from '../support/launchStore.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { TEST_ACCOUNT, TEST_AUTH_TOKEN } from '../support/storedAccount.js';
import { createChangesReply, createDeletionRoutes } from '../support/syncRoutes.js';

const OTHER_ACCOUNT_REPLY = {
  data: { token: 'auth-token-2', accountId: 'account-2', profileExists: false },
};

function signInOtherAccount({ api, actions }) {
  api.routes['POST /auth/verify'] = OTHER_ACCOUNT_REPLY;
  return actions.verifyCode(' Other@Example.com ', '123456');
}

/** Starts a sync, and resolves a function that answers its GET /changes. */
async function startUnansweredPull({ api, actions }) {
  const resolveReply = await new Promise((resolve) => {
    api.routes['GET /changes'] = () => new Promise(resolve);
    actions.syncNow();
  });
  delete api.routes['GET /changes'];
  return (reply) => {
    resolveReply(reply);
    return flushPromises();
  };
}

test('the token is not in AsyncStorage', async () => {
  const { services } = await launchSignedIn();

  expect([...services.secureStore.values.values()].join()).toContain(TEST_AUTH_TOKEN);
  expect([...services.storage.values.values()].join()).not.toContain(TEST_AUTH_TOKEN);
});

test('verifyCode stores the address in lower case, without spaces', async () => {
  const app = await launchSignedIn();

  await signInOtherAccount(app);

  expect(app.getState().account).toEqual({ id: 'account-2', email: 'other@example.com' });
});

test('a token that outlived a reinstall is used only to revoke it', async () => {
  const { actions, services, api } = await launchSignedIn();
  await actions.stop();
  api.requests.length = 0;

  const { getState } = await launchStore({ ...services, storage: createMemoryStorage() });

  expect(getState().status).toBe('signedOut');
  expect(api.requests).toMatchObject([
    { route: 'POST /auth/sign-out', authorization: `Bearer ${TEST_AUTH_TOKEN}` },
  ]);
});

test('a token that cannot be decrypted counts as expired, and the plan stays', async () => {
  const { services } = await launchSignedIn();
  jest.spyOn(services.secureStore, 'getItemAsync').mockRejectedValue(new Error('DecryptException'));

  const { getState } = await launchStore(services);

  expect(getState()).toMatchObject({ status: 'ready', isAuthExpired: true });
});

test("the stored account is never synced with another account's token", async () => {
  const app = await launchSignedIn();
  const storage = createMemoryStorage(new Map(app.services.storage.values));
  await signInOtherAccount(app);

  const { getState } = await launchStore({ ...app.services, storage });

  expect(getState()).toMatchObject({ account: TEST_ACCOUNT, isAuthExpired: true });
});

test('no request is sent while the token is expired', async () => {
  const app = await launchSignedIn({ routes: { 'GET /changes': { status: 401 } } });
  app.api.requests.length = 0;

  logTodaysSession(app);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.api.requests).toEqual([]);
});

test.each([
  ['sign-out', ({ actions }) => actions.signOut()],
  ['an account switch', signInOtherAccount],
])('a reply that arrives after %s is dropped', async (description, leaveAccount) => {
  const app = await launchSignedIn();
  const training = app.actions.previewCommand('addInjury', { sport: 'run', severity: 'mild' });
  const sendReply = await startUnansweredPull(app);
  await leaveAccount(app);
  await flushPromises();
  const expectedState = app.getState();
  const expectedValues = new Map(app.services.storage.values);

  await sendReply(createChangesReply(training, { injuries: training.injuries }));

  expect(app.getState()).toBe(expectedState);
  expect(app.services.storage.values).toEqual(expectedValues);
});

test("a 401 for the previous account does not expire the new account's token", async () => {
  const app = await launchSignedIn();
  const sendReply = await startUnansweredPull(app);
  await signInOtherAccount(app);

  await sendReply({ status: 401 });

  expect(app.getState().isAuthExpired).toBe(false);
});

test('deleteAccount keeps the data when the server fails', async () => {
  const app = await launchSignedIn({ routes: createDeletionRoutes({ status: 503 }) });
  const expectedValues = new Map(app.services.storage.values);

  await expect(app.actions.deleteAccount()).rejects.toMatchObject({ status: 503 });
  expect(app.services.storage.values).toEqual(expectedValues);
});
