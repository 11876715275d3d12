import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';
import {prepareQuery} from '../../db/prepareQuery.js';

/** The arrays are parallel. An empty name keeps the known one. */
export const upsertContacts = prepareQuery(
  (
    db,
    {mailboxId, sentCount, addresses, names, searchTexts, lastSeenTimes},
  ) => sql`
    insert into contacts (mailbox_id, sent_count, address, name, search_text, last_seen_at)
    select ${mailboxId}, ${sentCount}, *
    from unnest(${addresses}::text[], ${names}::text[], ${searchTexts}::text[], ${lastSeenTimes}::timestamptz[])
    on conflict (mailbox_id, address) do update set
      name = case excluded.name when '' then contacts.name else excluded.name end,
      search_text = case excluded.name when '' then contacts.search_text else excluded.search_text end,
      sent_count = contacts.sent_count + excluded.sent_count,
      last_seen_at = greatest(contacts.last_seen_at, excluded.last_seen_at)
  `,
);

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

/** A contact that both mailboxes have keeps the target's name and counts. */
export async function copyContacts(db, sourceMailboxId, targetMailboxId) {
  await sql`
    insert into contacts (mailbox_id, address, name, search_text, sent_count, last_seen_at)
    select ${targetMailboxId}, address, name, search_text, sent_count, last_seen_at
    from contacts where mailbox_id = ${sourceMailboxId}
    on conflict do nothing
  `.execute(db);
}
