import {getAccount, getUser} from '../accounts/index.js';
import {describeTotp} from '../auth/index.js';
import {describeDeletion} from '../deletion/index.js';
import {findAccountDomain} from '../domains/index.js';
import {getMailbox, listSenderIdentities} from '../mailboxes/index.js';

export async function getProfile({config, db}, {userId, accountId, mailboxId}) {
  const [user, account, domain, mailbox, identities, totp] = await Promise.all([
    getUser(db, userId),
    getAccount(db, accountId),
    findAccountDomain(db, accountId),
    mailboxId ? getMailbox(db, mailboxId) : null,
    mailboxId ? listSenderIdentities(db, mailboxId) : [],
    describeTotp(db, userId),
  ]);
  const {recoveryEmail, role, isPasswordTemporary} = user;
  return {
    user: {
      id: userId,
      recoveryEmail,
      role,
      isPasswordTemporary,
      needsRecoveryEmail: !user.hasExternalRecoveryEmail,
    },
    totp,
    account,
    deletion: describeDeletion(account, user),
    domain: domain ?? null,
    mailbox,
    canSend: Boolean(mailbox) && domain.status === 'active',
    fromAddresses: identities
      .filter(
        ({kind, domainStatus}) =>
          kind === 'primary' || domainStatus === 'active',
      )
      .map(identity => identity.address),
    freeDomainZone: config.freeDomainZone,
  };
}
