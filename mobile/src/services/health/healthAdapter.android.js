// Reads workouts from Health Connect. It has no multisport type: each leg is its own record.
import { countSecondsBetween, getLocalDate } from '@tercet/engine';
import sumBy from 'lodash/sumBy.js';
import moment from 'moment';
import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const GENERIC_TYPES = [
  ExerciseType.OTHER_WORKOUT,
  ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING,
  ExerciseType.BOOT_CAMP,
  ExerciseType.EXERCISE_CLASS,
];

const SPORTS_BY_TYPE = {
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swim',
  [ExerciseType.SWIMMING_POOL]: 'swim',
  [ExerciseType.BIKING]: 'bike',
  [ExerciseType.BIKING_STATIONARY]: 'bike',
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.CALISTHENICS]: 'strength',
  ...Object.fromEntries(GENERIC_TYPES.map((type) => [type, 'strength'])),
};

const WORKOUT_RECORD_TYPE = 'ExerciseSession';
const READ_PERMISSIONS = [WORKOUT_RECORD_TYPE, 'Distance', 'HeartRate', 'Power'].map(
  (recordType) => ({ accessType: 'read', recordType }),
);

async function getAccess() {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  await initialize();
  const permissions = await getGrantedPermissions();
  const isGranted = permissions.some(({ recordType }) => recordType === WORKOUT_RECORD_TYPE);
  return isGranted ? 'granted' : 'denied';
}

async function requestRead() {
  await initialize();
  await requestPermission(READ_PERMISSIONS);
}

async function readWorkoutRecords(since, pageToken) {
  const page = await readRecords(WORKOUT_RECORD_TYPE, {
    timeRangeFilter: { operator: 'after', startTime: since },
    ...(pageToken && { pageToken }),
  });
  const laterRecords = page.pageToken ? await readWorkoutRecords(since, page.pageToken) : [];
  return [...page.records, ...laterRecords];
}

/** Resolves undefined on an error, because the athlete can allow workouts and deny a metric. */
function aggregateMetric(recordType, { startTime, endTime, metadata }) {
  return aggregateRecord({
    recordType,
    timeRangeFilter: { operator: 'between', startTime, endTime },
    // Several apps can record the same minutes, and their distances must not add up.
    dataOriginFilter: [metadata.dataOrigin],
  }).catch(() => undefined);
}

function getDurationSec({ startTime, endTime }) {
  return countSecondsBetween(startTime, endTime);
}

/** Returns undefined for a record with no pauses, because many apps record none. */
function getMovingDurationSec(record) {
  const pauses = record.segments.filter(
    ({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE,
  );
  return pauses.length > 0 ? getDurationSec(record) - sumBy(pauses, getDurationSec) : undefined;
}

function getRecordDate({ startTime, startZoneOffset }) {
  if (!startZoneOffset) return getLocalDate(startTime);
  return moment.utc(startTime).add(startZoneOffset.totalSeconds, 'seconds').format('YYYY-MM-DD');
}

async function convertRecord(record) {
  const sport = SPORTS_BY_TYPE[record.exerciseType];
  const distance = await aggregateMetric('Distance', record);
  const heartRate = await aggregateMetric('HeartRate', record);
  const power = sport === 'bike' ? await aggregateMetric('Power', record) : undefined;
  return {
    source: 'health',
    sourceId: record.metadata.id,
    sport,
    isGeneric: GENERIC_TYPES.includes(record.exerciseType) || undefined,
    start: record.startTime,
    localDate: getRecordDate(record),
    durationSec: getDurationSec(record),
    movingDurationSec: getMovingDurationSec(record),
    // The library reports missing data as 0.
    distanceM: distance?.DISTANCE.inMeters || undefined,
    avgHr: heartRate?.BPM_AVG || undefined,
    avgPowerW: power?.POWER_AVG.inWatts || undefined,
  };
}

async function listWorkouts(since) {
  await initialize();
  const records = await readWorkoutRecords(since);
  return Promise.all(
    records.filter(({ exerciseType }) => exerciseType in SPORTS_BY_TYPE).map(convertRecord),
  );
}

export const healthAdapter = {
  name: 'Health Connect',
  settingsHint: 'In Health Connect, open App permissions, then Tercet, and allow Exercise.',
  // Older records need the permission READ_HEALTH_DATA_HISTORY, which Tercet does not request.
  maxLookbackDayCount: 30,
  getAccess,
  requestRead,
  listWorkouts,
  openSettings: async () => openHealthConnectSettings(),
};
