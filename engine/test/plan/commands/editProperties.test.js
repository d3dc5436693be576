import { test } from 'node:test';

import * as fc from 'fast-check';
import memoize from 'lodash/memoize.js';

import { PROPERTY_SEED } from '../../support/arbitraries.js';
import { getBaselineWeeks } from '../../support/fixtures.js';
import { editSequenceArbitrary, runEditSequence } from './editSequences.js';
import { AVAILABILITY_RULES } from '../rules/availabilityRules.js';
import { PERMANENT_RULES } from '../rules/permanentRules.js';
import { TRANSITION_RULES } from '../rules/transitionRules.js';

const RUN_COUNT = 15;

// Every property draws the same sequences from the seed, so each is run once.
const playOnce = memoize((sequence) => {
  const transitions = runEditSequence(sequence);
  const { state } = transitions.at(-1);
  return { transitions, state, weeks: getBaselineWeeks(state) };
}, JSON.stringify);

function assertForAllSequences(assertResult) {
  const property = fc.property(editSequenceArbitrary, (sequence) =>
    assertResult(playOnce(sequence)),
  );
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: RUN_COUNT, endOnFailure: true });
}

for (const [ruleName, assertRule] of Object.entries({
  ...PERMANENT_RULES,
  ...AVAILABILITY_RULES,
})) {
  test(`after three years of edits, ${ruleName}`, () => assertForAllSequences(assertRule));
}

for (const [ruleName, assertRule] of Object.entries(TRANSITION_RULES)) {
  test(`at each step of three years of edits, ${ruleName}`, () => {
    assertForAllSequences(({ transitions }) => transitions.forEach(assertRule));
  });
}
