// Imports workouts from the phone's health store. `settings.health` is absent until the athlete
// connects, and then `{ access, connectedAt, readAt?, hasWorkouts? }`.
import { getReadWindowStart } from './readWindow.js';

/** Returns 'disconnected', 'connected', 'noWorkouts', 'denied' or 'unavailable'. */
export function selectHealthStatus({ settings: { health } }) {
  if (!health) return 'disconnected';
  if (health.access === 'granted' || health.hasWorkouts) return 'connected';
  return health.access === 'unknown' ? 'noWorkouts' : health.access;
}

export function createHealthIntegration({ store, services, getActiveAccountId }) {
  const { healthSource } = services;
  const getConnection = () => store.getState().settings.health;
  const saveConnection = (health) => store.getState().actions.updateSettings({ health });

  async function readWorkouts(connection, requestAccess) {
    const { actions } = store.getState();
    const { now } = actions.getContext();
    const accountId = getActiveAccountId();
    const wasConnected = Boolean(getConnection());

    const access = await requestAccess();
    const canRead = access === 'granted' || access === 'unknown';
    const since = getReadWindowStart(connection, now);
    const workouts = canRead ? await healthSource.listWorkouts(since) : [];
    // The athlete may have signed out or disconnected during the read.
    if (getActiveAccountId() !== accountId || (wasConnected && !getConnection())) return;

    actions.importActivities(workouts);
    // An empty list may be an error or a hidden denial, so it does not advance readAt.
    const hasWorkouts = workouts.length > 0;
    saveConnection({ ...connection, access, hasWorkouts, ...(hasWorkouts && { readAt: now }) });
  }

  // Access is checked at each read, because the athlete can change it in the system's settings.
  async function refreshHealth() {
    if (!getActiveAccountId() || !getConnection()) return;
    await readWorkouts(getConnection(), healthSource.getAccess);
  }

  function connectHealth() {
    const { now } = store.getState().actions.getContext();
    return readWorkouts(getConnection() ?? { connectedAt: now }, healthSource.requestRead);
  }

  return {
    actions: {
      connectHealth,
      disconnectHealth: () => saveConnection(null),
      refreshHealth,
    },
  };
}
