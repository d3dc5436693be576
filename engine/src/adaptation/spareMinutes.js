import sumBy from 'lodash/sumBy.js';

import { createDayRange } from '../ranges.js';
import { getDayAvailability } from '../schedule/dayAvailability.js';
import { findWeek, getSchedulePeriod, listFullWeekSessions } from '../schedule/lookup.js';
import { TRIATHLON_SPORTS } from '../schemas/fields.js';
import { listDayLimits } from './stages/dayLimit.js';

/** Returns the minutes by which the calendar lets one session of date, among drafts, be lengthened. */
export function getSpareMin(state, date, drafts) {
  const { plan } = state;
  const dayLimit = listDayLimits(state, createDayRange(date)).at(-1);
  const maxDayMin = Math.min(
    getDayAvailability(plan, date).maxMinutes,
    dayLimit?.maxMinutes ?? Infinity,
  );
  const dayDrafts = drafts.filter((draft) => draft.date === date && draft.status !== 'removed');
  const maxWeekMin = 60 * (getSchedulePeriod(plan, date).maxWeeklyHours ?? Infinity);
  const weekMin = sumBy(listFullWeekSessions(findWeek(plan, date)), 'durationMin');
  // Each sport may lengthen a session of the same week.
  const spareWeekMin = (maxWeekMin - weekMin) / TRIATHLON_SPORTS.length;
  return Math.min(spareWeekMin, maxDayMin - sumBy(dayDrafts, 'prescription.durationMin'));
}
