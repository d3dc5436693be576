import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import omitBy from 'lodash/omitBy.js';

/** Returns the fields that differ from savedFields. A nested object keeps only its changed keys. */
export function pickChangedFields(fields, savedFields) {
  const changedFields = omitBy(fields, (value, name) => isEqual(value, savedFields[name]));
  return mapValues(changedFields, (value, name) =>
    isPlainObject(value) ? pickChangedFields(value, savedFields[name]) : value,
  );
}
