import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createFakeDnsResolver} from '../../../../dev/fakes/server/dnsResolver.js';
import {fetchDnsAnswers} from './dnsAnswers.js';
import {listRecords} from './records.js';

const CONFIG = {
  mailHostname: 'mx.firmpost.example',
  freeDomainZone: 'firmpost.example',
};
const DOMAIN = {
  name: 'harborpine.example',
  source: 'connected',
  dkimPublicKey: 'MIIBkey==',
  verificationToken: 'abc123',
};
const INCLUDE = 'include:spf.firmpost.example';
const OWN_MX = {exchange: 'mx.firmpost.example', priority: 10};
const OLD_MX = {exchange: 'mail.oldhost.example', priority: 10};

function findRecord(domain, kind) {
  return listRecords(CONFIG, domain).find(record => record.kind === kind);
}

async function checkRecord(kind, dnsRecords) {
  const {name, type} = findRecord(DOMAIN, kind);
  const dnsResolver = createFakeDnsResolver();
  dnsResolver.setRecords(name, type, dnsRecords);
  return findRecord(
    {...DOMAIN, dnsAnswers: await fetchDnsAnswers(dnsResolver, DOMAIN.name)},
    kind,
  );
}

const STATE_CASES = {
  mx: [
    [
      'found',
      'another letter case, a final dot and priority 5',
      [{exchange: 'MX.Firmpost.Example.', priority: 5}],
    ],
    ['found', 'a backup at another host', [OWN_MX, {...OLD_MX, priority: 20}]],
    ['missing', 'no record', []],
    ['mismatch', 'only another host', [OLD_MX]],
    ['conflict', 'another host of equal priority', [OWN_MX, OLD_MX]],
  ],
  spf: [
    [
      'found',
      'other senders and an unrelated record',
      [[`v=spf1 include:news.example ${INCLUDE} -all`], ['site=1']],
    ],
    ['mismatch', 'the include after all', [[`v=spf1 -all ${INCLUDE}`]]],
    ['mismatch', 'a negated include', [[`v=spf1 -${INCLUDE} ~all`]]],
    ['mismatch', 'a longer include domain', [[`v=spf1 ${INCLUDE}.test ~all`]]],
    [
      'conflict',
      'two records',
      [[`v=spf1 ${INCLUDE} ~all`], ['v=spf1 mx -all']],
    ],
  ],
  dkim: [
    [
      'found',
      'one record of two strings',
      [['v=DKIM1; k=rsa; p=MIIB', 'key==']],
    ],
    ['found', 'whitespace and default tags', [['p = MIIB key==;']]],
    ['mismatch', 'a truncated key', [['v=DKIM1; k=rsa; p=MIIB']]],
  ],
  verification: [
    [
      'found',
      'the token beside another one',
      [['firmpost-verification=other'], ['firmpost-verification=abc123']],
    ],
    ['mismatch', 'only another token', [['firmpost-verification=other']]],
  ],
  dmarc: [['found', 'a stricter policy', [['v=DMARC1; p=reject']]]],
};

for (const [kind, cases] of Object.entries(STATE_CASES)) {
  for (const [expectedState, description, dnsRecords] of cases) {
    test(`the ${kind} record has state ${expectedState} with ${description}`, async () => {
      const record = await checkRecord(kind, dnsRecords);

      assert.equal(record.state, expectedState);
    });
  }
}

for (const [texts, expectedValue] of [
  [
    ['v=spf1 include:news.example -all'],
    `v=spf1 include:news.example ${INCLUDE} -all`,
  ],
  [
    ['v=spf1 mx -all', `v=spf1 mx ${INCLUDE} ~all`],
    `v=spf1 mx ${INCLUDE} -all`,
  ],
  [['v=spf1 redirect=old.example'], `v=spf1 ${INCLUDE} redirect=old.example`],
  [
    ['v=spf1 a ~all', 'v=spf1 redirect=old.example'],
    `v=spf1 a include:old.example ${INCLUDE} ~all`,
  ],
]) {
  test(`the spf record offers a merged value for ${texts.join(' and ')}`, async () => {
    const record = await checkRecord(
      'spf',
      texts.map(text => [text]),
    );

    assert.equal(record.value, expectedValue);
  });
}

test('the mx record names the host that was found', async () => {
  const record = await checkRecord('mx', [OLD_MX]);

  assert.deepEqual(record.found, ['mail.oldhost.example']);
});

test('the host of a record on a subdomain is relative to the registered domain', () => {
  const record = findRecord({...DOMAIN, name: 'mail.harborpine.co.uk'}, 'dkim');

  assert.equal(record.host, 'fp1._domainkey.mail');
});
