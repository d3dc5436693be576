// Divides the duration of a prescription or a log between its sports.
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';

import { getBrickRunMin } from '../workouts/builders/brickSteps.js';
import { getStrengthBlockMin } from '../workouts/builders/durations.js';
import { getTemplate } from '../workouts/catalog.js';
import {
  combineActivityMetrics,
  excludeReplacedCopies,
  getActivityDurationSec,
  mergeActivitiesBySport,
} from './activityMetrics.js';

/** Returns the minutes of sport in a prescription of sessionSport, without a strength block. */
export function getPlannedMin(prescription, sessionSport, sport = sessionSport) {
  const { durationMin } = prescription;
  if (sessionSport !== 'brick')
    return durationMin - getStrengthBlockMin(prescription, sessionSport);
  const runMin = getBrickRunMin(prescription);
  return sport === 'run' ? runMin : durationMin - runMin;
}

/** Returns getPlannedMin of each sport, such as `{ bike: 100, run: 20 }`. */
export function getPlannedMinBySport(
  prescription,
  sport = getTemplate(prescription.templateId, prescription.sport).sport,
) {
  const getLegMin = (legSport) => getPlannedMin(prescription, sport, legSport);
  return sport === 'brick'
    ? { bike: getLegMin('bike'), run: getLegMin('run') }
    : { [sport]: getLegMin(sport) };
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
function getBrickLegSeconds(log, activities) {
  const { snapshot, source, actualDurationMin: typedMin } = log;
  const hasChosenLegs = source !== 'manual' && activities.some((leg) => leg.isManuallyLinked);
  const prescription = snapshot ?? { durationMin: typedMin };
  const plannedSeconds = mapValues(getPlannedMinBySport(prescription, 'brick'), (min) => min * 60);
  const legSeconds = {
    ...(!hasChosenLegs && plannedSeconds),
    ...mapValues(mergeActivitiesBySport(activities), getActivityDurationSec),
  };
  if (typedMin === null) return legSeconds;
  const totalSec = sum(Object.values(legSeconds));
  return mapValues(legSeconds, (legSec) => (legSec * typedMin * 60) / totalSec);
}

/** Returns undefined for a log with no typed, recorded or planned duration. */
function getSingleSportSec(log, activities) {
  const { sport, snapshot, actualDurationMin: typedMin } = log;
  if (typedMin !== null) return excludeStrengthBlock(typedMin, log) * 60;
  if (activities.length > 0) return combineActivityMetrics(activities).durationSec;
  return snapshot ? getPlannedMin(snapshot, sport) * 60 : undefined;
}

/** A real swim, which has a recording or a distance, can complete a dryland session. */
export function getActualSport({ sport, distanceM }, activities) {
  const isSwim =
    sport === 'dryland' && (distanceM || excludeReplacedCopies(activities)[0]?.sport === 'swim');
  return isSwim ? 'swim' : sport;
}

/**
 * Returns `{ sport, durationSec }` for each sport of a stored log: as typed, else as recorded in
 * activities, else as planned.
 */
export function listSportDurations(log, activities) {
  if (log.sport === 'brick') {
    return map(getBrickLegSeconds(log, activities), (durationSec, sport) => ({
      sport,
      durationSec,
    }));
  }
  const durationSec = getSingleSportSec(log, activities);
  return durationSec === undefined ? [] : [{ sport: getActualSport(log, activities), durationSec }];
}
