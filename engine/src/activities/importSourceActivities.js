import differenceBy from 'lodash/differenceBy.js';
import * as z from 'zod';

import { addDays, countSecondsBetween } from '../dates.js';
import { parseInput } from '../errors.js';
import { hasKnownStart, isDuplicate } from '../logs/activityMetrics.js';
import { hasEnteredFields } from '../logs/logRecords.js';
import { updateRoughDays } from '../logs/roughDays.js';
import { listRecordsInRange } from '../records.js';
import { activitySchema } from '../schemas/records.js';
import { listAdjacentDates } from './activityGroups.js';
import { importActivities } from './importActivities.js';
import {
  deleteImportedRecords,
  isCroppedVersion,
  listOrphanedLogs,
  omitMetrics,
  saveImportedRecords,
} from './importedRecords.js';
import { matchActivities } from './matchActivities.js';

/** Each read of a source covers at least this many days, because a watch can upload late. */
export const REREAD_DAY_COUNT = 14;

const DAY_SEC = 86_400;

const inputSchema = z.object({
  source: activitySchema.shape.source,
  activities: z.array(z.unknown()),
});

function isInRereadWindow(activity, context) {
  // A source filters on the real start, which can be up to a day before a hidden one.
  const dayCount = hasKnownStart(activity) ? REREAD_DAY_COUNT : REREAD_DAY_COUNT - 1;
  return countSecondsBetween(activity.start, context.now) < dayCount * DAY_SEC;
}

function listMissingActivities(state, { source, activities }, context) {
  const sourceIds = new Set(activities.map((activity) => activity?.sourceId));
  const range = {
    fromDate: addDays(context.today, -REREAD_DAY_COUNT),
    toDate: addDays(context.today, 1),
  };
  return listRecordsInRange(state, 'activities', range)
    .filter((activity) => activity.source === source && !sourceIds.has(activity.sourceId))
    .filter((activity) => isInRereadWindow(activity, context));
}

/** A source can store a crop under a new id. Flags those among the activities that state adds. */
function flagCroppedActivities(state, previousState, missingActivities) {
  const timedActivities = missingActivities.filter(hasKnownStart);
  if (timedActivities.length === 0) return state;
  const croppedActivities = differenceBy(state.activities, previousState.activities, 'id')
    .filter((activity) =>
      timedActivities.some(
        (missing) => isDuplicate(activity, missing) && isCroppedVersion(activity, missing),
      ),
    )
    .map((activity) => ({ ...activity, isCropped: true }));
  return saveImportedRecords(state, 'activities', croppedActivities);
}

/** Erases activities. A log that has no activity left is deleted, unless it has entered fields. */
function eraseActivities(state, activities, context) {
  const erasedActivities = activities.map((activity) => ({
    ...omitMetrics(activity),
    isDeletedAtSource: true,
  }));
  let nextState = deleteImportedRecords(state, 'activities', erasedActivities, context);
  const emptyLogs = listOrphanedLogs(nextState, activities).filter((log) => !hasEnteredFields(log));
  nextState = deleteImportedRecords(nextState, 'logs', emptyLogs, context);
  nextState = matchActivities(nextState, { changedDates: listAdjacentDates(activities) }, context);
  return updateRoughDays(nextState, state, context);
}

/**
 * Imports a complete read of `source`: its `activities` of at least the last REREAD_DAY_COUNT days.
 * A stored activity of those days that the read lacks was deleted at the source, and is erased.
 */
export function importSourceActivities(state, input, context) {
  const sourceRead = parseInput(inputSchema, input);
  // Imported first, so that an activity that replaces merged ones takes over their log.
  const nextState = importActivities(state, sourceRead.activities, context);
  const missingActivities = listMissingActivities(nextState, sourceRead, context);
  const flaggedState = flagCroppedActivities(nextState, state, missingActivities);
  return eraseActivities(flaggedState, missingActivities, context);
}
