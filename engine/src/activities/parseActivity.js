import * as z from 'zod';

import { normalizeInstant } from '../dates.js';
import { getActivityDurationSec } from '../logs/activityMetrics.js';
import { isPossibleSpeed } from '../logs/plausibility.js';
import { omitAbsentFields } from '../records.js';
import { LIMITS } from '../schemas/fields.js';
import { activitySchema } from '../schemas/records.js';
import { roundStoredValue } from '../units/convert.js';

// Leaves room for the prefixes of the ids that are derived from sourceId.
const MAX_SOURCE_ID_LENGTH = 100;
const MAX_DURATION_SEC = LIMITS.actualDurationMin.max * 60;
// A shorter durationSec is less plausible than a longer movingDurationSec.
const MIN_PLAUSIBLE_DURATION_SEC = 60;

const { shape } = activitySchema;

function createOptionalMetricSchema(field, roundValue = Math.round) {
  return z.number().overwrite(roundValue).pipe(shape[field].unwrap()).nullish().catch(null);
}

const inputSchema = z.object({
  source: shape.source,
  sourceId: shape.sourceId.max(MAX_SOURCE_ID_LENGTH),
  sport: shape.sport,
  isGeneric: shape.isGeneric.catch(undefined),
  start: shape.start.unwrap().transform(normalizeInstant),
  localDate: shape.localDate,
  durationSec: createOptionalMetricSchema('durationSec'),
  movingDurationSec: createOptionalMetricSchema('movingDurationSec'),
  distanceM: createOptionalMetricSchema('distanceM', roundStoredValue),
  avgHr: createOptionalMetricSchema('avgHr'),
  avgPowerW: createOptionalMetricSchema('avgPowerW'),
});

/** Returns durationSec and movingDurationSec. Moving time replaces an invalid elapsed time. */
function reconcileDurations({ durationSec, movingDurationSec }) {
  const isElapsedShorter = movingDurationSec > (durationSec ?? 0);
  if (!isElapsedShorter) return { durationSec, movingDurationSec };
  return durationSec >= MIN_PLAUSIBLE_DURATION_SEC
    ? { durationSec, movingDurationSec: null }
    : { durationSec: movingDurationSec, movingDurationSec };
}

/**
 * Returns the record for an input of importActivities, without the optional metrics that are
 * implausible. Returns undefined when the sport is unknown or a required field is invalid, as is a
 * duration above MAX_DURATION_SEC.
 */
export function parseActivity(input) {
  const { success, data } = inputSchema.safeParse(input);
  if (!success) return undefined;
  const activity = { ...data, ...reconcileDurations(data) };
  const activeSec = getActivityDurationSec(omitAbsentFields(activity));
  if (!activeSec || activeSec > MAX_DURATION_SEC) return undefined;

  const { source, sourceId, sport, distanceM } = activity;
  if (!isPossibleSpeed(sport, distanceM, activeSec)) activity.distanceM = null;
  // Running power is not comparable with FTP.
  if (sport !== 'bike') activity.avgPowerW = null;
  return omitAbsentFields({ id: `${source}:${sourceId}`, ...activity });
}
