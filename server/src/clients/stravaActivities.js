// Converts Strava's activities to inputs of the engine's importActivities.
import { activitySchema, omitAbsentFields } from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';

const GENERIC_TYPES = ['Workout', 'HighIntensityIntervalTraining'];

const SPORTS_BY_TYPE = new Map([
  ['Swim', 'swim'],
  ['Ride', 'bike'],
  ['GravelRide', 'bike'],
  ['MountainBikeRide', 'bike'],
  ['VirtualRide', 'bike'],
  ['Run', 'run'],
  ['TrailRun', 'run'],
  ['VirtualRun', 'run'],
  ['WeightTraining', 'strength'],
  ['Crossfit', 'strength'],
  ...GENERIC_TYPES.map((type) => [type, 'strength']),
]);

const REQUIRED_FIELDS = ['sourceId', 'sport', 'start', 'localDate', 'durationSec'];

/** Returns undefined when value is invalid as an activity's field. */
function parseField(value, field) {
  return activitySchema.shape[field].safeParse(value).data;
}

function omitInvalidFields(fields) {
  return omitAbsentFields(mapValues(fields, parseField));
}

/** JSON.parse has rounded an `id` above Number.MAX_SAFE_INTEGER. */
function getSourceId({ id, id_str: idText }) {
  return idText ?? (Number.isSafeInteger(id) ? String(id) : undefined);
}

/**
 * Returns undefined for an unsupported sport or an unusable activity. A measurement outside the
 * engine's limits, such as a distance of 0, is omitted.
 */
export function convertActivity(stravaActivity) {
  const sport = SPORTS_BY_TYPE.get(stravaActivity.sport_type);
  // Estimated power and running power are not comparable with FTP.
  const hasPowerMeter = sport === 'bike' && stravaActivity.device_watts;

  const activity = omitInvalidFields({
    source: 'strava',
    sourceId: getSourceId(stravaActivity),
    sport,
    isGeneric: GENERIC_TYPES.includes(stravaActivity.sport_type) || undefined,
    // A hidden start ends in T00:00:01Z, which the engine reads as unknown.
    start: stravaActivity.start_date,
    // start_date_local is local time, although it ends in Z.
    localDate: stravaActivity.start_date_local?.slice(0, 10),
    durationSec:
      parseField(stravaActivity.elapsed_time, 'durationSec') ?? stravaActivity.moving_time,
    movingDurationSec: stravaActivity.moving_time,
    distanceM: stravaActivity.distance,
    avgHr: Math.round(stravaActivity.average_heartrate),
    avgPowerW: hasPowerMeter ? Math.round(stravaActivity.average_watts) : undefined,
  });
  if (!REQUIRED_FIELDS.every((field) => field in activity)) return undefined;
  return { ...activity, start: new Date(activity.start).toISOString() };
}
