import assert from 'node:assert/strict';
import { test } from 'node:test';

import { memoizeByKeys } from '../../src/memoizeByKeys.js';

function createMemoizedCopy() {
  return memoizeByKeys(
    (options) => ({ ...options }),
    ({ hasNoBand, level }) => [hasNoBand, level],
  );
}

test('arguments with equal keys share one result', () => {
  const copyOptions = createMemoizedCopy();
  assert.equal(copyOptions({ level: 1 }), copyOptions({ level: 1, durationMin: 30 }));
});

test('arguments that differ in any key have their own result', () => {
  const copyOptions = createMemoizedCopy();
  const optionSets = [{ level: 1 }, { level: 2 }, { level: 1, hasNoBand: true }];
  assert.deepEqual(optionSets.map(copyOptions), optionSets);
});
