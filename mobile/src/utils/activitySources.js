// Where the figures of a resolved log came from.
import uniq from 'lodash/uniq.js';
import { Platform } from 'react-native';

const SOURCE_LABELS = {
  health: Platform.OS === 'android' ? 'Health Connect' : 'Apple Health',
  strava: 'Strava',
};

/** Returns a text such as "Recorded in Apple Health and Strava". */
export function describeLogSource({ activities, actualDurationMin }) {
  const labels = uniq(activities.map(({ source }) => SOURCE_LABELS[source])).sort();
  if (labels.length > 0) return `Recorded in ${labels.join(' and ')}`;
  return actualDurationMin ? 'Logged by you' : 'The recording isn’t on this phone';
}

export function listStravaActivities({ activities }) {
  return activities.filter(({ source }) => source === 'strava');
}

export function getStravaActivityUrl({ sourceId }) {
  return `https://www.strava.com/activities/${sourceId}`;
}
