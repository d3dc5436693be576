import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';

import {
  createLengthWindow,
  moveLengthWindow,
} from '../../src/adaptation/progression/lengthWindow.js';
import { PROPERTY_SEED } from '../support/arbitraries.js';

const entriesArbitrary = fc
  .array(fc.record({ epochDay: fc.nat(20), durationMin: fc.nat(5), isLong: fc.boolean() }))
  .map((entries) => sortBy(entries, 'epochDay'));
const spansArbitrary = fc.array(fc.record({ minEpochDay: fc.nat(20), dayCount: fc.nat(20) }));

function getMaxDurationMin(entries) {
  return Math.max(0, ...entries.map((entry) => entry.durationMin));
}

test('a length window has the maximums of its span after any sequence of moves', () => {
  fc.assert(
    fc.property(entriesArbitrary, spansArbitrary, (entries, spans) => {
      const lengths = createLengthWindow();
      for (const { minEpochDay, dayCount } of spans) {
        const endEpochDay = minEpochDay + dayCount;
        const spanEntries = entries.filter(
          ({ epochDay }) => epochDay >= minEpochDay && epochDay < endEpochDay,
        );
        moveLengthWindow(lengths, entries, minEpochDay, endEpochDay);
        assert.equal(lengths.longestMin, getMaxDurationMin(spanEntries));
        assert.equal(
          lengths.longMin,
          getMaxDurationMin(spanEntries.filter(({ isLong }) => isLong)),
        );
        assert.equal(
          lengths.shortMin,
          getMaxDurationMin(spanEntries.filter(({ isLong }) => !isLong)),
        );
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 1000 },
  );
});
