import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath) {
  throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export default defineConfig({
  globalSetup: './support/startServers.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // A region with kilometres and metre pools.
    locale: 'en-IE',
    timezoneId: 'UTC',
    trace: 'retain-on-failure',
    launchOptions: { executablePath },
  },
});
