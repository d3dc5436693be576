import { createTestState } from '@tercet/engine/test/support/fixtures.js';

import {
  flushPromises,
  launchSignedIn,
  launchStore,
  logTodaysSession,
} from '../support/launchStore.js';
import { createChangesReply } from '../support/syncRoutes.js';

const UNEXPECTED_ERROR = new TypeError('undefined is not a function');

async function launchWithSilentReports(options) {
  const app = await launchSignedIn(options);
  app.services.reportError.mockImplementation(() => {});
  return app;
}

test("a command's unexpected error is reported and rethrown", async () => {
  const { actions, services } = await launchWithSilentReports();
  services.createId = () => {
    throw UNEXPECTED_ERROR;
  };

  expect(() => actions.addInjury({ sport: 'run', severity: 'mild' })).toThrow(UNEXPECTED_ERROR);
  expect(services.reportError.mock.calls).toEqual([[UNEXPECTED_ERROR]]);
});

test('a refused command is not reported', async () => {
  const { actions, services } = await launchWithSilentReports();

  expect(() => actions.addInjury({ sport: 'chess' })).toThrow('sport is invalid');
  expect(services.reportError).not.toHaveBeenCalled();
});

test('an offline sync is not reported', async () => {
  const { actions, services } = await launchWithSilentReports();

  await actions.syncNow();

  expect(services.reportError).not.toHaveBeenCalled();
});

test('an unexpected error in a sync is reported', async () => {
  const training = createTestState();
  const { actions, services, api } = await launchWithSilentReports({ training });
  api.routes['GET /changes'] = createChangesReply(training, { logs: [null] });

  await actions.syncNow();

  expect(services.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('a failed write is reported', async () => {
  const app = await launchWithSilentReports();
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(UNEXPECTED_ERROR);

  logTodaysSession(app);
  await flushPromises();

  expect(app.services.reportError).toHaveBeenCalledWith(UNEXPECTED_ERROR);
});

test('an unexpected error at launch is reported', async () => {
  const { services } = await launchWithSilentReports();
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(UNEXPECTED_ERROR);

  await launchStore(services);

  expect(services.reportError).toHaveBeenCalledWith(UNEXPECTED_ERROR);
});

test('an unexpected error in signOut is reported', async () => {
  const { actions, services } = await launchWithSilentReports();
  jest.spyOn(services.storage, 'removeItem').mockRejectedValueOnce(UNEXPECTED_ERROR);

  await expect(actions.signOut()).rejects.toMatchObject({ code: 'storageError' });

  expect(services.reportError).toHaveBeenCalledWith(UNEXPECTED_ERROR);
});
