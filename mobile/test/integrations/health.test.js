import {
  createActivity,
  DATE,
  getDaySession,
  RUN_STATE,
} from '@tercet/engine/test/activities/builders.js';

import { selectHealthStatus } from '../../src/store/integrations/health.js';
import { emitEvent, flushPromises, launchSignedIn, launchStore } from '../support/launchStore.js';

const RUN = createActivity('health:a');

/** `workouts` is the content of the health store. */
async function launchApp({ isConnected = true } = {}) {
  jest.setSystemTime(new Date(`${DATE}T12:00Z`));
  const app = await launchSignedIn({ training: RUN_STATE });
  const { healthSource, subscribeToForeground } = app.services;
  if (isConnected) await app.actions.connectHealth();
  return {
    ...app,
    healthSource,
    workouts: healthSource.workouts,
    enterForeground: () => emitEvent(subscribeToForeground),
  };
}

function getRunStatus({ getState }) {
  return getDaySession(getState().training).status;
}

function getLastSince({ healthSource }) {
  return healthSource.listWorkouts.mock.lastCall[0];
}

async function failRead(_since, onError) {
  onError();
  return [];
}

/** Makes the next read wait for the returned function, which takes its result. */
function deferNextRead({ healthSource }) {
  let resolveRead;
  healthSource.listWorkouts.mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  return resolveRead;
}

test('nothing is read before the athlete connects', async () => {
  const app = await launchApp({ isConnected: false });
  await app.enterForeground();
  await app.actions.refreshActivities();
  expect(app.healthSource.listWorkouts).not.toHaveBeenCalled();
});

test.each([
  ['2027-03-02', undefined, '2027-02-16'],
  ['2027-03-22', 30, '2027-02-28'],
  ['2027-05-01', undefined, '2027-02-28'],
  ['2027-05-01', 30, '2027-04-01'],
])(
  'connecting on %s with maxLookbackDayCount %s reads from %s',
  async (date, maxLookbackDayCount, expectedDate) => {
    const app = await launchApp({ isConnected: false });
    Object.assign(app.healthSource, { maxLookbackDayCount });
    jest.setSystemTime(new Date(date));
    await app.actions.connectHealth();
    expect(getLastSince(app)).toBe(`${expectedDate}T00:00:00.000Z`);
  },
);

test.each([
  ['an empty', 'granted', 'planned', async () => []],
  ['an empty', 'unknown', 'done', async () => []],
  ['a failed', 'granted', 'done', failRead],
])(
  '%s read with access %s leaves an imported run %s',
  async (_, access, expectedStatus, listWorkouts) => {
    const app = await launchApp();
    app.workouts.push(RUN);
    await app.enterForeground();
    app.healthSource.getAccess.mockResolvedValue(access);
    app.healthSource.listWorkouts.mockImplementation(listWorkouts);
    await app.enterForeground();
    expect(getRunStatus(app)).toBe(expectedStatus);
  },
);

test('a launch imports a new workout', async () => {
  const app = await launchApp();
  await app.actions.stop();
  app.workouts.push(RUN);
  expect(getRunStatus(await launchStore(app.services))).toBe('done');
});

test('a return to the foreground imports a new workout', async () => {
  const app = await launchApp();
  app.workouts.push(RUN);
  await app.enterForeground();
  expect(getRunStatus(app)).toBe('done');
});

test('pull to refresh imports a new workout', async () => {
  const app = await launchApp();
  app.workouts.push(RUN);
  await app.actions.refreshActivities();
  expect(getRunStatus(app)).toBe('done');
});

test('weeks of failed reads lose no workout', async () => {
  const app = await launchApp();
  app.workouts.push(RUN);
  for (const date of ['2027-03-20', '2027-04-10', '2027-05-01']) {
    jest.setSystemTime(new Date(date));
    app.healthSource.listWorkouts.mockImplementationOnce(failRead);
    await app.enterForeground();
  }
  await app.enterForeground();
  expect(getRunStatus(app)).toBe('done');
});

test('after an absence, a read starts 14 days before the last complete one', async () => {
  const app = await launchApp();
  app.workouts.push(RUN);
  for (const date of ['2027-03-20', '2027-06-01']) {
    jest.setSystemTime(new Date(date));
    await app.enterForeground();
  }
  expect(getLastSince(app)).toBe('2027-03-06T00:00:00.000Z');
});

test('allowing access in settings after a denial connects without another prompt', async () => {
  const app = await launchApp({ isConnected: false });
  app.healthSource.requestRead.mockResolvedValueOnce('denied');
  await app.actions.connectHealth();
  expect(selectHealthStatus(app.getState())).toBe('denied');
  await app.enterForeground();
  expect(selectHealthStatus(app.getState())).toBe('connected');
});

test('removing access in settings is noticed at the next read', async () => {
  const app = await launchApp();
  app.workouts.push(RUN);
  await app.enterForeground();
  app.healthSource.getAccess.mockResolvedValue('denied');
  await app.enterForeground();
  expect(selectHealthStatus(app.getState())).toBe('denied');
});

test('a read that ends after the athlete stopped reading is discarded', async () => {
  const app = await launchApp();
  const resolveRead = deferNextRead(app);
  const refreshPromise = app.actions.refreshHealth();
  await flushPromises();
  app.actions.disconnectHealth();
  resolveRead([RUN]);
  await refreshPromise;
  expect(getRunStatus(app)).toBe('planned');
  expect(selectHealthStatus(app.getState())).toBe('disconnected');
});

test('a read that ends after sign-out is discarded', async () => {
  const app = await launchApp();
  const resolveRead = deferNextRead(app);
  const refreshPromise = app.actions.refreshHealth();
  await flushPromises();
  await app.actions.signOut();
  resolveRead([RUN]);
  await expect(refreshPromise).resolves.toBeUndefined();
  expect(app.getState().settings.health).toBeUndefined();
});
