import { getThresholds } from '@tercet/engine';
import { createTestState, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';
import { findSession, importTestActivity, logTestSession } from '../support/sessionFixtures.js';

const WEEK_3_START_DATE = '2027-03-15';
const DAY_AFTER_RACE = '2027-06-21';

const training = createTestState();

function renderFastRun() {
  const run = findSession(training, { sport: 'run', isLong: true });
  const metrics = { durationSec: 2800, distanceM: 10_000 };
  return renderApp({ training: importTestActivity(training, run, metrics), today: run.date });
}

test('a changed threshold is announced with its old and new value', async () => {
  const bikeTest = findSession(training, { testSport: 'bike' });
  const testedTraining = logTestSession(training, bikeTest, { testResult: { avgPowerW: 240 } });
  await renderApp({ training: testedTraining, today: bikeTest.date });
  expect(screen.getByText(/Now 228 W, was 200 W/)).toBeOnTheScreen();
});

test('a suggested threshold applies when it is confirmed', async () => {
  const { store } = await renderFastRun();
  await pressControl('Use 4:40/km');
  expect(getThresholds(store.getState().training).runThresholdSecPerKm).toBe(280);
});

test('an applied suggestion is replaced by a confirmation', async () => {
  await renderFastRun();
  await pressControl('Use 4:40/km');
  expect(screen.getByText('Your targets now follow 4:40/km.')).toBeOnTheScreen();
});

test('a dismissed suggestion leaves the threshold as it was', async () => {
  const { store } = await renderFastRun();
  await pressControl('Not now');
  expect(getThresholds(store.getState().training).runThresholdSecPerKm).toBe(300);
});

test('a suggested test opens the test result form', async () => {
  const longTraining = createTestState({ race: { date: '2028-02-27' } });
  const rides = listTestSessions(longTraining)
    .filter(({ sport, zone, testSport }) => sport === 'bike' && zone === 4 && !testSport)
    .slice(0, 4);
  const ratedTraining = rides.reduce(
    (state, ride) => logTestSession(state, ride, { feel: 5 }),
    longTraining,
  );
  await renderApp({ training: ratedTraining, today: rides.at(-1).date });
  await pressControl('Enter a result');
  expect(screen.getByLabelText('20-minute average power (W)')).toBeOnTheScreen();
});

test('Replan restarts this week from the offered hours', async () => {
  const { store } = await renderApp({ training, today: WEEK_3_START_DATE });
  await pressControl('Replan');
  expect(store.getState().training.plan.weeks[2].startingHours).toBe(2);
});

test('Undo after Replan restores the offer', async () => {
  await renderApp({ training, today: WEEK_3_START_DATE });
  await pressControl('Replan');
  await pressControl('Undo');
  expect(screen.getByText('Rebuild from where you are?')).toBeOnTheScreen();
});

test('a notice comes before the day’s sessions', async () => {
  await renderApp({ training, today: WEEK_3_START_DATE });
  // The week strip has the first seven buttons.
  const firstButton = screen.getAllByRole('button')[7];
  expect(firstButton).toHaveAccessibleName('Keep my plan');
});

test('a dismissed notice is hidden', async () => {
  await renderApp({ training, today: WEEK_3_START_DATE });
  await pressControl('Keep my plan');
  expect(screen.queryByText('Rebuild from where you are?')).toBeNull();
});

test('the day after the race offers the next goal', async () => {
  await renderApp({ training, today: DAY_AFTER_RACE });
  await pressControl('Choose next goal');
  expect(screen.getByRole('radio', { name: /Sprint/ })).toBeOnTheScreen();
});
