import assert from 'node:assert/strict';
import {test} from 'node:test';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {DAY_MS, MINUTE_MS} from '@firmpost/common/units';
import {expireDomain} from '../../../test/support/domains.js';
import {
  listConversations,
  queueMessage,
  readMessage,
  readNewestMessage,
  receiveMessage,
  seedMessages,
  sendMessage,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';
import {MAX_DELIVERY_ATTEMPT_COUNT} from './deliverMessage.js';

const server = await startTestServer();
const {externalMail, sink} = server;
const owner = await server.createOwner();

function createRejectedAddress(responseCode) {
  const address = createExternalAddress();
  sink.rejectAddress(address, responseCode);
  return address;
}

async function getDeliveryState({id}, user = owner) {
  const {state, recipients} = await readMessage(user, id);
  return [state, recipients.map(recipient => recipient.status)];
}

test('a message that the relay rejects is failed and unread', async () => {
  const {state, isRead} = await sendMessage(server, owner, {
    to: [createRejectedAddress(554)],
  });

  assert.deepEqual([state, isRead], ['failed', false]);
});

test('a message that the relay rejects can be reopened as a draft', async () => {
  const attachment = await uploadAttachment(owner);
  const to = [createRejectedAddress(554)];

  const message = await sendMessage(server, owner, {
    to,
    bodyHtml: '<p>Typed</p>',
    attachmentIds: [attachment.id],
  });

  const {body: draft} = await owner.client.get(`/messages/${message.id}/draft`);
  assert.deepEqual(
    [draft.to, draft.bodyHtml, draft.attachments],
    [to, '<p>Typed</p>', [attachment]],
  );
});

test('a partly rejected message records a result for each recipient', async () => {
  const to = [createExternalAddress(), createRejectedAddress(550)];

  const {recipients} = await sendMessage(server, owner, {to});

  assert.deepEqual(recipients, [
    {address: to[0], status: 'accepted', failureMessage: null},
    {
      address: to[1],
      status: 'failed',
      failureMessage: 'This address doesn’t exist. Check it for typos.',
    },
  ]);
});

test('a retry reaches only the delayed recipient, with the same Message-ID', async () => {
  const to = [createExternalAddress(), createRejectedAddress(451)];
  const message = await sendMessage(server, owner, {to});
  const stateWhileDelayed = await getDeliveryState(message);

  sink.acceptAddress(to[1]);
  await server.advanceClock(MINUTE_MS);

  const copies = (await externalMail.listMessages()).filter(
    copy => copy.messageId === message.external.messageId,
  );
  assert.deepEqual(
    copies.map(copy => copy.recipients),
    [[to[1]], [to[0]]],
  );
  assert.deepEqual(stateWhileDelayed, [
    'pending_send',
    ['accepted', 'delayed'],
  ]);
  assert.deepEqual(await getDeliveryState(message), [
    'sent',
    ['accepted', 'accepted'],
  ]);
});

test('a recipient that is delayed on every attempt fails in the end', async () => {
  const message = await sendMessage(server, owner, {
    to: [createRejectedAddress(451)],
  });

  for (
    let retryIndex = 0;
    retryIndex < MAX_DELIVERY_ATTEMPT_COUNT;
    retryIndex += 1
  ) {
    await server.advanceClock(DAY_MS);
  }

  assert.deepEqual(await getDeliveryState(message), ['failed', ['failed']]);
});

test('a message fails if its domain stopped being active while it waited', async () => {
  const sender = await server.createOwner();
  const message = await queueMessage(sender);
  await expireDomain(server, sender.domain);

  await server.advanceClock(UNDO_WINDOW_MS);

  assert.deepEqual(await getDeliveryState(message, sender), [
    'failed',
    ['failed'],
  ]);
});

test('a bounce fails the recipient that it names', async () => {
  const to = [createExternalAddress(), createExternalAddress()];
  const message = await sendMessage(server, owner, {to});

  await externalMail.sendDeliveryReport(message.external, {
    recipient: to[1].toUpperCase(),
    status: '5.2.2',
  });

  assert.deepEqual(await getDeliveryState(message), [
    'failed',
    ['accepted', 'failed'],
  ]);
});

test('a bounce joins the conversation of its message', async () => {
  const message = await sendMessage(server, owner);

  await externalMail.sendDeliveryReport(message.external);

  assert.equal((await readNewestMessage(owner)).threadId, message.threadId);
});

test('a bounce that arrives before the acceptance is recorded still counts', async () => {
  const message = await sendMessage(server, owner, {
    to: [`nobody@${owner.domain.name}`],
  });

  assert.deepEqual(await getDeliveryState(message), ['failed', ['failed']]);
});

for (const [localPart, expectedState] of [
  ['mailer-daemon', 'failed'],
  ['jonas', 'sent'],
]) {
  test(`an X-Failed-Recipients report from ${localPart} leaves the message ${expectedState}`, async () => {
    const message = await sendMessage(server, owner);

    await externalMail.sendMessage({
      from: `${localPart}@relay.example`,
      to: owner.address,
      headers: {'X-Failed-Recipients': message.to[0]},
      text: `Delivery failed.\n\nMessage-ID: ${message.external.messageId}\n`,
    });

    assert.equal((await readMessage(owner, message.id)).state, expectedState);
  });
}

test('a delay notice is not a failure', async () => {
  const message = await sendMessage(server, owner);

  await externalMail.sendDeliveryReport(message.external, {
    action: 'delayed',
    status: '4.4.1',
  });

  assert.deepEqual(await getDeliveryState(message), ['sent', ['accepted']]);
});

test('a bounce sent to another mailbox changes nothing', async () => {
  const message = await sendMessage(server, owner);
  const otherOwner = await server.createOwner();

  await externalMail.sendDeliveryReport({
    ...message.external,
    sender: otherOwner.address,
  });

  assert.deepEqual(await getDeliveryState(message), ['sent', ['accepted']]);
});

test('a message whose thread is merged while the relay has it is listed as sent', async t => {
  const sender = await server.createOwner();
  const {messageId: otherId} = await receiveMessage(server, sender);
  t.mock.method(
    server.context.mailTransport,
    'sendMessage',
    async ({recipients, raw}) => {
      const [, sentId] = String(raw).match(/^Message-ID:\s+(\S+)/im);
      await seedMessages(server, sender, [
        {subject: 'Link', references: `${otherId} ${sentId}`},
      ]);
      return recipients.map(address => ({address, status: 'accepted'}));
    },
  );

  await sendMessage(server, sender);

  const [{state}] = await listConversations(sender, {folder: 'sent'});
  assert.equal(state, 'sent');
});
