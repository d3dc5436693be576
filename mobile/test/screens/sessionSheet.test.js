import { describeSteps, formatDistance, getThresholds } from '@tercet/engine';
import {
  createTestState,
  getTestSession,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { flushUpdates, pressControl } from '../support/renderApp.js';
import { findSession, renderSessionSheet } from '../support/sessionFixtures.js';

const NO_THRESHOLDS = {
  runThresholdSecPerKm: null,
  ftpW: null,
  cssSecPer100m: null,
  thresholdHr: null,
};

const training = createTestState();
const firstSession = findSession(training, { date: START_DATE });
const longRide = findSession(training, { sport: 'bike', isLong: true });

function getStoredSession(store, { id }) {
  return getTestSession(store.getState().training, id);
}

describe('steps', () => {
  test('the sheet shows every step with its target', async () => {
    await renderSessionSheet(training, firstSession);
    for (const { text, targetText } of describeSteps(
      firstSession,
      getThresholds(training),
      training.profile,
    )) {
      expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
      expect(screen.getAllByText(targetText)[0]).toBeOnTheScreen();
    }
  });

  test('a zone 2 ride targets 56–76% of FTP', async () => {
    await renderSessionSheet(training, longRide);
    expect(screen.getAllByText('112–152 W')[0]).toBeOnTheScreen();
  });

  test('RPE is explained when the targets use it', async () => {
    const rpeTraining = createTestState({ profile: NO_THRESHOLDS });
    await renderSessionSheet(rpeTraining, findSession(rpeTraining, { isLong: true }));
    expect(screen.getByText(/RPE is how hard it feels/)).toBeOnTheScreen();
  });

  test('a swim shows its total distance', async () => {
    const swim = findSession(training, { sport: 'swim' });
    await renderSessionSheet(training, swim);
    expect(
      screen.getByText(formatDistance(swim.distanceM, 'swim', training.profile)),
    ).toBeOnTheScreen();
  });
});

describe('dryland', () => {
  const drylandTraining = createTestState({ profile: { equipment: { pool: false } } });
  const dryland = findSession(drylandTraining, { sport: 'dryland' });

  test('the sheet says what the session replaces and why', async () => {
    await renderSessionSheet(drylandTraining, dryland);
    expect(screen.getByText(/^Replaces .+: you have no pool$/)).toBeOnTheScreen();
  });

  test('"Swim this in open water" turns the session into a swim', async () => {
    const { store } = await renderSessionSheet(drylandTraining, dryland);
    await pressControl('Swim this in open water');
    expect(getStoredSession(store, dryland).sport).toBe('swim');
  });

  test('a substitution has no Undo', async () => {
    await renderSessionSheet(drylandTraining, dryland);
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('actions', () => {
  test('a future session has no "Mark done"', async () => {
    await renderSessionSheet(training, longRide, { today: '2027-03-05' });
    expect(screen.getByText('Swap day')).toBeOnTheScreen();
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  test('Skip skips the session', async () => {
    const { store } = await renderSessionSheet(training, firstSession);
    await pressControl('Skip');
    expect(getStoredSession(store, firstSession).status).toBe('skipped');
  });

  test('Undo restores a skipped session', async () => {
    const { store } = await renderSessionSheet(training, firstSession);
    await pressControl('Skip');
    await pressControl('Undo');
    expect(getStoredSession(store, firstSession).status).toBe('planned');
  });

  test('the sheet says so when its session leaves the plan', async () => {
    const { store } = await renderSessionSheet(training, firstSession);
    act(() => store.getState().actions.addTimeOff({ startDate: START_DATE, endDate: START_DATE }));
    await flushUpdates();
    expect(screen.getByText('No longer in your plan')).toBeOnTheScreen();
  });
});
