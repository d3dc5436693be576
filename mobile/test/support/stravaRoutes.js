export const STRAVA_REDIRECT_URL = 'tercet://strava?code=c1&scope=read%2Cactivity%3Aread&state=s1';

/** Returns routes of stubApi that keep the status of one Strava connection. */
export function createStravaRoutes({ activities = [], ...initialStatus } = {}) {
  let status = { isAvailable: true, isConnected: false, needsReconnect: false, ...initialStatus };

  function setConnected(isConnected) {
    status = { ...status, isConnected, needsReconnect: false };
    return { status: 204 };
  }

  return {
    'GET /strava': () => ({ data: status }),
    'POST /strava/authorization': {
      data: { authorizationUrl: 'https://strava.example/authorize' },
    },
    'POST /strava/connection': () => setConnected(true),
    'GET /strava/activities': { data: { activities } },
    'DELETE /strava': () => setConnected(false),
  };
}

export function createErrorReply(status, code, retryAfterSec) {
  return { status, data: { error: { code } }, headers: { 'retry-after': retryAfterSec } };
}
