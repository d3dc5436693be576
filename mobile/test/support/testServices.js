import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createMemorySecureStore, createMemoryStorage } from './memoryStorage.js';

/** A date picker that a test sets with `fireEvent.changeText`. */
const TestDatePicker = ({ label, date, onChange }) => (
  <TextInput aria-label={label} value={date} onChangeText={onChange} />
);

/** Returns services that keep everything in memory and record their calls. */
export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStore: createMemorySecureStore(),
    createId: () => randomUUID(),
    subscribeToReconnect: jest.fn(() => jest.fn()),
    subscribeToForeground: jest.fn(() => jest.fn()),
    healthSource: { requestRead: jest.fn(), listWorkouts: jest.fn(async () => []) },
    notifier: { schedule: jest.fn(), cancel: jest.fn() },
    openAuthSession: jest.fn(async () => null),
    openUrl: jest.fn(async () => {}),
    shareView: jest.fn(async () => {}),
    signalSuccess: jest.fn(),
    DatePicker: TestDatePicker,
    ...overrides,
  };
}
