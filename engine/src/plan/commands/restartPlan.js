// Restarts the plan from what the athlete trains now. Week indexes and phases stay as they are.
import pick from 'lodash/pick.js';
import * as z from 'zod';

import { CommandError, parseInput } from '../../errors.js';
import { omitAbsentFields } from '../../records.js';
import { START_FIELDS_BY_PROFILE_FIELD } from '../../schemas/plan.js';
import { findOpenCheckpoint } from './checkpoint.js';
import { editPlan } from './editPlan.js';
import { applyProfileInput } from './updateProfile.js';

const RESTART_FIELDS = [...Object.keys(START_FIELDS_BY_PROFILE_FIELD), 'sessionsPerWeek'];

const inputSchema = z.looseObject({ currentWeeklyHours: z.number() });

/**
 * Regenerates the sessions from today for input: `{ currentWeeklyHours, sessionsPerWeek?,
 * longestSwimM?, longestRideMin?, longestRunMin? }`. A field that is null or absent is not restated.
 */
export function restartPlan(state, input, context) {
  const fields = omitAbsentFields(pick(parseInput(inputSchema, input), RESTART_FIELDS));
  const changes = {
    profile: applyProfileInput(state, fields, context),
    statedFields: Object.keys(fields).filter((field) => field in START_FIELDS_BY_PROFILE_FIELD),
    isRestart: true,
  };
  return editPlan(state, changes, context);
}

export function canUndoRestart({ plan }, { today }) {
  return findOpenCheckpoint(plan, today)?.isRestart ?? false;
}

/** Returns the changes for editPlan that reverse today's restart, or undefined without one. */
export function getRestartReversal(state, context) {
  if (!canUndoRestart(state, context)) return undefined;
  const fields = pick(state.plan.checkpoint.profile, RESTART_FIELDS);
  return { profile: applyProfileInput(state, fields, context), statedFields: [], isRestart: false };
}

/** Reverses the restart of today. The day's other edits stay. */
export function undoRestart(state, _input, context) {
  const changes = getRestartReversal(state, context);
  if (changes) return editPlan(state, changes, context);
  throw new CommandError('replanNotUndoable', `The plan was not restarted on ${context.today}`);
}
