import compact from 'lodash/compact.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';

import { MEASUREMENT_FIELDS } from '../logs/logRecords.js';
import { widenRange } from '../ranges.js';
import { addDays } from '../dates.js';
import { parseInput } from '../errors.js';
import { findStoredRecord } from '../records.js';
import { saveImportedRecords } from './importedRecords.js';
import { matchActivities } from './matchActivities.js';
import { mergeDuplicates } from './mergeDuplicates.js';
import { parseActivity } from './parseActivity.js';

const inputsSchema = z.array(z.unknown());

/** Returns the valid inputs that are dated from the plan's start until today in any time zone. */
function parseActivities(state, inputs, context) {
  const maxDate = addDays(context.today, 1);
  const activities = parseInput(inputsSchema, inputs)
    .map(parseActivity)
    .filter((activity) => activity?.localDate >= state.plan.startDate)
    .filter(({ localDate }) => localDate <= maxDate);
  return uniqBy(activities, 'id');
}

/** Returns the record to save, if any. A stored id is never counted again, even once deleted. */
function getChangedRecord(activity, storedActivity) {
  if (!storedActivity) return activity;
  if (storedActivity.isRemovedByDisconnect) {
    return { ...activity, ...pick(storedActivity, 'isUnlinked') };
  }
  if (storedActivity.deletedAt) return undefined;

  // A watch can deliver its heart rate after the workout itself.
  const addedFields = MEASUREMENT_FIELDS.filter(
    (field) => field in activity && !(field in storedActivity),
  );
  return addedFields.length > 0 ? { ...storedActivity, ...pick(activity, addedFields) } : undefined;
}

function saveActivities(state, activities) {
  const records = activities.map((activity) =>
    getChangedRecord(activity, findStoredRecord(state, 'activities', activity.id)),
  );
  return saveImportedRecords(state, 'activities', compact(records));
}

/**
 * Stores the new activities among inputs and matches the unmatched ones around their dates. With no
 * inputs, it only merges stored duplicates. Returns state itself when nothing changes.
 */
export function importActivities(state, inputs, context) {
  const activities = parseActivities(state, inputs, context);
  if (activities.length === 0) return mergeDuplicates(state, context);

  const mergedState = mergeDuplicates(saveActivities(state, activities), context);
  const dates = activities.map(({ localDate }) => localDate);
  // The legs of a brick can be on either side of midnight.
  const range = widenRange({ fromDate: min(dates), toDate: max(dates) }, 1);
  return matchActivities(mergedState, range, context);
}
