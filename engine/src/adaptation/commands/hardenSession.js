import orderBy from 'lodash/orderBy.js';

import { CommandError, parseInput } from '../../errors.js';
import { getPlannedSport } from '../../schedule/lookup.js';
import { buildWorkout } from '../../workouts/buildWorkout.js';
import { hasReason } from '../drafts.js';
import { getWeek } from '../getWeeks.js';
import { listInjuryPeriods } from '../periods.js';
import { createDayRange } from '../../ranges.js';
import {
  addSessionAdjustments,
  assertUnfinished,
  hasAdjustment,
  requireSession,
  sessionInputSchema,
} from './sessionAdjustments.js';

const MIN_ADDED_HARD_MIN = 5;
const TRIM_STEP_MIN = 5;
const MAX_TRIM_SHARE = 1 / 3;
const MIN_TRIMMED_DURATION_MIN = 15;
const REFUSAL_CODES_BY_PHASE = { recovery: 'recoveryWeek', taper: 'taperWeek' };

function createRefusal(code, session, details) {
  const message = `Session ${session.id} cannot be made harder (${code})`;
  return new CommandError(code, message, { sessionId: session.id, ...details });
}

/** A replacement has another sport, so the planned sport is read from the end of its id. */
function getInjuredSport(state, session) {
  const sports = listInjuryPeriods(state, createDayRange(session.date)).map(({ sport }) => sport);
  // Only a brick, whose id ends in bike, is also changed by another sport's injury.
  return sports.find((sport) => sport === getPlannedSport(session.id)) ?? 'run';
}

function assertCanHarden(state, session, week) {
  if (hasReason(session, 'injury')) {
    throw createRefusal('sportInjured', session, { sport: getInjuredSport(state, session) });
  }
  if (session.status === 'eased') throw createRefusal('sessionEased', session);
  const phaseCode = REFUSAL_CODES_BY_PHASE[week.phase];
  if (phaseCode) throw createRefusal(phaseCode, session);
}

/** Returns the week's remaining easy sessions, long ones last, and then harderSession itself. */
function listTrimCandidates(week, harderSession, context) {
  const easySessions = week.sessions
    .filter(({ date, status }) => date >= context.today && status === 'planned')
    .filter(({ sport, hardMin }) => sport !== 'strength' && hardMin === 0);
  const sortedSessions = orderBy(easySessions, ['isLong', 'durationMin'], ['asc', 'desc']);
  // A dayLimit sets the duration of its sessions, so a trim would remove nothing from them.
  return [...sortedSessions, harderSession].filter((session) => !hasReason(session, 'dayLimit'));
}

/** Returns the least trim that removes excessLoad, or else the session's maximum trim. */
function calculateTrim({ prescription, durationMin, load, hardMin }, excessLoad) {
  const maxTrimMin = Math.min(durationMin * MAX_TRIM_SHARE, durationMin - MIN_TRIMMED_DURATION_MIN);
  let trim = { trimMin: 0, removedLoad: 0 };
  while (trim.removedLoad < excessLoad && trim.trimMin + TRIM_STEP_MIN <= maxTrimMin) {
    const trimMin = trim.trimMin + TRIM_STEP_MIN;
    const workout = buildWorkout({ ...prescription, durationMin: durationMin - trimMin });
    if (workout.hardMin < hardMin) break;
    trim = { trimMin, removedLoad: load - workout.load };
  }
  return trim;
}

/** Returns the trims that remove addedLoad from candidates, or null when they cannot. */
function distributeTrims(candidates, addedLoad) {
  const trims = [];
  let excessLoad = addedLoad;
  for (const candidate of candidates) {
    const { trimMin, removedLoad } = calculateTrim(candidate, excessLoad);
    if (trimMin > 0) trims.push({ type: 'trim', sessionId: candidate.id, trimMin });
    excessLoad -= removedLoad;
  }
  return excessLoad > 0 ? null : trims;
}

function assertEasyShare(week, session) {
  if (week.sessions.some((weekSession) => hasReason(weekSession, 'easyShare'))) {
    throw createRefusal('weekTooHard', session);
  }
}

/**
 * Turns ten easy minutes of a session into hard ones, and trims easy minutes so that the week's
 * load does not rise. It is refused where the 80% rule would make a hard session easy in return.
 */
export function hardenSession(state, input, context) {
  const { sessionId, groupId: inputGroupId } = parseInput(sessionInputSchema, input);
  const session = requireSession(state, sessionId, context);
  assertUnfinished(session);
  assertCanHarden(state, session, getWeek(state, session.date, context));
  if (hasAdjustment(session, 'harder')) return state;

  const groupId = inputGroupId ?? context.createId();
  const harder = { type: 'harder', sessionId, groupId };
  const harderState = addSessionAdjustments(state, [harder], context);
  const harderWeek = getWeek(harderState, session.date, context);
  assertEasyShare(harderWeek, session);
  const harderSession = harderWeek.sessions.find(({ id }) => id === sessionId);
  if (harderSession.hardMin < session.hardMin + MIN_ADDED_HARD_MIN) {
    throw createRefusal('cannotHarden', session);
  }

  const candidates = listTrimCandidates(harderWeek, harderSession, context);
  const trims = distributeTrims(candidates, harderSession.load - session.load);
  if (!trims) throw createRefusal('weekTooHard', session);
  const groupTrims = trims.map((trim) => ({ ...trim, groupId }));
  const trimmedState = addSessionAdjustments(harderState, groupTrims, context);
  assertEasyShare(getWeek(trimmedState, session.date, context), session);
  return trimmedState;
}
