import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_ALIAS_COUNT} from '@firmpost/common/limits/writing';
import {addActiveDomain} from '../../../test/support/domains.js';
import {receiveMessage} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function postAlias({client}, localPart = 'hello') {
  return (await client.post('/aliases', {localPart})).body;
}

async function listItems({client}, path) {
  return (await client.get(path)).body.items;
}

async function moveToNewDomain(owner) {
  const domain = await addActiveDomain(server, owner);
  await owner.client.post(`/domains/${domain.id}/move-mailboxes`);
  return domain;
}

test('mail to an alias arrives in Inbox', async () => {
  const owner = await server.createOwner();
  const {address} = await postAlias(owner);

  const {folder, deliveredTo} = await receiveMessage(server, owner, {
    to: address,
  });

  assert.deepEqual([folder, deliveredTo], ['inbox', address]);
});

test('an alias cannot take the name of a mailbox', async () => {
  const teammate = await server.createTeammate(await server.createOwner());

  assert.equal((await postAlias(teammate, 'maya')).code, 'address_taken');
});

test('parallel requests create at most ten aliases', async () => {
  const owner = await server.createOwner();

  await Promise.all(
    Array.from({length: MAX_ALIAS_COUNT + 2}, (_, index) =>
      postAlias(owner, `alias${index}`),
    ),
  );

  assert.equal((await listItems(owner, '/aliases')).length, MAX_ALIAS_COUNT);
});

test('a deleted alias can be created again by its member, but not by another', async () => {
  const owner = await server.createOwner();
  const member = await server.createTeammate(owner);
  const otherMember = await server.createTeammate(owner, {localPart: 'priya'});
  await member.client.delete(`/aliases/${(await postAlias(member)).id}`);

  assert.equal((await postAlias(otherMember)).code, 'address_taken');
  assert.equal((await postAlias(member)).localPart, 'hello');
});

test('after a move to a new domain, an alias is there and its old address still receives', async () => {
  const owner = await server.createOwner();
  const alias = await postAlias(owner);

  const {name} = await moveToNewDomain(owner);

  assert.deepEqual(await listItems(owner, '/aliases'), [
    {...alias, address: `hello@${name}`, deliversTo: `maya@${name}`},
  ]);
  await assert.doesNotReject(
    receiveMessage(server, owner, {to: alias.address}),
  );
});

test('a disabled alias gets 550 on every domain', async () => {
  const owner = await server.createOwner();
  const alias = await postAlias(owner);
  const {name} = await moveToNewDomain(owner);

  await owner.client.patch(`/aliases/${alias.id}`, {enabled: false});

  await assert.rejects(
    receiveMessage(server, owner, {to: alias.address}),
    /550 /,
  );
  await assert.rejects(
    receiveMessage(server, owner, {to: `hello@${name}`}),
    /550 /,
  );
});

test("a move to a new domain updates a signature's link to the mailbox", async () => {
  const owner = await server.createOwner();
  await owner.client.post('/signatures', {
    name: 'Maya',
    links: [owner.address],
  });

  const {name} = await moveToNewDomain(owner);

  assert.deepEqual((await listItems(owner, '/signatures'))[0].links, [
    `mailto:maya@${name}`,
  ]);
});
