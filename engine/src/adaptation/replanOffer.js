// Offers a replan from the hours and sessions that were logged. It is never automatic, because the
// athlete may have trained without logging.
import max from 'lodash/max.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';

import { clampNumber } from '../clampNumber.js';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../dates.js';
import { isTestLog, isTooHard, TOO_HARD_SHARE } from '../logs/history.js';
import { listResolvedLogs, resolveLogs } from '../logs/resolvedLogs.js';
import { canUndoRestart } from '../plan/commands/restartPlan.js';
import { getMeanWeeklyHours } from '../plan/outline/loggedTraining.js';
import { getLastRestart } from '../plan/queries.js';
import { MIN_DATE } from '../ranges.js';
import { listRecordsInRange } from '../records.js';
import { findWeek, listWeeksInRange } from '../schedule/lookup.js';
import { LIMITS } from '../schemas/fields.js';
import { listUnloggedDrafts } from './deriveDrafts.js';
import { countPeriodDays, listPeriods, mergePeriods } from './periods.js';

const REVIEWED_WEEK_COUNT = 2;
const MIN_DONE_SHARE = 0.75;
const MAX_DONE_SHARE = 1.2;
// Fewer ratings than this show no trend.
const MIN_RATING_COUNT = 4;

const MAX_SHORT_TIME_OFF_DAYS = 14;
const OFFER_DAYS_AFTER_TIME_OFF = 14;
// Includes training before time off of under four weeks, after which some fitness remains.
const VOLUME_DAYS_AFTER_TIME_OFF = 28;

/** Returns the two baseline weeks before today's, or [] when there are fewer. */
function listReviewedWeeks(plan, { today }) {
  const endOffset = findWeek(plan, today)?.index - 1;
  const startOffset = endOffset - REVIEWED_WEEK_COUNT;
  return startOffset >= 0 ? plan.weeks.slice(startOffset, endOffset) : [];
}

/** Returns the logged minutes of baselineWeek as a share of those prescribed; 1 with none prescribed. */
function getDoneShare(state, { startDate, endDate }, context) {
  const range = { fromDate: startDate, toDate: endDate };
  // Resolving a log builds its workout, and leaves a typed duration as it is.
  const [typedLogs, otherLogs] = partition(
    listRecordsInRange(state, 'logs', range),
    (log) => log.actualDurationMin,
  );
  const logs = typedLogs.concat(resolveLogs(state, otherLogs));
  const unloggedMin = sumBy(
    listUnloggedDrafts(state, range, context),
    ({ status, prescription }) => (status === 'removed' ? 0 : prescription.durationMin),
  );
  const prescribedMin = unloggedMin + sumBy(logs, (log) => log.snapshot?.durationMin ?? 0);
  const doneMin = sumBy(logs, (log) => log.actualDurationMin ?? log.snapshot?.durationMin ?? 0);
  return prescribedMin > 0 ? doneMin / prescribedMin : 1;
}

function findVolumeCause(doneShare) {
  if (doneShare < MIN_DONE_SHARE) return 'underPlan';
  return doneShare > MAX_DONE_SHARE ? 'overPlan' : undefined;
}

function isMostlyTooHard(logs) {
  const ratedLogs = logs.filter((log) => (log.feel || log.rough) && !isTestLog(log));
  const tooHardCount = ratedLogs.filter(isTooHard).length;
  return ratedLogs.length >= MIN_RATING_COUNT && 2 * tooHardCount >= ratedLogs.length;
}

/** Returns `{ cause, range }` when the reviewed weeks did not suit the athlete, or undefined. */
function findUnsuitableWeeks(state, context) {
  const [firstWeek, lastWeek] = listReviewedWeeks(state.plan, context);
  if (!firstWeek) return undefined;
  const range = { fromDate: firstWeek.startDate, toDate: lastWeek.endDate };
  const cause = findVolumeCause(getDoneShare(state, lastWeek, context));
  if (cause && cause === findVolumeCause(getDoneShare(state, firstWeek, context)))
    return { cause, range };
  const logs = listRecordsInRange(state, 'logs', range);
  return isMostlyTooHard(logs) ? { cause: 'tooHard', range } : undefined;
}

/** Returns `{ cause, range }` for 14 days after time off of more than 14 days, or undefined. */
function findLongTimeOff(state, { today }) {
  const { startDate } = state.plan;
  const minEndDate = max([startDate, addDays(today, -OFFER_DAYS_AFTER_TIME_OFF)]);
  const timeOff = mergePeriods(listPeriods(state, 'timeOff', { fromDate: MIN_DATE })).find(
    (period) =>
      period.endDate >= minEndDate &&
      period.endDate < today &&
      countPeriodDays(period) > MAX_SHORT_TIME_OFF_DAYS,
  );
  if (!timeOff) return undefined;
  const fromDate = max([startDate, addDays(timeOff.endDate, 1 - VOLUME_DAYS_AFTER_TIME_OFF)]);
  return { cause: 'timeOff', range: { fromDate, toDate: timeOff.endDate } };
}

/** Tells whether a week of range, other than the plan's first, has `startingHours`. */
function hasVolumeRestart(plan, range) {
  return listWeeksInRange(plan, range).some(
    ({ startingHours, index }) => startingHours && index > 1,
  );
}

function clampToLimit(value, { min, max: maxValue }) {
  return clampNumber(value, min, maxValue);
}

/** Offers the rounded hours and sessions of range. With cause tooHard, hours take TOO_HARD_SHARE. */
function createOffer(state, { cause, range }) {
  const weeklyHours = getMeanWeeklyHours(state, range) * (cause === 'tooHard' ? TOO_HARD_SHARE : 1);
  const weekCount = (countDaysBetween(range.fromDate, range.toDate) + 1) / DAYS_PER_WEEK;
  const sessionCount = Math.round(listResolvedLogs(state, range).length / weekCount);
  return {
    id: `replanOffered:${range.toDate}`,
    type: 'replanOffered',
    cause,
    weeklyHours: clampToLimit(Math.round(weeklyHours * 2) / 2, LIMITS.startingHours),
    sessionsPerWeek: clampToLimit(sessionCount, LIMITS.sessionsPerWeek),
  };
}

function createAcceptedNotice(state) {
  const { date, input } = getLastRestart(state);
  const { currentWeeklyHours: weeklyHours, sessionsPerWeek } = input;
  return { id: `replanAccepted:${date}`, type: 'replanAccepted', weeklyHours, sessionsPerWeek };
}

/** Returns the notice replanOffered or, on the day of a restart, replanAccepted. */
export function findReplanNotice(state, context) {
  if (canUndoRestart(state, context)) return createAcceptedNotice(state);
  const { plan } = state;
  const baselineWeek = findWeek(plan, context.today);
  const nextWeek = plan.weeks[baselineWeek?.index];
  if (!nextWeek || nextWeek.phase === 'taper' || baselineWeek.race) return null;

  const finding = findLongTimeOff(state, context) ?? findUnsuitableWeeks(state, context);
  const isOpen = finding && !hasVolumeRestart(plan, { ...finding.range, toDate: nextWeek.endDate });
  return isOpen ? createOffer(state, finding) : null;
}
