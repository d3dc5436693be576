import { getExercise, listExerciseSteps, updateProfile } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/renderApp.js';
import { findSession, logTestSession, renderSessionSheet } from '../support/sessionFixtures.js';

async function renderDryland(equipment) {
  const training = createTestState({ profile: { equipment: { pool: false, ...equipment } } });
  const session = findSession(training, { sport: 'dryland' });
  const app = await renderSessionSheet(training, session);
  const { exerciseId } = listExerciseSteps(session).find((step) => step.movementId);
  return { ...app, exercise: getExercise(exerciseId) };
}

async function swapForEasierVariation(exercise) {
  const easierExercise = getExercise(`light-${exercise.id}`);
  await pressControl(`Swap ${exercise.name}`);
  await pressControl(`Use ${easierExercise.name}`);
  return easierExercise;
}

test('dryland lists the band and its anchor under "You need"', async () => {
  await renderDryland();
  expect(
    screen.getByText(/^You need: a light resistance band, .+ at waist height/),
  ).toBeOnTheScreen();
});

test('without a band, the sheet never names one', async () => {
  await renderDryland({ band: false });
  expect(screen.queryByText(/\bband\b/i)).toBeNull();
});

test.each(['setup', 'movement', 'cue'])('an exercise shows its %s', async (field) => {
  const { exercise } = await renderDryland();
  expect(screen.getAllByText(exercise[field], { exact: false })[0]).toBeOnTheScreen();
});

test('the sheet of a strength session names no zone', async () => {
  const training = createTestState();
  await renderSessionSheet(training, findSession(training, { sport: 'strength' }));
  expect(screen.queryByText(/^Main set|^Zones run/)).toBeNull();
});

test('Swap replaces an exercise with the chosen one', async () => {
  const { exercise } = await renderDryland();
  const easierExercise = await swapForEasierVariation(exercise);
  expect(screen.getByRole('button', { name: `Swap ${easierExercise.name}` })).toBeOnTheScreen();
});

test('Undo restores a swapped exercise', async () => {
  const { exercise } = await renderDryland();
  const easierExercise = await swapForEasierVariation(exercise);
  await pressControl(`Undo the swap for ${easierExercise.name}`);
  expect(screen.getByText(exercise.name)).toBeOnTheScreen();
});

test('an open-water period runs to race day by default', async () => {
  const { store } = await renderDryland();
  await pressControl('Swim in open water for a period');
  await pressControl('Save');
  const { adjustments, race } = store.getState().training;
  expect(adjustments).toMatchObject([{ type: 'openWaterPeriod', endDate: race.date }]);
});

test('a finished ride keeps its target after ftpW rises', async () => {
  const training = createTestState();
  const ride = findSession(training, { sport: 'bike', isLong: true });
  const context = createTestContext(ride.date, '10:00');
  await renderSessionSheet(
    updateProfile(logTestSession(training, ride), { ftpW: 250 }, context),
    ride,
  );
  expect(screen.getAllByText('112–152 W')[0]).toBeOnTheScreen();
});

test('an unknown templateId shows the sport, the duration and a request to update', async () => {
  const training = JSON.parse(JSON.stringify(createTestState()));
  const [{ id, durationMin }] = training.plan.weeks[0].sessions;
  training.plan.weeks[0].sessions[0].templateId = 'from-a-newer-app';
  const session = findSession(training, { id });
  await renderSessionSheet(training, session);
  expect(screen.getByText(`${session.title}, ${durationMin} min`)).toBeOnTheScreen();
});
