import {
  addDays,
  addInjury,
  addUnplannedLog,
  easeSession,
  formatDuration,
  formatShortDate,
  getUpNext,
  moveSession,
  shortenSession,
  skipSession,
} from '@tercet/engine';
import {
  createTestContext,
  createTestState,
  listTestSessions,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { RefreshControl } from 'react-native';

import { flushUpdates, pressControl, renderApp } from '../support/renderApp.js';
import { findSession, logTestSession } from '../support/sessionFixtures.js';

const REST_DATE = '2027-03-05';

const training = createTestState();
const [firstSession] = listTestSessions(training);
const longRide = findSession(training, { sport: 'bike', isLong: true });
const longRun = findSession(training, { sport: 'run', isLong: true });

function getCard({ title }) {
  return screen.getAllByRole('button', { name: title })[0];
}

function queryRow({ title, date }) {
  return screen.queryByLabelText(new RegExp(`^${escapeRegExp(title)}, ${formatShortDate(date)}`));
}

describe('the week', () => {
  test('Today shows the week number and phase', async () => {
    await renderApp({ training, today: '2027-04-26' });
    expect(screen.getByText('Week 9 of 16')).toBeOnTheScreen();
    expect(screen.getByText('Build')).toBeOnTheScreen();
  });

  test('Today counts the days to the race', async () => {
    await renderApp({ training });
    expect(screen.getByText('111 days to your race')).toBeOnTheScreen();
  });

  test('a fitness plan has no countdown', async () => {
    await renderApp({ training: createTestState({ race: { distance: 'fitness', date: null } }) });
    expect(screen.queryByText(/to your race/)).toBeNull();
  });

  test('Today counts the finished sessions of the week', async () => {
    await renderApp({ training: logTestSession(training, firstSession) });
    expect(screen.getByText('1 of 9 sessions done')).toBeOnTheScreen();
  });

  test('a date in 2099 asks for a check of the phone’s date', async () => {
    await renderApp({ training, today: '2099-03-01' });
    expect(screen.getByText('Check your phone’s date')).toBeOnTheScreen();
  });

  test('a plan that was built under a later date can start today', async () => {
    await renderApp({ training, today: '2027-02-22' });
    await pressControl('Start my plan today');
    expect(screen.getByText(/Week 1 of 17/)).toBeOnTheScreen();
  });

  test('the date changes at local midnight', async () => {
    await renderApp({ training });
    expect(screen.getByText('Monday 1 March')).toBeOnTheScreen();
    jest.setSystemTime(new Date(`${START_DATE}T23:59:30`));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByText('Tuesday 2 March')).toBeOnTheScreen();
  });
});

describe('session cards', () => {
  test('a planned card shows its duration and zone', async () => {
    await renderApp({ training, today: longRide.date });
    const expectedText = `${formatDuration(longRide.durationMin)} · Zone 2`;
    expect(getCard(longRide)).toHaveTextContent(expectedText, { exact: false });
  });

  test('a finished card shows the actual metrics', async () => {
    const fields = { actualDurationMin: 52, distanceM: 10_000 };
    await renderApp({ training: logTestSession(training, longRun, fields), today: longRun.date });
    expect(getCard(longRun)).toHaveTextContent(/Done.*52 min · 10 km · 5:12\/km/);
  });

  test('an eased card gives its reason', async () => {
    const today = addDays(START_DATE, 1);
    await renderApp({ training: logTestSession(training, firstSession, { rough: true }), today });
    const session = findSession(training, { date: today });
    expect(getCard(session)).toHaveTextContent(/Eased.*min, was \d+: Monday was rough/);
  });

  test('a skipped card does not repeat its badge as a reason', async () => {
    await renderApp({
      training: skipSession(training, { sessionId: firstSession.id }, createTestContext()),
    });
    expect(screen.getAllByText(/skipped/i)).toHaveLength(1);
  });

  test('a removed session gives its reason', async () => {
    const injury = { sport: 'run', severity: 'severe' };
    const injuredTraining = addInjury(training, injury, createTestContext(longRun.date));
    await renderApp({ training: injuredTraining, today: longRun.date });
    expect(screen.getByText('Removed')).toBeOnTheScreen();
    expect(screen.getByText(/^Removed because of .*run/)).toBeOnTheScreen();
  });
});

describe('other days', () => {
  test('Up next lists the next five sessions', async () => {
    await renderApp({ training });
    const rows = getUpNext(training, createTestContext()).map(queryRow).filter(Boolean);
    expect(rows).toHaveLength(5);
  });

  test('Up next omits a skipped session', async () => {
    const context = createTestContext();
    const [nextSession] = getUpNext(training, context);
    await renderApp({ training: skipSession(training, { sessionId: nextSession.id }, context) });
    expect(queryRow(nextSession)).toBeNull();
  });

  test('a row of Up next gives only the last of two reasons', async () => {
    const context = createTestContext();
    const [nextSession] = getUpNext(training, context);
    const input = { sessionId: nextSession.id };
    await renderApp({
      training: shortenSession(easeSession(training, input, context), input, context),
    });
    expect(screen.getByText(/you asked for/)).toHaveTextContent(/a shorter session$/);
  });

  test('Today marks yesterday’s unlogged session', async () => {
    await renderApp({ training, today: addDays(START_DATE, 1) });
    expect(queryRow(firstSession)).toHaveTextContent(/Not logged/);
  });

  test('Today lists yesterday’s finished session', async () => {
    const today = addDays(START_DATE, 1);
    await renderApp({ training: logTestSession(training, firstSession), today });
    expect(queryRow(firstSession)).toHaveTextContent(/Done/);
  });

  test('Today lists yesterday’s unplanned log', async () => {
    const log = { date: START_DATE, sport: 'bike', actualDurationMin: 20 };
    const loggedTraining = addUnplannedLog(training, log, createTestContext());
    await renderApp({ training: loggedTraining, today: addDays(START_DATE, 1) });
    expect(queryRow({ title: 'Unplanned ride', date: START_DATE })).toBeOnTheScreen();
  });

  test('the week strip marks an unlogged session only before today', async () => {
    await renderApp({ training, today: longRun.date });
    expect(screen.getByRole('button', { name: /^Saturday: Bike not logged/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Sunday: .*not logged/ })).toBeNull();
  });

  test('a day of the week strip opens its sessions', async () => {
    await renderApp({ training });
    await pressControl(/^Sunday: Run/);
    expect(screen.getByRole('heading', { name: longRun.title })).toBeOnTheScreen();
  });
});

describe('a time limit', () => {
  beforeEach(async () => {
    await renderApp({ training });
    await pressControl(/^Saturday: /);
    await pressControl('Short on time?');
    await pressControl('30 min');
  });

  test('shortens the day’s session', () => {
    expect(screen.getByText(/^30 min, was \d+: you only have 30 minutes$/)).toBeOnTheScreen();
  });

  test('is removed by Undo', async () => {
    await pressControl('Undo the time limit');
    expect(screen.queryByText(/you only have/)).toBeNull();
  });
});

describe('days without a session', () => {
  test('the rest day is named', async () => {
    await renderApp({ training, today: REST_DATE });
    expect(screen.getByRole('heading', { name: 'Rest day' })).toBeOnTheScreen();
  });

  test('a day whose session was moved names the new date', async () => {
    const move = { sessionId: longRide.id, date: '2027-03-07' };
    const movedTraining = moveSession(training, move, createTestContext());
    await renderApp({ training: movedTraining, today: longRide.date });
    expect(screen.getByText('Moved to Sunday 7 March')).toBeOnTheScreen();
    expect(screen.queryByText(/part of the plan/)).toBeNull();
  });

  test('a log on the rest day replaces the advice to rest', async () => {
    const log = { date: REST_DATE, sport: 'run', actualDurationMin: 20 };
    const loggedTraining = addUnplannedLog(training, log, createTestContext(REST_DATE));
    await renderApp({ training: loggedTraining, today: REST_DATE });
    expect(screen.queryByText(/put your feet up/)).toBeNull();
  });
});

describe('actions', () => {
  async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();
  }

  test('"Injury and time off" opens the Injury screen', async () => {
    await renderApp({ training });
    await pressControl('Injury and time off');
    expect(screen.getByRole('button', { name: 'Add a niggle' })).toBeOnTheScreen();
  });

  test('pull to refresh syncs', async () => {
    const { api } = await renderApp({ training });
    api.requests.length = 0;
    await pullToRefresh();
    expect(api.requests.map((request) => request.route)).toContain('GET /changes');
  });

  test('pull to refresh reads the activities', async () => {
    const { store } = await renderApp({ training });
    const refreshActivities = jest.spyOn(store.getState().actions, 'refreshActivities');
    await pullToRefresh();
    expect(refreshActivities).toHaveBeenCalledTimes(1);
  });
});
