import isEmpty from 'lodash/isEmpty.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';

/** Returns fields without null and undefined values, since an optional field is stored as NULL. */
export function omitNulls(fields) {
  return omitBy(fields, isNil);
}

/** Returns the nested object of fields, or undefined when all its columns are NULL. */
export function createOptionalObject(fields) {
  const presentFields = omitNulls(fields);
  return isEmpty(presentFields) ? undefined : presentFields;
}
