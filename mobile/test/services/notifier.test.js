import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '../../src/services/notifier.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'reminder-1' }]),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifier = createNotifier();

test('schedule sets a date trigger at the local time', async () => {
  await notifier.schedule('2027-03-02T07:00', 'Easy run, 45 min');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ body: 'Easy run, 45 min' }),
    trigger: { type: 'date', date: new Date(2027, 2, 2, 7, 0), channelId: 'reminders' },
  });
});

test('requestPermission creates the channel before the prompt, on Android only', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(() => calls.push('prompt'));
  await notifier.requestPermission();
  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

test('hasPermission is false after a denial', async () => {
  expect(await notifier.hasPermission()).toBe(false);
});

test('listScheduledIds resolves the ids that cancel takes', async () => {
  expect(await notifier.listScheduledIds()).toEqual(['reminder-1']);
});

test('cancel cancels the scheduled notification with its id', async () => {
  await notifier.cancel('reminder-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});
