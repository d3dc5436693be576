// Queries a sport's recent sessions. Each `sessions` is sorted by date.
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';

// A sport has at most one session a day.
const RECENT_SESSION_COUNT = GROWTH_DAY_COUNT;

export function listRecentSessions(sessions) {
  return sessions.slice(-RECENT_SESSION_COUNT);
}

/** Returns the greatest getLength of the recent sessions from fromDate on, or 0. */
export function findLongestLength(sessions, fromDate, getLength) {
  const firstIndex = Math.max(0, sessions.length - RECENT_SESSION_COUNT);
  let longestLength = 0;
  for (let index = sessions.length - 1; index >= firstIndex; index -= 1) {
    const session = sessions[index];
    if (session.date < fromDate) break;
    const length = getLength(session);
    if (length > longestLength) longestLength = length;
  }
  return longestLength;
}
