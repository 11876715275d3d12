import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {test} from 'node:test';
import {createFakeDnsResolver} from '../../../../dev/fakes/server/dnsResolver.js';
import {PUBLIC_IMAP_POLICY} from '../../adapters/imapPolicy.js';
import {createLogger} from '../../logger.js';
import {connectImap, resolveImapHost} from './imapConnection.js';

const HOST = 'imap.old.example';
const LOOPBACK = '127.0.0.1';

function createContext(addresses, imapPolicy = PUBLIC_IMAP_POLICY) {
  const dnsResolver = createFakeDnsResolver();
  dnsResolver.setRecords(
    HOST,
    'A',
    addresses.filter(address => !address.includes(':')),
  );
  dnsResolver.setRecords(
    HOST,
    'AAAA',
    addresses.filter(address => address.includes(':')),
  );
  return {dnsResolver, imapPolicy, logger: createLogger('silent')};
}

// resolveImapHost asks only the fake resolver, and opens no connection.
for (const address of [
  LOOPBACK,
  '0.0.0.0',
  '10.0.0.1',
  '100.64.0.1',
  '169.254.1.1',
  '192.168.0.1',
  '::1',
  '::7f00:1',
  '::ffff:10.0.0.1',
  '64:ff9b::a00:1',
  'fd00::1',
]) {
  test(`resolveImapHost rejects a host at ${address}`, async () => {
    await assert.rejects(resolveImapHost(createContext([address]), HOST), {
      code: 'imap_host_private',
    });
  });
}

test('resolveImapHost rejects a host with both a public and a private address', async () => {
  await assert.rejects(
    resolveImapHost(createContext(['11.22.33.44', '::1']), HOST),
    {code: 'imap_host_private'},
  );
});

test('resolveImapHost returns a public address', async () => {
  assert.equal(
    await resolveImapHost(createContext(['11.22.33.44']), HOST),
    '11.22.33.44',
  );
});

test('resolveImapHost reports an unknown name beside the host field', async () => {
  await assert.rejects(resolveImapHost(createContext([]), HOST), {
    code: 'imap_host_not_found',
    field: 'host',
  });
});

test('connectImap rejects a server without TLS', async t => {
  const listener = createServer(socket =>
    socket.once('data', () => socket.end('* OK IMAP4rev1 ready\r\n')),
  );
  await once(listener.listen(0, LOOPBACK), 'listening');
  t.after(() => listener.close());
  const context = createContext([LOOPBACK], {
    isAddressAllowed: address => address === LOOPBACK,
  });

  const connection = connectImap(context, {
    host: HOST,
    port: listener.address().port,
    username: 'maya',
    password: 'secret',
  });

  await assert.rejects(connection, {code: 'imap_tls_failed'});
});
