import { addDays, getThresholds, logSession } from '@tercet/engine';
import { logBaseline } from '@tercet/engine/test/plan/commands/editFixtures.js';
import {
  createTestContext,
  createTestState,
  listTestSessions,
} from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { chooseOption } from '../support/formControls.js';
import { EDIT_DATE, openProfileRow, saveReplan } from '../support/planForms.js';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp.js';

/** A very hard zone 4 run eases the threshold pace by 2%, from 5:00 to 5:06. */
function createRecalibratedOptions() {
  const state = createTestState();
  const { id, date, durationMin } = listTestSessions(state).find(
    ({ sport, zone, testSport }) => sport === 'run' && zone === 4 && !testSport,
  );
  const input = { sessionId: id, actualDurationMin: durationMin, feel: 5 };
  const training = logSession(logBaseline(state, date), input, createTestContext(date));
  return { training, today: addDays(date, 1) };
}

describe('race', () => {
  test('a later date shows the new week count before saving', async () => {
    await openProfileRow('Race');
    await enterText('Race date', '2027-07-11');
    await pressControl('Save');
    expect(screen.getByText('Week 3 of 16 becomes Week 3 of 19.')).toBeOnTheScreen();
  });

  test('Update plan saves the edit and returns to Profile', async () => {
    await openProfileRow('Race');
    await enterText('Race date', '2027-07-11');
    await saveReplan();
    expect(screen.getByText('Olympic · Sun 11 Jul 2027')).toBeOnTheScreen();
  });

  test('Cancel leaves the plan unchanged', async () => {
    const { getTraining } = await openProfileRow('Race');
    const previousTraining = getTraining();
    await enterText('Race date', '2027-07-11');
    await pressControl('Save');
    await pressControl('Cancel');
    expect(getTraining()).toBe(previousTraining);
  });

  test('the review warns when the time is too short', async () => {
    await openProfileRow('Race');
    await pressControl('Full', 'radio');
    await enterText('Race date', '2027-04-18');
    await pressControl('Save');
    expect(screen.getByText(/longest ride/)).toBeOnTheScreen();
  });

  test('a date of today is refused', async () => {
    const { getTraining } = await openProfileRow('Race');
    await enterText('Race date', EDIT_DATE);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/from 18 March 2027/);
    expect(getTraining().race.date).toBe('2027-06-20');
  });

  test('an edit that the engine refuses leaves the plan unchanged', async () => {
    const { getTraining } = await openProfileRow('Race');
    await enterText('Race date', '2027-03-18');
    await pressControl('Save');
    // After midnight the date is today.
    jest.setSystemTime(new Date('2027-03-18T00:00'));
    await pressControl('Update plan');
    expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t changed.*from 19 March 2027/);
    expect(getTraining().race.date).toBe('2027-06-20');
  });

  test('the distance can change in race week', async () => {
    const { getTraining } = await openProfileRow('Race', { today: '2027-06-17' });
    await pressControl('Sprint', 'radio');
    await saveReplan();
    expect(getTraining().race).toMatchObject({ distance: 'sprint', date: '2027-06-20' });
  });

  test('an invalid leg and an invalid date are reported together', async () => {
    await openProfileRow('Race');
    await pressControl('Custom', 'radio');
    await enterText('Swim (m)', '750');
    await enterText('Bike (km)', '20');
    await enterText('Race date', EDIT_DATE);
    await pressControl('Save');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('Fitness removes the race date', async () => {
    const { getTraining } = await openProfileRow('Race');
    await pressControl('Fitness', 'radio');
    await saveReplan();
    expect(getTraining().race).toMatchObject({ distance: 'fitness', date: null });
  });

  test.each(['2027-06-20', '2027-06-22'])('on %s the form sets the next goal', async (today) => {
    const { getTraining } = await openProfileRow('Next goal', { today });
    await pressControl('70.3', 'radio');
    await enterText('Race date', '2027-11-07');
    await saveReplan();
    expect(getTraining().plan.weeks.at(-1)).toMatchObject({ index: 36, endDate: '2027-11-07' });
  });
});

describe('profile', () => {
  test('an equipment edit says that it applies from today', async () => {
    const training = createTestState();
    const swim = listTestSessions(training, { fromDate: EDIT_DATE }).find(
      ({ sport }) => sport === 'swim',
    );
    await openProfileRow('Equipment', { training, today: swim.date });
    await pressControl('Pool', 'switch');
    await pressControl('Save');
    expect(screen.getByText(/Sessions change from today/)).toBeOnTheScreen();
  });

  test('the same rest day and long day are refused', async () => {
    const { getTraining } = await openProfileRow('Schedule');
    await chooseOption('Long day', 'Friday');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/rest day can’t be your long day/);
    expect(getTraining().profile.longDay).toBe(6);
  });

  test('a new limiter is saved', async () => {
    const { getTraining } = await openProfileRow('Limiter');
    await pressControl('Swim', 'radio');
    await saveReplan();
    expect(getTraining().profile.limiter).toBe('swim');
  });

  test('a field that changed while the form was open is kept', async () => {
    const { getTraining, actions } = await openProfileRow('Equipment');
    await act(async () => actions.updateProfile({ equipment: { gym: false } }));
    await pressControl('Pool', 'switch');
    await saveReplan();
    expect(getTraining().profile.equipment).toMatchObject({ pool: false, gym: false });
  });

  test.each(['Race', 'Hours and ability', 'Schedule'])(
    'saving %s with no edit changes nothing',
    async (rowName) => {
      const { getTraining } = await openProfileRow(rowName);
      const previousTraining = getTraining();
      await pressControl('Save');
      expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
      expect(getTraining()).toBe(previousTraining);
    },
  );

  test('Back asks before an edit is discarded', async () => {
    await openProfileRow('Hours and ability');
    await enterText('Current weekly hours', '8');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  test('a threshold is saved with no review', async () => {
    await openProfileRow('Edit thresholds');
    await enterText('Cycling FTP (W)', '215');
    await pressControl('Save');
    expect(screen.getByText('215 W')).toBeOnTheScreen();
  });

  test('an emptied threshold is removed', async () => {
    const { getTraining } = await openProfileRow('Edit thresholds');
    await enterText('Cycling FTP (W)', '');
    await pressControl('Save');
    expect(getTraining().profile.ftpW).toBeNull();
  });

  test('Profile shows a recalibrated value with the entered one', async () => {
    await renderApp(createRecalibratedOptions());
    await openTab('Profile');
    expect(screen.getByText('5:06/km')).toBeOnTheScreen();
    expect(screen.getByText('Updated from 5:00/km')).toBeOnTheScreen();
  });

  test('the form starts from the recalibrated value', async () => {
    await openProfileRow('Edit thresholds', createRecalibratedOptions());
    expect(screen.getByLabelText('Run threshold pace (per km)')).toHaveDisplayValue('5:06');
  });

  test('editing one threshold does not enter the others again', async () => {
    const { getTraining } = await openProfileRow('Edit thresholds', createRecalibratedOptions());
    await enterText('Cycling FTP (W)', '215');
    await pressControl('Save');
    expect(getTraining().profile).toMatchObject({ ftpW: 215, runThresholdSecPerKm: 300 });
  });
});

describe('test result', () => {
  test('the new threshold is shown before saving', async () => {
    await openProfileRow('Enter a test result');
    await enterText('400 m time', '7:00');
    await enterText('200 m time', '3:24');
    expect(screen.getByText('Swim CSS: 1:48/100 m')).toBeOnTheScreen();
  });

  test('a bike test sets FTP to 95% of its power', async () => {
    await openProfileRow('Enter a test result');
    await pressControl('Bike', 'radio');
    await enterText('20-minute average power (W)', '240');
    await pressControl('Save');
    expect(screen.getByText('228 W')).toBeOnTheScreen();
  });

  test('a result equal to the entered threshold undoes its recalibration', async () => {
    const { getTraining } = await openProfileRow(
      'Enter a test result',
      createRecalibratedOptions(),
    );
    await pressControl('Run', 'radio');
    await enterText('30-minute average pace (per km)', '5:00');
    await pressControl('Save');
    expect(getThresholds(getTraining()).runThresholdSecPerKm).toBe(300);
  });

  test('swapped swim times are refused', async () => {
    const { getTraining } = await openProfileRow('Enter a test result');
    await enterText('400 m time', '3:24');
    await enterText('200 m time', '7:00');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Check both times/);
    expect(getTraining().profile.cssSecPer100m).toBe(110);
  });
});
