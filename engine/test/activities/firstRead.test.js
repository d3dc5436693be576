import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, importActivities } from '../../src/index.js';
import { createTestContext, createTestState, START_DATE } from '../support/fixtures.js';
import { createLogActivity } from '../support/multiYearTraining.js';
import { simulateSeason } from '../support/seasonSimulator.js';

const ILLNESS = { type: 'illness', dayIndex: 24, dayCount: 10 };
const DAY_COUNT = 49;

function listSnapshots({ logs }) {
  return logs.map(({ sessionId, snapshot: { templateId, durationMin, level } }) => ({
    sessionId,
    templateId,
    durationMin,
    level,
  }));
}

for (const ageDayCount of [0, 365]) {
  test(`a first read ${ageDayCount} days after a return completes each session as it was shown`, () => {
    const initialState = createTestState({ race: { date: addDays(START_DATE, 30 * 7 - 1) } });
    const { state } = simulateSeason(initialState, { events: [ILLNESS] }, DAY_COUNT);
    const context = createTestContext(addDays(START_DATE, DAY_COUNT + ageDayCount));
    const activities = state.logs.map(createLogActivity);

    const importedState = importActivities({ ...state, logs: [] }, activities, context);

    assert.deepEqual(listSnapshots(importedState), listSnapshots(state));
  });
}
