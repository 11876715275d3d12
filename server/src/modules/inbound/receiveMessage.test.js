import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {createTransport} from 'nodemailer';
import {
  countRows,
  fillMailbox,
  getFolderCounts,
  listSubjects,
  readNewestMessage,
  receiveMessage,
} from '../../../test/support/mail.js';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';

const server = await startTestServer();

function deliverRaw(
  recipients,
  raw = 'From: a@external.example\r\nSubject: Raw\r\n\r\nHello\r\n',
) {
  return server.externalMail.sendRawMessage({
    sender: 'a@external.example',
    recipients,
    raw: Buffer.from(raw),
  });
}

test('a message sent with STARTTLS arrives unread in Inbox', async () => {
  const owner = await server.createOwner();
  const transport = createTransport({
    host: '127.0.0.1',
    port: server.smtpPort,
    requireTLS: true,
    tls: {rejectUnauthorized: false},
  });

  await transport.sendMail({
    from: 'Zoë Weber <Zoe@Weberhaus.example>',
    to: owner.address,
    subject: 'Küche',
    text: 'Hi Maya,\n\nLooks good.',
  });

  const {fromAddress, displayNames, subject, snippet, isRead} =
    await readNewestMessage(owner);
  assert.deepEqual(
    {fromAddress, displayNames, subject, snippet, isRead},
    {
      fromAddress: 'zoe@weberhaus.example',
      displayNames: {'zoe@weberhaus.example': 'Zoë Weber'},
      subject: 'Küche',
      snippet: 'Hi Maya, Looks good.',
      isRead: false,
    },
  );
});

test('an underscore in an address survives as a displayNames key', async () => {
  const message = await receiveMessage(server, await server.createOwner(), {
    from: 'Ann <ann_lee@external.example>',
  });

  assert.deepEqual(message.displayNames, {'ann_lee@external.example': 'Ann'});
});

test('a delivery reaches a socket that connected before the mailbox existed', async () => {
  const owner = await server.createOwner({stage: 'domain'});
  const {changes} = await server.connectSocket(owner.session.accessToken);
  const {body: mailbox} = await owner.client.post('/mailboxes', {
    localPart: 'maya',
    displayName: 'Maya',
  });

  const {threadId} = await receiveMessage(server, {
    ...owner,
    address: mailbox.address,
    mailboxId: mailbox.id,
  });

  const change = await waitUntil(() =>
    changes.find(({topic}) => topic === 'mail'),
  );
  assert.deepEqual(change.threadIds, [threadId]);
});

test('RCPT answers 550 for an unknown local part', async () => {
  const {domain} = await server.createOwner();

  await assert.rejects(deliverRaw([`nobody@${domain.name}`]), /550 /);
});

test('RCPT answers 550 to an attempt to relay', async () => {
  await assert.rejects(deliverRaw(['someone@external.example']), /550 /);
});

test('RCPT answers 452 for a full mailbox', async () => {
  const owner = await server.createOwner();
  await fillMailbox(server, owner);

  await assert.rejects(deliverRaw([owner.address]), /452 /);
});

test('DATA answers 552 for an oversized message that declared no size', async () => {
  const {address} = await server.createOwner();
  const raw = Buffer.alloc(
    MAX_INBOUND_MESSAGE_BYTES + 1000,
    `${'a'.repeat(998)}\r\n`,
  );

  await assert.rejects(deliverRaw([address], raw), /552 /);
});

test('DATA answers 451 and keeps nothing when the transaction fails', async t => {
  const owner = await server.createOwner();
  t.mock.method(server.context.logger, 'error', () => {});
  t.mock.method(
    server.context.spamScanner,
    'scoreMessage',
    async () => 'not a number',
  );

  await assert.rejects(deliverRaw([owner.address]), /451 /);

  assert.equal(await countRows(server, owner, 'blobs'), 0);
});

test('the same bytes are stored once, even when they arrive in parallel', async () => {
  const owner = await server.createOwner();

  await Promise.all(Array.from({length: 4}, () => deliverRaw([owner.address])));

  assert.deepEqual(await getFolderCounts(owner), {inbox: [1, 1]});
  assert.equal(await countRows(server, owner, 'blobs'), 1);
});

test('a retry reaches the recipient who lacks the message', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await deliverRaw([owner.address]);

  await deliverRaw([owner.address, teammate.address]);

  assert.deepEqual(
    [await listSubjects(owner), await listSubjects(teammate)],
    [['Raw'], ['Raw']],
  );
});

test('deliveredTo is the address that a +tag reached', async () => {
  const owner = await server.createOwner();

  const message = await receiveMessage(server, owner, {
    to: owner.address.replace('@', '+orders@'),
  });

  assert.equal(message.deliveredTo, owner.address);
});

test('NUL bytes in the headers and body are dropped', async () => {
  const owner = await server.createOwner();

  await deliverRaw(
    [owner.address],
    'From: "A\0nn" <a@external.example>\r\nSubject: Qu\0ote\r\n\r\nHel\0lo\r\n',
  );

  const {subject, snippet} = await readNewestMessage(owner);
  assert.deepEqual([subject, snippet], ['Quote', 'Hello']);
});

test('bytes that are not mail at all are still delivered', async () => {
  const owner = await server.createOwner();

  await deliverRaw(
    [owner.address],
    Array.from({length: 256}, (_, byte) => byte),
  );

  const {attachments} = await readNewestMessage(owner);
  assert.deepEqual(
    attachments.map(attachment => attachment.name),
    ['original.eml'],
  );
});

function createRawMessage(sender) {
  return `From: ${sender}@external.example\r\nSubject: ${sender}\r\n\r\nHello\r\n`;
}

test('messages that arrive at once each get the folder for their own sender', async () => {
  const owner = await server.createOwner();
  await owner.client.post('/blocked-senders', {address: 'c@external.example'});

  await Promise.all(
    [...'abcde'].map(sender =>
      deliverRaw([owner.address], createRawMessage(sender)),
    ),
  );

  assert.deepEqual(await listSubjects(owner, {folder: 'spam'}), ['c']);
});

test('copies that arrive at once among other mail are stored once', async () => {
  const owner = await server.createOwner();

  await Promise.all(
    [...'abbbcc'].map(sender =>
      deliverRaw([owner.address], createRawMessage(sender)),
    ),
  );

  assert.deepEqual((await listSubjects(owner)).sort(), ['a', 'b', 'c']);
});
