import {randomBytes} from 'node:crypto';
import {
  createAccount,
  createUser,
  hashPassword,
} from '../../server/src/modules/accounts/index.js';
import {createSession} from '../../server/src/modules/auth/index.js';
import {reserveFreeDomain} from '../../server/src/modules/domains/index.js';
import {createMailbox} from '../../server/src/modules/mailboxes/index.js';
import {createConnectedDomain} from './connectedDomains.js';

export function createUniqueName(prefix) {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}

export function createExternalAddress() {
  return `${createUniqueName('person')}@external.example`;
}

async function createCredentials({
  email = createExternalAddress(),
  password = createUniqueName('password'),
}) {
  return {
    email,
    password,
    userFields: {
      recoveryEmail: email,
      passwordHash: await hashPassword(password),
    },
  };
}

async function addMailbox(context, user, mailboxFields) {
  const mailbox = await createMailbox(context, user, mailboxFields);
  return {
    ...user,
    mailboxId: mailbox.id,
    address: mailbox.address,
    displayName: mailbox.displayName,
  };
}

/**
 * Creates an account and its admin through the server's operations. `stage` is the last onboarding
 * step that is done: `account`, `domain` or `mailbox`. With `publishedKinds`, the domain is the
 * connected `<domainLabel>.example`, with those records in DNS.
 */
export async function createOwner(context, options = {}) {
  const {
    stage = 'mailbox',
    businessName = 'Harbor & Pine',
    domainLabel = createUniqueName('company'),
    localPart = 'maya',
    displayName = 'Maya Lind',
  } = options;
  const {userFields, ...credentials} = await createCredentials(options);
  const {id: userId, accountId} = await createAccount(context, {
    businessName,
    ...userFields,
  });
  const owner = {...credentials, userId, accountId};
  if (stage === 'account') {
    return owner;
  }
  owner.domain = options.publishedKinds
    ? await createConnectedDomain(
        context,
        accountId,
        `${domainLabel}.example`,
        options.publishedKinds,
      )
    : await reserveFreeDomain(context, accountId, domainLabel);
  return stage === 'domain'
    ? owner
    : addMailbox(context, owner, {localPart, displayName});
}

export async function createTeammate(
  context,
  {accountId, domain},
  options = {},
) {
  const {
    role = 'member',
    localPart = 'tom',
    displayName = 'Tom Okafor',
  } = options;
  const {userFields, ...credentials} = await createCredentials(options);
  const {id: userId} = await createUser(context, {
    accountId,
    role,
    ...userFields,
  });
  return addMailbox(
    context,
    {...credentials, userId, accountId, domain},
    {localPart, displayName},
  );
}

export async function addSession(context, user) {
  return {
    ...user,
    session: await createSession(context, user.userId, 'Test phone'),
  };
}
