// Lays out a week: the mix of sessions, each on its date.
import { getWeekday } from '../dates.js';
import { placeSlots } from './placement.js';
import { listRaceWeekMix } from './raceWeek.js';
import { listSessionMix } from './sessionMix.js';
import { createSlot } from './slot.js';

// Nearly every week of a schedule period has the same layout, so it is searched for once.
const normalLayoutsBySchedule = new WeakMap();

function createLayout(week, sessionCount, requiredWeekday) {
  const { restDay, longDay } = week.schedule;
  const mix = week.race ? listRaceWeekMix(week) : listSessionMix(week.schedule);
  const slots = mix.slice(0, sessionCount).map((entry) => createSlot(entry, week));
  const trainingDates = week.race ? week.dates.slice(0, -1) : week.dates;
  const weekdays = trainingDates.map(getWeekday).filter((weekday) => weekday !== restDay);
  placeSlots(slots, { weekdays: weekdays.sort(), longDay, requiredWeekday });
  return slots;
}

function getLayout(week, sessionCount) {
  const { schedule, dates } = week;
  // The first day of a plan has a session.
  if (dates[0] === week.planStartDate) {
    return createLayout(week, sessionCount, getWeekday(dates[0]));
  }
  if (week.race || sessionCount < schedule.sessionsPerWeek) return createLayout(week, sessionCount);

  if (!normalLayoutsBySchedule.has(schedule)) {
    normalLayoutsBySchedule.set(schedule, createLayout(week, sessionCount));
  }
  return normalLayoutsBySchedule.get(schedule);
}

/** Returns new slots for the sessionCount most important sessions of a week's last seven days. */
export function layOutWeek(week, sessionCount) {
  return getLayout(week, sessionCount).map((entry) => {
    const slot = createSlot(entry, week);
    slot.date = week.datesByWeekday[slot.weekday];
    return slot;
  });
}
