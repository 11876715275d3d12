import MailComposer from 'nodemailer/lib/mail-composer';
import {getParticipant} from '../../mime/addresses.js';
import {formatExportedMessageId} from '../../mime/messageIds.js';
import {toAttachmentPart} from '../../mime/toAttachmentPart.js';
import {readAttachmentContent} from '../attachments/index.js';

const BLOCK_REASONS = {
  infected: 'it contains a virus',
  unscannable: 'it couldn’t be checked for viruses',
  pending: 'its virus check hadn’t finished. Export again later to include it',
};

async function loadAttachmentPart(db, attachment) {
  const {name, scanStatus, isInline} = attachment;
  if (scanStatus !== 'clean') {
    return {
      filename: `${name}.blocked.txt`,
      contentType: 'text/plain; charset=utf-8',
      content: `Firmpost left out “${name}” because ${BLOCK_REASONS[scanStatus]}.\n`,
    };
  }
  return toAttachmentPart(
    attachment,
    await readAttachmentContent(db, attachment),
    isInline,
  );
}

/** Builds MIME from a message's stored fields, with a notice in place of each blocked attachment. */
export async function rebuildMessage({config, db}, message, attachments) {
  const {id, referenceIds} = message;
  const toParticipant = address => getParticipant(message, address);
  const parts = [];
  for (const attachment of attachments) {
    parts.push(await loadAttachmentPart(db, attachment));
  }
  const mime = new MailComposer({
    messageId:
      message.internetMessageId ??
      formatExportedMessageId(id, config.mailHostname),
    date: message.sentAt ?? message.receivedAt,
    from: toParticipant(message.fromAddress),
    to: message.to.map(toParticipant),
    cc: message.cc.map(toParticipant),
    bcc: message.bcc.map(toParticipant),
    replyTo: message.replyTo.map(toParticipant),
    subject: message.subject,
    inReplyTo: referenceIds.at(-1),
    references: referenceIds,
    text: message.text,
    html: message.html,
    attachments: parts,
    disableFileAccess: true,
    disableUrlAccess: true,
  }).compile();
  mime.keepBcc = true;
  return mime.build();
}
