import {MAX_MAILBOX_STORAGE_BYTES} from '@firmpost/common/limits/mail';
import {sql} from 'kysely';
import {TooLargeError} from '../../errors.js';

/** Builds the statement without running it. `byteCount` is negative when storage is freed. */
export function buildUsageUpdate(db, mailboxId, byteCount) {
  return db
    .insertInto('mailboxUsage')
    .values({mailboxId, storageBytes: byteCount})
    .onConflict(conflict =>
      conflict.column('mailboxId').doUpdateSet({
        storageBytes: sql`mailbox_usage.storage_bytes + excluded.storage_bytes`,
      }),
    );
}

export async function addStorageUsage(db, mailboxId, byteCount) {
  await buildUsageUpdate(db, mailboxId, byteCount).execute();
}

export async function transferStorageUsage(db, storeId, targetMailboxId) {
  const usage = await db
    .deleteFrom('mailboxUsage')
    .where('mailboxId', '=', storeId)
    .returning('storageBytes')
    .executeTakeFirst();
  await addStorageUsage(db, targetMailboxId, usage?.storageBytes ?? 0);
}

/** An SQL condition. `mailboxId` is a value or a column reference. */
export function isMailboxFull(mailboxId) {
  return sql`exists (
    select from mailbox_usage
    where mailbox_id = ${mailboxId} and storage_bytes >= ${MAX_MAILBOX_STORAGE_BYTES}
  )`;
}

export async function assertStorageAvailable(db, mailboxId) {
  const {isFull} = await db
    .selectNoFrom(isMailboxFull(mailboxId).as('isFull'))
    .executeTakeFirstOrThrow();
  if (isFull) {
    throw new TooLargeError(
      'mailbox_full',
      `Mailbox ${mailboxId} has reached ${MAX_MAILBOX_STORAGE_BYTES} bytes`,
    );
  }
}
