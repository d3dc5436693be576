import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';

/** Returns the fields that differ from savedFields. A nested object keeps only its changed keys. */
function pickChangedFields(fields, savedFields) {
  const changedFields = omitBy(fields, (value, name) => isEqual(value, savedFields[name]));
  return mapValues(changedFields, (value, name) =>
    isPlainObject(value) ? pickChangedFields(value, savedFields[name]) : value,
  );
}

/** Returns the input of updateProfile or updateRace. Empty hours leave the plan's hours unchanged. */
export function createEditInput({ currentWeeklyHours: hours, ...fields }, savedFields) {
  const input = pickChangedFields(fields, savedFields);
  const savedHours = savedFields.currentWeeklyHours;
  const differenceMin = Math.round(((hours ?? savedHours) - savedHours) * 60);
  return differenceMin === 0 ? input : { ...input, planWeeklyHours: hours };
}
