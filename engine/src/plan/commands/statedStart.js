// Converts the hours and lengths that an edit states into the start fields of a week.
import clamp from 'lodash/clamp.js';
import omit from 'lodash/omit.js';

import { addDays } from '../../dates.js';
import { omitAbsentFields } from '../../records.js';
import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { LIMITS } from '../../schemas/fields.js';
import { START_FIELDS_BY_PROFILE_FIELD, WEEK_START_FIELDS } from '../../schemas/plan.js';
import { getLongestLogged } from '../outline/loggedTraining.js';
import { getProfileStart, getStartingHours } from '../outline/goal.js';
import { addStart } from '../outline/outline.js';
import { getPlanWeeklyHours } from '../queries.js';

/** Returns the keys of START_FIELDS_BY_PROFILE_FIELD that edit states or changes in profile. */
export function listStatedFields(profile, edit) {
  return Object.keys(START_FIELDS_BY_PROFILE_FIELD).filter(
    (field) =>
      edit.statedFields.includes(field) ||
      (profile[field] ?? null) !== (edit.profile[field] ?? null),
  );
}

function getHoursStart(baseState, edit, today) {
  const startingHours = getStartingHours(edit);
  const isRise = !edit.isRestart && startingHours > getPlanWeeklyHours(baseState, { today });
  return isRise ? { startingHours, regainHours: startingHours } : { startingHours };
}

/** A length that is raised never restarts its sport below what was logged in the last 30 days. */
function getLengthStart(baseState, edit, field, today) {
  const length = edit.profile[field];
  const isRaised = !edit.isRestart && length > (baseState.profile[field] ?? Infinity);
  const range = { fromDate: addDays(today, -GROWTH_DAY_COUNT), toDate: today };
  return {
    [START_FIELDS_BY_PROFILE_FIELD[field]]: isRaised
      ? clamp(getLongestLogged(baseState, range)[field], length, LIMITS[field].max)
      : length,
  };
}

/** Returns the WEEK_START_FIELDS that edit states, with `restartDate` for a restart. */
export function getStatedStart(baseState, edit, today) {
  const starts = listStatedFields(baseState.profile, edit).map((field) =>
    field === 'currentWeeklyHours'
      ? getHoursStart(baseState, edit, today)
      : getLengthStart(baseState, edit, field, today),
  );
  return omitAbsentFields(Object.assign({ restartDate: edit.isRestart ? today : null }, ...starts));
}

/** Returns the outline of the current week with start. Week 1 starts as a new plan does. */
export function applyStatedStart(outline, start, edit) {
  if (outline.index > 1 || edit.isRestart) return addStart(outline, start);
  return { ...omit(outline, WEEK_START_FIELDS), ...getProfileStart(edit) };
}
