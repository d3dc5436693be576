// Lays out a week: the mix of sessions, each on its date.
import { getWeekday } from '../../dates.js';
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

function getNormalLayout(week) {
  const { schedule } = week;
  if (!normalLayoutsBySchedule.has(schedule)) {
    normalLayoutsBySchedule.set(schedule, createLayout(week, schedule.sessionsPerWeek));
  }
  return normalLayoutsBySchedule.get(schedule);
}

function getLayout(week, sessionCount) {
  const isNormal = !week.race && sessionCount === week.schedule.sessionsPerWeek;
  const layout = isNormal ? getNormalLayout(week) : createLayout(week, sessionCount);
  if (week.dates[0] !== week.planStartDate) return layout;

  // The first day of a plan has a session.
  const startWeekday = getWeekday(week.planStartDate);
  const hasStartSession = layout.some(({ weekday }) => weekday === startWeekday);
  return hasStartSession ? layout : createLayout(week, sessionCount, startWeekday);
}

/** Returns new slots for the sessionCount most important sessions of a week's last seven days. */
export function layOutWeek(week, sessionCount) {
  return getLayout(week, sessionCount).map((slot) => ({
    ...slot,
    date: week.datesByWeekday[slot.weekday],
    level: week.level,
  }));
}
