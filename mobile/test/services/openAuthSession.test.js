import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { openAuthSession, subscribeToAuthRedirects } from '../../src/services/openAuthSession.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URL = 'tercet://strava?code=1';

async function subscribeListener(initialUrl = null) {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  subscribeToAuthRedirects(listener);
  await Linking.getInitialURL();
  return listener;
}

test.each([
  [{ type: 'success', url: REDIRECT_URL }, REDIRECT_URL],
  [{ type: 'cancel' }, null],
])('openAuthSession with the result %j resolves %p', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await openAuthSession('https://strava.example/oauth/authorize')).toBe(expectedUrl);
});

test('subscribeToAuthRedirects delivers the initial URL', async () => {
  expect(await subscribeListener(REDIRECT_URL)).toHaveBeenCalledWith(REDIRECT_URL);
});

test('subscribeToAuthRedirects delivers a redirect event and no other URL', async () => {
  const listener = await subscribeListener();
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({ url: 'tercet://plan' });
  emitUrl({ url: REDIRECT_URL });
  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});
