// Schedules notifications on the phone itself. No push token is requested.
import { convertLocalTimeToInstant } from '@tercet/engine';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const CHANNEL = { name: 'Training reminders', importance: Notifications.AndroidImportance.DEFAULT };

async function requestPermission() {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
  }
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function hasPermission() {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted;
}

/** Resolves the reminder's id. localTime is 'YYYY-MM-DDTHH:mm' in the phone's time zone. */
function scheduleReminder(localTime, text) {
  return Notifications.scheduleNotificationAsync({
    content: { title: 'Today’s training', body: text, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(convertLocalTimeToInstant(localTime)),
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

/** No notification handler is set, so a reminder is not shown while the app is open. */
export function createNotifier() {
  return {
    requestPermission,
    hasPermission,
    schedule: scheduleReminder,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduledIds,
    openSettings: () => Linking.openSettings(),
  };
}
