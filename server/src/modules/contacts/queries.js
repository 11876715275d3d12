import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';

/** A message without a display name keeps the known one. */
export async function upsertContacts(db, contacts) {
  await db
    .insertInto('contacts')
    .values(contacts)
    .onConflict(conflict =>
      conflict.columns(['mailboxId', 'address']).doUpdateSet({
        name: sql`case excluded.name when '' then contacts.name else excluded.name end`,
        searchText: sql`case excluded.name when '' then contacts.search_text else excluded.search_text end`,
        sentCount: sql`contacts.sent_count + excluded.sent_count`,
        lastSeenAt: sql`greatest(contacts.last_seen_at, excluded.last_seen_at)`,
      }),
    )
    .execute();
}

/** `substrings` must hold no LIKE wildcard. */
export function listMatchingContacts(db, mailboxId, substrings, limit) {
  const patterns = substrings.map(substring => `%${substring}%`);
  return db
    .selectFrom('contacts')
    .select(['address', 'name', 'sentCount'])
    .where('mailboxId', '=', mailboxId)
    .where(sql`search_text like all(${patterns})`)
    .orderBy('sentCount', 'desc')
    .orderBy('lastSeenAt', 'desc')
    .limit(limit)
    .execute();
}

export async function deleteContacts(db, mailboxId, addresses) {
  await db
    .deleteFrom('contacts')
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('address', addresses))
    .execute();
}
