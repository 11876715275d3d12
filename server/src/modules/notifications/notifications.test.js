import assert from 'node:assert/strict';
import {test} from 'node:test';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  moveThread,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {createNotification} from './notifications.js';

const server = await startTestServer();

async function createFailedSend() {
  const owner = await server.createOwner();
  const message = await sendMessage(server, owner, {bodyHtml: ''});
  await server.externalMail.sendDeliveryReport(message.external);
  return {owner, message};
}

async function listNotifications({client}, query) {
  return (await client.get('/notifications', query)).body;
}

test('mail in Inbox is pushed, and spam is not', async () => {
  const owner = await server.createOwner();
  const {socket} = await server.connectSocket(owner.session.accessToken);
  const firstPush = once(socket, 'push');

  await receiveMessage(server, owner, {spamScore: 9});
  const {threadId} = await receiveMessage(server, owner, {subject: 'Oak'});

  const [{id, ...push}] = await firstPush;
  assert.deepEqual(push, {
    kind: 'mail',
    title: 'Jonas Weber',
    body: 'Oak',
    target: {threadId, folder: 'inbox'},
  });
});

test('a first open is pushed with the id of its feed entry', async () => {
  const owner = await server.createOwner();
  const {external} = await sendMessage(server, owner, {
    trackReceipt: true,
    bodyHtml: '',
  });
  const {socket} = await server.connectSocket(owner.session.accessToken);

  const [[push]] = await Promise.all([
    once(socket, 'push'),
    server.externalMail.loadPixel(external),
  ]);

  assert.equal(
    push.target.notificationId,
    (await listNotifications(owner, {kind: 'receipt'})).items[0].id,
  );
});

test('a failed send is in the feed, with the folder that it is in now', async () => {
  const {owner, message} = await createFailedSend();
  await moveThread(owner, message, 'trash');

  const {items} = await listNotifications(owner);

  assert.deepEqual(items, [
    {
      ...items[0],
      kind: 'failure',
      messageId: message.id,
      contactName: message.to[0],
      folder: 'trash',
    },
  ]);
});

test('a repeated bounce does not notify again after read-all', async () => {
  const {owner, message} = await createFailedSend();
  await owner.client.post('/notifications/read-all');

  await server.externalMail.sendDeliveryReport(message.external);

  assert.deepEqual(
    (await owner.client.get('/notifications/unread-count')).body,
    {count: 0},
  );
});

test('the feed pages through notifications with their own details', async () => {
  const owner = await server.createOwner();
  const createBooking = () =>
    createNotification(
      server.context,
      owner.mailboxId,
      {kind: 'booking', refId: randomUUID(), details: {guestName: 'Sam'}},
      {},
    );
  await Promise.all(Array.from({length: 51}, createBooking));
  const {nextCursor} = await listNotifications(owner);

  const lastPage = await listNotifications(owner, {cursor: nextCursor});

  assert.deepEqual(
    lastPage.items.map(item => item.guestName),
    ['Sam'],
  );
});

test('a session with a temporary password gets pushes only after replacing it', async () => {
  const teammate = await server.createTeammate(await server.createOwner());
  await server.context.db
    .updateTable('users')
    .set({isPasswordTemporary: true})
    .where('id', '=', teammate.userId)
    .execute();
  const {socket} = await server.connectSocket(teammate.session.accessToken);
  const firstPush = once(socket, 'push');

  await server.externalMail.sendMessage({
    to: teammate.address,
    subject: 'Before',
  });
  await teammate.client.put('/me/initial-password', {
    password: 'a new password',
  });
  await server.externalMail.sendMessage({
    to: teammate.address,
    subject: 'After',
  });

  assert.equal((await firstPush)[0].body, 'After');
});
