import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../support/renderApp.js';
import {
  findSession,
  importTestActivity,
  logTestSession,
  renderSessionSheet,
} from '../support/sessionFixtures.js';

const training = createTestState();
const run = findSession(training, { sport: 'run', isLong: true });
const swim = findSession(training, { sport: 'swim' });
const ride = findSession(training, { sport: 'bike', isLong: true });
const RUN_METRICS = { durationSec: 2996, distanceM: 10_000, avgHr: 151 };

async function renderShareCard(loggedTraining, session, appOptions) {
  const app = await renderSessionSheet(loggedTraining, session, appOptions);
  await pressControl('Share');
  return { ...app, card: screen.getByTestId('shareCard') };
}

test('the card shows the sport, the actual duration and the date', async () => {
  const { card } = await renderShareCard(
    logTestSession(training, ride, { actualDurationMin: 52 }),
    ride,
  );
  expect(card).toHaveTextContent(/Bike.*52 min.*Saturday 6 March 2027/);
});

test('the card shows the distance, pace and heart rate of a recording', async () => {
  const { card } = await renderShareCard(importTestActivity(training, run, RUN_METRICS), run);
  expect(card).toHaveTextContent(/10 km.*5:00\/km.*151 bpm/);
});

test('the card omits a distance that was planned but not logged', async () => {
  const { card } = await renderShareCard(logTestSession(training, swim), swim);
  expect(card).not.toHaveTextContent(/Distance|pace/);
});

test('the card credits Strava for a Strava activity', async () => {
  const { card } = await renderShareCard(
    importTestActivity(training, run, { source: 'strava' }),
    run,
  );
  expect(card).toHaveTextContent(/Powered by Strava/);
});

test('the card does not credit Strava for a health workout', async () => {
  const { card } = await renderShareCard(importTestActivity(training, run), run);
  expect(card).not.toHaveTextContent(/Strava/);
});

test('"Share image" passes the card’s native view to shareView', async () => {
  const { services } = await renderShareCard(logTestSession(training, run), run);
  await pressControl('Share image');
  const [[viewRef]] = services.shareView.mock.calls;
  expect(viewRef.current.props).toMatchObject({ testID: 'shareCard', collapsable: false });
});

test('a failure to share is reported', async () => {
  const shareView = jest.fn().mockRejectedValue(new Error('Capture failed'));
  await renderShareCard(logTestSession(training, run), run, {
    services: { shareView, reportError: jest.fn() },
  });
  await pressControl('Share image');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});

test('the screen says so when its log is deleted', async () => {
  const { store } = await renderShareCard(logTestSession(training, run), run);
  const [log] = store.getState().training.logs;
  await act(async () => store.getState().actions.deleteLog({ logId: log.id }));
  expect(screen.getByText('This log was deleted.')).toBeOnTheScreen();
});
