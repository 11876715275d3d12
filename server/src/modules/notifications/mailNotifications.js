import {getParticipant} from '../../mime/addresses.js';
import {createNotification, sendPush} from './notifications.js';

const NO_SUBJECT = '(no subject)';

const TITLE_FORMATTERS = {
  receipt: contactName => `${contactName} opened your email`,
  followup: contactName => `No reply from ${contactName}`,
  failure: contactName => `Not delivered to ${contactName}`,
};

function getContactName(message, address) {
  return getParticipant(message, address).name || address;
}

/** Tells the sender of `message` about its recipient `address`. `fields` is `{kind, createdAt?}`. */
export async function notifyAboutMessage(context, message, address, fields) {
  const {id, mailboxId, threadId, folder, subject} = message;
  const contactName = getContactName(message, address);
  await createNotification(
    context,
    mailboxId,
    {...fields, refId: id, messageId: id, details: {contactName}},
    {
      title: TITLE_FORMATTERS[fields.kind](contactName),
      body: subject || NO_SUBJECT,
      target: {threadId, folder},
    },
  );
}

export function pushNewMail(context, message) {
  const {mailboxId, threadId, folder, fromAddress, subject, snippet} = message;
  sendPush(context, mailboxId, {
    kind: 'mail',
    title: getContactName(message, fromAddress) || 'New mail',
    body: subject || snippet || NO_SUBJECT,
    target: {threadId, folder},
  });
}
