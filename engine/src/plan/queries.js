// Queries of the baseline plan.
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { omitAbsentFields } from '../records.js';
import { getNearestWeek, getSchedulePeriod, listFullWeekSessions } from '../schedule/lookup.js';
import { START_FIELDS_BY_PROFILE_FIELD } from '../schemas/plan.js';
import { isLoadingWeek } from './outline/phases.js';

/** Returns the N and M of "Week N of M". A date outside the plan gives the nearest week. */
export function getWeekPosition({ plan }, date) {
  return { index: getNearestWeek(plan, date).index, weekCount: plan.weeks.length };
}

/** Returns the minutes of a baseline week's last seven days, with those that an edit removed. */
export function getWeekVolumeMin(week) {
  return sumBy([...listFullWeekSessions(week), ...(week.removedSessions ?? [])], 'durationMin');
}

/** Returns `{ index, phase, durationMin }` of each baseline week from today's on. */
export function listWeekVolumes({ plan }, { today }) {
  return plan.weeks.slice(getNearestWeek(plan, today).index - 1).map((week) => ({
    index: week.index,
    phase: week.phase,
    durationMin: getWeekVolumeMin(week),
  }));
}

/**
 * Returns the weekly hours that the plan is at: those of its latest loading week, or the later
 * startingHours from which it starts again by next week.
 */
export function getPlanWeeklyHours({ plan }, { today }) {
  const currentWeek = getNearestWeek(plan, today);
  const nextHours = !currentWeek.race && plan.weeks[currentWeek.index]?.startingHours;
  if (nextHours) return nextHours;
  const week = plan.weeks
    .slice(0, currentWeek.index)
    .findLast((candidate) => candidate.startingHours || isLoadingWeek(candidate));
  if (week.restartDate || !isLoadingWeek(week)) return week.startingHours;
  return Math.min(getWeekVolumeMin(week) / 60, week.startingHours ?? Infinity);
}

/** Returns `{ date, input }` of the latest restartPlan, or null. */
export function getLastRestart({ plan }) {
  const week = plan.weeks.findLast(({ restartDate }) => restartDate);
  if (!week) return null;
  const input = omitAbsentFields({
    ...mapValues(START_FIELDS_BY_PROFILE_FIELD, (weekField) => week[weekField]),
    sessionsPerWeek: getSchedulePeriod(plan, week.restartDate).sessionsPerWeek,
  });
  return { date: week.restartDate, input };
}

/** Returns `{ index, startingHours }` of the last week whose hours the athlete stated, or null. */
export function getLastStatedHours({ plan }) {
  // The startingHours of a new plan, or after a race, have no risenHours.
  const week = plan.weeks.findLast(({ risenHours }) => risenHours !== undefined);
  return week ? { index: week.index, startingHours: week.startingHours } : null;
}
