import partition from 'lodash/partition.js';
import * as z from 'zod';

import { CommandError, parseInput } from '../../errors.js';
import { createDayRange } from '../../ranges.js';
import { dateSchema, idSchema } from '../../schemas/fields.js';
import { isUnfinished } from '../drafts.js';
import { findMoveRefusal, listUnskippedSessions } from './moveRules.js';
import { addSessionAdjustments } from './sessionAdjustments.js';

const switchInputSchema = z.object({
  firstDate: dateSchema,
  secondDate: dateSchema,
  groupId: idSchema.nullish(),
});

function readDay(state, date, context) {
  const sessions = listUnskippedSessions(state, createDayRange(date), context);
  const [unfinishedSessions, finishedSessions] = partition(sessions, isUnfinished);
  return { date, unfinishedSessions, finishedSessions };
}

/** Returns a move to targetDay for each of sessions, or throws the first refusal. */
function createMoves(state, sessions, targetDay, context) {
  const { date, finishedSessions } = targetDay;
  return sessions.map((session, index) => {
    const daySessions = [...finishedSessions, ...sessions.slice(0, index)];
    const code = findMoveRefusal(state, { session, date, daySessions }, context);
    if (code) {
      const message = `Session ${session.id} cannot move to ${date} (${code})`;
      throw new CommandError(code, message, { date, nearestDate: null });
    }
    return { type: 'move', sessionId: session.id, date };
  });
}

/** Exchanges the unfinished sessions of firstDate and secondDate, as one group of moves. */
export function switchDays(state, input, context) {
  const { firstDate, secondDate, groupId: inputGroupId } = parseInput(switchInputSchema, input);
  if (firstDate === secondDate) return state;
  const firstDay = readDay(state, firstDate, context);
  const secondDay = readDay(state, secondDate, context);
  const moves = [
    ...createMoves(state, firstDay.unfinishedSessions, secondDay, context),
    ...createMoves(state, secondDay.unfinishedSessions, firstDay, context),
  ];
  const groupId = inputGroupId ?? context.createId();
  const groupMoves = moves.map((move) => ({ ...move, groupId }));
  return addSessionAdjustments(state, groupMoves, context);
}
