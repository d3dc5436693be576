// Runs the stages that turn baseline sessions into drafts. Only the 80% rule comes after them.
import max from 'lodash/max.js';

import { addDays } from '../dates.js';
import { listResolvedLogs } from '../logs/resolvedLogs.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { getEarlierDate, sliceByRange } from '../ranges.js';
import { listRecordsInRange } from '../records.js';
import { getNearestWeek } from '../schedule/lookup.js';
import { applyCoachChanges } from './stages/coachChanges.js';
import { applyDayLimits } from './stages/dayLimit.js';
import { applyExercises } from './stages/exercises.js';
import { applyFatigue, ROUGH_EASING_DAYS } from './stages/fatigue.js';
import { applyLogs, readNearbyLogs } from './stages/logs.js';
import { applyMovedTests } from './stages/movedTests.js';
import { listMovedDrafts, listNearbyAdjustments, listScheduledSessions } from './stages/moves.js';
import { applyOpenWater } from './stages/openWater.js';
import { applyOutages } from './stages/outages.js';
import { applyProgression, getProgressionStartDate } from './stages/progression.js';
import { applySkips } from './stages/skips.js';
import { applySwimTests } from './stages/swimTests.js';
import { applyTimeOff } from './stages/timeOff.js';

// These days from today hold the first session that a missed one limits.
const UPCOMING_DAY_COUNT = 14;

/** Tells whether state is an unedited plan on its first day, with no record to adapt to. */
function isNewPlan({ plan, logs, activities, injuries, adjustments }, { today }) {
  const hasRecords = logs.length + activities.length + injuries.length + adjustments.length > 0;
  return plan.version === 1 && today <= plan.startDate && !hasRecords;
}

/** Returns range with the earlier days that it depends on: from a rough day or an injury's start. */
function getSourceRange(state, { fromDate, toDate }) {
  return {
    fromDate: getProgressionStartDate(state, addDays(fromDate, -ROUGH_EASING_DAYS)),
    toDate,
  };
}

/** Returns `{ drafts, logs }` of a range that starts by today. */
function runStages(state, range, context) {
  const sourceRange = getSourceRange(state, range);
  const adjustments = listNearbyAdjustments(state, sourceRange);
  let drafts = listMovedDrafts(state, sourceRange, adjustments);
  drafts = applyOutages(drafts, state, sourceRange, adjustments);
  drafts = applyOpenWater(drafts, state, sourceRange, adjustments);
  if (isNewPlan(state, context))
    return { drafts: applyExercises(drafts, state, context), logs: [] };

  const nearbyLogs = readNearbyLogs(state, sourceRange);
  const logs = listResolvedLogs(state, range);
  drafts = applyTimeOff(drafts, state, sourceRange);
  drafts = applyProgression(drafts, state, sourceRange, nearbyLogs, context);
  drafts = applySwimTests(drafts, state);
  drafts = applyLogs(drafts, logs, nearbyLogs.loggedSessionIds);
  if (adjustments.length > 0) drafts = applyCoachChanges(drafts);
  drafts = applyFatigue(drafts, state, range);

  // No later stage reads the days before range.
  drafts = applyExercises(sliceByRange(drafts, range), state, context);
  if (adjustments.length > 0) drafts = applySkips(drafts);
  drafts = applyDayLimits(drafts, state, range, adjustments);
  drafts = applyMovedTests(drafts, state, range, context);
  return { drafts, logs };
}

function filterDerived({ drafts, logs }, range) {
  return { drafts: sliceByRange(drafts, range), logs: sliceByRange(logs, range) };
}

/** Runs the stages on range, on the days from today to it, and on those up to a moved test. */
function deriveRange(state, range, context) {
  const fromDate = getEarlierDate(range.fromDate, context.today);
  const deriveUntil = (toDate) =>
    filterDerived(runStages(state, { fromDate, toDate }, context), range);
  const derived = deriveUntil(range.toDate);
  const testLastDate = max(
    derived.drafts.filter((draft) => draft.testLastDate).map((draft) => draft.testLastDate),
  );
  return testLastDate ? deriveUntil(testLastDate) : derived;
}

function getUpcomingRange(today) {
  return { fromDate: today, toDate: addDays(today, UPCOMING_DAY_COUNT - 1) };
}

// By `today`: the `{ range, drafts, logs }` of deriveCurrentDays.
const getCurrentDays = memoizeByIdentity(() => new Map());

/** Derives, once for each state, the days that Today's sessions, Up next and the notices all read. */
export function deriveCurrentDays(state, { today }) {
  const currentDays = getCurrentDays(state);
  if (currentDays.has(today)) return;
  const fromDate = getNearestWeek(state.plan, addDays(today, -1)).startDate;
  const range = { ...getUpcomingRange(today), fromDate };
  currentDays.set(today, { range, ...deriveRange(state, range, { today }) });
}

/** Returns `{ drafts, logs }` of range, each earliest first. */
export function deriveDrafts(state, range, context) {
  const current = getCurrentDays(state).get(context.today);
  const isCurrent =
    current && range.fromDate >= current.range.fromDate && range.toDate <= current.range.toDate;
  return isCurrent ? filterDerived(current, range) : deriveRange(state, range, context);
}

export function listUpcomingDrafts(state, context) {
  deriveCurrentDays(state, context);
  return deriveDrafts(state, getUpcomingRange(context.today), context).drafts;
}

/** Returns the first date of range whose sessions are not all logged, without deriving them. */
export function findFirstUnloggedDate(state, range) {
  const loggedSessionIds = new Set(
    listRecordsInRange(state, 'logs', range).map((log) => log.sessionId),
  );
  return listScheduledSessions(state, range).find(({ id }) => !loggedSessionIds.has(id))?.date;
}

/** Returns the drafts of range that have no log. It derives nothing before the first of them. */
export function listUnloggedDrafts(state, range, context) {
  const fromDate = findFirstUnloggedDate(state, range);
  if (!fromDate) return [];
  return deriveDrafts(state, { ...range, fromDate }, context).drafts.filter(({ log }) => !log);
}
