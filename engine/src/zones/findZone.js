import { HEART_RATE_SCALE, SPORT_SCALES } from './scales.js';

/**
 * Returns the zone of a swim pace, bike power, run pace or heart rate, given the threshold in the
 * same unit. scaleName is a sport or 'heartRate'. A value on a boundary is in the harder zone.
 */
export function findZone(scaleName, value, threshold) {
  const scale = scaleName === 'heartRate' ? HEART_RATE_SCALE : SPORT_SCALES[scaleName];
  const reachedBoundaries = scale.boundaries.filter((intensity) => {
    const boundary = Math.round(scale.calculateValue(threshold, intensity));
    return scale.metric === 'pace' ? value <= boundary : value >= boundary;
  });
  return 1 + reachedBoundaries.length;
}
