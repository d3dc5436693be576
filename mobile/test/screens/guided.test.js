import { getExercise, listGuidedSteps, startGuidedProgress } from '@tercet/engine';
import { createTestState, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';
import { logTestSession, renderSessionSheet } from '../support/sessionFixtures.js';

const TRAINING = createTestState({
  profile: { sessionsPerWeek: 5, equipment: { pool: false, gym: false } },
});
const SESSIONS = listTestSessions(TRAINING);
const DRYLAND = SESSIONS.find(({ sport }) => sport === 'dryland');
const STEPS = listGuidedSteps(DRYLAND);
const REPETITIONS_STEP = STEPS.find(({ repetitionCount }) => repetitionCount);

async function startDryland() {
  const app = await renderSessionSheet(TRAINING, DRYLAND);
  await pressControl('Start');
  return app;
}

/** Launches the app with progress stored at the start of step, and continues from Today. */
async function continueAtStep(step, earlierStepsMs = 0) {
  const { id: sessionId, date } = DRYLAND;
  const updatedAtMs = new Date(`${date}T09:00`).getTime();
  const progress = { ...startGuidedProgress([step], updatedAtMs), earlierStepsMs };
  const settings = { guidedSession: { sessionId, date, progress } };
  const app = await renderApp({ training: TRAINING, settings, today: date });
  await pressControl('Continue');
  return app;
}

function advanceClock(durationSec) {
  return act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

function getTimerLabel() {
  return screen.getByRole('timer').props['aria-label'];
}

test('a session without exercises has no Start button', async () => {
  await renderSessionSheet(
    TRAINING,
    SESSIONS.find((session) => listGuidedSteps(session).length === 0),
  );
  expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
});

test("a strength block can be started after its session's log", async () => {
  const session = SESSIONS.find(({ prescription }) => prescription.hasStrengthBlock);
  await renderSessionSheet(logTestSession(TRAINING, session), session);
  expect(screen.getByRole('button', { name: 'Start the exercises' })).toBeOnTheScreen();
});

test('the live region names the first exercise and its duration', async () => {
  await startDryland();
  const { name } = getExercise(STEPS[0].exerciseId);
  expect(
    screen.getByLabelText(`Get ready, 10 seconds. Then ${name}, 60 seconds`),
  ).toBeOnTheScreen();
});

test('the end of a countdown calls signalCountdownEnd once', async () => {
  const { services } = await startDryland();
  await advanceClock(10);
  await advanceClock(5);
  expect(services.signalCountdownEnd).toHaveBeenCalledTimes(1);
});

test('the countdown includes time in which no timer ran', async () => {
  await startDryland();
  jest.setSystemTime(Date.now() + 40_000);
  await advanceClock(0.2);
  expect(getTimerLabel()).toBe('Go, 30 seconds left');
});

test('Pause stops the countdown', async () => {
  await startDryland();
  await pressControl('Pause');
  await advanceClock(30);
  expect(getTimerLabel()).toBe('Paused, 10 seconds left');
});

test('closing guided mode pauses it', async () => {
  await startDryland();
  await pressControl('Back');
  await advanceClock(30);
  await pressControl('Continue');
  expect(getTimerLabel()).toBe('Paused, 10 seconds left');
});

test('the screen stays awake until guided mode closes', async () => {
  const { services } = await startDryland();
  const [{ value: releaseScreen }] = services.keepScreenAwake.mock.results;
  expect(releaseScreen).not.toHaveBeenCalled();
  await pressControl('Back');
  expect(releaseScreen).toHaveBeenCalled();
});

test('after a restart, Today continues at the stored step', async () => {
  await continueAtStep(REPETITIONS_STEP);
  expect(getTimerLabel()).toBe(`Go, ${REPETITIONS_STEP.repetitionCount} repetitions`);
});

test('Done after repetitions starts the rest', async () => {
  await continueAtStep(REPETITIONS_STEP);
  await pressControl('Done');
  expect(getTimerLabel()).toMatch(/^Rest/);
});

test('Skip exercise moves on to the next exercise', async () => {
  await startDryland();
  await pressControl('Skip exercise');
  expect(screen.getByRole('heading', { name: /^Exercise 2 of/ })).toBeOnTheScreen();
});

test('Swap exercise returns to guided mode paused', async () => {
  await continueAtStep(REPETITIONS_STEP);
  await pressControl('Swap exercise');
  await pressControl(`Use ${getExercise(REPETITIONS_STEP.exerciseId).name}, less tension`);
  expect(getTimerLabel()).toMatch(/^Paused/);
});

test('the log stores the measured minutes', async () => {
  const { store } = await continueAtStep(STEPS.at(-1), 27 * 60_000);
  await pressControl('Skip');
  await pressControl('Mark done');
  await pressControl('Save');
  expect(store.getState().training.logs).toMatchObject([{ actualDurationMin: 27 }]);
});
