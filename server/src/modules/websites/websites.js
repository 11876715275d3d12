import {isDeepStrictEqual} from 'node:util';
import {
  publishedWebsiteSchema,
  websiteDraftSchema,
} from '@firmpost/common/schemas/websites';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, NotFoundError} from '../../errors.js';
import {validateInput} from '../../http/validateInput.js';
import {emitToAccount} from '../../liveEvents.js';
import {getAccount, lockAccount} from '../accounts/index.js';
import {listAccountDomains} from '../domains/index.js';
import {getDirectUrl} from './hostnames.js';
import {resolveLinks} from './publicSites.js';
import {
  deleteContent,
  findContactMailbox,
  findContent,
  findLogo,
  upsertContent,
} from './queries.js';
import {renderSite} from './renderSite.js';

function createDomainError(accountId) {
  return new ConflictError(
    'website_needs_domain',
    `Account ${accountId} has no active primary domain`,
  );
}

async function getPrimaryDomain(db, accountId) {
  const domain = (await listAccountDomains(db, accountId)).find(
    ({isPrimary}) => isPrimary,
  );
  if (!domain) {
    throw createDomainError(accountId);
  }
  return domain;
}

async function getDraft(db, {id, name}) {
  return (
    (await findContent(db, id, 'draft')) ??
    websiteDraftSchema.cast({businessName: name})
  );
}

export async function getWebsite(context, accountId) {
  const {config, db} = context;
  const account = await getAccount(db, accountId);
  const domain = await getPrimaryDomain(db, accountId);
  const draft = await getDraft(db, account);
  const publishedContent = await findContent(db, accountId, 'published');
  const links = await resolveLinks(context, domain, draft);

  return {
    id: accountId,
    accountId,
    ...draft,
    ...links,
    directUrl: getDirectUrl(config, domain),
    published: Boolean(publishedContent),
    hasUnpublishedChanges: !isDeepStrictEqual(draft, publishedContent),
    previewHtml: renderSite(
      {...draft, businessName: draft.businessName || account.name},
      {...links, logoSource: links.logoUrl},
    ),
  };
}

function changeWebsite(context, accountId, applyChange) {
  return runInTransaction(context, async transaction => {
    await lockAccount(transaction.db, accountId);
    await applyChange(transaction.db);
    emitToAccount(transaction, accountId, {topic: 'website'});
    return getWebsite(transaction, accountId);
  });
}

export function saveWebsite(context, accountId, content) {
  const {logoId, contactMailboxId} = content;
  return changeWebsite(context, accountId, async db => {
    if (logoId && (await findLogo(db, logoId))?.accountId !== accountId) {
      throw new NotFoundError('Logo', logoId, {code: 'logo_not_found'});
    }
    if (
      contactMailboxId &&
      (await findContactMailbox(db, accountId, contactMailboxId))?.id !==
        contactMailboxId
    ) {
      throw new NotFoundError('Mailbox', contactMailboxId);
    }
    await upsertContent(db, accountId, 'draft', content);
  });
}

export function publishWebsite(context, accountId) {
  return changeWebsite(context, accountId, async db => {
    const content = validateInput(
      publishedWebsiteSchema,
      await getDraft(db, await getAccount(db, accountId)),
    );
    const {status} = await getPrimaryDomain(db, accountId);
    if (
      status !== 'active' ||
      !(await findContactMailbox(db, accountId, null))
    ) {
      throw createDomainError(accountId);
    }
    await upsertContent(db, accountId, 'draft', content);
    await upsertContent(db, accountId, 'published', content);
  });
}

export function unpublishWebsite(context, accountId) {
  return changeWebsite(context, accountId, db =>
    deleteContent(db, accountId, 'published'),
  );
}
