// Lays out a week: the mix of sessions, each on its weekday.
import times from 'lodash/times.js';

import { DAYS_PER_WEEK, getWeekday } from '../../dates.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { getWeekdayAvailability } from '../../schedule/dayAvailability.js';
import { placeEntries } from './placement.js';
import { listRaceWeekMix } from './raceWeek.js';
import { listSessionMix } from './sessionMix.js';

function createLayout(schedule, { sessionCount, raceWeekday, requiredWeekday }) {
  const mix =
    raceWeekday === undefined ? listSessionMix(schedule) : listRaceWeekMix(schedule, raceWeekday);
  const availabilities = times(DAYS_PER_WEEK, (weekday) =>
    getWeekdayAvailability(schedule, weekday, { isRaceDay: weekday === raceWeekday }),
  );
  const days = { availabilities, longDay: schedule.longDay, requiredWeekday };
  return placeEntries(mix.slice(0, sessionCount), days);
}

// Nearly every week of a schedule period has this layout.
const getNormalLayout = memoizeByIdentity((schedule) => createLayout(schedule, {}));

/**
 * Returns the placements of the sessionCount most important sessions of a week's last seven days,
 * the most important first, or undefined when one of them has no weekday.
 */
export function layOutWeek(sessionCount, { schedule, race, dates, endDate, planStartDate }) {
  const options = { sessionCount, raceWeekday: race ? getWeekday(endDate) : undefined };
  const isNormal = !race && sessionCount === schedule.sessionsPerWeek;
  const placements = isNormal ? getNormalLayout(schedule) : createLayout(schedule, options);
  if (dates[0] !== planStartDate) return placements;

  // The first day of a plan has a session.
  const requiredWeekday = getWeekday(planStartDate);
  const hasStartSession = placements?.some(({ weekday }) => weekday === requiredWeekday);
  return hasStartSession ? placements : createLayout(schedule, { ...options, requiredWeekday });
}
