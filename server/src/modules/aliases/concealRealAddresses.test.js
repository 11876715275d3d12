import assert from 'node:assert/strict';
import {test} from 'node:test';
import {unescape as decodePercentEncoding} from 'node:querystring';
import {
  postSend,
  queueMessage,
  receiveMessage,
  sendMessage,
  uploadAttachment,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {createAddressReplacer} from './createAddressReplacer.js';

const server = await startTestServer();
const owner = await server.createOwner({localPart: 'realname'});
const {address, domain, client} = owner;
const {body: alias} = await client.post('/aliases', {localPart: 'hello'});
const {body: signature} = await client.post('/signatures', {
  name: 'Maya',
  links: [address],
});

const REVEALING_HTML = `<p>${address.toUpperCase()} realname+tag@${domain.name} <b>realname</b>&#64;<wbr>${domain.name}
  <a href="https://list.example/?user=${encodeURIComponent(address)}">Unsubscribe</a></p>`;
const source = await receiveMessage(server, owner, {
  cc: alias.address,
  html: REVEALING_HTML,
  references: `<1-${address}>`,
});

for (const [description, fields] of Object.entries({
  'new mail': {},
  'a reply': {replyToMessageId: source.id},
  'a forward': {forwardMessageId: source.id},
})) {
  test(`${description} from an alias has the real address nowhere`, async () => {
    const {external} = await sendMessage(server, owner, {
      ...fields,
      fromAddress: alias.address,
      cc: [address],
      subject: `For ${address}`,
      bodyHtml: REVEALING_HTML,
      signatureId: signature.id,
      trackReceipt: true,
    });

    const decoded = decodePercentEncoding(
      [
        external.sender,
        external.raw,
        external.subject,
        external.text,
        external.html,
      ].join('\n'),
    );
    assert.doesNotMatch(decoded, /realname/i);
  });
}

for (const field of ['to', 'cc', 'bcc']) {
  test(`a reply to mail that reached an alias by ${field} comes from the alias`, async () => {
    const {id} = await receiveMessage(server, owner, {
      to: 'list@external.example',
      [field]: alias.address,
    });

    assert.equal(
      (await queueMessage(owner, {replyToMessageId: id})).fromAddress,
      alias.address,
    );
  });
}

test('a reply does not fall back to the real address once its alias is deleted', async () => {
  const {body: deletedAlias} = await client.post('/aliases', {
    localPart: 'temporary',
  });
  const {id} = await receiveMessage(server, owner, {to: deletedAlias.address});
  await client.delete(`/aliases/${deletedAlias.id}`);

  assert.equal(
    (await postSend(owner, {replyToMessageId: id})).body.code,
    'from_address_not_allowed',
  );
});

test('a file that contains the real address cannot be sent from an alias', async () => {
  const {id} = await uploadAttachment(owner, {
    content: `ATTENDEE:mailto:${address}`,
  });

  const response = await postSend(owner, {
    fromAddress: alias.address,
    attachmentIds: [id],
  });

  assert.equal(response.body.code, 'attachment_reveals_address');
});

test('createAddressReplacer leaves addresses that only end in the real one', () => {
  const text = 'amaya@a.example ann.maya@a.example ask-maya@a.example';

  assert.equal(
    createAddressReplacer(['maya@a.example'], 'ask-maya@a.example')(text),
    text,
  );
});

test('a recipient whose address only starts with the real one stays in To', async () => {
  const to = [`${address}.example`];

  const message = await queueMessage(owner, {fromAddress: alias.address, to});

  assert.deepEqual(message.to, to);
});
