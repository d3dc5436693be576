// A catch-up log says that the athlete followed the plan, but its phone may have shown another plan
// than the one that they followed.
import { deleteImportedRecords, saveImportedRecords } from '../activities/importedRecords.js';
import { getSessionLogId, isCatchUpLog } from '../logs/logRecords.js';
import { listLinkedActivities } from '../logs/resolvedLogs.js';
import { filterRecords, findStoredRecord } from '../records.js';
import { findBaselineSession, findWeek, getBaselineDate } from '../schedule/lookup.js';

function isMissed(state, { id, date }, today) {
  if (date >= today || findStoredRecord(state, 'logs', getSessionLogId(id))) return false;
  const adjustments = filterRecords(state, 'adjustments', ({ sessionId }) => sessionId === id);
  return !adjustments.some(({ type }) => type === 'skip' || type === 'move');
}

function moveLog(state, { log, sport }, context) {
  const session = findWeek(state.plan, getBaselineDate(log.sessionId))?.sessions.find(
    (candidate) => candidate.sport === sport && isMissed(state, candidate, context.today),
  );
  const nextState = deleteImportedRecords(state, 'logs', [log], context);
  if (!session) return nextState;
  const { id: sessionId, date } = session;
  const movedLog = { ...log, id: getSessionLogId(sessionId), sessionId, date };
  return saveImportedRecords(nextState, 'logs', [movedLog]);
}

/**
 * Moves each catch-up log whose session is in one of sourcePlans, but not in the merged state's, to
 * a missed session of its sport and week. With no such session, it is a duplicate and is deleted.
 */
export function moveCatchUpLogs(state, sourcePlans, context) {
  return filterRecords(state, 'logs', isCatchUpLog)
    .filter(({ sessionId }) => !findBaselineSession(state.plan, sessionId))
    .filter((log) => listLinkedActivities(state, log).length === 0)
    .reduce((nextState, log) => {
      const session = sourcePlans
        .map((plan) => findBaselineSession(plan, log.sessionId))
        .find(Boolean);
      return session ? moveLog(nextState, { log, sport: session.sport }, context) : nextState;
    }, state);
}
