// Turns steps into the rows that the Session sheet shows.
import lowerFirst from 'lodash/lowerFirst.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';

import { formatDuration, formatMinutesSeconds, formatSeconds } from '../units/format.js';
import { formatDistance } from '../units/formatDistances.js';
import { describeTarget } from '../zones/describeTarget.js';
import { getZoneRange } from '../zones/zoneRanges.js';
import { calculateSwimSec } from './builders/swimPacing.js';
import { findExercise } from './exerciseCatalog.js';
import { getLegacyExercise } from './legacy/legacyExercises.js';
import { calculateTotals } from './load.js';

const MAX_CLOCKED_SWIM_M = 400;

function describeExerciseAmount({ exerciseId, repetitionCount, holdSec, durationSec }) {
  const { isPerSide } = getLegacyExercise(exerciseId);
  const amount = repetitionCount ?? formatSeconds(holdSec ?? durationSec / (isPerSide ? 2 : 1));
  return isPerSide ? `${amount} each side` : String(amount);
}

function describeAmount(step, units) {
  if (step.exerciseId) return describeExerciseAmount(step);
  if (step.distanceM) return formatDistance(step.distanceM, 'swim', units);
  return formatSeconds(step.durationSec);
}

// A paced swim shows the time to swim its distance in, from the current CSS.
function describeEffort(step, { cssSecPer100m }, units) {
  const isPacedSwim = step.distanceM && cssSecPer100m && step.targetZone > 1 && !step.targetText;
  if (!isPacedSwim) return describeAmount(step, units);
  const swimSec = calculateSwimSec(step, cssSecPer100m);
  return step.distanceM > MAX_CLOCKED_SWIM_M
    ? `${describeAmount(step, units)} in about ${formatDuration(swimSec / 60)}`
    : `${describeAmount(step, units)} at ${formatMinutesSeconds(swimSec)}`;
}

function listLabelledAmounts(steps, units) {
  return steps.map((step) => `${describeAmount(step, units)} ${lowerFirst(step.label)}`);
}

function describeWork({ repeatCount }, efforts, thresholds, units) {
  const [effort] = efforts;
  if (efforts.length > 1) {
    const text = listLabelledAmounts(efforts, units).join(', ');
    return repeatCount > 1 ? `${repeatCount} × (${text})` : text;
  }
  const text = describeEffort(effort, thresholds, units);
  if (effort.exerciseId && repeatCount) {
    return `${repeatCount} ${repeatCount > 1 ? 'sets' : 'set'} of ${text}`;
  }
  return repeatCount > 1 ? `${repeatCount} × ${text}` : text;
}

function describeExerciseTarget({ exerciseId, repetitionCount, targetZone: zone }, sport) {
  const { movementPattern } = getLegacyExercise(exerciseId);
  if (movementPattern === 'mobility') return 'Slow and gentle';
  if (movementPattern === 'stretch') return 'A mild stretch, never pain';
  const isLift = repetitionCount && movementPattern !== 'core';
  if (isLift && sport === 'dryland') return describeTarget({ sport, zone }, {});
  return isLift ? 'Finish with 2 or 3 repetitions to spare' : 'Stop if your form slips';
}

function describeStepTarget(step, sport, thresholds, units) {
  if (step.targetText) return step.targetText;
  if (step.exerciseId) return describeExerciseTarget(step, sport);
  return describeTarget(
    { sport, zone: step.targetZone, raceGoal: step.raceGoal },
    thresholds,
    units,
  );
}

function describeTargets(efforts, sport, thresholds, units) {
  const targets = uniqBy(
    efforts.map((step) => ({
      label: step.label,
      text: describeStepTarget(step, sport, thresholds, units),
    })),
    'text',
  );
  if (targets.length === 1) return targets[0].text;
  return targets.map(({ label, text }) => `${label}: ${text}`).join(' · ');
}

function describeDetails(efforts, sport, thresholds, units) {
  const [{ exerciseId, movementId, targetText, targetZone: zone }] = efforts;
  if (exerciseId) return { exerciseId, movementId, exercise: findExercise(exerciseId) };
  if (targetText || efforts.some((step) => step.targetZone !== zone)) return {};
  return pick(getZoneRange({ sport, zone }, thresholds, units), 'heartRateText');
}

function describeStep(step, sport, thresholds, units) {
  const innerSteps = step.steps ?? [step];
  const efforts = innerSteps.filter(({ isRest }) => !isRest);
  const rests = innerSteps.filter(({ isRest }) => isRest);
  const restTexts = listLabelledAmounts(rests, units);
  return {
    label: step.label,
    sport,
    text: [describeWork(step, efforts, thresholds, units), ...restTexts].join(', '),
    zone: maxBy(efforts, 'targetZone').targetZone,
    targetText: describeTargets(efforts, sport, thresholds, units),
    durationSec: calculateTotals([step]).durationSec,
    ...describeDetails(efforts, sport, thresholds, units),
  };
}

/**
 * Returns `{ label, sport, text, zone, targetText, durationSec, heartRateText? }` for each top-level
 * step or repeat of session. An exercise's row also has `exerciseId`, `movementId` if it can be
 * swapped, and its catalog entry as `exercise` unless it is retired.
 */
export function describeSteps(session, thresholds, units) {
  // A finished swim keeps the unit of the pool that it was done in.
  const sessionUnits = { ...units, poolUnit: session.poolUnit };
  return session.steps.map((step) =>
    describeStep(step, step.sport ?? session.sport, thresholds, sessionUnits),
  );
}
