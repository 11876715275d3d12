import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

test('PATCH /me changes only the fields that it is given', async () => {
  const {client} = await server.createOwner();

  const {body} = await client.patch('/me', {businessName: 'Lind Studio'});

  assert.deepEqual(
    [body.account.name, body.mailbox.displayName],
    ['Lind Studio', 'Maya Lind'],
  );
});

test('PATCH /me does not let a member rename the business', async () => {
  const {client} = await server.createTeammate(await server.createOwner());

  const response = await client.patch('/me', {businessName: 'Okafor Studio'});

  assert.equal(response.status, 403);
});

test('PATCH /me rejects a line break in displayName', async () => {
  const {client} = await server.createOwner();

  const response = await client.patch('/me', {displayName: 'Maya\nLind'});

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['displayName']);
});
