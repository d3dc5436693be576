// Estimates the load of what the athlete really did, on the scale of planned load.
import { calculatePaceSec, hasPace } from '../units/convert.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { calculateIntensityLoad, INTENSITY_FACTORS, MAX_EASY_ZONE } from '../workouts/load.js';
import { findZone } from '../zones/findZone.js';
import { findHeartRateScale } from '../zones/scales.js';
import { getThresholdSport } from './logRecords.js';

/**
 * Returns the intensity factor from power, else pace, else heart rate; or null. Pace and heart rate
 * take the factor of their zone: as a plain ratio to threshold, a correctly paced easy run would
 * score up to 57% above its plan.
 */
function measureIntensityFactor(log) {
  const { sportThreshold, avgPowerW, distanceM, avgHr } = log;
  const sport = getThresholdSport(log.sport);
  if (sport === 'bike' && sportThreshold && avgPowerW) {
    return Math.min(avgPowerW / sportThreshold, INTENSITY_FACTORS[5]);
  }
  if (hasPace(sport) && sportThreshold && distanceM) {
    const paceSec = calculatePaceSec({ distanceM, durationSec: log.sportDurationSec }, sport);
    return INTENSITY_FACTORS[findZone(sport, paceSec, sportThreshold)];
  }
  if (avgHr && findHeartRateScale(sport, log)) {
    return INTENSITY_FACTORS[findZone('heartRate', avgHr, log.thresholdHr)];
  }
  return null;
}

/** Assumes the planned intensity, or zone 2 for an unplanned log. */
function calculateAssumedLoad({ snapshot, actualDurationSec }) {
  if (!snapshot) return calculateIntensityLoad(actualDurationSec, INTENSITY_FACTORS[MAX_EASY_ZONE]);
  return getWorkout(snapshot).load * (actualDurationSec / (snapshot.durationMin * 60));
}

/** `log` has the metrics of its linked activities, and `actualDurationSec`. */
export function calculateActualLoad(log) {
  // The activity is on another phone, or was erased.
  if (log.actualDurationSec === null) return log.snapshot ? getWorkout(log.snapshot).load : 0;

  const intensityFactor = measureIntensityFactor(log);
  if (intensityFactor === null) return calculateAssumedLoad(log);
  const measuredLoad = calculateIntensityLoad(log.actualDurationSec, intensityFactor);
  // A swim's average pace includes its rests, so it can only show that the swim was harder.
  return log.sport === 'swim' ? Math.max(measuredLoad, calculateAssumedLoad(log)) : measuredLoad;
}
