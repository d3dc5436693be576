// A newer app can sync template ids that this one does not have.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import uniqBy from 'lodash/uniqBy.js';

import * as engine from '../../src/index.js';
import { createTestContext, createTestState, listTestSessions } from '../support/fixtures.js';
import { followPlan, getWeekStartDate } from './training.js';

const templateId = 'from-a-newer-app';
const today = getWeekStartDate(11);
const period = { startDate: today, endDate: engine.addDays(today, 6) };
const context = createTestContext(today);

function replaceTemplateIds({ plan, logs, ...fields }) {
  const weeks = plan.weeks.map((week) => ({
    ...week,
    sessions: week.sessions.map((session) => ({ ...session, templateId })),
  }));
  const changedLogs = logs.map((log) => ({ ...log, snapshot: { ...log.snapshot, templateId } }));
  return { ...fields, plan: { ...plan, weeks }, logs: changedLogs };
}

function listSummaries(state) {
  return listTestSessions(state, {}, today).map(({ id, sport, durationMin }) => [
    id,
    sport,
    durationMin,
  ]);
}

function runQueries(state, queryContext = context) {
  for (const query of [engine.getToday, engine.getNotices, engine.getPlanWarnings]) {
    query(state, queryContext);
  }
  for (const session of listTestSessions(state, {}, queryContext.today)) {
    engine.describeSteps(
      session,
      engine.getSessionThresholds(state, session, queryContext),
      state.profile,
    );
  }
}

const knownState = followPlan(createTestState(), today);
const state = replaceTemplateIds(knownState);
const sessions = listTestSessions(state, {}, today);
const sessionOfEachSport = uniqBy(
  sessions.filter(({ date }) => date >= today),
  'sport',
);

test('planned and logged sessions keep their sport and durationMin', () => {
  assert.deepEqual(listSummaries(state), listSummaries(knownState));
});

test('each session has the title of its sport and a request to update', () => {
  const titles = { swim: 'Swim', bike: 'Ride', run: 'Run', brick: 'Brick', strength: 'Strength' };
  for (const { sport, title, description } of sessions) {
    assert.equal(title, titles[sport]);
    assert.match(description, /^Update Tercet/);
  }
});

test('a progression limit keeps the sport of the session id', () => {
  for (const { id, sport, title } of listTestSessions({ ...state, logs: [] }, {}, today)) {
    assert.equal(sport === 'brick' ? 'bike' : sport, id.split(':')[1]);
    assert.equal(/run/i.test(title), sport === 'run', title);
  }
});

test('logSession stores the unknown templateId', () => {
  for (const { id: sessionId, date } of sessionOfEachSport) {
    const dayState = followPlan(state, engine.addDays(date, 1), today);
    assert.equal(
      dayState.logs.find((log) => log.sessionId === sessionId).snapshot.templateId,
      templateId,
    );
  }
});

for (const [commandName, input] of [
  ['updateProfile', { restDay: 3, equipment: { pool: false, gym: false } }],
  ['updateRace', { date: engine.addDays(state.race.date, 10) }],
  ['addTimeOff', { ...period, cause: 'illness' }],
  ['addTrip', { ...period, missingEquipment: engine.EQUIPMENT_NAMES }],
  ['addInjury', { sport: 'run', severity: 'moderate' }],
  ['addInjury', { sport: 'bike', severity: 'mild' }],
  ['limitDayMinutes', { date: today, maxMinutes: 20 }],
  ['createProposal', { requestText: 'make today easier' }],
]) {
  test(`no query throws after ${commandName} with ${JSON.stringify(input)}`, () => {
    assert.doesNotThrow(() => runQueries(Reflect.get(engine, commandName)(state, input, context)));
  });
}

for (const commandName of ['skipSession', 'easeSession', 'shortenSession']) {
  test(`no query throws after ${commandName} in each sport`, () => {
    const changedState = sessionOfEachSport.reduce(
      (currentState, { id: sessionId }) =>
        Reflect.get(engine, commandName)(currentState, { sessionId }, context),
      state,
    );
    assert.doesNotThrow(() => runQueries(changedState));
  });
}

test('hardenSession refuses with a CommandError', () => {
  for (const { id: sessionId } of sessionOfEachSport) {
    assert.throws(() => engine.hardenSession(state, { sessionId }, context), engine.CommandError);
  }
});

test('extendPlan after the race keeps the stored weeks', () => {
  const extendedState = engine.extendPlan(
    state,
    createTestContext(engine.addDays(state.race.date, 2)),
  );
  assert.deepEqual(extendedState.plan.weeks.slice(0, state.plan.weeks.length), state.plan.weeks);
});
