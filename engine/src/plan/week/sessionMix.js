// Decides how many sessions of each sport a week has, and their order of importance.
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';

import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { MIN_LONG_DAY_MINUTES } from '../../schemas/fields.js';
import { getSubstitution } from '../../workouts/substitution.js';

const MIN_SESSIONS_FOR_LIMITER = 6;
const SUNDAY = 0;
const SATURDAY = 6;
const OTHER_WEEKEND_DAYS = { [SATURDAY]: SUNDAY, [SUNDAY]: SATURDAY };

const MIN_LONG_SESSION_MIN = 20;
const MIN_ONLY_LONG_SESSION_MIN = 25;
const TYPICAL_DURATIONS_MIN = { swim: 45, bike: 50, run: 35, strength: 25 };
const KEY_SESSION_ADDED_MIN = 10;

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

/** Returns bike, or run when equipment allows no ride. */
export function getLongDaySport(equipment) {
  return getSubstitution('bike', equipment).sport === 'bike' ? 'bike' : 'run';
}

/** The long day's minimum lets every other ride and run reach its own within 70% of it. */
function getMinDurationMin({ isLong, isLongDay }, canRide) {
  if (isLongDay) return canRide ? MIN_LONG_DAY_MINUTES : MIN_ONLY_LONG_SESSION_MIN;
  return isLong ? MIN_LONG_SESSION_MIN : MIN_DURATION_MIN;
}

function createEntry(plannedSport, rank, { equipment, longDay, restDay }, longDaySport) {
  const canRide = getLongDaySport(equipment) === 'bike';
  const isLongDay = rank === 0 && plannedSport === longDaySport;
  const isLong = rank === 0 && (plannedSport === 'run' || (plannedSport === 'bike' && canRide));
  const weekendDay = OTHER_WEEKEND_DAYS[longDay];
  const preferredWeekday = isLong && !isLongDay && weekendDay !== restDay ? weekendDay : undefined;
  const minDurationMin = getMinDurationMin({ isLong, isLongDay }, canRide);
  return { plannedSport, rank, isLong, isLongDay, preferredWeekday, minDurationMin };
}

/** Returns the minutes that the session of entry has at the peak of goal, given the time. */
export function getTypicalMin({ plannedSport, rank, isLong }, goal) {
  if (isLong) return plannedSport === 'run' ? goal.maxRunMin : goal.maxRideMin;
  const longSwimMin = plannedSport === 'swim' && rank === 0 ? goal.longSwimMin : 0;
  const keyMin = rank === 1 && plannedSport !== 'strength' ? KEY_SESSION_ADDED_MIN : 0;
  return Math.max(TYPICAL_DURATIONS_MIN[plannedSport] + keyMin, longSwimMin);
}

/** Returns the entries of a normal week for createPlacement, the most important first. */
export function listSessionMix(schedule, longDaySport = getLongDaySport(schedule.equipment)) {
  const entries = Object.entries(getSessionCounts(schedule)).flatMap(([sport, sessionCount]) =>
    times(sessionCount, (rank) => createEntry(sport, rank, schedule, longDaySport)),
  );
  // Strength work ranks one below the swim, ride or run of the same rank.
  return sortBy(entries, [
    (entry) => !entry.isLongDay,
    (entry) => (entry.plannedSport === 'strength' ? entry.rank + 1 : entry.rank),
  ]);
}
