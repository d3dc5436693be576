import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressControl, renderApp } from '../support/renderApp.js';

const PACE_LABEL = '30-minute average pace (per km)';

async function renderTestForm() {
  const app = await renderApp({ training: createTestState() });
  await openTab('Profile');
  await pressControl('Enter a test result');
  return app;
}

test('the pace "430" shows its reading', async () => {
  await renderTestForm();
  await pressControl('Run', 'radio');
  await enterText(PACE_LABEL, '430');
  expect(screen.getByText('Read as 4:30')).toBeOnTheScreen();
});

test('Save sets the threshold of every sport that was typed', async () => {
  const { store } = await renderTestForm();
  await enterText('400 m time', '7.00');
  await enterText('200 m time', '324');
  await pressControl('Run', 'radio');
  await enterText(PACE_LABEL, '4,30');
  await pressControl('Bike', 'radio');
  await pressControl('Save');
  expect(store.getState().training.profile).toMatchObject({
    cssSecPer100m: 108,
    ftpW: 200,
    runThresholdSecPerKm: 270,
  });
});

test('Save returns to a sport whose test is invalid', async () => {
  await renderTestForm();
  await enterText('400 m time', '7:00');
  await pressControl('Run', 'radio');
  await enterText(PACE_LABEL, '4:30');
  await pressControl('Save');
  expect(screen.getByRole('radio', { name: 'Swim' })).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter minutes and seconds/);
});
