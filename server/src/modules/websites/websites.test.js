import assert from 'node:assert/strict';
import {get} from 'node:http';
import {test} from 'node:test';
import sharp from 'sharp';
import {publishRecords} from '../../../../dev/harness/connectedDomains.js';
import {addActiveDomain} from '../../../test/support/domains.js';
import {createFileForm} from '../../../test/support/httpClient.js';
import {
  createUniqueName,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function publishSite(owner, content) {
  await owner.client.put('/website', {businessName: 'Oak Studio', ...content});
  return owner.client.post('/website/publish');
}

async function createPublishedOwner(content) {
  const owner = await server.createOwner();
  await publishSite(owner, content);
  return owner;
}

async function fetchSite({domain}) {
  const {status, headers, body} = await server.publicClient.get(
    `/sites/${domain.name}`,
  );
  return {status, headers, html: body.toString()};
}

// fetch does not let a caller set the Host header.
function fetchStatusByHost(host) {
  return new Promise(resolve => {
    get(
      server.context.config.publicUrl,
      {headers: {host}, agent: false},
      response => resolve(response.resume().statusCode),
    );
  });
}

async function uploadLogo({client}) {
  const image = await sharp({
    create: {width: 900, height: 300, channels: 3, background: 'teal'},
  })
    .withExif({IFD0: {Copyright: 'Private'}})
    .jpeg()
    .toBuffer();
  return (await client.post('/website/logo', createFileForm('logo.jpg', image)))
    .body;
}

test('a saved site is not public until it is published', async () => {
  const owner = await server.createOwner();

  await owner.client.put('/website', {businessName: 'Oak Studio'});

  assert.equal((await fetchSite(owner)).status, 404);
});

test('a published site has a contact button with the business address', async () => {
  const owner = await createPublishedOwner();

  assert.ok(
    (await fetchSite(owner)).html.includes(`href="mailto:${owner.address}"`),
  );
});

test('a published site has a title, a description, preview tags and a favicon', async () => {
  const {html} = await fetchSite(
    await createPublishedOwner({tagline: 'Fine joinery', about: 'Since 1998.'}),
  );

  assert.match(html, /<title>Oak Studio · Fine joinery<\/title>/);
  assert.match(html, /<meta name="description" content="Since 1998.">/);
  assert.match(html, /<meta property="og:title" content="Oak Studio/);
  assert.match(html, /<link rel="icon" href="data:image\/svg/);
});

test('an edit stays out of the public site until the next publish', async () => {
  const owner = await createPublishedOwner({tagline: 'Old tagline'});

  const {body} = await owner.client.put('/website', {
    businessName: 'Oak Studio',
    tagline: 'New tagline',
  });

  assert.match(body.previewHtml, /New tagline/);
  assert.doesNotMatch((await fetchSite(owner)).html, /New tagline/);
});

test('unpublishing takes the site down', async () => {
  const owner = await createPublishedOwner();

  await owner.client.post('/website/unpublish');

  assert.equal((await fetchSite(owner)).status, 404);
});

test('publishing needs a business name', async () => {
  const response = await publishSite(await server.createOwner(), {
    businessName: ' ',
  });

  assert.deepEqual(Object.keys(response.body.fieldErrors), ['businessName']);
});

test('publishing needs an active domain', async () => {
  const owner = await server.createOwner({stage: 'account'});
  await owner.client.post('/domains', {
    name: `${createUniqueName('own')}.example`,
  });
  await owner.client.post('/mailboxes', {
    localPart: 'maya',
    displayName: 'Maya',
  });

  assert.equal((await publishSite(owner)).body.code, 'website_needs_domain');
});

test('a free domain serves its site by host name', async () => {
  const {domain} = await createPublishedOwner();

  assert.equal(await fetchStatusByHost(domain.name.toUpperCase()), 200);
});

test('a connected domain serves its site at www', async () => {
  const domain = await addActiveDomain(server, await createPublishedOwner());

  assert.equal(await fetchStatusByHost(`www.${domain.name}`), 200);
});

test('an unproven claim to a domain serves no site', async () => {
  const {client} = await createPublishedOwner();
  const {body: domain} = await client.post('/domains', {
    name: `${createUniqueName('other')}.example`,
  });

  assert.equal(await fetchStatusByHost(`www.${domain.name}`), 404);
});

test('the site’s URL moves to www once the CNAME record is found', async () => {
  const owner = await createPublishedOwner();
  const domain = await addActiveDomain(server, owner);
  await owner.client.post(`/domains/${domain.id}/move-mailboxes`);
  const {body: before} = await owner.client.get('/website');

  await publishRecords(server.context.dnsResolver, domain, ['website']);
  await owner.client.post(`/domains/${domain.id}/verify`);

  assert.ok(before.url.endsWith(`/sites/${domain.name}`));
  assert.equal(
    (await owner.client.get('/website')).body.url,
    `https://www.${domain.name}`,
  );
});

test('the contact button follows a move to a new domain', async () => {
  const owner = await createPublishedOwner();
  const domain = await addActiveDomain(server, owner);

  await owner.client.post(`/domains/${domain.id}/move-mailboxes`);

  assert.ok((await fetchSite(owner)).html.includes(`@${domain.name}"`));
});

test('the contact button returns to an admin when its teammate is removed', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await publishSite(owner, {contactMailboxId: teammate.mailboxId});

  await owner.client.delete(
    `/mailboxes/${teammate.mailboxId}?confirmAddress=${teammate.address}`,
  );

  assert.ok((await fetchSite(owner)).html.includes(`mailto:${owner.address}`));
});

test('deleting the account takes the site down at once', async () => {
  const owner = await createPublishedOwner();

  await owner.client.post('/me/deletion', {password: owner.password});

  assert.equal((await fetchSite(owner)).status, 404);
});

test('a certificate is allowed only for the host of a published site', async () => {
  const owners = [await createPublishedOwner(), await server.createOwner()];

  const responses = await Promise.all(
    owners.map(({domain}) =>
      server.publicClient.get('/site-hosts/check', {domain: domain.name}),
    ),
  );

  assert.deepEqual(
    responses.map(({status}) => status),
    [200, 404],
  );
});

test('a logo is served as a smaller PNG without metadata', async () => {
  const {url} = await uploadLogo(await server.createOwner());

  const {format, width, exif} = await sharp(
    await (await fetch(url)).arrayBuffer(),
  ).metadata();

  assert.deepEqual(
    {format, width, exif},
    {format: 'png', width: 480, exif: undefined},
  );
});

test('another account’s logo is not found', async () => {
  const {id: logoId} = await uploadLogo(await server.createOwner());
  const {client} = await server.createOwner();

  assert.equal((await client.put('/website', {logoId})).status, 404);
});

test('another account’s mailbox is not found as the contact', async () => {
  const {mailboxId: contactMailboxId} = await server.createOwner();
  const {client} = await server.createOwner();

  assert.equal((await client.put('/website', {contactMailboxId})).status, 404);
});
