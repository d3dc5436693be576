// Reads and replaces single days of a baseline plan.
import differenceBy from 'lodash/differenceBy.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, listDates } from '../dates.js';
import { compareByDate } from '../ranges.js';
import { findWeek, getSchedulePeriod } from '../schedule/lookup.js';
import { getWorkout } from '../workouts/workoutCache.js';

export function listDaySessions(plan, date) {
  return findWeek(plan, date)?.sessions.filter((session) => session.date === date) ?? [];
}

/** Returns the dates from the first on which two plans have different sessions, up to toDate. */
export function listDivergedDates(plan, otherPlan, toDate) {
  const firstWeek = plan.weeks.find((week, index) => !isEqual(week, otherPlan.weeks[index]));
  if (!firstWeek) return [];
  const dates = listDates(max([firstWeek.startDate, otherPlan.startDate]), toDate);
  const firstIndex = dates.findIndex(
    (date) => !isEqual(listDaySessions(plan, date), listDaySessions(otherPlan, date)),
  );
  return firstIndex === -1 ? [] : dates.slice(firstIndex);
}

function copySessions(week, days) {
  const dates = days.map(({ date }) => date);
  const sessions = [
    ...week.sessions.filter(({ date }) => !dates.includes(date)),
    ...days
      .filter(({ date }) => !(week.race && date === week.endDate))
      .flatMap(({ date, sourcePlan }) => listDaySessions(sourcePlan, date)),
  ].sort(compareByDate);
  if (isEqual(sessions, week.sessions)) return week;
  const removedSessions = differenceBy(week.removedSessions, sessions, 'id');
  return {
    ...omit(week, 'removedSessions'),
    ...(removedSessions.length > 0 && { removedSessions }),
    sessions,
    plannedLoad: sumBy(sessions, (session) => getWorkout(session).load),
  };
}

function copySchedulePeriods(plan, days) {
  const nextDay = { date: addDays(days.at(-1).date, 1), sourcePlan: plan };
  const periods = [
    ...plan.schedulePeriods.filter(({ startDate }) => startDate < days[0].date),
    ...[...days, nextDay].map(({ date, sourcePlan }) => ({
      ...getSchedulePeriod(sourcePlan, date),
      startDate: date,
    })),
    ...plan.schedulePeriods.filter(({ startDate }) => startDate > nextDay.date),
  ];
  return periods.filter(
    (period, index) => !isEqual(omit(period, 'startDate'), omit(periods[index - 1], 'startDate')),
  );
}

/**
 * Returns plan with the sessions and schedule of days, each `{ date, sourcePlan }` on consecutive
 * dates. The weeks keep their numbers, dates and phases, and a race day stays empty.
 */
export function copyDays(plan, days) {
  if (days.length === 0) return plan;
  const daysByWeekIndex = groupBy(days, ({ date }) => findWeek(plan, date)?.index);
  const changes = {
    weeks: plan.weeks.map((week) =>
      daysByWeekIndex[week.index] ? copySessions(week, daysByWeekIndex[week.index]) : week,
    ),
    schedulePeriods: copySchedulePeriods(plan, days),
  };
  // A later edit today would restore the checkpoint, and with it the replaced days.
  return isEqual({ ...plan, ...changes }, plan)
    ? plan
    : { ...omit(plan, 'checkpoint'), ...changes };
}
