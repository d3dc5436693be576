import { addInjury } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';

import { emitEvent, launchStore } from '../support/launchStore.js';
import { storeSignedInAccount } from '../support/storedAccount.js';
import { stubApi } from '../support/stubApi.js';
import { createDeletionRoutes } from '../support/syncRoutes.js';
import { createTestServices } from '../support/testServices.js';

const TRUNCATED_TEXT = '{"formatVersion":2,"data":[{"id';

function findKey(values, type) {
  return [...values.keys()].find((key) => key.startsWith(`tercet:account-1:${type}`));
}

function replaceText(values, type, searchText, replacement) {
  const key = findKey(values, type);
  values.set(key, values.get(key).replaceAll(searchText, replacement));
}

const DAMAGE_FUNCTIONS = {
  'truncated JSON': (values) => values.set(findKey(values, 'injuries'), TRUNCATED_TEXT),
  'a null record': (values) => replaceText(values, 'injuries', '"data":[', '"data":[null,'),
  'a newer format version': (values) =>
    replaceText(values, 'manifest', '"formatVersion":2', '"formatVersion":3'),
  'a profile without restDay': (values) => replaceText(values, 'manifest', '"restDay":5,', ''),
  'a missing weeks key': (values) => values.delete(findKey(values, 'weeks')),
  'a missing collection key': (values) => values.delete(findKey(values, 'injuries')),
  'a missing manifest key': (values) => values.delete(findKey(values, 'manifest')),
  'a damaged account key': (values) => values.set('tercet:account', TRUNCATED_TEXT),
};

async function createSignedInServices(routes) {
  stubApi(routes);
  const services = createTestServices({ reportError: jest.fn() });
  const injury = { sport: 'run', severity: 'mild' };
  const training = addInjury(createTestState(), injury, createTestContext());
  await storeSignedInAccount(services, { training });
  return services;
}

async function createDamagedServices(damageName, routes) {
  const services = await createSignedInServices(routes);
  DAMAGE_FUNCTIONS[damageName](services.storage.values);
  return services;
}

describe.each(Object.keys(DAMAGE_FUNCTIONS))('storage with %s', (damageName) => {
  test('is reported as unreadable', async () => {
    const { getState } = await launchStore(await createDamagedServices(damageName));

    expect(getState().status).toBe('unreadable');
  });

  test('is not overwritten', async () => {
    const services = await createDamagedServices(damageName);
    const expectedValues = new Map(services.storage.values);

    const { actions } = await launchStore(services);
    actions.dismissNotice('notice-1');
    await emitEvent(services.subscribeToForeground);
    await actions.retryStorage();

    expect(services.storage.values).toEqual(expectedValues);
  });
});

test('weeks that the engine cannot extend are reported as unreadable', async () => {
  const services = await createSignedInServices();
  replaceText(services.storage.values, 'weeks', '"sessions":[', '"sessions":[null,');
  jest.setSystemTime(new Date('2027-09-01T09:00'));

  const { getState } = await launchStore(services);

  expect(getState().status).toBe('unreadable');
});

test('retryStorage opens the plan after a failed read', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  const { getState, actions } = await launchStore(services);
  expect(getState().status).toBe('unreadable');

  await actions.retryStorage();

  expect(getState().status).toBe('ready');
});

test('restoreFromServer keeps the unreadable text under another key', async () => {
  const services = await createDamagedServices('truncated JSON');
  const damagedKey = findKey(services.storage.values, 'injuries');
  const { actions } = await launchStore({ ...services, createId: () => 'archive-1' });

  await actions.restoreFromServer();

  expect(services.storage.values.get(`unreadable:archive-1:${damagedKey}`)).toBe(TRUNCATED_TEXT);
});

test('an offline restoreFromServer waits for the server and does not lead to onboarding', async () => {
  const { getState, actions } = await launchStore(
    await createDamagedServices('a newer format version'),
  );

  await actions.restoreFromServer();

  expect(getState()).toMatchObject({ status: 'restoring', sync: { errorCode: 'offline' } });
});

test('restoreFromServer leads to sign-in when the account key is damaged', async () => {
  const { getState, actions } = await launchStore(
    await createDamagedServices('a damaged account key'),
  );

  await actions.restoreFromServer();

  expect(getState().status).toBe('signedOut');
});

test('deleteAccount removes the archived values too', async () => {
  const routes = createDeletionRoutes({ status: 204 });
  const services = await createDamagedServices('truncated JSON', routes);
  const { actions } = await launchStore(services);
  await actions.restoreFromServer();

  await actions.deleteAccount();

  expect(services.storage.values.size).toBe(0);
});
