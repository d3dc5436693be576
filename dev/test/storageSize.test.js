import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createHistory } from '@tercet/engine/test/support/history.js';

import { measureStoredBytes } from './support/storageSize.js';

const { state } = createHistory({ yearCount: 10 });
const { largestValueBytes, totalBytes } = await measureStoredBytes(state);

test('after ten years of 12 sessions a week, no stored value exceeds 1 MB', () => {
  assert.ok(largestValueBytes <= 1_000_000, `largestValueBytes is ${largestValueBytes}`);
});

test('after ten years of 12 sessions a week, all stored values total less than 6 MB', () => {
  assert.ok(totalBytes < 6_000_000, `totalBytes is ${totalBytes}`);
});
