import sumBy from 'lodash/sumBy.js';

import { addDays } from '../dates.js';
import { createDayRange } from '../ranges.js';
import { getDayAvailability } from '../schedule/dayAvailability.js';
import { findWeek } from '../schedule/lookup.js';
import { deriveCurrentDays } from './deriveDrafts.js';
import { isUnfinished } from './drafts.js';
import { getWeeks } from './getWeeks.js';
import { includesDate, isTimeOff } from './periods.js';
import { findSessionDate, listNextSessions } from './sessionQueries.js';
import { listDayLimits, sumFinishedMinutes } from './stages/dayLimit.js';
import { listAssignedSessionIds } from './stages/moves.js';

/** The values of maxMinutes that the athlete chooses from. */
const DAY_LIMIT_CHOICES_MIN = [15, 20, 30, 45, 60, 75, 90, 120, 150, 180, 240];

function isWeekAfterRace(plan, week) {
  return Boolean(findWeek(plan, addDays(week.startDate, -1))?.race);
}

function getDayType(state, { date, week, sessions, movedSessions, removedSessions }) {
  const { conflictCode } = getDayAvailability(state.plan, date);
  if (conflictCode === 'outsidePlan') return 'outsidePlan';
  if (conflictCode === 'raceDay') return 'race';
  if (sessions.length > 0) return 'training';
  if (isTimeOff(state, date)) return 'timeOff';
  if (conflictCode === 'restDay' && !isWeekAfterRace(state.plan, week)) return 'rest';
  if (movedSessions.length > 0) return 'moved';
  if (removedSessions.length > 0) return 'removed';
  return isWeekAfterRace(state.plan, week) ? 'postRace' : 'free';
}

/** Returns the sessions, removed or not, that date once held and that are now on another date. */
function listMovedSessions(state, weeks, { date, sessions }, context) {
  return listAssignedSessionIds(state, date).flatMap((sessionId) => {
    if (sessions.some(({ id }) => id === sessionId)) return [];
    const sessionDate = findSessionDate(state, sessionId);
    if (!sessionDate || sessionDate === date) return [];
    const range = createDayRange(sessionDate);
    const isDerived = weeks.some((week) => includesDate(week, sessionDate));
    const sessionWeeks = isDerived ? weeks : getWeeks(state, range, context);
    return ['sessions', 'removedSessions']
      .flatMap((field) => listItemsOnDate(sessionWeeks, field, sessionDate))
      .filter(({ id }) => id === sessionId);
  });
}

/**
 * Returns `{ remainingMin, choicesMin }`: the minutes that the limit of date leaves for unfinished
 * sessions, or null with no limit, and the limits that the athlete can choose.
 */
function describeDayLimit(state, { date, sessions }, context) {
  const limit = listDayLimits(state, createDayRange(date)).at(-1);
  const remainingMin = limit ? Math.max(0, limit.maxMinutes - sumFinishedMinutes(sessions)) : null;
  const unfinishedMin =
    date < context.today ? 0 : sumBy(sessions.filter(isUnfinished), 'durationMin');
  const choicesMin = DAY_LIMIT_CHOICES_MIN.filter((choiceMin) => choiceMin < unfinishedMin);
  return { remainingMin, choicesMin };
}

/** Returns the items on date of a list that each of weeks has under field. */
function listItemsOnDate(weeks, field, date) {
  return [].concat(...weeks.map((week) => week[field])).filter((item) => item.date === date);
}

function createDay(state, weeks, date, context) {
  const day = {
    date,
    week: weeks.find((week) => includesDate(week, date)) ?? null,
    sessions: listItemsOnDate(weeks, 'sessions', date),
    removedSessions: listItemsOnDate(weeks, 'removedSessions', date),
    unplannedLogs: listItemsOnDate(weeks, 'unplannedLogs', date),
  };
  day.movedSessions = listMovedSessions(state, weeks, day, context);
  day.dayType = getDayType(state, day);
  day.limit = describeDayLimit(state, day, context);
  return day;
}

/**
 * Returns `{ date, week, dayType, sessions, removedSessions, movedSessions, unplannedLogs, limit }`.
 * `week` is null outside the plan's dates.
 */
export function getDay(state, { date }, context) {
  return createDay(state, getWeeks(state, createDayRange(date), context), date, context);
}

/** Returns getDay for today, with `weekCount`, `upNext` and the workouts of `yesterday`. */
export function getToday(state, context) {
  deriveCurrentDays(state, context);
  const yesterday = addDays(context.today, -1);
  const weeks = getWeeks(state, { fromDate: yesterday, toDate: context.today }, context);
  return Object.assign(createDay(state, weeks, context.today, context), {
    weekCount: state.plan.weeks.length,
    upNext: listNextSessions(state, weeks, context),
    yesterday: {
      sessions: listItemsOnDate(weeks, 'sessions', yesterday),
      unplannedLogs: listItemsOnDate(weeks, 'unplannedLogs', yesterday),
    },
  });
}
