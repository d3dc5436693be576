// Lays out a week: the mix of sessions, each on its weekday.
import times from 'lodash/times.js';

import { DAYS_PER_WEEK, getWeekday } from '../../dates.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { memoizeByKeys } from '../../memoizeByKeys.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { getWeekdayAvailability } from '../../schedule/dayAvailability.js';
import { limitToDayMinutes } from './dayMinutes.js';
import { setWeights } from './idealDurations.js';
import { placeEntries } from './placeEntries.js';
import { listRaceWeekMix } from './raceWeek.js';
import { getTypicalMin, listSessionMix } from './sessionMix.js';

function listEntries(schedule, { raceWeekday, longDaySport, goal }) {
  if (raceWeekday !== undefined) return listRaceWeekMix(schedule, raceWeekday);
  return listSessionMix(schedule, longDaySport).map((entry) => ({
    typicalMin: getTypicalMin(entry, goal),
    ...entry,
  }));
}

function createLayout(schedule, options) {
  const { sessionCount, raceWeekday, requiredWeekday, isNewRunner } = options;
  const availabilities = times(DAYS_PER_WEEK, (weekday) =>
    getWeekdayAvailability(schedule, weekday, { isRaceDay: weekday === raceWeekday }),
  );
  const entries = listEntries(schedule, options).slice(0, sessionCount);
  const days = { availabilities, longDay: schedule.longDay, requiredWeekday, isNewRunner };
  const placements = placeEntries(entries, days);
  limitToDayMinutes(placements, availabilities);
  setWeights(placements);
  return placements;
}

function listLayoutKeys(options) {
  const { sessionCount, raceWeekday, requiredWeekday, longDaySport, isNewRunner, goal } = options;
  return [sessionCount, raceWeekday, requiredWeekday, longDaySport, isNewRunner, goal];
}

// Nearly every week of a schedule period has the same layout, and a search in each week would add
// about 70% to the time that a plan takes to build.
const getLayoutCreator = memoizeByIdentity((schedule) =>
  memoizeByKeys((options) => createLayout(schedule, options), listLayoutKeys),
);

/**
 * Returns the placements of those of the sessionCount most important sessions that a week's last
 * seven days have room for, the most important first.
 */
export function layOutWeek(sessionCount, weekContext) {
  const { schedule, race, dates, endDate, planStartDate, longDaySport, goal } = weekContext;
  const getLayout = getLayoutCreator(schedule);
  const raceWeekday = race ? getWeekday(endDate) : undefined;
  const isNewRunner = weekContext.abilities.run.hasEasyRacePace;
  const options = { sessionCount, raceWeekday, longDaySport, isNewRunner, goal };
  const placements = getLayout(options);
  if (dates[0] !== planStartDate) return placements;

  // The first day of a plan has a session.
  const requiredWeekday = getWeekday(planStartDate);
  const { conflictCode, maxMinutes } = getWeekdayAvailability(schedule, requiredWeekday);
  const hasSession = placements.some(({ weekday }) => weekday === requiredWeekday);
  if (hasSession || conflictCode || maxMinutes < MIN_DURATION_MIN) return placements;
  return getLayout({ ...options, requiredWeekday });
}
