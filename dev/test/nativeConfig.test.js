// Checks the native configuration that the config plugins generate, without a native build.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: new URL('../../mobile', import.meta.url),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios } = JSON.parse(configJson);

test('HealthKit is the only iOS entitlement', () => {
  assert.deepEqual(ios.entitlements, { 'com.apple.developer.healthkit': true });
});

test('only Health and Save Image have usage descriptions on iOS', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('iOS uses the scene lifecycle', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});
