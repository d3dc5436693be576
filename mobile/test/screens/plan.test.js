import { addDays, addUnplannedLog, extendPlan, formatDuration } from '@tercet/engine';
import {
  createTestContext,
  createTestState,
  getTestWeeks,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, openTab, pressControl, renderApp } from '../support/renderApp.js';
import { logTestSession } from '../support/sessionFixtures.js';

const WEEK_3_START_DATE = '2027-03-15';
const SESSION_ROW_LABEL = /, \w{3} \d+ \w{3}, /;

const training = createTestState();
const [firstWeek] = getTestWeeks(training);

async function renderPlan(appOptions) {
  const app = await renderApp({ training, ...appOptions });
  await openTab('Plan');
  return app;
}

function getWeekTitles() {
  return screen.getAllByText(/^Week \d+ of \d+$/).map((title) => title.children.join(''));
}

test('a week shows its number, phase, dates and hours', async () => {
  await renderPlan();
  const hoursText = formatDuration(firstWeek.fullWeekDurationMin);
  expect(screen.getByRole('button', { name: 'Week 1 of 16' })).toHaveTextContent(
    new RegExp(`Base.*1 Mar – 7 Mar · ${hoursText}`),
  );
});

test('a load bar has a text alternative with the completed and planned load', async () => {
  const [session] = firstWeek.sessions;
  await renderPlan({ training: logTestSession(training, session) });
  const name = `Load: ${Math.round(session.load)} completed of ${Math.round(firstWeek.plannedLoad)} planned`;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('Plan opens at the current week', async () => {
  await renderPlan({ today: WEEK_3_START_DATE });
  expect(getWeekTitles().slice(0, 2)).toEqual(['Week 3 of 16', 'Week 4 of 16']);
});

test('Plan opens at week 500 of a long fitness plan', async () => {
  const today = addDays(START_DATE, 499 * 7);
  const fitnessTraining = createTestState({
    profile: { sessionsPerWeek: 4 },
    race: { distance: 'fitness', date: null },
  });
  await renderPlan({ training: extendPlan(fitnessTraining, createTestContext(today)), today });
  expect(getWeekTitles()[0]).toMatch(/^Week 500 of/);
});

test('Plan renders only the first weeks of a 52-week plan', async () => {
  await renderPlan({ training: createTestState({ race: { date: '2028-02-27' } }) });
  expect(getWeekTitles().length).toBeLessThan(10);
});

test('"Past weeks" lists earlier weeks, latest first', async () => {
  await renderPlan({ today: WEEK_3_START_DATE });
  await pressControl('Past weeks');
  expect(getWeekTitles()).toEqual(['Week 2 of 16', 'Week 1 of 16']);
});

test('Plan drops the weeks that an earlier race date removes', async () => {
  const { store } = await renderPlan();
  act(() => store.getState().actions.updateRace({ date: '2027-03-21' }));
  await flushUpdates();
  expect(getWeekTitles()).toEqual(['Week 1 of 3', 'Week 2 of 3', 'Week 3 of 3']);
});

test('a week expands to its sessions', async () => {
  await renderPlan();
  await pressControl('Week 1 of 16');
  expect(screen.getAllByLabelText(SESSION_ROW_LABEL)).toHaveLength(9);
});

test('an expanded week marks only the unlogged sessions before today', async () => {
  await renderPlan({ today: addDays(START_DATE, 1) });
  await pressControl('Week 1 of 16');
  const pastSessions = firstWeek.sessions.filter(({ date }) => date === START_DATE);
  expect(screen.getAllByText('Not logged')).toHaveLength(pastSessions.length);
});

test('a second press collapses a week', async () => {
  await renderPlan();
  await pressControl('Week 1 of 16');
  await pressControl('Week 1 of 16');
  expect(screen.queryByLabelText(SESSION_ROW_LABEL)).toBeNull();
});

test('a session row opens its sheet', async () => {
  await renderPlan();
  await pressControl('Week 1 of 16');
  fireEvent.press(screen.getAllByLabelText(SESSION_ROW_LABEL)[0]);
  await flushUpdates();
  expect(screen.getByText(firstWeek.sessions[0].description)).toBeOnTheScreen();
});

test('lead-in days have their own heading, and the week reads as seven days', async () => {
  const today = '2027-02-25';
  await renderPlan({ training: createTestState({ today }), today });
  await pressControl('Week 1 of 16');
  expect(screen.getByRole('heading', { name: 'Lead-in' })).toBeOnTheScreen();
  expect(screen.getByText(/^1 Mar – 7 Mar/)).toBeOnTheScreen();
});

test('a week’s dates include its lead-in days', async () => {
  const today = '2027-02-25';
  await renderPlan({ training: createTestState({ today }), today });
  expect(screen.getByRole('button', { name: 'Week 1 of 16' })).toHaveTextContent(/25 Feb – 7 Mar/);
});

test('a log on a lead-in day counts in the load of its week', async () => {
  const today = '2027-02-25';
  const leadInTraining = createTestState({ today });
  const [{ sessions, plannedLoad }] = getTestWeeks(leadInTraining);
  await renderPlan({ training: logTestSession(leadInTraining, sessions[0]), today });
  const expectedText = `Load ${Math.round(sessions[0].load)} of ${Math.round(plannedLoad)}`;
  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a week whose seven days are still ahead is marked as in its lead-in', async () => {
  const today = '2027-02-25';
  await renderPlan({ training: createTestState({ today }), today });
  expect(screen.getByText('Now in the lead-in')).toBeOnTheScreen();
});

test('race week ends with the race and its pacing', async () => {
  await renderPlan({ today: '2027-06-14' });
  await pressControl('Week 16 of 16');
  expect(screen.getByRole('heading', { name: 'Race day · Sun 20 Jun' })).toBeOnTheScreen();
  expect(screen.getByText('164–180 W')).toBeOnTheScreen();
});

test('a race plan with no water warns that the swim leg is untrained', async () => {
  const equipment = { pool: false, openWater: false };
  await renderPlan({ training: createTestState({ profile: { equipment } }) });
  expect(screen.getByText(/swim leg is untrained/)).toBeOnTheScreen();
});

describe('readiness', () => {
  const WARNING_TITLE = 'You may not be ready on race day';
  // Nothing is logged in the 14 weeks before.
  const LATE_DATE = '2027-06-07';

  test('shows the longest log of the last 30 days', async () => {
    const log = { date: START_DATE, sport: 'run', actualDurationMin: 42 };
    await renderPlan({ training: addUnplannedLog(training, log, createTestContext()) });
    expect(screen.getByLabelText('Run, Last 30 days: 42 min')).toBeOnTheScreen();
  });

  test('is absent from a fitness plan', async () => {
    await renderPlan({ training: createTestState({ race: { distance: 'fitness', date: null } }) });
    expect(screen.queryByText(/^Readiness/)).toBeNull();
  });

  test('has no warning while the plan prepares every leg', async () => {
    await renderPlan();
    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  });

  test.each(['Later race', 'Shorter race'])('"%s" opens the race form', async (label) => {
    await renderPlan({ today: LATE_DATE });
    await pressControl(label);
    expect(screen.getByLabelText('Race date')).toBeOnTheScreen();
  });

  test('"Swim in open water" removes the warning of a profile with no pool', async () => {
    const profile = { equipment: { pool: false, openWater: true } };
    await renderPlan({ training: createTestState({ profile }) });
    await pressControl('Swim in open water');
    await pressControl('Save');
    expect(screen.getByText(/^Readiness/)).toBeOnTheScreen();
    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  });

  test('"More hours" opens the form of a maxWeeklyHours that is too low', async () => {
    const profile = { currentWeeklyHours: 4, maxWeeklyHours: 4 };
    await renderPlan({ training: createTestState({ profile, race: { distance: 'half' } }) });
    await pressControl('More hours');
    expect(screen.getByLabelText('Most hours in a week')).toBeOnTheScreen();
  });

  test('"Carry on" hides the warning', async () => {
    await renderPlan({ today: LATE_DATE });
    await pressControl('Carry on');
    expect(screen.queryByText(WARNING_TITLE)).toBeNull();
  });
});
