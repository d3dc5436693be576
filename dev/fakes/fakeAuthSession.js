/** Gives the fake Strava's athlete an activity, in the format of an input of importActivities. */
export function addStravaActivity(apiUrl, activity) {
  return fetch(`${apiUrl}/dev/strava/activities`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(activity),
  });
}

/**
 * Returns an `openAuthSession` that gives the fake Strava the canned workouts and approves at once.
 * Neither Expo Go nor a browser can receive `tercet://strava`, so the redirect goes to an API route
 * that replies with no content, and the reply's URL carries the authorization.
 */
export function createFakeAuthSession({ apiUrl, listCannedWorkouts = async () => [] }) {
  return async function openAuthSession(authorizationUrl) {
    for (const workout of await listCannedWorkouts()) await addStravaActivity(apiUrl, workout);
    const url = new URL(authorizationUrl);
    url.searchParams.set('redirect_uri', `${apiUrl}/health`);
    const response = await fetch(url.href);
    return response.url;
  };
}
