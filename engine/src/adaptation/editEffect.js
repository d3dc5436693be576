// Compares the state before a plan edit with its result, for the athlete to confirm.
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { isLoadingWeek } from '../plan/outline/phases.js';
import { isRaceAhead } from '../plan/outline/raceDate.js';
import { getWeekPosition } from '../plan/queries.js';
import { listUnmatchedSessions } from '../plan/week/removedSessions.js';
import { getWeeks } from './getWeeks.js';

function summarizeWeeks(state, weeks, { today }) {
  const [, nextWeek] = weeks;
  const laterWeeks = nextWeek ? weeks.slice(1) : weeks;
  return {
    ...getWeekPosition(state, today),
    nextWeekMin: nextWeek?.fullWeekDurationMin ?? null,
    isNextWeekEasy: Boolean(nextWeek) && !isLoadingWeek(nextWeek),
    peakMin: max(laterWeeks.map((week) => week.fullWeekDurationMin)) ?? null,
  };
}

/** Returns, by id, the sessions of plan's weeks that otherPlan does not share. */
function getUnsharedSessions(plan, otherPlan) {
  const weeks = plan.weeks.filter((week, weekOffset) => week !== otherPlan.weeks[weekOffset]);
  return keyBy(
    weeks.flatMap((week) => week.sessions),
    'id',
  );
}

function findFirstChangedDate(previousPlan, plan) {
  const previousSessions = getUnsharedSessions(previousPlan, plan);
  const sessions = getUnsharedSessions(plan, previousPlan);
  const changedSessions = Object.values({ ...previousSessions, ...sessions }).filter(
    ({ id }) => !isEqual(previousSessions[id], sessions[id]),
  );
  return min(changedSessions.map((session) => session.date)) ?? null;
}

function listUpcomingSessions(weeks, { today }) {
  return weeks.flatMap((week) => week.sessions).filter(({ date, log }) => date >= today && !log);
}

/** Returns the sessions up to endDate that the athlete would have done and now has no equivalent of. */
function listLostSessions(previousSessions, sessions, endDate) {
  const isDue = ({ date, status }) => date <= endDate && status !== 'skipped';
  const [previousDue, due] = [previousSessions.filter(isDue), sessions.filter(isDue)];
  return due.length < previousDue.length ? listUnmatchedSessions(previousDue, due) : [];
}

/** An adjustment is not lost when its day still has one of its type. */
function listLostAdjustments(previousSessions, sessions) {
  const listAdjustments = (listedSessions) =>
    listedSessions.flatMap((session) => session.adjustments.map(({ type }) => ({ type, session })));
  return differenceBy(
    listAdjustments(previousSessions),
    listAdjustments(sessions),
    ({ type, session }) => `${type}:${session.date}`,
  );
}

function findReplacedRace(previousState, { race, plan }, { today }) {
  const previousRace = previousState.race;
  if (previousRace === race || !isRaceAhead(previousRace, today)) return null;
  const isRaced = plan.weeks.some((week) => week.race && week.endDate === today);
  return previousRace.date === today && isRaced ? null : previousRace;
}

/**
 * Returns the effect of the edit from previousState to state, as the athlete sees both:
 * - `before` and `after`: `{ index, weekCount, nextWeekMin, isNextWeekEasy, peakMin }`;
 * - `firstChangedDate`, or null when no baseline session differs;
 * - `lostSessions` of the current week, and `lostAdjustments`, each `{ type, session }`;
 * - `replacedRace`: the upcoming race that the plan no longer has, or null.
 */
export function getEditEffect(previousState, state, context) {
  const range = { fromDate: context.today };
  const previousWeeks = getWeeks(previousState, range, context);
  const weeks = getWeeks(state, range, context);
  const previousSessions = listUpcomingSessions(previousWeeks, context);
  const sessions = listUpcomingSessions(weeks, context);
  return {
    before: summarizeWeeks(previousState, previousWeeks, context),
    after: summarizeWeeks(state, weeks, context),
    firstChangedDate: findFirstChangedDate(previousState.plan, state.plan),
    lostSessions: listLostSessions(previousSessions, sessions, previousWeeks[0]?.endDate),
    lostAdjustments: listLostAdjustments(previousSessions, sessions),
    replacedRace: findReplacedRace(previousState, state, context),
  };
}
