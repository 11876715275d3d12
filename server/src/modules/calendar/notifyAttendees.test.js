import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@firmpost/common/units';
import {
  listCalendarMail,
  sendInvitationReply,
} from '../../../../dev/harness/externalCalendar.js';
import {
  createEvent,
  deleteEvent,
  getFutureHour,
  getNextWeeks,
  listEvents,
  postEvent,
  updateEvent,
} from '../../../test/support/calendar.js';
import {addActiveDomain, expireDomain} from '../../../test/support/domains.js';
import {listSubjects} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer({
  settings: {RATE_DAILY_RECIPIENTS_ON_FREE_DOMAIN: '5'},
});

async function inviteAttendee(fields, address = createExternalAddress()) {
  const owner = await server.createOwner();
  const event = await createEvent(owner, {
    ...getFutureHour(server, 2),
    attendees: [address],
    ...fields,
  });
  const listMail = () => listCalendarMail(server, address);
  const [invitation] = await listMail();
  return {owner, event, address, invitation, listMail};
}

async function getAttendeeRsvp(owner) {
  const [event] = await listEvents(owner, getNextWeeks(server));
  return event.attendees[0].rsvp;
}

test('an attendee gets a REQUEST from the organizer', async () => {
  const {owner, event, address, invitation} = await inviteAttendee();

  assert.deepEqual(
    [
      invitation.method,
      invitation.from.address,
      invitation.event.organizer.address,
      invitation.event.start,
      invitation.event.attendees,
    ],
    [
      'REQUEST',
      owner.address,
      owner.address,
      new Date(event.start),
      [{address, name: '', rsvp: 'pending'}],
    ],
  );
});

test('markup in an event is text in its invitation', async () => {
  const {invitation} = await inviteAttendee({
    title: '<img src=x>',
    notes: '<script>',
  });

  assert.doesNotMatch(invitation.html, /<img|<script/);
});

test('moving the event sends a REQUEST with a higher sequence', async () => {
  const {owner, event, invitation, listMail} = await inviteAttendee();

  await updateEvent(owner, event, getFutureHour(server, 3));

  const [update] = await listMail();
  assert.deepEqual(
    [update.subject, update.event.uid, update.event.sequence],
    ['Updated invitation: Quote review', invitation.event.uid, 1],
  );
});

test('changing only the reminder sends nothing', async () => {
  const {owner, event, listMail} = await inviteAttendee();

  await updateEvent(owner, event, {reminderMinutes: 30});

  assert.equal((await listMail()).length, 1);
});

for (const [description, sendChange] of Object.entries({
  'deleting the event': deleteEvent,
  'removing the attendee': (owner, event) =>
    updateEvent(owner, event, {attendees: []}),
})) {
  test(`${description} sends a CANCEL`, async () => {
    const {owner, event, listMail} = await inviteAttendee();

    await sendChange(owner, event);

    const [mail] = await listMail();
    assert.deepEqual(
      [mail.method, mail.event.isCanceled, mail.event.sequence],
      ['CANCEL', true, 1],
    );
  });
}

test('a past event sends no invitation', async () => {
  const {invitation} = await inviteAttendee(getFutureHour(server, -3));

  assert.equal(invitation, undefined);
});

test('an attendee’s REPLY shows on the event', async () => {
  const {owner, address, invitation} = await inviteAttendee();

  await sendInvitationReply(server, invitation, {
    address,
    participationStatus: 'DECLINED',
  });

  assert.equal(await getAttendeeRsvp(owner), 'declined');
});

test('an unauthenticated REPLY changes nothing', async () => {
  const {owner, address, invitation} = await inviteAttendee();

  await sendInvitationReply(server, invitation, {
    address,
    participationStatus: 'DECLINED',
    isAuthenticated: false,
  });

  assert.equal(await getAttendeeRsvp(owner), 'pending');
});

test('moving the event resets its attendees’ RSVPs', async () => {
  const {owner, event, address, invitation} = await inviteAttendee();
  await sendInvitationReply(server, invitation, {
    address,
    participationStatus: 'ACCEPTED',
  });

  await updateEvent(owner, event, getFutureHour(server, 3));

  assert.equal(await getAttendeeRsvp(owner), 'pending');
});

test('invitations count toward the daily recipient limit', async () => {
  const {owner} = await inviteAttendee();

  const {body} = await postEvent(owner, {
    ...getFutureHour(server, 2),
    attendees: Array.from({length: 5}, createExternalAddress),
  });

  assert.equal(body.code, 'daily_recipient_limit');
});

test('without an active domain, an event with attendees is rejected and not stored', async () => {
  const owner = await server.createOwner({publishedKinds: []});

  const {body} = await postEvent(owner, {
    ...getFutureHour(server, 2),
    attendees: [createExternalAddress()],
  });

  assert.deepEqual(
    [body.code, await listEvents(owner, getNextWeeks(server))],
    ['domain_not_active', []],
  );
});

test('a delayed invitation is delivered on a retry', async () => {
  const address = createExternalAddress();
  server.sink.rejectAddress(address, 451);
  const {listMail} = await inviteAttendee({}, address);
  server.sink.acceptAddress(address);

  await server.advanceClock(MINUTE_MS);

  assert.equal((await listMail()).length, 1);
});

test('the organizer is told about a rejected invitation', async () => {
  const address = createExternalAddress();
  server.sink.rejectAddress(address);

  const {owner} = await inviteAttendee({}, address);

  assert.deepEqual(await listSubjects(owner), [
    'Not delivered: Invitation: Quote review',
  ]);
});

test('an event whose domain has expired is canceled from the new domain', async () => {
  const {owner, event, listMail} = await inviteAttendee();
  const domain = await addActiveDomain(server, owner);
  await owner.client.post(`/domains/${domain.id}/move-mailboxes`);
  await expireDomain(server, owner.domain);

  await deleteEvent(owner, event);

  const [{method, from}] = await listMail();
  assert.deepEqual([method, from.address], ['CANCEL', `maya@${domain.name}`]);
});
