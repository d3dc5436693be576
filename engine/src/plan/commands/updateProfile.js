import union from 'lodash/union.js';
import without from 'lodash/without.js';

import { parseInput } from '../../errors.js';
import { profileInputSchema } from '../../schemas/profile.js';
import { THRESHOLD_FIELDS } from '../../zones/thresholdFields.js';
import { getPlanWeeklyHours } from '../queries.js';
import { restoreCheckpoint } from './checkpoint.js';
import { editPlan, getOpenEdit } from './editPlan.js';
import { keepPastThresholds } from './pastThresholds.js';
import { affectsPlan } from './replan.js';
import { mergeInput, updateEntity } from './updateEntity.js';

function getThresholdEntries(profile, input, { today, now }) {
  const entries = Object.entries(THRESHOLD_FIELDS)
    .filter(([, field]) => input?.[field] !== undefined)
    .map(([sport]) => [sport, { date: today, enteredAt: now }]);
  return { ...profile.thresholdEntries, ...Object.fromEntries(entries) };
}

/** Returns state.profile with the fields of input, or throws `invalidInput`. */
export function applyProfileInput(state, input, context) {
  const { profile } = state;
  const fields = parseInput(profileInputSchema, mergeInput(profile, input));
  const thresholdEntries = getThresholdEntries(profile, input, context);
  const changedFields = keepPastThresholds(state, { ...fields, thresholdEntries }, context);
  return updateEntity(profile, changedFields, context);
}

/** The plan's hours before today's edits, or with only the other ones, reverse an edit of the hours. */
function editPlanWeeklyHours(state, input, context) {
  const { statedFields, isRestart } = getOpenEdit(state, context.today);
  const editHours = (currentWeeklyHours, editedFields) => {
    const profile = applyProfileInput(state, { ...input, currentWeeklyHours }, context);
    return editPlan(state, { profile, statedFields: editedFields }, context);
  };
  if (!isRestart) {
    const baseState = restoreCheckpoint(state, context.today);
    const { currentWeeklyHours } = baseState.profile;
    const reversedState = editHours(
      currentWeeklyHours,
      without(statedFields, 'currentWeeklyHours'),
    );
    const hasInputHours = (other) =>
      Math.abs(input.planWeeklyHours - getPlanWeeklyHours(other, context)) * 60 < 1;
    if ([baseState, reversedState].some(hasInputHours)) return reversedState;
  }
  return editHours(input.planWeeklyHours, union(statedFields, ['currentWeeklyHours']));
}

/**
 * Changes the profile fields in input, and replans as far as they call for. `planWeeklyHours` edits
 * the result of getPlanWeeklyHours: unlike currentWeeklyHours, it applies when the profile already
 * has that value.
 */
export function updateProfile(state, input, context) {
  if (input?.planWeeklyHours !== undefined) return editPlanWeeklyHours(state, input, context);
  const profile = applyProfileInput(state, input, context);
  if (profile === state.profile) return state;
  const isPlanEdit = affectsPlan(state, { profile, race: state.race, statedFields: [] });
  return isPlanEdit ? editPlan(state, { profile }, context) : { ...state, profile };
}
