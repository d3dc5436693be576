import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import * as z from 'zod';

import { undoAdjustments } from '../adaptation/commands/undoAdjustments.js';
import { requireRecord } from '../requireRecord.js';
import { CommandError, parseInput } from '../errors.js';
import { filterRecords, saveRecords } from '../records.js';
import { createTextSchema } from '../schemas/fields.js';
import { applyRequest, requireSessions } from './applyRequest.js';
import { diffSessions } from './diffSessions.js';
import { parseCoachRequest } from './parseCoachRequest.js';

// Text that is too long is refused by the parser, as unsupportedRequest.
const proposalInputSchema = z.object({ requestText: createTextSchema(Infinity) });

/** Returns the state after a proposal's request, and its differences from state as `actions`. */
function previewProposal(state, { id, requestText }, context) {
  const request = parseCoachRequest(requestText, context);
  if (!request) {
    const message = `requestText of ${requestText.length} characters is not a supported request`;
    throw new CommandError('unsupportedRequest', message);
  }
  const sessions = requireSessions(state, request, context);
  const changedState = applyRequest(state, { request, sessions, groupId: id }, context);
  const actions = diffSessions(
    state,
    changedState,
    compact([sessions[0].date, request.toDate]),
    context,
  );
  if (actions.length === 0) {
    throw new CommandError('nothingToChange', `The ${request.type} request changes no session`);
  }
  return { changedState, actions };
}

function saveProposal(state, proposal, context) {
  return saveRecords(state, 'proposals', [proposal], context);
}

/** Returns the adjustments that a proposal added and that have not been undone. */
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

/** Undoes the adjustments of an applied proposal, with the refusals of undoAdjustments. */
export function undoProposal(state, { proposalId }, context) {
  const proposal = requireRecord(state, 'proposals', proposalId);
  if (proposal.state !== 'applied') return state;
  const adjustments = listProposalAdjustments(state, proposalId);
  const restoredState = undoAdjustments(state, adjustments, context);
  return saveProposal(restoredState, { ...proposal, state: 'undone' }, context);
}
