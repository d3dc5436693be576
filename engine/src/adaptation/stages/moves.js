// Stage: reads the baseline sessions of a range and puts each on the date that it was moved to.
import uniq from 'lodash/uniq.js';

import { getWeekdayName } from '../../dates.js';
import { groupToMap } from '../../groupToMap.js';
import { formatDayMonth } from '../../units/format.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { getSchedulePeriod, listBaselineSessions } from '../../schedule/lookup.js';
import { isInMoveWindow, MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { compareByCreatedAt, listRecordsInRange } from '../../records.js';
import { addReason, createDraft, listStoredAdjustments, markApplied } from '../drafts.js';
import { compareByDate, createDayRange, filterByRange, widenRange } from '../../ranges.js';

/** Applies the latest move, ignoring those to what has since become a rest day or race day. */
function applyMove(draft, plan) {
  const moves = listStoredAdjustments(draft, 'move');
  if (moves.length === 0) return draft;
  const move = moves
    .sort(compareByCreatedAt)
    .findLast(
      ({ date }) => isInMoveWindow(draft.id, date) && !getDayAvailability(plan, date).conflictCode,
    );
  if (!move || move.date === draft.date) return draft;
  const text = `Moved from ${getWeekdayName(draft.date)} ${formatDayMonth(draft.date)}`;
  return markApplied(addReason({ ...draft, date: move.date }, 'move', text), [move]);
}

/** Returns the adjustments of the sessions that are in range, or can move into it. */
export function listNearbyAdjustments(state, range) {
  return listRecordsInRange(state, 'adjustments', widenRange(range, MAX_MOVE_DAYS));
}

export function includesType(adjustments, type) {
  return adjustments.some((adjustment) => adjustment.type === type);
}

/** Returns a draft of each session whose baseline date is in range. */
export function listBaselineDrafts(
  state,
  range,
  adjustments = listRecordsInRange(state, 'adjustments', range),
) {
  const { plan } = state;
  const adjustmentsById =
    adjustments.length > 0 ? groupToMap(adjustments, ({ sessionId }) => sessionId) : null;
  const { startDate, equipment } = getSchedulePeriod(plan, range.toDate);
  return listBaselineSessions(plan, range).map((session) =>
    createDraft(
      session,
      session.date >= startDate ? equipment : getSchedulePeriod(plan, session.date).equipment,
      adjustmentsById?.get(session.id),
    ),
  );
}

/** Returns the drafts whose date, after moves, is in range, earliest first. */
export function listMovedDrafts(state, range, adjustments = listNearbyAdjustments(state, range)) {
  if (!includesType(adjustments, 'move')) return listBaselineDrafts(state, range, adjustments);

  const drafts = listBaselineDrafts(state, widenRange(range, MAX_MOVE_DAYS), adjustments).map(
    (draft) => applyMove(draft, state.plan),
  );
  return filterByRange(drafts, range).sort(compareByDate);
}

/** Returns at least the id, date and sport of each of listMovedDrafts. Only a move needs drafts. */
export function listScheduledSessions(state, range) {
  const adjustments = listNearbyAdjustments(state, range);
  return includesType(adjustments, 'move')
    ? listMovedDrafts(state, range, adjustments)
    : listBaselineSessions(state.plan, range);
}

/** Returns the date of a baseline session after its moves. */
export function getMovedDate(state, session) {
  const adjustments = listRecordsInRange(state, 'adjustments', createDayRange(session.date)).filter(
    ({ sessionId }) => sessionId === session.id,
  );
  return applyMove(createDraft(session, null, adjustments), state.plan).date;
}

/** Returns the ids of the sessions that the baseline or any move, even a replaced one, put on date. */
export function listAssignedSessionIds(state, date) {
  const range = createDayRange(date);
  const moves = listNearbyAdjustments(state, range).filter(
    (adjustment) => adjustment.type === 'move' && adjustment.date === date,
  );
  const sessionIds = listBaselineSessions(state.plan, range).map((session) => session.id);
  return uniq(sessionIds.concat(moves.map((move) => move.sessionId)));
}
