import {SLUG_PATTERN} from '@firmpost/common/schemas/booking';
import {NotFoundError} from '../../errors.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {findPage, findSlugOwnerId, getBusinessName} from './queries.js';

export function getPagePath({slug}) {
  return `/book/${slug}`;
}

export function getPageUrl({publicUrl}, page) {
  return publicUrl + getPagePath(page);
}

/**
 * Resolves to `{mailboxId, name, address, businessName, page, isBookable}`, or to `undefined` for a
 * mailbox that is deleted or pending deletion. `page` is undefined until it is first saved.
 */
export async function findHost(db, mailboxId) {
  const [identity] = await listSenderIdentities(db, mailboxId);
  if (!identity) {
    return undefined;
  }
  const page = await findPage(db, mailboxId);
  return {
    mailboxId,
    name: identity.displayName,
    address: identity.address,
    businessName: await getBusinessName(db, mailboxId),
    page,
    isBookable: Boolean(page?.enabled) && identity.domainStatus === 'active',
  };
}

export async function getHost(db, mailboxId) {
  const host = await findHost(db, mailboxId);
  if (!host) {
    throw new NotFoundError('Host', mailboxId);
  }
  return host;
}

export async function getHostBySlug(db, slug) {
  const normalizedSlug = slug.toLowerCase();
  const mailboxId =
    SLUG_PATTERN.test(normalizedSlug) &&
    (await findSlugOwnerId(db, normalizedSlug));
  if (!mailboxId) {
    throw new NotFoundError('Booking page', 'with that slug');
  }
  return getHost(db, mailboxId);
}

/** Resolves to null unless the mailbox is taking bookings. */
export async function findBookingUrl({config, db}, mailboxId) {
  const host = await findHost(db, mailboxId);
  return host?.isBookable ? getPageUrl(config, host.page) : null;
}
