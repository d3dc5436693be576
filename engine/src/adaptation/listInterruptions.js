// An interruption is an injury, time off, an open-water period or the outages of one trip.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

import { MAX_DATE } from '../ranges.js';
import { listPeriodAdjustments, listRecords } from '../records.js';
import { EQUIPMENT_NAMES } from '../schemas/fields.js';

function summarizePeriod(adjustments) {
  const [{ id, type, startDate, endDate }] = adjustments;
  const adjustmentIds = adjustments.map((adjustment) => adjustment.id);
  return { id, type, startDate, endDate, adjustmentIds };
}

function summarizeTimeOff(timeOff) {
  return { ...summarizePeriod([timeOff]), cause: timeOff.cause ?? 'break' };
}

function summarizeOutages(outages) {
  const missingEquipment = EQUIPMENT_NAMES.filter((name) =>
    outages.some((outage) => outage.equipment === name),
  );
  return { ...summarizePeriod(outages), missingEquipment };
}

/**
 * Returns `{ current, past }`. `current` includes future periods and injuries resolved today, earliest
 * first; `past` is latest first. An item is an injury with the type 'injury', or a period:
 * `{ id, type, startDate, endDate, adjustmentIds }` with `cause` or `missingEquipment`.
 */
export function listInterruptions(state, context) {
  const outages = listPeriodAdjustments(state, 'equipmentOutage');
  const outageGroups = groupBy(outages, (outage) => outage.groupId ?? outage.id);
  const interruptions = [
    ...listRecords(state, 'injuries').map((injury) => ({ ...injury, type: 'injury' })),
    ...listPeriodAdjustments(state, 'timeOff').map(summarizeTimeOff),
    ...Object.values(outageGroups).map(summarizeOutages),
    ...listPeriodAdjustments(state, 'openWaterPeriod').map((period) => summarizePeriod([period])),
  ];
  const [past, current] = partition(
    sortBy(interruptions, 'startDate'),
    ({ endDate, resolvedDate }) => (endDate ?? resolvedDate ?? MAX_DATE) < context.today,
  );
  return { current, past: past.reverse() };
}
