// The position in a guided session, as plain JSON. It is advanced from timestamps and not by a timer,
// so it stays right while the app is in the background or closed.
//   stepKey        the current step's sortKey, which survives an exercise swap; null at the end
//   exerciseId     that step's exercise, by which a swap is detected
//   stepElapsedMs  the time in that step
//   earlierStepsMs the time in all earlier steps
//   updatedAtMs    the timestamp of those two values; null while paused
import isMatch from 'lodash/isMatch.js';

// An athlete who leaves repetitions unconfirmed for longer has stopped training.
const MAX_REPETITIONS_STEP_MS = 5 * 60_000;

function getPosition(step) {
  return { stepKey: step?.sortKey ?? null, exerciseId: step?.exerciseId ?? null };
}

export function startGuidedProgress(steps, nowMs) {
  return { ...getPosition(steps[0]), stepElapsedMs: 0, earlierStepsMs: 0, updatedAtMs: nowMs };
}

function getStepIndex(steps, { stepKey }) {
  return stepKey === null ? steps.length : steps.filter((step) => step.sortKey < stepKey).length;
}

function moveToStep(progress, step) {
  const earlierStepsMs = progress.earlierStepsMs + progress.stepElapsedMs;
  return { ...progress, ...getPosition(step), stepElapsedMs: 0, earlierStepsMs };
}

/** Restarts the current step if a change to the session has replaced the one in progress. */
function restartReplacedStep(steps, progress) {
  const step = steps[getStepIndex(steps, progress)];
  return isMatch(progress, getPosition(step)) ? progress : moveToStep(progress, step);
}

/** Returns storedProgress at nowMs, past each countdown that has ended by then. */
function advanceGuidedProgress(steps, storedProgress, nowMs) {
  const progress = restartReplacedStep(steps, storedProgress);
  if (progress.updatedAtMs === null) return progress;
  let { earlierStepsMs } = progress;
  let elapsedMs = progress.stepElapsedMs + Math.max(0, nowMs - progress.updatedAtMs);
  for (const step of steps.slice(getStepIndex(steps, progress))) {
    const { durationSec } = step;
    if (durationSec === null || elapsedMs < durationSec * 1000) {
      const stepElapsedMs = durationSec ? elapsedMs : Math.min(elapsedMs, MAX_REPETITIONS_STEP_MS);
      return { ...getPosition(step), stepElapsedMs, earlierStepsMs, updatedAtMs: nowMs };
    }
    elapsedMs -= durationSec * 1000;
    earlierStepsMs += durationSec * 1000;
  }
  return { ...getPosition(), stepElapsedMs: 0, earlierStepsMs, updatedAtMs: nowMs };
}

function findNextExerciseStep(steps, stepIndex) {
  return steps.find((step) => step.sessionStepIndex > steps[stepIndex]?.sessionStepIndex);
}

function findPreviousWorkStep(steps, stepIndex) {
  return steps.slice(0, stepIndex).findLast(({ type }) => type === 'work');
}

/** Returns progress after action, which is pause, resume, next, nextExercise or back. */
export function applyGuidedAction(steps, storedProgress, action, nowMs) {
  const progress = advanceGuidedProgress(steps, storedProgress, nowMs);
  const stepIndex = getStepIndex(steps, progress);
  if (action === 'pause') return { ...progress, updatedAtMs: null };
  if (action === 'resume') return { ...progress, updatedAtMs: nowMs };
  if (action === 'next') return moveToStep(progress, steps[stepIndex + 1]);
  if (action === 'nextExercise') {
    return moveToStep(progress, findNextExerciseStep(steps, stepIndex));
  }
  return moveToStep(progress, findPreviousWorkStep(steps, stepIndex) ?? steps[0]);
}

/**
 * Returns what guided mode shows at nowMs. `step` is undefined at the end, `nextStep` is the work
 * after it, and `remainingSec` is null for repetitions.
 */
export function getGuidedStatus(steps, storedProgress, nowMs) {
  const progress = advanceGuidedProgress(steps, storedProgress, nowMs);
  const stepIndex = getStepIndex(steps, progress);
  const step = steps[stepIndex];
  const exerciseIndexes = [...new Set(steps.map(({ sessionStepIndex }) => sessionStepIndex))];
  return {
    step,
    exerciseNumber: exerciseIndexes.indexOf(step?.sessionStepIndex) + 1,
    exerciseCount: exerciseIndexes.length,
    nextStep: steps.slice(stepIndex + 1).find(({ type }) => type === 'work'),
    completedShare: stepIndex / steps.length,
    remainingSec: step?.durationSec
      ? Math.max(0, Math.ceil(step.durationSec - progress.stepElapsedMs / 1000))
      : null,
    elapsedMin: Math.max(
      1,
      Math.round((progress.earlierStepsMs + progress.stepElapsedMs) / 60_000),
    ),
    isPaused: progress.updatedAtMs === null,
  };
}
