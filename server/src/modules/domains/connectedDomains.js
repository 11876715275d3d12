import {randomBytes} from 'node:crypto';
import {MAX_DOMAIN_COUNT} from '@firmpost/common/limits/accounts';
import {HOUR_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, NotFoundError} from '../../errors.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {generateDkimKeys} from './dkimKeys.js';
import {parseConnectedDomainName} from './domainName.js';
import {
  deleteDomain,
  findDomain,
  insertDomain,
  listAccountDomains,
  lockDomain,
  updateDomain,
} from './queries.js';
import {listRecords} from './records.js';

function serializeDomain(config, domain) {
  const {
    id,
    name,
    source,
    status,
    isPrimary,
    isOwnedElsewhere,
    verifiedAt,
    checkedAt,
  } = domain;
  return {
    id,
    name,
    source,
    status,
    isPrimary,
    isOwned: Boolean(verifiedAt),
    isOwnedElsewhere,
    verifiedAt,
    checkedAt,
    records: listRecords(config, domain),
  };
}

export async function listDomains({config, db}, accountId) {
  const domains = await listAccountDomains(db, accountId);
  return domains.map(domain => serializeDomain(config, domain));
}

export async function getDomain({config, db}, accountId, domainId) {
  const domain = await findDomain(db, accountId, domainId);
  if (!domain) {
    throw new NotFoundError('Domain', domainId);
  }
  return serializeDomain(config, domain);
}

/** Limits the requests that generate a key pair or query DNS. */
export async function consumeDomainRequestLimit(
  {config, rateLimiter},
  accountId,
) {
  await rateLimiter.consumeAttempt({
    name: 'domainRequestsPerAccount',
    key: accountId,
    maxCount: config.rateLimits.domainRequestsPerAccount,
    windowMs: HOUR_MS,
    errorCode: 'too_many_requests',
  });
}

function assertNameUnused(domains, name) {
  if (domains.some(domain => domain.name === name)) {
    throw new ConflictError(
      'domain_exists',
      `The account already has domain ${name}`,
      {field: 'name'},
    );
  }
}

/** Records a claim. It reserves nothing until its TXT record is seen. */
export async function connectDomain(context, accountId, nameText) {
  const name = parseConnectedDomainName(context.config, nameText);
  await consumeDomainRequestLimit(context, accountId);
  const dkimKeys = await generateDkimKeys(context.config);

  return runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    await lockAccount(db, accountId);
    const domains = await listAccountDomains(db, accountId);
    assertNameUnused(domains, name);
    if (domains.length >= MAX_DOMAIN_COUNT) {
      throw new ConflictError(
        'domain_limit',
        `Account ${accountId} has ${domains.length} domains`,
      );
    }
    const {id} = await insertDomain(db, {
      ...dkimKeys,
      accountId,
      name,
      source: 'connected',
      status: 'pending',
      verificationToken: randomBytes(16).toString('hex'),
      createdAt: clock.getCurrentTime(),
    });
    emitAccountChange(transaction, accountId);
    return getDomain(transaction, accountId, id);
  });
}

/** An owned domain may be receiving mail, so only a claim can be renamed or removed. */
async function lockUnownedDomain(db, accountId, domainId) {
  await lockAccount(db, accountId);
  const domain = await lockDomain(db, accountId, domainId);
  if (!domain) {
    throw new NotFoundError('Domain', domainId);
  }
  if (domain.verifiedAt) {
    throw new ConflictError('domain_in_use', `Domain ${domainId} is owned`);
  }
  return domain;
}

/** Corrects a mistyped name. The domain's addresses follow it. */
export function renameDomain(context, accountId, domainId, nameText) {
  const name = parseConnectedDomainName(context.config, nameText);

  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const domain = await lockUnownedDomain(db, accountId, domainId);
    if (name !== domain.name) {
      assertNameUnused(await listAccountDomains(db, accountId), name);
      await updateDomain(db, domainId, {
        name,
        status: 'pending',
        dnsAnswers: null,
        checkedAt: null,
        nxdomainSince: null,
      });
      emitAccountChange(transaction, accountId);
    }
    return getDomain(transaction, accountId, domainId);
  });
}

export function removeDomain(context, accountId, domainId) {
  return runInTransaction(context, async transaction => {
    const domain = await lockUnownedDomain(transaction.db, accountId, domainId);
    if (domain.isPrimary) {
      throw new ConflictError('domain_in_use', `Domain ${domainId} is primary`);
    }
    await deleteDomain(transaction.db, domainId);
    emitAccountChange(transaction, accountId);
  });
}
