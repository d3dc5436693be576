import { CommandError, parseInput } from '../../errors.js';
import { createIntegerSchema, LIMITS } from '../../schemas/fields.js';
import {
  addSessionAdjustments,
  assertUnfinished,
  hasAdjustment,
  requireSession,
  sessionInputSchema,
} from './sessionAdjustments.js';

const shortenInputSchema = sessionInputSchema.extend({
  maxMinutes: createIntegerSchema(LIMITS.dayLimitMin).optional(),
});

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

/** Shortens a session to maxMinutes, or else to 75%, at the same intensity. */
export function shortenSession(state, input, context) {
  const { sessionId, groupId, maxMinutes } = parseInput(shortenInputSchema, input);
  if (!maxMinutes) return adjustSession(state, 'shorter', input, context);
  const session = requireSession(state, sessionId, context);
  assertUnfinished(session);
  if (session.durationMin <= maxMinutes) return state;
  const change = { type: 'shorter', sessionId, groupId, maxMinutes };
  return addSessionAdjustments(state, [change], context);
}

/** Turns a dryland session into an open-water swim. */
export function swimInOpenWater(state, input, context) {
  return adjustSession(state, 'openWater', input, context);
}
