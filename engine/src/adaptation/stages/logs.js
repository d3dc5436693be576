// Stage: replaces each logged session with its log's snapshot.
import { listRecordsInRange } from '../../records.js';
import { getTemplate } from '../../workouts/catalog.js';
import { createDraft } from '../drafts.js';
import { compareByDate, createDayRange, sliceByRange, widenRange } from '../../ranges.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';

const EMPTY_FINISHED_DRAFT = { ...createDraft({}, null), status: 'done' };

/** Returns the stored logs of the sessions that can fall in range, and their sessionIds. */
export function readNearbyLogs(state, range) {
  // A session can be logged at one end of its move window and then moved to the other end.
  const logs = listRecordsInRange(state, 'logs', widenRange(range, 2 * MAX_MOVE_DAYS));
  return { logs, loggedSessionIds: new Set(logs.map((log) => log.sessionId)) };
}

/** Returns those of logs that finish a session on date. */
export function listFinishedLogs({ logs, date }) {
  return sliceByRange(logs, createDayRange(date)).filter((log) => log.snapshot);
}

export function createFinishedDraft(log) {
  const { sport, snapshot } = log;
  const draft = { ...EMPTY_FINISHED_DRAFT };
  draft.id = log.sessionId;
  draft.date = log.date;
  draft.sport = sport;
  draft.isLong = snapshot.isLong;
  // An unknown template takes its sport from the prescription.
  draft.prescription = getTemplate(snapshot.templateId).isUnknown
    ? { ...snapshot, sport }
    : snapshot;
  if (snapshot.reasons) draft.reasons = snapshot.reasons;
  draft.log = log;
  return draft;
}

/**
 * Drops the drafts of loggedSessionIds, and adds a finished one for each session of logs. That comes
 * from its log alone, so it stays when the baseline no longer has the session.
 */
export function applyLogs(drafts, logs, loggedSessionIds) {
  if (loggedSessionIds.size === 0) return drafts;
  const unmatchedLogs = new Map();
  logs.forEach((log) => log.snapshot && unmatchedLogs.set(log.sessionId, log));
  const keptDrafts = [];
  // A session that is logged on its own date keeps its position within the day.
  drafts.forEach((draft) => {
    if (!loggedSessionIds.has(draft.id)) {
      keptDrafts.push(draft);
      return;
    }
    const log = unmatchedLogs.get(draft.id);
    if (log?.date !== draft.date) return;
    keptDrafts.push(createFinishedDraft(log));
    unmatchedLogs.delete(log.sessionId);
  });
  if (unmatchedLogs.size === 0) return keptDrafts;
  return [...keptDrafts, ...Array.from(unmatchedLogs.values(), createFinishedDraft)].sort(
    compareByDate,
  );
}
