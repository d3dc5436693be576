// Formats the metrics of a resolved log.
import {
  calculatePaceSec,
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  hasPace,
} from '@tercet/engine';

/** Returns `{ label, text }` for each metric that log has, with the duration first. */
export function listLogMetrics(log, units) {
  const { actualSport: sport, actualDurationMin, distanceM, avgPowerW, avgHr } = log;
  const hasSpeed = Boolean(actualDurationMin && distanceM);
  const measurements = { distanceM, durationSec: log.sportDurationSec };
  return [
    actualDurationMin && { label: 'Duration', text: formatDuration(actualDurationMin) },
    distanceM && { label: 'Distance', text: formatDistance(distanceM, sport, units) },
    hasSpeed &&
      hasPace(sport) && {
        label: 'Avg pace',
        text: formatPace(calculatePaceSec(measurements, sport), sport, units),
      },
    hasSpeed && sport === 'bike' && { label: 'Avg speed', text: formatSpeed(measurements, units) },
    avgPowerW && { label: 'Avg power', text: `${avgPowerW} W` },
    avgHr && { label: 'Avg heart rate', text: `${avgHr} bpm` },
  ].filter(Boolean);
}
