import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer.js';
import {claimAddress, resolveRecipient} from './addresses.js';

const server = await startTestServer();
const {context} = server;

const MAILBOX_FIELDS = {localPart: ' Maya.Lind ', displayName: 'Maya Lind'};

function claimAlias({domain, mailboxId}, localPart, authority) {
  return claimAddress(
    context,
    {domainId: domain.id, localPart, mailboxId, kind: 'alias'},
    authority,
  );
}

async function createOwnerWithReleasedAddress(localPart) {
  const owner = await server.createOwner();
  const {userId} = await server.createTeammate(owner, {localPart});
  await context.db.deleteFrom('users').where('id', '=', userId).execute();
  return owner;
}

test('POST /mailboxes creates the mailbox that GET /me returns', async () => {
  const {client, domain} = await server.createOwner({stage: 'domain'});

  const response = await client.post('/mailboxes', MAILBOX_FIELDS);

  const {body: profile} = await client.get('/me');
  assert.equal(response.status, 201);
  assert.deepEqual(profile.mailbox, response.body);
  assert.deepEqual(profile.fromAddresses, [`maya.lind@${domain.name}`]);
});

test('POST /mailboxes requires a domain', async () => {
  const {client} = await server.createOwner({stage: 'account'});

  const response = await client.post('/mailboxes', MAILBOX_FIELDS);

  assert.equal(response.body.code, 'domain_required');
});

test('resolveRecipient ignores case and a +tag', async () => {
  const {domain, address} = await server.createOwner();

  const recipient = await resolveRecipient(
    context,
    `Maya+Orders@${domain.name.toUpperCase()}`,
  );

  assert.equal(recipient.address, address);
});

test('resolveRecipient routes postmaster to the admin', async () => {
  const owner = await server.createOwner();
  await server.createTeammate(owner);

  const recipient = await resolveRecipient(
    context,
    `postmaster@${owner.domain.name}`,
  );

  assert.equal(recipient.mailboxId, owner.mailboxId);
});

test('claimAddress rejects the address of another mailbox', async () => {
  const teammate = await server.createTeammate(await server.createOwner());

  await assert.rejects(claimAlias(teammate, 'maya', {isAdmin: true}), {
    code: 'address_taken',
  });
});

test('claimAddress keeps webmaster for admins', async () => {
  const owner = await server.createOwner();

  await assert.rejects(claimAlias(owner, 'webmaster', {isAdmin: false}), {
    code: 'forbidden',
  });
});

test('claimAddress denies a released address to a member', async () => {
  const owner = await createOwnerWithReleasedAddress('tom');

  await assert.rejects(claimAlias(owner, 'tom', {isAdmin: false}), {
    code: 'address_taken',
  });
});

test('claimAddress lets an admin reassign a released address', async () => {
  const owner = await createOwnerWithReleasedAddress('tom');

  const address = await claimAlias(owner, 'tom', {isAdmin: true});

  assert.equal(address.mailboxId, owner.mailboxId);
});
