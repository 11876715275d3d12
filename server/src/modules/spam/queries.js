import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';
import {prepareQuery} from '../../db/prepareQuery.js';

export function findSpamSettings(db, mailboxId) {
  return db
    .selectFrom('spamSettings')
    .select('sensitivity')
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirst();
}

export async function upsertSpamSettings(db, mailboxId, settings) {
  await db
    .insertInto('spamSettings')
    .values({...settings, mailboxId})
    .onConflict(conflict => conflict.column('mailboxId').doUpdateSet(settings))
    .execute();
}

/** Resolves to one `{sensitivity, actions}`, with an action for each address. What is not set is `null`. */
export const selectSenderPolicy = prepareQuery(
  (db, {mailboxId, addresses}) => sql`
    select
      (select sensitivity from spam_settings where mailbox_id = ${mailboxId}) as sensitivity,
      array(
        select (select action from sender_rules where mailbox_id = ${mailboxId} and address = sender)
        from unnest((select ${addresses}::text[])) as sender
      ) as actions
  `,
);

export function listSenderRuleRows(
  db,
  mailboxId,
  {action, afterAddress, limit},
) {
  return db
    .selectFrom('senderRules')
    .select(['id', 'address'])
    .where('mailboxId', '=', mailboxId)
    .where('action', '=', action)
    .where('address', '>', afterAddress)
    .orderBy('address')
    .limit(limit)
    .execute();
}

export function upsertSenderRules(db, mailboxId, action, addresses) {
  return db
    .insertInto('senderRules')
    .values(addresses.map(address => ({mailboxId, address, action})))
    .onConflict(conflict =>
      conflict.columns(['mailboxId', 'address']).doUpdateSet({action}),
    )
    .returning(['id', 'address'])
    .execute();
}

export function deleteSenderRule(db, {mailboxId, action, id}) {
  return db
    .deleteFrom('senderRules')
    .where(({and}) => and({mailboxId, action, id}))
    .returning('id')
    .executeTakeFirst();
}

export async function clearSpamReasons(db, messageIds) {
  await db
    .updateTable('messageContents')
    .set({spamReason: null})
    .where(isAnyOf('messageId', messageIds))
    .execute();
}
