import groupBy from 'lodash/groupBy.js';

import { getSession } from '../adaptation/sessionQueries.js';
import { listRecords } from '../records.js';
import { isProposalExpired, listProposalAdjustments } from './proposalCommands.js';

/** Returns the proposals, oldest first. */
export function listProposals(state) {
  return listRecords(state, 'proposals');
}

function getProposalStatus(state, proposal, context) {
  if (isProposalExpired(proposal, context)) return 'expired';
  if (proposal.state !== 'applied') return proposal.state;
  // The Session sheet can undo the adjustments without changing the proposal.
  return listProposalAdjustments(state, proposal.id).length > 0 ? 'applied' : 'undone';
}

/**
 * Returns `{ status, canUndo, changes }`. `status` is the proposal's state or 'expired'. A change is
 * `{ sessionId, session, actions }`, with no session once that has left the plan.
 */
export function describeProposal(state, proposal, context) {
  const status = getProposalStatus(state, proposal, context);
  const changes = Object.entries(groupBy(proposal.actions, 'sessionId')).map(
    ([sessionId, actions]) => ({
      sessionId,
      session: getSession(state, sessionId, context),
      actions,
    }),
  );
  const hasOpenSession = changes.some(
    ({ session }) => session?.date >= context.today && session.status !== 'done',
  );
  return { status, canUndo: status === 'applied' && hasOpenSession, changes };
}
