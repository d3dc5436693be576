import * as NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';

import { createDeviceServices } from '../../src/services/deviceServices.js';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://api.tercet.example';

test("the reachability probe goes to Tercet's API", () => {
  createDeviceServices(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({ reachabilityUrl: `${API_URL}/health` });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, 1],
  [{ isConnected: true, isInternetReachable: null }, 1],
  [{ isConnected: true, isInternetReachable: false }, 0],
  [{ isConnected: false, isInternetReachable: null }, 0],
])('the network state %j makes %i reconnect call(s)', (networkState, expectedCallCount) => {
  const listener = jest.fn();
  createDeviceServices(API_URL).subscribeToReconnect(listener);
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;

  emitNetworkState(networkState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['active', 1],
  ['background', 0],
])('the app state %s makes %i foreground call(s)', (appState, expectedCallCount) => {
  const listener = jest.fn();
  createDeviceServices(API_URL).subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('subscribeToUrls passes the launch URL and then each later URL', async () => {
  const listener = jest.fn();
  const launchUrlPromise = Promise.resolve('tercet://launch');
  Linking.getInitialURL.mockReturnValue(launchUrlPromise);
  createDeviceServices(API_URL).subscribeToUrls(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  await launchUrlPromise;
  emitUrl({ url: 'tercet://later' });

  expect(listener.mock.calls).toEqual([['tercet://launch'], ['tercet://later']]);
});
