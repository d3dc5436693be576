import isEqual from 'lodash/isEqual.js';
import * as z from 'zod';

import { undoAdjustments } from '../adaptation/commands/undoAdjustments.js';
import { findSessionDate } from '../adaptation/sessionQueries.js';
import { requireRecord } from '../requireRecord.js';
import { CommandError, parseInput } from '../errors.js';
import { filterRecords, saveRecords } from '../records.js';
import { getBaselineDate } from '../schedule/lookup.js';
import { createTextSchema } from '../schemas/fields.js';
import { applyRequest } from './applyRequest.js';
import { diffSessions } from './diffSessions.js';
import { parseCoachRequest } from './interpretMessage.js';

// Text that is too long is refused by the parser, as unsupportedRequest.
const proposalInputSchema = z.object({ requestText: createTextSchema(Infinity) });

const NO_CHANGE_CODES_BY_TYPE = {
  easier: 'cannotEaseFurther',
  harder: 'cannotHardenFurther',
  shorten: 'cannotShortenFurther',
  shortenLong: 'cannotShortenFurther',
  switchDays: 'nothingToSwitch',
};

/** Returns the code that says why request changes no session. */
function getNoChangeCode({ type, maxMinutes }) {
  if (maxMinutes) return 'alreadyWithinMinutes';
  return NO_CHANGE_CODES_BY_TYPE[type] ?? 'nothingToChange';
}

/** Returns the result of applyRequest for a proposal, with its differences from state as `actions`. */
export function previewProposal(state, { id, requestText }, context) {
  const request = parseCoachRequest(requestText, context);
  if (!request) {
    const message = `requestText of ${requestText.length} characters is not a supported request`;
    throw new CommandError('unsupportedRequest', message);
  }
  const { changedState, dates, refusals } = applyRequest(state, { request, groupId: id }, context);
  const actions = diffSessions(state, changedState, dates, context);
  if (actions.length === 0) {
    const message = `The ${request.type} request changes no session`;
    throw new CommandError(getNoChangeCode(request), message, { maxMinutes: request.maxMinutes });
  }
  return { changedState, actions, refusals };
}

function saveProposal(state, proposal, context) {
  return saveRecords(state, 'proposals', [proposal], context);
}

/** Returns the adjustments whose groupId is proposalId and that are not deleted. */
export function listProposalAdjustments(state, proposalId) {
  return filterRecords(state, 'adjustments', ({ groupId }) => groupId === proposalId);
}

export function isProposalExpired(proposal, context) {
  return proposal.state === 'pending' && proposal.date !== context.today;
}

/** Stores a pending proposal with the changes that requestText would make. The plan is unchanged. */
export function createProposal(state, input, context) {
  const { requestText } = parseInput(proposalInputSchema, input);
  const id = context.createId();
  const { actions } = previewProposal(state, { id, requestText }, context);
  const { today: date, now: createdAt } = context;
  return saveProposal(
    state,
    { id, requestText, actions, state: 'pending', date, createdAt },
    context,
  );
}

/**
 * Applies a pending proposal. If its request would now make other changes than its `actions`,
 * nothing is applied and the proposal stays pending with the new actions.
 */
export function applyProposal(state, { proposalId }, context) {
  const proposal = requireRecord(state, 'proposals', proposalId);
  if (proposal.state !== 'pending') return state;
  if (isProposalExpired(proposal, context)) {
    const message = `Proposal ${proposalId} has date ${proposal.date}, and today is ${context.today}`;
    throw new CommandError('proposalExpired', message);
  }
  const { changedState, actions } = previewProposal(state, proposal, context);
  return isEqual(actions, proposal.actions)
    ? saveProposal(changedState, { ...proposal, state: 'applied' }, context)
    : saveProposal(state, { ...proposal, actions }, context);
}

export function cancelProposal(state, { proposalId }, context) {
  const proposal = requireRecord(state, 'proposals', proposalId);
  if (proposal.state !== 'pending') return state;
  return saveProposal(state, { ...proposal, state: 'cancelled' }, context);
}

/** Throws when a later change keeps the sessions of proposal from returning in restoredState. */
function assertRestored(state, restoredState, proposal, context) {
  const dates = proposal.actions.map(({ sessionId }) => findSessionDate(restoredState, sessionId));
  const hasOriginalDates = proposal.actions.every(
    ({ field, from }, index) => field !== 'date' || [from, undefined].includes(dates[index]),
  );
  const changedDates = proposal.actions.map(
    ({ sessionId }, index) => dates[index] ?? getBaselineDate(sessionId),
  );
  if (hasOriginalDates && diffSessions(state, restoredState, changedDates, context).length > 0) {
    return;
  }
  const message = `Deleting the adjustments of proposal ${proposal.id} does not restore its sessions`;
  throw new CommandError('proposalSuperseded', message);
}

/** Undoes the adjustments of an applied proposal, with the refusals of undoAdjustments. */
export function undoProposal(state, { proposalId }, context) {
  const proposal = requireRecord(state, 'proposals', proposalId);
  const adjustments = listProposalAdjustments(state, proposalId);
  if (adjustments.length === 0) return state;
  const restoredState = undoAdjustments(state, adjustments, context);
  assertRestored(state, restoredState, proposal, context);
  return saveProposal(restoredState, { ...proposal, state: 'undone' }, context);
}
