export {
  claimAddress,
  replacePrimaryAddress,
  resolveRecipient,
} from './addresses.js';
export {createMailbox} from './createMailbox.js';
export {
  findReceivingAddress,
  getMailbox,
  listAccountMailboxes,
  listSenderIdentities,
  selectMailboxes,
  transferAddresses,
  updateDisplayName,
} from './queries.js';
