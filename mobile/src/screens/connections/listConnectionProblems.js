import { selectHealthStatus } from '../../store/integrations/health.js';
import { selectStravaConnection } from '../../store/integrations/strava.js';
import { getRequestErrorMessage } from '../../utils/requestErrorMessages.js';

// Fewer consecutive failed reads are retried without a message on Today.
const MIN_REPORTED_FAILURE_COUNT = 3;

const HEALTH_MESSAGES_BY_STATUS = {
  denied: 'Tercet is no longer allowed to read your workouts.',
  unavailable: 'It’s missing or out of date on this phone.',
  noWorkouts: 'If you’ve recorded any lately, Tercet may have lost access.',
  failing: 'Your workouts couldn’t be read the last few times.',
};

const STRAVA_MESSAGES_BY_STATUS = {
  needsReconnect: 'Reconnect Strava to catch up on your workouts.',
  unavailable: 'Strava isn’t available in Tercet at the moment. You can still log by hand.',
  connected: 'Strava isn’t responding. Tercet keeps trying, and will catch up.',
};

function findHealthProblem(settings, healthStoreName) {
  const status = selectHealthStatus({ settings });
  const { readAt, failureCount } = settings.health ?? {};
  const message = HEALTH_MESSAGES_BY_STATUS[status];
  if (!readAt || !message) return null;
  if (status === 'failing' && failureCount < MIN_REPORTED_FAILURE_COUNT) return null;
  const title = `No workouts are arriving from ${healthStoreName}`;
  return { id: `healthStopped:${status}:${readAt}`, routeName: 'HealthConnect', title, message };
}

function findStravaProblem(settings) {
  const { status, readAt, failure, authorization } = selectStravaConnection({ settings });
  if (authorization?.error) {
    return {
      id: `stravaNotConnected:${authorization.state}`,
      routeName: 'Strava',
      title: 'Strava wasn’t connected',
      message: getRequestErrorMessage(authorization.error),
    };
  }
  const hasStopped = {
    needsReconnect: true,
    unavailable: Boolean(readAt),
    connected: failure?.count >= MIN_REPORTED_FAILURE_COUNT,
  }[status];
  if (!hasStopped) return null;
  return {
    id: `stravaStopped:${status}:${readAt}`,
    routeName: 'Strava',
    title: 'No workouts are arriving from Strava',
    message: STRAVA_MESSAGES_BY_STATUS[status],
  };
}

/** Returns `{ id, routeName, title, message }` for each connection that has stopped working. */
export function listConnectionProblems(settings, healthStoreName) {
  return [findHealthProblem(settings, healthStoreName), findStravaProblem(settings)].filter(
    Boolean,
  );
}
