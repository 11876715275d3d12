import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertMailboxConsistent} from '../../../test/support/consistency.js';
import {
  listConversations,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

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
