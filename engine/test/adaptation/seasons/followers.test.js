// Athletes who do all, or nearly all, of what Today shows.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import max from 'lodash/max.js';
import pick from 'lodash/pick.js';
import reject from 'lodash/reject.js';

import { getNotices, getPlanWarnings } from '../../../src/index.js';
import { listPlanWarnings } from '../../../src/plan/warnings.js';
import { createTestContext, getBaselineWeeks, listTestSessions } from '../../support/fixtures.js';
import { simulateSeason } from '../../support/seasonSimulator.js';
import { getPlannedMinBySport } from '../../support/plannedMinutes.js';
import { hasReasonCode, sampleStates } from './seasons.js';

const STATES = sampleStates(16);
const FOLLOWED_SEASONS = STATES.map((state) => simulateSeason(state));

function listShownSessions({ days }) {
  return days.flatMap((day) => day.sessions);
}

function listBaselineSessions(state) {
  return getBaselineWeeks(state).flatMap((week) => week.sessions);
}

function getContent(session) {
  const { level } = session.prescription;
  return { ...pick(session, 'id', 'title', 'durationMin', 'status', 'reasons'), level };
}

function listSampledDays({ days }) {
  return days.filter((_, dayIndex) => dayIndex % 11 === 0);
}

test('an athlete who follows the plan sees exactly the baseline', () => {
  FOLLOWED_SEASONS.forEach((season, index) => {
    const shownSessions = listShownSessions(season).map(getContent);
    listBaselineSessions(STATES[index]).forEach((session, sessionIndex) => {
      assert.deepEqual(shownSessions[sessionIndex], getContent(session));
    });
  });
});

test('an athlete who follows the plan gets no notice but testResultMissing', () => {
  for (const { state, date } of FOLLOWED_SEASONS.flatMap(listSampledDays)) {
    const notices = getNotices(state, createTestContext(date));
    assert.deepEqual(reject(notices, { type: 'testResultMissing' }), []);
  }
});

test('an athlete who follows the plan is warned of the same legs as the baseline', () => {
  const listSports = (warnings) =>
    warnings.filter(({ type }) => type === 'tooShort').map(({ sport }) => sport);
  for (const { state, date } of FOLLOWED_SEASONS.flatMap(listSampledDays)) {
    assert.deepEqual(
      listSports(getPlanWarnings(state, createTestContext(date))),
      listSports(listPlanWarnings(state, state.plan.weeks)),
    );
  }
});

test("an athlete who does nine sessions in ten reaches 80% of the baseline's longest run and ride", () => {
  const getLongestMin = (prescriptions, sport) =>
    max(prescriptions.map((prescription) => getPlannedMinBySport(prescription)[sport])) ?? 0;
  // One of each ten, at a position that changes, so that it is not always the same weekday.
  const missesSession = (index) => index % 10 === (3 * Math.floor(index / 10)) % 10;
  STATES.forEach((initialState, index) => {
    const { state } = simulateSeason(initialState, { missesSession });
    for (const sport of ['run', 'bike']) {
      const doneMin = getLongestMin(
        state.logs.map((log) => log.snapshot),
        sport,
      );
      const plannedMin = getLongestMin(
        state.plan.weeks.flatMap((week) => week.sessions),
        sport,
      );
      assert.ok(
        5 * doneMin >= 4 * plannedMin,
        `season ${index}: ${sport} ${doneMin} of ${plannedMin}`,
      );
    }
  });
});

test('an athlete who follows a return gets the sessions that getWeeks gave on its first day', () => {
  const events = [{ type: 'illness', dayIndex: 20, dayCount: 12 }];
  for (const initialState of STATES.slice(0, 6)) {
    const days = simulateSeason(initialState, { events }, 100).days.slice(32);
    const [{ state, date }] = days;
    const getPrescribed = (session) => pick(session, 'id', 'title', 'durationMin');
    assert.deepEqual(
      listShownSessions({ days }).map(getPrescribed),
      listTestSessions(state, { fromDate: date, toDate: days.at(-1).date }, date).map(
        getPrescribed,
      ),
    );
  }
});

test('through ten weeks of a mild run injury, each run lasts 70% of the baseline', () => {
  const events = [{ type: 'injury', sport: 'run', severity: 'mild', dayIndex: 10, dayCount: 70 }];
  for (const state of STATES.slice(0, 6)) {
    const baselineSessions = listBaselineSessions(state);
    const runs = listShownSessions(simulateSeason(state, { events }, 80)).filter(
      (session) => session.sport === 'run' && hasReasonCode(session, 'injury'),
    );
    const getPlannedMin = ({ id }) =>
      baselineSessions.find((session) => session.id === id).durationMin;
    assert.deepEqual(
      runs.map((run) => run.durationMin),
      runs.map((run) => Math.round((70 * getPlannedMin(run)) / 100)),
    );
  }
});
