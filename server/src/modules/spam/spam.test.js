import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SPAM_THRESHOLDS} from '@firmpost/common/limits/mail';
import {
  moveThread,
  readMessage,
  receiveMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();
const {dnsResolver, spamScanner} = server.context;

const SENDER = 'jonas@weberhaus.example';

async function createOwnerWithRule(path, address = SENDER) {
  const owner = await server.createOwner();
  const {body: rule} = await owner.client.post(path, {address});
  return {...owner, rule};
}

function publishSenderPolicy(domainName, {allowedIp, policy}) {
  dnsResolver.setRecords(domainName, 'TXT', [[`v=spf1 ip4:${allowedIp} -all`]]);
  dnsResolver.setRecords(`_dmarc.${domainName}`, 'TXT', [
    [`v=DMARC1; p=${policy}`],
  ]);
  return `billing@${domainName}`;
}

for (const [sensitivity, threshold] of Object.entries(SPAM_THRESHOLDS)) {
  test(`${sensitivity} sensitivity sends a score of ${threshold} to Spam, and no lower one`, async () => {
    const owner = await server.createOwner();
    await owner.client.put('/spam-settings', {sensitivity});

    const below = await receiveMessage(server, owner, {
      spamScore: threshold - 0.1,
    });
    const atThreshold = await receiveMessage(server, owner, {
      spamScore: threshold,
    });

    assert.deepEqual(
      [below.folder, atThreshold.folder, atThreshold.spamReason],
      ['inbox', 'spam', 'score'],
    );
  });
}

test('GET /spam-settings defaults to normal', async () => {
  const {client} = await server.createOwner();

  assert.deepEqual((await client.get('/spam-settings')).body, {
    sensitivity: 'normal',
  });
});

test('a header from the sender does not set the score', async () => {
  const message = await receiveMessage(server, await server.createOwner(), {
    spamScore: 6,
    headers: {'X-Spam-Score': '0'},
  });

  assert.equal(message.spamScore, 6);
});

test('DATA answers 451 while the spam scanner is down', async t => {
  spamScanner.setAvailable(false);
  t.after(() => spamScanner.setAvailable(true));

  await assert.rejects(
    receiveMessage(server, await server.createOwner()),
    /451 /,
  );
});

test('POST /threads/not-spam moves the message to Inbox', async () => {
  const owner = await server.createOwner();
  const message = await receiveMessage(server, owner, {spamScore: 6});

  await owner.client.post('/threads/not-spam', {threadIds: [message.threadId]});

  assert.equal((await readMessage(owner, message.id)).folder, 'inbox');
});

test('POST /threads/not-spam allows the sender', async () => {
  const owner = await server.createOwner();
  const {threadId} = await receiveMessage(server, owner, {spamScore: 6});

  await owner.client.post('/threads/not-spam', {threadIds: [threadId]});

  assert.equal(
    (await receiveMessage(server, owner, {spamScore: 9})).folder,
    'inbox',
  );
});

test('mail from a blocked sender goes to Spam', async () => {
  const owner = await createOwnerWithRule(
    '/blocked-senders',
    SENDER.toUpperCase(),
  );

  const message = await receiveMessage(server, owner, {from: SENDER});

  assert.equal(message.spamReason, 'blocked');
});

test('POST /allowed-senders takes the address off the blocked list', async () => {
  const {client} = await createOwnerWithRule('/blocked-senders');

  const {body: rule} = await client.post('/allowed-senders', {address: SENDER});

  assert.deepEqual((await client.get('/blocked-senders')).body.items, []);
  assert.deepEqual((await client.get('/allowed-senders')).body.items, [rule]);
});

test('DELETE /blocked-senders/:id unblocks the sender', async () => {
  const owner = await createOwnerWithRule('/blocked-senders');

  await owner.client.delete(`/blocked-senders/${owner.rule.id}`);

  assert.equal(
    (await receiveMessage(server, owner, {from: SENDER})).folder,
    'inbox',
  );
});

test('mail that fails an enforcing DMARC policy goes to Spam, even from an allowed sender', async () => {
  const from = publishSenderPolicy('forged.example', {
    allowedIp: '192.0.2.1',
    policy: 'reject',
  });
  const owner = await createOwnerWithRule('/allowed-senders', from);

  const message = await receiveMessage(server, owner, {from});

  assert.equal(message.spamReason, 'dmarc');
});

test('a second From domain does not avoid the DMARC check', async () => {
  const from = publishSenderPolicy('doubled.example', {
    allowedIp: '192.0.2.1',
    policy: 'reject',
  });

  const message = await receiveMessage(server, await server.createOwner(), {
    from: [from, SENDER],
  });

  assert.equal(message.spamReason, 'dmarc');
});

test('mail that passes DMARC through SPF reaches Inbox', async () => {
  const from = publishSenderPolicy('genuine.example', {
    allowedIp: '127.0.0.1',
    policy: 'reject',
  });

  const message = await receiveMessage(server, await server.createOwner(), {
    from,
  });

  assert.equal(message.folder, 'inbox');
});

test('mail that fails a monitoring DMARC policy reaches Inbox', async () => {
  const from = publishSenderPolicy('monitored.example', {
    allowedIp: '192.0.2.1',
    policy: 'none',
  });

  const message = await receiveMessage(server, await server.createOwner(), {
    from,
  });

  assert.equal(message.folder, 'inbox');
});

test('mail that its reader moves to Spam has the reason reported', async () => {
  const owner = await server.createOwner();
  const message = await receiveMessage(server, owner);

  await moveThread(owner, message, 'spam');

  assert.equal((await readMessage(owner, message.id)).spamReason, 'reported');
});
