import { createTestState } from '@tercet/engine/test/support/fixtures.js';

import {
  flushPromises,
  launchSignedIn,
  launchStore,
  logTodaysSession,
} from '../support/launchStore.js';

const MANIFEST_KEY = 'tercet:account-1:manifest';

async function listWrittenKeys({ storage }, callback) {
  const setItemSpy = jest.spyOn(storage, 'setItem');
  await callback();
  await flushPromises();
  return setItemSpy.mock.calls.map(([key]) => key);
}

async function launchWithFailedWrite() {
  const app = await launchSignedIn();
  const setItemSpy = jest.spyOn(app.services.storage, 'setItem');
  setItemSpy.mockRejectedValue(new Error('SQLITE_FULL'));
  app.services.reportError.mockImplementation(() => {});
  logTodaysSession(app);
  await flushPromises();
  return { ...app, setItemSpy };
}

test("logging a session writes that year's logs and then the manifest", async () => {
  const app = await launchSignedIn();

  const keys = await listWrittenKeys(app.services, () => logTodaysSession(app));

  expect(keys).toEqual([expect.stringContaining(':logs:2027:'), MANIFEST_KEY]);
});

test("a replan does not write a past year's weeks", async () => {
  jest.setSystemTime(new Date('2028-01-12T09:00'));
  const training = createTestState({ race: { date: '2028-02-20' } });
  const { actions, services } = await launchSignedIn({ training });

  const keys = await listWrittenKeys(services, () => actions.updateProfile({ restDay: 3 }));

  expect(keys).toEqual([expect.stringContaining(':weeks:2028:'), MANIFEST_KEY]);
});

test('a launch that changes nothing writes nothing', async () => {
  const { services } = await launchSignedIn();

  expect(await listWrittenKeys(services, () => launchStore(services))).toEqual([]);
});

test('a write removes the keys that it replaces', async () => {
  const { actions, services } = await launchSignedIn();
  const expectedKeyCount = services.storage.values.size;

  actions.updateProfile({ restDay: 3 });
  await flushPromises();

  expect(services.storage.values.size).toBe(expectedKeyCount);
});

test('a failed write sets hasStorageError and keeps the change in memory', async () => {
  const { getState } = await launchWithFailedWrite();

  expect(getState().hasStorageError).toBe(true);
  expect(getState().training.logs).toHaveLength(1);
});

test.each([
  ['within two seconds', () => jest.advanceTimersByTimeAsync(2000)],
  ['by retryStorage', (actions) => actions.retryStorage()],
])('a failed write is retried %s', async (description, triggerRetry) => {
  const { getState, actions, services, setItemSpy } = await launchWithFailedWrite();
  setItemSpy.mockRestore();

  await triggerRetry(actions);

  expect(getState().hasStorageError).toBe(false);
  expect((await launchStore(services)).getState().training.logs).toHaveLength(1);
});

test('signOut is refused while a change exists only in memory', async () => {
  const { getState, actions } = await launchWithFailedWrite();

  await expect(actions.signOut()).rejects.toMatchObject({ code: 'storageError' });
  expect(getState().training.logs).toHaveLength(1);
});
