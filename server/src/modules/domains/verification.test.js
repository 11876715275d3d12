import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';
import {
  fetchDomain,
  getRecord,
  listExternalSubjects,
  requestVerification,
} from '../../../test/support/domains.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {
  publishRecords,
  removeRecord,
  REQUIRED_RECORD_KINDS,
} from '../../../../dev/harness/connectedDomains.js';

const server = await startTestServer();
const {dnsResolver} = server.context;

function createVerifyingOwner() {
  return server.createOwner({publishedKinds: ['spf', 'dkim', 'verification']});
}

/** An owner whose active domain has been found to fail every query with `errorCode`. */
async function createOwnerWithDnsFailure(errorCode) {
  const owner = await server.createOwner({
    publishedKinds: REQUIRED_RECORD_KINDS,
  });
  dnsResolver.failQueries(owner.domain.name, errorCode);
  await server.advanceClock(6 * HOUR_MS);
  return owner;
}

async function getStatus(owner) {
  return (await fetchDomain(owner)).status;
}

test('a domain stays pending until Verify, however long it waits', async () => {
  const owner = await server.createOwner({publishedKinds: []});

  await server.advanceClock(100 * HOUR_MS);

  assert.equal(await getStatus(owner), 'pending');
});

test('a background check activates a verifying domain', async () => {
  const owner = await createVerifyingOwner();
  await publishRecords(dnsResolver, owner.domain, ['mx']);

  await server.advanceClock(MINUTE_MS);

  assert.equal(await getStatus(owner), 'active');
});

for (const [hourCount, expectedStatus] of [
  [71, 'verifying'],
  [72, 'failed'],
]) {
  test(`an incomplete domain is ${expectedStatus} ${hourCount} hours after Verify`, async () => {
    const owner = await createVerifyingOwner();

    await server.advanceClock(hourCount * HOUR_MS);

    assert.equal(await getStatus(owner), expectedStatus);
  });
}

test('Verify gives a failed domain another 72 hours', async () => {
  const owner = await createVerifyingOwner();
  await server.advanceClock(72 * HOUR_MS);

  await requestVerification(owner);
  await server.advanceClock(71 * HOUR_MS);

  assert.equal(await getStatus(owner), 'verifying');
});

test('repeating Verify does not multiply the background checks', async t => {
  const owner = await createVerifyingOwner();
  await requestVerification(owner);
  const {mock} = t.mock.method(dnsResolver, 'resolveRecords');

  await server.advanceClock(MINUTE_MS);

  const mxQueries = mock.calls.filter(
    ({arguments: [name, type]}) => name === owner.domain.name && type === 'MX',
  );
  assert.equal(mxQueries.length, 1);
});

test('DNS timeouts never change an active status', async () => {
  const owner = await createOwnerWithDnsFailure('ETIMEOUT');

  await server.advanceClock(8 * DAY_MS);

  assert.equal(await getStatus(owner), 'active');
});

test('Verify reports a timeout as lookup_failed, not as missing', async () => {
  const owner = await createOwnerWithDnsFailure('ETIMEOUT');

  const domain = await requestVerification(owner);

  assert.equal(getRecord(domain, 'mx').state, 'lookup_failed');
});

test('NXDOMAIN warns the admin once', async () => {
  const owner = await createOwnerWithDnsFailure('ENOTFOUND');

  await server.advanceClock(DAY_MS);

  const {name} = owner.domain;
  assert.deepEqual(await listExternalSubjects(server, owner.email), [
    `${name} can’t be found`,
    `${name} is ready`,
  ]);
});

for (const [dayCount, expectedStatus] of [
  [6, 'active'],
  [7, 'expired'],
]) {
  test(`a domain is ${expectedStatus} after ${dayCount} days of NXDOMAIN`, async () => {
    const owner = await createOwnerWithDnsFailure('ENOTFOUND');

    await server.advanceClock(dayCount * DAY_MS);

    assert.equal(await getStatus(owner), expectedStatus);
  });
}

test('an expired domain becomes active when its records return', async () => {
  const owner = await createOwnerWithDnsFailure('ENOTFOUND');
  await server.advanceClock(7 * DAY_MS);

  dnsResolver.restoreQueries(owner.domain.name);
  await server.advanceClock(6 * HOUR_MS);

  assert.equal(await getStatus(owner), 'active');
});

test('the admin is warned when an active domain loses a record', async () => {
  const {domain, email} = await server.createOwner({
    publishedKinds: REQUIRED_RECORD_KINDS,
  });
  await removeRecord(dnsResolver, getRecord(domain, 'mx'));

  await server.advanceClock(6 * HOUR_MS);

  const [subject] = await listExternalSubjects(server, email);
  assert.equal(subject, `A record of ${domain.name} has changed`);
});
