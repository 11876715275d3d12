import {gzipSync} from 'node:zlib';
import AxeBuilder from '@axe-core/playwright';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {DAY_MS} from '@firmpost/common/units';
import {TEST_START_TIME} from '../dev/client/testTime.cjs';
import {
  bookMeeting,
  enableBookingPage,
  listFreeSlots,
  listProposalUrls,
} from '../dev/samples/booking.js';
import {expect, test as baseTest} from './fixtures.js';

const MAX_COMPRESSED_BYTES = 100_000;

const test = baseTest.extend({
  async host({server}, use) {
    const owner = await server.createOwner();
    await use({...owner, ...(await enableBookingPage(server, owner))});
  },
});
test.use({timezoneId: 'Asia/Kolkata', locale: 'en-GB'});

// The pages take every date from the server.
test.beforeEach(({server}) => server.setClock(TEST_START_TIME));
test.afterAll(({server}) => server.setClock(new Date()));

const pressButton = (page, name) => page.getByRole('button', {name}).click();
const expectHeading = (page, name) =>
  expect(page.getByRole('heading', {name})).toBeVisible();

/** The first free day of the next month has every slot of the page. */
async function pickTime(page, time) {
  await pressButton(page, 'Next month');
  await pressButton(page, time);
  await pressButton(page, 'Continue with');
}

async function fillDetails(page) {
  await page.getByLabel('Name').fill('Sam Achebe');
  await page.getByLabel('Email').fill('sam@achebecoffee.example');
  await page.getByLabel('Note').fill('About the counter');
}

async function listBookedUtcTimes(server, host) {
  const {items} = await server.requestApi(host, 'GET', '/bookings');
  return items.map(({start}) => start.slice(11, 16));
}

async function createFullyBookedPage(server) {
  const owner = await server.createOwner();
  await server.requestApi(owner, 'POST', '/events', {
    title: 'Sabbatical',
    timeZone: 'UTC',
    start: TEST_START_TIME,
    end: new Date(Date.parse(TEST_START_TIME) + 90 * DAY_MS),
  });
  return enableBookingPage(server, owner);
}

async function sendProposal(server, host) {
  const {start} = (await listFreeSlots(server, host))[20];
  const address = `${host.slug}@rossistudio.example`;
  await server.requestApi(host, 'POST', '/messages/send', {
    to: [address],
    displayNames: {[address]: 'Elena Rossi'},
    proposedTimes: [start],
  });
  await server.advanceClock(UNDO_WINDOW_MS);
  const [message] = await server.listExternalMessages(address);
  return {start, address, url: listProposalUrls(message)[0].href};
}

test('a guest books in their own time zone', async ({page, server, host}) => {
  await page.goto(host.url);
  await pickTime(page, '15:30');
  await fillDetails(page);

  await pressButton(page, 'Confirm booking');

  await expectHeading(page, 'You’re booked');
  await expect(page.getByText('15:30 – 16:30, Kolkata time')).toBeVisible();
  expect(await listBookedUtcTimes(server, host)).toEqual(['10:00']);
});

test('a guest reschedules', async ({page, server, host}) => {
  await page.goto((await bookMeeting(server, host)).manageUrl);
  await page.getByRole('link', {name: 'Reschedule'}).click();
  await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
  await pickTime(page, '21:00');

  await pressButton(page, 'Confirm new time');

  await expectHeading(page, 'You’re booked');
  expect(await listBookedUtcTimes(server, host)).toEqual(['12:00']);
});

test('a page with no free time says so', async ({page, server}) => {
  await page.goto((await createFullyBookedPage(server)).url);

  await expectHeading(page, 'No free times right now');
});

test('Add to calendar offers the meeting as a calendar file', async ({
  page,
  server,
  host,
}) => {
  await page.goto((await bookMeeting(server, host)).manageUrl);

  const url = await page
    .getByRole('link', {name: 'Apple or other'})
    .evaluate(link => link.href);

  expect(await (await fetch(url)).text()).toContain('BEGIN:VEVENT');
});

test('a guest cancels', async ({page, server, host}) => {
  await page.goto((await bookMeeting(server, host)).manageUrl);
  await page.getByRole('link', {name: 'Cancel meeting'}).click();

  await pressButton(page, 'Cancel meeting');

  await expectHeading(page, 'This meeting is canceled');
  expect(await listBookedUtcTimes(server, host)).toEqual([]);
});

test('a taken slot leads to fresh times, and keeps what was typed', async ({
  page,
  server,
  host,
}) => {
  const {start} = (await listFreeSlots(server, host))[20];
  await page.goto(`${host.url}?start=${start}`);
  await fillDetails(page);
  await bookMeeting(server, host, {start});

  await pressButton(page, 'Confirm booking');

  await expect(page.getByRole('alert')).toHaveText(/just taken/);
  await expect(page.locator('#times button')).toHaveCount(7);
  await expect(page.getByLabel('Note')).toHaveValue('About the counter');
});

test('the browser’s Back button returns from the details to the times', async ({
  page,
  host,
}) => {
  await page.goto(host.url);
  await pickTime(page, '15:30');

  await page.goBack();

  await expect(
    page.getByRole('button', {name: '15:30', pressed: true}),
  ).toBeVisible();
});

test('a proposed time is confirmed without typing', async ({
  page,
  server,
  host,
}) => {
  const {url, address} = await sendProposal(server, host);
  await page.goto(url);

  await pressButton(page, 'Confirm booking');

  await expect(page.getByRole('list')).toContainText(`Elena Rossi${address}`);
});

test('a proposed time that has gone leads to the other free times', async ({
  page,
  server,
  host,
}) => {
  const {url, start} = await sendProposal(server, host);
  await bookMeeting(server, host, {start});

  await page.goto(url);

  await expect(page.getByRole('alert')).toHaveText(/no longer free/);
  await expect(page.locator('#times button')).toHaveCount(7);
});

for (const colorScheme of ['light', 'dark']) {
  test(`no ${colorScheme} page has an accessibility violation`, async ({
    page,
    server,
    host,
  }) => {
    const {manageUrl} = await bookMeeting(server, host);
    const {start} = (await listFreeSlots(server, host))[20];
    const disabledPage = await enableBookingPage(
      server,
      await server.createOwner(),
      {enabled: false},
    );
    const fullPage = await createFullyBookedPage(server);
    await page.emulateMedia({colorScheme});

    for (const url of [
      host.url,
      `${host.url}?start=${start}`,
      `${host.url}-unknown`,
      disabledPage.url,
      fullPage.url,
      manageUrl,
      `${manageUrl}/reschedule`,
      `${manageUrl}/cancel`,
    ]) {
      await page.goto(url);
      expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
    }
  });
}

test('the page with its assets is under 100 KB compressed', async ({
  page,
  server,
  host,
}) => {
  await enableBookingPage(server, host, {durationMin: 10});
  const bodies = [];
  page.on('response', response => bodies.push(response.body()));

  await page.goto(host.url);

  const byteCounts = (await Promise.all(bodies)).map(
    body => gzipSync(body).length,
  );
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(
    MAX_COMPRESSED_BYTES,
  );
});
