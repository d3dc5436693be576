// An athlete who gets a pool after 16 weeks of dryland.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, getPlanWarnings, updateProfile } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getLongestStepM,
  listTestSessions,
} from '../support/fixtures.js';

const TODAY = '2027-06-21';
const CONTEXT = createTestContext(TODAY);

/** Returns the state with a pool from TODAY, weekCount weeks before an Olympic race. */
function createPoolState(weekCount) {
  const drylandState = createTestState({
    profile: { equipment: { pool: false, openWater: false } },
    race: { date: addDays(TODAY, 7 * weekCount - 1) },
  });
  return updateProfile(drylandState, { equipment: { pool: true } }, CONTEXT);
}

function listSwims(state) {
  return listTestSessions(state, { fromDate: TODAY }, TODAY).filter(
    ({ sport }) => sport === 'swim',
  );
}

function findSwimWarning(state) {
  return getPlanWarnings(state, CONTEXT).find(({ sport }) => sport === 'swim');
}

const STATE = createPoolState(10);

test('the first swim is 20 minutes of short repeats', () => {
  const [{ title, durationMin }] = listSwims(STATE);
  assert.deepEqual([title, durationMin], ['Short easy repeats', 20]);
});

test('the swim test takes the first hard swim after an unbroken 400 m', () => {
  const swims = listSwims(STATE);
  const { date } = swims.find((swim) => getLongestStepM(swim) >= 400);
  assert.equal(
    swims.find(({ testSport }) => testSport).id,
    swims.find((swim) => swim.date > date && swim.hardMin > 0).id,
  );
});

test('ten weeks give a warning that the unbroken swim falls short of 1500 m', () => {
  assert.equal(findSwimWarning(STATE).requiredM, 1500);
});

test('sixteen weeks give no swim warning', () => {
  assert.equal(findSwimWarning(createPoolState(16)), undefined);
});
