// The day rules of schedule/, as the commands that change a session's date apply them.
import { createDayRange } from '../../ranges.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { isInMoveWindow } from '../../schedule/moveWindow.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';
import { listPeriods } from '../periods.js';
import { listSessions } from '../sessionQueries.js';

const REFUSAL_CODES_BY_CONFLICT = {
  past: 'moveToPast',
  timeOff: 'moveToTimeOff',
  outsidePlan: 'moveOutsidePlan',
  raceDay: 'moveToRaceDay',
  restDay: 'moveToRestDay',
  dayFull: 'dayFull',
};

/** Returns the sessions of range that count toward the limits of their day. */
export function listUnskippedSessions(state, range, context) {
  return listSessions(state, range, context).filter(({ status }) => status !== 'skipped');
}

/** Returns the code that refuses session on date, beside daySessions, or null. */
export function findMoveRefusal(state, { session, date, daySessions }, { today }) {
  if (!isInMoveWindow(session.id, date)) return 'moveTooFar';
  const timeOffPeriods = listPeriods(state, 'timeOff', createDayRange(date));
  const availability = getDayAvailability(state.plan, date, { today, timeOffPeriods });
  const conflict = findPlacementConflict(session, daySessions, availability, {
    isAthleteMove: true,
  });
  return conflict && REFUSAL_CODES_BY_CONFLICT[conflict];
}
