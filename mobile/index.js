import { registerRootComponent } from 'expo';

import App from './App.js';
import { API_URL } from './src/config/apiUrl.js';
import { OPERATOR } from './src/config/operator.js';
import { createDeviceServices } from './src/services/deviceServices.js';
import { createHealthSource } from './src/services/health/healthSource.js';
import { createNotifier } from './src/services/notifier.js';

const services = {
  ...createDeviceServices(API_URL),
  healthSource: createHealthSource(),
  notifier: createNotifier(),
  operator: OPERATOR,
};

registerRootComponent(() => <App services={services} />);
