// The exerciseLevel of dryland and of strength: the baseline's, moved by the athlete's ratings and
// at most one step above what they have completed. A strength block counts as strength.
import min from 'lodash/min.js';

import { addDays } from '../../dates.js';
import { isTooHard } from '../../logs/history.js';
import { sliceByRange } from '../../ranges.js';
import { listRecordsInRange } from '../../records.js';
import { getSchedulePeriod, listBaselineSessions } from '../../schedule/lookup.js';
import { LIMITS } from '../../schemas/fields.js';
import { EXERCISE_LEVEL_LIMITS } from '../../schemas/prescription.js';
import { getPlannedExerciseLevel } from '../../workouts/selectExercise.js';
import { listPeriods } from '../periods.js';
import { removeOutageEquipment } from './outages.js';

const COMPLETION_DAY_COUNT = 56;
const RATING_DAY_COUNT = 182;
const EASY_STREAK_LENGTH = 2;

// Repetitions are not timed, so all sets can be completed in less than durationMin.
const MIN_COMPLETED_SHARE = 2 / 3;

/** Returns 'dryland' or 'strength', or null for a session with no exercises. */
export function getExerciseSport(sport, { hasStrengthBlock }) {
  if (sport === 'dryland' || sport === 'strength') return sport;
  return hasStrengthBlock ? 'strength' : null;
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
function calculateProgress({ sport, logs, baselineSessions }, date) {
  const getRange = (dayCount) => ({
    fromDate: addDays(date, -dayCount),
    toDate: addDays(date, -1),
  });
  const recentRange = getRange(COMPLETION_DAY_COUNT);
  const completedLogs = sliceByRange(logs, recentRange).filter(isCompleted);
  // The rating of a session that ends with a strength block is that of its swim, ride or run.
  const ratedLogs = sliceByRange(logs, getRange(RATING_DAY_COUNT)).filter(
    (log) => log.sport === sport,
  );
  return {
    offset: calculateRatingOffset(ratedLogs),
    completedLevel: completedLogs.length > 0 ? Math.max(...completedLogs.map(getLoggedLevel)) : 0,
    plannedLevel: Math.max(
      0,
      ...sliceByRange(baselineSessions, recentRange).map(getPlannedExerciseLevel),
    ),
  };
}

function calculateLevel({ offset, completedLevel, plannedLevel }, { level, isPoolLost }) {
  const baselineLevel = getPlannedExerciseLevel({ level });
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

/** Returns `{ date, progress }` after each of sessions, each taken as done as prescribed. */
function projectProgress(initialProgress, sessions) {
  let progress = initialProgress;
  return sessions.map((session) => {
    const { exerciseLevel } = calculateLevel(progress, session);
    progress = {
      offset: progress.offset,
      completedLevel: Math.max(progress.completedLevel, exerciseLevel),
      plannedLevel: Math.max(progress.plannedLevel, getPlannedExerciseLevel(session)),
    };
    return { date: session.date, progress };
  });
}

/** Returns a function that gives `{ exerciseLevel, isLimited }` for a draft of sport in range. */
export function createLevelCalculator(state, sport, { fromDate, toDate }, { today }) {
  const getRange = (dayCount) => ({ fromDate: addDays(min([fromDate, today]), -dayCount), toDate });
  const range = getRange(COMPLETION_DAY_COUNT);
  const outages = listPeriods(state, 'equipmentOutage', range);
  const isPoolLostOn = (date) =>
    sport === 'dryland' &&
    !removeOutageEquipment(getSchedulePeriod(state.plan, date).equipment, outages, date).pool;
  const logs = listRecordsInRange(state, 'logs', getRange(RATING_DAY_COUNT)).filter(
    (log) => log.snapshot && getExerciseSport(log.sport, log.snapshot) === sport,
  );
  const baselineSessions = listBaselineSessions(state.plan, range)
    .filter(
      (session) =>
        getExerciseSport(session.sport, session) === sport ||
        (session.sport === 'swim' && isPoolLostOn(session.date)),
    )
    .map(({ date, level }) => ({ date, level, isPoolLost: isPoolLostOn(date) }));
  const sources = { sport, logs, baselineSessions };

  const firstProjectedDate = logs.some((log) => log.date === today) ? addDays(today, 1) : today;
  const currentProgress = calculateProgress(sources, firstProjectedDate);
  const upcomingSessions = sliceByRange(baselineSessions, { fromDate: firstProjectedDate });
  const projections = projectProgress(currentProgress, upcomingSessions);

  function getProgress(date) {
    if (date < firstProjectedDate) return calculateProgress(sources, date);
    return (
      projections.findLast((projection) => projection.date < date)?.progress ?? currentProgress
    );
  }
  return ({ date, prescription: { level } }) =>
    calculateLevel(getProgress(date), { level, isPoolLost: isPoolLostOn(date) });
}
