// The history: what the athlete did in each sport, as the progression limits count it.
import { getEpochDay } from '../dates.js';
import { isLocalOnlyRecord, listRecordsInRange } from '../records.js';
import { getTemplate } from '../workouts/catalog.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { createLogConverter } from './resolvedLogs.js';
import { forEachSportDuration, getPlannedMin } from './sportDurations.js';

const VERY_HARD_FEEL = 5;
const COMPLETE_PERCENT = 90;

/** An entry is one sport of one session or log. Each is a copy of this, so all have one shape. */
const EMPTY_ENTRY = {
  epochDay: null,
  // durationMin and level are as they count for a limit.
  durationMin: null,
  level: null,
  isLong: false,
  // The prescription that was completed, if any.
  prescription: undefined,
  // 'plan', 'assumed' or 'log'. Only a log's entry sets the fields below.
  origin: 'plan',
  sport: null,
  actualMin: null,
  wasTooHard: false,
  log: null,
  activities: null,
  // For a rough log, the same entry without TOO_HARD_SHARE.
  unratedEntry: null,
};

// Takes the place of the snapshot for a log that completes no session of its sport.
const EMPTY_SNAPSHOT = { durationMin: 0, level: 0 };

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
  const entry = { ...EMPTY_ENTRY };
  entry.epochDay = epochDay;
  entry.durationMin = getPlannedMin(prescription, sessionSport, sport);
  entry.level = isBrickRun ? 0 : prescription.level;
  entry.isLong = isLong && !isBrickRun;
  entry.prescription = prescription;
  return entry;
}

function createLoggedEntry(log, activities, sport, actualMin, wasTooHard) {
  const { sport: logSport } = log;
  const snapshot = logSport === 'dryland' ? null : log.snapshot;
  const session = snapshot
    ? { sport: logSport, isLong: snapshot.isLong }
    : { sport, isLong: false };
  const entry = createPlannedEntry(
    session,
    snapshot ?? EMPTY_SNAPSHOT,
    sport,
    getEpochDay(log.date),
  );
  const plannedMin = entry.durationMin;
  const isComplete = !wasTooHard && 100 * actualMin >= COMPLETE_PERCENT * plannedMin;
  if (!isComplete) {
    entry.durationMin = wasTooHard ? TOO_HARD_SHARE * actualMin : actualMin;
    entry.level -= 1;
  } else if (actualMin > plannedMin) {
    entry.durationMin = actualMin;
  }
  if (!isComplete || !snapshot) entry.prescription = undefined;
  entry.origin = 'log';
  entry.sport = sport;
  entry.actualMin = actualMin;
  entry.wasTooHard = wasTooHard;
  entry.log = log;
  entry.activities = activities;
  if (wasTooHard && log.rough) {
    entry.unratedEntry = createLoggedEntry(log, activities, sport, actualMin, false);
  }
  return entry;
}

const listLogEntries = createLogConverter((log, activities) => {
  const entries = [];
  forEachSportDuration(log, activities, (sport, durationSec) => {
    if (durationSec > 0) {
      const actualMin = Math.round(durationSec / 60);
      entries.push(createLoggedEntry(log, activities, sport, actualMin, isTooHard(log)));
    }
  });
  return entries;
});

function groupEntriesBySport(state, logs) {
  const history = { swim: [], bike: [], run: [] };
  const entries = [].concat(...listLogEntries(state, logs));
  // Dryland has no history.
  entries.forEach((entry) => history[entry.sport]?.push(entry));
  return history;
}

/** Returns `{ swim, bike, run }`, each the entries of the logs of range, oldest first. */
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
