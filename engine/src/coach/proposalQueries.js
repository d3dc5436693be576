import groupBy from 'lodash/groupBy.js';

import { listChangeWarnings } from '../adaptation/commands/changeWarnings.js';
import { findSessionDate, getSession } from '../adaptation/sessionQueries.js';
import { CommandError } from '../errors.js';
import { listRecords } from '../records.js';
import {
  isProposalExpired,
  listProposalAdjustments,
  previewProposal,
  undoProposal,
} from './proposalCommands.js';

/** Returns the proposals, oldest first. */
export function listProposals(state) {
  return listRecords(state, 'proposals');
}

/** Tells whether session has the date and durationMin that it had before actions. */
function isRestored({ session, actions }) {
  return (
    session !== undefined &&
    actions.every(({ field, from, to }) =>
      field === 'date' || field === 'durationMin' ? session[field] === from : session[field] !== to,
    )
  );
}

/**
 * Derives the status from proposal's adjustments, which undoAdjustment and plan edits also delete.
 */
function getProposalStatus(state, proposal, changes, context) {
  if (listProposalAdjustments(state, proposal.id).length > 0) return 'applied';
  if (isProposalExpired(proposal, context)) return 'expired';
  // A sync can deliver a proposal before its adjustments.
  const hasDeletedAdjustments = state.adjustments.some(({ groupId }) => groupId === proposal.id);
  if (proposal.state !== 'applied' || !hasDeletedAdjustments) return proposal.state;
  return changes.every(isRestored) ? 'undone' : 'superseded';
}

/** Returns `{ result }` of runCommand(context), or `{ error }` when the command is refused. */
function previewCommand(runCommand, proposal, { today }) {
  // The result is never stored, so its ids only need to differ from each other.
  let idCount = 0;
  const createId = () => `${proposal.id}.${idCount++}`;
  try {
    return { result: runCommand({ today, now: proposal.updatedAt, createId }) };
  } catch (error) {
    if (error instanceof CommandError) return { error };
    throw error;
  }
}

function getCautions(state, proposal, context) {
  const { result } = previewCommand(
    (previewContext) => previewProposal(state, proposal, previewContext),
    proposal,
    context,
  );
  // applyProposal throws the refusal when the athlete confirms.
  if (!result) return {};
  return {
    warnings: listChangeWarnings(state, result.changedState, context),
    refusals: result.refusals,
  };
}

function getUndoAvailability(state, proposal, changes, context) {
  const hasOpenSession = changes.some(
    ({ sessionId, session }) =>
      findSessionDate(state, sessionId) >= context.today && session?.status !== 'done',
  );
  if (!hasOpenSession) return {};
  const { error } = previewCommand(
    (previewContext) => undoProposal(state, { proposalId: proposal.id }, previewContext),
    proposal,
    context,
  );
  return { canUndo: !error, undoError: error };
}

/**
 * Returns these fields of proposal:
 * - `status`: a proposal state, 'expired' or 'superseded';
 * - `changes`: `{ sessionId, session, actions }`, with no session once that has left the plan;
 * - while pending, `warnings` of listChangeWarnings and `refusals` of applyRequest;
 * - once applied, `canUndo`, and `undoError` when undoProposal would throw.
 */
export function describeProposal(state, proposal, context) {
  const changes = Object.entries(groupBy(proposal.actions, 'sessionId')).map(
    ([sessionId, actions]) => ({
      sessionId,
      session: getSession(state, sessionId, context),
      actions,
    }),
  );
  const status = getProposalStatus(state, proposal, changes, context);
  return {
    status,
    changes,
    warnings: [],
    refusals: [],
    canUndo: false,
    ...(status === 'pending' && getCautions(state, proposal, context)),
    ...(status === 'applied' && getUndoAvailability(state, proposal, changes, context)),
  };
}
