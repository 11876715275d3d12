import {buffer} from 'node:stream/consumers';
import {ConflictError, NotFoundError} from '../../errors.js';
import {
  addStorageUsage,
  deleteBlobs,
  readBlob,
  storeBlob,
} from '../storage/index.js';
import {
  insertAttachment,
  listAttachments,
  listUnusedAttachments,
} from './queries.js';
import {enqueueScan} from './scanAttachments.js';

export function serializeAttachment({id, name, size, mime, scanStatus}) {
  return {id, name, size, mime, scanStatus, url: `/attachments/${id}`};
}

export function sumAttachmentSizes(attachments) {
  return attachments.reduce(
    (byteCount, attachment) => byteCount + attachment.size,
    0,
  );
}

export function assertAttachmentClean({id, scanStatus}) {
  if (scanStatus !== 'clean') {
    throw new ConflictError(
      `attachment_${scanStatus}`,
      `Attachment ${id} has scanStatus ${scanStatus}`,
    );
  }
}

/** Resolves in the order of `attachmentIds`, without repeats. Throws unless all are in the mailbox. */
export async function getAttachments(db, mailboxId, attachmentIds) {
  const attachments =
    attachmentIds.length > 0
      ? await listAttachments(db, mailboxId, attachmentIds)
      : [];
  return [...new Set(attachmentIds)].map(id => {
    const attachment = attachments.find(candidate => candidate.id === id);
    if (!attachment) {
      throw new NotFoundError('Attachment', id, {code: 'attachment_not_found'});
    }
    return attachment;
  });
}

/** Apart from the virus scan, this is the only reader of attachment bytes. */
function readCleanAttachment(db, attachment) {
  assertAttachmentClean(attachment);
  return readBlob(db, attachment.blobId);
}

export async function openAttachment({db}, mailboxId, attachmentId) {
  const [attachment] = await getAttachments(db, mailboxId, [attachmentId]);
  return {attachment, chunks: readCleanAttachment(db, attachment)};
}

export function readAttachmentContent(db, attachment) {
  return buffer(readCleanAttachment(db, attachment));
}

/** Stores parsed parts as pending attachments. The caller counts them toward the storage usage. */
export async function storeAttachments({db, clock}, mailboxId, parts) {
  const attachments = [];
  for (const {content, isInline, ...metadata} of parts) {
    const blobId = await storeBlob(db, mailboxId, content);
    const attachment = await insertAttachment(db, {
      ...metadata,
      mailboxId,
      blobId,
      size: content.length,
      createdAt: clock.getCurrentTime(),
    });
    attachments.push({...attachment, isInline});
  }
  if (attachments.some(({scanStatus}) => scanStatus === 'pending')) {
    await enqueueScan(db, attachments);
  }
  return attachments;
}

/** Deletes those of `attachmentIds` that no message uses. The caller holds the mailbox lock. */
export async function deleteUnusedAttachments({db}, mailboxId, attachmentIds) {
  const attachments = await listUnusedAttachments(db, mailboxId, attachmentIds);
  await deleteBlobs(
    db,
    attachments.map(attachment => attachment.blobId),
  );
  await addStorageUsage(db, mailboxId, -sumAttachmentSizes(attachments));
}
