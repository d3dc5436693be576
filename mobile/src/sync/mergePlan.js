// Profile, race and plan depend on each other, so they are not merged as records. The phone adopts
// the server's and makes its own unconfirmed edits again, through the engine.
import { CommandError, extendPlan, updateProfile, updateRace } from '@tercet/engine';
import intersection from 'lodash/intersection.js';
import pick from 'lodash/pick.js';

import { listChangedFields, RACE_FIELDS } from './editedFields.js';
import { addRefusal, applyLocalChange } from './replica.js';

// `dependentFields` are valid only in combination. When the edits of two phones make an invalid
// one, such as the same rest day and long day, all of them take this phone's values.
const REPLAYS = [
  {
    name: 'profile',
    command: updateProfile,
    dependentFields: ['profile.restDay', 'profile.longDay'],
  },
  { name: 'race', command: updateRace, dependentFields: RACE_FIELDS },
];

function applyFirstValidInput(replica, replay, [input, ...fallbackInputs], context) {
  try {
    return applyLocalChange(replica, replay.command(replica.training, input, context));
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    if (fallbackInputs.length > 0) {
      return applyFirstValidInput(replica, replay, fallbackInputs, context);
    }
    const record = replica.training[replay.name];
    return addRefusal(replica, { collectionName: replay.name, record, field: error.details.field });
  }
}

/** Returns a replica that holds serverCopy, `{ profile, race, plan }`, with local edits replayed. */
export function mergePlan(replica, serverCopy, context) {
  const localTraining = replica.training;
  const serverTraining = { ...localTraining, ...serverCopy };
  const fields = intersection(
    replica.editedFields,
    listChangedFields(serverTraining, localTraining),
  );
  const adoptedReplica = {
    ...replica,
    training: serverTraining,
    editedFields: [],
    serverPlanVersion: serverCopy.plan.version,
    serverProfileUpdatedAt: serverCopy.profile.updatedAt,
  };

  let mergedReplica = applyLocalChange(adoptedReplica, extendPlan(serverTraining, context));
  for (const replay of REPLAYS) {
    const input = pick(localTraining, fields)[replay.name];
    if (!input) continue;
    const fallbackInput = pick(localTraining, fields, replay.dependentFields)[replay.name];
    mergedReplica = applyFirstValidInput(mergedReplica, replay, [input, fallbackInput], context);
  }
  return mergedReplica;
}
