// The athlete's words for what they can do now in each sport.
import { formatDistance, formatDuration } from '@tercet/engine';

export const ABILITIES = [
  {
    name: 'longestSwimM',
    sport: 'swim',
    label: 'Longest swim without stopping',
    values: [0, 100, 400, 1000, 2000],
  },
  { name: 'longestRideMin', sport: 'bike', label: 'Longest ride', values: [0, 30, 60, 120, 180] },
  { name: 'longestRunMin', sport: 'run', label: 'Longest run', values: [0, 20, 40, 60, 90] },
];

/** Formats metres for a swim and minutes for a ride or run. 0 is "Not yet". */
export function formatAbility(value, sport) {
  if (value === 0) return 'Not yet';
  return sport === 'swim' ? formatDistance(value, sport) : formatDuration(value);
}
