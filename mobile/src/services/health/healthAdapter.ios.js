// Reads workouts from HealthKit.
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { getLocalDate } from '@tercet/engine';
import moment from 'moment';
import { Linking } from 'react-native';

const GENERIC_TYPES = [
  WorkoutActivityType.other,
  WorkoutActivityType.highIntensityIntervalTraining,
  WorkoutActivityType.crossTraining,
  WorkoutActivityType.mixedCardio,
];

const SPORTS_BY_TYPE = {
  [WorkoutActivityType.swimming]: 'swim',
  [WorkoutActivityType.cycling]: 'bike',
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.coreTraining]: 'strength',
  ...Object.fromEntries(GENERIC_TYPES.map((type) => [type, 'strength'])),
};

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const POWER_TYPE = 'HKQuantityTypeIdentifierCyclingPower';
const DISTANCE_TYPES = {
  swim: 'HKQuantityTypeIdentifierDistanceSwimming',
  bike: 'HKQuantityTypeIdentifierDistanceCycling',
  run: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
};

const READ_REQUEST = {
  toRead: [
    'HKWorkoutTypeIdentifier',
    HEART_RATE_TYPE,
    POWER_TYPE,
    ...Object.values(DISTANCE_TYPES),
  ],
};
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

// HealthKit tells whether it has shown the prompt, but never whether reading was allowed.
async function getAccess() {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization(READ_REQUEST);
  return status === AuthorizationRequestStatus.shouldRequest ? 'denied' : 'unknown';
}

/** timeZone is free text from the recording app. Without a valid one, the phone's is used. */
function getDateInTimeZone(startDate, timeZone) {
  if (!timeZone) return getLocalDate(startDate);
  try {
    const dateText = startDate.toLocaleDateString('en-US', { timeZone });
    // Hermes formats with the system's locale data, so the text is parsed strictly.
    const date = moment(dateText, 'M/D/YYYY', true);
    return date.isValid() ? date.format('YYYY-MM-DD') : getLocalDate(startDate);
  } catch {
    return getLocalDate(startDate);
  }
}

// A metric that cannot be read, such as cycling power before iOS 17, must not fail the whole read.
function queryStatistic(quantityType, statistic, options) {
  return queryStatisticsForQuantity(quantityType, [statistic], options).catch(() => ({}));
}

/**
 * Averages the workout's own samples, which leave out its pauses. Some apps save their samples
 * separately, and then all samples from the time of the leg are used.
 */
async function queryAverage(workout, { startDate, endDate }, quantityType, unit) {
  const date = { startDate, endDate };
  async function queryWithFilter(filter) {
    const statistic = await queryStatistic(quantityType, 'discreteAverage', { unit, filter });
    return statistic.averageQuantity?.quantity;
  }
  return (await queryWithFilter({ workout, date })) ?? queryWithFilter({ date });
}

async function queryDistanceM(workout, { startDate, endDate }, sport) {
  if (!isMultisport(workout)) return workout.totalDistance?.quantity;
  const options = { unit: 'm', filter: { workout, date: { startDate, endDate } } };
  const { sumQuantity } = await queryStatistic(DISTANCE_TYPES[sport], 'cumulativeSum', options);
  return sumQuantity?.quantity;
}

function isMultisport(workout) {
  return workout.workoutActivityType === WorkoutActivityType.swimBikeRun;
}

/** Any other workout is one leg, although its `activities` may list its intervals. */
function listLegs(workout) {
  if (isMultisport(workout)) return workout.activities ?? [];
  const { uuid, startDate, endDate, duration, workoutActivityType: activityType } = workout;
  return [{ uuid, activityType, startDate, endDate, duration: duration.quantity }];
}

async function convertLeg(workout, leg) {
  const sport = SPORTS_BY_TYPE[leg.activityType];
  return {
    source: 'health',
    sourceId: leg.uuid,
    sport,
    isGeneric: GENERIC_TYPES.includes(leg.activityType) || undefined,
    start: leg.startDate.toISOString(),
    localDate: getDateInTimeZone(leg.startDate, workout.metadata.HKTimeZone),
    durationSec: (leg.endDate - leg.startDate) / 1000,
    // HealthKit's duration leaves out pauses.
    movingDurationSec: leg.duration,
    distanceM: await queryDistanceM(workout, leg, sport),
    avgHr: await queryAverage(workout, leg, HEART_RATE_TYPE, 'count/min'),
    avgPowerW: sport === 'bike' ? await queryAverage(workout, leg, POWER_TYPE, 'W') : undefined,
  };
}

async function listWorkouts(since) {
  const filter = { date: { startDate: new Date(since) } };
  const workouts = await queryWorkoutSamples({ filter, limit: NO_LIMIT, ascending: true });
  return Promise.all(
    workouts.flatMap((workout) =>
      listLegs(workout)
        .filter((leg) => leg.activityType in SPORTS_BY_TYPE)
        .map((leg) => convertLeg(workout, leg)),
    ),
  );
}

export const healthAdapter = {
  name: 'Apple Health',
  settingsHint: 'In Health, tap your picture, then Apps, then Tercet, and turn on Workouts.',
  getAccess,
  requestRead: async () => requestAuthorization(READ_REQUEST),
  listWorkouts,
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
