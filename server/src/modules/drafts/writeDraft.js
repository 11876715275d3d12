import {randomUUID} from 'node:crypto';
import {ConflictError} from '../../errors.js';
import {trimReferenceIds} from '../../mime/messageIds.js';
import {deleteAttachmentLinks} from '../attachments/index.js';
import {findMessage, refreshThreads, writeMessage} from '../messages/index.js';
import {replaceProposedTimes} from '../proposals/index.js';
import {assertStorageAvailable} from '../storage/index.js';

/** Resolves to `undefined` for an unknown id, and throws for a message that is not a draft. */
export async function findDraft(db, mailboxId, messageId) {
  const message = await findMessage(db, mailboxId, messageId);
  if (message && message.state !== 'draft') {
    throw new ConflictError(
      'not_a_draft',
      `Message ${messageId} has state ${message.state}`,
    );
  }
  return message;
}

/**
 * Creates or replaces a draft from a result of `resolveDraft`. `columns` has its `id`, `state`, `folder`
 * and any other columns of `messages`. The caller holds the mailbox lock.
 */
export async function writeDraft(transaction, draft, {text, html}, columns) {
  const {db, clock} = transaction;
  const {
    mailboxId,
    source,
    identity,
    to,
    cc,
    bcc,
    displayNames,
    subject,
    attachments,
  } = draft;
  const previous = await findDraft(db, mailboxId, columns.id);
  if (previous) {
    await deleteAttachmentLinks(db, previous.id);
  } else {
    await assertStorageAvailable(db, mailboxId);
  }
  // Read again under the lock: the source may have been deleted, or its thread merged.
  const currentSource = source && (await findMessage(db, mailboxId, source.id));
  const threadId =
    currentSource?.threadId ?? previous?.threadId ?? randomUUID();
  const sizeBytes = Buffer.byteLength(text) + Buffer.byteLength(html);

  const message = await writeMessage(transaction, mailboxId, {
    message: {
      ...columns,
      threadId,
      to,
      cc,
      bcc,
      displayNames,
      subject,
      fromAddress: identity.address,
      receivedAt: clock.getCurrentTime(),
      isRead: true,
      trackReceipt: draft.trackReceipt,
      sizeBytes,
    },
    content: {
      text,
      html,
      draftHtml: draft.bodyHtml,
      signatureId: draft.signature?.id ?? null,
      followUpDays: draft.followUpDays,
      followUpAt: draft.followUpAt,
      referenceIds: source
        ? trimReferenceIds([...source.referenceIds, source.internetMessageId])
        : [],
      sourceMessageId: currentSource?.id ?? null,
      sourceRelation: source?.relation ?? null,
    },
    attachments,
    addedBytes: sizeBytes - (previous?.sizeBytes ?? 0),
  });
  if (previous || draft.proposedTimes.length > 0) {
    await replaceProposedTimes(db, message.id, draft.proposedTimes);
  }
  await refreshThreads(transaction, mailboxId, [
    threadId,
    previous?.threadId ?? threadId,
  ]);
  return message;
}
