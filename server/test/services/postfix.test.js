import assert from 'node:assert/strict';
import {test} from 'node:test';
import {randomBytes} from 'node:crypto';
import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {dkimVerify} from 'mailauth';
import {createSmtpRelay} from '../../src/adapters/smtpRelay.js';
import {findFreePort} from '../support/daemons.js';
import {sendMessage, uploadAttachment} from '../support/mail.js';
import {startPostfix} from '../support/services.js';
import {
  createExternalAddress,
  startTestServer,
  waitUntil,
} from '../support/testServer.js';

function createRelay(port) {
  return createSmtpRelay({
    relayUrl: `smtp://127.0.0.1:${port}`,
    mailHostname: 'mx.firmpost.example',
  });
}

// Postfix relays to the server's sink, so it can only start after the server.
const mailTransport = {
  sendMessage: message => createRelay(postfix.port).sendMessage(message),
};
const server = await startTestServer({dependencies: {mailTransport}});
const postfix = await startPostfix(server.sink.port);
const owner = await server.createOwner();

async function sendThroughPostfix(fields) {
  const {to} = await sendMessage(server, owner, fields);
  return waitUntil(
    async () => (await server.externalMail.listMessages(to[0]))[0],
  );
}

test('25 MB of attachments arrive unchanged', async () => {
  const content = randomBytes(MAX_ATTACHMENT_TOTAL_BYTES);
  const {id} = await uploadAttachment(owner, {content});

  const {attachments} = await sendThroughPostfix({attachmentIds: [id]});

  assert.ok(attachments[0].content.equals(content));
});

test('the DKIM signature survives the relay, with long lines too', async () => {
  const {raw} = await sendThroughPostfix({
    subject: 'x'.repeat(989),
    bodyHtml: `<p>${'Grüße'.repeat(1000)}</p>`,
  });

  const {results} = await dkimVerify(raw, {
    resolver: server.context.dnsResolver.resolveRecords,
  });

  assert.equal(results[0].status.result, 'pass');
});

test('a recipient that Postfix rejects fails alone', async () => {
  const {recipients} = await sendMessage(server, owner, {
    to: [createExternalAddress(), 'unknown@external.example'],
  });

  assert.deepEqual(
    recipients.map(recipient => recipient.status),
    ['accepted', 'failed'],
  );
});

test('a relay that is not running delays the message', async () => {
  const relay = createRelay(await findFreePort());

  const [result] = await relay.sendMessage({
    sender: owner.address,
    recipients: [createExternalAddress()],
    raw: Buffer.from('\r\nHello'),
  });

  assert.equal(result.status, 'delayed');
});
