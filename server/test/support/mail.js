import {randomUUID} from 'node:crypto';
import {
  MAX_MAILBOX_STORAGE_BYTES,
  UNDO_WINDOW_MS,
} from '@firmpost/common/limits/mail';
import {runInTransaction} from '../../src/db/runInTransaction.js';
import {parseMessage} from '../../src/mime/parseMessage.js';
import {storeMessages} from '../../src/modules/messages/index.js';
import {addStorageUsage} from '../../src/modules/storage/index.js';
import {addMilliseconds} from '../../src/time.js';
import {createFileForm, getSuccessBody} from './httpClient.js';
import {createExternalAddress} from './testServer.js';

export async function listConversations({client}, query = {folder: 'inbox'}) {
  return getSuccessBody(await client.get('/messages', query)).items;
}

export async function listSubjects(user, query) {
  return (await listConversations(user, query)).map(
    conversation => conversation.subject,
  );
}

export async function readMessage({client}, messageId, query) {
  return getSuccessBody(await client.get(`/messages/${messageId}`, query));
}

export async function readNewestMessage(user, folder = 'inbox') {
  const [conversation] = await listConversations(user, {folder});
  return readMessage(user, conversation.id);
}

/** The folders that hold conversations, as `{folder: [totalCount, unreadCount]}`. */
export async function getFolderCounts({client}) {
  const {items} = getSuccessBody(await client.get('/folders'));
  const counters = items.filter(
    item => item.totalCount !== 0 || item.unreadCount !== 0,
  );
  return Object.fromEntries(
    counters.map(item => [item.folder, [item.totalCount, item.unreadCount]]),
  );
}

export function postAttachment(
  {client},
  {name = 'Quote.pdf', type = 'application/pdf', content = '%PDF-1.4'} = {},
) {
  return client.post('/attachments', createFileForm(name, content, type));
}

export function postSignaturePhoto({client}, content) {
  return client.post('/signatures/photos', createFileForm('photo', content));
}

export async function uploadAttachment(user, file) {
  return getSuccessBody(await postAttachment(user, file));
}

export function postSend({client}, fields, headers) {
  return client.post(
    '/messages/send',
    {
      to: [createExternalAddress()],
      subject: 'Quote',
      bodyHtml: '<p>Hello</p>',
      ...fields,
    },
    headers,
  );
}

/** Resolves to the summary of a message that is still in its undo window. */
export async function queueMessage(user, fields) {
  return getSuccessBody(await postSend(user, fields));
}

export async function saveDraft({client}, fields, draftId = randomUUID()) {
  return getSuccessBody(await client.put(`/drafts/${draftId}`, fields));
}

/** Delivers mail to `user` over SMTP, and resolves to it as the API returns it, with its `messageId`. */
export async function receiveMessage({externalMail, context}, user, fields) {
  const {messageId} = await externalMail.sendMessage({
    to: user.address,
    subject: 'Kitchen refit',
    text: 'Hello',
    ...fields,
  });
  const {id} = await context.db
    .selectFrom('messages')
    .select('id')
    .where(({and}) =>
      and({mailboxId: user.mailboxId, internetMessageId: messageId}),
    )
    .executeTakeFirstOrThrow();
  return {...(await readMessage(user, id)), messageId};
}

/** Sends mail past its undo window. `external` is the copy that its first recipient got, if any. */
export async function sendMessage(server, user, fields) {
  const {id, to, cc, bcc} = await queueMessage(user, fields);
  await server.advanceClock(UNDO_WINDOW_MS);
  const [external] = await server.externalMail.listMessages(
    [...to, ...cc, ...bcc][0],
  );
  return {...(await readMessage(user, id)), external};
}

export async function moveThread({client}, {threadId}, targetFolder, folder) {
  return getSuccessBody(
    await client.post('/threads/move', {
      threadIds: [threadId],
      folder,
      targetFolder,
    }),
  );
}

export async function fillMailbox({context}, {mailboxId}) {
  await addStorageUsage(context.db, mailboxId, MAX_MAILBOX_STORAGE_BYTES);
}

export async function countRows({context}, {mailboxId}, tableName) {
  return (
    await context.db
      .selectFrom(tableName)
      .select('mailboxId')
      .where('mailboxId', '=', mailboxId)
      .execute()
  ).length;
}

/** Stores plain-text mail without SMTP, for tests that need many messages. Each is newer than the last. */
export async function seedMessages({context}, {mailboxId, address}, messages) {
  const startTime = context.clock.getCurrentTime();
  await runInTransaction(context, async transaction => {
    for (const [
      index,
      {subject, text = '', references = '', folder = 'inbox'},
    ] of messages.entries()) {
      const raw = `From: jonas@weberhaus.example\r\nTo: ${address}\r\nSubject: ${subject}\r\nMessage-ID: <${randomUUID()}@external.example>\r\nReferences: ${references}\r\n\r\n${text}`;
      const receivedAt = addMilliseconds(startTime, index - messages.length);
      await storeMessages(transaction, mailboxId, [
        {
          parsedMessage: await parseMessage(Buffer.from(raw)),
          attributes: {folder, receivedAt},
        },
      ]);
    }
  });
}

export async function listAllPages({client}, query) {
  const pages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = getSuccessBody(
      await client.get('/messages', {...query, cursor}),
    );
    pages.push(page.items);
    cursor = page.nextCursor;
  }
  return pages;
}
