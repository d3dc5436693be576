// The app's development entry point: the real app, with fakes and stand-ins passed in.
import '@expo/metro-runtime';

import App from '@tercet/mobile/App.js';
import { OPERATOR } from '@tercet/mobile/src/config/operator.js';
import { createDeviceServices } from '@tercet/mobile/src/services/deviceServices.js';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createFakeServices } from './fakes/fakeServices.js';
import { PREVIEW_SERVICES } from './preview/previewServices.js';

const platformServices = {
  ...createDeviceServices(process.env.EXPO_PUBLIC_API_URL),
  operator: OPERATOR,
  ...(Platform.OS === 'web' && PREVIEW_SERVICES),
};
const services = { ...platformServices, ...createFakeServices(platformServices) };

// Browser tests and the debugger's console control the fakes through this global.
globalThis.tercetServices = services;

registerRootComponent(() => <App services={services} />);
