// Stage: limits each session by the history before it, and then applies injuries. It passes through
// the days in order, because a session from today on counts as done for the sessions after it.
import { createPlannedEntry } from '../../logs/history.js';
import { createDayRange, getEarlierDate, groupByDate, MIN_DATE } from '../../ranges.js';
import { listStoredAdjustments } from '../drafts.js';
import { includesDate, listInjuryPeriods, mergePeriods } from '../periods.js';
import { listAbsenceCauses } from '../progression/absences.js';
import { listTrainedSports } from '../progression/baselineEntries.js';
import { advanceDay, createProgressionDay } from '../progression/day.js';
import { limitDraft } from '../progression/limitDraft.js';
import { keepOneSession } from '../progression/recoveryDays.js';
import {
  advanceHistory,
  appendEntry,
  copyUninjuredHistory,
  createHistoryReader,
  ignoreRoughRatings,
} from '../progression/sportHistory.js';
import { ROUGH_EASING_DAYS } from './fatigue.js';
import { applyInjuries } from './injuries.js';
import { listFinishedLogs } from './logs.js';

/** Returns the unbroken period around date in which sport is injured, if any. */
function findInjuredPeriod(injuries, sport, date) {
  const periods = mergePeriods(injuries.filter((injury) => injury.sport === sport));
  return periods.find((period) => includesDate(period, date));
}

/** Returns the first date whose drafts applyProgression needs in order to limit those of fromDate. */
export function getProgressionStartDate(state, fromDate) {
  return listInjuryPeriods(state, createDayRange(fromDate)).reduce((firstDate, { sport }) => {
    const injuries = listInjuryPeriods(state, { fromDate: MIN_DATE, toDate: fromDate });
    const { startDate } = findInjuredPeriod(injuries, sport, fromDate);
    return getEarlierDate(startDate, firstDate);
  }, fromDate);
}

/**
 * Returns the functions that give a sport's history before a day. While the sport is injured,
 * findUninjuredHistory gives a second history, in which its sessions were done as if it were not.
 */
function createHistories(state, range, absenceCauses) {
  const getActualHistory = createHistoryReader(state, range, absenceCauses);
  // By sport: `{ history, endDate }` of its latest injured period.
  const uninjuredHistories = {};
  function findUninjuredHistory(sport, day) {
    if (!day.injuries.some((injury) => injury.sport === sport)) return undefined;
    if (!uninjuredHistories[sport] || uninjuredHistories[sport].endDate < day.date) {
      const { startDate, endDate } = findInjuredPeriod(absenceCauses.injuries, sport, day.date);
      const history = copyUninjuredHistory(getActualHistory(sport, day), startDate);
      uninjuredHistories[sport] = { history, endDate };
    }
    return advanceHistory(uninjuredHistories[sport].history, day.epochDay);
  }
  // applyFatigue eases the days after a rough log, so the log lowers a limit only after them.
  function getLimitingHistory(sport, day) {
    const uninjuredHistory = day.injuries.length > 0 && findUninjuredHistory(sport, day);
    const history = uninjuredHistory || getActualHistory(sport, day);
    return ignoreRoughRatings(history, day.epochDay - ROUGH_EASING_DAYS);
  }
  return { getActualHistory, findUninjuredHistory, getLimitingHistory };
}

/** Appends each sport of draft to the history that `findHistory(sport, day)` returns, if any. */
function countAsDone(draft, day, findHistory) {
  if (draft.status === 'removed') return;
  const sports = listTrainedSports(draft);
  for (let index = 0; index < sports.length; index += 1) {
    const sport = sports[index];
    const history = findHistory(sport, day);
    if (history)
      appendEntry(history, createPlannedEntry(draft, draft.prescription, sport, day.epochDay));
  }
}

function isSkipped(draft) {
  return listStoredAdjustments(draft, 'skip').length > 0;
}

/**
 * Returns unloggedDrafts with their limits and injuries. All of dayDrafts, logged or not, count in the
 * uninjured histories.
 */
function deriveDay(dayDrafts, unloggedDrafts, day, histories) {
  const { dayAfterIllness } = day;
  const keptDrafts = dayAfterIllness
    ? keepOneSession(unloggedDrafts, listFinishedLogs(day).length > 0, dayAfterIllness)
    : unloggedDrafts;
  const drafts = keptDrafts.map((draft) => limitDraft(draft, day));
  if (day.injuries.length === 0) return drafts;

  const loggedDrafts = dayDrafts
    .filter((draft) => !unloggedDrafts.includes(draft))
    .map((draft) => limitDraft(draft, day));
  drafts
    .concat(loggedDrafts)
    .forEach((draft) => countAsDone(draft, day, histories.findUninjuredHistory));
  return drafts.length > 0 ? applyInjuries(drafts, day) : drafts;
}

/** Tells whether one of injuries includes the date of draft, and is in a sport that it trains. */
function isInjured(draft, injuries) {
  const sports = listTrainedSports(draft);
  return injuries.some(
    (injury) => sports.includes(injury.sport) && includesDate(injury, draft.date),
  );
}

/** range.fromDate must be a result of getProgressionStartDate that is not after today. */
export function applyProgression(drafts, state, range, { logs, loggedSessionIds }, { today }) {
  const absenceCauses = listAbsenceCauses(state, range.toDate);
  const injuries = absenceCauses.injuries.filter(({ endDate }) => endDate >= range.fromDate);
  // A logged session matters only to the history of its sport as if that were not injured.
  const affectedDrafts = drafts.filter(
    (draft) =>
      draft.status !== 'removed' &&
      (!loggedSessionIds.has(draft.id) || (injuries.length > 0 && isInjured(draft, injuries))),
  );
  if (affectedDrafts.length === 0) return drafts;

  const affectedRange = { fromDate: affectedDrafts[0].date, toDate: range.toDate };
  const histories = createHistories(state, affectedRange, absenceCauses);
  const day = createProgressionDay(state.plan, today, logs, histories.getLimitingHistory);
  const isUnlogged = ({ id }) => !loggedSessionIds.has(id);
  const derivedDrafts = [...drafts];
  let index = 0;
  groupByDate(affectedDrafts).forEach((dayDrafts, date) => {
    advanceDay(day, date, absenceCauses.illnesses, injuries);
    const unloggedDrafts = day.injuries.length > 0 ? dayDrafts.filter(isUnlogged) : dayDrafts;
    const isUpcoming = date >= today;
    deriveDay(dayDrafts, unloggedDrafts, day, histories).forEach((draft, offset) => {
      index = drafts.indexOf(unloggedDrafts[offset], index);
      derivedDrafts[index] = draft;
      if (isUpcoming && !isSkipped(draft)) countAsDone(draft, day, histories.getActualHistory);
    });
  });
  return derivedDrafts;
}
