// Stage: eases the days after a rough session, or after a day far above its planned load.
import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, getWeekdayName } from '../../dates.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { EASED_FACTOR, easeDraft, mapRemainingDrafts } from '../drafts.js';
import { includesDate } from '../periods.js';

export const ROUGH_EASING_DAYS = 3;
export const OVERLOAD_EASING_DAYS = 2;
const MIN_OVERLOAD_RATIO = 1.5;
const MIN_OVERLOAD_POINTS = 40;

function createEasingPeriod(date, dayCount, reason) {
  const easing = { ...reason, factor: EASED_FACTOR };
  return { startDate: addDays(date, 1), endDate: addDays(date, dayCount), easing };
}

function createRoughPeriod(date) {
  const cause = `${getWeekdayName(date)} was rough`;
  return createEasingPeriod(date, ROUGH_EASING_DAYS, { code: 'rough', cause });
}

function createOverloadPeriod(date) {
  const cause = `you did much more than planned on ${getWeekdayName(date)}`;
  return createEasingPeriod(date, OVERLOAD_EASING_DAYS, { code: 'overload', cause });
}

// A skipped session counts as planned, so that a workout done instead of it is not an overload.
function isOverload(dayLogs, unloggedDayDrafts = []) {
  const prescriptions = [
    ...dayLogs.filter((log) => log.snapshot).map((log) => log.snapshot),
    ...unloggedDayDrafts.map((draft) => draft.prescription),
  ];
  const plannedLoad = sumBy(prescriptions, (prescription) => getWorkout(prescription).load);
  const actualLoad = sumBy(dayLogs, 'actualLoad');
  return (
    actualLoad >= MIN_OVERLOAD_RATIO * plannedLoad &&
    actualLoad >= plannedLoad + MIN_OVERLOAD_POINTS
  );
}

function listOverloadDates(drafts, plan, { logs, loggedSessionIds }) {
  const unloggedDrafts = drafts.filter(
    (draft) => draft.status !== 'removed' && !loggedSessionIds.has(draft.id),
  );
  const draftsByDate = groupBy(unloggedDrafts, 'date');
  const logsByDate = groupBy(logs, 'date');
  return Object.keys(logsByDate).filter(
    (date) => date >= plan.startDate && isOverload(logsByDate[date], draftsByDate[date]),
  );
}

export function applyFatigue(drafts, plan, rangeLogs) {
  if (rangeLogs.logs.length === 0) return drafts;
  const periods = [
    ...listOverloadDates(drafts, plan, rangeLogs).map(createOverloadPeriod),
    ...rangeLogs.logs.filter((log) => log.rough).map((log) => createRoughPeriod(log.date)),
  ];
  return mapRemainingDrafts(drafts, (draft) => {
    // Overlapping periods ease a session once.
    const period = findLast(periods, (candidate) => includesDate(candidate, draft.date));
    return period ? easeDraft(draft, period.easing) : draft;
  });
}
