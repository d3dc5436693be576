// Edits that are reversed or corrected on their day.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  canUndoPlanEdits,
  extendPlan,
  logSession,
  undoPlanEdits,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import { createPlanContext, createRace, getPlanDate } from '../planQueries.js';
import {
  createStartedState,
  getPlanContent,
  listDaySessions,
  MONDAY,
  NO_POOL,
  reloadState,
  WEDNESDAY,
} from './editFixtures.js';

const STATE = createStartedState();
const ORIGINAL_RACE = createRace('olympic', 16);
const NEXT_RACE = createRace('half', 30);
const NEAR_RACE = { date: addDays(WEDNESDAY.today, 11) };

function applyRaceEdits(inputs, context, state = STATE) {
  return inputs.reduce((edited, input) => reloadState(updateRace(edited, input, context)), state);
}

test('a race set 11 days ahead and set back restores the plan', () => {
  const state = applyRaceEdits([NEAR_RACE, ORIGINAL_RACE], WEDNESDAY);
  assert.deepEqual(state.plan, { ...STATE.plan, version: 3 });
});

test('a race set 11 days ahead and corrected to a third date keeps no taper of the first edit', () => {
  assert.deepEqual(
    getPlanContent(applyRaceEdits([NEAR_RACE, NEXT_RACE], WEDNESDAY)),
    getPlanContent(applyRaceEdits([NEXT_RACE], WEDNESDAY)),
  );
});

for (const [dayName, context] of Object.entries({
  'the day before the race': createPlanContext(16, 5),
  'race day': createPlanContext(16, 6),
  'the day after the race': createPlanContext(17),
})) {
  test(`a next race that is entered on ${dayName} can be reversed`, () => {
    const state = extendPlan(STATE, context);
    assert.deepEqual(
      getPlanContent(applyRaceEdits([NEXT_RACE, ORIGINAL_RACE], context, state)),
      getPlanContent(state),
    );
  });
}

test('reversing the first of two edits gives the plan of the second alone', () => {
  const editedState = updateProfile(applyRaceEdits([NEAR_RACE], WEDNESDAY), NO_POOL, WEDNESDAY);
  assert.deepEqual(
    getPlanContent(applyRaceEdits([ORIGINAL_RACE], WEDNESDAY, editedState)),
    getPlanContent(updateProfile(STATE, NO_POOL, WEDNESDAY)),
  );
});

test('an edit that follows an edit and a log can be reversed', () => {
  const tuesday = createPlanContext(6, 1);
  const editedState = updateProfile(STATE, { restDay: 0 }, tuesday);
  const loggedState = listDaySessions(editedState, tuesday.today).reduce(
    (state, { id: sessionId }) => logSession(state, { sessionId }, tuesday),
    editedState,
  );
  const noPoolState = updateProfile(loggedState, NO_POOL, tuesday);
  assert.deepEqual(
    getPlanContent(updateProfile(noPoolState, { equipment: { pool: true } }, tuesday)),
    getPlanContent(loggedState),
  );
});

test('a reversal restores weeks that the planner would not generate again', () => {
  const weeks = STATE.plan.weeks.map((week) => ({ ...week, sessions: week.sessions.slice(0, 4) }));
  const state = { ...STATE, plan: { ...STATE.plan, weeks } };
  assert.deepEqual(applyRaceEdits([NEXT_RACE, ORIGINAL_RACE], WEDNESDAY, state).plan.weeks, weeks);
});

test('a session that is logged between an edit and its reversal is not planned twice', () => {
  const friday = createPlanContext(6, 4);
  const editedState = updateProfile(STATE, { restDay: 0 }, friday);
  const [{ id: sessionId }] = listDaySessions(editedState, friday.today);
  const loggedState = logSession(editedState, { sessionId, actualDurationMin: 30 }, friday);
  const { sessions } = updateProfile(loggedState, { restDay: 5 }, friday).plan.weeks[5];
  assert.deepEqual([sessions.length, sessions.some(({ id }) => id === sessionId)], [9, true]);
});

test('a session that is logged between two edits stays as the first edit planned it', () => {
  const editedState = updateProfile(STATE, NO_POOL, MONDAY);
  const findDryland = ({ plan }) => plan.weeks[5].sessions.find(({ sport }) => sport === 'dryland');
  const session = findDryland(editedState);
  const loggedState = logSession(
    editedState,
    { sessionId: session.id, actualDurationMin: 30 },
    MONDAY,
  );
  assert.deepEqual(findDryland(updateProfile(loggedState, { limiter: 'bike' }, MONDAY)), session);
});

test('a race that has passed cannot be put back on a later day', () => {
  const state = applyRaceEdits([NEXT_RACE], createPlanContext(17));
  assert.throws(() => updateRace(state, ORIGINAL_RACE, createPlanContext(17, 1)), {
    code: 'raceDateOutOfRange',
  });
});

test('undoPlanEdits reverses the race and profile edits of today', () => {
  const editedState = updateProfile(applyRaceEdits([NEXT_RACE], WEDNESDAY), NO_POOL, WEDNESDAY);
  const { plan, race, profile } = undoPlanEdits(editedState, {}, WEDNESDAY);
  assert.deepEqual(
    [plan.weeks, race.date, profile.equipment.pool],
    [STATE.plan.weeks, getPlanDate(16, 6), true],
  );
});

test('undoPlanEdits keeps a threshold that was entered today', () => {
  const editedState = updateProfile(STATE, { restDay: 1, cssSecPer100m: 95 }, WEDNESDAY);
  assert.equal(undoPlanEdits(editedState, {}, WEDNESDAY).profile.cssSecPer100m, 95);
});

test('canUndoPlanEdits is true only on the day of the edit', () => {
  const state = applyRaceEdits([NEXT_RACE], WEDNESDAY);
  const contexts = [WEDNESDAY, createPlanContext(6, 3)];
  assert.deepEqual(
    contexts.map((context) => canUndoPlanEdits(state, context)),
    [true, false],
  );
});

test('undoPlanEdits is refused with no edit on today', () => {
  assert.throws(() => undoPlanEdits(STATE, {}, WEDNESDAY), { code: 'editsNotUndoable' });
});
