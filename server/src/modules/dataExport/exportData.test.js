import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {FOLDERS} from '@firmpost/common/folders';
import {EICAR} from '../../../../dev/fakes/server/virusScanner.js';
import {
  createEvent,
  importIcs,
  listEvents,
} from '../../../test/support/calendar.js';
import {
  listConversations,
  moveThread,
  readNewestMessage,
  receiveMessage,
  saveDraft,
  sendMessage,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {downloadExport, importMbox} from '../../../test/support/portability.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {createZipStream} from './createZipStream.js';

const MESSAGE_FIELDS = [
  'folder',
  'state',
  'fromAddress',
  'to',
  'cc',
  'bcc',
  'subject',
  'bodyHtml',
  'isRead',
  'isStarred',
];

const server = await startTestServer();

async function describeMessage({client}, message) {
  return {
    ...Object.fromEntries(MESSAGE_FIELDS.map(field => [field, message[field]])),
    bodyHtml: message.bodyHtml.trim(),
    receivedSecond: message.receivedAt.split('.')[0],
    attachments: await Promise.all(
      message.attachments.map(async ({name, url}) => [
        name,
        (await client.get(url)).body,
      ]),
    ),
  };
}

async function describeMail(user) {
  const threads = [];
  for (const folder of FOLDERS) {
    for (const {threadId} of await listConversations(user, {folder})) {
      const {body} = await user.client.get(`/threads/${threadId}`, {folder});
      threads.push(
        await Promise.all(
          body.messages.map(message => describeMessage(user, message)),
        ),
      );
    }
  }
  return threads;
}

async function describeEvents(user) {
  return (await listEvents(user)).map(
    ({title, start, end, location, isAllDay}) => ({
      title,
      start,
      end,
      location,
      isAllDay,
    }),
  );
}

async function createOwnerWithMail() {
  const owner = await server.createOwner();
  const question = await receiveMessage(server, owner, {
    text: 'Grüße\n\nFrom here on',
    attachments: [{filename: 'Plan.pdf', content: randomBytes(2000)}],
  });
  const {id: attachmentId} = await uploadAttachment(owner);
  await sendMessage(server, owner, {
    replyToMessageId: question.id,
    bcc: ['ann@external.example'],
    attachmentIds: [attachmentId],
  });
  await owner.client.patch('/threads', {
    threadIds: [question.threadId],
    isStarred: true,
  });
  await receiveMessage(server, owner, {spamScore: 9});
  await moveThread(owner, await sendMessage(server, owner), 'trash');
  await moveThread(owner, await receiveMessage(server, owner), 'archive');
  return owner;
}

async function copyToNewMailbox(owner) {
  const files = await downloadExport(owner);
  const newOwner = await server.createOwner();
  await importMbox(server, newOwner, files['mail.mbox'], 'mail.mbox');
  return newOwner;
}

async function createOwnerWithVirus() {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {
    attachments: [
      {filename: 'Invoice.exe', content: EICAR},
      {filename: 'Plan.pdf', content: '%PDF'},
    ],
  });
  return owner;
}

test('an export imported into an empty mailbox gives the same messages', async () => {
  const owner = await createOwnerWithMail();

  const newOwner = await copyToNewMailbox(owner);

  assert.deepEqual(await describeMail(newOwner), await describeMail(owner));
});

test('an export imported into its own mailbox adds nothing', async () => {
  const owner = await createOwnerWithMail();
  const files = await downloadExport(owner);

  const {importedCount, duplicateCount} = await importMbox(
    server,
    owner,
    files['mail.mbox'],
  );

  assert.deepEqual(
    {importedCount, duplicateCount},
    {importedCount: 0, duplicateCount: 5},
  );
});

test('an export imported into an empty calendar gives the same events', async () => {
  const [owner, newOwner] = await Promise.all([
    server.createOwner(),
    server.createOwner(),
  ]);
  await createEvent(owner, {
    location: 'Mill Lane',
    timeZone: 'Europe/Berlin',
    recurrence: {frequency: 'weekly'},
  });
  await createEvent(owner, {
    isAllDay: true,
    start: '2027-01-06',
    end: '2027-01-07',
  });
  const files = await downloadExport(owner);

  await importIcs(server, newOwner, files['calendar.ics']);

  assert.deepEqual(await describeEvents(newOwner), await describeEvents(owner));
});

test('a draft is exported as a draft', async () => {
  const owner = await server.createOwner();
  await saveDraft(owner, {subject: 'Unfinished', bodyHtml: '<p>Dear</p>'});

  const newOwner = await copyToNewMailbox(owner);

  assert.equal(
    (await readNewestMessage(newOwner, 'drafts')).subject,
    'Unfinished',
  );
});

test('a blocked attachment is replaced by a notice', async () => {
  const newOwner = await copyToNewMailbox(await createOwnerWithVirus());

  const {attachments} = await readNewestMessage(newOwner);

  assert.deepEqual(
    attachments.map(({name, scanStatus}) => [name, scanStatus]),
    [
      ['Invoice.exe.blocked.txt', 'clean'],
      ['Plan.pdf', 'clean'],
    ],
  );
});

test('a blocked attachment is listed', async () => {
  const files = await downloadExport(await createOwnerWithVirus());

  const blockedAttachments = JSON.parse(files['data/blocked-attachments.json']);

  assert.deepEqual(
    blockedAttachments.map(({name, scanStatus}) => [name, scanStatus]),
    [['Invoice.exe', 'infected']],
  );
});

test('templates are exported as JSON', async () => {
  const owner = await server.createOwner();
  const template = {
    name: 'Quote',
    subject: 'Your quote',
    bodyHtml: '<p>Hi</p>',
  };
  await owner.client.post('/templates', template);

  const files = await downloadExport(owner);

  assert.deepEqual(JSON.parse(files['data/templates.json']), [template]);
});

test("an admin's export holds nothing of a teammate's", async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await receiveMessage(server, teammate, {
    from: 'confidential@external.example',
  });
  await teammate.client.post('/templates', {name: 'confidential'});
  await createEvent(teammate, {title: 'confidential'});

  const files = await downloadExport(owner);

  assert.doesNotMatch(Object.values(files).join(''), /confidential/);
});

test('createZipStream fails when a file does, instead of ending the archive', async () => {
  async function* failAfterFirstChunk() {
    yield 'start';
    throw new Error('Read failed');
  }

  const archive = createZipStream([
    {name: 'mail.mbox', chunks: failAfterFirstChunk()},
  ]);

  await assert.rejects(buffer(archive), /Read failed/);
});
