// Turns a session's exercises into the sequence that guided mode shows, one step at a time.
import range from 'lodash/range.js';

import { listExerciseSteps } from './equipmentNeeds.js';

const SIDES = ['left', 'right'];
const PREPARE_SEC = 10;
const SWITCH_SIDES_SEC = 5;

/** Returns one step for each set and side of a top-level step, with the `restSec` that follows it. */
function listWorkSteps(sessionStep, sessionStepIndex) {
  const { repeatCount: setCount = 1, steps: [workStep, restStep] = [sessionStep] } = sessionStep;
  const { exerciseId, sideCount, holdSec, repetitionCount } = workStep;
  if (!sideCount) return [];
  return range(1, setCount + 1).flatMap((setNumber) =>
    range(sideCount).map((sideIndex) => ({
      sortKey: `${String(sessionStepIndex).padStart(3, '0')}.${setNumber}.${sideIndex}`,
      sessionStepIndex,
      exerciseId,
      setNumber,
      setCount,
      side: sideCount > 1 ? SIDES[sideIndex] : null,
      holdSec,
      repetitionCount,
      restSec: sideIndex === sideCount - 1 ? restStep?.durationSec : undefined,
    })),
  );
}

/** Returns the countdown before workStep. Repetitions need none, since they wait for a tap. */
function findTransition(workStep, previousWorkStep) {
  if (previousWorkStep?.restSec) return { type: 'rest', durationSec: previousWorkStep.restSec };
  if (!workStep.holdSec) return undefined;
  return workStep.side === SIDES[1]
    ? { type: 'switchSides', durationSec: SWITCH_SIDES_SEC }
    : { type: 'prepare', durationSec: PREPARE_SEC };
}

/**
 * Returns `{ type, durationSec, sortKey, sessionStepIndex, exerciseId, setNumber, setCount, side,
 * holdSec?, repetitionCount? }` for each step. `type` is work, or else rest, prepare or switchSides,
 * which carry the fields of the work that follows. `durationSec` is null for repetitions.
 */
export function listGuidedSteps(session) {
  const workSteps = session.steps.flatMap(listWorkSteps);
  return workSteps.flatMap(({ restSec: _restSec, sortKey, ...fields }, index) => {
    const transition = findTransition(fields, workSteps[index - 1]);
    return [
      ...(transition ? [{ ...fields, ...transition, sortKey: `${sortKey}.0` }] : []),
      { ...fields, type: 'work', durationSec: fields.holdSec ?? null, sortKey: `${sortKey}.1` },
    ];
  });
}

/** Tells whether guided mode covers all of session, and not only a strength block at its end. */
export function isFullyGuided(session) {
  return listExerciseSteps(session).length === session.steps.length;
}
