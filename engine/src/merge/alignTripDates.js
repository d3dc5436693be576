import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';

import { listPeriodAdjustments, saveRecords } from '../records.js';

function alignOutages(state, outages) {
  const latestOutage = maxBy(outages, 'updatedAt');
  const dates = pick(latestOutage, 'startDate', 'endDate');
  const alignedOutages = outages
    .filter((outage) => !isMatch(outage, dates))
    .map((outage) => ({ ...outage, ...dates }));
  return saveRecords(state, 'adjustments', alignedOutages, { now: latestOutage.updatedAt });
}

/**
 * Gives each trip's outages the dates of the one that was edited last. They differ after one phone
 * has moved a trip to which another has added an outage.
 */
export function alignTripDates(state) {
  const outages = listPeriodAdjustments(state, 'equipmentOutage').filter(({ groupId }) => groupId);
  return Object.values(groupBy(outages, 'groupId')).reduce(alignOutages, state);
}
