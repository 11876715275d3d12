import {emitAccountChange} from '../accounts/index.js';
import {notifyAdmins} from './domainNotices.js';
import {findVerifiedDomain, updateDomain} from './queries.js';
import {checkVerification} from './recordChecks.js';

function hasProof(domain, txtValues) {
  return (
    checkVerification(txtValues ?? [], domain.verificationToken).state ===
    'found'
  );
}

/**
 * Resolves to whether `domain` owns its name, and takes ownership if `txtValues` hold its token and
 * not the current owner's. The caller holds `lockDomainName`.
 */
export async function acquireOwnership(transaction, domain, txtValues) {
  const {db, clock} = transaction;
  if (domain.verifiedAt) {
    return true;
  }
  const currentOwner = await findVerifiedDomain(db, domain.name);
  if (
    !hasProof(domain, txtValues) ||
    (currentOwner && hasProof(currentOwner, txtValues))
  ) {
    return false;
  }
  if (currentOwner) {
    await updateDomain(db, currentOwner.id, {
      status: 'failed',
      verifiedAt: null,
      dnsAnswers: null,
      checkedAt: null,
    });
    await notifyAdmins(db, currentOwner, 'ownershipLost');
    emitAccountChange(transaction, currentOwner.accountId);
  }
  await updateDomain(db, domain.id, {verifiedAt: clock.getCurrentTime()});
  return true;
}
