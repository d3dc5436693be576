// Swaps an exercise, in every session that has it, for its easier variation or a similar movement.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import * as z from 'zod';

import { addMilliseconds, normalizeInstant } from '../../dates.js';
import { CommandError, parseInput } from '../../errors.js';
import { createDayRange } from '../../ranges.js';
import { listPeriodAdjustments, saveRecords } from '../../records.js';
import { idSchema } from '../../schemas/fields.js';
import { listSwapOptions } from '../../workouts/swapOptions.js';
import { listPeriods } from '../periods.js';
import { getAvailableEquipment } from '../stages/outages.js';
import { assertUnfinished, requireSession } from './sessionAdjustments.js';

const swapInputSchema = z.object({
  sessionId: idSchema,
  movementId: idSchema,
  replacementExerciseId: idSchema,
});

/** Returns `{ exercise, isEasier, swap }` for each exercise that can replace movementId in session. */
export function listExerciseSwaps(state, { session, movementId }) {
  const outages = listPeriods(state, 'equipmentOutage', createDayRange(session.date));
  const equipment = getAvailableEquipment(state.plan, outages, session.date);
  return listSwapOptions(session, movementId, equipment);
}

/** The latest swap wins, so `createdAt` rises even when the clock does not. */
function getNextCreatedAt(state, context) {
  const laterInstants = listPeriodAdjustments(state, 'exerciseSwap').map(({ createdAt }) =>
    addMilliseconds(createdAt, 1),
  );
  return max([normalizeInstant(context.now), ...laterInstants]);
}

/** Stores one of listExerciseSwaps, from today or an earlier session's date. undoAdjustment ends it. */
export function swapExercise(state, input, context) {
  const { sessionId, movementId, replacementExerciseId } = parseInput(swapInputSchema, input);
  const session = requireSession(state, sessionId, context);
  assertUnfinished(session);
  const option = listExerciseSwaps(state, { session, movementId }).find(
    ({ exercise }) => exercise.id === replacementExerciseId,
  );
  if (!option) {
    const message = `${replacementExerciseId} cannot replace ${movementId} in session ${sessionId}`;
    throw new CommandError('exerciseSwapUnavailable', message, { sessionId });
  }
  const adjustment = {
    id: context.createId(),
    type: 'exerciseSwap',
    date: min([session.date, context.today]),
    createdAt: getNextCreatedAt(state, context),
    ...option.swap,
  };
  return saveRecords(state, 'adjustments', [adjustment], context);
}
