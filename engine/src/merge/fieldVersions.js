// profile.fieldUpdatedAts holds when each field of fields.js was last edited. After a database
// restore, it tells the edits that the server has lost from those that another phone has made since.
import get from 'lodash/get.js';
import max from 'lodash/max.js';
import mergeWith from 'lodash/mergeWith.js';

import { getNextUpdatedAt } from '../records.js';
import { listChangedFields } from './fields.js';

const VERSION_PATHS = {
  profile: 'profile.updatedAt',
  race: 'race.updatedAt',
  plan: 'plan.version',
};

/** Returns state, a command's result, with the fields that it changed in profile.fieldUpdatedAts. */
export function timestampChangedFields(previousState, state, context) {
  const fields = previousState.profile ? listChangedFields(previousState, state) : [];
  if (fields.length === 0) return state;
  const updatedAt = getNextUpdatedAt(previousState.profile, context);
  const fieldUpdatedAts = {
    ...previousState.profile.fieldUpdatedAts,
    ...Object.fromEntries(fields.map((field) => [field, updatedAt])),
  };
  return { ...state, profile: { ...state.profile, fieldUpdatedAts, updatedAt } };
}

/** Returns profile with the latest fieldUpdatedAts of sourceProfiles. */
export function mergeFieldUpdatedAts(profile, sourceProfiles) {
  const sources = sourceProfiles.flatMap(({ fieldUpdatedAts }) => fieldUpdatedAts ?? []);
  if (sources.length === 0) return profile;
  const fieldUpdatedAts = mergeWith({}, ...sources, (first, second) => max([first, second]));
  return { ...profile, fieldUpdatedAts };
}

/** With equal or absent fieldUpdatedAts, the version of the field's entity decides. */
function isFieldNewer(field, state, otherState) {
  const [updatedAt, otherUpdatedAt] = [state, otherState].map(
    ({ profile }) => profile?.fieldUpdatedAts?.[field] ?? '',
  );
  if (updatedAt !== otherUpdatedAt) return updatedAt > otherUpdatedAt;
  const versionPath = VERSION_PATHS[field.split('.')[0]];
  return get(state, versionPath) > get(otherState, versionPath);
}

/** Returns the fields that differ and were edited later in state than in otherState. */
export function listNewerFields(state, otherState) {
  return listChangedFields(otherState, state).filter((field) =>
    isFieldNewer(field, state, otherState),
  );
}
