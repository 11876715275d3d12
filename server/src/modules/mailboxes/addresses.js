import {ConflictError, ForbiddenError} from '../../errors.js';
import {splitAddress} from '../../mime/addresses.js';
import {
  demotePrimaryAddress,
  findAdminAddress,
  findReceivingAddress,
  isRecoveryEmailOfOtherUser,
  promoteAddress,
  upsertAddress,
} from './queries.js';

/** RFC 2142 section 4 and RFC 5321 section 4.5.1: every domain must accept these. */
const REQUIRED_LOCAL_PARTS = ['postmaster', 'abuse'];

/** Certificate authorities accept mail to these as proof of owning the domain. */
const ADMIN_ONLY_LOCAL_PARTS = [
  ...REQUIRED_LOCAL_PARTS,
  'admin',
  'administrator',
  'hostmaster',
  'webmaster',
];

/** Assigns `{domainId, localPart, mailboxId, kind}`. Only an admin can reassign a released address. */
export async function claimAddress({db, clock}, address, {isAdmin}) {
  if (!isAdmin && ADMIN_ONLY_LOCAL_PARTS.includes(address.localPart)) {
    throw new ForbiddenError(
      'forbidden',
      `localPart ${address.localPart} requires an admin`,
      {field: 'localPart'},
    );
  }
  if (await isRecoveryEmailOfOtherUser(db, address)) {
    throw new ConflictError(
      'address_reserved',
      `localPart is another user's recoveryEmail in domain ${address.domainId}`,
      {field: 'localPart'},
    );
  }
  const row = await upsertAddress(
    db,
    {isEnabled: true, ...address, createdAt: clock.getCurrentTime()},
    {canReuseReleased: isAdmin},
  );
  if (!row) {
    throw new ConflictError(
      'address_taken',
      `localPart is taken in domain ${address.domainId}`,
      {field: 'localPart'},
    );
  }
  return row;
}

/**
 * Resolves an envelope recipient to `{mailboxId, address}`, where `address` is one of that mailbox's
 * own, or to `undefined` when no mailbox receives it.
 */
export async function resolveRecipient({db}, recipient) {
  const {localPart: taggedLocalPart, domainName} = splitAddress(
    recipient.toLowerCase(),
  );
  const [localPart] = taggedLocalPart.split('+');

  const match = await findReceivingAddress(db, {localPart, domainName});
  if (!match && REQUIRED_LOCAL_PARTS.includes(localPart)) {
    return findAdminAddress(db, domainName);
  }
  return match;
}

/** Makes `{domainId, localPart, mailboxId}` the mailbox's primary address. The old one keeps receiving. */
export async function replacePrimaryAddress(transaction, address) {
  await demotePrimaryAddress(transaction.db, address.mailboxId);
  if (!(await promoteAddress(transaction.db, address))) {
    await claimAddress(
      transaction,
      {...address, kind: 'primary'},
      {isAdmin: true},
    );
  }
}
