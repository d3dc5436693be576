// Keeps the phone's scheduled notifications equal to the plan's training days.
import { getUtcOffsetMin } from '@tercet/engine';
import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual.js';

import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { listReminders } from './listReminders.js';

const DEFAULT_SETTINGS = { isEnabled: false, time: '07:00', isPermissionDenied: false };

export function selectReminderSettings({ settings }) {
  return settings.reminders ?? DEFAULT_SETTINGS;
}

export function createReminderIntegration({ store, services, getActiveAccountId }) {
  const { notifier } = services;
  const mutex = new Mutex();
  // What the notifier holds. Null when that is unknown: at launch and after a failure.
  let appliedSchedule = null;

  const getSettings = () => selectReminderSettings(store.getState());

  function updateSettings(changes) {
    const reminders = { ...getSettings(), ...changes };
    if (!isEqual(reminders, getSettings())) store.getState().actions.updateSettings({ reminders });
  }

  // A failure is not shown to the athlete. The next refresh tries again.
  function runSilently(task) {
    return mutex.runExclusive(task).catch((error) => reportUnexpectedError(services, error));
  }

  async function replaceReminders(reminders) {
    // A notification is scheduled for an instant, so another time zone needs new ones.
    const schedule = { reminders, utcOffsetMin: getUtcOffsetMin(Date.now()) };
    if (isEqual(schedule, appliedSchedule)) return;
    appliedSchedule = null;

    for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
    const results = await Promise.allSettled(
      reminders.map(({ localTime, text }) => notifier.schedule(localTime, text)),
    );
    if (results.every(({ status }) => status === 'fulfilled')) appliedSchedule = schedule;
  }

  function refreshReminders() {
    return runSilently(async () => {
      if (!store.getState().settings.reminders) return;
      const hasPermission = await notifier.hasPermission();
      if (!getActiveAccountId()) return;

      const { training, actions } = store.getState();
      const { isEnabled, time } = getSettings();
      updateSettings({ isPermissionDenied: isEnabled && !hasPermission });
      const isActive = isEnabled && hasPermission;
      await replaceReminders(isActive ? listReminders(training, time, actions.getContext()) : []);
    });
  }

  // Reminders stay on after a denial, so they start once the system's settings allow them.
  async function setRemindersEnabled(isEnabled) {
    updateSettings({ isEnabled });
    if (isEnabled) await runSilently(notifier.requestPermission);
    await refreshReminders();
  }

  function setReminderTime(time) {
    updateSettings({ time });
    return refreshReminders();
  }

  return {
    refresh: refreshReminders,
    cancelAll: () => runSilently(() => replaceReminders([])),
    actions: { setRemindersEnabled, setReminderTime },
  };
}
