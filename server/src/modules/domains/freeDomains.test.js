import assert from 'node:assert/strict';
import {test} from 'node:test';
import {freeDomainSchema} from '@firmpost/common/schemas/domains';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

function createOwnerWithoutDomain() {
  return server.createOwner({stage: 'account'});
}

test('GET /domains/check reports an unused name as available', async () => {
  const {client} = await createOwnerWithoutDomain();

  const response = await client.get('/domains/check', {name: ' Unused '});

  assert.deepEqual(response.body, {available: true, alternatives: []});
});

test('GET /domains/check offers ten alternatives that are not taken', async () => {
  await server.createOwner({domainLabel: 'oaklinehq'});
  const {client} = await server.createOwner({domainLabel: 'oakline'});

  const {body} = await client.get('/domains/check', {name: 'oakline'});

  assert.deepEqual([body.available, body.alternatives.length], [false, 10]);
  assert.ok(!body.alternatives.includes('oaklinehq'));
});

test('GET /domains/check offers valid alternatives to a name of the maximum length', async () => {
  const name = `${'a'.repeat(59)}---b`;
  const {client} = await server.createOwner({domainLabel: name});

  const {body} = await client.get('/domains/check', {name});

  assert.equal(
    body.alternatives.filter(label =>
      freeDomainSchema.isValidSync({name: label}),
    ).length,
    10,
  );
});

test('POST /domains/reserve returns an active domain under the zone', async () => {
  const {client} = await createOwnerWithoutDomain();

  const {status, body} = await client.post('/domains/reserve', {
    name: 'HarborPine',
  });

  assert.equal(status, 201);
  assert.deepEqual(
    [body.name, body.source, body.status],
    ['harborpine.firmpost.example', 'free', 'active'],
  );
});

test('POST /domains/reserve has one winner when two accounts race', async () => {
  const owners = [
    await createOwnerWithoutDomain(),
    await createOwnerWithoutDomain(),
  ];

  const responses = await Promise.all(
    owners.map(({client}) =>
      client.post('/domains/reserve', {name: 'contested'}),
    ),
  );

  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [201, 409],
  );
});

test('POST /domains/reserve rejects a second free domain and leaves its name available', async () => {
  const {client} = await server.createOwner();

  const response = await client.post('/domains/reserve', {name: 'second'});

  assert.equal(response.body.code, 'free_domain_limit');
  assert.equal(
    (await client.get('/domains/check', {name: 'second'})).body.available,
    true,
  );
});

test('POST /domains/reserve rejects a host name of the operator', async () => {
  const {client} = await createOwnerWithoutDomain();

  const response = await client.post('/domains/reserve', {name: 'www'});

  assert.equal(response.body.code, 'domain_taken');
});

test('POST /domains/reserve never issues a released name again', async () => {
  const {accountId} = await server.createOwner({domainLabel: 'released'});
  await server.context.db
    .deleteFrom('accounts')
    .where('id', '=', accountId)
    .execute();
  const {client} = await createOwnerWithoutDomain();

  const response = await client.post('/domains/reserve', {name: 'released'});

  assert.equal(response.body.code, 'domain_taken');
});

test('POST /domains/reserve returns 403 to a member', async () => {
  const {client} = await server.createTeammate(await server.createOwner());

  const response = await client.post('/domains/reserve', {name: 'member'});

  assert.equal(response.status, 403);
});
