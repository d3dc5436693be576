// Runs a parsed request through the same commands that the Session sheet's buttons call.
import { hardenSession } from '../adaptation/commands/hardenSession.js';
import { moveSession } from '../adaptation/commands/moveSession.js';
import {
  easeSession,
  shortenSession,
  skipSession,
} from '../adaptation/commands/sessionCommands.js';
import { isUnfinished } from '../adaptation/drafts.js';
import { listSessions } from '../adaptation/sessionQueries.js';
import { addDays, getWeekday } from '../dates.js';
import { CommandError } from '../errors.js';

/** How far ahead a request without a date looks for its session. */
const SEARCH_DAY_COUNT = 14;
const WEEKEND_WEEKDAYS = [6, 0];

const COMMANDS_BY_TYPE = {
  easier: easeSession,
  harder: hardenSession,
  move: moveSession,
  skip: skipSession,
  shortenLong: shortenSession,
};

const SESSION_SPORTS_BY_NAMED_SPORT = {
  swim: ['swim', 'dryland'],
  bike: ['bike', 'brick'],
  run: ['run'],
  strength: ['strength'],
};

/** Returns the unfinished sessions that a request is about, or throws `noMatchingSession`. */
export function requireSessions(state, request, context) {
  const { type, sport, isWeekend } = request;
  const isLong = request.isLong || (type === 'shortenLong' && !request.date);
  // "My long ride" and "move my swim" mean the next one. Any other request means today.
  const meansNextSession =
    !request.date && (isLong || isWeekend || (type === 'move' && Boolean(sport)));
  const fromDate = request.date ?? context.today;
  const toDate = addDays(fromDate, meansNextSession ? SEARCH_DAY_COUNT : 0);
  const sessions = listSessions(state, { fromDate, toDate }, context)
    .filter(isUnfinished)
    .filter((session) => !sport || SESSION_SPORTS_BY_NAMED_SPORT[sport].includes(session.sport))
    .filter((session) => !isLong || session.isLong)
    .filter((session) => !isWeekend || WEEKEND_WEEKDAYS.includes(getWeekday(session.date)));

  if (sessions.length === 0) {
    const message = `No unfinished session from ${fromDate} to ${toDate} matches ${JSON.stringify(request)}`;
    const date = meansNextSession ? null : fromDate;
    throw new CommandError('noMatchingSession', message, { sport, isLong, date });
  }
  return meansNextSession ? sessions.slice(0, 1) : sessions;
}

/**
 * Returns the state after request is applied to sessions, with its adjustments under groupId. One
 * session may accept a change that another refuses, so a refusal is thrown only if nothing changes.
 */
export function applyRequest(state, { request, sessions, groupId }, context) {
  const runCommand = COMMANDS_BY_TYPE[request.type];
  const refusals = [];
  let changedState = state;
  for (const session of sessions) {
    try {
      const input = { sessionId: session.id, date: request.toDate, groupId };
      changedState = runCommand(changedState, input, context);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      refusals.push(error);
    }
  }
  if (changedState === state && refusals.length > 0) throw refusals[0];
  return changedState;
}
