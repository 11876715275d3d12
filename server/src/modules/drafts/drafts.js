import {NotFoundError} from '../../errors.js';
import {convertHtmlToText} from '../../html/textConversion.js';
import {
  listMessageAttachments,
  serializeAttachment,
} from '../attachments/index.js';
import {
  deleteMessages,
  getMessageWithContent,
  serializeSummary,
} from '../messages/index.js';
import {listProposedTimes} from '../proposals/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {resolveDraft} from './resolveDraft.js';
import {findDraft, writeDraft} from './writeDraft.js';

/** Resolves to the editable fields of any message that was written in the mailbox. */
export async function readDraft({db}, mailboxId, messageId) {
  const message = await getMessageWithContent(db, mailboxId, messageId);
  if (message.draftHtml === null) {
    throw new NotFoundError('Draft', messageId);
  }
  const attachments = await listMessageAttachments(db, mailboxId, [messageId]);
  return {
    ...serializeSummary(message),
    bodyHtml: message.draftHtml,
    signatureId: message.signatureId,
    followUpDays: message.followUpDays,
    followUpAt: message.followUpAt,
    proposedTimes: await listProposedTimes(db, messageId),
    replyToMessageId:
      message.sourceRelation === 'reply' ? message.sourceMessageId : null,
    forwardMessageId:
      message.sourceRelation === 'forward' ? message.sourceMessageId : null,
    attachments: attachments
      .filter(attachment => !attachment.isInline)
      .map(serializeAttachment),
  };
}

export function saveDraft(context, mailboxId, draftId, input) {
  const body = {html: input.bodyHtml, text: convertHtmlToText(input.bodyHtml)};

  return runWithMailboxLock(context, mailboxId, async transaction => {
    const draft = await resolveDraft(transaction, mailboxId, input);
    await writeDraft(transaction, draft, body, {
      id: draftId,
      state: 'draft',
      folder: 'drafts',
    });
    return readDraft(transaction, mailboxId, draftId);
  });
}

export async function deleteDraft(context, mailboxId, draftId) {
  await runWithMailboxLock(context, mailboxId, async transaction => {
    if (!(await findDraft(transaction.db, mailboxId, draftId))) {
      throw new NotFoundError('Draft', draftId);
    }
    await deleteMessages(transaction, mailboxId, [draftId]);
  });
}
