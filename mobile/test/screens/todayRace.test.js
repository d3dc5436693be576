import { addDays, addUnplannedLog } from '@tercet/engine';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp.js';

const RACE_DATE = '2027-06-20';

const training = createTestState();

function renderRaceDay(durationMinBySport = {}) {
  const loggedTraining = Object.entries(durationMinBySport).reduce(
    (state, [sport, actualDurationMin]) =>
      addUnplannedLog(
        state,
        { date: RACE_DATE, sport, actualDurationMin },
        createTestContext(RACE_DATE),
      ),
    training,
  );
  return renderApp({ training: loggedTraining, today: RACE_DATE });
}

test('race day shows each leg with its target', async () => {
  await renderRaceDay();
  // The Olympic bike leg is ridden at 82–90% of the 200 W FTP.
  for (const text of ['Swim 1,500 m', 'Bike 40 km', '164–180 W', 'Run 10 km']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a logged warm-up run leaves the targets', async () => {
  await renderRaceDay({ run: 10 });
  expect(screen.getByText('164–180 W')).toBeOnTheScreen();
});

test('"Log a leg of your race" opens the log form', async () => {
  await renderRaceDay();
  await pressControl('Log a leg of your race');
  expect(screen.getByRole('heading', { name: 'Race leg' })).toBeOnTheScreen();
});

describe('with all three legs logged', () => {
  beforeEach(() => renderRaceDay({ run: 50, bike: 75, swim: 28 }));

  test('the race is shown as finished', () => {
    expect(screen.getByRole('heading', { name: 'You did it' })).toBeOnTheScreen();
  });

  test('the logs are titled as race-day workouts, in the order of the race', () => {
    const titles = screen.getAllByText(/^Race-day /).map((text) => text.props.children);
    expect(titles).toEqual(['Race-day swim', 'Race-day ride', 'Race-day run']);
  });
});

test('the day after the race shows recovery', async () => {
  await renderApp({ training, today: addDays(RACE_DATE, 1) });
  expect(screen.getByRole('heading', { name: 'Time to recover' })).toBeOnTheScreen();
});
