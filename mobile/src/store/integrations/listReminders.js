import { addDays, formatDuration, getLocalTime, listSessions } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';

// iOS keeps at most 64 pending notifications, and a day has at most one reminder.
const REMINDER_DAY_COUNT = 60;
const FINISHED_STATUSES = ['done', 'skipped'];

function describeSession({ title, durationMin }) {
  return `${title}, ${formatDuration(durationMin)}`;
}

/** Returns `{ localTime, text }` for each coming day with an unfinished session. time is 'HH:mm'. */
export function listReminders(training, time, { today, now }) {
  const currentLocalTime = getLocalTime(now);
  const range = { fromDate: today, toDate: addDays(today, REMINDER_DAY_COUNT - 1) };
  const sessions = listSessions(training, range, { today }).filter(
    ({ status }) => !FINISHED_STATUSES.includes(status),
  );
  return Object.entries(groupBy(sessions, 'date'))
    .map(([date, daySessions]) => ({
      localTime: `${date}T${time}`,
      text: daySessions.map(describeSession).join('\n'),
    }))
    .filter(({ localTime }) => localTime > currentLocalTime);
}
