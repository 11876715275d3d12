import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addActiveDomain} from '../../../test/support/domains.js';
import {receiveMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

function moveToDomain({client}, domain) {
  return client.post(`/domains/${domain.id}/move-mailboxes`);
}

async function createMovedTeam() {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  const newDomain = await addActiveDomain(server, owner);
  await moveToDomain(owner, newDomain);
  return {owner, teammate, newDomain};
}

async function listFromAddresses({client}) {
  return (await client.get('/me')).body.fromAddresses;
}

test('a move gives each teammate a primary address on the new domain', async () => {
  const {teammate, newDomain} = await createMovedTeam();

  assert.deepEqual(await listFromAddresses(teammate), [
    `tom@${newDomain.name}`,
    teammate.address,
  ]);
});

test('an old address keeps receiving after a move', async () => {
  const {teammate} = await createMovedTeam();

  const message = await receiveMessage(server, teammate);

  assert.equal(message.deliveredTo, teammate.address);
});

test('moving back restores the old primary address', async () => {
  const {owner, newDomain} = await createMovedTeam();

  await moveToDomain(owner, owner.domain);

  assert.deepEqual(await listFromAddresses(owner), [
    owner.address,
    `maya@${newDomain.name}`,
  ]);
});

test('a move to a domain that is not active is rejected', async () => {
  const owner = await server.createOwner();
  const {body: domain} = await owner.client.post('/domains', {
    name: 'unproven.example',
  });

  const response = await moveToDomain(owner, domain);

  assert.equal(response.body.code, 'domain_not_ready');
});

test('a move changes no mailbox when one address is the recovery address of someone else', async () => {
  await server.createOwner({email: 'tom@shared.example'});
  const owner = await server.createOwner();
  await server.createTeammate(owner);

  const response = await moveToDomain(
    owner,
    await addActiveDomain(server, owner, 'shared.example'),
  );

  assert.equal(response.body.code, 'address_conflict');
  assert.deepEqual(await listFromAddresses(owner), [owner.address]);
});

test('a free domain replaces an unproven primary domain', async () => {
  const owner = await server.createOwner({publishedKinds: []});

  await owner.client.post('/domains/reserve', {name: 'fallback'});

  assert.deepEqual(await listFromAddresses(owner), [
    'maya@fallback.firmpost.example',
  ]);
});
