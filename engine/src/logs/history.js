// The history: what the athlete did in each sport, as the progression limits count it.
import { getEpochDay } from '../dates.js';
import { isLocalOnlyRecord, listRecordsInRange } from '../records.js';
import { getTemplate } from '../workouts/catalog.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { createLogConverter } from './resolvedLogs.js';
import { getPlannedMin, listSportDurations } from './sportDurations.js';

const VERY_HARD_FEEL = 5;
const COMPLETE_PERCENT = 90;

const UNPLANNED_ENTRY = { durationMin: 0, level: 0, isLong: false };

/** By sport: the sports of the logs that can hold it. */
const LOG_SPORTS = { swim: ['swim', 'dryland'], bike: ['bike', 'brick'], run: ['run', 'brick'] };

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

/** Returns the entry of one sport of a session that is done on epochDay as in prescription. */
export function createPlannedEntry({ sport: sessionSport, isLong }, prescription, sport, epochDay) {
  // A brick's level and isLong describe its ride.
  const isBrickRun = sessionSport === 'brick' && sport === 'run';
  return {
    epochDay,
    durationMin: getPlannedMin(prescription, sessionSport, sport),
    level: isBrickRun ? 0 : prescription.level,
    isLong: isLong && !isBrickRun,
    origin: 'plan',
    prescription,
  };
}

function createLoggedEntry(log, activities, sport, actualMin, wasTooHard) {
  const { snapshot } = log;
  const planned =
    snapshot && log.sport !== 'dryland'
      ? createPlannedEntry({ sport: log.sport, isLong: snapshot.isLong }, snapshot, sport)
      : UNPLANNED_ENTRY;
  const isComplete = !wasTooHard && 100 * actualMin >= COMPLETE_PERCENT * planned.durationMin;
  const reducedMin = wasTooHard ? TOO_HARD_SHARE * actualMin : actualMin;
  return {
    epochDay: getEpochDay(log.date),
    durationMin: isComplete ? Math.max(actualMin, planned.durationMin) : reducedMin,
    level: isComplete ? planned.level : planned.level - 1,
    isLong: planned.isLong,
    origin: 'log',
    prescription: isComplete ? planned.prescription : undefined,
    sport,
    actualMin,
    wasTooHard,
    log,
    activities,
    unratedEntry:
      wasTooHard && log.rough ? createLoggedEntry(log, activities, sport, actualMin, false) : null,
  };
}

const listLogEntries = createLogConverter((log, activities) =>
  listSportDurations(log, activities).map(({ sport, durationSec }) =>
    durationSec > 0
      ? createLoggedEntry(log, activities, sport, Math.round(durationSec / 60), isTooHard(log))
      : null,
  ),
);

function groupEntriesBySport(state, logs) {
  const history = { swim: [], bike: [], run: [] };
  const addEntry = (entry) => history[entry?.sport]?.push(entry);
  listLogEntries(state, logs).forEach((entries) => entries.forEach(addEntry));
  return history;
}

/**
 * Returns `{ swim, bike, run }`, each the entries of range, oldest first. An entry is one sport of
 * one log: `{ epochDay, durationMin, level, isLong, origin }`, with durationMin and level as they
 * count, and the `prescription` that it completed, if any. A rough log's entry has `unratedEntry`,
 * the same without TOO_HARD_SHARE.
 */
export function readHistory(state, range) {
  const logs = listRecordsInRange(state, 'logs', range).filter((log) => log.sport !== 'strength');
  return groupEntriesBySport(state, logs);
}

/** Returns the entries that readHistory has for sport, without converting the other logs. */
export function readSportHistory(state, sport, range) {
  const logSports = LOG_SPORTS[sport];
  const logs = listRecordsInRange(state, 'logs', range).filter((log) =>
    logSports.includes(log.sport),
  );
  return groupEntriesBySport(state, logs)[sport];
}
