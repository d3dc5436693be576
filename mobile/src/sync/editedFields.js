// An edited field is a path in the training state: `profile.equipment.pool`, `race.date`.
import { EQUIPMENT_NAMES, profileInputSchema, raceInputSchema } from '@tercet/engine';
import get from 'lodash/get.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';

const PROFILE_FIELDS = [
  ...without(Object.keys(profileInputSchema.shape), 'equipment'),
  ...EQUIPMENT_NAMES.map((name) => `equipment.${name}`),
].map((field) => `profile.${field}`);

export const RACE_FIELDS = Object.keys(raceInputSchema.shape).map((field) => `race.${field}`);

/** The edited field of each command that changes the plan but no profile or race field. */
export const REPLAN_FIELDS = { acceptReplan: 'plan.acceptReplan', undoReplan: 'plan.undoReplan' };

// Entering the stored threshold again is an edit too: it discards the recalibration since then.
const ENTRY_TIME_FIELDS = {
  'profile.cssSecPer100m': 'profile.thresholdEntries.swim.enteredAt',
  'profile.ftpW': 'profile.thresholdEntries.bike.enteredAt',
  'profile.runThresholdSecPerKm': 'profile.thresholdEntries.run.enteredAt',
};

/** Returns the profile and race fields that differ between two training states. */
export function listChangedFields(previousTraining, training) {
  const isChanged = (field) => get(previousTraining, field, null) !== get(training, field, null);
  return [...PROFILE_FIELDS, ...RACE_FIELDS].filter(
    (field) => isChanged(field) || isChanged(ENTRY_TIME_FIELDS[field] ?? field),
  );
}

/** Returns the replica's editedFields after commandName has resulted in training. */
export function addEditedFields(replica, training, commandName) {
  const { editedFields } = replica;
  const replanField = REPLAN_FIELDS[commandName];
  // Each replan command reverses the other, so only the last one is kept.
  if (replanField) return [...without(editedFields, ...Object.values(REPLAN_FIELDS)), replanField];
  return union(editedFields, listChangedFields(replica.training, training));
}
