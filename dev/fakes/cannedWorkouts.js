// Workouts that complete today's sessions. Both fakes return the same ones, as one watch would.
import { addMilliseconds, getLocalDate, listSessions } from '@tercet/engine';
import { createCredentialStorage } from '@tercet/mobile/src/store/storage/createCredentialStorage.js';
import { findReplica } from '@tercet/mobile/src/store/storage/readReplica.js';
import { readReplicaValues } from '@tercet/mobile/src/store/storage/storedValues.js';

const DISABLED_KEY = 'dev:cannedWorkoutsDisabled';
const WORKOUTS_KEY_PREFIX = 'dev:cannedWorkouts:';
const MAX_READ_COUNT = 10;
const START_TIMES = ['06:00', '17:00'];
const EXTRA_DURATION_MIN = 3;
const BRICK_RUN_SHARE = 0.2;
const REST_DAY_SESSION = { sport: 'run', durationMin: 20 };
const METRICS_BY_SPORT = {
  swim: { speedMPerSec: 0.75, avgHr: 132 },
  bike: { speedMPerSec: 7.5, avgHr: 136, avgPowerW: 140 },
  run: { speedMPerSec: 2.75, avgHr: 144 },
  strength: { speedMPerSec: 0, avgHr: 112 },
};

function createWorkout(sport, start, durationSec) {
  const { speedMPerSec, ...averages } = METRICS_BY_SPORT[sport];
  return {
    sourceId: `${sport}-${Date.parse(start)}`,
    sport,
    start,
    localDate: getLocalDate(start),
    durationSec,
    distanceM: speedMPerSec * durationSec,
    ...averages,
  };
}

function createSessionWorkouts({ sport, durationMin }, start) {
  const durationSec = (durationMin + EXTRA_DURATION_MIN) * 60;
  if (sport === 'dryland')
    return [{ ...createWorkout('strength', start, durationSec), isGeneric: true }];
  if (sport !== 'brick') return [createWorkout(sport, start, durationSec)];

  const runSec = Math.round(durationSec * BRICK_RUN_SHARE);
  const rideSec = durationSec - runSec;
  return [
    createWorkout('bike', start, rideSec),
    createWorkout('run', addMilliseconds(start, rideSec * 1000), runSec),
  ];
}

async function readStoredTraining(services) {
  const { account } = await createCredentialStorage(services).readCredentials();
  if (!account) return undefined;
  // A read that overlaps one of the app's writes can miss a chunk.
  for (let readCount = 0; readCount < MAX_READ_COUNT; readCount += 1) {
    const replica = findReplica(await readReplicaValues(services.storage, account.id), account.id);
    if (replica) return replica.training;
  }
  throw new Error(`The replica of account ${account.id} is unreadable`);
}

/** A day with no session gets a short run. */
function createDayWorkouts(training, today) {
  const sessions = listSessions(training, { fromDate: today, toDate: today }, { today });
  return (sessions.length > 0 ? sessions : [REST_DAY_SESSION])
    .slice(0, START_TIMES.length)
    .flatMap((session, index) => {
      const start = new Date(`${today}T${START_TIMES[index]}`).toISOString();
      return createSessionWorkouts(session, start);
    });
}

/**
 * Resolves inputs of importActivities without `source`. Each day's are stored on first use, because
 * the app follows a source's edits and deletions.
 */
export async function listCannedWorkouts(services) {
  const { storage } = services;
  if (await storage.getItem(DISABLED_KEY)) return [];
  const training = await readStoredTraining(services);
  if (!training?.plan) return [];

  const today = getLocalDate(new Date());
  const key = WORKOUTS_KEY_PREFIX + training.plan.id;
  const workoutsByDate = JSON.parse(await storage.getItem(key)) ?? {};
  workoutsByDate[today] ??= createDayWorkouts(training, today);
  await storage.setItem(key, JSON.stringify(workoutsByDate));
  return Object.values(workoutsByDate).flat();
}

/** Writes isEnabled to storage, so that it persists across a reload. */
export function setCannedWorkoutsEnabled({ storage }, isEnabled) {
  return isEnabled ? storage.removeItem(DISABLED_KEY) : storage.setItem(DISABLED_KEY, 'true');
}
