import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MEBIBYTE} from '@firmpost/common/units';
import {receiveMessage} from '../../test/support/mail.js';
import {startTestServer} from '../../test/support/testServer.js';
import {createLogger} from '../logger.js';

const logLines = [];
const logger = createLogger('debug', {write: line => logLines.push(line)});
const server = await startTestServer({dependencies: {logger}});
const {publicClient} = server;
const owner = await server.createOwner();

function postJsonText(path, body) {
  return fetch(server.apiUrl + path, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body,
  });
}

test('GET /health returns 200', async () => {
  assert.equal((await publicClient.get('/health')).status, 200);
});

test('a mail route returns 401 without a token', async () => {
  assert.equal((await publicClient.get('/messages')).status, 401);
});

test('a mail route returns 409 before the mailbox exists', async () => {
  const {client} = await server.createOwner({stage: 'domain'});

  assert.equal((await client.get('/messages')).body.code, 'mailbox_required');
});

for (const path of ['/nothing', '/messages/not-a-uuid']) {
  test(`GET ${path} returns not_found`, async () => {
    assert.equal((await owner.client.get(path)).body.code, 'not_found');
  });
}

for (const body of [
  '{',
  '[]',
  '"text"',
  'null',
  '{"email":{"toString":1}}',
  '{"constructor":1}',
]) {
  test(`the JSON body ${body} returns 400`, async () => {
    assert.equal((await postJsonText('/auth/login', body)).status, 400);
  });
}

for (const contentType of [
  'application/json',
  'application/x-www-form-urlencoded',
]) {
  test(`a POST without a body is accepted with the type ${contentType}`, async () => {
    const response = await publicClient.post('/auth/logout', undefined, {
      'Content-Type': contentType,
    });

    assert.equal(response.status, 204);
  });
}

test('a JSON body over 2 MiB returns 413', async () => {
  const response = await publicClient.post('/auth/login', {
    email: 'a'.repeat(2 * MEBIBYTE),
  });

  assert.deepEqual(
    [response.status, response.body.code],
    [413, 'body_too_large'],
  );
});

test('an origin that is not allowed gets no CORS header', async () => {
  const {headers} = await publicClient.post(
    '/auth/logout',
    {},
    {Origin: 'https://external.example'},
  );

  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('the log holds no password, token, code, search term or mail content', async () => {
  await postJsonText('/auth/login', `{"password": ${owner.password}}`);
  await publicClient.post('/auth/login', {
    email: owner.email,
    password: owner.password,
  });
  await publicClient.post('/auth/magic', {email: owner.email});
  const [{code, text}] = await server.externalMail.listMessages(owner.email);
  await fetch(text.match(/http\S+/)[0]);
  await receiveMessage(server, owner, {
    subject: 'confidential',
    text: 'confidential',
  });
  await owner.client.get('/messages', {q: 'confidential'});
  await owner.client.post('/messages/send', {to: 'confidential'});

  const secrets = [
    owner.password,
    owner.session.accessToken,
    owner.email,
    code,
    'confidential',
  ];

  assert.ok(logLines.length > 0);
  assert.deepEqual(
    logLines.filter(line => secrets.some(secret => line.includes(secret))),
    [],
  );
});
