// The history: what the athlete did in each sport, as the progression limits count it.
import { isLocalOnlyRecord } from '../records.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { getTemplate } from '../workouts/catalog.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { createLogReader } from './resolvedLogs.js';
import { getPlannedMin, listSportDurations } from './sportDurations.js';

const VERY_HARD_FEEL = 5;
const COMPLETE_PERCENT = 90;

/** The share of its minutes that a log counts when isTooHard. */
export const TOO_HARD_SHARE = 0.8;

/** Tells whether a log is rated "Very hard" or rough. A threshold test is meant to be very hard. */
export function isTooHard(log) {
  return (log.rough || log.feel === VERY_HARD_FEEL) && !isTestLog(log);
}

/** Tells whether a log has a test result, or its session was a threshold test that was not eased. */
export function isTestLog({ testResult, snapshot }) {
  const hasTestTemplate = snapshot && getTemplate(snapshot.templateId).purpose === 'test';
  return Boolean(testResult ?? (hasTestTemplate && getWorkout(snapshot).testSport));
}

/** Tells whether the health store contributed to a log, so that its values must not be synced. */
export function hasHealthData(log, activities) {
  return isLocalOnlyRecord('logs', log) || activities.some(({ source }) => source === 'health');
}

/** Returns the entry of one sport of a session that is done as in prescription. */
export function createPlannedEntry({ date, sport: sessionSport, isLong }, prescription, sport) {
  // A brick's level and isLong describe its ride.
  const isBrickRun = sessionSport === 'brick' && sport === 'run';
  return {
    date,
    durationMin: getPlannedMin(prescription, sessionSport, sport),
    level: isBrickRun ? 0 : prescription.level,
    isLong: isLong && !isBrickRun,
    origin: 'plan',
    prescription,
  };
}

function createLoggedEntry(log, activities, sport, actualMin, wasTooHard = isTooHard(log)) {
  const { date, snapshot } = log;
  const planned =
    snapshot && log.sport !== 'dryland'
      ? createPlannedEntry({ date, sport: log.sport, isLong: snapshot.isLong }, snapshot, sport)
      : { durationMin: 0, level: 0, isLong: false };
  const isComplete = !wasTooHard && 100 * actualMin >= COMPLETE_PERCENT * planned.durationMin;
  const reducedMin = wasTooHard ? TOO_HARD_SHARE * actualMin : actualMin;
  return {
    date,
    durationMin: isComplete ? Math.max(actualMin, planned.durationMin) : reducedMin,
    level: isComplete ? planned.level : planned.level - 1,
    isLong: planned.isLong,
    origin: 'log',
    sport,
    prescription: isComplete ? planned.prescription : undefined,
    actualMin,
    wasTooHard,
    unratedEntry:
      wasTooHard && log.rough ? createLoggedEntry(log, activities, sport, actualMin, false) : null,
    hasHealthData: hasHealthData(log, activities),
  };
}

const readLogEntries = createLogReader((log, activities) =>
  listSportDurations(log, activities)
    .filter(({ sport, durationSec }) => durationSec && TRIATHLON_SPORTS.includes(sport))
    .map(({ sport, durationSec }) =>
      createLoggedEntry(log, activities, sport, Math.round(durationSec / 60)),
    ),
);

/**
 * Returns `{ swim, bike, run }`, each the entries of range, oldest first. An entry is one sport of
 * one log: `{ date, durationMin, level, isLong, origin }`, with durationMin and level as they count,
 * and the `prescription` that it completed, if any. A rough log's entry has `unratedEntry`, the same
 * without TOO_HARD_SHARE.
 */
export function readHistory(state, range) {
  const history = { swim: [], bike: [], run: [] };
  readLogEntries(state, range).forEach((entries) => {
    entries.forEach((entry) => history[entry.sport].push(entry));
  });
  return history;
}
