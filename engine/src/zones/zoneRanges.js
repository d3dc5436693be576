import { calculateRange, findHeartRateScale, findSportScale } from './scales.js';

const ZONES = [
  { zone: 1, name: 'Recovery', rpe: [1, 2], effort: 'very easy' },
  { zone: 2, name: 'Endurance', rpe: [3, 4], effort: 'easy' },
  { zone: 3, name: 'Tempo', rpe: [5, 6], effort: 'comfortably hard' },
  { zone: 4, name: 'Threshold', rpe: [7, 8], effort: 'hard' },
  { zone: 5, name: 'Speed', rpe: [9, 10], effort: 'very hard' },
];

function getRpeRange(zone) {
  const { rpe, effort } = ZONES[zone - 1];
  const [min, max] = rpe;
  return { metric: 'rpe', min, max, text: `RPE ${min}–${max}, ${effort}` };
}

function calculateZoneRange(scale, thresholds, zone, units) {
  const { boundaries } = scale;
  return calculateRange(scale, thresholds, [boundaries[zone - 2], boundaries[zone - 1]], units);
}

/**
 * Returns a zone in the best metric that thresholds allow: pace or power, then heart rate, then
 * RPE. `heartRateText` accompanies a pace or power range when thresholdHr is known.
 */
export function getZoneRange({ sport, zone }, thresholds, units) {
  const rpeRange = getRpeRange(zone);
  const [range = rpeRange, heartRateRange] = [
    findSportScale(sport, thresholds),
    findHeartRateScale(sport, thresholds),
  ]
    .filter(Boolean)
    .map((scale) => calculateZoneRange(scale, thresholds, zone, units));
  return {
    zone,
    name: ZONES[zone - 1].name,
    rpeText: rpeRange.text,
    ...range,
    ...(heartRateRange && { heartRateText: heartRateRange.text }),
  };
}

/** Returns zones 1 to 5 of sport. Each measured zone ends where the next begins. */
export function getZoneRanges(sport, thresholds, units) {
  return ZONES.map(({ zone }) => getZoneRange({ sport, zone }, thresholds, units));
}
