// Profile, race and plan depend on each other, so they are not merged as records. The phone adopts
// the server's and makes its own unconfirmed edits again, through the engine.
import { acceptReplan, CommandError, undoReplan, updateProfile, updateRace } from '@tercet/engine';
import findKey from 'lodash/findKey.js';
import intersection from 'lodash/intersection.js';
import pick from 'lodash/pick.js';

import { listChangedFields, RACE_FIELDS, REPLAN_FIELDS } from './editedFields.js';
import { addRefusal, applyLocalChange, extendReplicaPlan } from './replica.js';

// `dependentFields` are valid only in combination. When the edits of two phones make an invalid
// one, such as the same rest day and long day, all of them take this phone's values.
const ENTITIES = [
  {
    name: 'profile',
    update: updateProfile,
    dependentFields: ['profile.restDay', 'profile.longDay'],
  },
  { name: 'race', update: updateRace, dependentFields: RACE_FIELDS },
];

const REPLAN_COMMANDS = { acceptReplan, undoReplan };

/** Returns `{ training, error? }`. A refused command leaves training as it was. */
function attemptCommand(command, training, input, context) {
  try {
    return { training: command(training, input, context) };
  } catch (error) {
    if (error instanceof CommandError) return { training, error };
    throw error;
  }
}

function replayEdits(
  replica,
  { name, update, dependentFields },
  { localTraining, fields },
  context,
) {
  const input = pick(localTraining, fields)[name];
  if (!input) return replica;

  let result = attemptCommand(update, replica.training, input, context);
  if (result.error) {
    const fallbackInput = pick(localTraining, fields, dependentFields)[name];
    result = attemptCommand(update, replica.training, fallbackInput, context);
  }
  if (!result.error) return applyLocalChange(replica, result.training);
  const { field } = result.error.details;
  return addRefusal(replica, { collectionName: name, record: replica.training[name], field });
}

// The engine refuses it when another phone has done the same, or has logged the missing sessions.
function replayReplan(replica, editedFields, context) {
  const commandName = findKey(REPLAN_FIELDS, (field) => editedFields.includes(field));
  if (!commandName) return replica;
  const { training } = attemptCommand(REPLAN_COMMANDS[commandName], replica.training, {}, context);
  return applyLocalChange(replica, training, commandName);
}

/** Returns a replica that holds serverCopy, `{ profile, race, plan }`, with local edits replayed. */
export function mergePlan(replica, serverCopy, context) {
  const { training: localTraining, editedFields } = replica;
  const serverTraining = { ...localTraining, ...serverCopy };
  // After a lost reply the server already has an edit, and it is not made twice.
  const fields = intersection(editedFields, listChangedFields(serverTraining, localTraining));

  let merged = {
    ...replica,
    training: serverTraining,
    editedFields: [],
    serverPlanVersion: serverCopy.plan.version,
    serverProfileUpdatedAt: serverCopy.profile.updatedAt,
  };
  merged = extendReplicaPlan(merged, context);
  for (const entity of ENTITIES) {
    merged = replayEdits(merged, entity, { localTraining, fields }, context);
  }
  return replayReplan(merged, editedFields, context);
}
