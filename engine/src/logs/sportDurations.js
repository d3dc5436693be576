// Divides the duration of a prescription or a log between its sports.
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';

import { getBrickRunMin } from '../workouts/builders/brickSteps.js';
import { getStrengthBlockMin } from '../workouts/builders/durations.js';
import { getTemplate } from '../workouts/catalog.js';

/** Returns minutes such as `{ bike: 100, run: 20 }`, without those of a strength block. */
export function getPlannedMinBySport(
  prescription,
  sport = getTemplate(prescription.templateId, prescription.sport).sport,
) {
  const { durationMin } = prescription;
  if (sport !== 'brick') return { [sport]: durationMin - getStrengthBlockMin(prescription, sport) };
  const runMin = getBrickRunMin(prescription);
  return { bike: durationMin - runMin, run: runMin };
}

/** The block comes last, so it takes only the minutes of typedMin beyond the sport's planned ones. */
function excludeStrengthBlock(typedMin, { snapshot, sport }) {
  if (!snapshot) return typedMin;
  const blockMin = getStrengthBlockMin(snapshot, sport);
  return Math.max(typedMin - blockMin, Math.min(typedMin, snapshot.durationMin - blockMin));
}

/**
 * A leg with no activity counts as planned: the athlete marked it done, or its recording is on
 * another phone. It counts nothing when the athlete chose the activities of an imported log.
 */
function getBrickLegSeconds(log, recordedMetrics, activities) {
  const { snapshot, source, actualDurationMin: typedMin } = log;
  const hasChosenLegs = source !== 'manual' && activities.some((leg) => leg.isManuallyLinked);
  const prescription = snapshot ?? { durationMin: typedMin };
  const plannedSeconds = mapValues(getPlannedMinBySport(prescription, 'brick'), (min) => min * 60);
  const legSeconds = {
    ...(!hasChosenLegs && plannedSeconds),
    ...recordedMetrics?.durationSecBySport,
  };
  if (typedMin === null) return legSeconds;
  const totalSec = sum(Object.values(legSeconds));
  return mapValues(legSeconds, (legSec) => (legSec * typedMin * 60) / totalSec);
}

/**
 * Returns the seconds of each sport in a stored log: as typed, else as in recordedMetrics (the
 * result of combineActivityMetrics for activities, if any), else as planned.
 */
export function getActualSecBySport(log, actualSport, recordedMetrics, activities) {
  const { sport, snapshot, actualDurationMin: typedMin } = log;
  if (sport === 'brick') return getBrickLegSeconds(log, recordedMetrics, activities);
  if (typedMin !== null) return { [actualSport]: excludeStrengthBlock(typedMin, log) * 60 };
  if (recordedMetrics) return { [actualSport]: recordedMetrics.durationSec };
  return snapshot ? { [actualSport]: getPlannedMinBySport(snapshot, sport)[sport] * 60 } : {};
}
