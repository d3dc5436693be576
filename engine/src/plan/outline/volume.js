// Sets a week's target: the minutes to plan and the load that its sessions may not exceed.
import { floorToStep } from '../../rules/durations.js';
import { MAX_LOAD_RATIO } from '../../rules/growth.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { calculateIntensityLoad, INTENSITY_FACTORS } from '../../workouts/load.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { isLoadingWeek } from './phases.js';

// Minutes may rise faster than load in a week that is less intense than the last.
const MAX_VOLUME_RATIO = 1.15;
// Hard work may displace this share of the last loading week's minutes, and no more.
const MAX_DISPLACED_SHARE = 0.03;
// Three weeks in four are loading weeks, and a few of those add intensity instead of minutes.
const RISING_WEEK_SHARE = 0.65;
const FITNESS_WEEKLY_INCREASE_MIN = 15;
const RECOVERY_LOAD_RATIO = 0.7;
const TAPER_LOAD_RATIO = 0.6;
const SECOND_TAPER_LOAD_RATIO = 0.4;
// A reduced week starts with these extra minutes for each session, and is then trimmed to its load.
// They make up for its greater share of zone 1: warm-ups, cool-downs and recovery sessions.
const REDUCED_SESSION_MARGIN_MIN = 4;
// The share of the starting volume in each recovery week after a race.
const POST_RACE_DURATION_SCALES = [0.5, 0.6, 0.7];

/** Returns the limit that maxWeeklyHours puts on a week's minutes, or Infinity. */
export function getMaxVolumeMin({ maxWeeklyHours }) {
  return floorToStep((maxWeeklyHours ?? Infinity) * 60);
}

/** Counts removedSessions too, so that an edit's lack of room does not lower the later weeks. */
function getTotals(week) {
  const totals = { volumeMin: 0, load: 0, hardMin: 0 };
  [...listFullWeekSessions(week), ...(week.removedSessions ?? [])].forEach((session) => {
    const { load, hardMin } = getWorkout(session);
    totals.volumeMin += session.durationMin;
    totals.load += load;
    totals.hardMin += hardMin;
  });
  return totals;
}

/** Spreads the rise to the peak evenly over the loading weeks that remain before the peak phase. */
function getNextVolumeMin(weekContext, lastVolumeMin) {
  if (weekContext.weeksToRace === Infinity) return lastVolumeMin + FITNESS_WEEKLY_INCREASE_MIN;
  const weeksToPeak = Math.max(0, weekContext.weeksToRace - weekContext.goal.taperWeekCount - 1);
  const increaseCount = 1 + Math.floor(weeksToPeak * RISING_WEEK_SHARE);
  return lastVolumeMin + (weekContext.peakVolumeMin - lastVolumeMin) / increaseCount;
}

function getLoadingTarget(weekContext, startingMin, lastLoading) {
  if (!lastLoading) {
    return { volumeMin: startingMin, minVolumeMin: 0, durationScale: 1, maxLoad: Infinity };
  }
  const volumeMin = Math.min(
    startingMin ?? getNextVolumeMin(weekContext, lastLoading.volumeMin),
    weekContext.peakVolumeMin,
    MAX_VOLUME_RATIO * lastLoading.volumeMin,
  );
  return {
    volumeMin,
    minVolumeMin: (1 - MAX_DISPLACED_SHARE) * Math.min(volumeMin, lastLoading.volumeMin),
    durationScale: 1,
    maxLoad: MAX_LOAD_RATIO * lastLoading.load,
  };
}

function getReducedLoadRatio({ phase, race, goal }) {
  if (phase === 'recovery') return RECOVERY_LOAD_RATIO;
  return race && goal.taperWeekCount > 1 ? SECOND_TAPER_LOAD_RATIO : TAPER_LOAD_RATIO;
}

function getReducedTarget(weekContext, startingMin, lastLoading) {
  const { raceWeek } = weekContext.summary;
  const loadRatio = getReducedLoadRatio(weekContext);
  const referenceLoad =
    lastLoading?.load ?? calculateIntensityLoad(startingMin * 60, INTENSITY_FACTORS[2]);
  const volumeMin = startingMin ?? lastLoading.volumeMin;
  const target = {
    volumeMin,
    minVolumeMin: 0,
    durationScale: 1,
    maxLoad: loadRatio * referenceLoad,
  };
  // Race week has its own sessions. The other reduced weeks are a normal week, scaled down.
  if (weekContext.race) return { ...target, volumeMin: loadRatio * volumeMin };
  const postRaceScale =
    raceWeek && POST_RACE_DURATION_SCALES[weekContext.index - raceWeek.index - 1];
  if (postRaceScale) return { ...target, durationScale: postRaceScale };
  // A hard minute has the load of about two easy ones.
  const hardShare = lastLoading ? lastLoading.hardMin / lastLoading.volumeMin : 0;
  const marginShare =
    (REDUCED_SESSION_MARGIN_MIN * weekContext.schedule.sessionsPerWeek) / volumeMin;
  return { ...target, durationScale: loadRatio * (1 + hardShare) + marginShare };
}

/**
 * Returns the target of a week's last seven days. The sessions share volumeMin and are then
 * multiplied by durationScale. To keep maxLoad they are trimmed as far as minVolumeMin before
 * they lose hard minutes.
 */
export function getWeekTarget(weekContext) {
  const startingHours = weekContext.startingHours ?? weekContext.summary.startingHours;
  const startingMin = startingHours && Math.min(startingHours * 60, weekContext.peakVolumeMin);
  const { lastLoadingWeek } = weekContext.summary;
  const getTarget = isLoadingWeek(weekContext) ? getLoadingTarget : getReducedTarget;
  return getTarget(weekContext, startingMin, lastLoadingWeek && getTotals(lastLoadingWeek));
}
