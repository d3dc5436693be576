// Profile, race and plan depend on each other, so they are not merged as records. One side is the
// base, the other side's edits are applied to it from today, and the past days are then selected.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import min from 'lodash/min.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import without from 'lodash/without.js';

import { CommandError } from '../errors.js';
import { getLocalDate } from '../localTime.js';
import { extendPlan, getLastRestart } from '../plan/index.js';
import { getLastStatedHours } from '../plan/queries.js';
import { getNextUpdatedAt } from '../records.js';
import { MAX_PAST_THRESHOLD_COUNT, profileSchema } from '../schemas/profile.js';
import { raceSchema } from '../schemas/race.js';
import { applyEdits } from './applyEdits.js';
import { moveCatchUpLogs } from './catchUpLogs.js';
import { extendDayWideAdjustments } from './dayWideAdjustments.js';
import {
  filterFields,
  listChangedFields,
  mergeEntity,
  RESTART_FIELD,
  STATED_HOURS_FIELD,
} from './fields.js';
import { mergeFieldUpdatedAts } from './fieldVersions.js';
import { selectPastDays } from './pastDays.js';
import { copyDays } from './planDays.js';

function hasRaceEdit({ editedFields }) {
  return !isEmpty(filterFields(editedFields, 'race'));
}

/** Returns the day against which a race edit is validated: the day on which it was made. */
function getRaceEditDate(sides, today) {
  const editDates = sides
    .filter(hasRaceEdit)
    .map(({ state }) => getLocalDate(state.race.updatedAt));
  return min([...editDates, today]);
}

function mergePastThresholds(serverProfile, localProfile) {
  const entries = unionBy(serverProfile.pastThresholds, localProfile.pastThresholds, 'raceDate');
  return sortBy(entries, 'raceDate').slice(-MAX_PAST_THRESHOLD_COUNT);
}

/** Returns baseState with the edits of target, and with its days. */
function buildOnBase(baseState, target, context) {
  const state = applyEdits(baseState, target, context);
  // The edits have already been fitted around the base's own sessions of today.
  const days = target.days.filter(
    ({ date, sourcePlan }) => date < context.today || sourcePlan !== baseState.plan,
  );
  return { ...state, plan: copyDays(state.plan, days) };
}

/** Returns the result of buildOnBase for the first of baseStates that accepts the edits. */
function buildOnAnyBase(baseStates, target, context) {
  for (const baseState of baseStates) {
    try {
      return buildOnBase(baseState, target, context);
    } catch (error) {
      // The same merge succeeds once the clock has been corrected.
      if (!(error instanceof CommandError) || error.code === 'dateImplausible') throw error;
    }
  }
  throw new CommandError('editsNotMergeable', 'Both plans refuse the merged profile or race');
}

function listPastRaceDates({ state }, today) {
  const raceWeeks = state.plan.weeks.filter(({ race, endDate }) => race && endDate < today);
  return raceWeeks.map(({ endDate }) => endDate);
}

/** Returns the states of sides in order of preference as the base, which keeps its week numbers. */
function sortBaseStates(sides, followedStates, today) {
  const hasSamePastRaces = isEqual(...sides.map((side) => listPastRaceDates(side, today)));
  return sortBy(sides, [
    ({ state }) => state.plan.startDate,
    // The race holds only the last of several edits, which cannot add or remove an earlier race day.
    (side) => !hasSamePastRaces && !hasRaceEdit(side),
    ({ state }) => !followedStates.includes(state),
    (side) => !hasRaceEdit(side),
    ({ editedFields }) => !editedFields.includes(RESTART_FIELD),
    ({ editedFields }) => isEmpty(editedFields),
  ]).map(({ state }) => state);
}

/** Keeps the fields that only a newer app knows, and the `updatedAt` of a side that is unchanged. */
function finishEntity(schema, { entity, serverEntity, localEntity }, context) {
  const mergedEntity = { ...serverEntity, ...pick(entity, Object.keys(schema.shape)) };
  const isEqualToMerged = (other) =>
    isEqual(omit(other, 'updatedAt'), omit(mergedEntity, 'updatedAt'));
  if (isEqualToMerged(serverEntity)) return serverEntity;
  if (isEqualToMerged(localEntity) && localEntity.updatedAt > serverEntity.updatedAt) {
    return localEntity;
  }
  return { ...mergedEntity, updatedAt: getNextUpdatedAt(serverEntity, context) };
}

/** Returns state with the server's versions, or later ones where it differs from serverCopy. */
function finishMerge(state, { localState, serverCopy }, context) {
  const entities = {
    profile: mergeFieldUpdatedAts(state.profile, [serverCopy.profile, localState.profile]),
    race: state.race,
  };
  const listVersions = (name) => ({
    entity: entities[name],
    serverEntity: serverCopy[name],
    localEntity: localState[name],
  });
  const profile = finishEntity(profileSchema, listVersions('profile'), context);
  const race = finishEntity(raceSchema, listVersions('race'), context);
  const isServerPlan =
    race === serverCopy.race &&
    isEqual(
      omit(state.plan, 'version', 'checkpoint'),
      omit(serverCopy.plan, 'version', 'checkpoint'),
    );
  const version = Math.max(state.plan.version, serverCopy.plan.version + 1);
  return {
    ...state,
    profile,
    race,
    plan: isServerPlan ? serverCopy.plan : { ...state.plan, version },
  };
}

/**
 * Merges serverCopy, `{ profile, race, plan }`, into localState, whose records are already merged.
 * editedFields, localLogIds and localAdjustmentIds are what the server has not confirmed; those
 * fields win. Throws `editsNotMergeable` when both plans refuse the merged fields.
 */
export function mergePlans(
  localState,
  { serverCopy, editedFields, localLogIds, localAdjustmentIds },
  context,
) {
  const serverState = { ...localState, ...serverCopy };
  const serverFields = without(listChangedFields(localState, serverState), ...editedFields);
  const serverSide = { state: extendPlan(serverState, context), editedFields: serverFields };
  const localSide = { state: extendPlan(localState, context), editedFields };
  const sides = [serverSide, localSide];
  const { followedStates, days } = selectPastDays(
    { serverSide, localSide, localLogIds },
    context.today,
  );
  const selectState = (field) => (serverFields.includes(field) ? serverState : localState);
  const target = {
    profile: mergeEntity('profile', { localState, serverState, serverFields }),
    race: mergeEntity('race', { localState, serverState, serverFields }),
    restart: getLastRestart(selectState(RESTART_FIELD)),
    statedHours: getLastStatedHours(selectState(STATED_HOURS_FIELD)),
    pastThresholds: mergePastThresholds(serverState.profile, localState.profile),
    raceEditDate: getRaceEditDate(sides, context.today),
    days,
  };
  const baseStates = sortBaseStates(sides, followedStates, context.today);
  const [localAdjustments, serverAdjustments] = partition(localState.adjustments, ({ id }) =>
    localAdjustmentIds.includes(id),
  );
  const state = [
    { plan: serverSide.state.plan, adjustments: serverAdjustments },
    { plan: localSide.state.plan, adjustments: localAdjustments },
  ].reduce(
    (nextState, side) => extendDayWideAdjustments(nextState, side, context),
    buildOnAnyBase(baseStates, target, context),
  );
  const plans = sides.map((side) => side.state.plan);
  return finishMerge(moveCatchUpLogs(state, plans, context), { localState, serverCopy }, context);
}
