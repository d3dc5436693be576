// plan.checkpoint holds what the edits of one day replaced: the profile and race fields, and the
// weeks from that day's on. Each edit of that day starts from it, so a reversal is exact.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import { profileInputSchema } from '../../schemas/profile.js';
import { raceInputSchema } from '../../schemas/race.js';
import { getNearestWeek } from '../../schedule/lookup.js';

const PLAN_FIELDS = ['preparationStartIndex', 'schedulePeriods'];

/** Returns the checkpoint of the edits on today, or on a later date of a clock that was ahead. */
export function findOpenCheckpoint({ checkpoint }, today) {
  return checkpoint?.date >= today ? checkpoint : undefined;
}

/** Returns the fields of a checkpoint from which restoreCheckpoint gives state again. */
export function createCheckpoint({ profile, race, plan }, today) {
  return {
    date: today,
    profile: profileInputSchema.parse(profile),
    race: raceInputSchema.parse(race),
    ...pick(plan, PLAN_FIELDS),
    weeks: plan.weeks.slice(getNearestWeek(plan, today).index - 1),
  };
}

/** Returns state as it was before the edits of today, without a checkpoint. Records are unchanged. */
export function restoreCheckpoint(state, today) {
  const checkpoint = findOpenCheckpoint(state.plan, today);
  const plan = omit(state.plan, 'checkpoint');
  if (!checkpoint) return { ...state, plan };
  const weeks = [...plan.weeks.slice(0, checkpoint.weeks[0].index - 1), ...checkpoint.weeks];
  return {
    ...state,
    profile: { ...state.profile, ...checkpoint.profile },
    race: { ...state.race, ...checkpoint.race },
    plan: { ...plan, ...pick(checkpoint, PLAN_FIELDS), weeks },
  };
}
