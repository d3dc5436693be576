import clamp from 'lodash/clamp.js';
import * as z from 'zod';

import { parseInput } from '../../errors.js';
import { LIMITS } from '../../schemas/fields.js';
import { extendPlan } from './extendPlan.js';
import { getNearestWeek } from '../../schedule/lookup.js';
import { finishReplan, replanLaterWeeks, updateWeek } from './replan.js';

const inputSchema = z.object({ weeklyHours: z.number().min(0) });

/** Regenerates the weeks after the current one, so that the volume builds from weeklyHours. */
export function replanFromVolume(state, input, context) {
  const { min, max } = LIMITS.startingHours;
  const startingHours = clamp(parseInput(inputSchema, input).weeklyHours, min, max);
  const extendedState = extendPlan(state, context);
  const nextWeekIndex = getNearestWeek(extendedState.plan, context.today).index + 1;
  const restartedState = updateWeek(extendedState, nextWeekIndex, { startingHours });
  return finishReplan(state, replanLaterWeeks(restartedState, context.today), context);
}
