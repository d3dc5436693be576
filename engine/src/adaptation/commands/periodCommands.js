// Commands on time off, equipment outages and trips. A trip is the outages that share a groupId,
// and a command on any of them applies to all.
import differenceBy from 'lodash/differenceBy.js';
import isMatch from 'lodash/isMatch.js';
import * as z from 'zod';

import { addDays } from '../../dates.js';
import { CommandError, parseInput } from '../../errors.js';
import { deleteRecords, listPeriodAdjustments, saveRecords } from '../../records.js';
import { requireRecord } from '../../requireRecord.js';
import { dateSchema, EQUIPMENT_NAMES, TIME_OFF_CAUSES } from '../../schemas/fields.js';
import { countPeriodDays, MAX_PERIOD_DAYS } from '../periods.js';
import { restoreRecords } from './restoreRecords.js';

const datesSchema = z.object({ startDate: dateSchema, endDate: dateSchema });
const timeOffSchema = datesSchema.extend({ cause: z.enum(TIME_OFF_CAUSES).default('break') });
const outageSchema = datesSchema.extend({ equipment: z.enum(EQUIPMENT_NAMES) });
const tripSchema = datesSchema.extend({
  missingEquipment: z.array(z.enum(EQUIPMENT_NAMES)).min(1),
});

function parsePeriod(schema, input) {
  const period = parseInput(schema, input);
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
  return period;
}

function hasPeriod(state, type, fields) {
  return listPeriodAdjustments(state, type).some((period) => isMatch(period, fields));
}

/** Returns state when an adjustment with type and fields exists. */
function addPeriod(state, type, fields, context) {
  if (hasPeriod(state, type, fields)) return state;
  const adjustment = { id: context.createId(), type, ...fields, createdAt: context.now };
  return saveRecords(state, 'adjustments', [adjustment], context);
}

/** Removes the unfinished sessions from startDate to endDate inclusive. */
export function addTimeOff(state, input, context) {
  return addPeriod(state, 'timeOff', parsePeriod(timeOffSchema, input), context);
}

/** Plans startDate to endDate inclusive without `equipment`. */
export function addEquipmentOutage(state, input, context) {
  return addPeriod(state, 'equipmentOutage', parsePeriod(outageSchema, input), context);
}

/** Turns the dryland sessions from startDate to endDate inclusive into open-water swims. */
export function addOpenWaterPeriod(state, input, context) {
  return addPeriod(state, 'openWaterPeriod', parsePeriod(datesSchema, input), context);
}

/** Replaces storedOutages, the outages of groupId, with one for each of missingEquipment. */
function saveTrip(state, { groupId, storedOutages, missingEquipment, ...dates }, context) {
  const outages = missingEquipment.map((equipment) => ({
    // Derived, so that two phones that add the same equipment to a trip write one record.
    id: `${groupId}:${equipment}`,
    type: 'equipmentOutage',
    equipment,
    createdAt: context.now,
    ...storedOutages.find((outage) => outage.equipment === equipment),
    groupId,
    ...dates,
  }));
  const removedOutages = differenceBy(storedOutages, outages, 'id');
  const savedState = saveRecords(state, 'adjustments', outages, context);
  return deleteRecords(savedState, 'adjustments', removedOutages, context);
}

/** Plans startDate to endDate inclusive without any of `missingEquipment`. */
export function addTrip(state, input, context) {
  const { missingEquipment, ...dates } = parsePeriod(tripSchema, input);
  const isStored = missingEquipment.every((equipment) =>
    hasPeriod(state, 'equipmentOutage', { equipment, ...dates }),
  );
  if (isStored) return state;
  const trip = { groupId: context.createId(), storedOutages: [], missingEquipment, ...dates };
  return saveTrip(state, trip, context);
}

/** Returns the period with adjustmentId and the other outages of its trip, if any. */
function requirePeriodGroup(state, adjustmentId) {
  const period = requireRecord(state, 'adjustments', adjustmentId);
  if (!period.endDate) {
    const message = `Adjustment ${adjustmentId} has type ${period.type}, which is not a period`;
    throw new CommandError('invalidInput', message, { field: 'adjustmentId' });
  }
  if (!period.groupId) return [period];
  return listPeriodAdjustments(state, period.type).filter(
    ({ groupId }) => groupId === period.groupId,
  );
}

/** Changes a period's startDate and endDate, the cause of time off, or a trip's missingEquipment. */
export function updatePeriod(state, { adjustmentId, ...changes }, context) {
  const group = requirePeriodGroup(state, adjustmentId);
  const [period] = group;
  if (period.type === 'equipmentOutage') {
    const missingEquipment = group.map((outage) => outage.equipment);
    const fields = parsePeriod(tripSchema, { ...period, missingEquipment, ...changes });
    const groupId = period.groupId ?? period.id;
    return saveTrip(state, { groupId, storedOutages: group, ...fields }, context);
  }
  const schema = period.type === 'timeOff' ? timeOffSchema : datesSchema;
  const fields = parsePeriod(schema, { ...period, ...changes });
  return saveRecords(state, 'adjustments', [{ ...period, ...fields }], context);
}

/** Deletes the period with adjustmentId. Unlike endPeriod, this also restores its past days. */
export function deletePeriod(state, { adjustmentId }, context) {
  return deleteRecords(state, 'adjustments', requirePeriodGroup(state, adjustmentId), context);
}

/** Undoes deletePeriod. adjustmentIds are those that listInterruptions gave for the period. */
export function restorePeriod(state, { adjustmentIds }, context) {
  return restoreRecords(state, 'adjustments', adjustmentIds, context);
}

/** Sets a period's endDate to yesterday, or deletes it when none of its days has passed. */
export function endPeriod(state, { adjustmentId }, context) {
  const [{ startDate, endDate }] = requirePeriodGroup(state, adjustmentId);
  if (endDate < context.today) return state;
  if (startDate >= context.today) return deletePeriod(state, { adjustmentId }, context);
  return updatePeriod(state, { adjustmentId, endDate: addDays(context.today, -1) }, context);
}
