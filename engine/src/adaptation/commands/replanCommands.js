import { CommandError } from '../../errors.js';
import { restartPlan } from '../../plan/commands/restartPlan.js';
import { getNotices } from '../getNotices.js';

export { undoRestart as undoReplan } from '../../plan/commands/restartPlan.js';

/**
 * Restarts the plan today from the hours and sessions of the notice replanOffered. It states no
 * length, so each sport's return continues.
 */
export function acceptReplan(state, _input, context) {
  const offer = getNotices(state, context).find(({ type }) => type === 'replanOffered');
  if (!offer)
    throw new CommandError('replanNotOffered', `No replan is offered on ${context.today}`);
  const { weeklyHours: currentWeeklyHours, sessionsPerWeek } = offer;
  return restartPlan(state, { currentWeeklyHours, sessionsPerWeek }, context);
}
