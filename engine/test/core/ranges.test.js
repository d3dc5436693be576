import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { listDates } from '../../src/dates.js';
import { compareByDate, filterByRange, sliceByRange } from '../../src/ranges.js';

const dateArbitrary = fc.constantFrom(...listDates('2027-03-01', '2027-03-08'));

test('sliceByRange equals filterByRange for items that are sorted by date', () => {
  const itemsArbitrary = fc.array(fc.record({ date: dateArbitrary }));
  const rangeArbitrary = fc.record(
    { fromDate: dateArbitrary, toDate: dateArbitrary },
    { requiredKeys: [] },
  );
  const property = fc.property(itemsArbitrary, rangeArbitrary, (items, range) => {
    const sortedItems = items.toSorted(compareByDate);
    assert.deepEqual(sliceByRange(sortedItems, range), filterByRange(sortedItems, range));
  });
  fc.assert(property, { seed: 1 });
});
