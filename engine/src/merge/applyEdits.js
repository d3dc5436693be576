import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import {
  extendPlan,
  getLastRestart,
  restartPlan,
  undoRestart,
  updateProfile,
  updateRace,
} from '../plan/index.js';
import { getLastStatedHours } from '../plan/queries.js';
import { listChangedFields } from './fields.js';

/** Returns entities, `{ profile }` or `{ race }`, with only the fields that differ from state's. */
function pickChangedFields(state, entities) {
  return pick(entities, listChangedFields(state, { ...state, ...entities }));
}

function applyRace(state, { race, raceEditDate }, context) {
  const input = pickChangedFields(state, { race }).race;
  if (!input) return state;
  // The edited race may have passed since raceEditDate.
  return extendPlan(updateRace(state, input, { ...context, editDate: raceEditDate }), context);
}

function applyRestart(state, { restart }, context) {
  const lastRestart = getLastRestart(state);
  if (lastRestart?.date === restart?.date) return state;
  const isUndone = !restart || restart.date < lastRestart?.date;
  return isUndone ? undoRestart(state, {}, context) : restartPlan(state, restart.input, context);
}

function applyProfile(state, { profile }, context) {
  const input = pickChangedFields(state, { profile }).profile;
  return input ? updateProfile(state, input, context) : state;
}

function applyStatedHours(state, { statedHours, profile }, context) {
  const lastStatedHours = getLastStatedHours(state);
  const isApplied =
    isEqual(statedHours, lastStatedHours) || statedHours?.index < lastStatedHours?.index;
  if (!statedHours || isApplied) return state;
  return updateProfile(state, { planWeeklyHours: profile.currentWeeklyHours }, context);
}

// updateProfile dates a threshold at the merge, but it counts from when it was entered.
function applyThresholdDates(state, { profile: { thresholdEntries }, pastThresholds }) {
  const profile = { ...omit(state.profile, 'pastThresholds'), thresholdEntries };
  return { ...state, profile: isEmpty(pastThresholds) ? profile : { ...profile, pastThresholds } };
}

/**
 * Runs the plan commands that give baseState the values of target:
 * `{ profile, race, restart, statedHours, pastThresholds, raceEditDate }`.
 */
export function applyEdits(baseState, target, context) {
  const steps = [applyRace, applyRestart, applyProfile, applyStatedHours, applyThresholdDates];
  return steps.reduce((state, applyStep) => applyStep(state, target, context), baseState);
}
