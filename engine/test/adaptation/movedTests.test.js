import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  addEquipmentOutage,
  addTimeOff,
  addUnplannedLog,
  limitDayMinutes,
  skipSession,
  updateProfile,
} from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
} from '../support/fixtures.js';
import { FIXED_STATE, listNotices, listReasonTexts, logOnDate, logUntil } from './fixedPlan.js';

const TEST_ID = '2027-03-02:run';

/** Returns the fixed plan with fields, by session id, changed in its baseline sessions. */
function createState(fieldsById) {
  const weeks = FIXED_STATE.plan.weeks.map((week) => ({
    ...week,
    sessions: week.sessions.map((session) => ({ ...session, ...fieldsById[session.id] })),
  }));
  return { ...FIXED_STATE, plan: { ...FIXED_STATE.plan, weeks } };
}

function listTestDates(state, today = undefined) {
  const sessions = listTestSessions(state, { fromDate: today }, today);
  return sessions
    .filter(({ testSport, status }) => testSport && status === 'planned')
    .map(({ date }) => date);
}

function skipOnFirstDay(state, sessionId) {
  return skipSession(state, { sessionId }, createTestContext());
}

const STATE = createState({ [TEST_ID]: { templateId: 'run-test' } });
const ROUGH_STATE = logOnDate(STATE, '2027-03-01:swim', { rough: true });

const LOST_TEST_STATES = {
  eased: ROUGH_STATE,
  'eased and then logged': logOnDate(ROUGH_STATE, TEST_ID),
  skipped: skipOnFirstDay(STATE, TEST_ID),
  removed: addTimeOff(
    STATE,
    { startDate: '2027-03-02', endDate: '2027-03-02' },
    createTestContext(),
  ),
};

for (const [description, state] of Object.entries(LOST_TEST_STATES)) {
  test(`a test that is ${description} moves to the next hard run`, () => {
    assert.deepEqual(listTestDates(state), ['2027-03-09']);
  });
}

test('a test moves again each time that it is missed', () => {
  const state = logUntil(STATE, '2027-03-14', ({ sport, isLong }) =>
    sport === 'run' && !isLong ? null : {},
  );
  assert.deepEqual(listTestDates(state, '2027-03-15'), ['2027-03-16']);
});

test('a test that is logged on its new date moves no further', () => {
  assert.deepEqual(listTestDates(logUntil(ROUGH_STATE, '2027-03-09'), '2027-03-10'), []);
});

test('a threshold that is entered after a missed test takes its place', () => {
  const state = updateProfile(
    STATE,
    { runThresholdSecPerKm: 290 },
    createTestContext('2027-03-03'),
  );
  assert.ok(
    !listTestSessions(state, {}, '2027-03-03').some(({ reasons }) =>
      reasons.some(({ code }) => code === 'testMoved'),
    ),
  );
});

test('an eased test names its new date', () => {
  assert.deepEqual(listReasonTexts(getTestSession(ROUGH_STATE, TEST_ID)), [
    '45 min in zones 1–2, was 60: Monday was rough',
    'Your run test has moved to Tuesday 9 March',
  ]);
});

test('a moved test names its baseline date', () => {
  assert.deepEqual(listReasonTexts(getTestSession(ROUGH_STATE, '2027-03-09:run')), [
    '60 min: your run test has moved here from Tuesday 2 March',
  ]);
});

test('getNotices returns testMoved with both dates', () => {
  assert.deepEqual(listNotices(ROUGH_STATE, 'testMoved', '2027-03-02'), [
    { sport: 'run', fromDate: '2027-03-02', toDate: '2027-03-09' },
  ]);
});

test('a swim test in a pool outage names a date after the easy weeks of the return', () => {
  const outage = { equipment: 'pool', startDate: '2027-03-01', endDate: '2027-03-14' };
  const state = addEquipmentOutage(
    createState({ '2027-03-01:swim': { templateId: 'swim-test' } }),
    outage,
    createTestContext(),
  );
  assert.equal(
    listReasonTexts(getTestSession(state, '2027-03-01:swim')).at(-1),
    'Your swim test has moved to Monday 22 March',
  );
});

const SHORT_RUN_STATE = skipOnFirstDay(
  createState({ [TEST_ID]: { templateId: 'run-test' }, '2027-03-09:run': { durationMin: 30 } }),
  TEST_ID,
);

test('a hard run of 30 minutes is lengthened to hold the test', () => {
  assert.equal(getTestSession(SHORT_RUN_STATE, '2027-03-09:run').durationMin, 45);
});

test('a test passes over a day whose maxMinutes cannot hold it', () => {
  const state = limitDayMinutes(
    SHORT_RUN_STATE,
    { date: '2027-03-09', maxMinutes: 40 },
    createTestContext(),
  );
  assert.deepEqual(listTestDates(state), ['2027-03-16']);
});

const TWO_TEST_STATE = ['2027-03-01:swim', TEST_ID].reduce(
  (state, sessionId) => skipOnFirstDay(state, sessionId),
  createState({
    '2027-03-01:swim': { templateId: 'swim-test' },
    [TEST_ID]: { templateId: 'run-test' },
  }),
);

test('two lost tests move to different weeks', () => {
  assert.deepEqual(listTestDates(TWO_TEST_STATE), ['2027-03-08', '2027-03-16']);
});

test('the second of two moved tests keeps its date once the first is logged', () => {
  const state = logUntil(TWO_TEST_STATE, '2027-03-08', ({ status }) =>
    status === 'skipped' ? null : {},
  );
  assert.deepEqual(listTestDates(state, '2027-03-09'), ['2027-03-16']);
});

test('a test does not move into the taper', () => {
  const sessionId = '2027-06-08:run';
  const state = skipOnFirstDay(createState({ [sessionId]: { templateId: 'run-test' } }), sessionId);
  assert.equal(
    listReasonTexts(getTestSession(state, sessionId)).at(-1),
    'No later session has room for your run test: you can enter a result in Profile',
  );
});

test('a rough day before the last run test of a generated plan leaves a later run test', () => {
  const isRunTest = ({ testSport }) => testSport === 'run';
  const initialState = createTestState({ profile: { currentWeeklyHours: 4, sessionsPerWeek: 6 } });
  const date = addDays(listTestSessions(initialState).findLast(isRunTest).date, -1);
  const input = { date, sport: 'bike', actualDurationMin: 20, rough: true };
  const state = addUnplannedLog(logUntil(initialState, date), input, createTestContext(date));
  assert.equal(listTestSessions(state, { fromDate: date }, date).filter(isRunTest).length, 1);
});

test('getNotices returns no testMoved on toDate', () => {
  const state = logUntil(LOST_TEST_STATES.skipped, '2027-03-08', ({ id }) =>
    id === TEST_ID ? null : {},
  );
  assert.deepEqual(
    ['2027-03-08', '2027-03-09'].map((date) => listNotices(state, 'testMoved', date).length),
    [1, 0],
  );
});
