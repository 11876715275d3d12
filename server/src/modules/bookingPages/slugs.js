import {MAX_SLUG_LENGTH} from '@firmpost/common/limits/booking';
import {SLUG_PATTERN} from '@firmpost/common/schemas/booking';
import {ConflictError} from '../../errors.js';
import {tokenizeText} from '../../text/tokenizeText.js';
import {getMailbox} from '../mailboxes/index.js';
import {
  deleteOldestSlugs,
  findSlugOwnerId,
  getBusinessName,
  upsertSlug,
} from './queries.js';

/** Keeps old links working, without letting one mailbox reserve every name. */
const MAX_SLUG_COUNT = 20;

function toSlug(text) {
  return tokenizeText(text)
    .filter(token => SLUG_PATTERN.test(token))
    .join('-');
}

/** Built from names and not from the address, which a public link should not reveal. */
export async function suggestSlug(db, mailboxId) {
  const {displayName} = await getMailbox(db, mailboxId);
  const businessName = await getBusinessName(db, mailboxId);
  for (const slug of [displayName, `${displayName} ${businessName}`].map(
    toSlug,
  )) {
    if (
      slug &&
      slug.length <= MAX_SLUG_LENGTH &&
      !(await findSlugOwnerId(db, slug))
    ) {
      return slug;
    }
  }
  return `meet-${mailboxId.slice(0, 8)}`;
}

export async function claimSlug(db, mailboxId, slug) {
  if (!(await upsertSlug(db, {slug, mailboxId}))) {
    throw new ConflictError('slug_taken', 'slug belongs to another mailbox', {
      field: 'slug',
    });
  }
  await deleteOldestSlugs(db, mailboxId, MAX_SLUG_COUNT);
}
