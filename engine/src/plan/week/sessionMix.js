// Decides how many sessions of each sport a week has, and their order of importance.
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';

import { getSubstitution } from '../../workouts/substitution.js';

const MIN_SESSIONS_FOR_LIMITER = 6;
const SUNDAY = 0;
const SATURDAY = 6;
const OTHER_WEEKEND_DAYS = { [SATURDAY]: SUNDAY, [SUNDAY]: SATURDAY };

// By sessionsPerWeek, without the limiter's extra session.
const SESSION_COUNTS = {
  4: { swim: 1, bike: 2, run: 1, strength: 0 },
  5: { swim: 1, bike: 2, run: 2, strength: 0 },
  6: { swim: 1, bike: 2, run: 2, strength: 0 },
  7: { swim: 1, bike: 2, run: 2, strength: 1 },
  8: { swim: 2, bike: 2, run: 2, strength: 1 },
  9: { swim: 2, bike: 3, run: 2, strength: 1 },
  10: { swim: 2, bike: 3, run: 3, strength: 1 },
  11: { swim: 3, bike: 3, run: 3, strength: 1 },
  12: { swim: 3, bike: 3, run: 3, strength: 2 },
};
const RUN_LIMITER_FOUR_SESSION_COUNTS = { swim: 1, bike: 1, run: 2, strength: 0 };

function getSessionCounts({ sessionsPerWeek, limiter }) {
  if (sessionsPerWeek === 4 && limiter === 'run') return RUN_LIMITER_FOUR_SESSION_COUNTS;
  const counts = SESSION_COUNTS[sessionsPerWeek];
  if (sessionsPerWeek < MIN_SESSIONS_FOR_LIMITER) return counts;
  return { ...counts, [limiter]: counts[limiter] + 1 };
}

/** The long day holds the long ride, or the long run when there is nothing to ride. */
export function getLongDaySport(equipment) {
  return getSubstitution('bike', equipment).sport === 'bike' ? 'bike' : 'run';
}

function createEntry(sport, rank, { equipment, longDay, restDay }) {
  const isLongDay = rank === 0 && sport === getLongDaySport(equipment);
  const isLong = isLongDay || (rank === 0 && sport === 'run');
  const weekendDay = OTHER_WEEKEND_DAYS[longDay];
  const preferredWeekday = isLong && !isLongDay && weekendDay !== restDay ? weekendDay : undefined;
  return { plannedSport: sport, rank, isLong, isLongDay, preferredWeekday };
}

/** Returns the entries of a normal week for createPlacement, the most important first. */
export function listSessionMix(schedule) {
  const entries = Object.entries(getSessionCounts(schedule)).flatMap(([sport, sessionCount]) =>
    times(sessionCount, (rank) => createEntry(sport, rank, schedule)),
  );
  // Strength work ranks one below the swim, ride or run of the same rank.
  return sortBy(entries, [
    (entry) => !entry.isLongDay,
    (entry) => (entry.plannedSport === 'strength' ? entry.rank + 1 : entry.rank),
  ]);
}
