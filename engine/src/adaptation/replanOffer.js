// Offers to rebuild the plan from what was really done. It only asks: unlogged is not missed.
import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { CommandError } from '../errors.js';
import { findWeek, listWeeksInRange } from '../plan/lookup.js';
import { replanFromVolume } from '../plan/replanFromVolume.js';
import { LIMITS } from '../schemas/fields.js';
import { getWeeks } from './getWeeks.js';
import { countPeriodDays, listPeriods, mergePeriods } from './periods.js';
import { listResolvedLogs } from './resolvedLogs.js';
import { MIN_LONG_ABSENCE_DAYS } from './stages/returnRamp.js';

const LOW_WEEK_COUNT = 2;
const LOW_LOAD_SHARE = 0.6;
const OFFER_DAYS_AFTER_TIME_OFF = 14;
// Reaches back before a two- or three-week break, whose athlete has kept some fitness.
const VOLUME_DAYS_AFTER_TIME_OFF = 28;

/** Returns the period of the two weeks before `week` when both were far below their plan. */
function findLowPeriod(state, week) {
  if (week.index <= LOW_WEEK_COUNT) return undefined;
  const { startDate } = state.plan.weeks[week.index - 1 - LOW_WEEK_COUNT];
  const endDate = addDays(week.startDate, -1);
  const isLow = getWeeks(state, { fromDate: startDate, toDate: endDate }).every(
    ({ completedLoad, plannedLoad }) => completedLoad < LOW_LOAD_SHARE * plannedLoad,
  );
  return isLow ? { startDate, endDate } : undefined;
}

function findRecentLongTimeOff(state, { today }) {
  const minEndDate = max([state.plan.startDate, addDays(today, -OFFER_DAYS_AFTER_TIME_OFF)]);
  const fromDate = addDays(minEndDate, -MIN_LONG_ABSENCE_DAYS);
  return mergePeriods(listPeriods(state, 'timeOff', { fromDate })).find(
    (period) =>
      period.endDate >= minEndDate &&
      period.endDate < today &&
      countPeriodDays(period) >= MIN_LONG_ABSENCE_DAYS,
  );
}

/** Returns the mean weekly hours that were logged in period, to the nearest half hour. */
function calculateWeeklyHours(state, period) {
  const logs = listResolvedLogs(state, { fromDate: period.startDate, toDate: period.endDate });
  const totalMin = sumBy(logs, (log) => log.actualDurationMin ?? log.snapshot?.durationMin ?? 0);
  const weeklyHours = totalMin / 60 / (countPeriodDays(period) / DAYS_PER_WEEK);
  const limit = LIMITS.currentWeeklyHours;
  return clamp(Math.round(weeklyHours * 2) / 2, limit.min, limit.max);
}

/** An accepted replan marks its first week with `startingHours`. */
function isReplannedAfter(plan, date, nextWeek) {
  return listWeeksInRange(plan, { fromDate: date, toDate: nextWeek.endDate }).some(
    (week) => week.startingHours && week.startDate > date && week.index > 1,
  );
}

function getVolumePeriodAfterTimeOff(plan, { endDate }) {
  const startDate = max([plan.startDate, addDays(endDate, 1 - VOLUME_DAYS_AFTER_TIME_OFF)]);
  return { startDate, endDate };
}

export function findReplanOffer(state, context) {
  const { plan } = state;
  const week = findWeek(plan, context.today);
  const nextWeek = plan.weeks[week?.index];
  if (!nextWeek || nextWeek.phase === 'taper') return null;

  const timeOff = findRecentLongTimeOff(state, context);
  const period = timeOff ?? findLowPeriod(state, week);
  if (!period || isReplannedAfter(plan, period.startDate, nextWeek)) return null;
  const volumePeriod = timeOff ? getVolumePeriodAfterTimeOff(plan, timeOff) : period;
  const weeklyHours = calculateWeeklyHours(state, volumePeriod);
  return { id: `replanOffered:${period.endDate}`, type: 'replanOffered', weeklyHours };
}

/** Regenerates the weeks after this one from the weekly hours of the current offer. */
export function acceptReplan(state, _input, context) {
  const offer = findReplanOffer(state, context);
  if (!offer)
    throw new CommandError('replanNotOffered', `No replan is offered on ${context.today}`);
  return replanFromVolume(state, { weeklyHours: offer.weeklyHours }, context);
}
