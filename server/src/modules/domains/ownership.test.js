import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getRecord, requestVerification} from '../../../test/support/domains.js';
import {
  listSubjects,
  postSend,
  receiveMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {
  publishRecord,
  publishRecords,
  REQUIRED_RECORD_KINDS,
} from '../../../../dev/harness/connectedDomains.js';
import {createUniqueName} from '../../../../dev/harness/factories.js';

const server = await startTestServer();
const {dnsResolver} = server.context;

/** Two accounts with the same address. `claimant` came first, but only `owner` has published records. */
async function createCompetingAccounts() {
  const domainLabel = createUniqueName('contested');
  const claimant = await server.createOwner({domainLabel, publishedKinds: []});
  await requestVerification(claimant);
  const owner = await server.createOwner({
    domainLabel,
    publishedKinds: REQUIRED_RECORD_KINDS,
  });
  return {claimant, owner};
}

async function takeOverDomain(claimant) {
  await publishRecords(dnsResolver, claimant.domain);
  return requestVerification(claimant);
}

test('an unproven domain receives no mail', async () => {
  const {address} = await server.createOwner({
    publishedKinds: ['mx', 'spf', 'dkim'],
  });

  await assert.rejects(
    server.externalMail.sendMessage({to: address, text: 'Hello'}),
    /550/,
  );
});

test('an address on an unproven domain cannot sign in', async () => {
  const {address, password} = await server.createOwner({publishedKinds: []});

  const response = await server.publicClient.post('/auth/login', {
    email: address,
    password,
  });

  assert.equal(response.status, 401);
});

test('a domain receives mail once its TXT record is seen, before its MX record', async () => {
  const owner = await server.createOwner({publishedKinds: ['verification']});

  await receiveMessage(server, owner, {subject: 'Early'});

  assert.deepEqual(await listSubjects(owner), ['Early']);
});

test('an earlier claim does not block the owner', async () => {
  const {owner} = await createCompetingAccounts();

  assert.equal(owner.domain.status, 'active');
});

test('a claimant gets none of the mail of the owner', async () => {
  const {claimant, owner} = await createCompetingAccounts();
  await requestVerification(claimant);

  await receiveMessage(server, owner);

  assert.deepEqual(await listSubjects(claimant), []);
});

test('a second proof does not take over while the first is published', async () => {
  const {claimant, owner} = await createCompetingAccounts();
  const tokens = [claimant, owner].map(({domain}) => [
    getRecord(domain, 'verification').value,
  ]);
  dnsResolver.setRecords(owner.domain.name, 'TXT', tokens);

  const domain = await requestVerification(claimant);

  assert.deepEqual([domain.isOwned, domain.isOwnedElsewhere], [false, true]);
});

test('of two simultaneous proofs, one wins', async () => {
  const options = {
    domainLabel: createUniqueName('contested'),
    publishedKinds: [],
  };
  const claimants = [
    await server.createOwner(options),
    await server.createOwner(options),
  ];
  dnsResolver.setRecords(
    claimants[0].domain.name,
    'TXT',
    claimants.map(({domain}) => [getRecord(domain, 'verification').value]),
  );

  const domains = await Promise.all(claimants.map(requestVerification));

  assert.deepEqual(domains.map(domain => domain.isOwned).sort(), [false, true]);
});

test('after a takeover, new mail goes to the new owner and stored mail stays', async () => {
  const {claimant, owner} = await createCompetingAccounts();
  await receiveMessage(server, owner, {subject: 'Before'});

  await takeOverDomain(claimant);
  await receiveMessage(server, claimant, {subject: 'After'});

  assert.deepEqual(
    [await listSubjects(owner), await listSubjects(claimant)],
    [['Before'], ['After']],
  );
});

test('after a takeover, the previous owner cannot send', async () => {
  const {claimant, owner} = await createCompetingAccounts();
  await publishRecord(dnsResolver, getRecord(claimant.domain, 'verification'));
  await requestVerification(claimant);

  const response = await postSend(owner);

  assert.equal(response.body.code, 'domain_not_active');
});
