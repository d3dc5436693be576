import isMatch from 'lodash/isMatch.js';
import * as z from 'zod';

import { addDays } from '../../dates.js';
import { CommandError, parseInput } from '../../errors.js';
import { deleteRecords, listPeriodAdjustments, saveRecords } from '../../records.js';
import { dateSchema, EQUIPMENT_NAMES, TIME_OFF_CAUSES } from '../../schemas/fields.js';
import { countPeriodDays } from '../periods.js';
import { requireRecord } from '../../requireRecord.js';

const MAX_PERIOD_DAYS = 365;

const periodInputSchema = z.object({ startDate: dateSchema, endDate: dateSchema });
const timeOffInputSchema = periodInputSchema.extend({
  cause: z.enum(TIME_OFF_CAUSES).default('break'),
});
const outageInputSchema = periodInputSchema.extend({ equipment: z.enum(EQUIPMENT_NAMES) });

function assertValidPeriod(period) {
  const dayCount = countPeriodDays(period);
  if (dayCount < 1) {
    const message = `endDate ${period.endDate} is before startDate ${period.startDate}`;
    throw new CommandError('periodEndsBeforeStart', message, { field: 'endDate' });
  }
  if (dayCount > MAX_PERIOD_DAYS) {
    const message = `startDate to endDate spans ${dayCount} days, more than ${MAX_PERIOD_DAYS}`;
    const details = { field: 'endDate', maxDayCount: MAX_PERIOD_DAYS };
    throw new CommandError('periodTooLong', message, details);
  }
}

/** Adding the same period again changes nothing. */
function addPeriod(state, type, fields, context) {
  assertValidPeriod(fields);
  if (listPeriodAdjustments(state, type).some((period) => isMatch(period, fields))) return state;
  const adjustment = { id: context.createId(), type, ...fields, createdAt: context.now };
  return saveRecords(state, 'adjustments', [adjustment], context);
}

/** Removes the unfinished sessions from startDate to endDate inclusive. May be backdated. */
export function addTimeOff(state, input, context) {
  return addPeriod(state, 'timeOff', parseInput(timeOffInputSchema, input), context);
}

/** Plans startDate to endDate inclusive without one piece of equipment. */
export function addEquipmentOutage(state, input, context) {
  return addPeriod(state, 'equipmentOutage', parseInput(outageInputSchema, input), context);
}

/** Ends time off or an outage yesterday, or deletes it when none of its days has passed. */
export function endPeriod(state, { adjustmentId }, context) {
  const period = requireRecord(state, 'adjustments', adjustmentId);
  if (!period.endDate) {
    const message = `Adjustment ${adjustmentId} has type ${period.type}, which is not a period`;
    throw new CommandError('invalidInput', message, { field: 'adjustmentId' });
  }
  if (period.endDate < context.today) return state;
  if (period.startDate >= context.today) {
    return deleteRecords(state, 'adjustments', [period], context);
  }
  const endedPeriod = { ...period, endDate: addDays(context.today, -1) };
  return saveRecords(state, 'adjustments', [endedPeriod], context);
}
