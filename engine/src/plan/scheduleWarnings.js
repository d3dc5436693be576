// Where the baseline differs from the hours and sessions that the athlete asked for, and why.
import max from 'lodash/max.js';

import { getWeekday } from '../dates.js';
import { listPeriodAdjustments } from '../records.js';
import { floorToStep } from '../rules/durations.js';
import { getWeekdayAvailability } from '../schedule/dayAvailability.js';
import { getPlannedSport, getSchedulePeriod, listFullWeekSessions } from '../schedule/lookup.js';
import { getRemainingMinutes } from '../schedule/placementConflict.js';
import { getGoal } from './outline/goal.js';
import { isLoadingWeek } from './outline/phases.js';
import { getMaxVolumeMin } from './outline/volume.js';
import { getWeekVolumeMin } from './queries.js';
import { getLongDayLimit } from './week/durationLimits.js';

const MAX_UNEXPLAINED_HOURS_SHARE = 0.2;

/** Returns the most that session may last beside the other sessions of its day. */
function getAvailableMin(session, sessions, schedule) {
  const daySessions = sessions.filter((other) => other.date === session.date && other !== session);
  const availability = getWeekdayAvailability(schedule, getWeekday(session.date));
  return floorToStep(getRemainingMinutes(daySessions, availability));
}

/** Returns the last loading week that was planned whole with the latest schedule period. */
function findLastScheduledWeek({ weeks, schedulePeriods }) {
  const { startDate } = schedulePeriods.at(-1);
  return weeks.findLast((week) => week.startDate >= startDate && isLoadingWeek(week));
}

function hasOpenWaterUntilRaceWeek(state) {
  const { startDate } = state.plan.weeks.at(-1);
  return listPeriodAdjustments(state, 'openWaterPeriod').some(
    ({ endDate }) => endDate >= startDate,
  );
}

/** Returns `noPool`, `poolDays`, `calendar` or `maxWeeklyHours` if it keeps a leg below requiredMin. */
export function findScheduleLimit(state, { sport, longestMin, requiredMin }) {
  const { plan } = state;
  const week = findLastScheduledWeek(plan);
  if (!week) return undefined;
  const schedule = plan.schedulePeriods.at(-1);
  const sessions = listFullWeekSessions(week);
  const legSessions = sessions.filter(
    (session) => getPlannedSport(session.id) === sport && session.sport !== 'dryland',
  );
  if (sport === 'swim' && !schedule.equipment.pool) {
    return hasOpenWaterUntilRaceWeek(state) ? undefined : 'noPool';
  }

  const longDayMin = getWeekdayAvailability(schedule, schedule.longDay).maxMinutes;
  const limitsMin = legSessions.map((session) => {
    const isUnlimited = sport === 'swim' || getWeekday(session.date) === schedule.longDay;
    const limitMin = isUnlimited ? Infinity : getLongDayLimit(longDayMin, week);
    return Math.min(limitMin, getAvailableMin(session, sessions, schedule));
  });
  const maxMin = max(limitsMin) ?? 0;
  if (maxMin < requiredMin || maxMin <= longestMin)
    return sport === 'swim' ? 'poolDays' : 'calendar';
  return getWeekVolumeMin(week) >= getMaxVolumeMin(schedule) ? 'maxWeeklyHours' : undefined;
}

function findLowerHoursCause(week, { plan, race }) {
  const schedule = getSchedulePeriod(plan, week.endDate);
  const sessions = listFullWeekSessions(week);
  const volumeMin = getWeekVolumeMin(week);
  if (volumeMin >= getMaxVolumeMin(schedule)) return 'maxWeeklyHours';
  if (volumeMin >= getGoal(race).maxHours * 60) return 'goal';
  const fillsDay = (session) => session.durationMin >= getAvailableMin(session, sessions, schedule);
  if (sessions.some(fillsDay) || sessions.length < schedule.sessionsPerWeek) return 'calendar';
  return (week.startingRideMin ?? week.startingRunMin) === undefined ? 'sessionCount' : 'ability';
}

/** Only a first week or a restart takes its startingHours at once; an edit reaches them later. */
function listStartingHoursWarnings(state, today) {
  const week = state.plan.weeks.findLast(({ startingHours }) => startingHours);
  const isStart = week && (week.index === 1 || week.restartDate);
  if (!isStart || week.endDate < today || !isLoadingWeek(week)) return [];
  const profileHours = week.restartDate ? undefined : state.profile.currentWeeklyHours;
  const statedMin = Math.round((profileHours ?? week.startingHours) * 60);
  const plannedMin = getWeekVolumeMin(week);
  if (Math.abs(plannedMin - statedMin) <= MAX_UNEXPLAINED_HOURS_SHARE * statedMin) return [];
  const cause = plannedMin > statedMin ? 'minimum' : findLowerHoursCause(week, state);
  return [{ type: 'startingHoursDiffer', statedMin, plannedMin, cause }];
}

function listCalendarWarnings(plan) {
  const week = findLastScheduledWeek(plan);
  if (!week) return [];
  const { sessionsPerWeek, maxMinutesByWeekday, maxWeeklyHours, equipment } =
    plan.schedulePeriods.at(-1);
  const sessions = listFullWeekSessions(week);
  const drylandCount = sessions.filter(({ sport }) => sport === 'dryland').length;
  const warnings = [];
  if (sessions.length < sessionsPerWeek && (maxMinutesByWeekday || maxWeeklyHours)) {
    warnings.push({ type: 'sessionsDoNotFit', sessionCount: sessions.length, sessionsPerWeek });
  }
  if (drylandCount > 0 && equipment.pool) warnings.push({ type: 'swimsWithoutPool', drylandCount });
  return warnings;
}

/** Returns the warnings `sessionsDoNotFit`, `swimsWithoutPool` and `startingHoursDiffer`. */
export function listScheduleWarnings(state, today) {
  return [...listCalendarWarnings(state.plan), ...listStartingHoursWarnings(state, today)];
}
