import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {describe, test} from 'node:test';
import {startTestServer} from '../support/testServer.js';

const TRICKLE_INTERVAL_MS = 200;

const server = await startTestServer({
  settings: {IDLE_TIMEOUT_SECONDS: '1', TRANSFER_TIMEOUT_SECONDS: '3'},
});
const httpPort = new URL(server.apiUrl).port;

/** Resolves to all that the server wrote before it closed `socket`. Meanwhile it repeats `trickledText`. */
function readUntilClosed(socket, trickledText) {
  const interval =
    trickledText &&
    setInterval(() => socket.write(trickledText), TRICKLE_INTERVAL_MS);
  let transcript = '';
  socket.on('data', chunk => {
    transcript += chunk;
  });
  // Writing to a socket that the server has just closed raises EPIPE.
  socket.on('error', () => {});
  return new Promise(resolve => {
    socket.on('close', () => {
      clearInterval(interval);
      resolve(transcript);
    });
  });
}

describe('the server closes', {timeout: 30_000, concurrency: true}, () => {
  test('an idle SMTP connection', async () => {
    assert.match(
      await readUntilClosed(connect(server.smtpPort, '127.0.0.1')),
      /^421 /m,
    );
  });

  test('an SMTP connection that trickles its message', async () => {
    const {address} = await server.createOwner();
    const socket = connect(server.smtpPort, '127.0.0.1');
    await once(socket, 'data');

    socket.write(
      `EHLO weber.example\r\nMAIL FROM:<jonas@weber.example>\r\nRCPT TO:<${address}>\r\nDATA\r\n`,
    );

    assert.match(await readUntilClosed(socket, 'x\r\n'), /354 [^\n]*\n$/);
  });

  test('an idle HTTP connection', async () => {
    assert.equal(await readUntilClosed(connect(httpPort, '127.0.0.1')), '');
  });

  test('an HTTP connection that trickles its header', async () => {
    const socket = connect(httpPort, '127.0.0.1');

    socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n');

    assert.match(
      await readUntilClosed(socket, 'X-Padding: 1\r\n'),
      /^HTTP\/1.1 408/,
    );
  });

  test('an HTTP connection that trickles its body', async () => {
    const socket = connect(httpPort, '127.0.0.1');

    socket.write(
      'POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 9999\r\n\r\n',
    );

    assert.match(await readUntilClosed(socket, ' '), /^HTTP\/1.1 408/);
  });
});
