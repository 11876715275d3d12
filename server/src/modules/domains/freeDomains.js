import {MAX_DOMAIN_ALTERNATIVE_COUNT} from '@firmpost/common/limits/accounts';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {isReservedLabel, listSimilarLabels} from './freeDomainLabels.js';
import {insertDomain, insertIssuedName, listIssuedNames} from './queries.js';

function toDomainName(config, label) {
  return `${label}.${config.freeDomainZone}`;
}

export async function checkFreeDomain({config, db}, label) {
  const candidates = [label, ...listSimilarLabels(label)].filter(
    candidate => !isReservedLabel(config, candidate),
  );
  const issuedNames = await listIssuedNames(
    db,
    candidates.map(candidate => toDomainName(config, candidate)),
  );
  const availableLabels = candidates.filter(
    candidate => !issuedNames.includes(toDomainName(config, candidate)),
  );

  const available = availableLabels.includes(label);
  return {
    available,
    alternatives: available
      ? []
      : availableLabels.slice(0, MAX_DOMAIN_ALTERNATIVE_COUNT),
  };
}

/** The zone's wildcard records already serve the name, so the domain is active at once. */
export function reserveFreeDomain(context, accountId, label) {
  const name = toDomainName(context.config, label);
  const now = context.clock.getCurrentTime();

  return runInTransaction(context, async transaction => {
    await lockAccount(transaction.db, accountId);
    const isIssued =
      !isReservedLabel(context.config, label) &&
      (await insertIssuedName(transaction.db, name));
    if (!isIssued) {
      throw new ConflictError(
        'domain_taken',
        `Domain ${name} is reserved or already issued`,
        {field: 'name'},
      );
    }
    const domain = await insertDomain(transaction.db, {
      accountId,
      name,
      source: 'free',
      status: 'active',
      verifiedAt: now,
      createdAt: now,
    });
    if (!domain) {
      throw new ConflictError(
        'free_domain_limit',
        `Account ${accountId} already has a free domain`,
      );
    }
    emitAccountChange(transaction, accountId);
    return domain;
  });
}
