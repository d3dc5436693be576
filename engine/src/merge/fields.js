// The units in which two phones' edits are merged. A field is a path in the training state, such as
// `profile.equipment.pool` or `race.date`, or a key of PLAN_FIELD_GETTERS.
import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isEqual from 'lodash/isEqual.js';
import set from 'lodash/set.js';
import without from 'lodash/without.js';

import { getLastRestart, getLastStatedHours } from '../plan/queries.js';
import { equipmentSchema } from '../schemas/fields.js';
import { profileInputSchema } from '../schemas/profile.js';
import { raceInputSchema } from '../schemas/race.js';
import { THRESHOLD_FIELDS } from '../zones/thresholdFields.js';

export const RESTART_FIELD = 'plan.restart';
export const STATED_HOURS_FIELD = 'plan.statedHours';

// The input of these edits is among the profile fields, which can have had the same values before.
const PLAN_FIELD_GETTERS = {
  [RESTART_FIELD]: (state) => getLastRestart(state)?.date ?? null,
  [STATED_HOURS_FIELD]: getLastStatedHours,
};

const INPUT_SCHEMAS = { profile: profileInputSchema, race: raceInputSchema };

const FIELDS = [
  ...without(Object.keys(profileInputSchema.shape), 'equipment').map((name) => `profile.${name}`),
  ...Object.keys(equipmentSchema.shape).map((name) => `profile.equipment.${name}`),
  ...Object.keys(raceInputSchema.shape).map((name) => `race.${name}`),
  ...Object.keys(PLAN_FIELD_GETTERS),
];

// A threshold's entry is part of its field: entering the same value again discards recalibration.
const ENTRY_PATHS = Object.fromEntries(
  Object.entries(THRESHOLD_FIELDS).map(([sport, name]) => [
    `profile.${name}`,
    `profile.thresholdEntries.${sport}`,
  ]),
);

function listPaths(field) {
  return [field].concat(ENTRY_PATHS[field] ?? []);
}

/** Returns a JSON value that is equal in two states unless field differs between them. */
export function getFieldValue(state, field) {
  if (field in PLAN_FIELD_GETTERS) return state.plan && PLAN_FIELD_GETTERS[field](state);
  return listPaths(field).map((path) => get(state, path, null));
}

/** Returns those of fields that belong to entityName: `profile`, `race` or `plan`. */
export function filterFields(fields, entityName) {
  return fields.filter((field) => field.startsWith(`${entityName}.`));
}

/** Returns the fields that differ between previousState and state. */
export function listChangedFields(previousState, state) {
  const entityNames = ['profile', 'race', 'plan'].filter(
    (name) => previousState[name] !== state[name],
  );
  return entityNames
    .flatMap((name) => filterFields(FIELDS, name))
    .filter((field) => !isEqual(getFieldValue(previousState, field), getFieldValue(state, field)));
}

/**
 * Returns the profile or race of localState with the values of serverFields from serverState. A
 * value that is invalid beside the local edits, such as a restDay on the new longDay, is left out.
 */
export function mergeEntity(entityName, { localState, serverState, serverFields }) {
  const isValid = (entity) => INPUT_SCHEMAS[entityName].safeParse(entity).success;

  function copyField(entity, field) {
    const state = { [entityName]: cloneDeep(entity) };
    for (const path of listPaths(field)) {
      const value = get(serverState, path);
      if (value !== undefined) set(state, path, value);
    }
    return state[entityName];
  }

  const fields = filterFields(serverFields, entityName);
  const mergedEntity = fields.reduce(copyField, localState[entityName]);
  // A server entity that is invalid by itself holds a newer app's values, which must stay.
  if (isValid(mergedEntity) || !isValid(serverState[entityName])) return mergedEntity;
  return fields.reduce(
    (entity, field) => [copyField(entity, field)].find(isValid) ?? entity,
    localState[entityName],
  );
}
