// Stage: moves a threshold test that is eased, removed, skipped or missed to the next hard session
// of its sport that can hold it. If that one is missed too, the test moves again.
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';

import { addDays, DAYS_PER_WEEK, getWeekdayName } from '../../dates.js';
import { isTestLog } from '../../logs/history.js';
import { getSessionLogId } from '../../logs/logRecords.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { createDayRange, sliceByRange, widenRange } from '../../ranges.js';
import { findRecord, listRecordsInRange } from '../../records.js';
import { listWeeksInRange } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { formatDayMonth } from '../../units/format.js';
import { addReason, describeDurationChange } from '../drafts.js';
import {
  createMovedTest,
  followsAnotherTest,
  isUpcomingTest,
  TEST_TEMPLATE_IDS,
} from '../testPlacement.js';
import { applyMove, listBaselineDrafts } from './moves.js';

const MAX_DELAY_DAYS = 16 * DAYS_PER_WEEK;
// A test waits for its sport's next baseline test when that is due within this many days.
const MIN_INTERVAL_DAYS = 2 * DAYS_PER_WEEK;

function formatDate(date) {
  return `${getWeekdayName(date)} ${formatDayMonth(date)}`;
}

const listWeekTests = memoizeByIdentity(({ sessions }) =>
  sessions.filter(({ templateId, sport }) => templateId === TEST_TEMPLATE_IDS[sport]),
);

function listBaselineTests(plan, range) {
  return listWeeksInRange(plan, range).flatMap(listWeekTests);
}

function isLoggedAsTest(state, { id }) {
  const log = findRecord(state, 'logs', getSessionLogId(id));
  return log !== undefined && isTestLog(log);
}

/**
 * Returns the dates of a baseline test: dueDate after the athlete's moves, takenDate of a later test
 * log or entered threshold, nextDate of the next baseline test, and lastDate to which it may move.
 */
function getTestDates(state, { id, date, sport }) {
  const baselineDraft = listBaselineDrafts(state, createDayRange(date)).find(
    (draft) => draft.id === id,
  );
  const dueDate = applyMove(baselineDraft, state.plan).date;
  const range = { fromDate: addDays(date, -MAX_MOVE_DAYS), toDate: addDays(date, MAX_DELAY_DAYS) };
  const nextDate = listBaselineTests(state.plan, range).find(
    (test) => test.sport === sport && test.date > date,
  )?.date;
  const loggedDate = listRecordsInRange(state, 'logs', range).find(
    (log) => log.sport === sport && isTestLog(log),
  )?.date;
  const enteredDate = state.profile.thresholdEntries[sport]?.date;
  const isEntered = enteredDate >= dueDate && enteredDate > state.plan.startDate;
  const takenDate = min([loggedDate, isEntered ? enteredDate : undefined]);
  const lastDate = min([
    range.toDate,
    nextDate && addDays(nextDate, -MIN_INTERVAL_DAYS),
    takenDate && addDays(takenDate, -1),
  ]);
  return { dueDate, takenDate, nextDate, lastDate };
}

function placeTest(draft, prescription, dueDate) {
  const cause = `your ${draft.sport} test has moved here from ${formatDate(dueDate)}`;
  const fromMin = draft.prescription.durationMin;
  const text = describeDurationChange(fromMin, prescription.durationMin, { cause });
  const reasons = draft.reasons.filter(({ code }) => code !== 'levelLimit');
  return addReason({ ...draft, prescription, reasons, testDueDate: dueDate }, 'testMoved', text);
}

function describeLostTest(sport, date) {
  return date
    ? `Your ${sport} test has moved to ${formatDate(date)}`
    : `No later session has room for your ${sport} test: you can enter a result in Profile`;
}

function moveTest(drafts, test, { state, range, today, getDates }) {
  const moveWindow = widenRange(createDayRange(test.date), MAX_MOVE_DAYS);
  const ownDraft = sliceByRange(drafts, moveWindow).find(({ id, log }) => id === test.id && !log);
  if (ownDraft && isUpcomingTest(ownDraft, today)) return drafts;

  const { dueDate, takenDate, nextDate, lastDate } = getDates(test);
  const movedDrafts = [...drafts];
  let movedDate;
  for (const draft of sliceByRange(drafts, { fromDate: addDays(dueDate, 1), toDate: lastDate })) {
    const prescription = draft.sport === test.sport && createMovedTest(draft, drafts, state);
    if (!prescription) continue;
    movedDrafts[drafts.indexOf(draft)] = placeTest(draft, prescription, dueDate);
    if (draft.date >= today) {
      movedDate = draft.date;
      break;
    }
  }
  if (!ownDraft || takenDate) return movedDrafts;

  const text = describeLostTest(test.sport, movedDate ?? nextDate);
  const lostDraft = addReason(ownDraft, 'testMoved', text);
  if (!movedDate && lastDate > range.toDate && lastDate >= today) lostDraft.testLastDate = lastDate;
  movedDrafts[drafts.indexOf(ownDraft)] = lostDraft;
  return movedDrafts;
}

/** Moves each of tests. Where one follows another test in its week, it repeats without that draft. */
function moveTests(drafts, tests, options) {
  const movedDrafts = tests.reduce((result, test) => moveTest(result, test, options), drafts);
  const index = movedDrafts.findIndex(
    (draft) =>
      draft.testDueDate && followsAnotherTest(draft, movedDrafts, options.state, options.today),
  );
  if (index === -1) return movedDrafts;
  const remainingDrafts = [...drafts];
  remainingDrafts[index] = { ...drafts[index], maxTestMin: 0 };
  return moveTests(remainingDrafts, tests, options);
}

/** Returns the baseline tests that can move into range. None moves past the next of its sport. */
function listCandidateTests(plan, range) {
  const { fromDate, toDate } = widenRange(range, MAX_MOVE_DAYS);
  const tests = listBaselineTests(plan, {
    fromDate: addDays(range.fromDate, -MAX_DELAY_DAYS),
    toDate,
  });
  const isSuperseded = ({ sport, date }) =>
    tests.some((other) => other.sport === sport && other.date > date && other.date <= fromDate);
  return tests.filter((test) => !isSuperseded(test));
}

/**
 * A draft that takes a test gets `testDueDate`. One that loses it gets `testLastDate` when its reason
 * needs the drafts up to that date, which is after range.
 */
export function applyMovedTests(drafts, state, range, { today }) {
  const tests = listCandidateTests(state.plan, range).filter(
    (test) => !isLoggedAsTest(state, test),
  );
  const getDates = memoize((test) => getTestDates(state, test));
  return moveTests(drafts, tests, { state, range, today, getDates });
}
