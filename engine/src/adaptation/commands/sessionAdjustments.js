// Input schema, guards and storage for the commands that adjust one session.
import max from 'lodash/max.js';
import * as z from 'zod';

import { addMilliseconds, normalizeInstant } from '../../dates.js';
import { CommandError } from '../../errors.js';
import { getBaselineDate } from '../../schedule/lookup.js';
import { listRecordsInRange, omitAbsentFields, saveRecords } from '../../records.js';
import { idSchema } from '../../schemas/fields.js';
import { createDayRange } from '../../ranges.js';
import { getSession } from '../sessionQueries.js';

const REFUSAL_CODES_BY_STATUS = { done: 'sessionFinished', skipped: 'sessionSkipped' };

export const sessionInputSchema = z.object({ sessionId: idSchema, groupId: idSchema.nullish() });

/** Returns the session with sessionId, or throws `sessionNotFound`. */
export function requireSession(state, sessionId, context) {
  const session = getSession(state, sessionId, context);
  if (session) return session;
  throw new CommandError('sessionNotFound', `No session has id ${sessionId}`, { sessionId });
}

export function assertUnfinished({ id: sessionId, status }) {
  const code = REFUSAL_CODES_BY_STATUS[status];
  if (!code) return;
  throw new CommandError(code, `Session ${sessionId} has status ${status}`, { sessionId });
}

export function hasAdjustment(session, type) {
  return session.adjustments.some((adjustment) => adjustment.type === type);
}

/** Returns context.now, or a later instant when that does not follow every one of adjustments. */
export function getNextCreatedAt(adjustments, context) {
  const laterInstants = adjustments.map(({ createdAt }) => addMilliseconds(createdAt, 1));
  return max([normalizeInstant(context.now), ...laterInstants]);
}

function listSessionAdjustments(state, sessionId) {
  const range = createDayRange(getBaselineDate(sessionId));
  return listRecordsInRange(state, 'adjustments', range).filter(
    (adjustment) => adjustment.sessionId === sessionId,
  );
}

/** Stores an adjustment for each of changes, `{ type, sessionId, groupId?, ...fields }`. */
export function addSessionAdjustments(state, changes, context) {
  const adjustments = changes.map((change) => ({
    id: context.createId(),
    createdAt: getNextCreatedAt(listSessionAdjustments(state, change.sessionId), context),
    ...omitAbsentFields(change),
  }));
  return saveRecords(state, 'adjustments', adjustments, context);
}
