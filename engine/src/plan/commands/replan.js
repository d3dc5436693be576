// Regenerates the part of a plan that an edit may change. Past weeks are never touched.
import isMatch from 'lodash/isMatch.js';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';

import { getFullWeekStartDate, getNearestWeek, getSchedulePeriod } from '../../schedule/lookup.js';
import { raceInputSchema } from '../../schemas/race.js';
import { appendNextWeeks, replanLastWeek, updatePlan } from '../generateWeeks.js';
import { countWeeksBetween } from '../outline/calendar.js';
import { getRaceWeekOutline, getWeekOutline } from '../outline/outline.js';
import { countBlockWeeks } from '../outline/phases.js';
import { getPreparationStartIndex } from '../outline/postRace.js';
import { isRaceAhead } from '../outline/raceDate.js';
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
 * Returns `{ state, raceOutline }` with race in place of state.race. state.plan ends with the
 * current week. raceOutline is defined when that week must end with the race.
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
  return {
    state: { ...state, race, plan: { ...plan, preparationStartIndex } },
    raceOutline: isRaceWeek ? getRaceWeekOutline(week, race) : undefined,
  };
}

/**
 * Returns baseState with the profile and race of edit, and the weeks that they call for on today.
 * addedSessions are logged sessions that baseState lacks; they stay in the current week.
 */
export function replan(baseState, edit, { today, addedSessions }) {
  const { plan } = baseState;
  const week = getNearestWeek(plan, today);
  const fromDate = max([today, plan.startDate]);
  const shortenedState = updatePlan(
    { ...baseState, profile: edit.profile },
    { weeks: plan.weeks.slice(0, week.index) },
  );
  const { state: raceState, raceOutline } = isSameRace(baseState.race, edit.race)
    ? { state: { ...shortenedState, race: edit.race } }
    : replaceRace(shortenedState, edit.race, today);

  const outline = raceOutline ?? getWeekOutline(raceState.plan.weeks.at(-1));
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
    addedSessions.length > 0 ||
    changesSwimPace(baseState, edit) ||
    !isSameSchedule(getSchedulePeriod(plan, fromDate), getSchedulePeriod(state.plan, fromDate));
  const fullWeekStartDate = getFullWeekStartDate(outline);
  if (changesToday || raceOutline) {
    state = replanLastWeek(state, startsToday ? applyStatedStart(outline, start, edit) : outline, {
      today,
      // The lead-in of a week that becomes race week keeps its sessions.
      fromDate: changesToday ? fromDate : max([fromDate, fullWeekStartDate]),
      // A week that is extended to the race takes the next week's logged sessions.
      addedSessions: [
        ...addedSessions,
        ...((raceOutline && plan.weeks[week.index]?.sessions) ?? []),
      ],
    });
  }
  // The totals of a week that is partly past are not those of start, so the next week has it too.
  const isStartComplete = startsToday && fromDate <= fullWeekStartDate;
  return appendNextWeeks(state, today, {
    replacedWeeks: plan.weeks.slice(week.index),
    start: isStartComplete ? {} : start,
  });
}
