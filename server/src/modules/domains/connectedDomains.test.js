import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fetchDomain, getRecord} from '../../../test/support/domains.js';
import {postSend, sendMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {dkimVerify} from 'mailauth';
import {REQUIRED_RECORD_KINDS} from '../../../../dev/harness/connectedDomains.js';

const server = await startTestServer();

for (const [input, expectedName] of [
  [' HTTPS://www.Example.com/ ', 'example.com'],
  ['maya@example.org', 'example.org'],
  ['Bücher.example.', 'xn--bcher-kva.example'],
]) {
  test(`POST /domains reads "${input}" as ${expectedName}`, async () => {
    const {client} = await server.createOwner({stage: 'account'});

    const response = await client.post('/domains', {name: input});

    assert.equal(response.body.name, expectedName);
  });
}

for (const name of [
  'example',
  '-a.example',
  'a..example',
  'a b.example',
  'co.uk',
  '192.0.2.1',
  'shop.firmpost.example',
]) {
  test(`POST /domains rejects "${name}" beside its field`, async () => {
    const {client} = await server.createOwner({stage: 'account'});

    const response = await client.post('/domains', {name});

    assert.deepEqual(Object.keys(response.body.fieldErrors), ['name']);
  });
}

test('mail from a connected domain passes DKIM with exactly the record that the API returned', async () => {
  const owner = await server.createOwner({
    publishedKinds: REQUIRED_RECORD_KINDS,
  });
  const record = getRecord(await fetchDomain(owner), 'dkim');

  const {external} = await sendMessage(server, owner);

  const {
    results: [signature],
  } = await dkimVerify(external.raw, {
    resolver: async name => (name === record.name ? [[record.value]] : []),
  });
  assert.deepEqual(
    [signature.status.result, signature.signingDomain, signature.modulusLength],
    ['pass', owner.domain.name, 2048],
  );
});

test('the DKIM private key is not stored in plain text', async () => {
  const {domain} = await server.createOwner({publishedKinds: []});

  const row = await server.context.db
    .selectFrom('domains')
    .selectAll()
    .where('id', '=', domain.id)
    .executeTakeFirstOrThrow();

  assert.doesNotMatch(JSON.stringify(row), /PRIVATE KEY/);
});

test('POST /messages/send rejects a domain that is not active', async () => {
  const owner = await server.createOwner({publishedKinds: ['verification']});

  const response = await postSend(owner);

  assert.equal(response.body.code, 'domain_not_active');
});

test('PATCH /domains/:id corrects the name in existing addresses', async () => {
  const {client, domain} = await server.createOwner({publishedKinds: []});

  await client.patch(`/domains/${domain.id}`, {name: 'corrected.example'});

  assert.equal(
    (await client.get('/me')).body.mailbox.address,
    'maya@corrected.example',
  );
});

test('PATCH /domains/:id rejects a domain that receives mail', async () => {
  const {client, domain} = await server.createOwner({
    publishedKinds: ['verification'],
  });

  const response = await client.patch(`/domains/${domain.id}`, {
    name: 'other.example',
  });

  assert.equal(response.body.code, 'domain_in_use');
});

test('DELETE /domains/:id rejects the primary domain', async () => {
  const {client, domain} = await server.createOwner({publishedKinds: []});

  const response = await client.delete(`/domains/${domain.id}`);

  assert.equal(response.body.code, 'domain_in_use');
});
