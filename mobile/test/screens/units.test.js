import { getThresholds, updateProfile } from '@tercet/engine';
import {
  createTestContext,
  createTestState,
  US_UNITS,
} from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { advanceToStep, buildPlan, openProfileRow } from '../support/planForms.js';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp.js';
import { findSession, logTestSession, renderSessionSheet } from '../support/sessionFixtures.js';

const METRIC_TEXT = /\d\s?m\b|\(m\)|\bkm\b|metre/i;
const US_TEXT = /\b(yd|mi|mile|mph)\b/;

const metricTraining = createTestState();
const usTraining = createTestState({ profile: US_UNITS, race: { distance: 'half' } });

function expectOnlyUsUnits() {
  expect(screen.queryAllByText(METRIC_TEXT).map((text) => text.props.children)).toEqual([]);
  expect(screen.queryAllByText(US_TEXT)).not.toHaveLength(0);
}

function renderOnboarding(regionCode) {
  return renderApp({ services: { getRegionCode: () => regionCode } });
}

describe('onboarding', () => {
  test('region US stores miles and yards', async () => {
    const { store } = await renderOnboarding('US');

    await buildPlan();

    expect(store.getState().training.profile).toMatchObject(US_UNITS);
  });

  test.each(['Your week', 'Your plan'])('the step %p follows region US', async (title) => {
    await renderOnboarding('US');

    await advanceToStep(title);

    expectOnlyUsUnits();
  });

  test('choosing Miles converts the race legs', async () => {
    await renderOnboarding('DE');

    await pressControl('Miles', 'radio');

    expect(screen.getByText('6.2 mi')).toBeOnTheScreen();
  });

  test('a leg typed before the unit changes keeps its unit', async () => {
    await renderOnboarding('DE');
    await pressControl('Custom', 'radio');
    await enterText('Bike (km)', '40');

    await pressControl('Miles', 'radio');

    expect(screen.getByLabelText('Bike (mi)')).toHaveDisplayValue('40 km');
  });
});

describe('Profile', () => {
  test('a stored metric profile ignores region US', async () => {
    await renderApp({ training: metricTraining, services: { getRegionCode: () => 'US' } });

    await openTab('Profile');

    expect(screen.getByText('5:00/km')).toBeOnTheScreen();
  });

  test('saving Miles converts the run pace and not the swim pace', async () => {
    await openProfileRow(/^Units/);

    await pressControl('Miles', 'radio');
    await pressControl('Save');

    expect(screen.getByText('8:03/mile')).toBeOnTheScreen();
    expect(screen.getByText('1:50/100 m')).toBeOnTheScreen();
  });

  test('saving the thresholds keeps unedited paces that were typed in other units', async () => {
    const { getTraining } = await openProfileRow('Edit thresholds', { training: usTraining });

    await enterText(/FTP/, '210');
    await pressControl('Save');

    expect(getTraining().profile).toMatchObject({
      ftpW: 210,
      cssSecPer100m: 110,
      runThresholdSecPerKm: 300,
    });
  });

  test.each([/^Race/, /^Hours and ability/, 'Edit thresholds', 'Enter a test result', 'Zones'])(
    '%s has no metric text',
    async (rowName) => {
      await openProfileRow(rowName, { training: usTraining });

      expectOnlyUsUnits();
    },
  );
});

describe('sessions', () => {
  test.each(['Today', 'Profile'])('the %s tab has no metric text', async (tabName) => {
    await renderApp({ training: usTraining });

    await openTab(tabName);

    expectOnlyUsUnits();
  });

  test('an expanded week of the Plan tab has no metric text', async () => {
    await renderApp({ training: usTraining });
    await openTab('Plan');

    await pressControl('Week 1 of 16');

    expectOnlyUsUnits();
  });

  test('the race-day card has no metric text', async () => {
    await renderApp({ training: usTraining, today: usTraining.race.date });

    expectOnlyUsUnits();
  });

  test.each(['swim', 'run'])('the sheet of a planned %s has no metric text', async (sport) => {
    await renderSessionSheet(usTraining, findSession(usTraining, { sport }));

    expectOnlyUsUnits();
  });

  test('the share card of a ride has no metric text', async () => {
    const ride = findSession(usTraining, { sport: 'bike' });
    await renderSessionSheet(logTestSession(usTraining, ride, { distanceM: 20_000 }), ride);

    await pressControl('Share');

    expectOnlyUsUnits();
  });

  test.each([
    ['swim', '2,000', 'yd', '40', '2:00/100 yd'],
    ['run', '5', 'mi', '45', '9:00/mile'],
  ])(
    'a %s of %s %s in %s min reads %s',
    async (sport, distanceText, unit, durationText, paceText) => {
      await renderSessionSheet(usTraining, findSession(usTraining, { sport }));
      await pressControl('Mark done');

      await enterText('Duration (min)', durationText);
      await enterText(`Distance (${unit})`, distanceText);
      await pressControl('Save');

      expect(screen.getByText(`${distanceText} ${unit}`)).toBeOnTheScreen();
      expect(screen.getByText(paceText)).toBeOnTheScreen();
    },
  );

  test('editing a log keeps an unedited distanceM that was typed in other units', async () => {
    const swim = findSession(metricTraining, { sport: 'swim' });
    const loggedTraining = logTestSession(metricTraining, swim, { distanceM: 1500 });
    const training = updateProfile(loggedTraining, US_UNITS, createTestContext(swim.date));
    const { store } = await renderSessionSheet(training, swim);
    await pressControl('Edit');

    await enterText('Avg heart rate (bpm)', '140');
    await pressControl('Save');

    expect(store.getState().training.logs[0]).toMatchObject({ avgHr: 140, distanceM: 1500 });
  });

  test('a logged swim test in yards stores its CSS per 100 m', async () => {
    const training = createTestState({ profile: { ...US_UNITS, cssSecPer100m: null } });
    const { store } = await renderSessionSheet(
      training,
      findSession(training, { testSport: 'swim' }),
    );
    await pressControl('Mark done');

    await enterText('400 yd time', '6:30');
    await enterText('200 yd time', '3:10');
    await pressControl('Save');

    expect(getThresholds(store.getState().training).cssSecPer100m).toBe(109.36);
  });
});
