import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {
  listConversations,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {parseMessage} from '../../mime/parseMessage.js';
import {storeMessages} from './storeMessages.js';

const server = await startTestServer();

async function listMessageCounts(owner) {
  return (await listConversations(owner)).map(
    conversation => conversation.messageCount,
  );
}

test('a reply joins the conversation of the sent message', async () => {
  const owner = await server.createOwner();
  const sent = await sendMessage(server, owner, {subject: 'Quote'});

  await server.externalMail.sendReply(sent.external, {text: 'Agreed'});

  const {body: thread} = await owner.client.get(`/threads/${sent.threadId}`);
  assert.equal(thread.subject, 'Quote');
  assert.deepEqual(
    thread.messages.map(message => message.state),
    ['sent', 'received'],
  );
});

test('the same subject does not join conversations', async () => {
  const owner = await server.createOwner();

  await receiveMessage(server, owner, {subject: 'Quote'});
  await receiveMessage(server, owner, {subject: 'Re: Quote'});

  assert.deepEqual(await listMessageCounts(owner), [1, 1]);
});

test('a message joins a reply that arrived before it', async () => {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {inReplyTo: '<first@external.example>'});

  await receiveMessage(server, owner, {messageId: '<first@external.example>'});

  assert.deepEqual(await listMessageCounts(owner), [2]);
});

test('a message that links two conversations merges them', async () => {
  const owner = await server.createOwner();
  await receiveMessage(server, owner, {messageId: '<first@external.example>'});
  await receiveMessage(server, owner, {inReplyTo: '<second@external.example>'});

  await receiveMessage(server, owner, {
    messageId: '<second@external.example>',
    inReplyTo: '<first@external.example>',
  });

  assert.deepEqual(await listMessageCounts(owner), [3]);
  await assertMailboxConsistent(server, owner);
});

test('a reference to mail in another mailbox joins nothing there', async () => {
  const original = await receiveMessage(server, await server.createOwner());

  const reply = await receiveMessage(server, await server.createOwner(), {
    inReplyTo: original.messageId,
  });

  assert.notEqual(reply.threadId, original.threadId);
});

/** A message `{name, referenceNames}` has the Message-ID `<name@external.example>`. */
async function storeBatch({mailboxId}, messages) {
  const toMessageId = name => `<${name}@external.example>`;
  const entries = [];
  for (const {name, referenceNames} of messages) {
    const raw = `Subject: ${name}\r\nMessage-ID: ${toMessageId(name)}\r\nReferences: ${referenceNames.map(toMessageId).join(' ')}\r\n\r\nHello`;
    entries.push({
      parsedMessage: await parseMessage(Buffer.from(raw)),
      attributes: {
        folder: 'inbox',
        receivedAt: server.context.clock.getCurrentTime(),
      },
    });
  }
  await storeMessages(server.context, mailboxId, entries);
}

async function storeBatches(batches) {
  const owner = await server.createOwner();
  for (const batch of batches) {
    await storeBatch(owner, batch);
  }
  await assertMailboxConsistent(server, owner);
  return (await listMessageCounts(owner)).sort();
}

test('messages stored in batches form the same conversations as one by one', async () => {
  const referenceNames = fc.array(fc.nat(11), {maxLength: 2});

  await fc.assert(
    fc.asyncProperty(
      fc.array(referenceNames, {minLength: 10, maxLength: 10}),
      async nameLists => {
        const messages = nameLists.map((names, name) => ({
          name,
          referenceNames: names,
        }));

        assert.deepEqual(
          await storeBatches([messages.slice(0, 4), messages.slice(4)]),
          await storeBatches(messages.map(message => [message])),
        );
      },
    ),
    {seed: 1, numRuns: 10},
  );
});
