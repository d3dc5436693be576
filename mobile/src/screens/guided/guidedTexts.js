import { getExercise } from '@tercet/engine';

export const TRANSITION_LABELS = {
  rest: 'Rest',
  prepare: 'Get ready',
  switchSides: 'Switch sides',
};
export const SIDE_LABELS = { left: 'Left side', right: 'Right side' };

/** Returns texts such as `['Set 2 of 3', 'Left side', '20 seconds']`. */
export function listWorkDetails({ setNumber, setCount, side, repetitionCount, holdSec }) {
  return [
    setCount > 1 && `Set ${setNumber} of ${setCount}`,
    SIDE_LABELS[side],
    repetitionCount ? `${repetitionCount} repetitions` : `${holdSec} seconds`,
  ].filter(Boolean);
}

function describeDetails(step) {
  return listWorkDetails(step).join(', ').toLowerCase();
}

function describeWork(step) {
  return `${getExercise(step.exerciseId).name}, ${describeDetails(step)}`;
}

/** Omits the exercise's name when nextStep is a set or side of the one on screen. */
export function describeNextStep(step, nextStep) {
  if (!nextStep) return 'This is the last one';
  const { sessionStepIndex, setCount, side } = nextStep;
  const isSetOrSide = sessionStepIndex === step.sessionStepIndex && (setCount > 1 || side);
  return `Next: ${isSetOrSide ? describeDetails(nextStep) : describeWork(nextStep)}`;
}

/** Returns what a screen reader says when step begins. */
export function describeStep(step) {
  if (step.type === 'work') return `Go: ${describeWork(step)}`;
  return `${TRANSITION_LABELS[step.type]}, ${step.durationSec} seconds. Then ${describeWork(step)}`;
}
