import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  listConversations,
  listSubjects,
  readMessage,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {externalMail} = server;

async function sendTrackedMessage(fields) {
  const owner = await server.createOwner();
  return {
    owner,
    message: await sendMessage(server, owner, {trackReceipt: true, ...fields}),
  };
}

test('mail has no pixel unless it is tracked', async () => {
  const {external} = await sendMessage(server, await server.createOwner());

  assert.doesNotMatch(external.html, /<img/);
});

test('each recipient gets the same Message-ID and a pixel of their own', async () => {
  const to = [createExternalAddress(), createExternalAddress()];
  const {owner, message} = await sendTrackedMessage({to});
  const [secondCopy] = await externalMail.listMessages(to[1]);

  await externalMail.loadPixel(secondCopy);

  const {receipts} = await readMessage(owner, message.id);
  assert.deepEqual(
    receipts.map(receipt => receipt.recipient),
    [to[1]],
  );
  assert.equal(secondCopy.messageId, message.external.messageId);
});

test('racing loads are all counted, and notify once', async () => {
  const {owner, message} = await sendTrackedMessage();

  await Promise.all(
    [1, 2, 3].map(() => externalMail.loadPixel(message.external)),
  );

  const [{openCount}] = await listConversations(owner, {folder: 'sent'});
  assert.equal(openCount, 3);
  assert.deepEqual(
    (await owner.client.get('/notifications/unread-count')).body,
    {count: 1},
  );
});

test('filter=opened lists only opened mail', async () => {
  const {owner, message} = await sendTrackedMessage({subject: 'Opened'});
  await sendMessage(server, owner, {trackReceipt: true});

  await externalMail.loadPixel(message.external);

  assert.deepEqual(
    await listSubjects(owner, {folder: 'sent', filter: 'opened'}),
    ['Opened'],
  );
});

test('any token gets an uncacheable image that other origins may load', async () => {
  const {headers} = await server.publicClient.get(
    `/receipts/open-${'0'.repeat(40)}`,
  );

  assert.deepEqual(
    ['content-type', 'cache-control', 'cross-origin-resource-policy'].map(
      name => headers.get(name),
    ),
    ['image/gif', 'no-store, no-cache, max-age=0', 'cross-origin'],
  );
});

test("the sender's views have no pixel, in Sent or quoted in a reply", async () => {
  const {owner, message} = await sendTrackedMessage();
  const reply = await receiveMessage(server, owner, {
    html: `Yes<blockquote>${message.external.html}</blockquote>`,
  });

  const views = await Promise.all(
    [message, reply].map(({id}) =>
      readMessage(owner, id, {remoteImages: true}),
    ),
  );

  assert.doesNotMatch(JSON.stringify(views), /\/receipts\//);
});

test('a teammate who shows pictures gets the pixel', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await sendMessage(server, owner, {
    to: [teammate.address],
    trackReceipt: true,
  });
  const [{id}] = await listConversations(teammate);

  assert.match(
    (await readMessage(teammate, id, {remoteImages: true})).bodyHtml,
    /\/receipts\//,
  );
});

test('a forward does not pass on a quoted pixel', async () => {
  const {owner, message} = await sendTrackedMessage();
  const reply = await receiveMessage(server, owner, {
    html: message.external.html,
  });

  const {external} = await sendMessage(server, owner, {
    forwardMessageId: reply.id,
  });

  assert.doesNotMatch(external.html, /\/receipts\//);
});

test('the pixel of a copy that bounced counts nothing', async () => {
  const {owner, message} = await sendTrackedMessage();
  await externalMail.sendDeliveryReport(message.external);

  await externalMail.loadPixel(message.external);

  assert.equal((await readMessage(owner, message.id)).openCount, 0);
});
