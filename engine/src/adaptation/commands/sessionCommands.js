import { CommandError, parseInput } from '../../errors.js';
import {
  addSessionAdjustments,
  assertUnfinished,
  hasAdjustment,
  requireSession,
  sessionInputSchema,
} from './sessionAdjustments.js';

/** A session has each type of adjustment once, so a repeated command changes nothing. */
function adjustSession(state, type, input, context) {
  const { sessionId, groupId } = parseInput(sessionInputSchema, input);
  const session = requireSession(state, sessionId, context);
  if (hasAdjustment(session, type)) return state;
  assertUnfinished(session);
  if (type === 'openWater' && !session.canSwimInOpenWater) {
    const message = `Session ${sessionId} has canSwimInOpenWater false`;
    throw new CommandError('openWaterUnavailable', message, { sessionId });
  }
  return addSessionAdjustments(state, [{ type, sessionId, groupId }], context);
}

export function skipSession(state, input, context) {
  return adjustSession(state, 'skip', input, context);
}

/** Makes a session 75% as long, in zones 1 and 2. */
export function easeSession(state, input, context) {
  return adjustSession(state, 'easier', input, context);
}

/** Makes a session 75% as long, at the same intensity. */
export function shortenSession(state, input, context) {
  return adjustSession(state, 'shorter', input, context);
}

/** Turns a dryland session into an open-water swim. */
export function swimInOpenWater(state, input, context) {
  return adjustSession(state, 'openWater', input, context);
}
