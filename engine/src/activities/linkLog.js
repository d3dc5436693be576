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
import { deleteRecords, findRecord, saveRecords } from '../records.js';
import { requireRecord } from '../requireRecord.js';
import { idSchema } from '../schemas/fields.js';
import { replaceLink } from './assignments.js';
import { deleteImportedRecords } from './importedRecords.js';
import { matchActivities } from './matchActivities.js';

const inputSchema = z.object({ logId: idSchema, sessionId: idSchema });

function assertLinkable(state, log, session, context) {
  if (listLinkableLogs(state, session, context).some(({ id }) => id === log.id)) return;
  const { id: sessionId, status } = session;
  const message = `Log ${log.id} (${log.sport}, ${log.date}) does not fit ${status} session ${sessionId}`;
  throw new CommandError(session.log ? 'sessionFinished' : 'logNotLinkable', message, {
    sessionId,
  });
}

/** Returns the log of session with the entered fields of log. Those that it already has win. */
function createLinkedLog(state, session, log) {
  const sessionLog = session.log && findRecord(state, 'logs', session.log.id);
  if (sessionLog)
    return { ...sessionLog, ...getEnteredFields(log), ...getEnteredFields(sessionLog) };
  const fields = { ...pick(log, 'date', 'source', 'sourceActivityId'), ...getEnteredFields(log) };
  return createSessionLog(session, fields, getThresholds(state));
}

/** Completes a session with an unplanned log, which keeps its date, activities and entered fields. */
export function linkLog(state, input, context) {
  const { logId, sessionId } = parseInput(inputSchema, input);
  const log = requireRecord(state, 'logs', logId);
  const shownSession = requireSession(state, sessionId, context);
  assertLinkable(state, log, shownSession, context);

  // Another phone's edit of an imported log wins over this deletion, and then follows its activity.
  const deleteLogs = log.source === 'manual' ? deleteRecords : deleteImportedRecords;
  let nextState = updateRoughDays(deleteLogs(state, 'logs', [log], context), state, context);
  // The snapshot is of the session without log, which may have eased it.
  const session = getSession(nextState, sessionId, context) ?? shownSession;
  const activities = listLinkedActivities(state, log).map((activity) =>
    replaceLink(activity, { matchedSessionId: sessionId, isManuallyLinked: true }),
  );
  nextState = saveRecords(nextState, 'activities', activities, context);
  nextState = saveLog(nextState, createLinkedLog(state, session, log), context);
  // The run that followed a linked ride joins its brick.
  const matchedState = matchActivities(nextState, { dates: [log.date] }, context);
  return updateRoughDays(matchedState, nextState, context);
}
