import { addInjury, addTimeOff, addTrip } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const healthyTraining = createTestState();
const injuredTraining = addInjury(
  healthyTraining,
  { sport: 'run', severity: 'severe' },
  createTestContext(),
);

const PAST_DATES = { startDate: '2027-03-01', endDate: '2027-03-02' };
const pastBreakTraining = addTimeOff(healthyTraining, PAST_DATES, createTestContext());
const tripTraining = addTrip(
  healthyTraining,
  { startDate: '2027-03-01', endDate: '2027-03-09', missingEquipment: ['pool', 'gym'] },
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
  await pressControl('Illness', 'radio');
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

test('an injury can be backdated', async () => {
  await openInjuryScreen(injuredTraining);
  await pressControl(/^Edit Severe run niggle/);
  await enterText('Started on', '2027-03-02');
  await pressControl('Save');
  expect(screen.getByText('Since 2 March')).toBeOnTheScreen();
});

test('a resolvedDate before startDate gets a message', async () => {
  await openInjuryScreen(injuredTraining);
  await pressControl(/^Edit Severe run niggle/);
  await pressControl('It has healed', 'switch');
  await enterText('Resolved on', '2027-02-27');
  await pressControl('Save');
  expect(screen.getByText('It can’t be resolved before it started.')).toBeOnTheScreen();
});

describe.each([
  ['Severe run niggle', injuredTraining],
  ['Break', pastBreakTraining],
  ['No pool or gym', tripTraining],
])('the card "%s"', (title, training) => {
  beforeEach(async () => {
    await openInjuryScreen(training);
    await pressControl(new RegExp(`^Delete ${title}`));
  });

  test('is removed by Delete', () => {
    expect(screen.queryByText(title)).toBeNull();
  });

  test('is restored by Undo', async () => {
    await pressControl('Undo the deletion');
    expect(screen.getByText(title)).toBeOnTheScreen();
  });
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
  expect(screen.getByText('Now · 1 Mar – 5 Mar')).toBeOnTheScreen();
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

test('time off without a cause gets a message', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add time off');
  await pressControl('Save');
  expect(screen.getByText('Choose illness or a break.')).toBeOnTheScreen();
});

test('a past break can be corrected to illness', async () => {
  const store = await openInjuryScreen(pastBreakTraining);
  await pressControl('Edit Break, 1 Mar – 2 Mar');
  await pressControl('Illness', 'radio');
  await pressControl('Save');
  expect(store.getState().training.adjustments).toMatchObject([{ cause: 'illness' }]);
});

test('a trip lacks the equipment that is not switched on', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add a trip');
  await pressControl('Pool', 'switch');
  await pressControl('Gym', 'switch');
  await pressControl('Save');
  expect(screen.getByText('No open water, bike or indoor trainer')).toBeOnTheScreen();
});

test('Edit changes the equipment of a trip', async () => {
  await openInjuryScreen(tripTraining);
  await pressControl(/^Edit No pool or gym/);
  await pressControl('Pool', 'switch');
  await pressControl('Save');
  expect(screen.getByText('No gym')).toBeOnTheScreen();
});

test('an outage offers only owned equipment', async () => {
  await openInjuryScreen(createTestState({ profile: { equipment: { gym: false } } }));
  await pressControl('Add an outage');
  expect(screen.getByRole('switch', { name: 'Bike' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Gym' })).toBeNull();
});

test('an outage with no missing equipment gets a message', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add an outage');
  await pressControl('Pool', 'switch');
  await pressControl('Save');
  expect(screen.getByText(/^Switch off what you can’t use/)).toBeOnTheScreen();
});

test('an outage of the pool asks about the band', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add an outage');
  await pressControl('Resistance band', 'switch');
  await pressControl('Save');
  expect(screen.getByText('No pool or resistance band')).toBeOnTheScreen();
});

test('an outage that leaves the pool and the gym does not ask about the band', async () => {
  await openInjuryScreen(healthyTraining);
  await pressControl('Add an outage');
  await pressControl('Pool', 'switch');
  expect(screen.queryByRole('switch', { name: 'Resistance band' })).toBeNull();
});
