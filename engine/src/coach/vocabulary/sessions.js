// The words that name a session or a day.
import mapValues from 'lodash/mapValues.js';

import { WEEKDAY_NAMES } from '../../dates.js';
import { parseWordList } from '../wordLists.js';

export const SPORT_WORDS = mapValues(
  {
    swim: 'swim, swims, swimming, pool, dryland',
    bike: 'bike, biking, ride, rides, riding, cycle, cycling, spin, turbo, trainer, brick',
    run: 'run, runs, running, jog, treadmill',
    strength: 'strength, gym, weights, lifting',
  },
  parseWordList,
);

export const SESSION_WORDS = [
  ...Object.values(SPORT_WORDS).flat(),
  ...parseWordList(`
  session, sessions, sesh, workout, workouts, training, train, intervals, interval, tempo,
  threshold
`),
];

export const SESSION_REFERENCES = parseWordList(
  'it, this, that, them, me, one, things, long, day, week, weekend',
);

export const LONG_SESSION_WORDS = parseWordList('long, longest, big ride, big run, big one');

/** In these, "long" names no session. */
export const LENGTH_PHRASES = parseWordList('too long, so long, as long, less long, long time');

export const WEEKDAY_WORDS = WEEKDAY_NAMES.map((name) => name.toLowerCase());

export const DAY_WORDS = ['yesterday', 'today', 'tomorrow', ...WEEKDAY_WORDS];

export const PERIOD_WORDS = parseWordList('week, weeks, days, fortnight, month, until, till');

export const RACE_CHANGE_WORDS = parseWordList(`
  race date, new race, different race, move my race to, move the race to, change my race to,
  moved my race, moved the race, race moved, race has moved, race was moved, race got moved,
  race has been moved, race … postponed, race … cancelled, race … canceled
`);

/** A clause with one of these is not about a day's sessions. */
export const OTHER_SUBJECTS = parseWordList(`
  account, subscription, password, email, reminder, reminders, notifications, strava, garmin, app,
  my race to, the race to, race date, cancel my race, ftp, css, zones, weight, diet, breakfast,
  warm up, warmup, cool down, cooldown, my rest day, the rest day, rest day to, less rest,
  less recovery, less easy, more time, off work, recoveries, rests, taper, every, from now on,
  per week, whole plan
`);

/** These select sessions in a way that a request cannot express. */
export const UNREADABLE_SELECTIONS = parseWordList(`
  except, everything, the other, the first, the second, numericdate, day before, session after
`);
