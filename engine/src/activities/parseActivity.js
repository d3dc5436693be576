import * as z from 'zod';

import { getActivityDurationSec } from '../logs/activityMetrics.js';
import { isPossibleSpeed } from '../adaptation/commands/logValidation.js';
import { normalizeInstant } from '../dates.js';
import { omitAbsentFields } from '../records.js';
import { activitySchema } from '../schemas/records.js';

// Leaves room for the prefixes of the ids that are derived from sourceId.
const MAX_SOURCE_ID_LENGTH = 100;

const { shape } = activitySchema;

function createRoundedSchema(field) {
  return z.number().overwrite(Math.round).pipe(shape[field].unwrap());
}

function createOptionalMetricSchema(field) {
  return createRoundedSchema(field).nullish().catch(null);
}

const inputSchema = z.object({
  source: shape.source,
  sourceId: shape.sourceId.max(MAX_SOURCE_ID_LENGTH),
  sport: shape.sport,
  start: shape.start.unwrap().transform(normalizeInstant),
  localDate: shape.localDate,
  durationSec: createRoundedSchema('durationSec'),
  movingDurationSec: createOptionalMetricSchema('movingDurationSec'),
  distanceM: createOptionalMetricSchema('distanceM'),
  avgHr: createOptionalMetricSchema('avgHr'),
  avgPowerW: createOptionalMetricSchema('avgPowerW'),
});

/**
 * Returns the record for an input of importActivities, without the optional metrics that are
 * implausible. Returns undefined when the sport is unknown or a required field is invalid.
 */
export function parseActivity(input) {
  const { success, data: activity } = inputSchema.safeParse(input);
  if (!success) return undefined;

  const { source, sourceId, sport, distanceM } = activity;
  if (activity.movingDurationSec > activity.durationSec) activity.movingDurationSec = null;
  if (!isPossibleSpeed(sport, distanceM, getActivityDurationSec(activity))) {
    activity.distanceM = null;
  }
  // Running power is not comparable with FTP.
  if (sport !== 'bike') activity.avgPowerW = null;
  return omitAbsentFields({ id: `${source}:${sourceId}`, ...activity });
}
