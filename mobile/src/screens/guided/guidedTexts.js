import { getExercise } from '@tercet/engine';

export const TRANSITION_LABELS = {
  rest: 'Rest',
  prepare: 'Get ready',
  switchSides: 'Switch sides',
};
export const SIDE_LABELS = { left: 'Left side', right: 'Right side' };

export function describeSet({ setNumber, setCount }) {
  return setCount > 1 ? `Set ${setNumber} of ${setCount}` : null;
}

export function describeAmount({ repetitionCount, holdSec }) {
  return repetitionCount ? `${repetitionCount} repetitions` : `${holdSec} seconds`;
}

/** Returns a text such as "Side plank, set 2 of 3, left side, 20 seconds". */
export function describeWork(step) {
  const details = [describeSet(step), SIDE_LABELS[step.side], describeAmount(step)];
  return `${getExercise(step.exerciseId).name}, ${details.filter(Boolean).join(', ').toLowerCase()}`;
}

/** Returns what a screen reader says when step begins. */
export function describeStep(step) {
  if (step.type === 'work') return `Go: ${describeWork(step)}`;
  return `${TRANSITION_LABELS[step.type]}, ${step.durationSec} seconds. Then ${describeWork(step)}`;
}
