import { addMilliseconds } from '@tercet/engine';

import { NOW } from './entities.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function createTestClock() {
  let now = NOW;
  return {
    getNow: () => now,
    advanceTime(durationMs) {
      now = addMilliseconds(now, durationMs);
    },
  };
}

/** Mocks Date.now, which the rate limiters read, and returns a function that advances it. */
export function mockLimiterClock(testContext) {
  let nowMs = Date.now();
  testContext.mock.method(Date, 'now', () => nowMs);
  return (durationMs) => {
    nowMs += durationMs;
  };
}
