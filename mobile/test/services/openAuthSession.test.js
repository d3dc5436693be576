import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { openAuthSession } from '../../src/services/openAuthSession.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.useFakeTimers();

const REDIRECT_URL = 'tercet://strava?code=1';

async function finishSession(result, lateUrl) {
  openAuthSessionAsync.mockResolvedValue(result);
  const redirectPromise = openAuthSession('https://strava.example/oauth/authorize');
  await jest.advanceTimersByTimeAsync(100);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  if (lateUrl) emitUrl({ url: lateUrl });
  await jest.runAllTimersAsync();
  return redirectPromise;
}

test('a finished authorization resolves its redirect', async () => {
  expect(await finishSession({ type: 'success', url: REDIRECT_URL })).toBe(REDIRECT_URL);
});

test('a cancelled authorization resolves null', async () => {
  expect(await finishSession({ type: 'cancel' })).toBeNull();
});

test('a redirect that arrives just after a dismissal is used', async () => {
  expect(await finishSession({ type: 'dismiss' }, REDIRECT_URL)).toBe(REDIRECT_URL);
});

test('another link that opens the app is not a redirect', async () => {
  expect(await finishSession({ type: 'dismiss' }, 'tercet://plan')).toBeNull();
});
