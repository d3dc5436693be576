import keyBy from 'lodash/keyBy.js';

import { listSessions } from '../adaptation/sessionQueries.js';

function getComparedFields({ date, sport, title, durationMin, zone, hardMin, status }) {
  return { date, sport, title, durationMin, zone, hardMin: Math.round(hardMin), status };
}

/** Returns `{ sessionId, field, from, to }` for each difference between two states within range. */
export function diffSessions(state, changedState, range) {
  const changedSessionsById = keyBy(listSessions(changedState, range), 'id');
  return listSessions(state, range).flatMap((session) => {
    const before = getComparedFields(session);
    const changedSession = changedSessionsById[session.id] ?? { ...session, status: 'removed' };
    const after = getComparedFields(changedSession);
    return Object.keys(before)
      .filter((field) => before[field] !== after[field])
      .map((field) => ({ sessionId: session.id, field, from: before[field], to: after[field] }));
  });
}
