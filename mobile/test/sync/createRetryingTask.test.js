import { createRetryingTask } from '../../src/sync/createRetryingTask.js';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createFailingTask() {
  const runAttempt = jest.fn().mockRejectedValue(new Error('Network Error'));
  return { runAttempt, task: createRetryingTask(runAttempt, jest.fn()) };
}

async function measureRetryDelayMs() {
  const startMs = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startMs;
}

test.each([
  [1, 2000],
  [2, 4000],
  [8, 256_000],
  [20, 300_000],
])('after %i failures, the retry waits 75 to 100%% of %i ms', async (failureCount, maxDelayMs) => {
  const { task } = createFailingTask();
  for (let attemptIndex = 0; attemptIndex < failureCount; attemptIndex += 1)
    await task.requestAttempt();

  const delayMs = await measureRetryDelayMs();

  expect(delayMs).toBeGreaterThanOrEqual(0.75 * maxDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

test('a success resets the backoff', async () => {
  const { runAttempt, task } = createFailingTask();
  await task.requestAttempt();
  runAttempt.mockResolvedValueOnce();
  await task.requestAttempt();

  await task.requestAttempt();

  expect(await measureRetryDelayMs()).toBeLessThanOrEqual(2000);
});

test('requests during an attempt share one attempt after it', async () => {
  const startTimesMs = [];
  const task = createRetryingTask(() => {
    startTimesMs.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 100));
  });
  task.requestAttempt();
  await jest.advanceTimersByTimeAsync(10);

  task.requestAttempt();
  task.requestAttempt();
  await jest.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 100]);
});
