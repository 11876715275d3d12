import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {
  countRows,
  fillMailbox,
  getFolderCounts,
  listConversations,
  readNewestMessage,
} from '../../../test/support/mail.js';
import {
  createMbox,
  createRawMessage,
  getNewestImport,
  importMbox,
  postMbox,
} from '../../../test/support/portability.js';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';
import {createBlob, runWithMailboxLock} from '../storage/index.js';
import {SLICE_DURATION_MS} from './runMailImport.js';

const server = await startTestServer();
const {context} = server;

async function importMessages(...rawMessages) {
  const owner = await server.createOwner();
  await importMbox(server, owner, createMbox(...rawMessages));
  return owner;
}

/** Starts an import, which cannot store its first message until `operation` has ended. */
async function runDuringImport(owner, content, operation) {
  const result = await runWithMailboxLock(context, owner.mailboxId, async () =>
    operation((await postMbox(owner, content)).body),
  );
  await server.waitForJobs();
  return result;
}

for (const [labels, folder] of Object.entries({
  'Inbox,Important,Opened': 'inbox',
  'Archived,Sent': 'sent',
  'Trash,Sent': 'trash',
  'Spam,Opened': 'spam',
  Drafts: 'drafts',
  'Clients,"Old, Trash, Misc"': 'archive',
})) {
  test(`the Takeout labels ${labels} lead to ${folder}`, async () => {
    const owner = await importMessages(
      createRawMessage({'X-Gmail-Labels': labels}),
    );

    assert.deepEqual(await getFolderCounts(owner), {[folder]: [1, 0]});
  });
}

test('an import keeps the date, read state and star', async () => {
  const owner = await importMessages(
    createRawMessage({'X-Gmail-Labels': 'Inbox,Unread,Starred'}),
  );

  const [{receivedAt, isRead, isStarred}] = await listConversations(owner);

  assert.deepEqual(
    {receivedAt, isRead, isStarred},
    {receivedAt: '2024-03-05T09:00:00.000Z', isRead: false, isStarred: true},
  );
});

test('a reply that precedes its original joins the same conversation', async () => {
  const owner = await importMessages(
    createRawMessage({'In-Reply-To': '<1@old.example>'}),
    createRawMessage({'Message-ID': '<1@old.example>'}),
  );

  const conversations = await listConversations(owner);

  assert.deepEqual(
    conversations.map(({messageCount}) => messageCount),
    [2],
  );
});

test('a second import adds nothing, with other line ends and no Message-ID too', async () => {
  const rawMessages = [
    createRawMessage(),
    createRawMessage({'Message-ID': null}),
  ];
  const owner = await importMessages(...rawMessages);

  const {importedCount, duplicateCount} = await importMbox(
    server,
    owner,
    createMbox(...rawMessages).replaceAll('\n', '\r\n'),
  );

  assert.deepEqual(
    {importedCount, duplicateCount},
    {importedCount: 0, duplicateCount: 2},
  );
});

test('different messages with one Message-ID are all imported', async () => {
  const headers = {'Message-ID': '<scan@printer.example>'};

  const owner = await importMessages(
    createRawMessage(headers),
    createRawMessage({...headers, Date: 'Wed, 6 Mar 2024 10:00:00 +0100'}),
  );

  assert.equal(await countRows(server, owner, 'messages'), 2);
});

test('an import sends no push, and one mail event for many messages', async t => {
  const owner = await server.createOwner();
  const {socket, changes} = await server.connectSocket(
    owner.session.accessToken,
  );
  t.after(() => socket.close());
  socket.on('push', () => changes.push({topic: 'push'}));

  await importMbox(
    server,
    owner,
    createMbox(createRawMessage({Status: 'O'}), createRawMessage()),
  );

  await waitUntil(() => changes.length >= 3);
  assert.deepEqual(changes.map(({topic}) => topic).sort(), [
    'mail',
    'mailImports',
    'mailImports',
  ]);
});

test('an imported draft can be edited, from the address of the mailbox', async () => {
  const owner = await importMessages(
    createRawMessage({'X-Gmail-Labels': 'Drafts'}, 'a < b'),
  );
  const [{id}] = await listConversations(owner, {folder: 'drafts'});

  const {body} = await owner.client.get(`/messages/${id}/draft`);

  assert.deepEqual(
    [body.fromAddress, body.bodyHtml],
    [owner.address, '<p>a &lt; b</p>'],
  );
});

test('imported mail to an alias is answered from that alias', async () => {
  const owner = await server.createOwner();
  const {body: alias} = await owner.client.post('/aliases', {
    localPart: 'hello',
  });

  await importMbox(
    server,
    owner,
    createMbox(createRawMessage({To: alias.address})),
  );

  assert.equal((await readNewestMessage(owner)).deliveredTo, alias.address);
});

test('each time slice resumes at the message after the last', async t => {
  const owner = await server.createOwner();
  const {getCurrentTime, addOffset} = context.clock;
  t.mock.method(context.clock, 'getCurrentTime', () => {
    addOffset(SLICE_DURATION_MS);
    return getCurrentTime();
  });
  const rawMessages = Array.from({length: 3}, () =>
    createRawMessage({}, `${'-'.repeat(70)}\r\n`.repeat(5000)),
  );

  const {status, importedCount, duplicateCount} = await importMbox(
    server,
    owner,
    createMbox(...rawMessages),
  );

  assert.deepEqual(
    {status, importedCount, duplicateCount},
    {status: 'done', importedCount: 3, duplicateCount: 0},
  );
  await assertMailboxConsistent(server, owner);
});

test('a canceled import stores nothing more, and its file is deleted', async () => {
  const owner = await server.createOwner();

  await runDuringImport(owner, createMbox(createRawMessage()), ({id}) =>
    owner.client.post(`/imports/mail/${id}/cancel`),
  );

  assert.equal((await getNewestImport(owner)).status, 'canceled');
  assert.equal(await countRows(server, owner, 'blobs'), 0);
});

test('a mailbox runs one import at a time', async () => {
  const owner = await server.createOwner();
  const content = createMbox(createRawMessage());

  const response = await runDuringImport(owner, content, () =>
    postMbox(owner, content),
  );

  assert.equal(response.body.code, 'mail_import_running');
});

test('an import fails with the reason when the mailbox becomes full', async () => {
  const owner = await server.createOwner();

  await runDuringImport(owner, createMbox(createRawMessage()), () =>
    fillMailbox(server, owner),
  );

  const {status, error} = await getNewestImport(owner);
  assert.deepEqual([status, error.code], ['failed', 'mailbox_full']);
});

for (const [content, expected] of [
  ['', 'mbox_invalid'],
  ['From me to you', 'mbox_invalid'],
  ['PK\x03\x04', 'mbox_compressed'],
]) {
  test(`the file ${JSON.stringify(content)} is rejected with ${expected}`, async () => {
    const response = await postMbox(await server.createOwner(), content);

    assert.equal(response.body.code, expected);
  });
}

test('deleteUnusedMboxUpload deletes a file that no import uses', async () => {
  const owner = await server.createOwner();
  const blobId = await createBlob(context.db, owner.mailboxId);

  await server.runJob('deleteUnusedMboxUpload', {blobId});

  assert.equal(await countRows(server, owner, 'blobs'), 0);
});

test('a date in the future becomes the time of the import', async () => {
  const owner = await importMessages(
    createRawMessage({Date: '1 Jan 2999 00:00:00 +0000'}),
  );

  const [{receivedAt}] = await listConversations(owner);

  assert.ok(
    Math.abs(new Date(receivedAt) - context.clock.getCurrentTime()) < DAY_MS,
  );
});
