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

async function sendRequest(requestText) {
  const { store } = await renderApp({ training });
  await openTab('Coach');
  await enterText('Message to the coach', requestText);
  await pressControl('Send');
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

test.each(SUPPORTED_REQUESTS)('the suggestion %p gives a proposal', async (requestText) => {
  await renderApp({ training: createTestState(), today: '2027-03-15' });
  await openTab('Coach');
  await pressControl(requestText);
  expect(screen.getByText('Proposed change')).toBeOnTheScreen();
});
