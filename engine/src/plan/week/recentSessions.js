// Queries a sport's recent sessions. Each `sessions` is an append-only array, sorted by date.
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';

// A sport has at most one session a day.
const RECENT_SESSION_COUNT = GROWTH_DAY_COUNT;

export function listRecentSessions(sessions) {
  return sessions.slice(-RECENT_SESSION_COUNT);
}

/**
 * Returns a function that gives the greatest getLength of the recent sessions from fromDate on, or 0.
 * Each call continues the previous search, so fromDate must never decrease.
 */
export function createLongestSearch(sessions, getLength) {
  let longestLength = 0;
  let longestIndex = -1;
  let nextIndex = 0;
  return (fromDate) => {
    const firstIndex = Math.max(0, sessions.length - RECENT_SESSION_COUNT);
    const hasExpired = longestIndex < firstIndex || sessions[longestIndex].date < fromDate;
    if (hasExpired) {
      longestLength = 0;
      nextIndex = Math.max(firstIndex, longestIndex + 1);
    }
    for (let index = nextIndex; index < sessions.length; index += 1) {
      if (sessions[index].date < fromDate) continue;
      const length = getLength(sessions[index]);
      if (length >= longestLength) {
        longestLength = length;
        longestIndex = index;
      }
    }
    nextIndex = sessions.length;
    return longestLength;
  };
}
