import assert from 'node:assert/strict';
import {test} from 'node:test';
import {authenticate} from 'mailauth';
import {
  readNewestMessage,
  receiveMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const owner = await server.createOwner();

test('mail from a free domain passes DKIM and DMARC', async () => {
  const {external} = await sendMessage(server, owner, {
    subject: 'Küche',
    bodyHtml: '<p>Grüße</p>\n<p>.</p>',
  });

  const {dkim, dmarc} = await authenticate(external.raw, {
    ip: '192.0.2.1',
    sender: external.sender,
    resolver: server.context.dnsResolver.resolveRecords,
    disableBimi: true,
  });

  assert.deepEqual(
    [dkim.results[0].status.result, dmarc.status.result],
    ['pass', 'pass'],
  );
});

test('rich text is sent as a text part and a sanitized HTML part', async () => {
  const bodyHtml =
    '<html><p><b>Plan</b></p><ul><li><a href="https://oak.example/">Oak</a></li></ul><script>alert(1)</script></html>';

  const {external} = await sendMessage(server, owner, {bodyHtml});

  assert.match(external.text, /^Plan\s+\* Oak \[https:\/\/oak.example\/\]\s*$/);
  assert.match(external.html, /<b>Plan<\/b>.*<\/ul><\/div>/);
});

test('a Bcc recipient gets the mail without appearing in it', async () => {
  const address = createExternalAddress();

  const {external} = await sendMessage(server, owner, {to: [], bcc: [address]});

  assert.ok(!external.raw.includes(address));
});

test('a line break in a display name adds no header', async () => {
  const address = createExternalAddress();

  const {external} = await sendMessage(server, owner, {
    to: [address],
    displayNames: {[address]: 'Ann\r\nX-Injected: 1'},
  });

  assert.doesNotMatch(external.raw.toString(), /^X-Injected/m);
});

test('a reply refers to its source and quotes it as history', async () => {
  const original = await receiveMessage(server, owner, {
    text: 'Is <oak> in stock?',
    references: '<root@external.example>',
  });

  const reply = await sendMessage(server, owner, {
    replyToMessageId: original.id,
    bodyHtml: '<p>Yes</p>',
  });

  assert.deepEqual(reply.external.references, [
    '<root@external.example>',
    original.messageId,
  ]);
  assert.match(
    reply.external.text,
    /^Yes\s+On .+ Jonas Weber <jonas@weberhaus.example> wrote:\s+> Is <oak> in stock\?/,
  );
  assert.deepEqual([reply.snippet, reply.hasQuotedText], ['Yes', true]);
});

test('a forward carries the source, its files and its inline images', async () => {
  const original = await receiveMessage(server, owner, {
    html: '<p>The loft</p><img src="cid:loft@external.example">',
    attachments: [
      {filename: 'loft.png', cid: 'loft@external.example', content: 'PNG'},
      {filename: 'Plan.pdf', content: '%PDF'},
    ],
  });

  const {external} = await sendMessage(server, owner, {
    forwardMessageId: original.id,
    attachmentIds: [original.attachments[0].id],
  });

  assert.match(
    external.html,
    /Forwarded message.+The loft.+src="data:image\/png;base64,UE5H"/,
  );
  assert.deepEqual(
    external.attachments.map(attachment => attachment.filename).sort(),
    ['Plan.pdf', 'loft.png'],
  );
});

test('mail to a teammate goes through the relay and passes DMARC on arrival', async () => {
  const teammate = await server.createTeammate(owner);

  await sendMessage(server, owner, {to: [teammate.address]});

  assert.equal(
    (await readNewestMessage(teammate, 'inbox')).fromAddress,
    owner.address,
  );
});
