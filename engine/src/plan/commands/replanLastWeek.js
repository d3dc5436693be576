// Plans the current week again, around the sessions that an edit may not change.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { getSessionLogId } from '../../logs/logRecords.js';
import { findRecord } from '../../records.js';
import {
  createKeptPredicate,
  listPreviousSessions,
  reuseEqualWeek,
  updatePlan,
} from '../generateWeeks.js';
import { reserveRemainingLoad } from '../week/keptSessions.js';
import { addWeekStart, summarizeWeeks } from '../week/planSummary.js';
import { planWeek } from '../week/planWeek.js';
import { addRemovedSessions } from '../week/removedSessions.js';
import { createWeekContext } from '../week/weekContext.js';

/** Of two sessions with one id, the one in laterSessions takes the other's index. */
function mergeSessions(sessions, laterSessions) {
  return Object.values(keyBy([...sessions, ...laterSessions], 'id'));
}

/**
 * Returns state with its last week planned again as outline, from fromDate. addedSessions join the
 * week's own, and loggedSessions replace those with their ids.
 */
export function replanLastWeek(state, outline, { today, fromDate, addedSessions, loggedSessions }) {
  const earlierWeeks = state.plan.weeks.slice(0, -1);
  const replacedWeek = state.plan.weeks.at(-1);
  const summary = summarizeWeeks(earlierWeeks);
  addWeekStart(summary, outline);
  const listSessions = (laterSessions) => {
    const sessions = mergeSessions([...replacedWeek.sessions, ...addedSessions], laterSessions);
    return listPreviousSessions([{ ...outline, sessions }], outline);
  };
  const fixedSessions = sortBy(
    listSessions(loggedSessions).filter(createKeptPredicate(state, { today, fromDate })),
    ({ id }) => findRecord(state, 'logs', getSessionLogId(id))?.updatedAt,
  );

  // A session from fromDate on is kept only when the week would otherwise change it, oldest log
  // first. So a log that follows an edit does not change that edit's result when it is applied again.
  function planRemainingSessions(keptSessions) {
    const weekContext = createWeekContext(outline, state, {
      summary,
      fromDate,
      previousSessions: listSessions(keptSessions),
      isKept: (session) => keptSessions.includes(session),
    });
    const week = planWeek(reserveRemainingLoad(weekContext));
    const changedSession = fixedSessions.find(
      (session) =>
        !keptSessions.includes(session) && !week.sessions.some((other) => isEqual(other, session)),
    );
    if (changedSession) return planRemainingSessions([...keptSessions, changedSession]);
    return addRemovedSessions(week, replacedWeek, weekContext);
  }
  const plannedWeek = planRemainingSessions(fixedSessions.filter(({ date }) => date < fromDate));
  return updatePlan(state, { weeks: [...earlierWeeks, reuseEqualWeek(plannedWeek, replacedWeek)] });
}
