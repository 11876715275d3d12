import {createInlineImageMatcher} from '../../html/inlineImages.js';
import {getParticipant} from '../../mime/addresses.js';
import {composeSignedMessage} from '../../mime/composeSignedMessage.js';
import {toAttachmentPart} from '../../mime/toAttachmentPart.js';
import {
  listMessageAttachments,
  readAttachmentContent,
} from '../attachments/index.js';
import {getSigningKey} from '../domains/index.js';

async function loadAttachmentParts(db, {id, mailboxId, html}) {
  const isInlineImage = createInlineImageMatcher(html);
  const parts = [];
  for (const attachment of await listMessageAttachments(db, mailboxId, [id])) {
    const content = await readAttachmentContent(db, attachment);
    parts.push(
      toAttachmentPart(attachment, content, isInlineImage(attachment)),
    );
  }
  return parts;
}

/** Builds the signed message. Every attempt has the same Message-ID and Date, and none has a Bcc header. */
export async function buildMime(context, message, domainName) {
  const toParticipant = address => getParticipant(message, address);
  const hasVisibleRecipient = message.to.length + message.cc.length > 0;
  return composeSignedMessage(
    {
      messageId: message.internetMessageId,
      date: message.claimedAt,
      from: toParticipant(message.fromAddress),
      to: hasVisibleRecipient
        ? message.to.map(toParticipant)
        : 'undisclosed-recipients:;',
      cc: message.cc.map(toParticipant),
      subject: message.subject,
      inReplyTo:
        message.sourceRelation === 'reply'
          ? message.referenceIds.at(-1)
          : undefined,
      references: message.referenceIds,
      text: `${message.text}\n`,
      html: message.html,
      attachments: await loadAttachmentParts(context.db, message),
    },
    await getSigningKey(context, domainName),
  );
}
