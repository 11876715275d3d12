import {getAccount, getUser} from '../accounts/index.js';
import {findAccountDomain} from '../domains/index.js';
import {getMailbox, listSenderIdentities} from '../mailboxes/index.js';

export async function getProfile({config, db}, {userId, accountId, mailboxId}) {
  const [user, account, domain, mailbox, identities] = await Promise.all([
    getUser(db, userId),
    getAccount(db, accountId),
    findAccountDomain(db, accountId),
    mailboxId ? getMailbox(db, mailboxId) : null,
    mailboxId ? listSenderIdentities(db, mailboxId) : [],
  ]);
  return {
    user: {id: user.id, recoveryEmail: user.recoveryEmail, role: user.role},
    account,
    domain: domain ?? null,
    mailbox,
    fromAddresses: identities.map(identity => identity.address),
    freeDomainZone: config.freeDomainZone,
  };
}
