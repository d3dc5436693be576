// Stage: eases the days after a rough session, or after a day far above its planned load.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, getWeekdayName } from '../../dates.js';
import { hasHealthData } from '../../logs/history.js';
import { listResolvedLogs } from '../../logs/resolvedLogs.js';
import { listRoughDates } from '../../logs/roughDays.js';
import { createDayRange, prependDays, sliceByRange } from '../../ranges.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { EASED_FACTOR, easeDraft, isUnfinished, mapDraftsInPeriods } from '../drafts.js';

export const ROUGH_EASING_DAYS = 3;
export const OVERLOAD_EASING_DAYS = 2;
const MIN_OVERLOAD_RATIO = 1.5;
const MIN_OVERLOAD_POINTS = 40;

function createEasingPeriod(date, dayCount, reason) {
  const easing = { factor: EASED_FACTOR, ...reason };
  return { startDate: addDays(date, 1), endDate: addDays(date, dayCount), easing };
}

function createRoughPeriod(date) {
  const cause = `${getWeekdayName(date)} was rough`;
  return createEasingPeriod(date, ROUGH_EASING_DAYS, { code: 'rough', cause });
}

function createOverloadPeriod(dayLogs) {
  const [{ date }] = dayLogs;
  const generalCause = 'you did much more than planned';
  return createEasingPeriod(date, OVERLOAD_EASING_DAYS, {
    code: 'overload',
    cause: `${generalCause} on ${getWeekdayName(date)}`,
    syncedCause: dayLogs.some((log) => hasHealthData(log, log.activities)) && generalCause,
  });
}

// A skipped session counts as planned, so that a workout done instead of it is not an overload.
function isOverload(dayLogs, unloggedDayDrafts) {
  const prescriptions = [
    ...dayLogs.filter((log) => log.snapshot).map((log) => log.snapshot),
    ...unloggedDayDrafts.map((draft) => draft.prescription),
  ];
  const plannedLoad = sumBy(prescriptions, (prescription) => getWorkout(prescription).load);
  const actualLoad = sumBy(dayLogs, (log) => log.actualLoad);
  return (
    actualLoad >= MIN_OVERLOAD_RATIO * plannedLoad &&
    actualLoad >= plannedLoad + MIN_OVERLOAD_POINTS
  );
}

function hasOverloadRatio({ snapshot, actualLoad }) {
  return !snapshot || actualLoad >= MIN_OVERLOAD_RATIO * getWorkout(snapshot).load;
}

/** Returns the logs of each day whose load was far above its plan. */
function listOverloadDays(drafts, plan, logs) {
  // A day reaches MIN_OVERLOAD_RATIO only if one of its logs does.
  return uniq(logs.filter(hasOverloadRatio).map((log) => log.date))
    .filter((date) => date >= plan.startDate)
    .map(createDayRange)
    .filter((range) =>
      isOverload(sliceByRange(logs, range), sliceByRange(drafts, range).filter(isUnfinished)),
    )
    .map((range) => sliceByRange(logs, range));
}

/** Eases the drafts of range. drafts include the ROUGH_EASING_DAYS before it, and none is skipped yet. */
export function applyFatigue(drafts, state, range) {
  const firstDraft = sliceByRange(drafts, range).find(isUnfinished);
  if (!firstDraft) return drafts;
  const unfinishedRange = { fromDate: firstDraft.date, toDate: range.toDate };
  const logs = listResolvedLogs(state, prependDays(unfinishedRange, OVERLOAD_EASING_DAYS));
  const roughDates = listRoughDates(state, prependDays(unfinishedRange, ROUGH_EASING_DAYS));
  const periods = listOverloadDays(drafts, state.plan, logs)
    .map(createOverloadPeriod)
    .concat(roughDates.map(createRoughPeriod));
  // Overlapping periods ease a session once, and the last one gives the reason.
  return mapDraftsInPeriods(drafts, periods.reverse(), (draft, { easing }) =>
    isUnfinished(draft) ? easeDraft(draft, easing) : draft,
  );
}
