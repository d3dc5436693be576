// Applies changed fields to a profile or a race.
import isEqual from 'lodash/isEqual.js';
import mergeWith from 'lodash/mergeWith.js';

import { getNextUpdatedAt } from '../../records.js';

/** Returns entity with the fields of input. A nested object is merged, and an array is replaced. */
export function mergeInput(entity, input) {
  return mergeWith({}, entity, input, (_, value) => (Array.isArray(value) ? value : undefined));
}

/** Returns entity with fields and a later `updatedAt`, or entity itself when no field differs. */
export function updateEntity(entity, fields, context) {
  const changedEntity = { ...entity, ...fields };
  if (isEqual(changedEntity, entity)) return entity;
  return { ...changedEntity, updatedAt: getNextUpdatedAt(entity, context) };
}
