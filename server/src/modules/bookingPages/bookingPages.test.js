import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addBookingPage,
  createHost,
  fetchPageHtml,
  putBookingPage,
} from '../../../test/support/booking.js';
import {expireDomain} from '../../../test/support/domains.js';
import {
  createUniqueName,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();

test('a new page is off, in the device’s zone, with a slug from the name', async () => {
  const {client} = await server.createOwner({displayName: 'Zoë O’Neil'});

  const {body} = await client.get('/booking-page', {timeZone: 'Asia/Kolkata'});

  assert.deepEqual(
    [body.enabled, body.timezone, body.slug],
    [false, 'Asia/Kolkata', 'zoe-o-neil'],
  );
});

test('turning booking on needs an active domain', async () => {
  const owner = await server.createOwner();
  await expireDomain(server, owner.domain);

  const {body} = await putBookingPage(owner);

  assert.equal(body.code, 'booking_needs_domain');
});

test('another mailbox’s slug is rejected', async () => {
  const {page} = await createHost(server);

  const {body} = await putBookingPage(await server.createOwner(), {
    slug: page.slug,
  });

  assert.equal(body.code, 'slug_taken');
});

test('a former slug still leads to the page', async () => {
  const host = await createHost(server);

  await addBookingPage(host, {slug: createUniqueName('renamed')});

  assert.match(await fetchPageHtml(server, host.path), /Meet with Maya Lind/);
});

const INVALID_SETTINGS = {
  'a reversed window': {windows: [{weekday: 1, from: '12:00', to: '09:00'}]},
  'overlapping windows': {
    windows: [
      {weekday: 1, from: '09:00', to: '12:00'},
      {weekday: 1, from: '11:00', to: '13:00'},
    ],
  },
  'a null window': {windows: [null]},
  'no duration': {durationMin: 0},
  'an unknown zone': {timezone: 'Mars/Olympus'},
  'an impossible day off': {daysOff: ['2027-02-30']},
  'a slug with a slash': {slug: 'maya/lind'},
};
const sharedOwner = await server.createOwner();
for (const [description, settings] of Object.entries(INVALID_SETTINGS)) {
  test(`${description} gets an error beside its field`, async () => {
    const {body} = await putBookingPage(sharedOwner, settings);

    assert.deepEqual(Object.keys(body.fieldErrors), Object.keys(settings));
  });
}

for (const enabled of [true, false]) {
  test(`the website has ${enabled ? 'a' : 'no'} booking button when enabled is ${enabled}`, async () => {
    const {client, domain, page} = await createHost(server, {enabled});
    await client.post('/website/publish');

    const html = await fetchPageHtml(server, `/sites/${domain.name}`);

    assert.equal(html.includes(`href="${page.url}"`), enabled);
  });
}
