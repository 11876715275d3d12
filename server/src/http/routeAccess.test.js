/**
 * Checks every authenticated route against the tables in server/test/routeAccess/. Each file exports
 * `routes`, whose keys are `METHOD /path` and whose values have these optional fields:
 *
 *   isAdminOnly    a member gets 403
 *   createRequest  `(server, owner)` resolves to `{id, body}` naming records of `owner`.
 *                  Required when the path has an `:id`, and expected when the body names a record.
 */
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {importDirectory} from '../../../dev/harness/importDirectory.js';
import {receiveMessage} from '../../test/support/mail.js';
import {startTestServer} from '../../test/support/testServer.js';

const PRIVATE_TEXT = 'confidential';

const tables = await importDirectory(
  new URL('../../test/routeAccess/', import.meta.url),
);
const routes = Object.assign({}, ...tables.map(table => table.routes));

const server = await startTestServer();
const owner = await server.createOwner({
  businessName: PRIVATE_TEXT,
  domainLabel: PRIVATE_TEXT,
});
const member = await server.createTeammate(owner);
const otherOwner = await server.createOwner();
await receiveMessage(server, owner, {
  from: `${PRIVATE_TEXT}@external.example`,
  subject: PRIVATE_TEXT,
});
await server.publicClient.post('/auth/login', {
  email: owner.email,
  password: owner.password,
  deviceName: PRIVATE_TEXT,
});

function callRoute(client, route, {id = randomUUID(), body} = {}) {
  const [method, path] = route.split(' ');
  return client.sendRequest(
    method,
    path.replace(':id', id),
    method === 'GET' ? undefined : body,
  );
}

test('the tables list exactly the authenticated routes', () => {
  const registeredRoutes = server.routes
    .filter(({method, access}) => access !== 'public' && method !== 'HEAD')
    .map(({method, url}) => `${method} ${url}`);

  assert.deepEqual(Object.keys(routes).sort(), registeredRoutes.sort());
});

for (const [route, {isAdminOnly, createRequest}] of Object.entries(routes)) {
  test(`${route} answers 401 with no token`, async () => {
    const response = await callRoute(server.publicClient, route);

    assert.equal(response.status, 401);
  });

  test(`${route} is ${isAdminOnly ? 'forbidden' : 'open'} to a member`, async () => {
    const response = await callRoute(member.client, route);

    assert.equal(response.status === 403, Boolean(isAdminOnly));
  });

  if (createRequest || route.includes('/:')) {
    test(`${route} answers 404 to another account, but not to the owner`, async () => {
      const request = await createRequest(server, owner);

      const otherResponse = await callRoute(otherOwner.client, route, request);
      const ownerResponse = await callRoute(owner.client, route, request);

      assert.equal(otherResponse.status, 404);
      assert.notEqual(ownerResponse.status, 404);
    });
  } else {
    test(`${route} shows another account nothing of the owner`, async () => {
      const response = await callRoute(otherOwner.client, route);

      assert.doesNotMatch(
        JSON.stringify(response.body),
        new RegExp(PRIVATE_TEXT),
      );
    });
  }
}
