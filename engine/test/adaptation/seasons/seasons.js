// Seeded seasons for the properties, and what the properties read from them.
import * as fc from 'fast-check';
import max from 'lodash/max.js';

import { addDays, countDaysBetween, TRIATHLON_SPORTS } from '../../../src/index.js';
import { listResolvedLogs } from '../../../src/logs/resolvedLogs.js';
import { MAX_DATE, MIN_DATE } from '../../../src/ranges.js';
import { getSchedulePeriod } from '../../../src/schedule/lookup.js';
import { getWorkout } from '../../../src/workouts/workoutCache.js';
import {
  createStateFromInput,
  planInputArbitrary,
  PROPERTY_SEED,
} from '../../support/arbitraries.js';
import { disruptedAthleteArbitrary, simulateSeason } from '../../support/seasonSimulator.js';
import { getPlannedMinBySport } from '../../support/plannedMinutes.js';

const MAX_DAY_COUNT = 24 * 7;

/** Returns count new states, with random goals, abilities and calendars. */
export function sampleStates(count) {
  const inputs = fc.sample(fc.noBias(planInputArbitrary), { seed: PROPERTY_SEED, numRuns: count });
  return inputs.map(createStateFromInput);
}

export function sampleAthletes(count) {
  return fc.sample(disruptedAthleteArbitrary, { seed: PROPERTY_SEED, numRuns: count });
}

/** Returns the first 24 weeks of count seasons, each with its own plan and disruptions. */
export function sampleDisruptedSeasons(count) {
  const athletes = sampleAthletes(count);
  return sampleStates(count).map((state, index) =>
    simulateSeason(state, athletes[index], MAX_DAY_COUNT),
  );
}

export function hasReasonCode(session, ...codes) {
  return session.reasons.some(({ code }) => codes.includes(code));
}

/** Returns `{ date, actualMin, countedMin, level }` for each log with minutes in sport. */
function listDone(logs, sport) {
  return logs
    .filter((log) => log.durationMinBySport[sport])
    .map(({ date, snapshot, rough, feel, durationMinBySport: { [sport]: actualMin } }) => {
      const plannedMin = getPlannedMinBySport(snapshot)[sport];
      const isTooHard = (rough || feel === 5) && !getWorkout(snapshot).testSport;
      const fullMin =
        10 * actualMin >= 9 * plannedMin ? Math.max(actualMin, plannedMin) : actualMin;
      return {
        date,
        actualMin,
        countedMin: isTooHard ? 0.8 * actualMin : fullMin,
        level: snapshot.level,
      };
    });
}

/** Returns the dates of the baseline's sessions in sport, with those that equipment replaces. */
function listPlannedDates({ plan }, sport) {
  const isPlanned = (session) =>
    session.sport === 'dryland'
      ? sport === 'swim' && !getSchedulePeriod(plan, session.date).equipment.pool
      : session.id.endsWith(sport) || (session.sport === 'brick' && sport === 'run');
  return plan.weeks.flatMap((week) => week.sessions.filter(isPlanned).map(({ date }) => date));
}

/** Returns `{ startDate, returnDate, dayCount, sessionCount }` of each absence up to date. */
function listAbsences(plannedDates, done, date) {
  const returnDates = [...done.map((entry) => entry.date), date];
  return returnDates.flatMap((returnDate, index) => {
    const startDate = plannedDates.find(
      (plannedDate) => plannedDate > (returnDates[index - 1] ?? ''),
    );
    return startDate < returnDate
      ? {
          startDate,
          returnDate,
          dayCount: countDaysBetween(startDate, returnDate),
          sessionCount: plannedDates.filter((other) => other >= startDate && other < returnDate)
            .length,
        }
      : [];
  });
}

/**
 * Returns one item for each sport of each session that Today showed in season: `{ label, date, sport,
 * session, durationMin, done, absences, season }`. `done` and `absences` are those before it.
 */
export function listShownParts(season, seasonIndex) {
  const logs = listResolvedLogs(season.state, { fromDate: MIN_DATE, toDate: MAX_DATE });
  const sessions = season.days.flatMap((day) => day.sessions);
  return TRIATHLON_SPORTS.flatMap((sport) => {
    const allDone = listDone(logs, sport);
    const plannedDates = listPlannedDates(season.state, sport);
    return sessions.flatMap((session) => {
      const { id, date, prescription } = session;
      const durationMin = getPlannedMinBySport(prescription)[sport];
      if (!durationMin) return [];
      const done = allDone.filter((entry) => entry.date < date);
      const absences = listAbsences(plannedDates, done, date);
      const label = `season ${seasonIndex}, ${id}, ${durationMin} min of ${sport}`;
      return { label, date, sport, session, durationMin, done, absences, season };
    });
  });
}

/** Returns the greatest value of field in `done` in the dayCount days before date, or 0. */
export function getRecentMax(done, field, date, dayCount = 30) {
  const fromDate = addDays(date, -dayCount);
  const entries = done.filter((entry) => entry.date >= fromDate && entry.date < date);
  return max(entries.map((entry) => entry[field])) ?? 0;
}

/** Tells whether the training that is assumed before the plan is over dayCount days before date. */
export function isAfterAssumedTraining({ state }, date, dayCount = 30) {
  return countDaysBetween(state.plan.startDate, date) >= dayCount;
}

/** Tells whether season has an injury of sport on date. */
export function isInjured({ events }, sport, date) {
  return events.some(
    ({ type, period, sport: injuredSport }) =>
      type === 'injury' &&
      injuredSport === sport &&
      period.startDate <= date &&
      date <= period.endDate,
  );
}
