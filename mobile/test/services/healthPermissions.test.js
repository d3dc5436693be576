import { expo as appConfig } from '../../app.json';

test('Android declares only read permissions for the health store', () => {
  expect(appConfig.android.permissions.filter((name) => name.includes('.health.'))).toEqual([
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_DISTANCE',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_POWER',
  ]);
});

// The App Store refuses a HealthKit app without this text, which grants nothing by itself.
test('the iOS text for writing says that nothing is written', () => {
  const [, options] = appConfig.plugins.find(([name]) => name.endsWith('healthkit'));
  expect(options.NSHealthUpdateUsageDescription).toBe('Tercet never writes to Health.');
});
