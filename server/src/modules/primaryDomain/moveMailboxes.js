import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {copyAliasesToDomain} from '../aliases/index.js';
import {
  findAccountDomain,
  getDomain,
  reserveFreeDomain,
  setPrimaryDomain,
} from '../domains/index.js';
import {
  listAccountMailboxes,
  replacePrimaryAddress,
} from '../mailboxes/index.js';
import {replaceSignatureAddress} from '../signatures/index.js';

async function moveMailbox(transaction, {id: mailboxId, localPart}, domainId) {
  try {
    await replacePrimaryAddress(transaction, {domainId, localPart, mailboxId});
  } catch (error) {
    throw error instanceof ConflictError
      ? new ConflictError('address_conflict', error.message)
      : error;
  }
}

/** Gives every mailbox, or none, its primary address on `domainId`. */
export function moveMailboxes(context, accountId, domainId) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockAccount(db, accountId);
    const {name, status} = await getDomain(transaction, accountId, domainId);
    if (status !== 'active') {
      throw new ConflictError(
        'domain_not_ready',
        `Domain ${domainId} has status ${status}`,
      );
    }
    const mailboxes = await listAccountMailboxes(db, accountId);
    for (const mailbox of mailboxes) {
      await moveMailbox(transaction, mailbox, domainId);
    }
    // After every primary address, so that no alias can take the name of one.
    for (const {id, address, localPart} of mailboxes) {
      await copyAliasesToDomain(transaction, id, domainId);
      await replaceSignatureAddress(
        transaction,
        id,
        address,
        `${localPart}@${name}`,
      );
    }
    await setPrimaryDomain(db, accountId, domainId);
    emitAccountChange(transaction, accountId);
  });
}

/** Reserves a free domain. It replaces a primary domain that is unproven, whose addresses receive nothing. */
export function addFreeDomain(context, accountId, label) {
  return runInTransaction(context, async transaction => {
    const {id} = await reserveFreeDomain(transaction, accountId, label);
    const primaryDomain = await findAccountDomain(transaction.db, accountId);
    if (!primaryDomain.isOwned) {
      await moveMailboxes(transaction, accountId, id);
    }
    return getDomain(transaction, accountId, id);
  });
}
