// Runs the Health Connect library's own JavaScript over a mock of its native module.
import { NativeModules } from 'react-native';

import { createHealthSource } from '../../src/services/health/healthSource.js';

jest.mock('react-native-health-connect', () => {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  jest.requireActual('react-native').NativeModules.HealthConnect = nativeModule;
  return jest.requireActual('react-native-health-connect');
});
jest.mock('@kingstinct/react-native-healthkit', () => {
  throw new Error('react-native-healthkit must not be imported on Android');
});

const EXERCISE_TYPES = { other: 0, bike: 8, intervals: 36, walk: 79, waterPolo: 80 };
const SDK_STATUSES = { updateRequired: 2, available: 3 };
const PAUSE_SEGMENT_TYPE = 39;
const SINCE = '2027-02-15T00:00:00.000Z';

const native = NativeModules.HealthConnect;
const healthSource = createHealthSource();

function createRecord({ id = 'a1', ...overrides } = {}) {
  return {
    exerciseType: EXERCISE_TYPES.bike,
    startTime: '2027-03-02T01:30:00Z',
    endTime: '2027-03-02T02:40:00Z',
    startZoneOffset: { id: '-05:00', totalSeconds: -18_000 },
    segments: [],
    metadata: { id, dataOrigin: 'com.example.watch' },
    ...overrides,
  };
}

function setAggregates({ inMeters = 0, bpm = 0, inWatts = 0 } = {}) {
  const results = {
    Distance: { DISTANCE: { inMeters } },
    HeartRate: { BPM_AVG: bpm },
    Power: { POWER_AVG: { inWatts } },
  };
  native.aggregateRecord.mockImplementation(async ({ recordType }) => results[recordType]);
}

function readWorkout(overrides) {
  native.readRecords.mockResolvedValue({ records: [createRecord(overrides)], pageToken: null });
  return healthSource.listWorkouts(SINCE);
}

beforeEach(() => {
  native.getSdkStatus.mockResolvedValue(SDK_STATUSES.available);
  native.getGrantedPermissions.mockResolvedValue([]);
  setAggregates();
});

test('requestRead asks for no write permission', async () => {
  await healthSource.requestRead();
  expect(native.requestPermission).toHaveBeenLastCalledWith([
    { accessType: 'read', recordType: 'ExerciseSession' },
    { accessType: 'read', recordType: 'Distance' },
    { accessType: 'read', recordType: 'HeartRate' },
    { accessType: 'read', recordType: 'Power' },
  ]);
});

test.each([
  ['ExerciseSession', 'granted'],
  ['HeartRate', 'denied'],
])('with only %s allowed, access is %s', async (recordType, expectedAccess) => {
  native.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
  expect(await healthSource.requestRead()).toBe(expectedAccess);
});

test('access is unavailable when Health Connect needs an update', async () => {
  native.getSdkStatus.mockResolvedValue(SDK_STATUSES.updateRequired);
  native.initialize.mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
  expect(await healthSource.requestRead()).toBe('unavailable');
});

test('a ride is converted with its metrics and the date of its own offset', async () => {
  setAggregates({ inMeters: 30_000, bpm: 141, inWatts: 180 });
  expect(await readWorkout()).toEqual([
    {
      source: 'health',
      sourceId: 'a1',
      sport: 'bike',
      start: '2027-03-02T01:30:00Z',
      localDate: '2027-03-01',
      durationSec: 4200,
      distanceM: 30_000,
      avgHr: 141,
      avgPowerW: 180,
    },
  ]);
});

test('a record with no offset gives the date on the phone', async () => {
  const startTime = new Date('2027-03-01T23:30').toISOString();
  const [activity] = await readWorkout({ startTime, startZoneOffset: null });
  expect(activity.localDate).toBe('2027-03-01');
});

test('moving time leaves out pause segments', async () => {
  const pause = { startTime: '2027-03-02T02:00:00Z', endTime: '2027-03-02T02:10:00Z' };
  const [activity] = await readWorkout({
    segments: [{ ...pause, segmentType: PAUSE_SEGMENT_TYPE }],
  });
  expect(activity.movingDurationSec).toBe(3600);
});

test('a metric of 0 is absent', async () => {
  const [{ distanceM, avgHr, avgPowerW }] = await readWorkout();
  expect([distanceM, avgHr, avgPowerW]).toEqual([undefined, undefined, undefined]);
});

test('metrics come only from the app that recorded the workout', async () => {
  await readWorkout();
  expect(native.aggregateRecord).toHaveBeenLastCalledWith(
    expect.objectContaining({ dataOriginFilter: ['com.example.watch'] }),
  );
});

test('a workout is kept when its metrics are denied', async () => {
  native.aggregateRecord.mockRejectedValue(new Error('PERMISSION_ERROR'));
  expect(await readWorkout()).toMatchObject([{ sourceId: 'a1', avgHr: undefined }]);
});

test.each(['walk', 'waterPolo'])('%s is left out', async (typeName) => {
  expect(await readWorkout({ exerciseType: EXERCISE_TYPES[typeName] })).toEqual([]);
});

test.each(['other', 'intervals'])('%s is a generic strength activity', async (typeName) => {
  const activities = await readWorkout({ exerciseType: EXERCISE_TYPES[typeName] });
  expect(activities).toMatchObject([{ sport: 'strength', isGeneric: true }]);
});

test('listWorkouts follows pageToken until it is empty', async () => {
  native.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'page-2'
      ? { records: [createRecord({ id: 'a2' })], pageToken: '' }
      : { records: [createRecord({ id: 'a1' })], pageToken: 'page-2' },
  );
  const activities = await healthSource.listWorkouts(SINCE);
  expect(activities.map(({ sourceId }) => sourceId)).toEqual(['a1', 'a2']);
});

test('a failure on a later page gives an empty list, not a partial one', async () => {
  native.readRecords
    .mockResolvedValueOnce({ records: [createRecord()], pageToken: 'page-2' })
    .mockRejectedValueOnce(new Error('SERVICE_UNAVAILABLE'));
  expect(await healthSource.listWorkouts(SINCE)).toEqual([]);
});
