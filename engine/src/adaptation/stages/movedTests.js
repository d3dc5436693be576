// Stage: moves a threshold test that is eased, removed, skipped or missed to the next hard session
// of its sport that can hold it. If that one is missed too, the test moves again.
import { addDays, DAYS_PER_WEEK, getWeekdayName } from '../../dates.js';
import { isTestLog } from '../../logs/history.js';
import { getSessionLogId } from '../../logs/logRecords.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { createDayRange, getEarlierDate, sliceByRange, widenRange } from '../../ranges.js';
import { findRecord, listRecordsInRange } from '../../records.js';
import { listWeeksInRange } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { formatDayMonth } from '../../units/format.js';
import { addReason, describeDurationChange } from '../drafts.js';
import {
  createMovedTest,
  followsAnotherTest,
  isUpcomingTest,
  TEST_TEMPLATE_IDS,
} from '../testPlacement.js';
import { getMovedDate } from './moves.js';

const MAX_DELAY_DAYS = 16 * DAYS_PER_WEEK;
// A test waits for its sport's next baseline test when that is due within this many days.
const MIN_INTERVAL_DAYS = 2 * DAYS_PER_WEEK;

function formatDate(date) {
  return `${getWeekdayName(date)} ${formatDayMonth(date)}`;
}

const listWeekTests = memoizeByIdentity(({ sessions }) =>
  sessions.filter(({ templateId, sport }) => templateId === TEST_TEMPLATE_IDS[sport]),
);

/** Returns the date of the next baseline test of test's sport, in the weeks up to toDate. */
function findNextTestDate(plan, { sport, date }, toDate) {
  const findTest = (week) =>
    listWeekTests(week).find((test) => test.sport === sport && test.date > date);
  const week = listWeeksInRange(plan, { fromDate: date, toDate }).find(findTest);
  return week && findTest(week).date;
}

function isLoggedAsTest(state, { id }) {
  const log = findRecord(state, 'logs', getSessionLogId(id));
  return log !== undefined && isTestLog(log);
}

/** Returns the days on which a log of its sport can take the place of a baseline test. */
function getTestRange({ date }) {
  return { fromDate: addDays(date, -MAX_MOVE_DAYS), toDate: addDays(date, MAX_DELAY_DAYS) };
}

function findLoggedDate(state, { sport }, testRange) {
  return listRecordsInRange(state, 'logs', testRange).find(
    (log) => log.sport === sport && isTestLog(log),
  )?.date;
}

/**
 * Returns the dates of a baseline test: dueDate after the athlete's moves, takenDate of a later test
 * log or entered threshold, nextDate of the next baseline test, and lastDate to which it may move.
 */
function getTestDates(state, test, loggedDate, maxDate) {
  const dueDate = getMovedDate(state, test);
  const nextDate = findNextTestDate(state.plan, test, maxDate);
  const enteredDate = state.profile.thresholdEntries[test.sport]?.date;
  const isEntered = enteredDate >= dueDate && enteredDate > state.plan.startDate;
  const takenDate = isEntered ? getEarlierDate(enteredDate, loggedDate) : loggedDate;
  const lastDate = [
    maxDate,
    nextDate && addDays(nextDate, -MIN_INTERVAL_DAYS),
    takenDate && addDays(takenDate, -1),
  ].reduce(getEarlierDate);
  return { dueDate, takenDate, nextDate, lastDate };
}

function placeTest(draft, prescription, dueDate) {
  const cause = `your ${draft.sport} test has moved here from ${formatDate(dueDate)}`;
  const fromMin = draft.prescription.durationMin;
  const text = describeDurationChange(fromMin, prescription.durationMin, { cause });
  const reasons = draft.reasons.filter(({ code }) => code !== 'levelLimit');
  const testDraft = addReason({ ...draft, prescription, reasons }, 'testMoved', text);
  testDraft.testDueDate = dueDate;
  return testDraft;
}

function describeLostTest(sport, date) {
  return date
    ? `Your ${sport} test has moved to ${formatDate(date)}`
    : `No later session has room for your ${sport} test: you can enter a result in Profile`;
}

/**
 * Returns `{ sport, ownDraft, ...getTestDates }`, or null when test changes no draft of range: it is
 * still to be taken as planned, was taken earlier, or has none of hardDrafts to move to.
 */
function findLostTest(test, { drafts, hardDrafts, state, range, today }) {
  if (isLoggedAsTest(state, test)) return null;
  const ownDraft = sliceByRange(drafts, widenRange(createDayRange(test.date), MAX_MOVE_DAYS)).find(
    ({ id, log }) => id === test.id && !log,
  );
  if (ownDraft && isUpcomingTest(ownDraft, today)) return null;
  if (!ownDraft && !hardDrafts.some((draft) => draft.sport === test.sport)) return null;
  const testRange = getTestRange(test);
  const loggedDate = findLoggedDate(state, test, testRange);
  if (loggedDate <= range.fromDate) return null;
  return {
    sport: test.sport,
    ownDraft,
    ...getTestDates(state, test, loggedDate, testRange.toDate),
  };
}

/** Tells whether a lost test has no upcoming session yet, and may move to the sport and date of draft. */
function canMoveTo(test, { sport, date }) {
  return test.sport === sport && !test.movedDate && date > test.dueDate && date <= test.lastDate;
}

/** Returns the own draft of a lost test, with a reason that says where the test is now. */
function explainLostTest({ sport, ownDraft, movedDate, nextDate, lastDate }, range, today) {
  const draft = addReason(ownDraft, 'testMoved', describeLostTest(sport, movedDate ?? nextDate));
  if (!movedDate && lastDate > range.toDate && lastDate >= today) draft.testLastDate = lastDate;
  return draft;
}

/**
 * Returns the baseline tests that can move into range by up to delayDayCount days. None moves past
 * the next of its sport.
 */
function listCandidateTests(plan, range, delayDayCount) {
  const { fromDate, toDate } = widenRange(range, MAX_MOVE_DAYS);
  const weeks = listWeeksInRange(plan, {
    fromDate: addDays(range.fromDate, -delayDayCount),
    toDate,
  });
  const tests = [];
  const remainingSports = new Set(TRIATHLON_SPORTS);
  while (weeks.length > 0 && remainingSports.size > 0) {
    const weekTests = listWeekTests(weeks.pop());
    for (let index = weekTests.length - 1; index >= 0; index -= 1) {
      const test = weekTests[index];
      if (remainingSports.has(test.sport)) tests.unshift(test);
      if (test.date <= fromDate) remainingSports.delete(test.sport);
    }
  }
  return tests;
}

/**
 * A draft that takes a test gets `testDueDate`. One that loses it gets `testLastDate` when its reason
 * needs the drafts up to that date, which is after range.
 */
export function applyMovedTests(drafts, state, range, { today }) {
  const hardDrafts = drafts.filter((draft) => draft.maxTestMin > 0);
  // With no draft to take a test, only the athlete's own moves bring one into range.
  const delayDayCount = hardDrafts.length > 0 ? MAX_DELAY_DAYS : MAX_MOVE_DAYS;
  const lostTests = listCandidateTests(state.plan, range, delayDayCount)
    .map((test) => findLostTest(test, { drafts, hardDrafts, state, range, today }))
    .filter(Boolean);
  if (lostTests.length === 0) return drafts;

  const movedDrafts = [...drafts];
  hardDrafts.forEach((draft) => {
    const test = lostTests.find((other) => canMoveTo(other, draft));
    if (!test || followsAnotherTest(draft, movedDrafts, state, today)) return;
    const prescription = createMovedTest(draft, movedDrafts, state);
    if (!prescription) return;
    movedDrafts[drafts.indexOf(draft)] = placeTest(draft, prescription, test.dueDate);
    if (draft.date >= today) test.movedDate = draft.date;
  });
  lostTests
    .filter(({ ownDraft, takenDate }) => ownDraft && !takenDate)
    .forEach((test) => {
      movedDrafts[drafts.indexOf(test.ownDraft)] = explainLostTest(test, range, today);
    });
  return movedDrafts;
}
