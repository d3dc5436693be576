import {
  createActivity,
  createDayState,
  DATE,
  getDaySession,
  RUN_SESSION_ID,
} from '@tercet/engine/test/activities/builders.js';
import { US_UNITS } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import SessionScreen from '../../src/screens/session/SessionScreen.js';
import { enterText, flushUpdates, pressControl, renderApp } from '../support/renderApp.js';
import { renderSessionSheet } from '../support/sessionFixtures.js';

const training = createDayState({ run: 30 });
const RECORDED_RUN = createActivity('health:a', { durationMin: 42, distanceM: 7000 });

async function renderLogForm() {
  const app = await renderSessionSheet(training, getDaySession(training));
  await pressControl('Mark done');
  return app;
}

async function renderSwimForm(initialTraining = training) {
  const app = await renderApp({ training: initialTraining, today: DATE });
  await pressControl('Log an unplanned workout');
  await pressControl('Swim', 'radio');
  return app;
}

function importRecordedRun({ store }) {
  act(() => store.getState().actions.importActivities([RECORDED_RUN]));
  return getDaySession(store.getState().training).log;
}

function getStoredLogs({ store }) {
  return store.getState().training.logs;
}

describe('a 42-minute recording of a session that was saved as 30 minutes', () => {
  test('replaces a prefilled duration, so 7 km shows 6:00/km', async () => {
    const app = await renderLogForm();
    await pressControl('Save');
    expect(importRecordedRun(app).actualDurationMin).toBe(42);
    expect(screen.getByText('6:00/km')).toBeOnTheScreen();
  });

  test('leaves a typed duration', async () => {
    const app = await renderLogForm();
    await enterText('Duration (min)', '30');
    await pressControl('Save');
    expect(importRecordedRun(app).actualDurationMin).toBe(30);
  });

  test('leaves measuredDurationMin', async () => {
    const app = await renderSessionSheet(training, getDaySession(training));
    const { navigation } = screen.UNSAFE_getByType(SessionScreen).props;
    act(() => navigation.navigate('Log', { sessionId: RUN_SESSION_ID, measuredDurationMin: 30 }));
    await flushUpdates();
    await pressControl('Save');
    expect(importRecordedRun(app).actualDurationMin).toBe(30);
  });
});

test('the duration "1h05" shows its reading and is stored as 65', async () => {
  const app = await renderLogForm();
  await enterText('Duration (min)', '1h05');
  expect(screen.getByText('Read as 65 min')).toBeOnTheScreen();
  await pressControl('Save');
  expect(getStoredLogs(app)).toMatchObject([{ actualDurationMin: 65 }]);
});

test('a swim of "1,9 km" is stored as 1900 m', async () => {
  const app = await renderSwimForm();
  await enterText('Duration (min)', '40');
  await enterText('Distance (m)', '1,9 km');
  await pressControl('Save');
  expect(getStoredLogs(app)).toMatchObject([{ distanceM: 1900 }]);
});

test.each([[['Bike']], [['Strength', 'Bike']]])(
  'choosing %p keeps a swim’s distance at 60 m',
  async (sportLabels) => {
    await renderSwimForm();
    await enterText('Distance (m)', '60');
    for (const label of sportLabels) await pressControl(label, 'radio');
    expect(screen.getByLabelText('Distance (km)')).toHaveDisplayValue('60 m');
  },
);

test('a swim of 2,000 yd is stored as 1828.8 m after choosing Run and then Swim again', async () => {
  const app = await renderSwimForm(createDayState({ run: 30 }, US_UNITS));
  await enterText('Duration (min)', '40');
  await enterText('Distance (yd)', '2,000');
  for (const label of ['Run', 'Swim']) await pressControl(label, 'radio');
  await pressControl('Save');
  expect(getStoredLogs(app)).toMatchObject([{ distanceM: 1828.8 }]);
});

describe('320 minutes for 5.2 km', () => {
  async function submitImplausibleLog() {
    const app = await renderLogForm();
    await enterText('Duration (min)', '320');
    await enterText('Distance (km)', '5.2');
    await pressControl('Save');
    return app;
  }

  test('"Correct it" saves nothing and keeps the text', async () => {
    const app = await submitImplausibleLog();
    expect(screen.getByText(/5.2 km in 5 h 20 min is unusually slow/)).toBeOnTheScreen();
    await pressControl('Correct it');
    expect(screen.getByLabelText('Duration (min)')).toHaveDisplayValue('320');
    expect(getStoredLogs(app)).toEqual([]);
  });

  test('"Save anyway" saves it', async () => {
    const app = await submitImplausibleLog();
    await pressControl('Save anyway');
    expect(getStoredLogs(app)).toMatchObject([{ actualDurationMin: 320, distanceM: 5200 }]);
  });
});

test('"Clear rating" removes a stored feel', async () => {
  const app = await renderLogForm();
  await pressControl('Hard', 'radio');
  await pressControl('Save');
  await pressControl('Edit');
  await pressControl('Clear rating');
  await pressControl('Save');
  expect(getStoredLogs(app)[0]).not.toHaveProperty('feel');
});
