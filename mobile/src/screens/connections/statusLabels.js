/** The athlete's words for each status of the health store and of Strava. */
export const STATUS_LABELS = {
  connected: 'Connected',
  disconnected: 'Not connected',
  denied: 'Not connected',
  failing: 'Not responding',
  noWorkouts: 'No workouts found',
  needsReconnect: 'Needs reconnecting',
  unavailable: 'Unavailable',
};
