import { addInjury, addTimeOff } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const healthyTraining = createTestState();
const injuredTraining = addInjury(
  healthyTraining,
  { sport: 'run', severity: 'severe' },
  createTestContext(),
);

async function openInjuryScreen(training) {
  const { store } = await renderApp({ training, today: '2027-03-03' });
  await pressControl('Injury and time off');
  return store;
}

async function submitInjury(note) {
  await pressControl('Add a niggle');
  await pressControl('Run', 'radio');
  await pressControl('Moderate', 'radio');
  await enterText('Note', note);
  await pressControl('Save');
}

async function submitTimeOff(startDate, endDate) {
  await pressControl('Add time off');
  await enterText('First day', startDate);
  await enterText('Last day', endDate);
  await pressControl('Save');
}

test('a saved injury is listed', async () => {
  await openInjuryScreen(healthyTraining);
  await submitInjury('Left calf');
  expect(screen.getByText('Moderate run niggle')).toBeOnTheScreen();
});

test('a note of 201 characters gets a message', async () => {
  await openInjuryScreen(healthyTraining);
  await submitInjury('a'.repeat(201));
  expect(screen.getByText('Keep the note to 200 characters.')).toBeOnTheScreen();
});

test('an injury without a sport gets a message', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add a niggle');
  await pressControl('Save');
  expect(screen.getByText('Choose the sport that it affects.')).toBeOnTheScreen();
});

test('Back asks before it discards a typed note', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add a niggle');
  await enterText('Note', 'Left calf');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Discard closes the form', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add a niggle');
  await enterText('Note', 'Left calf');
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a confirmed deletion removes the injury', async () => {
  await openInjuryScreen(injuredTraining);
  await pressControl('Delete Severe run niggle');
  await pressControl('Delete');
  expect(screen.getByText(/^No niggles/)).toBeOnTheScreen();
});

test('a severe injury suggests a clinician', async () => {
  await openInjuryScreen(injuredTraining);
  expect(screen.getByText(/Please see a physio or doctor/)).toBeOnTheScreen();
});

test('Resolved ends the injury today', async () => {
  const store = await openInjuryScreen(injuredTraining);
  await pressControl('Resolved');
  expect(store.getState().training.injuries[0].resolvedDate).toBe('2027-03-03');
});

test('Undo reopens a resolved injury', async () => {
  await openInjuryScreen(injuredTraining);
  await pressControl('Resolved');
  await pressControl('Undo');
  expect(screen.getByText('Since 1 March')).toBeOnTheScreen();
});

test('time off can be backdated', async () => {
  await openInjuryScreen(healthyTraining);
  await submitTimeOff('2027-03-01', '2027-03-05');
  expect(screen.getByText('Mon 1 Mar to Fri 5 Mar')).toBeOnTheScreen();
});

test('time off that ends before it starts gets a message', async () => {
  await openInjuryScreen(healthyTraining);
  await submitTimeOff('2027-03-05', '2027-03-04');
  expect(screen.getByText('The last day can’t be before the first day.')).toBeOnTheScreen();
});

test('a first day after the last day moves the last day', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add time off');
  await enterText('First day', '2027-04-10');
  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('2027-04-10');
});

test('End now makes yesterday the last day off', async () => {
  const period = { startDate: '2027-03-01', endDate: '2027-03-09' };
  const store = await openInjuryScreen(addTimeOff(healthyTraining, period, createTestContext()));
  await pressControl(/^End now/);
  expect(store.getState().training.adjustments[0].endDate).toBe('2027-03-02');
});
