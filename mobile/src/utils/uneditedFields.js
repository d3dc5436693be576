import isEqual from 'lodash/isEqual.js';

/**
 * Returns those of fieldNames whose text equals that of initialValues. A field shows a stored distance
 * or pace rounded in the athlete's unit, so saving its unedited text could change the stored value.
 */
export function listUneditedFields(fieldNames, values, initialValues) {
  return fieldNames.filter((name) => isEqual(values[name], initialValues[name]));
}
