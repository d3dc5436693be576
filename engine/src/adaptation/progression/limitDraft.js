// Applies the progression limits, and the rules of a recovery day, to one draft.
import isEqual from 'lodash/isEqual.js';

import { getPlannedMin } from '../../logs/sportDurations.js';
import { getTemplate } from '../../workouts/catalog.js';
import { MAX_EASY_ZONE } from '../../workouts/load.js';
import { splitBrick } from '../../workouts/replacements.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import {
  addReason,
  describeMinutes,
  removeDraft,
  setPrescription,
  updatePrescription,
} from '../drafts.js';
import { listTrainedSports } from './baselineEntries.js';
import {
  limitBrickPrescription,
  limitPrescription,
  replaceWorkout,
} from './limitedPrescription.js';
import { createLimitReason, describeReturnWeek } from './limitReasons.js';
import { getLimit } from './limits.js';
import { canCompleteTest, findUnbrokenLimit } from './unbrokenLimits.js';

/**
 * Tells whether limitedPrescription needs a reason. A lower level leaves many easy workouts
 * unchanged.
 */
function isVisibleChange(prescription, limitedPrescription) {
  if (prescription.templateId !== limitedPrescription.templateId) return true;
  const [workout, limitedWorkout] = [prescription, limitedPrescription].map(getWorkout);
  return workout.load !== limitedWorkout.load || !isEqual(workout.steps, limitedWorkout.steps);
}

function getMinutes(prescription, sport, isLeg) {
  return isLeg ? getPlannedMin(prescription, 'brick', sport) : prescription.durationMin;
}

/** Returns draft with prescription, and a reason for each of the binding limits that caused it. */
function applyLimits(draft, prescription, limits, day) {
  const isLeg = draft.sport === 'brick';
  const reasons = limits.map((limit) => {
    const { sport } = limit.history;
    const fromMin = getMinutes(draft.prescription, sport, isLeg);
    const toMin = getMinutes(prescription, sport, isLeg);
    return createLimitReason(limit, { day, fromMin, toMin, isLeg });
  });
  const isSilent =
    reasons.every(({ code }) => code === 'levelLimit') &&
    !isVisibleChange(draft.prescription, prescription);
  const isEased = reasons[0].code === 'return' || limits.some((limit) => limit.isEasyOnly);
  const limitedDraft = { ...draft, prescription };
  if (isEased) limitedDraft.status = 'eased';
  if (!isSilent)
    limitedDraft.reasons = draft.reasons.length > 0 ? draft.reasons.concat(reasons) : reasons;
  return limitedDraft;
}

function dropBrickRun(draft, code, heading) {
  const rideDraft = setPrescription(draft, splitBrick(draft.prescription).bike);
  return addReason(rideDraft, code, `${heading}: no run off the bike yet`);
}

function applyUnbrokenLimit(draft, { fields, text }) {
  const limitedDraft = setPrescription(draft, replaceWorkout(draft.prescription, fields));
  return addReason(limitedDraft, 'levelLimit', text);
}

function limitSingleSport(draft, day) {
  const history = day.getHistory(draft.sport, day);
  const { purpose, isHard } = getTemplate(draft.prescription.templateId);
  const limit = getLimit(history, draft, day, purpose === 'test');
  const { returnWeek } = limit;
  if (returnWeek?.needsRestDays && history.lastEpochDay === day.epochDay - 1) {
    const heading = describeReturnWeek(draft.sport, returnWeek);
    return removeDraft(draft, 'return', `${heading}: no runs on consecutive days`);
  }
  let limitedDraft = limit.isBinding
    ? applyLimits(draft, limitPrescription(draft.prescription, limit), [limit], day)
    : draft;
  const unbrokenLimit = findUnbrokenLimit(
    history,
    limitedDraft.prescription,
    day,
    returnWeek && {
      isGrowthPaused: returnWeek.weekNumber === 1,
      isUnplanned: returnWeek.isEntryLevel,
    },
  );
  if (unbrokenLimit) limitedDraft = applyUnbrokenLimit(limitedDraft, unbrokenLimit);
  const takesTest = isHard && limit.allowsTest && canCompleteTest(history, day);
  return takesTest ? { ...limitedDraft, maxTestMin: limit.maxMin } : limitedDraft;
}

function limitBrick(draft, day) {
  const { dayAfterIllness } = day;
  if (dayAfterIllness) {
    return limitSingleSport(dropBrickRun(draft, dayAfterIllness.code, dayAfterIllness.text), day);
  }
  const run = getLimit(day.getHistory('run', day), draft, day);
  if (run.returnWeek?.isEntryLevel) {
    const heading = describeReturnWeek('run', run.returnWeek);
    return limitSingleSport(dropBrickRun(draft, 'return', heading), day);
  }
  if (findUnbrokenLimit(run.history, draft.prescription, day)) {
    return limitSingleSport(dropBrickRun(draft, 'levelLimit', 'Your run-walks come first'), day);
  }
  const bike = getLimit(day.getHistory('bike', day), draft, day);
  const limits = [bike, run].filter((limit) => limit.isBinding);
  if (limits.length === 0) return draft;
  return applyLimits(draft, limitBrickPrescription(draft.prescription, { bike, run }), limits, day);
}

/** Dryland and strength have no history, so only a day after illness limits them. */
function limitExercises(draft, { dayAfterIllness }) {
  if (!dayAfterIllness) return draft;
  const { code, text, maxMin } = dayAfterIllness;
  const fromMin = draft.prescription.durationMin;
  const durationMin = Math.min(fromMin, maxMin);
  const easyDraft = updatePrescription(draft, { durationMin, maxZone: MAX_EASY_ZONE });
  const reasonText = `${text}: ${describeMinutes(fromMin, durationMin, true)}`;
  return addReason({ ...easyDraft, status: 'eased' }, code, reasonText);
}

export function limitDraft(draft, day) {
  if (draft.status === 'removed') return draft;
  if (draft.sport === 'brick') return limitBrick(draft, day);
  const hasHistory = listTrainedSports(draft).length > 0;
  return hasHistory ? limitSingleSport(draft, day) : limitExercises(draft, day);
}
