// Builders of small entities that are valid under the engine's schemas.
export const NOW = '2027-03-01T08:00:00.000Z';
export const EARLIER = '2027-03-01T07:00:00.000Z';
export const LATER = '2027-03-01T09:00:00.000Z';

export const REVISION = { revisionId: 'revision-1' };

const DATE = '2027-03-01';
const SESSION_ID = `${DATE}:run`;
const SCHEDULE = {
  sessionsPerWeek: 6,
  restDay: 5,
  longDay: 6,
  limiter: 'run',
  equipment: { pool: true, openWater: false, bike: true, trainer: false, gym: true, band: true },
  maxMinutesByWeekday: [null, 45, 60, 45, 60, 0, 180],
  poolWeekdays: [2, 4],
  maxWeeklyHours: null,
};

export function createTestProfile(overrides) {
  return {
    id: 'profile-1',
    ...SCHEDULE,
    currentWeeklyHours: 4.5,
    longestSwimM: 400,
    longestRideMin: null,
    longestRunMin: 0,
    runThresholdSecPerKm: 300,
    ftpW: null,
    cssSecPer100m: null,
    thresholdHr: null,
    distanceUnit: 'mi',
    poolUnit: 'yd',
    thresholdEntries: {},
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function createTestSession(overrides) {
  const prescription = { templateId: 'run-easy', durationMin: 45, level: 1 };
  return { id: SESSION_ID, date: DATE, sport: 'run', isLong: false, ...prescription, ...overrides };
}

export function createTestWeek(overrides) {
  return {
    index: 1,
    phase: 'base',
    startDate: DATE,
    endDate: '2027-03-07',
    plannedLoad: 36.75,
    sessions: [createTestSession()],
    ...overrides,
  };
}

/** Returns `{ race, plan }`; planOverrides apply to the plan. */
export function createTestRaceAndPlan(planOverrides) {
  return {
    race: {
      id: 'race-1',
      distance: 'olympic',
      customSwimM: null,
      customBikeKm: null,
      customRunKm: null,
      date: '2027-06-13',
      updatedAt: NOW,
    },
    plan: {
      id: 'plan-1',
      raceId: 'race-1',
      startDate: DATE,
      version: 1,
      preparationStartIndex: 1,
      schedulePeriods: [{ startDate: DATE, ...SCHEDULE }],
      weeks: [createTestWeek()],
      ...planOverrides,
    },
  };
}

const RECORD_FIELDS = {
  logs: {
    sessionId: SESSION_ID,
    date: DATE,
    sport: 'run',
    snapshot: { templateId: 'run-easy', durationMin: 45, level: 1, zone: 2, isLong: false },
    actualDurationMin: 52,
    rough: false,
    source: 'manual',
  },
  activities: {
    source: 'strava',
    sourceId: '9007199254740993',
    sport: 'run',
    localDate: DATE,
    start: EARLIER,
    durationSec: 2880,
    distanceM: 8410,
    avgHr: 147,
    matchedSessionId: SESSION_ID,
  },
  injuries: { sport: 'run', severity: 'mild', note: 'Left calf', startDate: DATE },
  adjustments: { type: 'skip', sessionId: SESSION_ID, createdAt: NOW },
  proposals: {
    requestText: 'make today easier',
    actions: [{ sessionId: SESSION_ID, field: 'durationMin', from: 45, to: 34 }],
    state: 'pending',
    date: DATE,
    createdAt: NOW,
  },
};

export function createTestRecord(collectionName, overrides) {
  return { id: 'record-1', updatedAt: NOW, ...RECORD_FIELDS[collectionName], ...overrides };
}

export function createTestRecords(collectionName, recordCount) {
  return Array.from({ length: recordCount }, (_, index) =>
    createTestRecord(collectionName, { id: `${collectionName}-${index}` }),
  );
}
