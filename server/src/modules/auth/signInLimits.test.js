import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MAX_CODE_ATTEMPT_COUNT} from '@firmpost/common/limits/accounts';
import {startTestServer} from '../../../test/support/testServer.js';

const OTHER_IP_HEADERS = {'X-Forwarded-For': '192.0.2.1'};

const server = await startTestServer({
  settings: {
    TRUSTED_PROXIES: '127.0.0.1',
    RATE_SIGN_IN_FAILURES_PER_ADDRESS: '1',
  },
});
const {publicClient} = server;

async function createGuessedCode() {
  const {email} = await server.createOwner();
  await publicClient.post('/auth/magic', {email});
  const [{code}] = await server.externalMail.listMessages(email);
  await Promise.all(
    Array.from({length: MAX_CODE_ATTEMPT_COUNT}, () =>
      publicClient.post(
        '/auth/magic/verify',
        {email, code: 'AAAAAAAAAA'},
        OTHER_IP_HEADERS,
      ),
    ),
  );
  return {email, code};
}

test("an attacker's guesses leave a sign-in code usable by its owner", async () => {
  const response = await publicClient.post(
    '/auth/magic/verify',
    await createGuessedCode(),
  );

  assert.equal(response.status, 200);
});

test('an IP address that has used its attempts cannot use the right code', async () => {
  const response = await publicClient.post(
    '/auth/magic/verify',
    await createGuessedCode(),
    OTHER_IP_HEADERS,
  );

  assert.equal(response.body.code, 'invalid_code');
});

test("a user's addresses share one limit of password guesses", async () => {
  const {email, address} = await server.createOwner();
  await publicClient.post('/auth/login', {email, password: 'guess'});

  const response = await publicClient.post('/auth/login', {
    email: address,
    password: 'guess',
  });

  assert.equal(response.status, 429);
});
