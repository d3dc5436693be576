// Stage: fits the exercises of each session to the athlete's level, band, injuries and swaps.
import isEqual from 'lodash/isEqual.js';

import { getEpochDay } from '../../dates.js';
import { MIN_DATE } from '../../ranges.js';
import { compareByCreatedAt, listPeriodAdjustments, omitAbsentFields } from '../../records.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { MOBILITY_INDEX_COUNT } from '../../workouts/builders/mobilitySteps.js';
import { listExerciseSteps } from '../../workouts/equipmentNeeds.js';
import {
  getPlannedExerciseLevel,
  isMovementAllowed,
  selectExercise,
} from '../../workouts/selectExercise.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { addReason, isUnfinished, markApplied, updatePrescription } from '../drafts.js';
import { describeInjuries } from '../injuryReplacements.js';
import { includesDate, listInjuryPeriods } from '../periods.js';
import { createLevelCalculator, getExerciseSport } from './exerciseLevels.js';

const MIN_EPOCH_DAY = getEpochDay(MIN_DATE);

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
 * Adds no reason when draft has the steps of its planned level, as can happen in a recovery week.
 */
function addLevelReason(draft, sport, isLimited) {
  const plannedLevel = getPlannedExerciseLevel(draft.prescription);
  const levelChange = draft.prescription.exerciseLevel - plannedLevel;
  if (levelChange === 0 || !changesSteps(draft, { exerciseLevel: plannedLevel })) return draft;
  const text = describeLevelChange(levelChange, { isLimited, sport });
  return addReason(draft, isLimited && levelChange < 0 ? 'levelLimit' : 'exerciseLevel', text);
}

/** Applies each swap of an exercise that the draft has, if its replacement is allowed. */
function applySwaps(plannedDraft, swaps) {
  const { date, equipment, prescription } = plannedDraft;
  return listExerciseSteps(getWorkout(prescription)).reduce((draft, { movementId, label }) => {
    const swap = swaps.findLast((other) => other.movementId === movementId && other.date <= date);
    if (!swap) return draft;
    const { replacementMovementId, maxVariationIndex } = swap;
    if (!isMovementAllowed(replacementMovementId, equipment, prescription.injuredSports))
      return draft;
    const exerciseSwaps = [
      ...(draft.prescription.exerciseSwaps ?? []),
      omitAbsentFields({ movementId, replacementMovementId, maxVariationIndex }),
    ];
    const swappedDraft = updatePrescription(draft, { exerciseSwaps });
    const { name } = selectExercise(movementId, swappedDraft.prescription).exercise;
    if (name === label) return draft;
    const text = `You swapped ${label} for ${name}`;
    const reasons = [...draft.reasons, { code: 'exerciseSwap', text, movementId }];
    return markApplied({ ...swappedDraft, reasons }, [swap]);
  }, plannedDraft);
}

/** drafts are sorted by date. */
export function applyExercises(drafts, state, context) {
  const firstDraft = drafts.find(isUnfinished);
  if (!firstDraft) return drafts;
  const range = { fromDate: firstDraft.date, toDate: drafts.at(-1).date };
  const injuries = listInjuryPeriods(state, range);
  const swaps = listPeriodAdjustments(state, 'exerciseSwap').slice().sort(compareByCreatedAt);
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
    const { exerciseLevel, isLimited } = calculateLevel(plannedDraft);
    const mobilityIndex = (getEpochDay(plannedDraft.date) - MIN_EPOCH_DAY) % MOBILITY_INDEX_COUNT;
    const fields = { exerciseLevel, mobilityIndex };
    if (!plannedDraft.equipment.band) fields.hasNoBand = true;
    let draft = addLevelReason(updatePrescription(plannedDraft, fields), sport, isLimited);
    if (injuries.length > 0) draft = avoidInjuries(draft, injuries);
    return swaps.length > 0 ? applySwaps(draft, swaps) : draft;
  });
}
