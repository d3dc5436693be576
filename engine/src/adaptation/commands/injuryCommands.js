import isMatch from 'lodash/isMatch.js';
import omit from 'lodash/omit.js';

import { parseInput } from '../../errors.js';
import { deleteRecords, saveRecords } from '../../records.js';
import { injurySchema } from '../../schemas/records.js';
import { listActiveInjuries } from '../periods.js';
import { requireRecord } from '../../requireRecord.js';

const injuryInputSchema = injurySchema.pick({ sport: true, severity: true, note: true });

/** Adds an injury that starts today. Adding an active one again changes nothing. */
export function addInjury(state, input, context) {
  const fields = parseInput(injuryInputSchema, { ...input, note: input.note ?? '' });
  if (listActiveInjuries(state, context).some((injury) => isMatch(injury, fields))) return state;
  const injury = { id: context.createId(), ...fields, startDate: context.today };
  return saveRecords(state, 'injuries', [injury], context);
}

/** Ends an injury, so that its sport returns today. */
export function resolveInjury(state, { injuryId }, context) {
  const injury = requireRecord(state, 'injuries', injuryId);
  if (injury.resolvedDate && injury.resolvedDate <= context.today) return state;
  return saveRecords(state, 'injuries', [{ ...injury, resolvedDate: context.today }], context);
}

/** Undoes resolveInjury. */
export function reopenInjury(state, { injuryId }, context) {
  const injury = requireRecord(state, 'injuries', injuryId);
  if (!injury.resolvedDate) return state;
  return saveRecords(state, 'injuries', [omit(injury, 'resolvedDate')], context);
}

/** Removes an injury as if it had never been added. */
export function deleteInjury(state, { injuryId }, context) {
  return deleteRecords(state, 'injuries', [requireRecord(state, 'injuries', injuryId)], context);
}
