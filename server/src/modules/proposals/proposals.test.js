import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listProposalUrls} from '../../../../dev/samples/booking.js';
import {
  createBooking,
  createHost,
  fetchPageHtml,
  listBookings,
} from '../../../test/support/booking.js';
import {getFutureTime} from '../../../test/support/calendar.js';
import {
  postSend,
  queueMessage,
  readMessage,
  saveDraft,
  sendMessage,
} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const proposedTimes = [getFutureTime(server, 3), getFutureTime(server, 4)];

async function sendProposal(fields) {
  const host = await createHost(server);
  const message = await sendMessage(server, host, {proposedTimes, ...fields});
  const urls = listProposalUrls(message.external);
  return {
    host,
    message,
    urls,
    linkFields: Object.fromEntries(urls[0].searchParams),
  };
}

test('each proposed time is a link in the mail', async () => {
  const {urls} = await sendProposal();

  assert.deepEqual(
    urls.map(url => url.searchParams.get('start')),
    proposedTimes,
  );
});

test('the snippet has no links of proposed times', async () => {
  const {message} = await sendProposal();

  assert.doesNotMatch(message.snippet, /http/);
});

test('the link’s page knows the visible recipients, and no blind one', async () => {
  const blindAddress = createExternalAddress();
  const {message, urls} = await sendProposal({bcc: [blindAddress]});

  const html = await fetchPageHtml(server, urls[0].pathname + urls[0].search);

  assert.deepEqual(
    [html.includes(message.to[0]), html.includes(blindAddress)],
    [true, false],
  );
});

test('a booking from the link is listed with the conversation', async () => {
  const {host, message, linkFields} = await sendProposal();
  await createBooking(server, host, {start: proposedTimes[1]});

  const booking = await createBooking(server, host, linkFields);

  const bookings = await listBookings(host, {threadId: message.threadId});
  assert.deepEqual(
    bookings.map(({id}) => id),
    [booking.id],
  );
});

test('a booking from the link cancels the follow-up', async () => {
  const {host, message, linkFields} = await sendProposal({followUpDays: 3});

  await createBooking(server, host, linkFields);

  assert.equal(
    (await readMessage(host, message.id)).followUp.status,
    'cancelled',
  );
});

test('a token means nothing on another host’s page', async () => {
  const {host, message, linkFields} = await sendProposal({followUpDays: 3});

  await createBooking(server, await createHost(server), linkFields);

  assert.equal(
    (await readMessage(host, message.id)).followUp.status,
    'waiting',
  );
});

test('Undo keeps the proposed times', async () => {
  const host = await createHost(server);
  const {id} = await queueMessage(host, {proposedTimes});

  const {body} = await host.client.post(`/messages/${id}/undo`);

  assert.deepEqual(body.proposedTimes, proposedTimes);
});

test('saving a draft without its times removes them', async () => {
  const host = await createHost(server);
  const {id} = await saveDraft(host, {proposedTimes});

  const draft = await saveDraft(host, {}, id);

  assert.deepEqual(draft.proposedTimes, []);
});

test('times cannot be proposed from an alias', async () => {
  const host = await createHost(server);
  const {body: alias} = await host.client.post('/aliases', {
    localPart: 'hello',
  });

  const {body} = await postSend(host, {
    proposedTimes,
    fromAddress: alias.address,
  });

  assert.equal(body.code, 'proposal_from_alias');
});

test('times cannot be proposed while booking is off', async () => {
  const host = await createHost(server, {enabled: false});

  const {body} = await postSend(host, {proposedTimes});

  assert.equal(body.code, 'proposal_needs_booking_page');
});
