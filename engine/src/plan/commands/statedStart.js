// Converts the hours and lengths that an edit states into the start fields of a week.
import omit from 'lodash/omit.js';

import { clampNumber } from '../../clampNumber.js';
import { addDays } from '../../dates.js';
import { omitAbsentFields } from '../../records.js';
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { getNearestWeek } from '../../schedule/lookup.js';
import { LIMITS } from '../../schemas/fields.js';
import { START_FIELDS_BY_PROFILE_FIELD, WEEK_START_FIELDS } from '../../schemas/plan.js';
import { getLongestLogged } from '../outline/loggedTraining.js';
import { getProfileStart, getStartingHours } from '../outline/goal.js';
import { addStart } from '../outline/outline.js';
import { isLoadingWeek } from '../outline/phases.js';
import { isRaceAhead } from '../outline/raceDate.js';
import { getPlanWeeklyHours, listWeekVolumes } from '../queries.js';

const SPORTS_BY_FIELD = { longestSwimM: 'swim', longestRideMin: 'bike', longestRunMin: 'run' };

/** Returns the keys of START_FIELDS_BY_PROFILE_FIELD that edit states or changes in profile. */
export function listStatedFields(profile, edit) {
  return Object.keys(START_FIELDS_BY_PROFILE_FIELD).filter(
    (field) =>
      edit.statedFields.includes(field) ||
      (profile[field] ?? null) !== (edit.profile[field] ?? null),
  );
}

/** Returns by how much planHours exceed the hours from which the goal's peak is measured. */
function getRisenHours({ plan }, planHours, today) {
  const { startingHours, risenHours = 0 } = plan.weeks
    .slice(0, getNearestWeek(plan, today).index + 1)
    .findLast((week) => week.startingHours);
  return clampNumber(planHours - startingHours + risenHours, 0, LIMITS.currentWeeklyHours.max);
}

/** Raised hours start no lower than the next loading week would have been, and rise at the limit. */
function getRaisedHoursStart(baseState, statedHours, planHours, today) {
  const nextWeek = listWeekVolumes(baseState, { today }).slice(1).find(isLoadingWeek);
  const startingHours = clampNumber(
    (nextWeek?.durationMin ?? 0) / 60,
    statedHours,
    LIMITS.startingHours.max,
  );
  const risenHours = getRisenHours(baseState, planHours + startingHours - statedHours, today);
  return { startingHours, risenHours, regainHours: startingHours };
}

/** With risenHours, the peak moves by as much as the hours. A restart with no race rises in full. */
function getHoursStart(baseState, edit, today) {
  const startingHours = getStartingHours(edit);
  const planHours = getPlanWeeklyHours(baseState, { today });
  if (edit.isRestart && !isRaceAhead(edit.race, today)) return { startingHours };
  if (!edit.isRestart && startingHours > planHours) {
    return getRaisedHoursStart(baseState, startingHours, planHours, today);
  }
  return { startingHours, risenHours: getRisenHours(baseState, planHours, today) };
}

/**
 * A raised length that the last 30 days' logs have passed does not restart its sport. It only ends a
 * beginner's workouts, at the logged length.
 */
function getStartingLength(baseState, edit, field, today) {
  const length = edit.profile[field];
  const previousLength = baseState.profile[field] ?? Infinity;
  if (edit.isRestart || length <= previousLength) return length;
  const range = { fromDate: addDays(today, -GROWTH_DAY_COUNT), toDate: today };
  const loggedLength = Math.min(getLongestLogged(baseState, range)[field], LIMITS[field].max);
  if (length > loggedLength) return length;
  return previousLength < BEGINNER_LIMITS[SPORTS_BY_FIELD[field]] ? loggedLength : null;
}

/** Returns the WEEK_START_FIELDS that edit states, with `restartDate` for a restart. */
export function getStatedStart(baseState, edit, today) {
  const starts = listStatedFields(baseState.profile, edit).map((field) =>
    field === 'currentWeeklyHours'
      ? getHoursStart(baseState, edit, today)
      : {
          [START_FIELDS_BY_PROFILE_FIELD[field]]: getStartingLength(baseState, edit, field, today),
        },
  );
  return omitAbsentFields(Object.assign({ restartDate: edit.isRestart ? today : null }, ...starts));
}

/** Returns the outline of the current week with start. Week 1 starts as a new plan does. */
export function applyStatedStart(outline, start, edit) {
  if (outline.index > 1 || edit.isRestart) return addStart(outline, start);
  return { ...omit(outline, WEEK_START_FIELDS), ...getProfileStart(edit) };
}
