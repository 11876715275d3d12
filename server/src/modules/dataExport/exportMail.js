import {buffer} from 'node:stream/consumers';
import {formatMboxEntry} from '../../mbox/mboxEntry.js';
import {listMessageAttachments} from '../attachments/index.js';
import {findMessage} from '../messages/index.js';
import {readBlob} from '../storage/index.js';
import {findExportedMessage, listMessageIds} from './mailQueries.js';
import {rebuildMessage} from './rebuildMessage.js';

/** Scheduled mail becomes a draft, since no importing program would send it. */
const FOLDER_LABELS = {
  inbox: 'Inbox',
  sent: 'Sent',
  drafts: 'Drafts',
  scheduled: 'Drafts',
  archive: 'Archive',
  spam: 'Spam',
  trash: 'Trash',
};
const STATE_LABELS = {draft: 'Drafts', sent: 'Sent', failed: 'Sent'};

function listLabels({folder, state}) {
  return [...new Set([FOLDER_LABELS[folder], STATE_LABELS[state]])].filter(
    Boolean,
  );
}

async function buildMboxEntry(context, message, onBlockedAttachment) {
  const {
    id,
    mailboxId,
    rawBlobId,
    draftHtml,
    fromAddress,
    subject,
    receivedAt,
  } = message;
  const attachments = await listMessageAttachments(context.db, mailboxId, [id]);
  const blockedAttachments = attachments.filter(
    ({scanStatus}) => scanStatus !== 'clean',
  );
  // An imported draft keeps its source, which editing makes outdated.
  const isSourceUsable =
    rawBlobId && draftHtml === null && blockedAttachments.length === 0;
  const raw = isSourceUsable
    ? await buffer(readBlob(context.db, rawBlobId))
    : await rebuildMessage(context, message, attachments);
  for (const {name, scanStatus} of blockedAttachments) {
    onBlockedAttachment({name, scanStatus, fromAddress, subject, receivedAt});
  }
  return formatMboxEntry({...message, raw, labels: listLabels(message)});
}

/** Resolves to `undefined` for a message that is deleted before or while it is read. */
async function readMboxEntry(
  context,
  mailboxId,
  messageId,
  onBlockedAttachment,
) {
  const message = await findExportedMessage(context.db, mailboxId, messageId);
  try {
    return (
      message && (await buildMboxEntry(context, message, onBlockedAttachment))
    );
  } catch (error) {
    if (await findMessage(context.db, mailboxId, messageId)) {
      throw error;
    }
    return undefined;
  }
}

/** Yields each message as an mbox entry, oldest first, holding no connection between them. */
export async function* exportMail(context, mailboxId, onBlockedAttachment) {
  for (const messageId of await listMessageIds(context.db, mailboxId)) {
    const entry = await readMboxEntry(
      context,
      mailboxId,
      messageId,
      onBlockedAttachment,
    );
    if (entry) {
      yield entry;
    }
  }
}
