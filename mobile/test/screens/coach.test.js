import { FIXED_STATE } from '@tercet/engine/test/adaptation/fixedPlan.js';
import {
  createTestState,
  getTestSession,
  listTestSessions,
} from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { SUPPORTED_REQUESTS } from '../../src/screens/coach/supportedRequests.js';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp.js';

const HOUR_MS = 3_600_000;

const training = createTestState({ profile: { sessionsPerWeek: 6 } });
const [todaySession] = listTestSessions(training);

async function sendMessage(messageText) {
  await enterText('Message to the coach', messageText);
  await pressControl('Send');
}

async function sendRequest(requestText) {
  const { store } = await renderApp({ training });
  await openTab('Coach');
  await sendMessage(requestText);
  return store;
}

function getTodayStatus(store) {
  return getTestSession(store.getState().training, todaySession.id).status;
}

test('a proposal shows the duration before and after', async () => {
  await sendRequest('make today easier');
  const { durationMin } = todaySession;
  const expectedLabel = `Duration: from ${durationMin} min to ${Math.round(0.75 * durationMin)} min`;
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('Confirm applies the proposal', async () => {
  const store = await sendRequest('make today easier');
  await pressControl('Confirm');
  expect(getTodayStatus(store)).toBe('eased');
});

test('Cancel discards the proposal', async () => {
  await sendRequest('skip today');
  await pressControl('Cancel');
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('Undo restores the session', async () => {
  const store = await sendRequest('skip today');
  await pressControl('Confirm');
  await pressControl('Undo');
  expect(getTodayStatus(store)).toBe('planned');
});

test('Confirm on a stale proposal says that nothing was applied', async () => {
  const store = await sendRequest('make today easier');
  act(() => store.getState().actions.shortenSession({ sessionId: todaySession.id }));
  await pressControl('Confirm');
  expect(screen.getByText(/nothing was applied/)).toBeOnTheScreen();
});

test('a pending proposal expires at local midnight', async () => {
  await sendRequest('skip today');
  jest.setSystemTime(Date.now() + 14 * HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));
  expect(screen.getByText('Expired at midnight')).toBeOnTheScreen();
});

test('unsupported text gets the list of supported requests', async () => {
  await sendRequest('what is FTP?');
  expect(screen.getByText(/what you can ask.*Shorten my long session/)).toBeOnTheScreen();
});

test('text over 500 characters gets the limit', async () => {
  await sendRequest('skip today '.repeat(50));
  expect(screen.getByText(/only read 500 characters/)).toBeOnTheScreen();
});

test('a bubble shows at most 500 characters', async () => {
  await sendRequest('a'.repeat(5000));
  expect(screen.getByText(`${'a'.repeat(497)}...`)).toBeOnTheScreen();
});

test('a move to the rest day offers the nearest valid day', async () => {
  await sendRequest('move today to Friday');
  expect(screen.getByText(/rest day.*nearest day that works is Saturday/)).toBeOnTheScreen();
});

test('the nearest valid day is a button that gives a proposal', async () => {
  await sendRequest('move today to Friday');
  await pressControl('Move today to Saturday');
  expect(screen.getByText('Proposed change')).toBeOnTheScreen();
});

test('a "Did you mean" button gives a proposal', async () => {
  await sendRequest('should I skip tomorrow?');
  await pressControl('Skip tomorrow');
  expect(screen.getByText('Proposed change')).toBeOnTheScreen();
});

test('chest pain gets medical advice and no proposal', async () => {
  const store = await sendRequest('I have chest pain, make today easier');
  expect(screen.getByText('Stop training and get medical help')).toBeOnTheScreen();
  expect(store.getState().training.proposals).toEqual([]);
});

test('pain opens the injury form with its sport, severity and note', async () => {
  const store = await sendRequest('slight knee pain');
  await pressControl('Add a niggle');
  await pressControl('Save');
  expect(store.getState().training.injuries).toMatchObject([
    { sport: 'run', severity: 'mild', note: 'slight knee pain' },
  ]);
});

test.each([
  ['I have the flu', 'Add time off for illness', { type: 'timeOff', cause: 'illness' }],
  [
    'pool closed until Friday',
    'Add an equipment outage',
    { equipment: 'pool', endDate: '2027-03-05' },
  ],
])('%p opens a prefilled form', async (messageText, label, expectedAdjustment) => {
  const store = await sendRequest(messageText);
  await pressControl(label);
  await pressControl('Save');
  expect(store.getState().training.adjustments).toMatchObject([expectedAdjustment]);
});

test('a saved form shows what it added', async () => {
  await sendRequest('I have the flu');
  await pressControl('Add time off for illness');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Edit Illness, Now/ })).toBeOnTheScreen();
});

test('a moved race opens the race form', async () => {
  await sendRequest('my race got moved');
  await pressControl('Edit your race');
  expect(screen.getByLabelText('Race date')).toBeOnTheScreen();
});

test('"cancel that" cancels the pending proposal', async () => {
  const store = await sendRequest('make today easier');
  await sendMessage('cancel that');
  expect(store.getState().training.proposals).toMatchObject([{ state: 'cancelled' }]);
});

test('"undo" undoes the applied proposal after a confirmation', async () => {
  const store = await sendRequest('skip today');
  await pressControl('Confirm');
  await sendMessage('undo');
  await pressControl('Yes, undo it');
  expect(getTodayStatus(store)).toBe('planned');
});

test('"undo" without a proposal says that there is none', async () => {
  await sendRequest('undo');
  expect(screen.getByText(/haven’t proposed anything/)).toBeOnTheScreen();
});

test('a second request in a message is reported as not handled', async () => {
  await sendRequest('skip today and make tomorrow easier');
  expect(screen.getByText(/“Skip today”. I haven’t handled the rest/)).toBeOnTheScreen();
});

test('a proposal shows the warning of a risky move', async () => {
  await sendRequest('move Saturday to Sunday');
  expect(screen.getByText(/on one day is a lot for your legs/)).toBeOnTheScreen();
});

test.each(SUPPORTED_REQUESTS)('the suggestion %p gives a proposal', async (requestText) => {
  await renderApp({ training: FIXED_STATE, today: '2027-03-03' });
  await openTab('Coach');
  await pressControl(requestText);
  expect(screen.getByText('Proposed change')).toBeOnTheScreen();
});
