import { getWeekdayName, moveSession } from '@tercet/engine';
import { FIXED_STATE, summarizeSession } from '@tercet/engine/test/adaptation/fixedPlan.js';
import {
  createTestContext,
  getTestSession,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';

const SWIM_ID = '2027-03-01:swim';
const RUN_ID = '2027-03-02:run';
const LONG_RUN_ID = '2027-03-07:run';

/** Opens the sheet of sessionId from the week strip. Resolves a getter of the training state. */
async function openSheet(sessionId, { training = FIXED_STATE, today = START_DATE } = {}) {
  const { store } = await renderApp({ training, today });
  const { date, title } = getTestSession(training, sessionId, today);
  await pressControl(new RegExp(`^${getWeekdayName(date)}: `));
  await pressControl(title);
  return () => store.getState().training;
}

describe('effort', () => {
  test.each([
    ['Easier', 'run 45 easy'],
    ['Shorter', 'run 45 hard'],
  ])('%s turns a hard run of 60 minutes into %s', async (label, expectedSummary) => {
    const getTraining = await openSheet(RUN_ID);
    await pressControl(label);
    expect(summarizeSession(getTraining(), RUN_ID)).toBe(expectedSummary);
  });

  test('Harder shows the added hard minutes', async () => {
    await openSheet(RUN_ID);
    await pressControl('Harder');
    expect(screen.getByText(/^10 easy minutes are now hard/)).toBeOnTheScreen();
  });

  test('a refused Harder shows its cause', async () => {
    await openSheet(RUN_ID);
    await pressControl('Easier');
    await pressControl('Harder');
    expect(screen.getByText(/^That session was eased/)).toBeOnTheScreen();
  });

  test('Harder beside a hard day asks first', async () => {
    await openSheet('2027-03-03:bike');
    await pressControl('Harder');
    expect(screen.getByText('Make it harder anyway?')).toBeOnTheScreen();
  });

  test('a past session has no Easier', async () => {
    await openSheet(SWIM_ID, { today: '2027-03-02' });
    expect(screen.queryByText('Easier')).toBeNull();
  });
});

describe('Swap day', () => {
  async function chooseDay(sessionId, dayName) {
    const getTraining = await openSheet(sessionId);
    await pressControl('Swap day');
    await pressControl(dayName);
    return () => getTestSession(getTraining(), sessionId).date;
  }

  test('choosing a day moves the session', async () => {
    const getDate = await chooseDay(SWIM_ID, 'Sunday 7 March');
    expect(getDate()).toBe('2027-03-07');
  });

  test('Undo returns a moved session to its date', async () => {
    const getDate = await chooseDay(SWIM_ID, 'Sunday 7 March');
    await pressControl('Undo');
    expect(getDate()).toBe(START_DATE);
  });

  test('Undo to a past date shows its refusal', async () => {
    const move = { sessionId: SWIM_ID, date: '2027-03-07' };
    const training = moveSession(FIXED_STATE, move, createTestContext());
    await openSheet(SWIM_ID, { training, today: '2027-03-02' });
    await pressControl('Undo');
    expect(screen.getByText(/^Monday 1 March has passed/)).toBeOnTheScreen();
  });

  test('a move with a warning waits for confirmation', async () => {
    const getDate = await chooseDay(LONG_RUN_ID, 'Monday 8 March');
    expect(screen.getByText(/no easy day between them/)).toBeOnTheScreen();
    expect(getDate()).toBe('2027-03-07');
  });

  test('"Move it" confirms a move with a warning', async () => {
    const getDate = await chooseDay(LONG_RUN_ID, 'Monday 8 March');
    await pressControl('Move it');
    expect(getDate()).toBe('2027-03-08');
  });

  test('the rest day is not offered', async () => {
    await openSheet(SWIM_ID);
    await pressControl('Swap day');
    expect(screen.getByText('Thursday 4 March')).toBeOnTheScreen();
    expect(screen.queryByText('Friday 5 March')).toBeNull();
  });

  test('a full day names the session that would swap', async () => {
    const { title } = getTestSession(FIXED_STATE, '2027-03-04:swim');
    await openSheet(SWIM_ID);
    await pressControl('Swap day');
    expect(screen.getByText(`Swaps with ${title}`)).toBeOnTheScreen();
  });
});
