/** Returns a notifier that shows nothing. `reminders` holds each pending one by its id. */
export function createFakeNotifier({ createId }) {
  const reminders = new Map();

  async function scheduleReminder(localTime, text) {
    const id = createId();
    reminders.set(id, { localTime, text });
    return id;
  }

  return {
    reminders,
    requestPermission: async () => {},
    hasPermission: async () => true,
    schedule: scheduleReminder,
    cancel: async (id) => void reminders.delete(id),
    listScheduledIds: async () => [...reminders.keys()],
    openSettings: async () => {},
  };
}
