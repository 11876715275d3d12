import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {createExternalAddress} from './testServer.js';

function getSuccessBody({status, body}) {
  assert.ok(
    status < 300,
    `Request failed with ${status}: ${JSON.stringify(body)}`,
  );
  return body;
}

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
  const form = new FormData();
  form.set('file', new Blob([content], {type}), name);
  return client.post('/attachments', form);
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
