import { getFieldValue, listChangedFields } from '@tercet/engine';
import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';

/**
 * Returns the replica's `{ editedFields, uneditedValues }` after a local change that results in
 * training. A reversed edit is no longer listed, so it does not replace another phone's in a merge.
 */
export function trackEditedFields(replica, training) {
  const addedFields = difference(
    listChangedFields(replica.training, training),
    replica.editedFields,
  );
  const entries = [
    ...replica.editedFields.map((field) => [field, replica.uneditedValues[field]]),
    ...addedFields.map((field) => [field, getFieldValue(replica.training, field)]),
  ].filter(([field, value]) => !isEqual(value, getFieldValue(training, field)));
  return {
    editedFields: entries.map(([field]) => field),
    uneditedValues: Object.fromEntries(entries),
  };
}
