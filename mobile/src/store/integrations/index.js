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

  function refreshIntegrations() {
    health.actions.refreshHealth();
    strava.refreshIfDue();
    reminders.refresh();
  }

  function handleSignOut() {
    strava.cancelRetry();
    reminders.cancelAll();
  }

  function handleStateChange({ status, isAuthExpired, training, today }, previousState) {
    // Also at a signed-out launch, in case the app was killed during the sign-out.
    if (status === 'signedOut' && previousState.status !== 'signedOut') handleSignOut();
    if (!training) return;
    const isAuthRenewed = previousState.isAuthExpired && !isAuthExpired;
    if (!previousState.training || isAuthRenewed) {
      refreshIntegrations();
    } else if (training !== previousState.training || today !== previousState.today) {
      reminders.refresh();
    }
  }

  function startIntegrations() {
    unsubscribeFunctions = [
      store.subscribe(handleStateChange),
      services.subscribeToForeground(refreshIntegrations),
      services.subscribeToReconnect(strava.refreshIfDue),
      services.subscribeToAuthRedirects(strava.handleRedirect),
    ];
  }

  function stopIntegrations() {
    for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
    strava.cancelRetry();
  }

  /** Reads both sources at the athlete's request. Never rejects. */
  async function refreshActivities() {
    await Promise.all([health.actions.refreshHealth(), strava.actions.refreshStrava()]);
  }

  return {
    actions: {
      ...health.actions,
      ...strava.actions,
      ...reminders.actions,
      refreshActivities,
    },
    start: startIntegrations,
    stop: stopIntegrations,
  };
}
