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
  listMailboxAddresses,
  listSenderIdentities,
  selectMailboxes,
  transferAddresses,
  updateDisplayName,
} from './queries.js';
