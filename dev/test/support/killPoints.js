import { setImmediate } from 'node:timers/promises';

import {
  createMemorySecureStore,
  createMemoryStorage,
} from '@tercet/mobile/test/support/memoryStorage.js';

/**
 * Resolves the `{ storage, secureStore }` that a kill would leave before callback, and after each
 * write or removal of one key that it causes on phone.
 */
export async function listKillPoints({ services }, callback) {
  const killPoints = [];

  function addKillPoint() {
    killPoints.push({
      storage: createMemoryStorage(new Map(services.storage.values)),
      secureStore: createMemorySecureStore(new Map(services.secureStore.values)),
    });
  }

  for (const { values } of [services.storage, services.secureStore]) {
    for (const methodName of ['set', 'delete']) {
      values[methodName] = (...methodArguments) => {
        Map.prototype[methodName].apply(values, methodArguments);
        addKillPoint();
      };
    }
  }
  addKillPoint();
  await callback();
  // Writes to in-memory storage end before the next turn of the event loop.
  await setImmediate();
  return [...killPoints];
}
