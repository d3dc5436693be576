import { storeSignedInAccount } from '@tercet/mobile/test/support/storedAccount.js';
import sum from 'lodash/sum.js';

import { createTestPhone } from './testPhone.js';

/** Resolves the bytes that a phone stores for training. */
export async function measureStoredBytes(training) {
  const { services } = createTestPhone();
  await storeSignedInAccount(services, { training });
  const sizes = [...services.storage.values.values()].map((text) => Buffer.byteLength(text));
  return { largestValueBytes: Math.max(...sizes), totalBytes: sum(sizes) };
}
