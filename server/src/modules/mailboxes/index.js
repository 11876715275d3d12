export {claimAddress, resolveRecipient} from './addresses.js';
export {createMailbox} from './createMailbox.js';
export {
  findReceivingAddress,
  getMailbox,
  listAccountMailboxes,
  listSenderIdentities,
} from './queries.js';
export {registerRoutes} from './routes.js';
