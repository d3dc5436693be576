import { addUnplannedLog, getToday } from '@tercet/engine';
import { createDayState, getDaySession } from '@tercet/engine/test/activities/builders.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';
import {
  findSession,
  importTestActivity,
  logTestSession,
  renderSessionSheet,
} from '../support/sessionFixtures.js';

const training = createTestState();
const run = findSession(training, { sport: 'run', isLong: true });
const loggedTraining = logTestSession(training, run, {
  actualDurationMin: 52,
  distanceM: 10_000,
  feel: 4,
});
const healthTraining = importTestActivity(training, run);
const stravaTraining = importTestActivity(training, run, { source: 'strava' });

function getRunStatus(store) {
  return getTestSession(store.getState().training, run.id).status;
}

test('a finished session shows its actual metrics and feel', async () => {
  await renderSessionSheet(loggedTraining, run);
  for (const text of ['52 min', '10 km', '5:12/km', 'Hard', 'Logged by you']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a finished test shows the threshold that it set', async () => {
  const testTraining = createDayState({ bikeTest: 120 });
  const bikeTest = getDaySession(testTraining, 'bike');
  const testResult = { avgPowerW: 240 };
  await renderSessionSheet(logTestSession(testTraining, bikeTest, { testResult }), bikeTest);
  expect(screen.getByText('228 W')).toBeOnTheScreen();
});

test('a confirmed deletion makes the session planned again', async () => {
  const { store } = await renderSessionSheet(loggedTraining, run);
  await pressControl('Delete log');
  await pressControl('Delete');
  expect(getRunStatus(store)).toBe('planned');
});

test('a cancelled deletion keeps the log', async () => {
  const { store } = await renderSessionSheet(loggedTraining, run);
  await pressControl('Delete log');
  await pressControl('Cancel');
  expect(getRunStatus(store)).toBe('done');
});

test('deleting an unplanned log returns to Today without it', async () => {
  const input = { date: START_DATE, sport: 'run', actualDurationMin: 20 };
  await renderApp({ training: addUnplannedLog(training, input, createTestContext()) });
  await pressControl('Unplanned run');
  await pressControl('Delete log');
  await pressControl('Delete');
  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(screen.queryByText('Unplanned run')).toBeNull();
});

test('a health workout names its health store', async () => {
  const { services } = await renderSessionSheet(healthTraining, run);
  expect(screen.getByText(`Recorded in ${services.healthSource.name}`)).toBeOnTheScreen();
});

test('a session that another phone’s health workout finished says that it has no recording', async () => {
  await renderSessionSheet({ ...healthTraining, activities: [] }, run);
  expect(screen.getByText('The recording isn’t on this phone')).toBeOnTheScreen();
});

test('"View on Strava" opens the activity', async () => {
  const { services } = await renderSessionSheet(stravaTraining, run);
  await pressControl('View on Strava', 'link');
  expect(services.openUrl).toHaveBeenCalledWith('https://www.strava.com/activities/1001');
});

test('a Strava link that fails to open is reported', async () => {
  const openUrl = jest.fn().mockRejectedValue(new Error('No handler for URL'));
  await renderSessionSheet(stravaTraining, run, { services: { openUrl, reportError: jest.fn() } });
  await pressControl('View on Strava', 'link');
  expect(screen.getByRole('alert')).toHaveTextContent('Strava couldn’t be opened.');
});

test('unlinking turns a matched activity into an unplanned log', async () => {
  const { store } = await renderSessionSheet(healthTraining, run);
  await pressControl('Unlink a wrong match');
  await pressControl('Unlink');
  expect(getRunStatus(store)).toBe('planned');
  expect(getToday(store.getState().training, { today: run.date }).unplannedLogs).toHaveLength(1);
});

test('an unmatched activity cannot be unlinked', async () => {
  const unmatchedTraining = importTestActivity(training, run, { durationSec: 600 });
  await renderApp({ training: unmatchedTraining, today: run.date });
  await pressControl('Unplanned run');
  expect(screen.getByText('Delete log')).toBeOnTheScreen();
  expect(screen.queryByText('Unlink a wrong match')).toBeNull();
});
