// What Profile shows of the plan, the review of an edit, and its undo.
import { addTimeOff, getPlanWeeklyHours, skipSession } from '@tercet/engine';
import { logBaseline } from '@tercet/engine/test/plan/commands/editFixtures.js';
import { createTestContext, createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { chooseOption } from '../support/formControls.js';
import { openProfileRow, saveReplan } from '../support/planForms.js';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp.js';

// The last day of week 6, which holds its long run.
const SUNDAY = '2027-04-11';
const OPTIONS = { training: logBaseline(createTestState(), SUNDAY), today: SUNDAY };

function getReview() {
  return screen.getByLabelText('Update your plan?');
}

async function reviewSundayOff(options) {
  await openProfileRow('Schedule', options);
  await chooseOption('Rest day', 'Sunday');
  await pressControl('Save');
}

describe('hours', () => {
  test('the field starts at the hours of the current week, not the starting 6', async () => {
    await openProfileRow('Hours and ability', OPTIONS);
    const [hours, minutes = 0] = screen
      .getByLabelText('Current weekly hours')
      .props.value.split(':');
    const expectedHours = getPlanWeeklyHours(OPTIONS.training, OPTIONS);
    expect(Number(hours) + minutes / 60).toBeCloseTo(expectedHours);
    expect(expectedHours).toBeGreaterThan(6);
  });

  test('entering the starting 6 hours lowers next week to them', async () => {
    await openProfileRow('Hours and ability', OPTIONS);
    await enterText('Current weekly hours', '6');
    await pressControl('Save');
    expect(getReview()).toHaveTextContent(/Next week6 hwas \d h/);
  });

  test('Profile shows edited hours at once', async () => {
    await openProfileRow('Hours and ability', OPTIONS);
    await enterText('Current weekly hours', '4:30');
    await saveReplan();
    expect(screen.getByText(/^4 h 30 min a week · rising to/)).toBeOnTheScreen();
  });

  test('Profile promises no peak that time off has removed', async () => {
    const period = { startDate: '2027-04-12', endDate: '2027-06-06' };
    const training = addTimeOff(OPTIONS.training, period, createTestContext(SUNDAY));
    await renderApp({ ...OPTIONS, training });
    await openTab('Profile');
    expect(screen.getByText(/ a week/)).not.toHaveTextContent(/rising to/);
  });

  test('Profile shows a maxWeeklyHours that is below the current hours', async () => {
    await openProfileRow('Hours and ability', OPTIONS);
    await enterText('Most hours in a week', '5');
    await saveReplan();
    expect(screen.getByText(/Your limit: 5 h$/)).toBeOnTheScreen();
  });

  test('a maximum and an ability are saved without restating the hours', async () => {
    const { getTraining } = await openProfileRow('Hours and ability', OPTIONS);
    await enterText('Most hours in a week', '8');
    await chooseOption('Longest run', '40 min');
    await saveReplan();
    const expectedFields = { maxWeeklyHours: 8, longestRunMin: 40, currentWeeklyHours: 6 };
    expect(getTraining().profile).toMatchObject(expectedFields);
  });
});

describe('review', () => {
  test('a session with no room is listed', async () => {
    await reviewSundayOff(OPTIONS);
    expect(getReview()).toHaveTextContent(/Sessions that goSun 11 Apr: /);
  });

  test('a skip that is dropped is listed', async () => {
    const input = { sessionId: `${SUNDAY}:run` };
    const training = skipSession(OPTIONS.training, input, createTestContext(SUNDAY));
    await reviewSundayOff({ ...OPTIONS, training });
    expect(getReview()).toHaveTextContent(/Your changes that goSun 11 Apr: .*, skipped/);
  });

  test('a later race on the day before the race names the race that it replaces', async () => {
    await openProfileRow('Race', { today: '2027-06-19' });
    await enterText('Race date', '2027-11-07');
    await pressControl('Save');
    expect(getReview()).toHaveTextContent(/replaces your Olympic race on Sunday 20 June/);
  });

  test('Undo today’s edits restores a race that has passed', async () => {
    const { getTraining } = await openProfileRow('Next goal', { today: '2027-06-22' });
    const expectedWeeks = getTraining().plan.weeks;
    await saveReplan();
    await pressControl('Undo today’s edits');
    await pressControl('Undo edits');
    expect(getTraining().plan.weeks).toEqual(expectedWeeks);
  });
});

describe('summaries', () => {
  test('a custom race shows its three distances', async () => {
    const race = { distance: 'custom', customSwimM: 1000, customBikeKm: 30, customRunKm: 7.5 };
    await renderApp({ training: createTestState({ race }) });
    await openTab('Profile');
    expect(screen.getByText(/1,000 m swim · 30 km bike · 7.5 km run/)).toBeOnTheScreen();
  });

  test('an edited calendar is shown under Schedule', async () => {
    await openProfileRow('Schedule');
    await pressControl('Time limits and pool days');
    await chooseOption('Time on weekdays', '60 min');
    await pressControl('Tuesday', 'checkbox');
    await saveReplan();
    expect(screen.getByText(/60 min on 4 days · Pool on Tue/)).toBeOnTheScreen();
  });
});
