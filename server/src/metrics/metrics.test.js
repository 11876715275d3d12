import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findFreePort} from '../../test/support/daemons.js';
import {receiveMessage, sendMessage} from '../../test/support/mail.js';
import {startTestServer} from '../../test/support/testServer.js';

const metricsPort = await findFreePort();
const server = await startTestServer({
  settings: {METRICS_PORT: String(metricsPort)},
});

async function fetchMetrics() {
  return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

test('the metrics report the queue’s depth and age', async () => {
  assert.match(
    await fetchMetrics(),
    /^firmpost_queue_depth \d+$.*^firmpost_queue_age_seconds [\d.]+$/ms,
  );
});

test('the metrics count a received message', async () => {
  await receiveMessage(server, await server.createOwner());

  assert.match(
    await fetchMetrics(),
    /inbound_message_seconds_count\{code="250"\} 1$/m,
  );
});

test('the metrics count a recipient whom the relay rejected', async () => {
  server.sink.rejectAddress('gone@customer.example');

  await sendMessage(server, await server.createOwner(), {
    to: ['gone@customer.example'],
  });

  assert.match(
    await fetchMetrics(),
    /outbound_recipients_total\{status="failed"\} 1$/m,
  );
});

test('the metrics time a request under its route', async () => {
  await server.publicClient.get('/health');

  assert.match(
    await fetchMetrics(),
    /http_request_seconds_count\{method="GET",route="\/health",status="200"\} 1$/m,
  );
});

test('the public port serves no metrics', async () => {
  assert.equal((await server.publicClient.get('/metrics')).status, 404);
});
