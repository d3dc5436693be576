import { addDays, logSession } from '@tercet/engine';
import {
  CONTEXT,
  createActivity,
  createDayState,
  DATE,
  getDaySession,
  importBatch,
  listUnplannedLogs,
  RUN_SESSION_ID,
  RUN_STATE,
} from '@tercet/engine/test/activities/builders.js';
import { act, screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../support/renderApp.js';
import { renderSessionSheet } from '../support/sessionFixtures.js';

const PREVIOUS_DATE = addDays(DATE, -1);
const RUN = getDaySession(RUN_STATE);
const EARLY_RUN_STATE = importBatch(
  RUN_STATE,
  createActivity('health:a', { localDate: PREVIOUS_DATE }),
);

function getTraining({ store }) {
  return store.getState().training;
}

describe('Mark done on a 30-minute swim that was recorded as 48', () => {
  async function renderOffer() {
    const swim = createActivity('health:a', { sport: 'swim' });
    const training = importBatch(createDayState({ swim: 30 }), swim);
    const app = await renderSessionSheet(training, getDaySession(training, 'swim'));
    await pressControl('Mark done');
    return app;
  }

  test('choosing the offered log leaves one swim of 48 minutes', async () => {
    const app = await renderOffer();
    await pressControl(/^Use today’s 48 min swim/);
    await pressControl('Save');
    expect(getDaySession(getTraining(app), 'swim').log.actualDurationMin).toBe(48);
    expect(listUnplannedLogs(getTraining(app))).toEqual([]);
  });

  test('declining the offer logs a second swim', async () => {
    const app = await renderOffer();
    await pressControl('No, log it separately');
    await pressControl('Save');
    expect(getDaySession(getTraining(app), 'swim').log.actualDurationMin).toBe(30);
    expect(listUnplannedLogs(getTraining(app))).toHaveLength(1);
  });
});

describe('the linkOffered notice', () => {
  test('accepting finishes the session on the date of the log', async () => {
    const app = await renderApp({ training: EARLY_RUN_STATE, today: DATE });
    await pressControl('Yes, count it');
    expect(getDaySession(getTraining(app))).toMatchObject({ status: 'done', date: PREVIOUS_DATE });
  });

  test('names the dates of the session and of the log relative to today', async () => {
    await renderApp({ training: EARLY_RUN_STATE, today: DATE });
    expect(screen.getByRole('status')).toHaveTextContent(
      /^Was this today’s session\?Yesterday’s 48 min run/,
    );
  });

  test('its confirmation is removed at midnight', async () => {
    await renderApp({ training: EARLY_RUN_STATE, today: DATE });
    await pressControl('Yes, count it');
    expect(screen.getByText('“Easy run” is done.')).toBeOnTheScreen();
    jest.setSystemTime(new Date(`${DATE}T23:59:30`));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.queryByText('“Easy run” is done.')).toBeNull();
  });

  test('dismissing keeps the unplanned log', async () => {
    const app = await renderApp({ training: EARLY_RUN_STATE, today: DATE });
    await pressControl('No, it was extra');
    expect(screen.queryByText('Was this today’s session?')).toBeNull();
    expect(listUnplannedLogs(getTraining(app))).toHaveLength(1);
  });
});

describe('"I did this on another day"', () => {
  test('offers an unplanned log of another date', async () => {
    const app = await renderSessionSheet(EARLY_RUN_STATE, RUN);
    await pressControl('I did this on another day');
    await pressControl(/^Use yesterday’s 48 min run/);
    expect(getDaySession(getTraining(app)).log.actualDurationMin).toBe(48);
  });

  test('logs today’s session with yesterday’s date', async () => {
    const app = await renderSessionSheet(RUN_STATE, RUN);
    await pressControl('I did this on another day');
    await pressControl('Save');
    expect(getDaySession(getTraining(app))).toMatchObject({ status: 'done', date: PREVIOUS_DATE });
  });

  test('logs tomorrow’s session with today’s date', async () => {
    const app = await renderSessionSheet(RUN_STATE, RUN, { today: PREVIOUS_DATE });
    await pressControl('I did this on another day');
    await pressControl('Save');
    expect(getDaySession(getTraining(app))).toMatchObject({ status: 'done', date: PREVIOUS_DATE });
  });
});

test('a dryland session that a recorded swim completed is titled as a swim', async () => {
  const drylandState = createDayState({ swim: 30 }, { equipment: { pool: false } });
  const swim = createActivity('health:a', { sport: 'swim', durationMin: 30 });
  await renderApp({ training: importBatch(drylandState, swim), today: DATE });
  expect(screen.getByRole('heading', { name: 'Swim instead of dryland' })).toBeOnTheScreen();
});

test('Edit corrects the date of a finished session', async () => {
  const training = logSession(RUN_STATE, { sessionId: RUN_SESSION_ID }, CONTEXT);
  const app = await renderSessionSheet(training, RUN);
  await pressControl('Edit');
  await enterText('Date', PREVIOUS_DATE);
  await pressControl('Save');
  expect(getTraining(app).logs).toMatchObject([{ date: PREVIOUS_DATE, actualDurationMin: null }]);
});
