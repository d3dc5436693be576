import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { getWeeks } from '../adaptation/getWeeks.js';
import { OVERLOAD_EASING_DAYS } from '../adaptation/stages/fatigue.js';
import { addDays } from '../dates.js';

function getComparedFields({ date, sport, title, durationMin, zone, hardMin, status }) {
  return { date, sport, title, durationMin, zone, hardMin: Math.round(hardMin), status };
}

/**
 * Returns the sessions that a change on changedDates can affect. Trims and the 80% rule apply to
 * whole weeks, and a day's planned load decides whether its logs ease the following days.
 */
function listAffectedSessions(state, changedDates, context) {
  const toDate = addDays(max(changedDates), OVERLOAD_EASING_DAYS);
  return getWeeks(state, { fromDate: min(changedDates), toDate }, context).flatMap(
    (week) => week.sessions,
  );
}

/** Returns `{ sessionId, field, from, to }` for each difference that a change on changedDates made. */
export function diffSessions(state, changedState, changedDates, context) {
  const sessionsById = keyBy(listAffectedSessions(state, changedDates, context), 'id');
  const changedSessionsById = keyBy(
    listAffectedSessions(changedState, changedDates, context),
    'id',
  );
  return Object.values({ ...sessionsById, ...changedSessionsById }).flatMap((session) => {
    const removedSession = { ...session, status: 'removed' };
    const before = getComparedFields(sessionsById[session.id] ?? removedSession);
    const after = getComparedFields(changedSessionsById[session.id] ?? removedSession);
    return Object.keys(before)
      .filter((field) => before[field] !== after[field])
      .map((field) => ({ sessionId: session.id, field, from: before[field], to: after[field] }));
  });
}
