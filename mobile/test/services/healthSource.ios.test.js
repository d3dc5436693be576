// Runs the HealthKit library's own JavaScript over a mock of its native modules.
import { NitroModules } from 'react-native-nitro-modules';

import { createHealthSource } from '../../src/services/health/healthSource.js';

jest.mock('react-native-nitro-modules', () => {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  return { NitroModules: { createHybridObject: () => nativeModule } };
});
jest.mock('react-native-health-connect', () => {
  throw new Error('react-native-health-connect must not be imported on iOS');
});

const ACTIVITY_TYPES = {
  bike: 13,
  run: 37,
  swim: 46,
  walk: 52,
  intervals: 63,
  multisport: 82,
  transition: 83,
  other: 3000,
};
const REQUEST_STATUSES = { shouldRequest: 1, unnecessary: 2 };
const SINCE = '2027-02-15T00:00:00.000Z';

const native = NitroModules.createHybridObject();
const healthSource = createHealthSource();

function createWorkout(overrides) {
  return {
    uuid: 'A1',
    workoutActivityType: ACTIVITY_TYPES.bike,
    startDate: new Date('2027-03-01T22:00:00Z'),
    endDate: new Date('2027-03-01T23:10:00Z'),
    duration: { quantity: 3600, unit: 's' },
    metadata: {},
    ...overrides,
  };
}

function createLeg(typeName, startTime, endTime) {
  const startDate = new Date(`2027-03-01T${startTime}Z`);
  const endDate = new Date(`2027-03-01T${endTime}Z`);
  const duration = (endDate - startDate) / 1000;
  return { uuid: typeName, activityType: ACTIVITY_TYPES[typeName], startDate, endDate, duration };
}

function readWorkout(overrides) {
  native.queryWorkoutSamples.mockResolvedValue([createWorkout(overrides)]);
  return healthSource.listWorkouts(SINCE);
}

beforeEach(() => {
  native.isHealthDataAvailable.mockReturnValue(true);
  native.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUSES.unnecessary);
  native.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
});

test('requestRead asks to read each queried type, and for no write permission', async () => {
  await healthSource.requestRead();
  expect(native.requestAuthorization).toHaveBeenLastCalledWith({
    toRead: [
      'HKWorkoutTypeIdentifier',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierCyclingPower',
      'HKQuantityTypeIdentifierDistanceSwimming',
      'HKQuantityTypeIdentifierDistanceCycling',
      'HKQuantityTypeIdentifierDistanceWalkingRunning',
    ],
  });
});

test('access is unknown after the prompt, because HealthKit hides a denial', async () => {
  expect(await healthSource.requestRead()).toBe('unknown');
});

test('access is denied on a phone that has not shown the prompt', async () => {
  native.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUSES.shouldRequest);
  expect(await healthSource.getAccess()).toBe('denied');
});

test('access is unavailable on a device without HealthKit', async () => {
  native.isHealthDataAvailable.mockReturnValue(false);
  native.requestAuthorization.mockRejectedValueOnce(new Error('Health data is unavailable'));
  expect(await healthSource.requestRead()).toBe('unavailable');
});

test('listWorkouts queries every workout from since, with no limit', async () => {
  await readWorkout();
  expect(native.queryWorkoutSamples).toHaveBeenLastCalledWith(
    expect.objectContaining({ limit: 0, filter: { date: { startDate: new Date(SINCE) } } }),
  );
});

test('a ride is converted with its metrics and the date of its own time zone', async () => {
  native.queryStatisticsForQuantity.mockImplementation(async (_type, _statistics, { unit }) => ({
    averageQuantity: { quantity: { 'count/min': 141, W: 180 }[unit], unit },
  }));
  const totalDistance = { quantity: 30_000, unit: 'meters' };
  expect(await readWorkout({ totalDistance, metadata: { HKTimeZone: 'Asia/Tokyo' } })).toEqual([
    {
      source: 'health',
      sourceId: 'A1',
      sport: 'bike',
      start: '2027-03-01T22:00:00.000Z',
      localDate: '2027-03-02',
      durationSec: 4200,
      movingDurationSec: 3600,
      distanceM: 30_000,
      avgHr: 141,
      avgPowerW: 180,
    },
  ]);
});

test.each([undefined, 'Not/AZone'])('time zone %s gives the date on the phone', async (zone) => {
  const startDate = new Date('2027-03-01T23:30');
  const [activity] = await readWorkout({ startDate, metadata: { HKTimeZone: zone } });
  expect(activity.localDate).toBe('2027-03-01');
});

test('a date text in an unexpected format gives the date on the phone', async () => {
  const startDate = new Date('2027-03-01T23:30');
  startDate.toLocaleDateString = () => 'Mar 1, 2027';
  const [activity] = await readWorkout({ startDate, metadata: { HKTimeZone: 'Europe/Paris' } });
  expect(activity.localDate).toBe('2027-03-01');
});

test.each([
  ["the workout's own samples", 150, 150],
  ['all samples of its time when it has none', undefined, 90],
])('heart rate is the average of %s', async (description, workoutHr, expectedHr) => {
  native.queryStatisticsForQuantity.mockImplementation(async (_type, _statistics, { filter }) => {
    const quantity = filter.workout ? workoutHr : 90;
    return quantity ? { averageQuantity: { quantity } } : {};
  });
  const [activity] = await readWorkout();
  expect(activity.avgHr).toBe(expectedHr);
});

test('a multisport workout gives each leg with its own distance, and no transition', async () => {
  native.queryStatisticsForQuantity.mockImplementation(async (type) => ({
    sumQuantity: { quantity: type.endsWith('DistanceCycling') ? 45_000 : 4000, unit: 'm' },
  }));
  const activities = [
    createLeg('bike', '07:00', '08:40'),
    createLeg('transition', '08:40', '08:43'),
    createLeg('run', '08:43', '09:03'),
  ];
  const workoutActivityType = ACTIVITY_TYPES.multisport;
  expect(await readWorkout({ workoutActivityType, activities })).toMatchObject([
    { sourceId: 'bike', sport: 'bike', durationSec: 6000, distanceM: 45_000 },
    { sourceId: 'run', sport: 'run', durationSec: 1200, distanceM: 4000 },
  ]);
});

test('the intervals of a single-sport workout are not separate activities', async () => {
  const activities = [createLeg('bike', '22:00', '22:30'), createLeg('bike', '22:30', '23:10')];
  expect(await readWorkout({ activities })).toMatchObject([{ sourceId: 'A1' }]);
});

test('a walk is left out', async () => {
  expect(await readWorkout({ workoutActivityType: ACTIVITY_TYPES.walk })).toEqual([]);
});

test.each(['other', 'intervals'])('%s is a generic strength activity', async (typeName) => {
  const activities = await readWorkout({ workoutActivityType: ACTIVITY_TYPES[typeName] });
  expect(activities).toMatchObject([{ sport: 'strength', isGeneric: true }]);
});

test('a workout is kept when its metrics cannot be read', async () => {
  native.queryStatisticsForQuantity.mockRejectedValue(new Error('Unrecognized quantityType'));
  expect(await readWorkout()).toMatchObject([{ sourceId: 'A1', avgPowerW: undefined }]);
});

test('a failed query calls onError and gives an empty list', async () => {
  const onError = jest.fn();
  native.queryWorkoutSamples.mockRejectedValue(new Error('Protected health data is inaccessible'));
  expect(await healthSource.listWorkouts(SINCE, onError)).toEqual([]);
  expect(onError).toHaveBeenCalledTimes(1);
});
