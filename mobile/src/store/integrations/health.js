// Imports workouts from the phone's health store. `settings.health` is absent until the athlete
// connects, and then `{ access, hasWorkouts, failureCount, readAt? }`.
import { Mutex } from 'async-mutex';

import { getReadWindowStart } from './readWindow.js';

/** Returns 'disconnected', 'connected', 'failing', 'noWorkouts', 'denied' or 'unavailable'. */
export function selectHealthStatus({ settings: { health } }) {
  if (!health) return 'disconnected';
  if (health.failureCount > 0) return 'failing';
  if (health.access === 'granted' || health.hasWorkouts) return 'connected';
  return health.access === 'unknown' ? 'noWorkouts' : health.access;
}

export function createHealthIntegration({ store, services, getActiveAccountId }) {
  const { healthSource } = services;
  // Keeps an earlier read from erasing a workout that a later one imported.
  const mutex = new Mutex();
  const getConnection = () => store.getState().settings.health;
  const saveConnection = (health) => store.getState().actions.updateSettings({ health });

  async function listWorkouts(access, since) {
    let hasFailed = false;
    const canRead = access === 'granted' || access === 'unknown';
    const workouts = canRead
      ? await healthSource.listWorkouts(since, () => (hasFailed = true))
      : [];
    // With access 'unknown', as on iOS, an empty list may be a hidden denial.
    const isComplete = workouts.length > 0 || (access === 'granted' && !hasFailed);
    return { workouts, hasFailed, isComplete };
  }

  async function readWorkouts(requestAccess) {
    const { actions, training } = store.getState();
    const accountId = getActiveAccountId();
    const connection = getConnection();
    const { readAt, failureCount = 0 } = connection ?? {};

    const access = await requestAccess();
    const { now } = actions.getContext();
    const { maxLookbackDayCount } = healthSource;
    const since = getReadWindowStart({ readAt, plan: training.plan, maxLookbackDayCount, now });
    const { workouts, hasFailed, isComplete } = await listWorkouts(access, since);
    // The athlete may have signed out or disconnected during the read.
    if (getActiveAccountId() !== accountId || (connection && !getConnection())) return;

    if (isComplete) actions.importSourceActivities({ source: 'health', activities: workouts });
    saveConnection({
      access,
      hasWorkouts: workouts.length > 0,
      failureCount: hasFailed ? failureCount + 1 : 0,
      readAt: isComplete ? now : readAt,
    });
  }

  // Access is checked at each read, because the athlete can change it in the system's settings.
  function refreshHealth() {
    return mutex.runExclusive(async () => {
      if (getActiveAccountId() && getConnection()) await readWorkouts(healthSource.getAccess);
    });
  }

  return {
    actions: {
      connectHealth: () => mutex.runExclusive(() => readWorkouts(healthSource.requestRead)),
      disconnectHealth: () => saveConnection(null),
      refreshHealth,
    },
  };
}
