import {
  listMessageAttachments,
  serializeAttachment,
} from '../attachments/index.js';
import {listMeetings} from '../calendar/index.js';
import {listRecipients, serializeFollowUp} from '../messages/index.js';
import {searchMessages} from '../search/index.js';
import {listMessagesWithAddress} from './queries.js';

/** For each direction. With `MAX_MESSAGE_COUNT`, it makes the cost independent of the mailbox's size. */
const MAX_THREAD_COUNT = 50;
const MAX_MESSAGE_COUNT = 500;
/** For each list of the result. */
const MAX_ITEM_COUNT = 50;

/** Search matches the words of an address, so its threads are then checked for the address itself. */
async function listRecentMessages(context, mailboxId, address) {
  const messageIds = await Promise.all(
    ['from', 'to'].map(field =>
      searchMessages(context, mailboxId, {
        query: `${field}:${address}`,
        limit: MAX_THREAD_COUNT,
      }),
    ),
  );
  return listMessagesWithAddress(context.db, mailboxId, {
    messageIds: messageIds.flat(),
    address,
    limit: MAX_MESSAGE_COUNT,
  });
}

function keepFirstOfEach(items, field) {
  return items.filter(
    (item, index) =>
      items.findIndex(other => other[field] === item[field]) === index,
  );
}

function summarizeMessage({
  id,
  threadId,
  folder,
  subject,
  snippet,
  receivedAt,
}) {
  return {id, threadId, folder, subject, snippet, receivedAt};
}

async function listOpens(db, sentMessages, address) {
  const recipients = await listRecipients(
    db,
    sentMessages.filter(({openCount}) => openCount > 0).map(({id}) => id),
  );
  return recipients
    .filter(
      recipient => recipient.address === address && recipient.openCount > 0,
    )
    .map(({messageId, openCount, lastOpenedAt}) => ({
      ...summarizeMessage(sentMessages.find(({id}) => id === messageId)),
      openCount,
      lastOpenedAt,
    }))
    .sort((first, second) => second.lastOpenedAt - first.lastOpenedAt);
}

async function listFiles(db, mailboxId, messages) {
  const messageIds = messages
    .filter(({attachmentCount}) => attachmentCount > 0)
    .slice(0, MAX_ITEM_COUNT)
    .map(({id}) => id);
  const attachments = await listMessageAttachments(db, mailboxId, messageIds);
  const files = messageIds.flatMap(id =>
    attachments.filter(
      ({messageId, isInline}) => messageId === id && !isInline,
    ),
  );
  return keepFirstOfEach(files.slice(0, MAX_ITEM_COUNT), 'id').map(
    serializeAttachment,
  );
}

function findName(address, messages, meetings) {
  const names = [
    ...messages
      .filter(({fromAddress}) => fromAddress === address)
      .concat(messages)
      .map(({displayNames}) => displayNames[address]),
    ...meetings
      .flatMap(({organizer, attendees}) => [organizer, ...attendees])
      .filter(person => person?.address === address)
      .map(({name}) => name),
  ];
  return names.find(Boolean) ?? '';
}

/** What the mailbox has recently exchanged and planned with `address`. */
export async function getContactActivity(context, mailboxId, address) {
  const [messages, {upcoming, past}] = await Promise.all([
    listRecentMessages(context, mailboxId, address),
    listMeetings(context, mailboxId, address),
  ]);
  const sentMessages = messages.filter(({state}) => state !== 'received');
  const exchangedMessages = messages.filter(
    ({state, fromAddress}) => state !== 'received' || fromAddress === address,
  );
  const [opens, files] = await Promise.all([
    listOpens(context.db, sentMessages, address),
    listFiles(context.db, mailboxId, exchangedMessages),
  ]);

  return {
    address,
    name: findName(address, messages, [...upcoming, ...past]),
    conversations: keepFirstOfEach(messages, 'threadId')
      .slice(0, MAX_ITEM_COUNT)
      .map(summarizeMessage),
    opens: opens.slice(0, MAX_ITEM_COUNT),
    followUps: sentMessages
      .filter(({followUpStatus}) => ['waiting', 'due'].includes(followUpStatus))
      .slice(0, MAX_ITEM_COUNT)
      .map(message => ({
        ...summarizeMessage(message),
        ...serializeFollowUp(message.id, message),
      })),
    upcomingMeetings: upcoming.slice(0, MAX_ITEM_COUNT),
    pastMeetings: past.slice(0, MAX_ITEM_COUNT),
    files,
  };
}
