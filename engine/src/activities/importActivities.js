import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';

import { addDays } from '../dates.js';
import { parseInput } from '../errors.js';
import { MEASUREMENT_FIELDS } from '../logs/logRecords.js';
import { updateRoughDays } from '../logs/roughDays.js';
import { findStoredRecord } from '../records.js';
import { listAdjacentDates } from './activityGroups.js';
import { followRelinkedActivities, LINK_FIELDS } from './assignments.js';
import { deleteDuplicatesOfDeleted } from './deletedDuplicates.js';
import { findLinkedLog, isCroppedVersion, saveImportedRecords } from './importedRecords.js';
import { listInconsistentDates, matchActivities } from './matchActivities.js';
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

/** An activity that the athlete deleted stays deleted. An erased one returns to its log, if any. */
function restoreActivity(state, activity, storedActivity) {
  const { isRemovedByDisconnect, isDeletedAtSource } = storedActivity;
  if (!isRemovedByDisconnect && !isDeletedAtSource) return storedActivity;
  const linkFields = findLinkedLog(state, storedActivity) ? LINK_FIELDS : ['isUnlinked'];
  return { ...activity, ...pick(storedActivity, linkFields, 'isCropped') };
}

/** Returns the source's version of storedActivity. */
function mergeStoredActivity(state, activity, storedActivity) {
  if (!storedActivity) return activity;
  if (storedActivity.deletedAt) return restoreActivity(state, activity, storedActivity);
  // A measurement can be unreadable in one read, but none is valid after an edit of the recording.
  const isEdited = ['sport', 'durationSec'].some((key) => activity[key] !== storedActivity[key]);
  const keptFields = ['updatedAt', ...LINK_FIELDS, ...(isEdited ? [] : MEASUREMENT_FIELDS)];
  return {
    ...pick(storedActivity, keptFields),
    ...activity,
    ...(isCroppedVersion(activity, storedActivity) && { isCropped: true }),
  };
}

/** Returns `{ activity, storedActivity? }` for each of activities that is new or has changed. */
function listChanges(state, activities) {
  return activities
    .map((activity) => {
      const storedActivity = findStoredRecord(state, 'activities', activity.id);
      return { activity: mergeStoredActivity(state, activity, storedActivity), storedActivity };
    })
    .filter(({ activity, storedActivity }) => !isEqual(activity, storedActivity));
}

function isRedated({ activity, storedActivity }) {
  return Boolean(storedActivity) && activity.localDate !== storedActivity.localDate;
}

/**
 * Stores the new and edited activities among inputs, and matches those around their dates. With no
 * inputs, it only repairs the links after a sync. Returns state itself when nothing changes.
 */
export function importActivities(state, inputs, context) {
  const activities = parseActivities(state, inputs, context);
  const changes = listChanges(state, activities);
  const changedActivities = changes.map(({ activity }) => activity);
  const previousActivities = changes.flatMap(({ storedActivity }) => storedActivity ?? []);

  let nextState = saveImportedRecords(state, 'activities', changedActivities);
  nextState = deleteDuplicatesOfDeleted(nextState, context);
  const dates =
    activities.length > 0 ? listAdjacentDates(activities) : listInconsistentDates(nextState);
  const changedDates = listAdjacentDates([...changedActivities, ...previousActivities]);
  const redatedIds = changes.filter(isRedated).map(({ activity }) => activity.id);
  nextState = matchActivities(nextState, { dates, changedDates, redatedIds }, context);
  nextState = followRelinkedActivities(nextState, context);
  return updateRoughDays(nextState, state, context);
}
