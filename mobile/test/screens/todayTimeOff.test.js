import { addTimeOff } from '@tercet/engine';
import {
  createTestContext,
  createTestState,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const END_DATE = '2027-03-02';
const RETURN_DATE = '2027-03-03';

function renderTimeOff(cause, today) {
  const period = { cause, startDate: START_DATE, endDate: END_DATE };
  return renderApp({ training: addTimeOff(createTestState(), period, createTestContext()), today });
}

test.each([
  ['break', 'Time off'],
  ['illness', 'Rest and get well'],
])('a day of time off with cause %p has the heading %p', async (cause, name) => {
  await renderTimeOff(cause, START_DATE);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('"Change the dates" edits the period', async () => {
  const { store } = await renderTimeOff('break', START_DATE);
  await pressControl('Change the dates');
  await enterText('Last day', '2027-03-07');
  await pressControl('Save');
  expect(store.getState().training.adjustments).toMatchObject([{ endDate: '2027-03-07' }]);
});

test('"Still ill?" extends the illness to today', async () => {
  const { store } = await renderTimeOff('illness', RETURN_DATE);
  await pressControl('Still ill?');
  await pressControl('Save');
  expect(store.getState().training.adjustments).toMatchObject([
    { cause: 'illness', startDate: START_DATE, endDate: RETURN_DATE },
  ]);
});

test.each([
  ['break', RETURN_DATE],
  ['illness', END_DATE],
  ['illness', '2027-03-04'],
])('"Still ill?" is absent with cause %p on %s', async (cause, today) => {
  await renderTimeOff(cause, today);
  expect(screen.queryByRole('button', { name: 'Still ill?' })).toBeNull();
});

test.each([
  ['2027-03-16', 0],
  ['2027-03-17', 1],
])(
  'with illness until 2027-03-16, %s has %i questions about unlogged sessions',
  async (today, count) => {
    const period = { cause: 'illness', startDate: '2027-03-15', endDate: '2027-03-16' };
    await renderApp({
      training: addTimeOff(createTestState(), period, createTestContext()),
      today,
    });
    expect(screen.queryAllByRole('button', { name: 'I did them' })).toHaveLength(count);
  },
);
