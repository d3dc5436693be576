export { formatRequest } from './formatRequest.js';
export { interpretMessage, parseCoachRequest } from './interpretMessage.js';
export { applyProposal, cancelProposal, createProposal, undoProposal } from './proposalCommands.js';
export { describeProposal, listProposals } from './proposalQueries.js';
