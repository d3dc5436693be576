import assert from 'node:assert/strict';
import { test } from 'node:test';

import { updateRace } from '../../src/index.js';
import { replanFromVolume } from '../../src/plan/commands/replanFromVolume.js';
import { createTestState, getTestWeeks } from '../support/fixtures.js';
import { createPlanContext, createRace } from './planQueries.js';

function replanInWeek(weekIndex, weeklyHours) {
  const state = createTestState({ profile: { sessionsPerWeek: 5 } });
  return replanFromVolume(state, { weeklyHours }, createPlanContext(weekIndex, 2));
}

test('replanFromVolume starts next week at weeklyHours', () => {
  assert.equal(getTestWeeks(replanInWeek(5, 3.5))[5].fullWeekDurationMin, 210);
});

test('replanFromVolume starts at 2 hours when less was done', () => {
  assert.equal(getTestWeeks(replanInWeek(5, 0))[5].fullWeekDurationMin, 120);
});

test('when a recovery week comes next, the loading week after it starts at weeklyHours', () => {
  assert.equal(getTestWeeks(replanInWeek(7, 3.5))[8].fullWeekDurationMin, 210);
});

test('a race edit in the same week keeps the replanned volume', () => {
  const state = updateRace(
    replanInWeek(5, 3.5),
    createRace('olympic', 20),
    createPlanContext(5, 3),
  );
  assert.equal(getTestWeeks(state)[5].fullWeekDurationMin, 210);
});

test('replanFromVolume changes nothing in race week', () => {
  const state = createTestState();
  assert.equal(replanFromVolume(state, { weeklyHours: 3 }, createPlanContext(16)), state);
});
