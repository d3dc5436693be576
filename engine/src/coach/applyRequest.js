// Runs a parsed request through the same commands that the app's buttons call.
import { limitDayMinutes } from '../adaptation/commands/dayLimitCommands.js';
import { hardenSession } from '../adaptation/commands/hardenSession.js';
import { moveSession } from '../adaptation/commands/moveSession.js';
import {
  easeSession,
  shortenSession,
  skipSession,
} from '../adaptation/commands/sessionCommands.js';
import { switchDays } from '../adaptation/commands/switchDays.js';
import { isUnfinished } from '../adaptation/drafts.js';
import { listSessions } from '../adaptation/sessionQueries.js';
import { addDays, getWeekday } from '../dates.js';
import { CommandError } from '../errors.js';
import { LIMITS } from '../schemas/fields.js';

/** How far ahead a request without a date looks for its session. */
const SEARCH_DAY_COUNT = 14;
const WEEKEND_WEEKDAYS = [6, 0];

const SESSION_COMMANDS_BY_TYPE = {
  easier: easeSession,
  harder: hardenSession,
  move: moveSession,
  shift: moveSession,
  skip: skipSession,
  shorten: shortenSession,
  shortenLong: shortenSession,
};

const SESSION_SPORTS_BY_NAMED_SPORT = {
  swim: ['swim', 'dryland'],
  bike: ['bike', 'brick'],
  run: ['run'],
  strength: ['strength'],
};

/** "My next swim", "my long ride" and "move my swim" select the next one; other requests, a day. */
export function selectsNextSession({ type, date, sport, isLong, isNext, isWeekend }) {
  const isMove = type === 'move' || type === 'shift';
  return !date && Boolean(isNext || isLong || isWeekend || (isMove && sport));
}

/** Returns the unfinished sessions that request selects, or throws `noMatchingSession`. */
function requireSessions(state, request, context) {
  const { type, sport, isWeekend } = request;
  const isLong = request.isLong || type === 'shortenLong';
  const isNext = selectsNextSession(request);
  const fromDate = request.date ?? context.today;
  const toDate = addDays(fromDate, isNext ? SEARCH_DAY_COUNT : 0);
  const sessions = listSessions(state, { fromDate, toDate }, context)
    .filter(isUnfinished)
    .filter((session) => !sport || SESSION_SPORTS_BY_NAMED_SPORT[sport].includes(session.sport))
    .filter((session) => !isLong || session.isLong)
    .filter((session) => !isWeekend || WEEKEND_WEEKDAYS.includes(getWeekday(session.date)));

  if (sessions.length === 0) {
    const message = `No unfinished session from ${fromDate} to ${toDate} matches ${JSON.stringify(request)}`;
    const date = isNext ? null : fromDate;
    throw new CommandError('noMatchingSession', message, { sport, isLong, date });
  }
  return isNext ? sessions.slice(0, 1) : sessions;
}

/** Returns the minutes that request leaves of durationMin, or undefined when it has no amount. */
function calculateMaxMinutes({ maxMinutes, reductionMin, reductionPercent }, durationMin) {
  let targetMin = maxMinutes;
  if (reductionMin !== undefined) targetMin = durationMin - reductionMin;
  if (reductionPercent !== undefined) {
    targetMin = Math.round((durationMin * (100 - reductionPercent)) / 100);
  }
  const { min, max } = LIMITS.dayLimitMin;
  if (targetMin < min || targetMin > max) {
    const message = `maxMinutes must be from ${min} to ${max}, received ${targetMin}`;
    throw new CommandError('minutesOutOfRange', message, { min, max });
  }
  return targetMin;
}

/** Applies request to each session that accepts it, and throws only if none changes. */
function changeSessions(state, request, groupId, context) {
  const runCommand = SESSION_COMMANDS_BY_TYPE[request.type];
  const sessions = requireSessions(state, request, context);
  const date = request.toDate ?? addDays(sessions[0].date, request.dayShift ?? 0);
  const refusals = [];
  let changedState = state;
  for (const session of sessions) {
    try {
      const maxMinutes = calculateMaxMinutes(request, session.durationMin);
      const input = { sessionId: session.id, date, maxMinutes, groupId };
      changedState = runCommand(changedState, input, context);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      refusals.push({ session, error });
    }
    // "20 minutes shorter" removes 20 minutes from the day, not from each session.
    if (request.reductionMin && changedState !== state) break;
  }
  if (changedState === state && refusals.length > 0) throw refusals[0].error;
  return { changedState, dates: [sessions[0].date, date], refusals };
}

/**
 * Returns `{ changedState, dates, refusals }`: the state with request's adjustments under groupId,
 * the dates that it changes, and `{ session, error }` for each session that refused it.
 */
export function applyRequest(state, { request, groupId }, context) {
  const { type, date, toDate } = request;
  if (type === 'limitDay') {
    const input = {
      date,
      maxMinutes: calculateMaxMinutes(request),
      isRemainingTime: true,
      groupId,
    };
    return { changedState: limitDayMinutes(state, input, context), dates: [date], refusals: [] };
  }
  if (type === 'switchDays') {
    const input = { firstDate: date, secondDate: toDate, groupId };
    return { changedState: switchDays(state, input, context), dates: [date, toDate], refusals: [] };
  }
  return changeSessions(state, request, groupId, context);
}
