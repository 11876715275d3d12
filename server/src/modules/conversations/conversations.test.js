import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {
  countRows,
  getFolderCounts,
  listAllPages,
  listConversations,
  listSubjects,
  moveThread,
  queueMessage,
  readMessage,
  receiveMessage,
  saveDraft,
  sendMessage,
  seedMessages,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {getTimeFromNow} from '../../../test/support/time.js';

const server = await startTestServer();

const ATTACHMENTS = [{filename: 'Plan.pdf', content: '%PDF'}];

/** One thread with a received message, a sent reply and a draft. */
async function createMixedThread() {
  const owner = await server.createOwner();
  const message = await receiveMessage(server, owner);
  await sendMessage(server, owner, {
    replyToMessageId: message.id,
    bodyHtml: '',
  });
  await saveDraft(owner, {replyToMessageId: message.id});
  return {owner, message};
}

async function listUsedFolders(owner) {
  return Object.keys(await getFolderCounts(owner));
}

function updateFlags({client}, {threadId}, flags) {
  return client.patch('/threads', {
    threadIds: [threadId],
    folder: 'inbox',
    ...flags,
  });
}

test('GET /messages summarizes a thread by its newest message in the folder', async () => {
  const owner = await server.createOwner();
  const first = await receiveMessage(server, owner, {attachments: ATTACHMENTS});
  const second = await receiveMessage(server, owner, {
    inReplyTo: first.messageId,
  });
  await saveDraft(owner, {replyToMessageId: second.id});

  const [{id, messageCount, unreadCount, attachmentCount, attachmentName}] =
    await listConversations(owner);

  assert.deepEqual(
    {id, messageCount, unreadCount, attachmentCount, attachmentName},
    {
      id: second.id,
      messageCount: 3,
      unreadCount: 2,
      attachmentCount: 1,
      attachmentName: 'Plan.pdf',
    },
  );
});

test('GET /messages pages through every conversation, newest first', async () => {
  const owner = await server.createOwner();
  const subjects = Array.from({length: 52}, (_, index) => `Order ${index}`);
  await seedMessages(
    server,
    owner,
    subjects.map(subject => ({subject})),
  );

  const pages = await listAllPages(owner, {folder: 'inbox'});

  assert.deepEqual(
    pages.map(page => page.length),
    [50, 2],
  );
  assert.deepEqual(
    pages.flat().map(item => item.subject),
    subjects.toReversed(),
  );
});

test('GET /messages rejects a malformed cursor', async () => {
  const {client} = await server.createOwner();

  assert.equal(
    (await client.get('/messages', {cursor: 'nonsense'})).status,
    400,
  );
});

test('GET /messages applies each filter', async () => {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {subject: 'unread'});
  await updateFlags(
    owner,
    await receiveMessage(server, owner, {subject: 'starred'}),
    {isRead: true, isStarred: true},
  );
  await updateFlags(
    owner,
    await receiveMessage(server, owner, {
      subject: 'attachments',
      attachments: ATTACHMENTS,
    }),
    {isRead: true},
  );

  const results = await Promise.all(
    ['unread', 'starred', 'attachments'].map(filter =>
      listSubjects(owner, {folder: 'inbox', filter}),
    ),
  );

  assert.deepEqual(results, [['unread'], ['starred'], ['attachments']]);
});

test('PATCH /threads marks all messages read, but only the newest unread', async () => {
  const owner = await server.createOwner();
  const first = await receiveMessage(server, owner);
  const second = await receiveMessage(server, owner, {
    inReplyTo: first.messageId,
  });

  await updateFlags(owner, first, {isRead: true});
  await updateFlags(owner, first, {isRead: false});

  assert.deepEqual(
    [
      (await readMessage(owner, first.id)).isRead,
      (await readMessage(owner, second.id)).isRead,
    ],
    [true, false],
  );
});

for (const [folder, targetFolder, expectedFolders] of [
  ['inbox', 'archive', ['sent', 'drafts', 'archive']],
  ['sent', 'archive', ['inbox', 'drafts', 'archive']],
  ['inbox', 'spam', ['sent', 'drafts', 'spam']],
  ['inbox', 'trash', ['trash']],
  ['drafts', 'trash', ['inbox', 'sent', 'trash']],
]) {
  test(`POST /threads/move from ${folder} to ${targetFolder} leaves a mixed thread in ${expectedFolders.join(', ')}`, async () => {
    const {owner, message} = await createMixedThread();

    await moveThread(owner, message, targetFolder, folder);

    assert.deepEqual(await listUsedFolders(owner), expectedFolders);
  });
}

test('POST /threads/move to inbox returns each message to its own folder', async () => {
  const {owner, message} = await createMixedThread();
  await moveThread(owner, message, 'trash');

  await moveThread(owner, message, 'inbox', 'trash');

  assert.deepEqual(await listUsedFolders(owner), ['inbox', 'sent', 'drafts']);
});

test('POST /threads/move leaves a scheduled message scheduled', async () => {
  const owner = await server.createOwner();
  const message = await queueMessage(owner, {
    bodyHtml: '',
    sendAt: getTimeFromNow(server, DAY_MS),
  });

  assert.deepEqual(await moveThread(owner, message, 'trash'), {moved: []});
});

test('POST /threads/undo-move restores the previous folder', async () => {
  const owner = await server.createOwner();
  const message = await receiveMessage(server, owner);
  await moveThread(owner, message, 'archive');
  const result = await moveThread(owner, message, 'trash', 'archive');

  await owner.client.post('/threads/undo-move', result);

  assert.deepEqual(await getFolderCounts(owner), {archive: [1, 1]});
});

test('POST /threads/undo-move does not put received mail in Drafts', async () => {
  const owner = await server.createOwner();
  const {id} = await receiveMessage(server, owner);

  await owner.client.post('/threads/undo-move', {
    moved: [{id, folder: 'drafts'}],
  });

  assert.deepEqual(await listUsedFolders(owner), ['inbox']);
});

test('POST /threads/delete removes only the messages in Trash', async () => {
  const owner = await server.createOwner();
  const message = await receiveMessage(server, owner);
  await moveThread(owner, message, 'trash');
  await receiveMessage(server, owner, {inReplyTo: message.messageId});

  await owner.client.post('/threads/delete', {threadIds: [message.threadId]});

  assert.deepEqual(await getFolderCounts(owner), {inbox: [1, 1]});
});

test('DELETE /folders/trash/messages leaves no row of the mail', async () => {
  const owner = await server.createOwner();
  await moveThread(
    owner,
    await receiveMessage(server, owner, {attachments: ATTACHMENTS}),
    'trash',
  );

  await owner.client.delete('/folders/trash/messages');

  for (const tableName of [
    'messages',
    'messageSearch',
    'attachments',
    'blobs',
    'threadReferences',
    'conversations',
  ]) {
    assert.equal(await countRows(server, owner, tableName), 0, tableName);
  }
});
