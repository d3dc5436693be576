// Whether a session may join a day. A session here is `{ sport, isLong, durationMin }`, with sport
// after substitution. `plannedSport`, the sport in its id, and `isOpenWater` are optional.

export const MAX_SESSIONS_PER_DAY = 2;

const DISCIPLINES = { brick: 'bike', dryland: 'swim' };

export function isRideOrRun({ sport }) {
  return sport === 'bike' || sport === 'run' || sport === 'brick';
}

/** A brick counts as a ride, and dryland as a swim. */
export function isSameSport(first, second) {
  if (first.plannedSport && first.plannedSport === second.plannedSport) return true;
  return (DISCIPLINES[first.sport] ?? first.sport) === (DISCIPLINES[second.sport] ?? second.sport);
}

function isBesideLongSession(first, second) {
  return (first.isLong || second.isLong) && isRideOrRun(first) && isRideOrRun(second);
}

/**
 * Returns the minutes of availability.maxMinutes that daySessions leave; Infinity with no limit.
 */
export function getRemainingMinutes(daySessions, availability) {
  const usedMin = daySessions.reduce((totalMin, session) => totalMin + session.durationMin, 0);
  return Math.max(0, availability.maxMinutes - usedMin);
}

/**
 * Returns null when session may join daySessions on a day with availability. Otherwise returns the
 * first that applies of availability.conflictCode, `dayFull`, `sameSport`, `besideLongSession`,
 * `poolClosed` and `overDayMinutes`. Only the first two restrict a move that the athlete asks for.
 */
export function findPlacementConflict(session, daySessions, availability, options = {}) {
  if (availability.conflictCode) return availability.conflictCode;
  if (daySessions.length >= MAX_SESSIONS_PER_DAY) return 'dayFull';
  if (options.isAthleteMove) return null;
  if (daySessions.some((other) => isSameSport(session, other))) return 'sameSport';
  if (daySessions.some((other) => isBesideLongSession(session, other))) return 'besideLongSession';
  const needsPool = session.sport === 'swim' && !session.isOpenWater;
  if (needsPool && !availability.equipment.pool) return 'poolClosed';
  const isTooLong = session.durationMin > getRemainingMinutes(daySessions, availability);
  return isTooLong ? 'overDayMinutes' : null;
}
