import groupBy from 'lodash/groupBy.js';

import { listChangeWarnings } from '../adaptation/commands/changeWarnings.js';
import { findSessionDate, getSession } from '../adaptation/sessionQueries.js';
import { CommandError } from '../errors.js';
import { listRecords } from '../records.js';
import { isProposalExpired, listProposalAdjustments, previewProposal } from './proposalCommands.js';

const NO_CAUTIONS = { warnings: [], refusals: [] };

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

/** The adjustments decide, since the Session sheet and plan edits delete them too. */
function getProposalStatus(state, proposal, changes, context) {
  if (listProposalAdjustments(state, proposal.id).length > 0) return 'applied';
  if (isProposalExpired(proposal, context)) return 'expired';
  // A sync can deliver a proposal before its adjustments.
  const hasDeletedAdjustments = state.adjustments.some(({ groupId }) => groupId === proposal.id);
  if (proposal.state !== 'applied' || !hasDeletedAdjustments) return proposal.state;
  return changes.every(isRestored) ? 'undone' : 'superseded';
}

function getCautions(state, proposal, context) {
  // The preview is discarded, so its ids only need to differ from each other.
  let idCount = 0;
  const createId = () => `${proposal.id}.${idCount++}`;
  const previewContext = { today: context.today, now: proposal.createdAt, createId };
  try {
    const { changedState, refusals } = previewProposal(state, proposal, previewContext);
    return { warnings: listChangeWarnings(state, changedState, previewContext), refusals };
  } catch (error) {
    // applyProposal throws the same refusal.
    if (error instanceof CommandError) return NO_CAUTIONS;
    throw error;
  }
}

/**
 * Returns `{ status, canUndo, changes, warnings, refusals }`. `status` is a proposal state, 'expired'
 * or 'superseded'. A change is `{ sessionId, session, actions }`, with no session once that has left
 * the plan. While pending, `warnings` are from listChangeWarnings and `refusals` from applyRequest.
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
  const hasOpenSession = changes.some(
    ({ sessionId, session }) =>
      findSessionDate(state, sessionId) >= context.today && session?.status !== 'done',
  );
  const cautions = status === 'pending' ? getCautions(state, proposal, context) : NO_CAUTIONS;
  return { status, canUndo: status === 'applied' && hasOpenSession, changes, ...cautions };
}
