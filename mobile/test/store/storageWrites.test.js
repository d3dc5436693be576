import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';

import {
  createChangesReply,
  flushPromises,
  launchSignedIn,
  launchStore,
  logTodaysSession,
} from '../support/launchStore.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const LOGS_KEY = 'tercet:account-1:logs:2027';

/** Its weeks are stored under two keys. */
function createTwoYearState() {
  return createTestState({ race: { date: '2028-02-20' } });
}

/** Resolves `{ key, values }` for each write that callback causes; values is storage just after it. */
async function recordWrites({ storage }, callback) {
  const writes = [];
  for (const methodName of ['setItem', 'removeItem']) {
    const method = storage[methodName];
    storage[methodName] = async (key, value) => {
      await method(key, value);
      writes.push({ key, values: new Map(storage.values) });
    };
  }
  callback();
  await flushPromises();
  return writes;
}

/** Resolves the training state that a launch finds after a crash at each of the writes. */
async function listTrainingAfterCrashes(services, callback) {
  const trainingStates = [];
  for (const { values } of await recordWrites(services, callback)) {
    const { getState } = await launchStore({ ...services, storage: createMemoryStorage(values) });
    trainingStates.push(getState().training);
  }
  return trainingStates;
}

async function launchWithFailedWrite() {
  const app = await launchSignedIn();
  const setItemSpy = jest.spyOn(app.services.storage, 'setItem');
  setItemSpy.mockRejectedValue(new Error('SQLITE_FULL'));
  logTodaysSession(app);
  await flushPromises();
  return { ...app, setItemSpy };
}

test('logging a session writes one key', async () => {
  const app = await launchSignedIn();

  const writes = await recordWrites(app.services, () => logTodaysSession(app));

  expect(writes.map(({ key }) => key)).toEqual([LOGS_KEY]);
});

test('a value holds the format version, the record and its retry entry', async () => {
  const app = await launchSignedIn();

  logTodaysSession(app);
  await flushPromises();

  const [log] = app.getState().training.logs;
  expect(JSON.parse(app.services.storage.values.get(LOGS_KEY))).toEqual({
    formatVersion: 1,
    data: { records: [log], pendingIds: [log.id] },
  });
});

test("a replan does not write a past year's weeks", async () => {
  jest.setSystemTime(new Date('2028-01-12T09:00'));
  const { actions, services } = await launchSignedIn({ training: createTwoYearState() });

  const writes = await recordWrites(services, () => actions.updateProfile({ restDay: 3 }));

  expect(writes.map(({ key }) => key)).toEqual([
    expect.stringContaining(':weeks:2028:'),
    'tercet:account-1:plan',
    expect.stringContaining(':weeks:2028:'),
  ]);
});

test('a crash at any write of a replan leaves the whole old plan or the whole new one', async () => {
  const training = createTwoYearState();
  const { getState, actions, services } = await launchSignedIn({ training });

  const trainingStates = await listTrainingAfterCrashes(services, () =>
    actions.updateProfile({ restDay: 3 }),
  );

  expect(uniqWith(trainingStates, isEqual)).toEqual([training, getState().training]);
});

test('the next launch removes the weeks that a crashed replan left behind', async () => {
  const { actions, services } = await launchSignedIn();
  const expectedValues = new Map(services.storage.values);
  const [{ values }] = await recordWrites(services, () => actions.updateProfile({ restDay: 3 }));

  await launchStore({ ...services, storage: createMemoryStorage(values) });

  expect(values).toEqual(expectedValues);
});

test("a crash while a log's date moves to another year neither loses nor duplicates it", async () => {
  jest.setSystemTime(new Date('2028-01-02T09:00'));
  const { actions, services } = await launchSignedIn({ training: createTwoYearState() });
  actions.addUnplannedLog({ date: '2028-01-01', sport: 'run', actualDurationMin: 30 });
  await actions.stop();
  const app = await launchStore(services);
  const [{ id: logId }] = app.getState().training.logs;

  const trainingStates = await listTrainingAfterCrashes(services, () =>
    app.actions.updateLog({ logId, date: '2027-12-31' }),
  );

  expect(trainingStates).toMatchObject([{ logs: [{ id: logId, date: '2027-12-31' }] }]);
});

test('the cursor is written after the records that it covers', async () => {
  const { getState, actions, services, api } = await launchSignedIn();
  const { injuries } = actions.previewCommand('addInjury', { sport: 'run', severity: 'mild' });
  api.routes['GET /changes'] = createChangesReply(getState().training, { injuries, cursor: '1' });

  const [firstWrite, secondWrite] = await recordWrites(services, actions.syncNow);

  expect(firstWrite.key).toBe('tercet:account-1:injuries:2027');
  expect(secondWrite.key).toBe('tercet:account-1:sync');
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
  expect(services.storage.values.has(LOGS_KEY)).toBe(true);
});

test('signOut is refused while a change exists only in memory', async () => {
  const { getState, actions } = await launchWithFailedWrite();

  await expect(actions.signOut()).rejects.toMatchObject({ code: 'storageError' });
  expect(getState().training.logs).toHaveLength(1);
});
