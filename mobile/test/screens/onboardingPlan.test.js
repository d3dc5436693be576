// The ability and calendar fields, the preview of the plan, and answers after a restart.
import { addDays, formatDuration, listWeekVolumes } from '@tercet/engine';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy.js';

import { createAppStore } from '../../src/store/createAppStore.js';
import { chooseOption } from '../support/formControls.js';
import { advanceToStep, buildPlan, renderStep } from '../support/planForms.js';
import { enterText, pressControl, renderApp } from '../support/renderApp.js';

const CALENDAR_ROW = 'Time limits and pool days';

describe('ability and calendar', () => {
  test('every default builds a plan with no ability or limit', async () => {
    const { store } = await renderApp();
    await buildPlan();
    expect(store.getState().training.profile).toMatchObject({
      longestRunMin: null,
      maxMinutesByWeekday: null,
      poolWeekdays: null,
      maxWeeklyHours: null,
    });
  });

  test('each ability chip is saved, and a second press clears it', async () => {
    const { store } = await renderStep('Your week');
    await chooseOption('Longest swim without stopping', 'Not yet');
    await chooseOption('Longest ride', '2 h');
    await chooseOption('Longest run', '40 min');
    await chooseOption('Longest run', '40 min');
    await buildPlan();
    const expectedFields = { longestSwimM: 0, longestRideMin: 120, longestRunMin: null };
    expect(store.getState().training.profile).toMatchObject(expectedFields);
  });

  test('the calendar row saves weekday minutes and pool days', async () => {
    const { store } = await renderStep('Your week');
    await pressControl(CALENDAR_ROW);
    await chooseOption('Time on weekdays', '45 min');
    await pressControl('More time on Wednesday');
    await pressControl('Thursday', 'checkbox');
    await pressControl('Tuesday', 'checkbox');
    await buildPlan();
    expect(store.getState().training.profile).toMatchObject({
      maxMinutesByWeekday: [null, 45, 45, 60, 45, 45, null],
      poolWeekdays: [2, 4],
    });
  });

  test('a long day with 20 minutes is refused', async () => {
    await renderStep('Your week');
    await pressControl(CALENDAR_ROW);
    await chooseOption('Time on weekdays', '30 min');
    await pressControl('Less time on Friday');
    await chooseOption('Long day', 'Friday');
    await pressControl('Next');
    expect(screen.getByRole('alert')).toHaveTextContent(/long day needs at least 30 minutes/);
  });

  test('the band is asked for only while the pool or the gym is off', async () => {
    await renderStep('Your equipment');
    expect(screen.getByRole('switch', { name: 'Resistance band' })).toBeOnTheScreen();
    await pressControl('Gym', 'switch');
    expect(screen.queryByRole('switch', { name: 'Resistance band' })).toBeNull();
  });
});

describe('preview', () => {
  async function previewSixWeekFullPlan() {
    const app = await renderApp();
    await pressControl('Full', 'radio');
    await pressControl('Next');
    await enterText('Race date', addDays(START_DATE, 42));
    await advanceToStep('Your plan');
    return app;
  }

  test('week 1 shows the hours that were typed as 4:30', async () => {
    await renderStep('Your week');
    await enterText('Current weekly hours', '4:30');
    await advanceToStep('Your plan');
    expect(screen.getByText('4 h 30 min')).toBeOnTheScreen();
  });

  test('the plan that is built has the lowered peak that was shown', async () => {
    const { store } = await renderStep('Your plan');
    await pressControl('Lower the peak');
    await pressControl('Lower the peak');
    const peakText = screen.getAllByText(/^\d h/)[1].props.children;
    await buildPlan();
    const { training } = store.getState();
    const { durationMin } = maxBy(listWeekVolumes(training, { today: START_DATE }), 'durationMin');
    expect(formatDuration(durationMin)).toBe(peakText);
    expect(durationMin).toBeLessThanOrEqual(training.profile.maxWeeklyHours * 60);
  });

  test('raising a lowered peak again removes the limit', async () => {
    await renderStep('Your plan');
    await pressControl('Lower the peak');
    await pressControl('Raise the peak');
    expect(screen.getByText('No limit')).toBeOnTheScreen();
  });

  test('a full distance in six weeks is warned of before the plan is built', async () => {
    const { store } = await previewSixWeekFullPlan();
    expect(screen.getByText(/longest run will be \d/)).toBeOnTheScreen();
    expect(store.getState().training).toBeNull();
  });

  test('a warning does not prevent Build plan', async () => {
    const { store } = await previewSixWeekFullPlan();
    await buildPlan();
    expect(store.getState().training.plan.weeks).toHaveLength(6);
  });

  test('a race with no water reports the swim leg as untrained', async () => {
    await renderStep('Your equipment');
    await pressControl('Pool', 'switch');
    await advanceToStep('Your plan');
    expect(screen.getByText(/swim leg is untrained/)).toBeOnTheScreen();
  });
});

describe('restart', () => {
  /** Stops app, and renders another on today with the settings that a new store reads from storage. */
  async function restartApp({ store, services }, today) {
    await act(() => store.getState().actions.stop());
    screen.unmount();
    const restartedStore = createAppStore(services);
    await restartedStore.getState().actions.start();
    const { settings, actions } = restartedStore.getState();
    await actions.stop();
    await renderApp({ settings, today });
  }

  test('the step and its typed text are kept', async () => {
    const app = await renderStep('Your week');
    await enterText('Current weekly hours', '5,');
    await restartApp(app);
    expect(screen.getByLabelText('Current weekly hours')).toHaveDisplayValue('5,');
  });

  test('a race date that is now under six weeks away opens its step', async () => {
    await restartApp(await renderStep('Your plan'), addDays(START_DATE, 80));
    expect(screen.getByText('When’s your race?')).toBeOnTheScreen();
  });

  test('Build plan removes the kept answers', async () => {
    const { store } = await renderApp();
    await buildPlan();
    expect(store.getState().settings.onboarding).toBeNull();
  });
});
