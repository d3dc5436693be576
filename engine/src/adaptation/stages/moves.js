// Stage: reads the baseline sessions of a range and puts each on the date that it was moved to.
import findLast from 'lodash/findLast.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { getWeekdayName } from '../../dates.js';
import { groupToMap } from '../../groupToMap.js';
import { formatDayMonth } from '../../units/format.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { getSchedulePeriod, listBaselineSessions } from '../../schedule/lookup.js';
import { isInMoveWindow, MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { listRecordsInRange } from '../../records.js';
import { addReason, createDraft, listStoredAdjustments, markApplied } from '../drafts.js';
import { compareByDate, createDayRange, filterByRange, widenRange } from '../../ranges.js';

/** Applies the latest move, ignoring those to what has since become a rest day or race day. */
export function applyMove(draft, plan) {
  const moves = listStoredAdjustments(draft, 'move');
  if (moves.length === 0) return draft;
  const move = findLast(
    sortBy(moves, 'createdAt'),
    ({ date }) => isInMoveWindow(draft.id, date) && !getDayAvailability(plan, date).conflictCode,
  );
  if (!move || move.date === draft.date) return draft;
  const text = `Moved from ${getWeekdayName(draft.date)} ${formatDayMonth(draft.date)}`;
  return markApplied(addReason({ ...draft, date: move.date }, 'move', text), [move]);
}

/** Returns a draft of each session whose baseline date is in range. */
export function listBaselineDrafts(state, range) {
  const { plan } = state;
  const adjustments = listRecordsInRange(state, 'adjustments', range);
  const adjustmentsById = groupToMap(adjustments, ({ sessionId }) => sessionId);
  return listBaselineSessions(plan, range).map((session) =>
    createDraft(
      session,
      getSchedulePeriod(plan, session.date).equipment,
      adjustmentsById.get(session.id),
    ),
  );
}

/** Returns the drafts whose date, after moves, is in range, earliest first. */
export function listMovedDrafts(state, range) {
  const sourceRange = widenRange(range, MAX_MOVE_DAYS);
  const adjustments = listRecordsInRange(state, 'adjustments', sourceRange);
  if (!adjustments.some(({ type }) => type === 'move')) return listBaselineDrafts(state, range);

  const drafts = listBaselineDrafts(state, sourceRange).map((draft) =>
    applyMove(draft, state.plan),
  );
  return filterByRange(drafts, range).sort(compareByDate);
}

/** Returns the ids of the sessions that the baseline or any move, even a replaced one, put on date. */
export function listAssignedSessionIds(state, date) {
  const range = createDayRange(date);
  const moves = listRecordsInRange(state, 'adjustments', widenRange(range, MAX_MOVE_DAYS)).filter(
    (adjustment) => adjustment.type === 'move' && adjustment.date === date,
  );
  return union(
    listBaselineDrafts(state, range).map((draft) => draft.id),
    moves.map((move) => move.sessionId),
  );
}
