import {enqueueJob} from '../../jobs/enqueueJob.js';
import {emitToMailbox} from '../../liveEvents.js';
import {readBlob} from '../storage/index.js';
import {
  listAttachmentThreadIds,
  listPendingAttachments,
  updateAttachment,
} from './queries.js';

/** Months of retries, because a file whose job gave up would stay blocked for good. */
const MAX_SCAN_ATTEMPT_COUNT = 1000;

export async function enqueueScan(db, attachments) {
  const attachmentIds = attachments.map(attachment => attachment.id);
  await enqueueJob(
    db,
    'scanAttachments',
    {attachmentIds},
    {maxAttemptCount: MAX_SCAN_ATTEMPT_COUNT},
  );
}

/** Resolves to the attachment with its verdict. Rejects while the scanner is down. */
export async function scanAttachment({db, virusScanner}, {id, blobId}) {
  return updateAttachment(db, id, {
    scanStatus: await virusScanner.scanFile(readBlob(db, blobId)),
  });
}

export async function scanAttachments(context, {attachmentIds}) {
  const attachments = await listPendingAttachments(context.db, attachmentIds);
  if (attachments.length === 0) {
    return;
  }
  for (const attachment of attachments) {
    await scanAttachment(context, attachment);
  }
  const threadIds = await listAttachmentThreadIds(context.db, attachmentIds);
  emitToMailbox(context, attachments[0].mailboxId, {topic: 'mail', threadIds});
}
