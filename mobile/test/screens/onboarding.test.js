import { addDays } from '@tercet/engine';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { chooseOption, pressDialogButton } from '../support/formControls.js';
import { advanceToStep, buildPlan, renderStep } from '../support/planForms.js';
import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const RUN_PACE_LABEL = 'Run threshold pace (per km)';

async function enterCustomLegs(swimText, bikeText, runText) {
  await pressControl('Custom', 'radio');
  await enterText('Swim (m)', swimText);
  await enterText('Bike (km)', bikeText);
  await enterText('Run (km)', runText);
}

describe('steps', () => {
  test('Build plan saves the answer of every step', async () => {
    const { store } = await renderApp();
    await pressControl('Sprint', 'radio');
    await pressControl('Next');
    await enterText('Race date', '2027-06-13');
    await pressControl('Next');
    await enterText('Current weekly hours', '5,5');
    await pressControl('More sessions');
    await chooseOption('Rest day', 'Friday');
    await chooseOption('Long day', 'Sunday');
    await pressControl('Next');
    await pressControl('Gym', 'switch');
    await pressControl('Next');
    await pressControl('Bike', 'radio');
    await pressControl('Next');
    await enterText(RUN_PACE_LABEL, '5:00/km');
    await pressControl('Build plan');

    expect(store.getState().training).toMatchObject({
      race: { distance: 'sprint', date: '2027-06-13' },
      profile: {
        currentWeeklyHours: 5.5,
        sessionsPerWeek: 7,
        restDay: 5,
        longDay: 0,
        equipment: { pool: true, gym: true },
        limiter: 'bike',
        runThresholdSecPerKm: 300,
        ftpW: null,
      },
    });
  });

  test('Fitness has no race date step', async () => {
    await renderApp();
    await pressControl('Fitness', 'radio');
    await pressControl('Next');
    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Your week')).toBeOnTheScreen();
  });

  test('choosing Fitness changes the step count at once', async () => {
    await renderApp();
    await pressControl('Fitness', 'radio');
    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('Fitness saves a race with no date', async () => {
    const { store } = await renderApp();
    await pressControl('Fitness', 'radio');
    await buildPlan();
    expect(store.getState().training.race).toMatchObject({ distance: 'fitness', date: null });
  });

  test('Back keeps text that is not valid yet', async () => {
    await renderStep('Your thresholds');
    await enterText(RUN_PACE_LABEL, '5:');
    await pressControl('Back');
    await pressControl('Next');
    expect(screen.getByLabelText(RUN_PACE_LABEL)).toHaveDisplayValue('5:');
  });

  if (Platform.OS === 'android') {
    test('the hardware back button opens the previous step', async () => {
      await renderStep('Your week');
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
    });
  }

  test('the first step can sign out', async () => {
    await renderApp();
    await pressControl('Sign out');
    await pressDialogButton('Sign out?', 'Sign out');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('the first step can delete the account', async () => {
    const deleteAccount = jest.fn(() => ({ status: 204 }));
    await renderApp({ routes: { 'GET /health': {}, 'DELETE /account': deleteAccount } });
    await pressControl('Delete account');
    await pressControl('Delete');
    expect(deleteAccount).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('custom legs accept a decimal comma and a unit', async () => {
    const { store } = await renderApp();
    await enterCustomLegs('1,000', '30 km', '7,5');
    await buildPlan();
    const expectedLegs = { customSwimM: 1000, customBikeKm: 30, customRunKm: 7.5 };
    expect(store.getState().training.race).toMatchObject(expectedLegs);
  });

  test('a zero-length leg is refused', async () => {
    await renderApp();
    await enterCustomLegs('750', '0', '5');
    await pressControl('Next');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 360 km.');
  });

  test('a standard distance ignores the custom legs typed before', async () => {
    const { store } = await renderApp();
    await enterCustomLegs('750', '0', '');
    await pressControl('Sprint', 'radio');
    await buildPlan();
    expect(store.getState().training.race).toMatchObject({ distance: 'sprint', customSwimM: null });
  });

  test.each([41, 365])('a race %i days away is refused', async (dayCount) => {
    await renderStep('When’s your race?');
    await enterText('Race date', addDays(START_DATE, dayCount));
    await pressControl('Next');
    expect(screen.getByRole('alert')).toHaveTextContent(/12 April 2027 to 28 February 2028/);
  });

  test('the default weekly hours follow the goal', async () => {
    await renderApp();
    await pressControl('Full', 'radio');
    await advanceToStep('Your week');
    expect(screen.getByLabelText('Current weekly hours')).toHaveProp('placeholder', '7');
  });

  test('the session count stops at four', async () => {
    await renderStep('Your week');
    await pressControl('Fewer sessions');
    await pressControl('Fewer sessions');
    expect(screen.getByLabelText('4 sessions a week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fewer sessions' })).toBeDisabled();
  });

  test('the same rest day and long day are refused', async () => {
    await renderStep('Your week');
    await chooseOption('Rest day', 'Saturday');
    await pressControl('Next');
    expect(screen.getByRole('alert')).toHaveTextContent(/rest day can’t be your long day/);
  });

  test('invalid hours and equal days are reported together', async () => {
    await renderStep('Your week');
    await enterText('Current weekly hours', '40');
    await chooseOption('Rest day', 'Saturday');
    await pressControl('Next');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('changing the long day clears the message of the rest day', async () => {
    await renderStep('Your week');
    await chooseOption('Rest day', 'Saturday');
    await pressControl('Next');
    await chooseOption('Long day', 'Sunday');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [['Pool'], /Swims become dryland/],
    [['Bike', 'Indoor trainer'], 'Rides move to your trainer.'],
    [['Bike', 'Gym'], 'Rides move to a gym bike.'],
    [['Bike'], 'Rides become leg circuits.'],
  ])('switching %j explains the substitution', async (switchNames, expectedText) => {
    await renderStep('Your equipment');
    for (const switchName of switchNames) await pressControl(switchName, 'switch');
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test.each([
    [RUN_PACE_LABEL, '0:30', 'Enter 2:30 to 12:00 per km.'],
    ['Cycling FTP (W)', '2,500', 'Enter 40 to 600 W.'],
    ['Swim CSS (per 100 m)', '9:00', 'Enter 0:55 to 4:00 per 100 m.'],
    ['Threshold heart rate (bpm)', '60', 'Enter 100 to 210 bpm.'],
  ])('%s refuses "%s" and keeps the text', async (label, text, expectedMessage) => {
    await renderStep('Your thresholds');
    await enterText(label, text);
    await pressControl('Build plan');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });
});
