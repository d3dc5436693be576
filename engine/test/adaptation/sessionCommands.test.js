import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addEquipmentOutage,
  easeSession,
  hardenSession,
  shortenSession,
  skipSession,
  swimInOpenWater,
  undoAdjustment,
} from '../../src/index.js';
import { createTestContext, getTestSession, getTestWeeks } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  FIXED_STATE,
  listReasonTexts,
  logOnDate,
  summarizeSession,
} from './fixedPlan.js';

const SWIM_ID = '2027-03-01:swim';
const RUN_ID = '2027-03-02:run';
const EASY_RIDE_ID = '2027-03-03:bike';
const HARD_RIDE_ID = '2027-03-04:bike';
const BRICK_ID = '2027-03-06:bike';
const LONG_RUN_ID = '2027-03-07:run';

function runCommand(command, state, sessionId, context = createTestContext()) {
  return command(state, { sessionId }, context);
}

function skipSessions(state, sessionIds) {
  return sessionIds.reduce((nextState, id) => runCommand(skipSession, nextState, id), state);
}

test('skipSession marks the session skipped', () => {
  assert.equal(getTestSession(skipSessions(FIXED_STATE, [RUN_ID]), RUN_ID).status, 'skipped');
});

test('easeSession gives 75% of the duration in zones 1–2, with status eased', () => {
  const state = runCommand(easeSession, FIXED_STATE, RUN_ID);
  assert.equal(summarizeSession(state, RUN_ID), 'run 45 easy');
  assert.equal(getTestSession(state, RUN_ID).status, 'eased');
});

test('shortenSession gives 75% of the duration and keeps the hard work', () => {
  const state = runCommand(shortenSession, FIXED_STATE, BRICK_ID);
  assert.equal(summarizeSession(state, BRICK_ID), 'brick 113 hard');
});

for (const command of [skipSession, easeSession, shortenSession, hardenSession]) {
  test(`a repeated ${command.name} returns the same state`, () => {
    const state = runCommand(command, FIXED_STATE, EASY_RIDE_ID);
    assert.equal(runCommand(command, state, EASY_RIDE_ID), state);
  });

  test(`${command.name} refuses a finished session`, () => {
    const state = logOnDate(FIXED_STATE, RUN_ID);
    assert.throws(() => runCommand(command, state, RUN_ID), { code: 'sessionFinished' });
  });
}

test('easeSession refuses a skipped session', () => {
  const state = skipSessions(FIXED_STATE, [RUN_ID]);
  assert.throws(() => runCommand(easeSession, state, RUN_ID), { code: 'sessionSkipped' });
});

test('a sessionId that is not in the plan is refused', () => {
  assert.throws(() => runCommand(skipSession, FIXED_STATE, 'unknown'), { code: 'sessionNotFound' });
});

const EASED_ON_TWO_PHONES_STATE = {
  ...FIXED_STATE,
  adjustments: [1, 2].flatMap(() => runCommand(easeSession, FIXED_STATE, RUN_ID).adjustments),
};

test('a session that two phones made easier is eased once', () => {
  assert.equal(summarizeSession(EASED_ON_TWO_PHONES_STATE, RUN_ID), 'run 45 easy');
});

test('one undo restores a session that two phones made easier', () => {
  const [{ adjustmentId }] = getTestSession(EASED_ON_TWO_PHONES_STATE, RUN_ID).reasons;
  const state = undoAdjustment(EASED_ON_TWO_PHONES_STATE, { adjustmentId }, createTestContext());
  assert.equal(summarizeSession(state, RUN_ID), 'run 60 hard');
});

test('swimInOpenWater turns dryland into a swim', () => {
  const noPoolState = createFixedState({ equipment: { pool: false } });
  assert.equal(
    getTestSession(runCommand(swimInOpenWater, noPoolState, SWIM_ID), SWIM_ID).sport,
    'swim',
  );
});

test('swimInOpenWater is refused without open water', () => {
  const state = createFixedState({ equipment: { pool: false, openWater: false } });
  assert.throws(() => runCommand(swimInOpenWater, state, SWIM_ID), {
    code: 'openWaterUnavailable',
  });
});

const HARDER_STATE = runCommand(hardenSession, FIXED_STATE, EASY_RIDE_ID);

test('hardenSession turns ten easy minutes into hard ones', () => {
  const { durationMin, hardMin } = getTestSession(HARDER_STATE, EASY_RIDE_ID);
  assert.deepEqual({ durationMin, hardMin }, { durationMin: 60, hardMin: 10 });
});

test("hardenSession keeps the week's load, to within five easy minutes", () => {
  const change =
    getTestWeeks(HARDER_STATE)[0].plannedLoad - getTestWeeks(FIXED_STATE)[0].plannedLoad;
  assert.ok(change <= 0 && change > -4.1, `plannedLoad changed by ${change}`);
});

// Ten minutes from zone 2 to zone 3 add 3.9 points, and five minutes in zone 2 are 4.1.
test('hardenSession trims the longest easy session that is not a long one, with a reason', () => {
  const state = runCommand(hardenSession, FIXED_STATE, RUN_ID);
  assert.deepEqual(listReasonTexts(getTestSession(state, EASY_RIDE_ID)), [
    '55 min, was 60: this offsets the harder work you asked for',
  ]);
});

test("hardenSession trims the session itself on the week's last day", () => {
  const state = runCommand(
    hardenSession,
    FIXED_STATE,
    LONG_RUN_ID,
    createTestContext('2027-03-07'),
  );
  assert.equal(summarizeSession(state, LONG_RUN_ID), 'run 95 hard');
});

test('an injury suspends a harder adjustment, with a reason', () => {
  const session = getTestSession(addInjuries(HARDER_STATE, { bike: 'moderate' }), EASY_RIDE_ID);
  assert.equal(session.hardMin, 0);
  assert.equal(listReasonTexts(session).at(-1), 'The harder work you asked for is on hold');
});

test('a substitute with no hard minutes to add suspends a harder adjustment', () => {
  const outage = { equipment: 'pool', startDate: '2027-03-01', endDate: '2027-03-01' };
  const harderState = runCommand(hardenSession, FIXED_STATE, SWIM_ID);
  const state = addEquipmentOutage(harderState, outage, createTestContext());
  assert.equal(getTestSession(state, SWIM_ID).reasons.at(-1).code, 'harderSuspended');
});

// Leaves 165 minutes, of which about 35 are hard: Monday's swim, Tuesday's run, Thursday's ride.
const EASY_SESSION_IDS = ['2027-03-03:strength', '2027-03-04:swim', BRICK_ID, LONG_RUN_ID];
const HARD_WEEK_SKIP_IDS = [...EASY_SESSION_IDS, EASY_RIDE_ID];

// [description, code, state, sessionId]
const HARDER_REFUSALS = [
  ['a mildly injured sport', 'sportInjured', addInjuries(FIXED_STATE, { run: 'mild' }), RUN_ID],
  ['a replacement', 'sportInjured', addInjuries(FIXED_STATE, { run: 'moderate' }), RUN_ID],
  ['an eased session', 'sessionEased', logOnDate(FIXED_STATE, SWIM_ID, { rough: true }), RUN_ID],
  ['a recovery week', 'recoveryWeek', FIXED_STATE, '2027-03-23:run'],
  ['a taper', 'taperWeek', FIXED_STATE, '2027-06-15:run'],
  ['strength', 'cannotHarden', FIXED_STATE, '2027-03-03:strength'],
  // 205 minutes with 35 hard would become 200 with 45 hard.
  [
    'a week near 80% easy',
    'weekTooHard',
    skipSessions(FIXED_STATE, HARD_WEEK_SKIP_IDS.slice(1)),
    RUN_ID,
  ],
];

for (const [description, code, state, sessionId] of HARDER_REFUSALS) {
  test(`hardenSession refuses ${description} with ${code}`, () => {
    assert.throws(() => runCommand(hardenSession, state, sessionId), { code });
  });
}

test('a week under 80% easy makes only its latest hard session easy', () => {
  const state = skipSessions(FIXED_STATE, HARD_WEEK_SKIP_IDS);
  assert.equal(summarizeSession(state, HARD_RIDE_ID), 'bike 60 easy');
  assert.equal(summarizeSession(state, RUN_ID), 'run 60 hard');
});

test('a session that the 80% rule changed has a reason', () => {
  const session = getTestSession(skipSessions(FIXED_STATE, HARD_WEEK_SKIP_IDS), HARD_RIDE_ID);
  assert.deepEqual(listReasonTexts(session), [
    'Zones 1–2 instead: this keeps 80% of your week easy',
  ]);
});

test('the 80% rule does not change a finished session', () => {
  const state = skipSessions(logOnDate(FIXED_STATE, HARD_RIDE_ID), HARD_WEEK_SKIP_IDS);
  assert.equal(summarizeSession(state, HARD_RIDE_ID), 'bike 60 hard');
  assert.equal(summarizeSession(state, RUN_ID), 'run 60 easy');
});

test('the 80% rule changes a session that the athlete made harder last', () => {
  const harderState = runCommand(hardenSession, FIXED_STATE, HARD_RIDE_ID);
  assert.equal(
    getTestSession(skipSessions(harderState, HARD_WEEK_SKIP_IDS), HARD_RIDE_ID).hardMin,
    22,
  );
});
