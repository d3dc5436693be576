// Display text for the sources of a resolved log's activities.
import uniq from 'lodash/uniq.js';

/** Returns a text such as "Recorded in Apple Health and Strava". */
export function describeLogSource({ activities, actualDurationMin }, healthStoreName) {
  const labelsBySource = { health: healthStoreName, strava: 'Strava' };
  const labels = uniq(activities.map(({ source }) => labelsBySource[source])).sort();
  if (labels.length > 0) return `Recorded in ${labels.join(' and ')}`;
  return actualDurationMin ? 'Logged by you' : 'The recording isn’t on this phone';
}

export function listStravaActivities({ activities }) {
  return activities.filter(({ source }) => source === 'strava');
}

export function getStravaActivityUrl({ sourceId }) {
  return `https://www.strava.com/activities/${sourceId}`;
}
