import { getThresholds, skipSession } from '@tercet/engine';
import { createFixedState } from '@tercet/engine/test/adaptation/fixedPlan.js';
import {
  createTestContext,
  createTestState,
  listTestSessions,
} from '@tercet/engine/test/support/fixtures.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption } from '../support/formControls.js';
import { enterText, pressControl, renderApp } from '../support/renderApp.js';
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

describe('a test that a recording finished', () => {
  async function addResult() {
    const swimTest = findSession(training, { testSport: 'swim' });
    const testedTraining = importTestActivity(training, swimTest);
    const app = await renderApp({ training: testedTraining, today: swimTest.date });
    await pressControl('Add result');
    await enterText('400 m time', '7:00');
    await enterText('200 m time', '3:20');
    await pressControl('Save');
    return app;
  }

  test('"Add result" sets the threshold', async () => {
    const { store } = await addResult();
    expect(getThresholds(store.getState().training).cssSecPer100m).toBe(110);
  });

  test('its result removes the question', async () => {
    await addResult();
    expect(screen.queryByText('How did your swim test go?')).toBeNull();
  });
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
  const ride = {
    dayIndex: 0,
    sport: 'bike',
    templateId: 'bike-threshold-repeats',
    durationMin: 60,
  };
  const rideTraining = createFixedState({ weekPattern: [ride] });
  const rides = listTestSessions(rideTraining).slice(0, 4);
  const ratedTraining = rides.reduce(
    (state, session) => logTestSession(state, session, { feel: 5 }),
    rideTraining,
  );
  await renderApp({ training: ratedTraining, today: rides.at(-1).date });
  await pressControl('Enter a result');
  expect(screen.getByLabelText('20-minute average power (W)')).toBeOnTheScreen();
});

describe('two unlogged weeks', () => {
  const unloggedSessions = listTestSessions(training, { toDate: '2027-03-14' });
  let store;

  function queryQuestion() {
    return screen.queryByText(`${unloggedSessions.length} sessions not logged, 1 Mar – 14 Mar`);
  }

  async function answerMissed() {
    await pressControl('I missed them');
    await pressControl('Mark skipped');
  }

  beforeEach(async () => {
    ({ store } = await renderApp({ training, today: WEEK_3_START_DATE }));
  });

  test('bring the question, and no replan offer before its answer', () => {
    expect(queryQuestion()).toBeOnTheScreen();
    expect(screen.queryByText('Replan')).toBeNull();
  });

  test('"I did them" logs the sessions that stay checked', async () => {
    await pressControl('I did them');
    fireEvent.press(screen.getAllByRole('checkbox')[0]);
    await pressControl('Save');
    const loggedIds = store.getState().training.logs.map((log) => log.sessionId);
    expect(new Set(loggedIds)).toEqual(new Set(unloggedSessions.slice(1).map(({ id }) => id)));
  });

  test('"I trained on my own" restarts the plan from the stated values', async () => {
    await pressControl('I trained on my own');
    await enterText('Current weekly hours', '5');
    await chooseOption('Longest swim without stopping', '1,000 m');
    await chooseOption('Longest ride', '2 h');
    await chooseOption('Longest run', '60 min');
    await pressControl('Save');
    expect(screen.getByText(/^It restarts today at about 5 hours/)).toBeOnTheScreen();
  });

  test('"I trained on my own" requires a length for each sport', async () => {
    await pressControl('I trained on my own');
    await pressControl('Save');
    expect(screen.getAllByText('Choose the nearest one.')).toHaveLength(3);
  });

  test('"I missed them" removes the question', async () => {
    await answerMissed();
    expect(queryQuestion()).toBeNull();
  });

  test('"I was ill" adds illness on the dates of the unlogged sessions', async () => {
    await pressControl('I missed them');
    await pressControl('I was ill');
    await pressControl('Save');
    expect(store.getState().training.adjustments).toMatchObject([
      { cause: 'illness', startDate: '2027-03-01', endDate: '2027-03-14' },
    ]);
  });

  test('Replan restarts this week from the offered hours', async () => {
    await answerMissed();
    await pressControl('Replan');
    expect(store.getState().training.plan.weeks[2].startingHours).toBe(2);
  });

  test('Undo after Replan restores the offer', async () => {
    await answerMissed();
    await pressControl('Replan');
    await pressControl('Undo');
    expect(screen.getByText('Rebuild from where you are?')).toBeOnTheScreen();
  });

  test('"Keep my plan" hides the offer', async () => {
    await answerMissed();
    await pressControl('Keep my plan');
    expect(screen.queryByText('Rebuild from where you are?')).toBeNull();
  });
});

test('a skipped test is announced as moved', async () => {
  const { id: sessionId, date: today } = findSession(training, (session) => session.testSport);
  const skippedTraining = skipSession(training, { sessionId }, createTestContext(today));
  await renderApp({ training: skippedTraining, today });
  expect(screen.getByText(/^Your \w+ test has moved$/)).toBeOnTheScreen();
});

test('the day after the race offers the next goal', async () => {
  await renderApp({ training, today: DAY_AFTER_RACE });
  await pressControl('Choose next goal');
  expect(screen.getByRole('radio', { name: /Sprint/ })).toBeOnTheScreen();
});
