import {runInTransaction} from '../../db/runInTransaction.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {emitAccountChange} from '../accounts/index.js';
import {consumeDomainRequestLimit, getDomain} from './connectedDomains.js';
import {fetchDnsAnswers} from './dnsAnswers.js';
import {notifyAdmins} from './domainNotices.js';
import {getNextStatus, getRecheckDelayMs} from './domainStatus.js';
import {acquireOwnership} from './ownership.js';
import {
  findDomain,
  lockDomain,
  lockDomainName,
  updateDomain,
} from './queries.js';
import {listRequiredRecords} from './records.js';

function hasAllRecords(config, domain) {
  return listRequiredRecords(config, domain).every(record => record.ok);
}

function hasFailedQuery(config, domain) {
  return listRequiredRecords(config, domain).some(
    record => record.state === 'lookup_failed',
  );
}

/** Returns `domain` as it is after a check. A failed query never changes the status. */
function applyAnswers(
  {config, clock},
  domain,
  {dnsAnswers, isOwned, isRequested},
) {
  const now = clock.getCurrentTime();
  const checked = {...domain, dnsAnswers, checkedAt: now};
  if (isRequested && !['active', 'verifying'].includes(domain.status)) {
    Object.assign(checked, {status: 'verifying', verificationStartedAt: now});
  }
  if (hasFailedQuery(config, checked)) {
    return isRequested ? checked : {...domain, checkedAt: now};
  }
  checked.nxdomainSince = dnsAnswers.isNxdomain
    ? (domain.nxdomainSince ?? now)
    : null;
  return {
    ...checked,
    status: getNextStatus(
      checked,
      isOwned && hasAllRecords(config, checked),
      now,
    ),
  };
}

function getNoticeEvent(config, before, after) {
  if (after.status !== before.status) {
    return after.status === 'verifying' ? null : after.status;
  }
  if (after.status !== 'active' || hasFailedQuery(config, after)) {
    return null;
  }
  if (after.nxdomainSince && !before.nxdomainSince) {
    return 'nxdomain';
  }
  return hasAllRecords(config, before) && !hasAllRecords(config, after)
    ? 'recordsChanged'
    : null;
}

async function saveCheck(db, domain) {
  const {
    id: domainId,
    accountId,
    status,
    dnsAnswers,
    checkedAt,
    verificationStartedAt,
    nxdomainSince,
  } = domain;
  await updateDomain(db, domainId, {
    status,
    dnsAnswers,
    checkedAt,
    verificationStartedAt,
    nxdomainSince,
  });
  const delayMs = getRecheckDelayMs(domain, checkedAt);
  if (delayMs) {
    await enqueueJob(
      db,
      'recheckDomain',
      {accountId, domainId, checkedAt},
      {delayMs},
    );
  }
}

/** Queries DNS before the transaction starts, so that a slow name server holds no lock. */
async function checkDomain(context, {id, accountId, name}, {isRequested}) {
  const dnsAnswers = await fetchDnsAnswers(context.dnsResolver, name);

  await runInTransaction(context, async transaction => {
    const {config, db} = transaction;
    await lockDomainName(db, name);
    const domain = await lockDomain(db, accountId, id);
    // It may have been renamed or removed during the queries.
    if (domain?.name !== name) {
      return;
    }
    const isOwned = await acquireOwnership(transaction, domain, dnsAnswers.txt);
    const checkedDomain = applyAnswers(transaction, domain, {
      dnsAnswers,
      isOwned,
      isRequested,
    });
    await saveCheck(db, checkedDomain);

    const eventName = getNoticeEvent(config, domain, checkedDomain);
    if (eventName) {
      await notifyAdmins(db, domain, eventName);
    }
    emitAccountChange(transaction, accountId);
  });
}

export async function verifyDomain(context, accountId, domainId) {
  const domain = await getDomain(context, accountId, domainId);
  if (domain.source === 'connected') {
    await consumeDomainRequestLimit(context, accountId);
    await checkDomain(context, {...domain, accountId}, {isRequested: true});
  }
  return getDomain(context, accountId, domainId);
}

/** Every check schedules the next one, so a job whose `checkedAt` is outdated has been replaced. */
export async function recheckDomain(context, {accountId, domainId, checkedAt}) {
  const domain = await findDomain(context.db, accountId, domainId);
  if (domain?.checkedAt?.toISOString() === checkedAt) {
    await checkDomain(context, domain, {isRequested: false});
  }
}
