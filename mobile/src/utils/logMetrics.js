// The metrics of a resolved log, as the athlete reads them.
import { formatDistance, formatDuration, formatMinutesSeconds } from '@tercet/engine';

const KM_PER_HOUR_PER_M_PER_SEC = 3.6;

const PACE_UNITS = {
  swim: { distanceM: 100, suffix: '/100 m' },
  run: { distanceM: 1000, suffix: '/km' },
};

function formatPace({ distanceM, sportDurationSec }, sport) {
  const unit = PACE_UNITS[sport];
  return formatMinutesSeconds((sportDurationSec * unit.distanceM) / distanceM) + unit.suffix;
}

function formatSpeed({ distanceM, sportDurationSec }) {
  return `${((distanceM / sportDurationSec) * KM_PER_HOUR_PER_M_PER_SEC).toFixed(1)} km/h`;
}

/** Returns `{ label, text }` for each metric that log has, with the duration first. */
export function listLogMetrics(log) {
  const { actualSport: sport, actualDurationMin, distanceM, avgPowerW, avgHr } = log;
  const hasSpeed = Boolean(actualDurationMin && distanceM);
  return [
    actualDurationMin && { label: 'Duration', text: formatDuration(actualDurationMin) },
    distanceM && { label: 'Distance', text: formatDistance(distanceM, sport) },
    hasSpeed && sport in PACE_UNITS && { label: 'Avg pace', text: formatPace(log, sport) },
    hasSpeed && sport === 'bike' && { label: 'Avg speed', text: formatSpeed(log) },
    avgPowerW && { label: 'Avg power', text: `${avgPowerW} W` },
    avgHr && { label: 'Avg heart rate', text: `${avgHr} bpm` },
  ].filter(Boolean);
}
