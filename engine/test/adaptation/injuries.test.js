import assert from 'node:assert/strict';
import { test } from 'node:test';

import sumBy from 'lodash/sumBy.js';

import {
  addEquipmentOutage,
  addInjury,
  deleteInjury,
  listActiveInjuries,
  reopenInjury,
  resolveInjury,
} from '../../src/index.js';
import { createTestContext, getTestSession, getTestWeeks } from '../support/fixtures.js';
import {
  addInjuries,
  createFixedState,
  FIXED_STATE,
  flattenSteps,
  listReasonTexts,
  summarizeSession,
} from './fixedPlan.js';

const RUN_ID = '2027-03-02:run';
const BRICK_ID = '2027-03-06:bike';
const LONG_RUN_ID = '2027-03-07:run';
const NO_RIDING = { bike: false, trainer: false, gym: false };

function summarizeBrickLeg(state, sport) {
  const steps = flattenSteps(
    getTestSession(state, BRICK_ID).steps.filter((step) => step.sport === sport),
  );
  const isEasy = steps.every((step) => step.targetZone <= 2);
  return `${sumBy(steps, 'durationSec') / 60} ${isEasy ? 'easy' : 'hard'}`;
}

// [description, severities, sessionId, expected summary, equipment]
const CASES = [
  ['a mild injury keeps 70%, in zones 1–2', { run: 'mild' }, RUN_ID, 'run 42 easy'],
  ['a mild injury rounds half a minute up', { swim: 'mild' }, '2027-03-01:swim', 'swim 32 easy'],
  ['an injury leaves other sports alone', { swim: 'severe' }, RUN_ID, 'run 60 hard'],
  ['a moderate injury gives a ride of equal minutes', { run: 'moderate' }, RUN_ID, 'bike 60 easy'],
  ['a severe injury removes the session', { run: 'severe' }, RUN_ID, 'removed'],
  [
    'with no ride the replacement is a swim',
    { run: 'moderate' },
    RUN_ID,
    'swim 60 easy',
    NO_RIDING,
  ],
  [
    'a replacement swim lasts at most 90 minutes',
    { run: 'moderate' },
    LONG_RUN_ID,
    'swim 90 easy',
    NO_RIDING,
  ],
  [
    'with no ride or pool the replacement is dryland',
    { run: 'moderate' },
    RUN_ID,
    'dryland 30 easy',
    { ...NO_RIDING, pool: false },
  ],
  [
    'a mildly injured sport is no replacement',
    { run: 'moderate', bike: 'mild' },
    RUN_ID,
    'swim 60 easy',
  ],
  [
    'with no healthy sport the replacement is rest',
    { run: 'moderate', bike: 'mild', swim: 'mild' },
    RUN_ID,
    'removed',
  ],
  [
    'dryland counts as swimming',
    { swim: 'moderate' },
    '2027-03-01:swim',
    'bike 30 easy',
    { pool: false },
  ],
  [
    'a replacement is never a run',
    { swim: 'moderate', bike: 'severe' },
    '2027-03-01:swim',
    'removed',
  ],
  [
    'a brick rides the minutes of a moderately injured run',
    { run: 'moderate' },
    BRICK_ID,
    'bike 150 hard',
  ],
  ['a brick loses a severely injured run', { run: 'severe' }, BRICK_ID, 'bike 125 hard'],
  ['a brick that loses its ride keeps its run', { bike: 'severe' }, BRICK_ID, 'run 25 easy'],
  [
    'a brick that loses both legs becomes a swim',
    { bike: 'moderate', run: 'severe' },
    BRICK_ID,
    'swim 90 easy',
  ],
  [
    "a mildly injured ride does not take a brick's run minutes",
    { bike: 'mild', run: 'moderate' },
    BRICK_ID,
    'bike 88 easy',
  ],
];

for (const [description, severities, sessionId, expectedSummary, equipment] of CASES) {
  test(description, () => {
    const state = addInjuries(createFixedState({ equipment }), severities);
    assert.equal(summarizeSession(state, sessionId), expectedSummary);
  });
}

test("a mild run injury eases only a brick's run", () => {
  const state = addInjuries(FIXED_STATE, { run: 'mild' });
  assert.equal(summarizeBrickLeg(state, 'bike'), '125 hard');
  assert.equal(summarizeBrickLeg(state, 'run'), '18 easy');
});

test("a mild bike injury eases only a brick's ride", () => {
  const state = addInjuries(FIXED_STATE, { bike: 'mild' });
  assert.equal(summarizeBrickLeg(state, 'bike'), '88 easy');
  assert.equal(summarizeBrickLeg(state, 'run'), '25 hard');
});

test('the worst severity of a sport wins', () => {
  const state = addInjuries(addInjuries(FIXED_STATE, { run: 'severe' }), { run: 'mild' });
  assert.equal(summarizeSession(state, RUN_ID), 'removed');
});

test('a replacement respects an equipment outage', () => {
  const outage = { equipment: 'pool', startDate: '2027-03-02', endDate: '2027-03-02' };
  const injuredState = addInjuries(FIXED_STATE, { run: 'moderate', bike: 'mild' });
  const state = addEquipmentOutage(injuredState, outage, createTestContext());
  assert.equal(summarizeSession(state, RUN_ID), 'dryland 30 easy');
});

test('a shorter replacement shows its shortfall', () => {
  const state = addInjuries(createFixedState({ equipment: NO_RIDING }), { run: 'moderate' });
  assert.deepEqual(listReasonTexts(getTestSession(state, LONG_RUN_ID)), [
    'Replaces Long run because of your run niggle, 10 min short of the planned 100',
  ]);
});

test('a session that a severe injury removed suggests a clinician', () => {
  const [week] = getTestWeeks(addInjuries(FIXED_STATE, { run: 'severe' }));
  assert.deepEqual(listReasonTexts(week.removedSessions[0]), [
    'Removed because of your run niggle: please see a clinician',
  ]);
});

test('strength leaves out exercises that load the injured sport', () => {
  const session = getTestSession(addInjuries(FIXED_STATE, { run: 'mild' }), '2027-03-03:strength');
  assert.notDeepEqual(session.steps, getTestSession(FIXED_STATE, session.id).steps);
  assert.deepEqual(listReasonTexts(session), ['Leaves out exercises that load your run niggle']);
});

test('an injury does not change sessions before its startDate', () => {
  const state = addInjuries(FIXED_STATE, { run: 'moderate' }, '2027-03-03');
  assert.equal(summarizeSession(state, RUN_ID), 'run 60 hard');
});

const INJURED_STATE = addInjuries(FIXED_STATE, { run: 'moderate' });
const INJURY_INPUT = { injuryId: INJURED_STATE.injuries[0].id };
const SUNDAY_CONTEXT = createTestContext('2027-03-07');
const RESOLVED_STATE = resolveInjury(INJURED_STATE, INJURY_INPUT, SUNDAY_CONTEXT);

test('a sport returns on resolvedDate, and earlier days keep their replacement', () => {
  assert.equal(summarizeSession(RESOLVED_STATE, LONG_RUN_ID), 'run 45 easy');
  assert.equal(summarizeSession(RESOLVED_STATE, RUN_ID), 'bike 60 easy');
});

test('listActiveInjuries lists an injury until it is resolved', () => {
  assert.deepEqual(listActiveInjuries(INJURED_STATE, SUNDAY_CONTEXT), INJURED_STATE.injuries);
  assert.deepEqual(listActiveInjuries(RESOLVED_STATE, SUNDAY_CONTEXT), []);
});

test('reopenInjury undoes resolveInjury', () => {
  const state = reopenInjury(RESOLVED_STATE, INJURY_INPUT, SUNDAY_CONTEXT);
  assert.deepEqual(getTestWeeks(state), getTestWeeks(INJURED_STATE));
});

test('resolving an injury again keeps its first resolvedDate', () => {
  const context = createTestContext('2027-03-09');
  assert.equal(resolveInjury(RESOLVED_STATE, INJURY_INPUT, context), RESOLVED_STATE);
});

test('adding the same injury twice stores one', () => {
  assert.equal(addInjuries(INJURED_STATE, { run: 'moderate' }), INJURED_STATE);
});

test('addInjury refuses a note of 201 characters', () => {
  const input = { sport: 'run', severity: 'mild', note: 'a'.repeat(201) };
  assert.throws(() => addInjury(FIXED_STATE, input, createTestContext()), {
    code: 'invalidInput',
    details: { field: 'note' },
  });
});

test('deleteInjury refuses an unknown injuryId', () => {
  assert.throws(() => deleteInjury(FIXED_STATE, INJURY_INPUT, createTestContext()), {
    code: 'injuryNotFound',
  });
});
