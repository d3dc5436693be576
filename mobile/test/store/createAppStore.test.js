import {
  createTestContext,
  createTestProfile,
  createTestRace,
} from '@tercet/engine/test/support/fixtures.js';

import {
  emitEvent,
  flushPromises,
  launchSignedIn,
  launchStore,
  logTodaysSession,
} from '../support/launchStore.js';
import { createChangesReply } from '../support/syncRoutes.js';

const ONBOARDING_INPUT = { profile: createTestProfile(), race: createTestRace() };
const RACE_DATE = ONBOARDING_INPUT.race.date;

function getPlanEndDate({ getState }) {
  return getState().training.plan.weeks.at(-1).endDate;
}

describe('commands', () => {
  test('a command updates training before it returns', async () => {
    const app = await launchSignedIn();

    logTodaysSession(app);

    expect(app.getState().training.logs).toHaveLength(1);
  });

  test('a refused command throws its code and leaves the state as it was', async () => {
    const { getState, actions } = await launchSignedIn();
    const previousState = getState();

    expect(() => actions.updateProfile({ ftpW: 2500 })).toThrow(
      expect.objectContaining({ code: 'invalidInput' }),
    );
    expect(getState()).toBe(previousState);
  });

  test('previewCommand returns the result without applying it', async () => {
    const { getState, actions } = await launchSignedIn({ training: null });

    const preview = actions.previewCommand('createTrainingState', ONBOARDING_INPUT);

    expect(preview.plan.weeks).toHaveLength(16);
    expect(getState().training).toBeNull();
  });

  test('a plan that was built offline survives a restart with no network', async () => {
    const { getState, actions, services } = await launchSignedIn({ training: null });
    actions.createTrainingState(ONBOARDING_INPUT);
    await flushPromises();

    const restartedApp = await launchStore(services);

    expect(getPlanEndDate(restartedApp)).toBe(RACE_DATE);
    expect(restartedApp.getState().training).toEqual(getState().training);
  });

  test('a second createTrainingState keeps the first plan', async () => {
    const { getState, actions } = await launchSignedIn();
    const { plan } = getState().training;

    actions.createTrainingState(ONBOARDING_INPUT);

    expect(getState().training.plan).toBe(plan);
  });

  test('createTrainingState keeps the records that were pulled during onboarding', async () => {
    const { today: startDate, now: updatedAt } = createTestContext();
    const injury = {
      id: 'injury-1',
      sport: 'run',
      severity: 'mild',
      note: '',
      startDate,
      updatedAt,
    };
    const reply = createChangesReply({ profile: null, plan: null }, { injuries: [injury] });
    const app = await launchSignedIn({ training: null, routes: { 'GET /changes': reply } });

    app.actions.createTrainingState(ONBOARDING_INPUT);

    expect(app.getState().training.injuries).toEqual([injury]);
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const { actions, services } = await launchSignedIn();
    actions.dismissNotice('notice-1');
    await flushPromises();

    const { getState } = await launchStore(services);

    expect(getState().settings.dismissedNoticeIds).toEqual(['notice-1']);
  });
});

describe('today', () => {
  test('changes at local midnight', async () => {
    jest.setSystemTime(new Date('2027-03-01T23:59:30'));
    const { getState } = await launchSignedIn();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(getState().today).toBe('2027-03-01');
    await jest.advanceTimersByTimeAsync(1);
    expect(getState().today).toBe('2027-03-02');
  });

  test('changes on return to the foreground', async () => {
    const { getState, services } = await launchSignedIn();
    jest.setSystemTime(new Date('2027-03-04T07:00'));

    await emitEvent(services.subscribeToForeground);

    expect(getState().today).toBe('2027-03-04');
  });

  test('the plan is extended at the midnight after the race', async () => {
    jest.setSystemTime(new Date(`${RACE_DATE}T23:59`));
    const app = await launchSignedIn();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getState().training.plan.weeks[16].phase).toBe('recovery');
  });

  test('a launch months after the end of the plan extends it past today', async () => {
    jest.setSystemTime(new Date('2028-01-10T09:00'));

    const app = await launchSignedIn();

    expect(getPlanEndDate(app) > '2028-01-10').toBe(true);
  });
});

test('stop leaves no timer running', async () => {
  const app = await launchSignedIn();
  logTodaysSession(app);

  await app.actions.stop();
  await flushPromises();

  expect(jest.getTimerCount()).toBe(0);
});
