// Sets a week's target: the minutes to plan and the load that its sessions may not exceed.
import { DURATION_STEP_MIN, floorToStep } from '../../rules/durations.js';
import { MAX_LOAD_RATIO } from '../../rules/growth.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { calculateIntensityLoad, INTENSITY_FACTORS } from '../../workouts/load.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { getStartingHours } from './goal.js';

// Minutes may rise faster than load in a week that is less intense than the last.
const MAX_VOLUME_RATIO = 1.15;
// Hard work may displace this share of the last loading week's minutes, and no more.
const MAX_DISPLACED_SHARE = 0.03;
// Three weeks in four are loading weeks, and a few of those add intensity instead of minutes.
const RISING_WEEK_SHARE = 0.65;
// The weekly rise in minutes that MAX_LOAD_RATIO allows after rounding, at a constant intensity.
const SUSTAINED_VOLUME_RATIO = 1.07;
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

/** Includes removedSessions, so that an edit's lack of room does not lower the later weeks. */
function listSessionTotals(week) {
  return listFullWeekSessions(week)
    .concat(week.removedSessions ?? [])
    .map((session) => {
      const { load, hardMin } = getWorkout(session);
      return { durationMin: session.durationMin, load, hardMin };
    });
}

function getLastLoadingTotals({ lastLoadingWeek, lastLoadingSlots }) {
  let volumeMin = 0;
  let load = 0;
  let hardMin = 0;
  const sessionTotals = lastLoadingSlots ?? listSessionTotals(lastLoadingWeek);
  sessionTotals.forEach((totals) => {
    volumeMin += totals.durationMin;
    load += totals.load;
    hardMin += totals.hardMin;
  });
  return { volumeMin, load, hardMin };
}

/**
 * Returns the minutes at which the volume peaks: goal.addedHours above the latest start, less the
 * risenHours before it.
 */
export function getPeakVolumeMin(state, { summary, goal, schedule }) {
  const { hours, risenHours = 0, weekIndex = 1 } = summary.start ?? {};
  // Without currentWeeklyHours, the peak follows the default of the present race, not the first.
  const startingHours =
    weekIndex === 1 && !state.profile.currentWeeklyHours
      ? Math.max(hours ?? 0, getStartingHours(state))
      : (hours ?? getStartingHours(state));
  const goalHours = startingHours + Math.max(0, goal.addedHours - risenHours);
  const peakHours = Math.min(Math.max(goalHours, summary.regainHours ?? 0), goal.maxHours);
  return Math.min(peakHours * 60, getMaxVolumeMin(schedule));
}

/** Returns how many loading weeks after this one can still raise the volume before its peak. */
function countLaterIncreases({ weeksToRace, goal }) {
  return Math.floor(Math.max(0, weeksToRace - goal.taperWeekCount - 1) * RISING_WEEK_SHARE);
}

/** Spreads the rise to the peak evenly over the loading weeks that remain before the peak phase. */
function getEvenVolumeMin(weekContext, lastVolumeMin) {
  if (weekContext.weeksToRace === Infinity) return lastVolumeMin + FITNESS_WEEKLY_INCREASE_MIN;
  const increaseCount = 1 + countLaterIncreases(weekContext);
  return lastVolumeMin + (weekContext.peakVolumeMin - lastVolumeMin) / increaseCount;
}

/** Returns the volume below which a half or full plan cannot reach its peak, or else 0. */
function getRequiredVolumeMin(weekContext) {
  if (!weekContext.goal.isLongCourse) return 0;
  return weekContext.peakVolumeMin / SUSTAINED_VOLUME_RATIO ** countLaterIncreases(weekContext);
}

function getLoadingTarget(weekContext, startingMin, lastLoading) {
  if (!lastLoading) return { volumeMin: startingMin };
  const lastMin = lastLoading.volumeMin;
  const requiredMin = startingMin ? 0 : getRequiredVolumeMin(weekContext);
  const regainMin = Math.min(60 * (weekContext.summary.regainHours ?? 0), MAX_LOAD_RATIO * lastMin);
  const volumeMin = Math.min(
    startingMin ?? Math.max(getEvenVolumeMin(weekContext, lastMin), requiredMin, regainMin),
    weekContext.peakVolumeMin,
    MAX_VOLUME_RATIO * lastMin,
  );
  const heldMin = (1 - MAX_DISPLACED_SHARE) * Math.min(volumeMin, lastMin);
  const keptMin = Math.max(
    heldMin,
    Math.min(volumeMin, requiredMin, MAX_LOAD_RATIO * lastMin - DURATION_STEP_MIN / 2),
  );
  return {
    volumeMin,
    minVolumeMin: floorToStep(keptMin),
    heldVolumeMin: floorToStep(heldMin),
    maxLoad: MAX_LOAD_RATIO * lastLoading.load,
    prioritizesVolume: requiredMin > lastMin,
    isLower: volumeMin < (1 - MAX_DISPLACED_SHARE) * lastMin,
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
  const maxLoad = loadRatio * referenceLoad;
  // Race week has its own sessions. The other reduced weeks are a normal week, scaled down.
  if (weekContext.race) return { volumeMin: loadRatio * volumeMin, maxLoad };
  const postRaceScale =
    raceWeek && POST_RACE_DURATION_SCALES[weekContext.index - raceWeek.index - 1];
  if (postRaceScale) return { volumeMin, maxLoad, durationScale: postRaceScale };
  // A hard minute has the load of about two easy ones.
  const hardShare = lastLoading ? lastLoading.hardMin / lastLoading.volumeMin : 0;
  const marginShare =
    (REDUCED_SESSION_MARGIN_MIN * weekContext.schedule.sessionsPerWeek) / volumeMin;
  return { volumeMin, maxLoad, durationScale: loadRatio * (1 + hardShare) + marginShare };
}

/**
 * Returns the target of a week's last seven days. The sessions share volumeMin and are then
 * multiplied by durationScale, within maxVolumeMin. To keep maxLoad they are trimmed as far as
 * minVolumeMin before they lose hard minutes or, with prioritizesVolume, whole hard sessions.
 * isLower tells that the volume falls below the last loading week's. heldVolumeMin is the
 * minVolumeMin of a week that need not rise.
 */
export function getWeekTarget(weekContext) {
  const { summary } = weekContext;
  const { startingHours, lastLoadingWeek, isRestart } = summary;
  const startingMin = startingHours && Math.min(startingHours * 60, weekContext.peakVolumeMin);
  const lastLoading =
    lastLoadingWeek && !(isRestart && startingMin) ? getLastLoadingTotals(summary) : undefined;
  const getTarget = weekContext.isLoading ? getLoadingTarget : getReducedTarget;
  const target = getTarget(weekContext, startingMin, lastLoading);
  return {
    volumeMin: target.volumeMin,
    durationScale: target.durationScale ?? 1,
    minVolumeMin: target.minVolumeMin ?? 0,
    heldVolumeMin: target.heldVolumeMin ?? 0,
    maxVolumeMin: getMaxVolumeMin(weekContext.schedule),
    maxLoad: target.maxLoad ?? Infinity,
    prioritizesVolume: target.prioritizesVolume ?? false,
    isLower: target.isLower ?? false,
  };
}
