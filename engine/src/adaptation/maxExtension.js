import sumBy from 'lodash/sumBy.js';

import { createDayRange, sliceByRange } from '../ranges.js';
import { getDayAvailability } from '../schedule/dayAvailability.js';
import { findWeek, getSchedulePeriod, listFullWeekSessions } from '../schedule/lookup.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { listDayLimits } from './stages/dayLimit.js';

/** Returns the minutes that the calendar lets one session of date gain. drafts are sorted by date. */
export function getMaxExtensionMin(state, date, drafts) {
  const { plan } = state;
  const range = createDayRange(date);
  const dayLimit = listDayLimits(state, range).at(-1);
  const maxDayMin = Math.min(
    getDayAvailability(plan, date).maxMinutes,
    dayLimit?.maxMinutes ?? Infinity,
  );
  const dayDrafts = sliceByRange(drafts, range).filter(({ status }) => status !== 'removed');
  const maxWeekMin = 60 * (getSchedulePeriod(plan, date).maxWeeklyHours ?? Infinity);
  const weekMin = sumBy(listFullWeekSessions(findWeek(plan, date)), 'durationMin');
  // Each sport may lengthen a session of the same week.
  const remainingWeekMin = (maxWeekMin - weekMin) / TRIATHLON_SPORTS.length;
  return Math.min(remainingWeekMin, maxDayMin - sumBy(dayDrafts, 'prescription.durationMin'));
}
