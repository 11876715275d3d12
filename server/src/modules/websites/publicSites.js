import {getAccount} from '../accounts/index.js';
import {findBookingUrl} from '../bookingPages/index.js';
import {getSiteUrl} from './hostnames.js';
import {getLogoPath, getLogoUrl} from './logos.js';
import {findContactMailbox, findContent} from './queries.js';
import {renderSite} from './renderSite.js';

/** Resolved on each render, so that the page follows changes to the team and its addresses. */
export async function resolveLinks(
  {config, db},
  domain,
  {logoId, contactMailboxId},
) {
  const contact = await findContactMailbox(
    db,
    domain.accountId,
    contactMailboxId,
  );
  return {
    url: getSiteUrl(config, domain),
    contactAddress: contact?.address,
    bookingUrl: contact && (await findBookingUrl({config, db}, contact.id)),
    logoUrl: getLogoUrl(config, logoId),
  };
}

/** Resolves to undefined unless `domain` is active and its account has a published site. */
export async function findPublishedContent(db, domain) {
  if (domain?.status !== 'active') {
    return undefined;
  }
  const {deletionRequestedAt} = await getAccount(db, domain.accountId);
  return deletionRequestedAt
    ? undefined
    : findContent(db, domain.accountId, 'published');
}

export async function renderPublishedSite(context, domain) {
  const content = await findPublishedContent(context.db, domain);
  if (!content) {
    return undefined;
  }
  const links = await resolveLinks(context, domain, content);
  return renderSite(content, {
    ...links,
    logoSource: content.logoId && getLogoPath(content.logoId),
  });
}
