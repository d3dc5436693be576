import { randomUUID } from 'node:crypto';

import {
  createMemorySecureStore,
  createMemoryStorage,
} from '@tercet/mobile/test/support/memoryStorage.js';
import noop from 'lodash/noop.js';

/** Returns the services that the app's store needs in Node, with empty in-memory storage. */
export function createNodeServices(overrides) {
  return {
    storage: createMemoryStorage(),
    secureStore: createMemorySecureStore(),
    createId: randomUUID,
    reportError: console.error,
    subscribeToReconnect: () => noop,
    subscribeToForeground: () => noop,
    subscribeToAuthRedirects: () => noop,
    healthSource: {},
    notifier: { listScheduledIds: async () => [] },
    ...overrides,
  };
}
