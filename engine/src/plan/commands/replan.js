// Regenerates the part of a plan that an edit may change. Past weeks are never touched.
import isMatch from 'lodash/isMatch.js';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';

import {
  getFullWeekStartDate,
  getNearestWeek,
  getSchedulePeriod,
  listFullWeekSessions,
} from '../../schedule/lookup.js';
import { raceInputSchema } from '../../schemas/race.js';
import { appendNextWeeks, createKeptPredicate, updatePlan } from '../generateWeeks.js';
import { countWeeksBetween } from '../outline/calendar.js';
import {
  getRaceWeekOutline,
  getStart,
  getWeekOutline,
  outlineNextWeeks,
} from '../outline/outline.js';
import { countBlockWeeks } from '../outline/phases.js';
import { getPreparationStartIndex } from '../outline/postRace.js';
import { isRaceAhead } from '../outline/raceDate.js';
import { replanLastWeek } from './replanLastWeek.js';
import { editSchedulePeriods, isSameSchedule } from './schedulePeriods.js';
import { applyStatedStart, getStatedStart, listStatedFields } from './statedStart.js';

export function isSameRace(first, second) {
  return isMatch(first, raceInputSchema.parse(second));
}

/** Tells whether edit changes state's race, schedule, hours or lengths. */
export function changesPlanInput(state, edit) {
  return (
    !isSameRace(state.race, edit.race) ||
    !isSameSchedule(state.profile, edit.profile) ||
    listStatedFields(state.profile, edit).length > 0
  );
}

/** Swim distances are sized for the CSS. The other thresholds only change targets. */
function changesSwimPace(state, edit) {
  return state.profile.cssSecPer100m !== edit.profile.cssSecPer100m;
}

export function affectsPlan(state, edit) {
  return changesPlanInput(state, edit) || changesSwimPace(state, edit);
}

function getEditedPreparationStartIndex(plan, { isRaceMoved, hasRace }) {
  // A moved race keeps its preparation, and fitness blocks continue.
  if (isRaceMoved === hasRace) return plan.preparationStartIndex;
  // Fitness blocks count the loading weeks just done, so that their recovery week is not delayed.
  return plan.weeks.length + 1 - (hasRace ? 0 : countBlockWeeks(plan.weeks));
}

/**
 * Returns a new outline for the last week of state, whose race has moved to a later week, when no
 * session after its lead-in is past or logged. Otherwise returns undefined.
 */
function findUntaperedOutline(state, today) {
  const { weeks } = state.plan;
  const week = weeks.at(-1);
  const taperDate = getFullWeekStartDate(week);
  const isKept = createKeptPredicate(state, { today, fromDate: today });
  const hasTaperBegun = today > taperDate || listFullWeekSessions(week).some(isKept);
  if (week.startDate === taperDate || hasTaperBegun) return undefined;
  const [outline] = outlineNextWeeks(updatePlan(state, { weeks: weeks.slice(0, -1) }), today);
  return { ...outline, ...getStart(week) };
}

/**
 * Returns `{ state, newOutline }` with race in place of state.race. state.plan ends with the
 * current week. newOutline is defined when race changes that week's dates or phase.
 */
function replaceRace(state, race, today) {
  const week = state.plan.weeks.at(-1);
  const hasRace = isRaceAhead(race, today);
  const isRaceWeek = hasRace && countWeeksBetween(week.endDate, race.date) <= 0;
  // A race on today counts as raced, unless the new date is so near that it is a correction.
  const isRaceMoved = state.race.date > today || (state.race.date === today && isRaceWeek);
  const weeks = [
    ...state.plan.weeks.slice(0, -1),
    isRaceMoved && week.race ? omit(week, 'race') : week,
  ];
  const plan = { ...state.plan, weeks };
  const preparationStartIndex = getPreparationStartIndex({
    weeks,
    preparationStartIndex: getEditedPreparationStartIndex(plan, { isRaceMoved, hasRace }),
  });
  const raceState = { ...state, race, plan: { ...plan, preparationStartIndex } };
  if (isRaceWeek) return { state: raceState, newOutline: getRaceWeekOutline(week, race) };
  const isPostponed = isRaceMoved && hasRace && week.race;
  return {
    state: raceState,
    newOutline: isPostponed ? findUntaperedOutline(raceState, today) : undefined,
  };
}

/**
 * Returns baseState with the profile and race of edit, and the weeks that they call for on today.
 * loggedSessions stay in the current week; with hasAddedSession, baseState lacks one of them.
 */
export function replanWeeks(baseState, edit, { today, loggedSessions, hasAddedSession }) {
  const { plan } = baseState;
  const week = getNearestWeek(plan, today);
  const fromDate = max([today, plan.startDate]);
  const shortenedState = updatePlan(
    { ...baseState, profile: edit.profile },
    { weeks: plan.weeks.slice(0, week.index) },
  );
  const { state: raceState, newOutline } = isSameRace(baseState.race, edit.race)
    ? { state: { ...shortenedState, race: edit.race } }
    : replaceRace(shortenedState, edit.race, today);

  const outline = newOutline ?? getWeekOutline(raceState.plan.weeks.at(-1));
  const appliesToday = edit.isRestart || !edit.hasLogs;
  const schedulePeriods = editSchedulePeriods(plan, edit.profile, {
    fromDate,
    weekEndDate: outline.endDate,
    appliesToday,
  });
  let state = updatePlan(raceState, { schedulePeriods });

  const start = getStatedStart(baseState, edit, fromDate);
  const startsToday = appliesToday && listStatedFields(baseState.profile, edit).length > 0;
  const changesToday =
    startsToday ||
    hasAddedSession ||
    changesSwimPace(baseState, edit) ||
    !isSameSchedule(getSchedulePeriod(plan, fromDate), getSchedulePeriod(state.plan, fromDate));
  const fullWeekStartDate = getFullWeekStartDate(outline);
  if (changesToday || newOutline) {
    state = replanLastWeek(state, startsToday ? applyStatedStart(outline, start, edit) : outline, {
      today,
      // The lead-in of a week that becomes race week keeps its sessions.
      fromDate: changesToday ? fromDate : max([fromDate, fullWeekStartDate]),
      // A week that is extended to the race takes the next week's logged sessions.
      addedSessions: (newOutline && plan.weeks[week.index]?.sessions) ?? [],
      loggedSessions,
    });
  }
  // The totals of a week that is partly past are not those of start, so the next week has it too.
  const isStartComplete = startsToday && fromDate <= fullWeekStartDate;
  return appendNextWeeks(state, today, {
    replacedWeeks: plan.weeks.slice(week.index),
    start: isStartComplete ? {} : start,
  });
}
