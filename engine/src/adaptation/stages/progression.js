// Stage: limits each session by the history before it, and then applies injuries. It passes through
// the days in order, because a session from today on counts as done for the sessions after it.
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import reject from 'lodash/reject.js';

import { getEpochDay } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { groupByDate, MIN_DATE } from '../../ranges.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { findWeek } from '../../schedule/lookup.js';
import { listStoredAdjustments } from '../drafts.js';
import { includesDate, listInjuryPeriods, mergePeriods } from '../periods.js';
import { listAbsenceCauses } from '../progression/absences.js';
import { listTrainedSports } from '../progression/baselineEntries.js';
import { limitDraft } from '../progression/limitDraft.js';
import { findDayAfterIllness, keepOneSession } from '../progression/recoveryDays.js';
import {
  advanceHistory,
  appendEntry,
  copyHistory,
  createHistoryReader,
  ignoreRoughRatings,
} from '../progression/sportHistory.js';
import { ROUGH_EASING_DAYS } from './fatigue.js';
import { applyInjuries } from './injuries.js';
import { listFinishedLogs } from './skipsAndLogs.js';

/** Returns `{ sport, startDate, endDate }` for each unbroken period in which a sport is injured. */
function mergeInjuries(injuries) {
  return Object.entries(groupBy(injuries, 'sport')).flatMap(([sport, sportInjuries]) =>
    mergePeriods(sportInjuries).map((period) => ({ sport, ...period })),
  );
}

/** Returns the first date whose drafts applyProgression needs in order to limit those of fromDate. */
export function getProgressionStartDate(state, fromDate) {
  const injuries = listInjuryPeriods(state, { fromDate: MIN_DATE, toDate: fromDate });
  const periods = mergeInjuries(injuries).filter((period) => includesDate(period, fromDate));
  return min([fromDate, ...periods.map(({ startDate }) => startDate)]);
}

/**
 * Returns the functions that give a sport's history before a day. While the sport is injured,
 * findUninjuredHistory gives a second history, in which its sessions were done as if it were not.
 */
function createHistories(state, range, absenceCauses) {
  const readSportHistory = createHistoryReader(state, range, absenceCauses);
  const injuredPeriods = mergeInjuries(absenceCauses.injuries);
  const uninjuredHistories = new Map();
  const getActualHistory = (sport, day) => advanceHistory(readSportHistory(sport), day.epochDay);
  function findUninjuredHistory(sport, day) {
    if (day.injuries.length === 0) return undefined;
    const period = injuredPeriods.find(
      (other) => other.sport === sport && includesDate(other, day.date),
    );
    if (!period) return undefined;
    if (!uninjuredHistories.has(period)) {
      const history = getActualHistory(sport, day);
      const injuries = history.injuries.filter(({ endDate }) => endDate < period.startDate);
      uninjuredHistories.set(period, { ...copyHistory(history), injuries });
    }
    return advanceHistory(uninjuredHistories.get(period), day.epochDay);
  }
  // applyFatigue eases the days after a rough log, so the log lowers a limit only after them.
  function getLimitingHistory(sport, day) {
    const history = findUninjuredHistory(sport, day) ?? getActualHistory(sport, day);
    return ignoreRoughRatings(history, day.epochDay - ROUGH_EASING_DAYS);
  }
  return { getActualHistory, findUninjuredHistory, getLimitingHistory };
}

/** Appends each sport of draft to the history that `findHistory(sport, day)` returns, if any. */
function countAsDone(draft, day, findHistory) {
  if (draft.status === 'removed') return;
  listTrainedSports(draft).forEach((sport) => {
    const history = findHistory(sport, day);
    if (history)
      appendEntry(history, createPlannedEntry(draft, draft.prescription, sport, day.epochDay));
  });
}

function isSkipped(draft) {
  return listStoredAdjustments(draft, 'skip').length > 0;
}

/** Returns the limited drafts of a day's unlogged sessions, and counts them in histories. */
function deriveDay(dayDrafts, day, histories) {
  const { dayAfterIllness, loggedSessionIds } = day;
  const isLogged = ({ id }) => loggedSessionIds.has(id);
  const isInjured = day.injuries.length > 0;
  let drafts = isInjured ? reject(dayDrafts, isLogged) : dayDrafts;
  if (dayAfterIllness)
    drafts = keepOneSession(drafts, listFinishedLogs(day).length > 0, dayAfterIllness);
  drafts = drafts.map((draft) => limitDraft(draft, day));
  if (isInjured) {
    const loggedDrafts = dayDrafts.filter(isLogged).map((draft) => limitDraft(draft, day));
    [...drafts, ...loggedDrafts].forEach((draft) =>
      countAsDone(draft, day, histories.findUninjuredHistory),
    );
    drafts = applyInjuries(drafts, day);
  }
  if (day.date >= day.today) {
    drafts.forEach((draft) => {
      if (!isSkipped(draft)) countAsDone(draft, day, histories.getActualHistory);
    });
  }
  return drafts;
}

/** range.fromDate must be a result of getProgressionStartDate that is not after today. */
export function applyProgression(drafts, state, range, { logs, loggedSessionIds }, { today }) {
  const { plan } = state;
  const absenceCauses = listAbsenceCauses(state, range.toDate);
  const histories = createHistories(state, range, absenceCauses);
  const injuries = absenceCauses.injuries.filter(({ endDate }) => endDate >= range.fromDate);
  const listInjuries = (date) =>
    injuries.length > 0 ? injuries.filter((injury) => includesDate(injury, date)) : injuries;
  // A logged session matters only to the history of its sport as if that were not injured.
  const affectedDrafts = drafts.filter(
    ({ id, date, status }) =>
      status !== 'removed' && (!loggedSessionIds.has(id) || listInjuries(date).length > 0),
  );
  const derivedDrafts = new Map();
  let baselineWeek;

  groupByDate(affectedDrafts).forEach((dayDrafts, date) => {
    if (!baselineWeek || date > baselineWeek.endDate) baselineWeek = findWeek(plan, date);
    const epochDay = getEpochDay(date);
    const day = {
      plan,
      today,
      logs,
      loggedSessionIds,
      getHistory: histories.getLimitingHistory,
      date,
      epochDay,
      // The first day whose entries count for a session's length.
      minLengthEpochDay: epochDay - GROWTH_DAY_COUNT,
      baselineWeek,
      dayAfterIllness: findDayAfterIllness(absenceCauses.illnesses, epochDay),
      injuries: listInjuries(date),
    };
    deriveDay(dayDrafts, day, histories).forEach((draft) => derivedDrafts.set(draft.id, draft));
  });
  return drafts.map((draft) => derivedDrafts.get(draft.id) ?? draft);
}
