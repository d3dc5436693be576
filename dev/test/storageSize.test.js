import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMultiYearTraining } from '@tercet/engine/test/support/multiYearTraining.js';
import { createReplicaWriter } from '@tercet/mobile/src/store/storage/createReplicaWriter.js';
import { createReplica, enqueueAllRecords } from '@tercet/mobile/src/sync/replica.js';

import { measureStoredBytes } from './support/storageSize.js';
import { createTestPhone } from './support/testPhone.js';

const { state } = createMultiYearTraining({ yearCount: 10 });
const { largestValueBytes, totalBytes } = await measureStoredBytes(state);

test('after ten years of 12 sessions a week, no stored value exceeds 1 MB', () => {
  assert.ok(largestValueBytes <= 1_000_000, `largestValueBytes is ${largestValueBytes}`);
});

test('after ten years of 12 sessions a week, all stored values total less than 6 MB', () => {
  assert.ok(totalBytes < 6_000_000, `totalBytes is ${totalBytes}`);
});

test('the manifest stays within 1 MB when all ten years are unconfirmed', async () => {
  const { services } = createTestPhone();
  const replica = enqueueAllRecords({ ...createReplica(), training: state });

  await createReplicaWriter(services, 'account-1', new Map())(replica);

  const byteCount = Buffer.byteLength(services.storage.values.get('tercet:account-1:manifest'));
  assert.ok(byteCount <= 1_000_000, `byteCount is ${byteCount}`);
});
