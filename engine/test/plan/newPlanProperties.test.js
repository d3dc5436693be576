import { test } from 'node:test';

import * as fc from 'fast-check';
import memoize from 'lodash/memoize.js';

import { createStateFromInput, planInputArbitrary, PROPERTY_SEED } from '../support/arbitraries.js';
import { getTestWeeks } from '../support/fixtures.js';
import { NEW_PLAN_RULES } from './rules/index.js';

const RUN_COUNT = 200;

// Every property draws the same inputs from the seed, so each plan is built once.
const createPlan = memoize((input) => {
  const state = createStateFromInput(input);
  return { state, weeks: getTestWeeks(state) };
}, JSON.stringify);

for (const [ruleName, assertRule] of Object.entries(NEW_PLAN_RULES)) {
  test(`in any new plan, ${ruleName}`, () => {
    const property = fc.property(planInputArbitrary, (input) => assertRule(createPlan(input)));
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: RUN_COUNT });
  });
}
