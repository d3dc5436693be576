// Reverses all of today's edits of the race, schedule, hours and lengths. Thresholds stay.
import pick from 'lodash/pick.js';

import { CommandError } from '../../errors.js';
import { scheduleSchema, START_FIELDS_BY_PROFILE_FIELD } from '../../schemas/plan.js';
import { restoreCheckpoint } from './checkpoint.js';
import { editPlan, getOpenEdit } from './editPlan.js';
import { changesPlanInput } from './replan.js';
import { updateEntity } from './updateEntity.js';

const PROFILE_FIELDS = Object.keys({ ...scheduleSchema.shape, ...START_FIELDS_BY_PROFILE_FIELD });

export function canUndoPlanEdits(state, { today }) {
  return changesPlanInput(restoreCheckpoint(state, today), getOpenEdit(state, today));
}

export function undoPlanEdits(state, _input, context) {
  if (!canUndoPlanEdits(state, context)) {
    throw new CommandError('editsNotUndoable', `The plan was not edited on ${context.today}`);
  }
  const { checkpoint } = state.plan;
  const changes = {
    profile: updateEntity(state.profile, pick(checkpoint.profile, PROFILE_FIELDS), context),
    race: updateEntity(state.race, checkpoint.race, context),
    statedFields: [],
    isRestart: false,
  };
  return editPlan(state, changes, context);
}
