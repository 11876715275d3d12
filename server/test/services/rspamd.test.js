import assert from 'node:assert/strict';
import {test} from 'node:test';
import {GTUBE} from '../../../dev/fakes/server/spamScanner.js';
import {createRspamdScanner} from '../../src/adapters/rspamd.js';
import {receiveMessage} from '../support/mail.js';
import {startRspamd} from '../support/services.js';
import {startTestServer} from '../support/testServer.js';

const rspamd = await startRspamd();
const spamScanner = createRspamdScanner({
  rspamdUrl: `http://127.0.0.1:${rspamd.port}`,
});
const server = await startTestServer({dependencies: {spamScanner}});
const owner = await server.createOwner();

test('ordinary mail reaches Inbox', async () => {
  assert.equal((await receiveMessage(server, owner)).folder, 'inbox');
});

test('GTUBE scores 15 and goes to Spam', async () => {
  const {folder, spamScore} = await receiveMessage(server, owner, {
    text: GTUBE,
  });

  assert.deepEqual([folder, spamScore], ['spam', 15]);
});

test('an empty sender and a non-ASCII recipient can be scored', async () => {
  const envelope = {
    ip: '127.0.0.1',
    helo: 'relay.example',
    sender: '',
    recipients: ['田中@firmpost.example'],
  };

  assert.equal(
    await spamScanner.scoreMessage(
      Buffer.from('Subject: Bounce\r\n\r\nHello'),
      envelope,
    ),
    0,
  );
});

test('DATA answers 451 once rspamd has stopped', async () => {
  await rspamd.stop();

  await assert.rejects(receiveMessage(server, owner), /451 /);
});
