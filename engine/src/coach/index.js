export { parseCoachRequest } from './parseCoachRequest.js';
export { applyProposal, cancelProposal, createProposal, undoProposal } from './proposalCommands.js';
export { describeProposal, listProposals } from './proposalQueries.js';
