// The progression limits, checked on what Today showed in seasons with random disruptions.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import max from 'lodash/max.js';

import { addDays, countDaysBetween } from '../../../src/index.js';
import { calculateTotals } from '../../../src/workouts/load.js';
import { getPlannedMinBySport } from '../../support/plannedMinutes.js';
import { assertAtMost } from '../../plan/rules/assertions.js';
import {
  getRecentMax,
  hasReasonCode,
  isAfterAssumedTraining,
  isInjured,
  listShownParts,
  sampleDisruptedSeasons,
} from './seasons.js';

const SEASONS = sampleDisruptedSeasons(40);

// A session that an injury reduced or replaced is sized from the session that it replaces.
const PARTS = SEASONS.flatMap(listShownParts).filter(
  ({ session, season, sport, date }) =>
    !isInjured(season, sport, date) && !hasReasonCode(session, 'injury', 'lengthened'),
);

const ENTRY_MIN = { swim: 20, bike: 45, run: 20 };
const STEP_MIN = { swim: 15, bike: 20, run: 5 };
const WEEKLY_STEPS = { swim: [0.5, 10], bike: [0.5, 30], run: [0.3, 10] };
const ROWS = [
  { maxDayCount: 6 },
  { maxDayCount: 14, share: 0.75, easyWeekCount: 1 },
  { maxDayCount: 28, share: 0.5, easyWeekCount: 2 },
  { maxDayCount: 56, share: 0.3, easyWeekCount: 3 },
  { maxDayCount: Infinity, share: 0, easyWeekCount: 4 },
];

/** Runs assertItem on each of items, of which there must be some. */
function testEach(name, items, assertItem) {
  test(name, () => {
    assert.ok(items.length > 0);
    items.forEach(assertItem);
  });
}

function findMedicalEvent({ season, sport }, { startDate, returnDate }, types) {
  return season.events.find(
    (event) =>
      types.includes(event.type) &&
      (event.type === 'illness' || (event.sport === sport && event.severity !== 'mild')) &&
      event.dayCount >= 4 &&
      event.period.endDate >= startDate &&
      event.period.endDate < returnDate,
  );
}

/** Returns `{ ...part, absence, row, weekOffset }` for each return of the last eight weeks. */
function listReturnParts(part) {
  return part.absences.flatMap((absence) => {
    const rowIndex = ROWS.findIndex(({ maxDayCount }) => absence.dayCount <= maxDayCount);
    const isMedical = findMedicalEvent(part, absence, ['illness', 'injury']);
    const row = (isMedical && ROWS[rowIndex + 1]) || ROWS[rowIndex];
    const weekOffset = Math.floor(countDaysBetween(absence.returnDate, part.date) / 7);
    return row.easyWeekCount && weekOffset < 8 ? { ...part, absence, row, weekOffset } : [];
  });
}

/** Returns how far the baseline's session exceeds those of its previous dayCount days in a value. */
function getBaselineRise({ season, session, sport, date }, dayCount, getValue) {
  const sessions = season.state.plan.weeks
    .flatMap((week) => week.sessions)
    .filter((other) => other.sport === sport || (other.sport === 'brick' && sport === 'bike'));
  const fromDate = addDays(date, -dayCount);
  const earlierSessions = sessions.filter((other) => other.date >= fromDate && other.date < date);
  const ownSession = sessions.find(({ id }) => id === session.id);
  return ownSession ? getValue(ownSession) - (max(earlierSessions.map(getValue)) ?? 0) : 0;
}

function getHardMin({ session, sport }) {
  const steps = session.steps.filter((step) => session.sport !== 'brick' || step.sport === sport);
  return calculateTotals(steps).hardSec / 60;
}

const RETURN_PARTS = PARTS.flatMap(listReturnParts);

testEach(
  'outside a return, a session exceeds the longest of 30 days by at most a step',
  PARTS.filter(
    (part) => isAfterAssumedTraining(part.season, part.date) && listReturnParts(part).length === 0,
  ),
  (part) => {
    const { sport, done, date } = part;
    const longestMin = getRecentMax(done, 'countedMin', date);
    const riseMin = getBaselineRise(part, 30, (session) => getPlannedMinBySport(session)[sport]);
    const stepMin = Math.max(STEP_MIN[sport], 0.1 * longestMin, riseMin);
    assertAtMost(part.durationMin, Math.max(ENTRY_MIN[sport], longestMin + stepMin), part.label);
  },
);

testEach(
  'a level exceeds the highest of eight weeks by at most one, or by the rise of the baseline',
  PARTS.filter(
    ({ season, date, session, sport }) =>
      session.id.endsWith(sport) && isAfterAssumedTraining(season, date, 56),
  ),
  (part) => {
    const step = Math.max(
      1,
      getBaselineRise(part, 56, ({ level }) => level),
    );
    const maxLevel = getRecentMax(part.done, 'level', part.date, 56) + step;
    assertAtMost(part.session.prescription.level, maxLevel, part.label);
  },
);

testEach(
  'the first week back has at most its share of the longest session before the absence',
  RETURN_PARTS.filter(
    ({ weekOffset, season, absence }) =>
      weekOffset === 0 && isAfterAssumedTraining(season, absence.startDate),
  ),
  ({ done, absence, row, sport, durationMin, label }) => {
    const earlierMin = getRecentMax(done, 'countedMin', absence.startDate);
    const isOneMiss = sport !== 'swim' && row === ROWS[1] && absence.sessionCount === 1;
    const maxMin = (isOneMiss ? 1 : row.share) * earlierMin;
    assertAtMost(durationMin, Math.max(ENTRY_MIN[sport], maxMin), label);
  },
);

testEach(
  'below the earlier length, a later week adds at most the weekly step to the longest since the return',
  RETURN_PARTS.filter(({ weekOffset }) => weekOffset > 0),
  ({ done, absence, row, sport, date, weekOffset, durationMin, label }) => {
    const weekStartDate = addDays(absence.returnDate, 7 * weekOffset);
    const longestMin = getRecentMax(done, 'countedMin', weekStartDate, 7 * weekOffset);
    if (longestMin >= getRecentMax(done, 'countedMin', absence.startDate)) return;
    const [share, stepMin] = WEEKLY_STEPS[sport];
    const maxMin = longestMin + Math.max(stepMin, row.share > 0 ? share * longestMin : 0);
    assertAtMost(durationMin, Math.max(ENTRY_MIN[sport], maxMin), `${label} on ${date}`);
  },
);

testEach(
  'the first weeks of a return have no hard minutes and no test',
  RETURN_PARTS.filter(({ weekOffset, row }) => weekOffset < row.easyWeekCount),
  (part) =>
    assert.deepEqual([getHardMin(part), part.session.testSport], [0, undefined], part.label),
);

const RUN_INJURY_PARTS = RETURN_PARTS.filter(
  (part) =>
    part.sport === 'run' &&
    part.weekOffset === 0 &&
    findMedicalEvent(part, part.absence, ['injury']),
);

testEach(
  'the first week after a run injury is run-walk of at most 45 minutes',
  RUN_INJURY_PARTS,
  (part) => {
    assert.match(part.session.title, /^Run-walk/, part.label);
    assertAtMost(part.durationMin, 45, part.label);
  },
);

testEach(
  'the first week after a run injury has no runs on consecutive days',
  RUN_INJURY_PARTS,
  ({ done, date, label }) => {
    assert.notEqual(done.at(-1)?.date, addDays(date, -1), label);
  },
);

/** Returns the days of the seasons that are among the first three after an event of `predicate`. */
function listDaysAfter(predicate) {
  return SEASONS.flatMap(({ days, events }) =>
    events.filter(predicate).flatMap((event) => {
      const firstIndex = event.dayIndex + event.dayCount;
      const eventDays = days.slice(firstIndex, firstIndex + Math.min(3, event.dayCount));
      return eventDays.map((day) => ({ ...day, event }));
    }),
  );
}

testEach(
  'each of up to three days after illness has at most one easy session of at most 45 minutes',
  listDaysAfter(({ type }) => type === 'illness'),
  ({ date, sessions }) => {
    assertAtMost(sessions.length, 1, date);
    assert.ok(
      sessions.every(({ hardMin, durationMin }) => hardMin === 0 && durationMin <= 45),
      date,
    );
  },
);

testEach(
  'a sport has no hard minutes for three days after a mild injury of a week or more',
  listDaysAfter(({ severity, dayCount }) => severity === 'mild' && dayCount >= 7),
  ({ date, sessions, event: { sport } }) => {
    const sportSessions = sessions.filter(
      ({ prescription }) => getPlannedMinBySport(prescription)[sport],
    );
    assert.ok(
      sportSessions.every((session) => getHardMin({ session, sport }) === 0),
      date,
    );
  },
);
