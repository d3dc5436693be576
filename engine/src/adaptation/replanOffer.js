// Offers a replan from the logged volume. It is never automatic, because the athlete may have
// trained without logging.
import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { CommandError } from '../errors.js';
import { findWeek, listWeeksInRange } from '../schedule/lookup.js';
import { canUndoRestart, restartPlan, undoRestart } from '../plan/commands/restartPlan.js';
import { LIMITS } from '../schemas/fields.js';
import { getWeek } from './getWeeks.js';
import { countPeriodDays, listPeriods, mergePeriods } from './periods.js';
import { listResolvedLogs } from '../logs/resolvedLogs.js';

const MIN_LONG_ABSENCE_DAYS = 15;
const LOW_WEEK_COUNT = 2;
const LOW_LOAD_SHARE = 0.6;
const OFFER_DAYS_AFTER_TIME_OFF = 14;
// Includes training before time off of under four weeks, after which some fitness remains.
const VOLUME_DAYS_AFTER_TIME_OFF = 28;

function isLowWeek({ completedLoad, plannedLoad }) {
  return completedLoad < LOW_LOAD_SHARE * plannedLoad;
}

/** Returns the period of the two weeks before `week` when both were far below their plan. */
function findLowPeriod(state, week, context) {
  if (week.index <= LOW_WEEK_COUNT) return undefined;
  const weeks = state.plan.weeks.slice(week.index - 1 - LOW_WEEK_COUNT, week.index - 1);
  const isLow = weeks.every(({ endDate }) => isLowWeek(getWeek(state, endDate, context)));
  return isLow ? { startDate: weeks[0].startDate, endDate: weeks.at(-1).endDate } : undefined;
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
  const limit = LIMITS.startingHours;
  return clamp(Math.round(weeklyHours * 2) / 2, limit.min, limit.max);
}

/** Tells whether a week from fromDate to toDate has `startingHours`. */
function hasVolumeRestart(plan, fromDate, toDate) {
  return listWeeksInRange(plan, { fromDate, toDate }).some(
    (week) => week.startingHours && week.endDate > fromDate && week.index > 1,
  );
}

function createNotice(type, period, weeklyHours) {
  return { id: `${type}:${period.endDate}`, type, weeklyHours };
}

function getVolumePeriodAfterTimeOff(plan, { endDate }) {
  const startDate = max([plan.startDate, addDays(endDate, 1 - VOLUME_DAYS_AFTER_TIME_OFF)]);
  return { startDate, endDate };
}

/** Returns the notice replanOffered or, on the day of acceptance, replanAccepted. */
export function findReplanNotice(state, context) {
  const { plan } = state;
  const week = findWeek(plan, context.today);
  const nextWeek = plan.weeks[week?.index];
  if (!nextWeek || nextWeek.phase === 'taper' || week.race) return null;

  if (canUndoRestart(state, context)) {
    return createNotice('replanAccepted', { endDate: context.today }, week.startingHours);
  }

  const timeOff = findRecentLongTimeOff(state, context);
  const period = timeOff ?? findLowPeriod(state, week, context);
  if (!period || hasVolumeRestart(plan, period.startDate, week.endDate)) return null;
  const volumePeriod = timeOff ? getVolumePeriodAfterTimeOff(plan, timeOff) : period;
  const offeredHours = calculateWeeklyHours(state, volumePeriod);
  return nextWeek.startingHours ? null : createNotice('replanOffered', period, offeredHours);
}

/** Restarts the plan today from the weekly hours of the current offer. */
export function acceptReplan(state, _input, context) {
  const notice = findReplanNotice(state, context);
  if (notice?.type !== 'replanOffered') {
    throw new CommandError('replanNotOffered', `No replan is offered on ${context.today}`);
  }
  return restartPlan(state, { currentWeeklyHours: notice.weeklyHours }, context);
}

/** Undoes acceptReplan on its day. */
export const undoReplan = undoRestart;
