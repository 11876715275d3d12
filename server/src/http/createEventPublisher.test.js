import assert from 'node:assert/strict';
import {test} from 'node:test';
import {receiveMessage} from '../../test/support/mail.js';
import {
  startSecondServer,
  startTestServer,
  waitUntil,
} from '../../test/support/testServer.js';
import {emitToMailbox} from '../liveEvents.js';

const server = await startTestServer();

async function connectToSecondServer(t) {
  const secondServer = await startSecondServer(t, server);
  const owner = await server.createOwner();
  const {changes} = await secondServer.connectSocket(owner.session.accessToken);
  return {owner, changes};
}

test('a change on one server reaches a socket on another', async t => {
  const {owner, changes} = await connectToSecondServer(t);

  await receiveMessage(server, owner);

  await waitUntil(() => changes.some(change => change.topic === 'mail'));
});

test('events that exceed one NOTIFY reach another server, in order', async t => {
  const {owner, changes} = await connectToSecondServer(t);
  const expected = Array.from({length: 200}, (_, index) => ({
    topic: 'test',
    index,
  }));
  const listReceived = () => changes.filter(({topic}) => topic === 'test');

  expected.forEach(change =>
    emitToMailbox(server.context, owner.mailboxId, change),
  );

  await waitUntil(() => listReceived().length >= expected.length);
  assert.deepEqual(listReceived(), expected);
});
