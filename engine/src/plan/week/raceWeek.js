// The sessions of race week, which are laid out by the days to the race.
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { countDaysToWeekday } from '../outline/calendar.js';
import { getLongDaySport } from './sessionMix.js';

const MIN_LONG_DAY_SESSION_MIN = 20;
const TYPICAL_DURATION_MIN = 30;

// The most important first.
const RACE_WEEK_SESSIONS = [
  { sport: 'bike', rank: 0, daysToRace: 1 },
  { sport: 'run', rank: 0, daysToRace: 3 },
  { sport: 'swim', rank: 0, daysToRace: 2 },
  { sport: 'bike', rank: 1, daysToRace: 4 },
  { sport: 'run', rank: 1, daysToRace: 5 },
  { sport: 'swim', rank: 1, daysToRace: 6 },
];

/** Returns the entries of race week for createPlacement, the most important first. */
export function listRaceWeekMix(schedule, raceWeekday) {
  const longDaySport = getLongDaySport(schedule.equipment);
  // Without anything to ride, a ride would become strength work, which race week excludes.
  const sessions = RACE_WEEK_SESSIONS.filter(
    ({ sport }) => sport !== 'bike' || longDaySport === 'bike',
  ).slice(0, schedule.sessionsPerWeek);

  const longDayToRace = countDaysToWeekday(schedule.longDay, raceWeekday);
  const longDaySession = minBy(
    sessions.filter(({ sport }) => sport === longDaySport && longDayToRace > 0),
    ({ daysToRace }) => Math.abs(daysToRace - longDayToRace),
  );
  const entries = sessions.map((session) => ({
    plannedSport: session.sport,
    rank: session.rank,
    isLong: false,
    isLongDay: session === longDaySession,
    preferredWeekday: (raceWeekday - session.daysToRace + DAYS_PER_WEEK) % DAYS_PER_WEEK,
    minDurationMin: session === longDaySession ? MIN_LONG_DAY_SESSION_MIN : MIN_DURATION_MIN,
    typicalMin: TYPICAL_DURATION_MIN,
  }));
  return sortBy(entries, (entry) => !entry.isLongDay);
}
