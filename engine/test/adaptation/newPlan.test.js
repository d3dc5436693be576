import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { updatePlan } from '../../src/plan/generateWeeks.js';
import { createStateFromInput, planInputArbitrary, PROPERTY_SEED } from '../support/arbitraries.js';
import { getTestWeeks } from '../support/fixtures.js';

test('the stages that getWeeks skips for plan.version 1 would change no session', () => {
  const property = fc.property(planInputArbitrary, (input) => {
    const state = createStateFromInput(input);

    assert.deepEqual(getTestWeeks(state), getTestWeeks(updatePlan(state, { version: 2 })));
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 60 });
});
