import {MAX_ALIAS_COUNT} from '@firmpost/common/limits/writing';
import {ConflictError, NotFoundError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {claimAddress, listMailboxAddresses} from '../mailboxes/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {updateAliasAddresses} from './queries.js';

function isPrimary({kind}) {
  return kind === 'primary';
}

function emitAliasesChange(context, mailboxId) {
  emitToMailbox(context, mailboxId, {topic: 'aliases'});
  emitToMailbox(context, mailboxId, {topic: 'profile'});
}

/**
 * An alias is a local part, with one address on each domain that its mailbox has been on. It has the id
 * of the oldest, and shows the one on the current domain.
 */
export async function listAliases({db}, mailboxId) {
  const addresses = await listMailboxAddresses(db, mailboxId);
  const primary = addresses.find(isPrimary);
  const aliasesByLocalPart = new Map();
  for (const {
    id,
    localPart,
    address,
    domainId,
    isEnabled,
    createdAt,
  } of addresses.filter(({kind}) => kind === 'alias')) {
    const alias = aliasesByLocalPart.get(localPart) ?? {
      id,
      localPart,
      address,
      deliversTo: primary.address,
      enabled: isEnabled,
      createdAt,
    };
    aliasesByLocalPart.set(
      localPart,
      domainId === primary.domainId ? {...alias, address} : alias,
    );
  }
  return [...aliasesByLocalPart.values()];
}

export function createAlias(context, {mailboxId, role}, localPart) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const {domainId} = (
      await listMailboxAddresses(transaction.db, mailboxId)
    ).find(isPrimary);
    await claimAddress(
      transaction,
      {domainId, localPart, mailboxId, kind: 'alias'},
      {isAdmin: role === 'admin'},
    );
    const aliases = await listAliases(transaction, mailboxId);
    if (aliases.length > MAX_ALIAS_COUNT) {
      throw new ConflictError(
        'alias_limit',
        `Mailbox ${mailboxId} already has ${MAX_ALIAS_COUNT} aliases`,
        {field: 'localPart'},
      );
    }
    emitAliasesChange(transaction, mailboxId);
    return aliases.find(alias => alias.localPart === localPart);
  });
}

function updateAlias(context, mailboxId, aliasId, columns) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const alias = (await listAliases(transaction, mailboxId)).find(
      ({id}) => id === aliasId,
    );
    if (!alias) {
      throw new NotFoundError('Alias', aliasId);
    }
    await updateAliasAddresses(
      transaction.db,
      mailboxId,
      alias.localPart,
      columns,
    );
    emitAliasesChange(transaction, mailboxId);
    return alias;
  });
}

export async function setAliasEnabled(context, mailboxId, aliasId, enabled) {
  return {
    ...(await updateAlias(context, mailboxId, aliasId, {isEnabled: enabled})),
    enabled,
  };
}

export async function deleteAlias(context, mailboxId, aliasId) {
  await updateAlias(context, mailboxId, aliasId, {
    mailboxId: null,
    releasedByMailboxId: mailboxId,
  });
}

/** The old addresses keep receiving. An alias whose name is taken on `domainId` stays where it is. */
export async function copyAliasesToDomain(transaction, mailboxId, domainId) {
  for (const {localPart, enabled} of await listAliases(
    transaction,
    mailboxId,
  )) {
    try {
      await claimAddress(
        transaction,
        {domainId, localPart, mailboxId, kind: 'alias', isEnabled: enabled},
        {isAdmin: true},
      );
    } catch (error) {
      if (!(error instanceof ConflictError)) {
        throw error;
      }
    }
  }
  emitAliasesChange(transaction, mailboxId);
}
