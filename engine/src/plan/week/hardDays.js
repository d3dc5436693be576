// Finds the rides and runs of a week that make two consecutive days hard.
import { getWeekday } from '../../dates.js';
import { findAdjacentHardDate } from '../../rules/intensity.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { countDaysApart } from '../outline/calendar.js';

/** Returns the `{ date, weekday, sport, hardMin }` of each hard ride and run on a week's endDate. */
function listLastDayHardSessions({ sessions = [], endDate } = {}) {
  return sessions
    .filter(
      (session) =>
        session.date === endDate && isRideOrRun(session) && getWorkout(session).hardMin > 0,
    )
    .map((session) => ({
      date: endDate,
      weekday: getWeekday(endDate),
      sport: session.sport,
      hardMin: getWorkout(session).hardMin,
    }));
}

function hasAdjacentHardDay({ date, weekday }, sessions) {
  // Weekdays rule out nearly every slot, and are much faster to compare than dates.
  const hasAdjacentWeekday = sessions.some((other) => countDaysApart(other.weekday, weekday) === 1);
  return hasAdjacentWeekday && findAdjacentHardDate(date, sessions) !== undefined;
}

/** Returns the hard rides and runs of slots, not kept, whose day and an adjacent day are hard. */
export function listAdjacentHardSlots(slots, { keptLeadInSlots, startDate, summary }) {
  const hardSlots = keptLeadInSlots
    .concat(slots)
    .filter((slot) => slot.hardMin > 0 && isRideOrRun(slot));
  const sessions = hardSlots.some(({ date }) => date === startDate)
    ? hardSlots.concat(listLastDayHardSessions(summary.previousWeek))
    : hardSlots;
  return hardSlots.filter((slot) => !slot.isKept && hasAdjacentHardDay(slot, sessions));
}
