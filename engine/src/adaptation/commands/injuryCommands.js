import isMatch from 'lodash/isMatch.js';
import omit from 'lodash/omit.js';

import { CommandError, parseInput } from '../../errors.js';
import { MAX_DATE } from '../../ranges.js';
import { deleteRecords, listRecords, omitAbsentFields, saveRecords } from '../../records.js';
import { requireRecord } from '../../requireRecord.js';
import { dateSchema } from '../../schemas/fields.js';
import { injurySchema } from '../../schemas/records.js';
import { restoreRecords } from './restoreRecords.js';

const injuryInputSchema = injurySchema
  .pick({ sport: true, severity: true, note: true, startDate: true })
  .extend({ resolvedDate: dateSchema.nullish() });

function parseInjury(input, { today }) {
  const injury = parseInput(injuryInputSchema, input);
  const field = ['startDate', 'resolvedDate'].find((name) => injury[name] && injury[name] > today);
  if (field) {
    const message = `${field} ${injury[field]} is after today, ${today}`;
    throw new CommandError('injuryInFuture', message, { field });
  }
  if (injury.resolvedDate && injury.resolvedDate < injury.startDate) {
    const message = `resolvedDate ${injury.resolvedDate} is before startDate ${injury.startDate}`;
    throw new CommandError('injuryResolvedBeforeStart', message, { field: 'resolvedDate' });
  }
  return injury;
}

/** Tells whether a stored injury has the other fields and covers startDate to resolvedDate. */
function hasInjury(state, { startDate, resolvedDate = MAX_DATE, ...fields }) {
  return listRecords(state, 'injuries').some(
    (injury) =>
      isMatch(injury, fields) &&
      injury.startDate <= startDate &&
      (injury.resolvedDate ?? MAX_DATE) >= resolvedDate,
  );
}

/** Adds an injury from startDate, by default today, to the optional resolvedDate. */
export function addInjury(state, input, context) {
  const defaults = { note: '', startDate: context.today };
  const fields = parseInjury({ ...defaults, ...omitAbsentFields(input) }, context);
  if (hasInjury(state, fields)) return state;
  return saveRecords(state, 'injuries', [{ id: context.createId(), ...fields }], context);
}

/** Changes any of the fields that addInjury takes. A null resolvedDate reopens the injury. */
export function updateInjury(state, { injuryId, ...changes }, context) {
  const injury = requireRecord(state, 'injuries', injuryId);
  const fields = parseInjury({ ...injury, ...changes }, context);
  return saveRecords(state, 'injuries', [omitAbsentFields({ ...injury, ...fields })], context);
}

/** Sets resolvedDate to today, so that the injury's sport returns today. */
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

/** Deletes the injury with injuryId. Unlike resolveInjury, this also restores its past days. */
export function deleteInjury(state, { injuryId }, context) {
  return deleteRecords(state, 'injuries', [requireRecord(state, 'injuries', injuryId)], context);
}

/** Undoes deleteInjury. */
export function restoreInjury(state, { injuryId }, context) {
  return restoreRecords(state, 'injuries', [injuryId], context);
}
