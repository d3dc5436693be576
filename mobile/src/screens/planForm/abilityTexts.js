// Display text for longestSwimM, longestRideMin and longestRunMin.
import { convertToMetres, formatDistance, formatDuration } from '@tercet/engine';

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

/** Formats a swim's distance, or the minutes of a ride or run. 0 is "Not yet". */
export function formatAbility(value, sport, units) {
  if (value === 0) return 'Not yet';
  if (sport !== 'swim') return formatDuration(value);
  // The choices are approximate, so each has the same round number in metres and in yards.
  return formatDistance(convertToMetres(value, units.poolUnit), sport, units);
}
