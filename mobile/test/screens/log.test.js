import { addDays, addUnplannedLog, getThresholds } from '@tercet/engine';
import { createDayState, getDaySession } from '@tercet/engine/test/activities/builders.js';
import {
  createTestContext,
  createTestState,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, pressControl, renderApp } from '../support/renderApp.js';
import {
  findSession,
  importTestActivity,
  logTestSession,
  renderSessionSheet,
} from '../support/sessionFixtures.js';

const training = createTestState();
const run = findSession(training, { sport: 'run', isLong: true });

async function renderLogForm(session, appOptions) {
  const app = await renderSessionSheet(training, session, appOptions);
  await pressControl('Mark done');
  return app;
}

async function renderUnplannedForm() {
  const app = await renderApp({ training, today: '2027-03-05' });
  await pressControl('Log an unplanned workout');
  return app;
}

function getStoredLogs(store) {
  return store.getState().training.logs;
}

describe('a planned session', () => {
  test('three taps from Today log it as planned', async () => {
    const { store } = await renderApp({ training, today: run.date });
    await pressControl(run.title, 'heading');
    await pressControl('Mark done');
    await pressControl('Save');
    const { log } = findSession(store.getState().training, { id: run.id });
    expect(log.actualDurationMin).toBe(run.durationMin);
  });

  test('Save returns to the sheet, which offers Share', async () => {
    await renderLogForm(run);
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  test('a sign-out while the form is open shows sign-in', async () => {
    const { store } = await renderLogForm(run);
    await act(() => store.getState().actions.signOut());
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('yesterday’s session is logged on its own date', async () => {
    const { store } = await renderLogForm(run, { today: addDays(run.date, 1) });
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ date: run.date }]);
  });

  test('a swim’s planned distance is not logged as actual', async () => {
    const { store } = await renderLogForm(findSession(training, { sport: 'swim' }));
    await pressControl('Save');
    expect(getStoredLogs(store)[0]).not.toHaveProperty('distanceM');
  });

  test('feel and Rough are stored', async () => {
    const { store } = await renderLogForm(run);
    await pressControl('Very hard', 'radio');
    await pressControl('Rough', 'switch');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ feel: 5, rough: true }]);
  });

  test('8,3 km is stored as 8,300 m', async () => {
    const { store } = await renderLogForm(run);
    await enterText('Distance (km)', '8,3');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ distanceM: 8300 }]);
  });

  test('a test result sets the threshold', async () => {
    const testTraining = createDayState({ bikeTest: 120 });
    const { store } = await renderSessionSheet(testTraining, getDaySession(testTraining, 'bike'));
    await pressControl('Mark done');
    await enterText('20-minute average power (W)', '240');
    await pressControl('Save');
    expect(getThresholds(store.getState().training).ftpW).toBe(228);
  });

  test('an edit changes one metric and keeps the others', async () => {
    const fields = { distanceM: 10_123, avgHr: 150, feel: 2 };
    const { store } = await renderSessionSheet(logTestSession(training, run, fields), run);
    await pressControl('Edit');
    await enterText('Duration (min)', '58');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ ...fields, actualDurationMin: 58 }]);
  });
});

describe('invalid input', () => {
  test.each([
    ['Duration (min)', '', 'Enter minutes, such as 45 or 1h05.'],
    ['Duration (min)', '-5', 'Enter 1 to 1440 min.'],
    ['Avg heart rate (bpm)', '900', 'Enter 30 to 230 bpm.'],
    ['Distance (km)', '430', 'That distance isn’t possible in that time. Check both.'],
  ])(
    '%s "%s" is refused with a message, and stays in its field',
    async (label, text, expectedMessage) => {
      const { store } = await renderLogForm(run);
      await enterText(label, text);
      await pressControl('Save');
      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(getStoredLogs(store)).toEqual([]);
    },
  );

  test('a refused log saves once it is corrected', async () => {
    const { store } = await renderLogForm(run);
    await enterText('Distance (km)', '430');
    await pressControl('Save');
    await enterText('Distance (km)', '8.3');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ distanceM: 8300 }]);
  });

  test('a session that left the plan meanwhile is reported on Save', async () => {
    const { store } = await renderLogForm(run);
    act(() => store.getState().actions.addTimeOff({ startDate: run.date, endDate: run.date }));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('That session is no longer in your plan.');
  });

  test('Back asks before it discards typed values', async () => {
    await renderLogForm(run);
    await enterText('Distance (km)', '10');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an unplanned workout', () => {
  test('it is stored with its sport and date', async () => {
    const { store } = await renderUnplannedForm();
    await pressControl('Swim', 'radio');
    await enterText('Date', '2027-03-04');
    await enterText('Duration (min)', '30');
    await enterText('Distance (m)', '1,500');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([
      {
        sessionId: null,
        sport: 'swim',
        date: '2027-03-04',
        actualDurationMin: 30,
        distanceM: 1500,
      },
    ]);
  });

  test('a double tap logs once', async () => {
    const { store } = await renderUnplannedForm();
    await enterText('Duration (min)', '30');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(getStoredLogs(store)).toHaveLength(1);
  });

  test('a future date is refused with a message', async () => {
    await renderUnplannedForm();
    await enterText('Date', '2027-03-06');
    await enterText('Duration (min)', '30');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/still in the future/);
  });

  test('a change of sport clears a metric that the new sport lacks', async () => {
    const input = { date: START_DATE, sport: 'run', actualDurationMin: 20, distanceM: 4000 };
    const { store } = await renderApp({
      training: addUnplannedLog(training, input, createTestContext()),
    });
    await pressControl('Unplanned run');
    await pressControl('Edit');
    await pressControl('Strength', 'radio');
    await pressControl('Save');
    expect(getStoredLogs(store)[0]).not.toHaveProperty('distanceM');
  });
});

describe('a health workout', () => {
  const healthTraining = importTestActivity(training, run, { distanceM: 9870, avgHr: 147 });

  async function renderRatingForm() {
    const app = await renderSessionSheet(healthTraining, run);
    await pressControl('Rate how it felt');
    return app;
  }

  test('the form shows its metrics', async () => {
    await renderRatingForm();
    expect(screen.getByText('9.87 km')).toBeOnTheScreen();
  });

  test('rating it passes none of its metrics to the command', async () => {
    const { store } = await renderRatingForm();
    const logSession = jest.spyOn(store.getState().actions, 'logSession');
    await pressControl('Easy', 'radio');
    await pressControl('Save');
    expect(logSession).toHaveBeenCalledWith(
      expect.objectContaining({ feel: 2, actualDurationMin: null, distanceM: null, avgHr: null }),
    );
  });

  test('a correction stores only the typed metric', async () => {
    const { store } = await renderRatingForm();
    await enterText('Distance (km)', '10');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ distanceM: 10_000, actualDurationMin: null }]);
  });

  test('its arrival while the form is open clears only the prefilled duration', async () => {
    const { store } = await renderLogForm(run);
    await pressControl('Easy', 'radio');
    act(() => store.getState().actions.importActivities(healthTraining.activities));
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ feel: 2, actualDurationMin: null }]);
  });

  test('it can be rated on a phone that lacks the recording', async () => {
    const { store } = await renderSessionSheet({ ...healthTraining, activities: [] }, run);
    await pressControl('Edit');
    await pressControl('Easy', 'radio');
    await pressControl('Save');
    expect(getStoredLogs(store)).toMatchObject([{ feel: 2, actualDurationMin: null }]);
  });
});
