export {
  findProposalMessage,
  listInvitees,
  renderProposal,
} from './proposals.js';
export {listProposedTimes, replaceProposedTimes} from './queries.js';
