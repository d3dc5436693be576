import pick from 'lodash/pick.js';
import * as z from 'zod';

import { saveLog } from '../adaptation/commands/logCommands.js';
import { requireSession } from '../adaptation/commands/sessionAdjustments.js';
import { listLinkableLogs } from '../adaptation/linkOffers.js';
import { getSession } from '../adaptation/sessionQueries.js';
import { getThresholds } from '../adaptation/thresholds.js';
import { CommandError, parseInput } from '../errors.js';
import { createSessionLog, getEnteredFields } from '../logs/logRecords.js';
import { listLinkedActivities } from '../logs/resolvedLogs.js';
import { updateRoughDays } from '../logs/roughDays.js';
import { deleteRecords, saveRecords } from '../records.js';
import { requireRecord } from '../requireRecord.js';
import { idSchema } from '../schemas/fields.js';
import { replaceLink } from './assignments.js';
import { matchActivities } from './matchActivities.js';

const inputSchema = z.object({ logId: idSchema, sessionId: idSchema });

function assertLinkable(state, log, session, context) {
  const { id: sessionId } = session;
  if (session.log) {
    throw new CommandError('sessionFinished', `Session ${sessionId} has a log`, { sessionId });
  }
  if (listLinkableLogs(state, session, context).some(({ id }) => id === log.id)) return;
  const message = `Log ${log.id} (${log.sport}, ${log.date}) cannot complete session ${sessionId}`;
  throw new CommandError('logNotLinkable', message, { sessionId });
}

/** Completes a session with an unplanned log, which keeps its date, activities and entered fields. */
export function linkLog(state, input, context) {
  const { logId, sessionId } = parseInput(inputSchema, input);
  const log = requireRecord(state, 'logs', logId);
  const shownSession = requireSession(state, sessionId, context);
  assertLinkable(state, log, shownSession, context);

  let nextState = updateRoughDays(deleteRecords(state, 'logs', [log], context), state, context);
  // The snapshot is of the session without log, which may have eased it.
  const session = getSession(nextState, sessionId, context) ?? shownSession;
  const fields = { ...pick(log, 'date', 'source', 'sourceActivityId'), ...getEnteredFields(log) };
  const activities = listLinkedActivities(state, log).map((activity) =>
    replaceLink(activity, { matchedSessionId: sessionId, isManuallyLinked: true }),
  );
  nextState = saveRecords(nextState, 'activities', activities, context);
  nextState = saveLog(nextState, createSessionLog(session, fields, getThresholds(state)), context);
  // The run that followed a linked ride joins its brick.
  const matchedState = matchActivities(nextState, { dates: [log.date] }, context);
  return updateRoughDays(matchedState, nextState, context);
}
