import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';

import { widenRange } from '../adaptation/ranges.js';
import { addDays } from '../dates.js';
import { parseInput } from '../errors.js';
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

/** A stored id is ignored even when its activity is deleted, unless a disconnect removed it. */
function insertNewActivities(state, activities) {
  const storedById = new Map(state.activities.map((activity) => [activity.id, activity]));
  const newActivities = activities
    .filter(({ id }) => !storedById.has(id) || storedById.get(id).isRemovedByDisconnect)
    .map((activity) => {
      const isUnlinked = storedById.get(activity.id)?.isUnlinked;
      return isUnlinked ? { ...activity, isUnlinked } : activity;
    });
  return saveImportedRecords(state, 'activities', newActivities);
}

/**
 * Stores the new activities among inputs and matches the unmatched ones around their dates. With no
 * inputs, it only merges stored duplicates. Returns state itself when nothing changes.
 */
export function importActivities(state, inputs, context) {
  const activities = parseActivities(state, inputs, context);
  if (activities.length === 0) return mergeDuplicates(state, context);

  const mergedState = mergeDuplicates(insertNewActivities(state, activities), context);
  const dates = activities.map(({ localDate }) => localDate);
  // The legs of a brick can be on either side of midnight.
  const range = widenRange({ fromDate: min(dates), toDate: max(dates) }, 1);
  return matchActivities(mergedState, range, context);
}
