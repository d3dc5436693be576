// What a date allows. An availability is `{ conflictCode, maxMinutes, equipment }`:
// - conflictCode is null when the date can hold training;
// - maxMinutes is the athlete's limit on the day's total durationMin, or Infinity;
// - equipment is that of the schedule period, without the pool outside poolWeekdays.
import { getWeekday } from '../dates.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { findWeek, getSchedulePeriod } from './lookup.js';

// Substitutions are cached by the identity of equipment.
const removePool = memoizeByIdentity((equipment) => ({ ...equipment, pool: false }));

function getWeekdayEquipment({ equipment, poolWeekdays }, weekday) {
  const isPoolClosed = equipment.pool && poolWeekdays && !poolWeekdays.includes(weekday);
  return isPoolClosed ? removePool(equipment) : equipment;
}

/**
 * Returns the availability of a weekday in a schedule period, for weeks that are not stored yet.
 */
export function getWeekdayAvailability(schedule, weekday, { isRaceDay = false } = {}) {
  const restDayCode = weekday === schedule.restDay ? 'restDay' : null;
  return {
    conflictCode: isRaceDay ? 'raceDay' : restDayCode,
    maxMinutes: schedule.maxMinutesByWeekday?.[weekday] ?? Infinity,
    equipment: getWeekdayEquipment(schedule, weekday),
  };
}

function findDateConflict(date, week, { today, timeOffPeriods = [] }) {
  if (today && date < today) return 'past';
  if (timeOffPeriods.some(({ startDate, endDate }) => startDate <= date && date <= endDate)) {
    return 'timeOff';
  }
  return week ? null : 'outsidePlan';
}

/**
 * Returns the availability of date in plan. conflictCode is the first that applies of `past`
 * (before options.today), `timeOff` (in options.timeOffPeriods), `outsidePlan`, `raceDay` and
 * `restDay`.
 */
export function getDayAvailability(plan, date, options = {}) {
  const week = findWeek(plan, date);
  const isRaceDay = Boolean(week?.race) && week.endDate === date;
  const schedule = getSchedulePeriod(plan, date);
  const availability = getWeekdayAvailability(schedule, getWeekday(date), { isRaceDay });
  const conflictCode = findDateConflict(date, week, options);
  return conflictCode ? { ...availability, conflictCode } : availability;
}

/** Returns the `equipment` of getDayAvailability without its search for the week. */
export function getDayEquipment(plan, date) {
  const schedule = getSchedulePeriod(plan, date);
  return schedule.poolWeekdays
    ? getWeekdayEquipment(schedule, getWeekday(date))
    : schedule.equipment;
}
