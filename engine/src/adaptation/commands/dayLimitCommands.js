import * as z from 'zod';

import { CommandError, parseInput } from '../../errors.js';
import { createDayRange } from '../../ranges.js';
import { deleteRecords, omitAbsentFields, saveRecords } from '../../records.js';
import { createIntegerSchema, dateSchema, idSchema, LIMITS } from '../../schemas/fields.js';
import { listSessions } from '../sessionQueries.js';
import { listDayLimits, sumFinishedMinutes } from '../stages/dayLimit.js';
import { getNextCreatedAt } from './sessionAdjustments.js';

const dayLimitInputSchema = z.object({
  date: dateSchema,
  maxMinutes: createIntegerSchema(LIMITS.dayLimitMin),
  isRemainingTime: z.boolean().default(false),
  groupId: idSchema.nullish(),
});

/**
 * Fits the sessions of date into maxMinutes. With isRemainingTime, maxMinutes is in addition to the
 * finished sessions. The latest limit of a date applies, so undoing it restores an earlier one.
 */
export function limitDayMinutes(state, input, context) {
  const { date, maxMinutes, isRemainingTime, groupId } = parseInput(dayLimitInputSchema, input);
  if (date < context.today) {
    const message = `date ${date} is before today, ${context.today}`;
    throw new CommandError('dayLimitInPast', message, { field: 'date' });
  }
  const range = createDayRange(date);
  const finishedMin = isRemainingTime ? sumFinishedMinutes(listSessions(state, range, context)) : 0;
  const totalMin = Math.min(finishedMin + maxMinutes, LIMITS.dayLimitMin.max);
  const limits = listDayLimits(state, range);
  if (limits.at(-1)?.maxMinutes === totalMin) return state;

  const limit = omitAbsentFields({
    id: context.createId(),
    type: 'dayLimit',
    date,
    maxMinutes: totalMin,
    groupId,
    createdAt: getNextCreatedAt(limits, context),
  });
  return saveRecords(state, 'adjustments', [limit], context);
}

/** Deletes every limit of date. */
export function removeDayLimit(state, input, context) {
  const { date } = parseInput(dayLimitInputSchema.pick({ date: true }), input);
  return deleteRecords(state, 'adjustments', listDayLimits(state, createDayRange(date)), context);
}
