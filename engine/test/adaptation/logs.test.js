import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';

import {
  addUnplannedLog,
  findImplausibility,
  getLog,
  logSession,
  moveSession,
  skipSession,
  updateLog,
} from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  getTestWeeks,
} from '../support/fixtures.js';
import { createFixedState, FIXED_STATE, logOnDate } from './fixedPlan.js';

const RUN_ID = '2027-03-02:run';
const RUN_LOG_ID = `log:${RUN_ID}`;
const CONTEXT = createTestContext('2027-03-02', '20:00');
const LOGGED_STATE = logOnDate(FIXED_STATE, RUN_ID, { actualDurationMin: 52, distanceM: 9000 });

const UNPLANNED_INPUT = {
  date: '2027-03-02',
  sport: 'bike',
  actualDurationMin: 30,
  distanceM: 15_000,
};
const UNPLANNED_STATE = addUnplannedLog(FIXED_STATE, UNPLANNED_INPUT, CONTEXT);
const UNPLANNED_LOG_ID = UNPLANNED_STATE.logs[0].id;

test('a logged session is done, and keeps its planned and its actual duration', () => {
  const { status, durationMin, log } = getTestSession(LOGGED_STATE, RUN_ID);
  assert.deepEqual([status, durationMin, log.actualDurationMin], ['done', 60, 52]);
});

test('logging the same values twice returns the same state', () => {
  const state = logOnDate(LOGGED_STATE, RUN_ID, { actualDurationMin: 52, distanceM: 9000 });
  assert.equal(state, LOGGED_STATE);
});

test('logging a session again edits its one log and keeps the fields left out', () => {
  const { logs } = logSession(LOGGED_STATE, { sessionId: RUN_ID, feel: 3 }, CONTEXT);
  assert.deepEqual(
    logs.map((log) => pick(log, 'actualDurationMin', 'distanceM', 'feel')),
    [{ actualDurationMin: 52, distanceM: 9000, feel: 3 }],
  );
});

test('null clears an optional field', () => {
  const { logs } = updateLog(LOGGED_STATE, { logId: RUN_LOG_ID, distanceM: null }, CONTEXT);
  assert.equal('distanceM' in logs[0], false);
});

test('a session logged without actualDurationMin resolves to its durationMin', () => {
  const state = logSession(FIXED_STATE, { sessionId: RUN_ID }, CONTEXT);
  assert.equal(getLog(state, RUN_LOG_ID).actualDurationMin, 60);
});

test('actualDurationMin of an unplanned log with no activity cannot be cleared', () => {
  const input = { logId: UNPLANNED_LOG_ID, actualDurationMin: null };
  assert.throws(() => updateLog(UNPLANNED_STATE, input, CONTEXT), { code: 'invalidInput' });
});

test('a skipped session can still be logged', () => {
  const state = logOnDate(skipSession(FIXED_STATE, { sessionId: RUN_ID }, CONTEXT), RUN_ID);
  assert.equal(getTestSession(state, RUN_ID).status, 'done');
});

test("tomorrow's session cannot be logged", () => {
  const input = { sessionId: '2027-03-03:bike', actualDurationMin: 60 };
  assert.throws(() => logSession(FIXED_STATE, input, CONTEXT), { code: 'logInFuture' });
});

const INVALID_VALUES = [
  ['actualDurationMin', -5],
  ['actualDurationMin', NaN],
  ['actualDurationMin', 1441],
  ['avgHr', 300],
  ['avgPowerW', 2500],
  ['feel', 6],
];

for (const [field, value] of INVALID_VALUES) {
  test(`logSession refuses ${field} ${value} and names the field`, () => {
    assert.throws(() => logOnDate(FIXED_STATE, RUN_ID, { [field]: value }), {
      code: 'invalidInput',
      details: { field },
    });
  });
}

const IMPOSSIBLE_DISTANCES = [
  [RUN_ID, 43_000],
  ['2027-03-01:swim', 15_000],
  ['2027-03-01:swim', 2],
  ['2027-03-03:bike', 300_000],
];

for (const [sessionId, distanceM] of IMPOSSIBLE_DISTANCES) {
  test(`logSession refuses ${distanceM} m in the time of ${sessionId}`, () => {
    assert.throws(() => logOnDate(FIXED_STATE, sessionId, { distanceM }), {
      code: 'impossibleSpeed',
    });
  });
}

test('an unplanned log is listed in its week', () => {
  const [week] = getTestWeeks(UNPLANNED_STATE);
  assert.deepEqual(week.unplannedLogs, [getLog(UNPLANNED_STATE, UNPLANNED_LOG_ID)]);
});

for (const [date, code] of [
  ['2027-03-03', 'logInFuture'],
  ['2027-02-28', 'logBeforePlan'],
]) {
  test(`an unplanned log on ${date} is refused with ${code}`, () => {
    assert.throws(() => addUnplannedLog(FIXED_STATE, { ...UNPLANNED_INPUT, date }, CONTEXT), {
      code,
    });
  });
}

test('updateLog changes the date of an unplanned log', () => {
  const state = updateLog(
    UNPLANNED_STATE,
    { logId: UNPLANNED_LOG_ID, date: '2027-03-01' },
    CONTEXT,
  );
  assert.equal(getLog(state, UNPLANNED_LOG_ID).date, '2027-03-01');
});

test('updateLog refuses a sport in which the speed is impossible', () => {
  const input = { logId: UNPLANNED_LOG_ID, sport: 'swim' };
  assert.throws(() => updateLog(UNPLANNED_STATE, input, CONTEXT), { code: 'impossibleSpeed' });
});

test("updateLog refuses another sport for a session's log", () => {
  const input = { logId: RUN_LOG_ID, sport: 'bike' };
  assert.throws(() => updateLog(LOGGED_STATE, input, CONTEXT), { code: 'logFieldLocked' });
});

test('updateLog corrects the date of a finished session', () => {
  const state = updateLog(LOGGED_STATE, { logId: RUN_LOG_ID, date: '2027-03-01' }, CONTEXT);
  assert.equal(getTestSession(state, RUN_ID).date, '2027-03-01');
});

test("logSession finishes tomorrow's session with today's date", () => {
  const input = { sessionId: '2027-03-03:bike', date: CONTEXT.today };
  const { status, date } = getTestSession(logSession(FIXED_STATE, input, CONTEXT), input.sessionId);
  assert.deepEqual([status, date], ['done', CONTEXT.today]);
});

test('logSession refuses a date eight days from the baseline date', () => {
  const input = { sessionId: RUN_ID, date: '2027-03-10' };
  assert.throws(() => logSession(FIXED_STATE, input, createTestContext(input.date)), {
    code: 'logTooFar',
  });
});

for (const [metrics, expectedResult] of [
  [{ sport: 'run', durationMin: 320, distanceM: 5200 }, 'tooSlow'],
  [{ sport: 'run', durationMin: 30, distanceM: 12_000 }, 'tooFast'],
  [{ sport: 'swim', durationMin: 300 }, 'tooLong'],
  [{ sport: 'bike', durationMin: 450, plannedDurationMin: 45 }, 'tooLong'],
  [{ sport: 'run', durationMin: 32, distanceM: 5200 }, null],
  [{ sport: 'bike', durationMin: 360, distanceM: 160_000, plannedDurationMin: 330 }, null],
]) {
  test(`findImplausibility of ${JSON.stringify(metrics)} is ${expectedResult}`, () => {
    assert.equal(findImplausibility(metrics), expectedResult);
  });
}

test('a finished session stays as it was when the baseline no longer has it', () => {
  const state = { ...LOGGED_STATE, plan: createFixedState({ weekPattern: [] }).plan };
  assert.deepEqual(getTestWeeks(state)[0].sessions, [getTestSession(LOGGED_STATE, RUN_ID)]);
});

test("a log from before the start of another phone's plan is shown in week 1", () => {
  const state = { ...LOGGED_STATE, plan: createTestState({ today: '2027-04-05' }).plan };
  assert.deepEqual(getTestWeeks(state)[0].sessions[0].log, getLog(LOGGED_STATE, RUN_LOG_ID));
});

test('a session that one phone logged and another moved is shown once, where it was logged', () => {
  const { adjustments } = moveSession(
    FIXED_STATE,
    { sessionId: RUN_ID, date: '2027-03-08' },
    CONTEXT,
  );
  assert.deepEqual(getTestWeeks({ ...LOGGED_STATE, adjustments }), getTestWeeks(LOGGED_STATE));
});
