import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createMemorySecureStore, createMemoryStorage } from './memoryStorage.js';

/** A date picker that a test sets with `fireEvent.changeText`. */
const TestDatePicker = ({ label, date, onChange }) => (
  <TextInput aria-label={label} value={date} onChangeText={onChange} />
);

/** A test can push to `workouts` later. */
export function createTestHealthSource({ access = 'granted', workouts = [] } = {}) {
  return {
    workouts,
    name: 'Apple Health',
    settingsHint: 'Allow Tercet to read workouts.',
    requestRead: jest.fn(async () => access),
    getAccess: jest.fn(async () => access),
    listWorkouts: jest.fn(async (since) => workouts.filter(({ start }) => start >= since)),
    openSettings: jest.fn(async () => {}),
  };
}

/** `reminders` holds each pending `{ localTime, text }` by its id. */
export function createTestNotifier({ hasPermission = true } = {}) {
  const reminders = new Map();
  return {
    reminders,
    requestPermission: jest.fn(async () => {}),
    hasPermission: jest.fn(async () => hasPermission),
    listScheduledIds: jest.fn(async () => [...reminders.keys()]),
    schedule: jest.fn(async (localTime, text) => {
      reminders.set(randomUUID(), { localTime, text });
    }),
    cancel: jest.fn(async (id) => void reminders.delete(id)),
    openSettings: jest.fn(async () => {}),
  };
}

/** Returns services that keep everything in memory and record their calls. */
export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    secureStore: createMemorySecureStore(),
    createId: () => randomUUID(),
    getRegionCode: () => 'IE',
    reportError: jest.fn(console.error),
    subscribeToReconnect: jest.fn(() => jest.fn()),
    subscribeToForeground: jest.fn(() => jest.fn()),
    subscribeToAuthRedirects: jest.fn(() => jest.fn()),
    subscribeToUrls: jest.fn(() => jest.fn()),
    operator: { name: 'Example Ltd', contact: 'privacy@example.com' },
    healthSource: createTestHealthSource(),
    notifier: createTestNotifier(),
    openAuthSession: jest.fn(async () => null),
    openUrl: jest.fn(async () => {}),
    shareView: jest.fn(async () => {}),
    shareCsv: jest.fn(async () => {}),
    signalSuccess: jest.fn(),
    signalCountdownEnd: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    DatePicker: TestDatePicker,
    ...overrides,
  };
}
