import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createHost} from '../../../test/support/booking.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer({
  settings: {RATE_BOOKING_READS_PER_IP: '1'},
});
const host = await createHost(server);

async function exceedReadLimit(path) {
  await server.publicClient.get(path);
  return server.publicClient.get(path);
}

test('listing slots past the read limit gets 429', async () => {
  const {status, body} = await exceedReadLimit(`${host.path}/slots`);

  assert.deepEqual([status, body.code], [429, 'too_many_booking_requests']);
});

test('a booking page past the read limit answers 429 with a page', async () => {
  const {status, body} = await exceedReadLimit(host.path);

  assert.equal(status, 429);
  assert.match(body.toString(), /<h1>Try again in an hour/);
});
