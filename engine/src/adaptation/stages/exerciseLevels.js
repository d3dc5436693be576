// The exerciseLevel of dryland and of strength: the baseline's, moved by the athlete's ratings and
// at most one step above what they have completed. A strength block counts as strength.
import { addDays } from '../../dates.js';
import { isTooHard } from '../../logs/history.js';
import { getEarlierDate, prependDays, sliceByRange } from '../../ranges.js';
import { listPeriodAdjustments, listRecordsInRange } from '../../records.js';
import { getSchedulePeriod, listBaselineSessions } from '../../schedule/lookup.js';
import { LIMITS } from '../../schemas/fields.js';
import { EXERCISE_LEVEL_LIMITS } from '../../schemas/prescription.js';
import { getPlannedExerciseLevel } from '../../workouts/selectExercise.js';
import { removeOutageEquipment } from './outages.js';

const COMPLETION_DAY_COUNT = 56;
const RATING_DAY_COUNT = 182;
const EASY_STREAK_LENGTH = 2;

// Repetitions are not timed, so all sets can be completed in less than durationMin.
const MIN_COMPLETED_SHARE = 2 / 3;

/** Returns 'dryland' or 'strength', or null for a session with no exercises. */
export function getExerciseSport(sport, prescription) {
  if (sport === 'dryland' || sport === 'strength') return sport;
  return prescription.hasStrengthBlock ? 'strength' : null;
}

function getLoggedLevel({ snapshot }) {
  return snapshot.exerciseLevel ?? getPlannedExerciseLevel(snapshot);
}

/** Less than the rating offset when the session was limited, or was at the highest level. */
function getLoggedOffset(log) {
  return getLoggedLevel(log) - getPlannedExerciseLevel(log.snapshot);
}

function isCompleted({ actualDurationMin, snapshot: { durationMin } }) {
  return (actualDurationMin ?? durationMin) >= MIN_COMPLETED_SHARE * durationMin;
}

/** Returns the levels that the ratings of logs, oldest first, add to the baseline's. */
function calculateRatingOffset(logs) {
  let offset = 0;
  let streakLength = 0;
  logs.forEach((log) => {
    const wasTooHard = isTooHard(log);
    streakLength = log.feel === LIMITS.feel.min && !wasTooHard ? streakLength + 1 : 0;
    if (wasTooHard) offset = getLoggedOffset(log) - 1;
    if (streakLength === EASY_STREAK_LENGTH) {
      offset = Math.max(offset, getLoggedOffset(log) + 1);
      streakLength = 0;
    }
  });
  return offset;
}

/** Returns `{ offset, completedLevel, plannedLevel }` from the logs and sessions before date. */
function calculateProgress({ logs, ratedLogs, baselineSessions }, date) {
  const toDate = addDays(date, -1);
  const recentRange = { fromDate: addDays(date, -COMPLETION_DAY_COUNT), toDate };
  const ratingRange = { fromDate: addDays(date, -RATING_DAY_COUNT), toDate };
  const completedLogs = sliceByRange(logs, recentRange).filter(isCompleted);
  return {
    offset: calculateRatingOffset(sliceByRange(ratedLogs, ratingRange)),
    completedLevel: completedLogs.length > 0 ? Math.max(...completedLogs.map(getLoggedLevel)) : 0,
    plannedLevel: Math.max(
      0,
      ...sliceByRange(baselineSessions, recentRange).map(getPlannedExerciseLevel),
    ),
  };
}

function calculateLevel({ offset, completedLevel, plannedLevel }, baselineLevel, isPoolLost) {
  const ratedLevel = Math.max(EXERCISE_LEVEL_LIMITS.min, baselineLevel + offset);
  // Where the baseline itself rises by more than one, that rise is the step. The first dryland
  // after the loss of a pool has the level of the swims, which is no such rise.
  const baselineRise = isPoolLost && plannedLevel === 0 ? 0 : baselineLevel - plannedLevel;
  const maxLevel = completedLevel + Math.max(1, baselineRise);
  return {
    exerciseLevel: Math.min(ratedLevel, maxLevel, EXERCISE_LEVEL_LIMITS.max),
    isLimited: maxLevel < ratedLevel,
  };
}

/** Changes progress as a session at baselineLevel does when it is done as prescribed. */
function advanceProgress(progress, baselineLevel, isPoolLost) {
  const { exerciseLevel } = calculateLevel(progress, baselineLevel, isPoolLost);
  progress.completedLevel = Math.max(progress.completedLevel, exerciseLevel);
  progress.plannedLevel = Math.max(progress.plannedLevel, baselineLevel);
}

/** Returns the logs and baseline sessions of sport that the progress on a date of range depends on. */
function readSources(state, sport, range, isPoolLostOn) {
  const recentRange = prependDays(range, COMPLETION_DAY_COUNT);
  return {
    logs: listRecordsInRange(state, 'logs', recentRange).filter(
      (log) => log.snapshot && getExerciseSport(log.sport, log.snapshot) === sport,
    ),
    // The rating of a session that ends with a strength block is that of its swim, ride or run.
    ratedLogs: listRecordsInRange(state, 'logs', prependDays(range, RATING_DAY_COUNT)).filter(
      (log) => log.sport === sport && log.snapshot,
    ),
    baselineSessions: listBaselineSessions(state.plan, recentRange).filter(
      (session) =>
        getExerciseSport(session.sport, session) === sport ||
        (session.sport === 'swim' && isPoolLostOn(session.date)),
    ),
  };
}

/**
 * Returns a function that gives `{ exerciseLevel, isLimited }` for a draft of sport in range. It must
 * get the drafts in date order.
 */
export function createLevelCalculator(state, sport, { fromDate, toDate }, { today }) {
  const outages = listPeriodAdjustments(state, 'equipmentOutage');
  const isPoolLostOn = (date) =>
    sport === 'dryland' &&
    !removeOutageEquipment(getSchedulePeriod(state.plan, date).equipment, outages, date).pool;
  const range = { fromDate: getEarlierDate(fromDate, today), toDate };
  const sources = readSources(state, sport, range, isPoolLostOn);

  const firstProjectedDate = sources.logs.some((log) => log.date === today)
    ? addDays(today, 1)
    : today;
  const upcomingSessions = sliceByRange(sources.baselineSessions, { fromDate: firstProjectedDate });
  const projectedProgress = calculateProgress(sources, firstProjectedDate);
  let projectedCount = 0;

  function getProgress(date) {
    if (date < firstProjectedDate) return calculateProgress(sources, date);
    for (; upcomingSessions[projectedCount]?.date < date; projectedCount += 1) {
      const session = upcomingSessions[projectedCount];
      advanceProgress(
        projectedProgress,
        getPlannedExerciseLevel(session),
        isPoolLostOn(session.date),
      );
    }
    return projectedProgress;
  }
  return ({ date, prescription }) =>
    calculateLevel(getProgress(date), getPlannedExerciseLevel(prescription), isPoolLostOn(date));
}
