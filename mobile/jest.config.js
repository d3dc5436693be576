function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    // A file such as name.ios.test.js runs only on its own platform.
    testPathIgnorePatterns: [platform === 'ios' ? '[.]android[.]test' : '[.]ios[.]test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

export default {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The time of a file's first test includes loading React Native's lazily imported modules.
  testTimeout: 60_000,
  // A worker otherwise grows past 2 GB, and then takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '500MB',
};
