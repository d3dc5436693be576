// The exerciseLevel of dryland and of strength: the baseline's, moved by the athlete's ratings and
// at most one step above what they have completed. A strength block counts as strength.
import once from 'lodash/once.js';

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

/** Returns `{ offset, completedLevel, recentFromDate }` from the logs before date. */
function calculateProgress({ logs, ratedLogs }, date) {
  const toDate = addDays(date, -1);
  const recentRange = { fromDate: addDays(date, -COMPLETION_DAY_COUNT), toDate };
  const ratingRange = { fromDate: addDays(date, -RATING_DAY_COUNT), toDate };
  const completedLogs = sliceByRange(logs, recentRange).filter(isCompleted);
  return {
    offset: calculateRatingOffset(sliceByRange(ratedLogs, ratingRange)),
    completedLevel: completedLogs.length > 0 ? Math.max(...completedLogs.map(getLoggedLevel)) : 0,
    recentFromDate: recentRange.fromDate,
  };
}

/** Returns the logs of sport that the progress on a date of range depends on. */
function readLogs(state, sport, range) {
  return {
    logs: listRecordsInRange(state, 'logs', prependDays(range, COMPLETION_DAY_COUNT)).filter(
      ({ sport: logSport, snapshot }) => snapshot && getExerciseSport(logSport, snapshot) === sport,
    ),
    // The rating of a session that ends with a strength block is that of its swim, ride or run.
    ratedLogs: listRecordsInRange(state, 'logs', prependDays(range, RATING_DAY_COUNT)).filter(
      (log) => log.sport === sport && log.snapshot,
    ),
  };
}

/**
 * Returns `{ upcomingSessions, getRise }` for the baseline of sport in range. Only getRise, which few
 * drafts need, reads the sessions before firstProjectedDate.
 */
function readBaseline(state, sport, range, firstProjectedDate) {
  const outages = listPeriodAdjustments(state, 'equipmentOutage');
  const isPoolLostOn = (date) =>
    !removeOutageEquipment(getSchedulePeriod(state.plan, date).equipment, outages, date).pool;
  const isDryland = sport === 'dryland';
  const listSessions = (fromDate, toDate) =>
    listBaselineSessions(state.plan, { fromDate, toDate }).filter(
      (session) =>
        getExerciseSport(session.sport, session) === sport ||
        (isDryland && session.sport === 'swim' && isPoolLostOn(session.date)),
    );
  const upcomingSessions = listSessions(firstProjectedDate, range.toDate);
  const listAllSessions = once(() => {
    const fromDate = addDays(range.fromDate, -COMPLETION_DAY_COUNT);
    return listSessions(fromDate, addDays(firstProjectedDate, -1)).concat(upcomingSessions);
  });

  /** Returns how far baselineLevel on date exceeds that of the sessions since fromDate. */
  function getRise(baselineLevel, date, fromDate) {
    const sessions = sliceByRange(listAllSessions(), { fromDate, toDate: addDays(date, -1) });
    // The first dryland after the loss of a pool has the level of the swims, which is no rise.
    if (sessions.length === 0 && isDryland && isPoolLostOn(date)) return 0;
    return baselineLevel - Math.max(0, ...sessions.map(getPlannedExerciseLevel));
  }
  return { upcomingSessions, getRise };
}

function calculateLevel(progress, prescription, date, getRise) {
  const baselineLevel = getPlannedExerciseLevel(prescription);
  const ratedLevel = Math.max(EXERCISE_LEVEL_LIMITS.min, baselineLevel + progress.offset);
  let maxLevel = progress.completedLevel + 1;
  if (maxLevel < ratedLevel) {
    // Where the baseline itself rises by more than one, that rise is the step.
    const rise = getRise(baselineLevel, date, progress.recentFromDate);
    maxLevel = progress.completedLevel + Math.max(1, rise);
  }
  return {
    exerciseLevel: Math.min(ratedLevel, maxLevel, EXERCISE_LEVEL_LIMITS.max),
    isLimited: maxLevel < ratedLevel,
  };
}

/**
 * Returns a function that gives `{ exerciseLevel, isLimited }` for a draft of sport in range. It must
 * get the drafts in date order.
 */
export function createLevelCalculator(state, sport, { fromDate, toDate }, { today }) {
  const range = { fromDate: getEarlierDate(fromDate, today), toDate };
  const sources = readLogs(state, sport, range);

  const firstProjectedDate = sources.logs.some((log) => log.date === today)
    ? addDays(today, 1)
    : today;
  const { upcomingSessions, getRise } = readBaseline(state, sport, range, firstProjectedDate);
  const projectedProgress = calculateProgress(sources, firstProjectedDate);
  let projectedCount = 0;

  /** Counts the upcoming sessions before date as done as prescribed. */
  function getProgress(date) {
    if (date < firstProjectedDate) return calculateProgress(sources, date);
    for (; upcomingSessions[projectedCount]?.date < date; projectedCount += 1) {
      const session = upcomingSessions[projectedCount];
      const { exerciseLevel } = calculateLevel(projectedProgress, session, session.date, getRise);
      projectedProgress.completedLevel = Math.max(projectedProgress.completedLevel, exerciseLevel);
    }
    return projectedProgress;
  }
  return ({ date, prescription }) => calculateLevel(getProgress(date), prescription, date, getRise);
}
