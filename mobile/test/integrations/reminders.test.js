import {
  createDayState,
  DATE,
  getDaySession,
  RUN_SESSION_ID,
  RUN_STATE,
} from '@tercet/engine/test/activities/builders.js';
import { createTestState, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import uniq from 'lodash/uniq.js';

import { emitEvent, flushPromises, launchSignedIn, launchStore } from '../support/launchStore.js';

// RUN_STATE has a session on each Tuesday, and the clock starts at 09:00 on Monday 1 March.
const TUESDAY_COUNT = 9;

async function launchApp({ training = RUN_STATE, isEnabled = true } = {}) {
  const app = await launchSignedIn({ training });
  const { notifier, subscribeToForeground } = app.services;
  if (isEnabled) await app.actions.setRemindersEnabled(true);
  return {
    ...app,
    notifier,
    listTimes: () => [...notifier.reminders.values()].map(({ localTime }) => localTime),
    enterForeground: () => emitEvent(subscribeToForeground),
  };
}

test('reminders are off, with no prompt, until the athlete turns them on', async () => {
  const app = await launchApp({ isEnabled: false });
  await app.enterForeground();
  expect(app.notifier.requestPermission).not.toHaveBeenCalled();
  expect(app.listTimes()).toEqual([]);
});

test('each training day of the next 60 has one reminder, unless its time has passed', async () => {
  const training = createTestState({ profile: { sessionsPerWeek: 12 } });
  const sessions = listTestSessions(training, { fromDate: '2027-03-02', toDate: '2027-04-29' });
  const app = await launchApp({ training });
  expect(app.listTimes()).toEqual(uniq(sessions.map(({ date }) => `${date}T07:00`)));
});

test('a reminder names each session of its day', async () => {
  const training = createDayState({ bike: 120, run: 45 });
  const [bike, run] = ['bike', 'run'].map((sport) => getDaySession(training, sport));
  const [{ text }] = (await launchApp({ training })).notifier.reminders.values();
  expect(text).toBe(`${bike.title}, 2 h\n${run.title}, 45 min`);
});

test('choosing another time replaces the reminders', async () => {
  const app = await launchApp();
  await app.actions.setReminderTime('18:00');
  expect(app.listTimes()).toEqual(Array(TUESDAY_COUNT).fill(expect.stringMatching(/T18:00$/)));
});

test('a reminder follows a moved session', async () => {
  const app = await launchApp();
  app.actions.moveSession({ sessionId: RUN_SESSION_ID, date: '2027-03-03' });
  await flushPromises();
  expect(app.listTimes().slice(0, 2)).toEqual(['2027-03-03T07:00', '2027-03-09T07:00']);
});

test('a day whose session is skipped has no reminder', async () => {
  const app = await launchApp();
  app.actions.skipSession({ sessionId: RUN_SESSION_ID });
  await flushPromises();
  expect(app.listTimes()[0]).toBe('2027-03-09T07:00');
});

test('an unchanged plan is not scheduled again', async () => {
  const app = await launchApp();
  await app.enterForeground();
  expect(app.notifier.schedule).toHaveBeenCalledTimes(TUESDAY_COUNT);
});

test('a restart does not duplicate reminders', async () => {
  const app = await launchApp();
  await app.actions.stop();
  await launchStore(app.services);
  expect(app.listTimes()).toHaveLength(TUESDAY_COUNT);
});

test('the 60 days advance with the date', async () => {
  const app = await launchApp();
  jest.setSystemTime(new Date('2027-03-08T09:00'));
  await app.enterForeground();
  expect(app.listTimes().at(-1)).toBe('2027-05-04T07:00');
});

test('turning reminders off cancels them', async () => {
  const app = await launchApp();
  await app.actions.setRemindersEnabled(false);
  expect(app.listTimes()).toEqual([]);
});

test('sign-out cancels reminders', async () => {
  const app = await launchApp();
  await app.actions.signOut();
  await flushPromises();
  expect(app.listTimes()).toEqual([]);
});

test('reminders that a sign-out failed to cancel are cancelled at the next launch', async () => {
  const app = await launchApp();
  app.services.reportError = jest.fn();
  app.notifier.cancel.mockRejectedValueOnce(new Error('Cancellation failed'));
  await app.actions.signOut();
  await flushPromises();
  await launchStore(app.services);
  expect(app.listTimes()).toEqual([]);
});

test('a reminder that fails is skipped silently and scheduled at the next refresh', async () => {
  const app = await launchApp({ isEnabled: false });
  app.notifier.schedule.mockRejectedValueOnce(new Error('Scheduling failed'));
  await app.actions.setRemindersEnabled(true);
  expect(app.listTimes()).toHaveLength(TUESDAY_COUNT - 1);
  await app.enterForeground();
  expect(app.listTimes()).toContain(`${DATE}T07:00`);
});

test('after a denial, reminders start once the system settings allow them', async () => {
  const app = await launchApp({ isEnabled: false });
  app.notifier.hasPermission.mockResolvedValueOnce(false);
  await app.actions.setRemindersEnabled(true);
  expect(app.listTimes()).toEqual([]);
  await app.enterForeground();
  expect(app.listTimes()).toHaveLength(TUESDAY_COUNT);
});

test('entering the foreground with another UTC offset schedules every reminder again', async () => {
  const app = await launchApp();
  app.notifier.schedule.mockClear();
  const formatSpy = jest.spyOn(Date.prototype, 'toLocaleString');
  formatSpy.mockReturnValue('3/1/2027, 3:00:00 PM');

  await app.enterForeground();
  formatSpy.mockRestore();

  expect(app.notifier.schedule).toHaveBeenCalledTimes(TUESDAY_COUNT);
});
