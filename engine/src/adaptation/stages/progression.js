// Stage: limits each session by the history before it, and then applies injuries. It passes through
// the days in order, because a session from today on counts as done for the sessions after it.
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';

import { addDays } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { groupByDate, MIN_DATE } from '../../ranges.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { findWeek } from '../../schedule/lookup.js';
import { listStoredAdjustments, mapRemainingDrafts } from '../drafts.js';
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
 * Returns the functions that give a sport's history before a date. While the sport is injured,
 * findUninjuredHistory gives a second history, in which its sessions were done as if it were not.
 */
function createHistories(state, range, absenceCauses) {
  const readSportHistory = createHistoryReader(state, range, absenceCauses);
  const injuredPeriods = mergeInjuries(absenceCauses.injuries);
  const uninjuredHistories = new Map();
  const getActualHistory = (sport, date) => advanceHistory(readSportHistory(sport), date);
  function findUninjuredHistory(sport, date) {
    const period = injuredPeriods.find(
      (other) => other.sport === sport && includesDate(other, date),
    );
    if (!period) return undefined;
    if (!uninjuredHistories.has(period)) {
      const injuries = absenceCauses.injuries.filter(({ endDate }) => endDate < period.startDate);
      uninjuredHistories.set(period, { ...copyHistory(getActualHistory(sport, date)), injuries });
    }
    return advanceHistory(uninjuredHistories.get(period), date);
  }
  // applyFatigue eases the days after a rough log, so the log lowers a limit only after them.
  function getLimitingHistory(sport, date) {
    const history = findUninjuredHistory(sport, date) ?? getActualHistory(sport, date);
    return ignoreRoughRatings(history, addDays(date, -ROUGH_EASING_DAYS));
  }
  return { getActualHistory, findUninjuredHistory, getLimitingHistory };
}

/** Appends each sport of drafts to the history that `findHistory(sport, date)` returns, if any. */
function countAsDone(drafts, findHistory) {
  drafts.forEach((draft) => {
    if (draft.status === 'removed') return;
    listTrainedSports(draft).forEach((sport) => {
      const history = findHistory(sport, draft.date);
      if (history) appendEntry(history, createPlannedEntry(draft, draft.prescription, sport));
    });
  });
}

function isSkipped(draft) {
  return listStoredAdjustments(draft, 'skip').length > 0;
}

/** Returns the limited drafts of a day's unlogged sessions, and counts them in histories. */
function deriveDay(dayDrafts, day, histories) {
  const { dayAfterIllness, injuries, finishedLogs, loggedSessionIds } = day;
  let drafts = dayDrafts.filter(({ id }) => !loggedSessionIds.has(id));
  if (dayAfterIllness) drafts = keepOneSession(drafts, finishedLogs.length > 0, dayAfterIllness);
  drafts = mapRemainingDrafts(drafts, (draft) => limitDraft(draft, day));
  if (injuries.length > 0) {
    const loggedDrafts = dayDrafts.filter(({ id }) => loggedSessionIds.has(id));
    const uninjuredDrafts = [...drafts, ...loggedDrafts.map((draft) => limitDraft(draft, day))];
    countAsDone(uninjuredDrafts, histories.findUninjuredHistory);
    drafts = applyInjuries(drafts, day);
  }
  if (day.date >= day.today) {
    countAsDone(
      drafts.filter((draft) => !isSkipped(draft)),
      histories.getActualHistory,
    );
  }
  return drafts;
}

/** range.fromDate must be a result of getProgressionStartDate that is not after today. */
export function applyProgression(drafts, state, range, { logs, loggedSessionIds }, { today }) {
  const { plan } = state;
  const absenceCauses = listAbsenceCauses(state, range.toDate);
  const histories = createHistories(state, range, absenceCauses);
  const logsByDate = groupByDate(logs.filter((log) => log.snapshot));
  const draftsByDate = groupByDate(drafts.filter(({ status }) => status !== 'removed'));
  const derivedDrafts = new Map();
  let baselineWeek;

  draftsByDate.forEach((dayDrafts, date) => {
    const injuries = absenceCauses.injuries.filter((injury) => includesDate(injury, date));
    if (injuries.length === 0 && dayDrafts.every(({ id }) => loggedSessionIds.has(id))) return;

    if (!baselineWeek || date > baselineWeek.endDate) baselineWeek = findWeek(plan, date);
    const day = {
      plan,
      date,
      today,
      // The first date whose entries count for a session's length.
      lengthFromDate: addDays(date, -GROWTH_DAY_COUNT),
      baselineWeek,
      dayAfterIllness: findDayAfterIllness(absenceCauses.illnesses, date),
      injuries,
      finishedLogs: logsByDate.get(date) ?? [],
      loggedSessionIds,
      getHistory: (sport) => histories.getLimitingHistory(sport, date),
    };
    deriveDay(dayDrafts, day, histories).forEach((draft) => {
      derivedDrafts.set(draft.id, draft);
    });
  });
  return drafts.map((draft) => derivedDrafts.get(draft.id) ?? draft);
}
