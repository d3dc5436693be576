// Reads the weeks that getWeeks returns, independently of the planner's own functions.
import groupBy from 'lodash/groupBy.js';

import { addDays } from '../../src/index.js';
import { getTemplate } from '../../src/workouts/catalog.js';
import { createTestContext, START_DATE } from '../support/fixtures.js';

const KEY_PURPOSES = ['tempo', 'threshold', 'speed', 'racePace'];

export const NO_BIKE = { bike: false, trainer: false, gym: false };

/** Returns the date of a day in a plan that starts on START_DATE. dayOffset 0 is Monday. */
export function getPlanDate(weekIndex, dayOffset = 0) {
  return addDays(START_DATE, (weekIndex - 1) * 7 + dayOffset);
}

export function createPlanContext(weekIndex, dayOffset) {
  return createTestContext(getPlanDate(weekIndex, dayOffset));
}

/** Formats the phases of weeks as "3 base, 1 recovery". */
export function formatPhases(weeks) {
  const runs = [];
  for (const { phase } of weeks) {
    if (runs.at(-1)?.phase === phase) runs.at(-1).weekCount += 1;
    else runs.push({ phase, weekCount: 1 });
  }
  return runs.map(({ phase, weekCount }) => `${weekCount} ${phase}`).join(', ');
}

/** Returns a race on the Sunday that ends week weekCount. */
export function createRace(distance, weekCount) {
  return { distance, date: getPlanDate(weekCount, 6) };
}

export function isLoadingWeek({ phase }) {
  return ['base', 'build', 'peak'].includes(phase);
}

export function listSessions(weeks) {
  return weeks.flatMap((week) => week.sessions);
}

export function listFullWeekSessions(week) {
  return week.sessions.filter(({ isLeadIn }) => !isLeadIn);
}

export function listSportSessions(sessions, sports) {
  return sessions.filter(({ sport }) => sports.includes(sport));
}

export function listRidesAndRuns(sessions) {
  return listSportSessions(sessions, ['bike', 'brick', 'run']);
}

export function getLongestMin(sessions, sports) {
  return Math.max(0, ...listSportSessions(sessions, sports).map(({ durationMin }) => durationMin));
}

export function getPurpose(session) {
  return getTemplate(session.templateId).purpose;
}

/** Returns the key sessions of each sport in each run of consecutive loading weeks. */
export function listKeySessionSeries(weeks) {
  const getBlockIndex = ({ weekIndex }) =>
    weeks.slice(0, weekIndex).findLastIndex((week) => !isLoadingWeek(week));
  const sessions = listSportSessions(listSessions(weeks.filter(isLoadingWeek)), [
    'swim',
    'bike',
    'run',
  ]);
  const keySessions = sessions.filter((session) => KEY_PURPOSES.includes(getPurpose(session)));
  return Object.values(
    groupBy(keySessions, (session) => `${session.sport} ${getBlockIndex(session)}`),
  );
}
