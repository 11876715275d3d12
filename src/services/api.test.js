import {once} from 'node:events';
import {createServer} from 'node:http';
import {createFakePlatform} from '../../dev/fakes/app/jest/createFakePlatform';
import {server} from '../__tests__/support/server';
import {createApiClient} from './api';
import {createSessionStorage} from './sessionStorage';

async function createClient({apiUrl = server.apiUrl, ...sessionChanges} = {}) {
  const {session} = await server.createOwner();
  const sessionStorage = createSessionStorage(createFakePlatform());
  await sessionStorage.saveSession({...session, ...sessionChanges});
  jest.spyOn(sessionStorage, 'saveSession');
  const onSessionExpired = jest.fn();
  return {
    client: createApiClient({
      apiUrl,
      sessionStorage,
      hasNetwork: () => true,
      onConnectionError: () => {},
      onSessionExpired,
    }),
    sessionStorage,
    onSessionExpired,
  };
}

/** Starts a loopback server that handles one request with `handleRequest`, and returns its URL. */
async function startStubServer(handleRequest) {
  const stub = createServer((request, response) => {
    response.setHeader('Connection', 'close');
    handleRequest(response);
    stub.close();
  });
  await once(stub.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${stub.address().port}`;
}

test('a request with an expired access token succeeds after a refresh', async () => {
  const {client} = await createClient({accessToken: 'expired'});

  const response = await client.get('/me');

  expect(response.status).toBe(200);
});

test('parallel 401 responses share one refresh', async () => {
  const {client, sessionStorage} = await createClient({accessToken: 'expired'});

  await Promise.all(
    ['/me', '/sessions', '/domains'].map(path => client.get(path)),
  );

  expect(sessionStorage.saveSession).toHaveBeenCalledTimes(1);
});

test('a rejected refresh token ends the session', async () => {
  const {client, onSessionExpired} = await createClient({
    accessToken: 'expired',
    refreshToken: 'revoked',
  });

  await expect(client.get('/me')).rejects.toMatchObject({status: 401});

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a refresh that fails on the network keeps the session', async () => {
  const apiUrl = await startStubServer(response => response.destroy());
  const {client, onSessionExpired} = await createClient({apiUrl});

  await expect(
    client.refreshSession(client.getSession()),
  ).rejects.toMatchObject({code: 'network_error'});

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a refresh that completes after a sign-out does not restore the session', async () => {
  const {client, sessionStorage} = await createClient();

  await Promise.all([
    client.refreshSession(client.getSession()),
    sessionStorage.clearSession(),
  ]);

  expect(client.getSession()).toBeNull();
});

test('a 4xx response rejects with its message and fieldErrors', async () => {
  const {client} = await createClient();

  const request = client.post('/domains', {name: ''});

  await expect(request).rejects.toMatchObject({
    message: 'Some details need fixing.',
    fieldErrors: {name: 'Enter your domain.'},
  });
});

test('an error page from a proxy rejects with a readable message', async () => {
  const apiUrl = await startStubServer(response =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );
  const {client} = await createClient({apiUrl});

  await expect(client.get('/me')).rejects.toThrow(
    'Something went wrong on our side.',
  );
});
