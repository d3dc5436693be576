// Divides the duration of a prescription or a log between its sports.
import sum from 'lodash/sum.js';

import { getBrickRunMin } from '../workouts/builders/brickSteps.js';
import { getStrengthBlockMin } from '../workouts/builders/durations.js';
import {
  combineActivityMetrics,
  excludeReplacedCopies,
  getActivityDurationSec,
  mergeActivitiesBySport,
} from './activityMetrics.js';

/** Returns the minutes of sport in a prescription of sessionSport, without a strength block. */
export function getPlannedMin(prescription, sessionSport, sport = sessionSport) {
  const { durationMin } = prescription;
  if (sessionSport !== 'brick') {
    if (!prescription.hasStrengthBlock) return durationMin;
    return durationMin - getStrengthBlockMin(prescription, sessionSport);
  }
  const runMin = getBrickRunMin(prescription);
  return sport === 'run' ? runMin : durationMin - runMin;
}

/** The block comes last, so it takes only the minutes of typedMin beyond the sport's planned ones. */
function excludeStrengthBlock(typedMin, snapshot, sport) {
  const blockMin = snapshot ? getStrengthBlockMin(snapshot, sport) : 0;
  if (blockMin === 0) return typedMin;
  return Math.max(typedMin - blockMin, Math.min(typedMin, snapshot.durationMin - blockMin));
}

/**
 * A leg with no activity counts as planned: the athlete marked it done, or its recording is on
 * another phone. It counts nothing when the athlete chose the activities of an imported log.
 */
function forEachBrickDuration(log, activities, callback) {
  const { snapshot, source, actualDurationMin: typedMin } = log;
  const hasChosenLegs = source !== 'manual' && activities.some((leg) => leg.isManuallyLinked);
  const prescription = snapshot ?? { durationMin: typedMin };
  const getPlannedSec = (sport) => getPlannedMin(prescription, 'brick', sport) * 60;
  const legSeconds = hasChosenLegs
    ? {}
    : { bike: getPlannedSec('bike'), run: getPlannedSec('run') };
  if (activities.length > 0) {
    Object.values(mergeActivitiesBySport(activities)).forEach((leg) => {
      legSeconds[leg.sport] = getActivityDurationSec(leg);
    });
  }
  const totalSec = sum(Object.values(legSeconds));
  Object.keys(legSeconds).forEach((sport) => {
    const legSec = legSeconds[sport];
    const durationSec = typedMin === null ? legSec : (legSec * typedMin * 60) / totalSec;
    callback(sport, durationSec);
  });
}

/** Returns undefined for a log with no typed, recorded or planned duration. */
function getSingleSportSec(log, activities) {
  const { sport, snapshot, actualDurationMin: typedMin } = log;
  if (typedMin !== null) return excludeStrengthBlock(typedMin, snapshot, sport) * 60;
  if (activities.length > 0) return combineActivityMetrics(activities).durationSec;
  return snapshot ? getPlannedMin(snapshot, sport) * 60 : undefined;
}

/** A real swim, which has a recording or a distance, can complete a dryland session. */
export function getActualSport(log, activities) {
  const { sport } = log;
  if (sport !== 'dryland') return sport;
  return log.distanceM || excludeReplacedCopies(activities)[0]?.sport === 'swim' ? 'swim' : sport;
}

/**
 * Calls `callback(sport, durationSec)` for each sport of a stored log. durationSec is as typed, else
 * as recorded in activities, else as planned.
 */
export function forEachSportDuration(log, activities, callback) {
  if (log.sport === 'brick') {
    forEachBrickDuration(log, activities, callback);
    return;
  }
  const durationSec = getSingleSportSec(log, activities);
  if (durationSec !== undefined) callback(getActualSport(log, activities), durationSec);
}
