import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import dns2 from 'dns2';
import {createDnsResolver} from './dnsResolver.js';

const {Packet} = dns2;
const NXDOMAIN_CODE = 3;
const ANSWERS_BY_TYPE = {
  [Packet.TYPE.MX]: [{exchange: 'mx.firmpost.example', priority: 5}],
  [Packet.TYPE.TXT]: [{data: ['v=DKIM1; p=first', 'second']}],
};

function handleQuery(request, sendResponse) {
  const [{name, type}] = request.questions;
  if (name === 'unresponsive.example') {
    return;
  }
  const response = Packet.createResponseFromRequest(request);
  if (name === 'harborpine.example') {
    response.answers = (ANSWERS_BY_TYPE[type] ?? []).map(answer => ({
      name,
      type,
      class: Packet.CLASS.IN,
      ttl: 0,
      ...answer,
    }));
  } else {
    response.header.rcode = NXDOMAIN_CODE;
  }
  sendResponse(response);
}

const nameServer = dns2.createUDPServer(handleQuery);
await nameServer.listen(0, '127.0.0.1');
after(() => nameServer.close());

const resolver = createDnsResolver(
  {dnsServers: [`127.0.0.1:${nameServer.address().port}`]},
  {timeoutMs: 500},
);

test('resolveRecords returns MX records', async () => {
  const [{exchange, priority}] = await resolver.resolveRecords(
    'harborpine.example',
    'MX',
  );

  assert.deepEqual([exchange, priority], ['mx.firmpost.example', 5]);
});

test('resolveRecords keeps the strings of one TXT record together', async () => {
  const records = await resolver.resolveRecords('harborpine.example', 'TXT');

  assert.deepEqual(
    records.map(strings => strings.join('')),
    ['v=DKIM1; p=firstsecond'],
  );
});

for (const [condition, name, code] of [
  ['a name without that type', 'harborpine.example', 'ENODATA'],
  ['NXDOMAIN', 'unregistered.example', 'ENOTFOUND'],
  ['a timeout', 'unresponsive.example', 'ETIMEOUT'],
]) {
  test(`resolveRecords rejects with ${code} for ${condition}`, async () => {
    await assert.rejects(resolver.resolveRecords(name, 'CNAME'), {code});
  });
}
