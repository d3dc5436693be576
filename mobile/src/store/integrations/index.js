// Connects the store to the health store, Strava and reminders. Each keeps its state in `settings`.
import { createHealthIntegration } from './health.js';
import { createReminderIntegration } from './reminders.js';
import { createStravaIntegration } from './strava.js';

export function createIntegrations({ store, api, services }) {
  const dependencies = { store, api, services, getActiveAccountId };
  const health = createHealthIntegration(dependencies);
  const strava = createStravaIntegration(dependencies);
  const reminders = createReminderIntegration(dependencies);
  let unsubscribeFunctions = [];

  /** Returns null while the store is stopped, signed out or without a plan. */
  function getActiveAccountId() {
    const { account, training } = store.getState();
    const isStarted = unsubscribeFunctions.length > 0;
    return isStarted && training ? account.id : null;
  }

  function refreshAll() {
    health.refresh();
    strava.refreshIfDue();
    reminders.refresh();
  }

  function handleStateChange({ training, today }, previousState) {
    if (!training) return;
    if (!previousState.training) refreshAll();
    else if (training !== previousState.training || today !== previousState.today) {
      reminders.refresh();
    }
  }

  function start() {
    unsubscribeFunctions = [
      store.subscribe(handleStateChange),
      services.subscribeToForeground(refreshAll),
      services.subscribeToReconnect(strava.refreshIfDue),
    ];
  }

  function stop() {
    for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
    strava.cancelRetry();
  }

  async function clear() {
    strava.cancelRetry();
    await reminders.clear();
  }

  /** Reads both sources at the athlete's request. Never rejects. */
  async function refreshActivities() {
    await Promise.all([health.refresh(), strava.refresh()]);
  }

  return {
    actions: {
      ...health.actions,
      ...strava.actions,
      ...reminders.actions,
      refreshActivities,
    },
    start,
    stop,
    clear,
  };
}
