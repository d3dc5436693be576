// Stage: fits the exercises of each session to the athlete's level, band, injuries and swaps.
import isEqual from 'lodash/isEqual.js';

import { groupToMap } from '../../groupToMap.js';
import { compareByCreatedAt, listPeriodAdjustments, omitAbsentFields } from '../../records.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { getMobilityIndex } from '../../workouts/builders/mobilitySteps.js';
import { listExerciseSteps } from '../../workouts/equipmentNeeds.js';
import {
  getPlannedExerciseLevel,
  isMovementAllowed,
  selectExercise,
} from '../../workouts/selectExercise.js';
import { getWorkout, shareWorkout } from '../../workouts/workoutCache.js';
import { addReason, isUnfinished, markApplied, updatePrescription } from '../drafts.js';
import { describeInjuries } from '../injuryReplacements.js';
import { includesDate, listInjuryPeriods } from '../periods.js';
import { createLevelCalculator, getExerciseSport } from './exerciseLevels.js';

function changesSteps({ prescription }, fields) {
  return !isEqual(getWorkout(prescription).steps, getWorkout({ ...prescription, ...fields }).steps);
}

/** A dryland session that remains with a swim injury is an eased one, and keeps its strokes. */
function avoidInjuries(draft, injuries) {
  const injuredSports = TRIATHLON_SPORTS.filter(
    (sport) =>
      (draft.sport !== 'dryland' || sport !== 'swim') &&
      injuries.some((injury) => injury.sport === sport && includesDate(injury, draft.date)),
  );
  if (injuredSports.length === 0) return draft;
  const safeDraft = updatePrescription(draft, { injuredSports });
  if (!changesSteps(draft, { injuredSports })) return safeDraft;
  const text = `Leaves out exercises that load ${describeInjuries(injuredSports)}`;
  return addReason(safeDraft, 'exercisesDropped', text);
}

function describeLevelChange(levelChange, { isLimited, sport }) {
  const countText = `${Math.abs(levelChange)} ${Math.abs(levelChange) > 1 ? 'levels' : 'level'}`;
  if (levelChange > 0) return `Exercises ${countText} harder: you rated ${sport} very easy`;
  const cause = isLimited
    ? `they build on the ${sport} work that you have done lately`
    : `you found a ${sport} session very hard`;
  return `Exercises ${countText} easier: ${cause}`;
}

/**
 * Sets exerciseLevel, mobilityIndex and hasNoBand, which a log's snapshot keeps. Adds no reason when
 * the steps are those of the planned level, as can happen in a recovery week.
 */
function applyLevel(plannedDraft, sport, { exerciseLevel, isLimited }) {
  const { date, equipment, prescription } = plannedDraft;
  const fields = { exerciseLevel, mobilityIndex: getMobilityIndex(date) };
  if (!equipment.band) fields.hasNoBand = true;
  const draft = updatePrescription(plannedDraft, fields);

  const plannedLevel = getPlannedExerciseLevel(prescription);
  const levelChange = exerciseLevel - plannedLevel;
  const hasDefaultFields = levelChange === 0 && date === prescription.date && equipment.band;
  if (hasDefaultFields) shareWorkout(prescription, draft.prescription);
  if (levelChange === 0 || !changesSteps(draft, { exerciseLevel: plannedLevel })) return draft;
  const text = describeLevelChange(levelChange, { isLimited, sport });
  return addReason(draft, isLimited && levelChange < 0 ? 'levelLimit' : 'exerciseLevel', text);
}

/** Applies swap to the exercise with label, if its replacement is allowed. */
function applySwap(draft, swap, label) {
  const { equipment, prescription } = draft;
  const { movementId, replacementMovementId, maxVariationIndex } = swap;
  if (!isMovementAllowed(replacementMovementId, equipment, prescription.injuredSports))
    return draft;
  const exerciseSwaps = [
    ...(prescription.exerciseSwaps ?? []),
    omitAbsentFields({ movementId, replacementMovementId, maxVariationIndex }),
  ];
  const swappedDraft = updatePrescription(draft, { exerciseSwaps });
  const { name } = selectExercise(movementId, swappedDraft.prescription).exercise;
  if (name === label) return draft;
  const text = `You swapped ${label} for ${name}`;
  swappedDraft.reasons = [...draft.reasons, { code: 'exerciseSwap', text, movementId }];
  return markApplied(swappedDraft, [swap]);
}

/** Applies the latest swap of each exercise that the draft has. */
function applySwaps(plannedDraft, swapsByMovementId) {
  const isInEffect = (swap) => swap.date <= plannedDraft.date;
  return listExerciseSteps(getWorkout(plannedDraft.prescription)).reduce((draft, step) => {
    const swap = swapsByMovementId.get(step.movementId)?.findLast(isInEffect);
    return swap ? applySwap(draft, swap, step.label) : draft;
  }, plannedDraft);
}

/** drafts are sorted by date. */
export function applyExercises(drafts, state, context) {
  const firstDraft = drafts.find(isUnfinished);
  if (!firstDraft) return drafts;
  const range = { fromDate: firstDraft.date, toDate: drafts.at(-1).date };
  const injuries = listInjuryPeriods(state, range);
  const swaps = listPeriodAdjustments(state, 'exerciseSwap').slice().sort(compareByCreatedAt);
  const swapsByMovementId = groupToMap(swaps, (swap) => swap.movementId);
  const levelCalculators = {};

  return drafts.map((plannedDraft) => {
    const sport = getExerciseSport(plannedDraft.sport, plannedDraft.prescription);
    if (!sport || !isUnfinished(plannedDraft)) return plannedDraft;

    const calculateLevel = (levelCalculators[sport] ??= createLevelCalculator(
      state,
      sport,
      range,
      context,
    ));
    let draft = applyLevel(plannedDraft, sport, calculateLevel(plannedDraft));
    if (injuries.length > 0) draft = avoidInjuries(draft, injuries);
    return swaps.length > 0 ? applySwaps(draft, swapsByMovementId) : draft;
  });
}
