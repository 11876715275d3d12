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

export async function isMailboxFull(db, mailboxId) {
  const usage = await db
    .selectFrom('mailboxUsage')
    .select('storageBytes')
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirst();
  return usage?.storageBytes >= MAX_MAILBOX_STORAGE_BYTES;
}

export async function assertStorageAvailable(db, mailboxId) {
  if (await isMailboxFull(db, mailboxId)) {
    throw new TooLargeError(
      'mailbox_full',
      `Mailbox ${mailboxId} has reached ${MAX_MAILBOX_STORAGE_BYTES} bytes`,
    );
  }
}
