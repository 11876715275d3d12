import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  listCalendarMail,
  sendInvitation,
} from '../../../../dev/harness/externalCalendar.js';
import {createInvitationMail} from '../../../../dev/samples/invitations.js';
import {
  createEvent,
  deleteEvent,
  getFutureHour,
  getFutureTime,
  getNextWeeks,
  listEvents,
  listEventValues,
  openInvitation,
  updateEvent,
} from '../../../test/support/calendar.js';
import {receiveMessage} from '../../../test/support/mail.js';
import {
  createExternalAddress,
  startTestServer,
} from '../../../test/support/testServer.js';

const server = await startTestServer();
const RANGE = getNextWeeks(server);
const [START, LATER_START, NEXT_WEEK] = [2, 3, 9].map(dayCount =>
  getFutureTime(server, dayCount),
);
const TWO_WEEKS = {extraLines: ['RRULE:FREQ=WEEKLY;COUNT=2']};

async function receiveInvitation(fields) {
  const owner = await server.createOwner();
  const organizer = {name: 'Jonas', address: createExternalAddress()};
  const uid = randomUUID();
  async function receiveVersion(changes) {
    await sendInvitation(server, {
      from: organizer,
      to: owner.address,
      uid,
      start: START,
      ...changes,
    });
    return openInvitation(owner);
  }
  return {
    owner,
    organizer,
    uid,
    receiveVersion,
    invitation: await receiveVersion(fields),
    listValues: field => listEventValues(owner, field, RANGE),
  };
}

async function acceptInvitation(fields) {
  const result = await receiveInvitation(fields);
  await result.invitation.sendRsvp();
  return result;
}

test('an invitation is not in the calendar until it is answered', async () => {
  const {invitation, listValues} = await receiveInvitation();

  const {event, canRespond} = await invitation.readState();

  assert.deepEqual(
    [event.start, canRespond, await listValues('start')],
    [START, true, []],
  );
});

for (const rsvp of ['accepted', 'tentative', 'declined']) {
  test(`RSVP ${rsvp} reaches the organizer and the calendar`, async () => {
    const {owner, organizer, invitation, listValues} =
      await receiveInvitation();

    await invitation.sendRsvp(rsvp);

    const [reply] = await listCalendarMail(server, organizer.address);
    assert.deepEqual(
      [reply.method, reply.event.attendees],
      ['REPLY', [{address: owner.address, name: owner.displayName, rsvp}]],
    );
    assert.deepEqual(await listValues('rsvp'), [rsvp]);
  });
}

test('an invitation to an alias is answered without the real address', async () => {
  const {owner, organizer, receiveVersion} = await receiveInvitation();
  const {body: alias} = await owner.client.post('/aliases', {
    localPart: 'sales',
  });

  await (await receiveVersion({to: alias.address})).sendRsvp();

  const [{sender, raw, ics}] = await listCalendarMail(
    server,
    organizer.address,
  );
  assert.deepEqual(
    [sender, `${raw}${ics}`.includes(owner.address)],
    [alias.address, false],
  );
});

test('conflicts list overlapping events, but not adjacent ones', async () => {
  const {owner, invitation} = await receiveInvitation(TWO_WEEKS);
  await createEvent(owner, {
    title: 'Adjacent',
    ...getFutureHour(server, 2, 11),
  });
  await createEvent(owner, {title: 'Overlapping', ...getFutureHour(server, 9)});

  const {conflicts} = await invitation.readState();

  assert.deepEqual(
    conflicts.map(({title}) => title),
    ['Overlapping'],
  );
});

test('the organizer’s update moves the event and needs a new RSVP', async () => {
  const {receiveVersion, listValues} = await acceptInvitation();

  await receiveVersion({sequence: 1, start: LATER_START});

  assert.deepEqual(
    [await listValues('start'), await listValues('rsvp')],
    [[LATER_START], ['pending']],
  );
});

test('an update with the same sequence and time applies, and keeps the RSVP', async () => {
  const {receiveVersion, listValues} = await acceptInvitation();

  await receiveVersion({title: 'Renamed'});

  assert.deepEqual(
    [await listValues('title'), await listValues('rsvp')],
    [['Renamed'], ['accepted']],
  );
});

test('the organizer’s cancellation removes the event', async () => {
  const {receiveVersion, listValues} = await acceptInvitation();

  await receiveVersion({method: 'CANCEL', sequence: 1});

  assert.deepEqual(await listValues('start'), []);
});

for (const [description, fields, expectedStatus] of [
  [
    'from another sender',
    {from: {name: 'Eve', address: 'eve@other.example'}},
    'unconfirmed',
  ],
  ['that passes neither SPF nor DKIM', {isAuthenticated: false}, 'unconfirmed'],
  ['with an older sequence', {sequence: 0}, 'outdated'],
]) {
  for (const method of ['REQUEST', 'CANCEL']) {
    test(`a ${method} ${description} waits for the user`, async () => {
      const {receiveVersion, listValues} = await acceptInvitation({
        sequence: 1,
      });

      const update = await receiveVersion({
        method,
        sequence: 2,
        start: LATER_START,
        ...fields,
      });

      const {status, canApply} = await update.readState();
      assert.deepEqual(
        [status, canApply, await listValues('start')],
        [expectedStatus, true, [START]],
      );
    });
  }
}

test('SPF that passes for another domain does not authenticate an update', async () => {
  const {owner, organizer, uid, listValues} = await acceptInvitation();
  server.context.dnsResolver.setRecords('other.example', 'TXT', [
    ['v=spf1 +all'],
  ]);

  await receiveMessage(server, owner, {
    ...createInvitationMail({
      from: organizer,
      to: owner.address,
      uid,
      method: 'CANCEL',
      sequence: 1,
      start: START,
    }),
    envelope: {from: 'eve@other.example', to: owner.address},
  });

  assert.deepEqual(await listValues('start'), [START]);
});

test('the user can apply an unconfirmed update', async () => {
  const {receiveVersion, listValues} = await acceptInvitation();
  const update = await receiveVersion({
    sequence: 1,
    start: LATER_START,
    isAuthenticated: false,
  });

  await update.applyChange();

  assert.deepEqual(await listValues('start'), [LATER_START]);
});

test('an invitation that was canceled before it was answered cannot be accepted', async () => {
  const {invitation, receiveVersion} = await receiveInvitation();
  await receiveVersion({method: 'CANCEL', sequence: 1});

  const {body} = await invitation.sendRsvp();

  assert.equal(body.code, 'invitation_not_answerable');
});

test('a cancellation of one occurrence that arrived before the RSVP still applies', async () => {
  const {invitation, receiveVersion, listValues} =
    await receiveInvitation(TWO_WEEKS);
  await receiveVersion({method: 'CANCEL', sequence: 1, recurrenceId: START});

  await invitation.sendRsvp();

  assert.deepEqual(await listValues('start'), [NEXT_WEEK]);
});

test('an invitation to one occurrence of an unknown series can be accepted', async () => {
  const {listValues} = await acceptInvitation({
    recurrenceId: START,
    start: LATER_START,
  });

  assert.deepEqual(
    [await listValues('start'), await listValues('rsvp')],
    [[LATER_START], ['accepted']],
  );
});

test('editing a copy of someone else’s event sends no mail', async () => {
  const guestAddress = createExternalAddress();
  const {owner} = await acceptInvitation({
    extraLines: [`ATTENDEE:mailto:${guestAddress}`],
  });

  await updateEvent(owner, (await listEvents(owner, RANGE))[0], {
    title: 'Mine',
  });

  assert.deepEqual(await listCalendarMail(server, guestAddress), []);
});

test('a teammate’s copy follows each change to a series, authenticated by DKIM', async () => {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  await createEvent(owner, {
    ...getFutureHour(server, 2),
    timeZone: 'Europe/Berlin',
    recurrence: {frequency: 'weekly', count: 4},
    attendees: [teammate.address],
  });
  await server.waitForJobs();
  await (await openInvitation(teammate)).sendRsvp();
  const [first, second, , fourth] = await listEvents(owner, RANGE);

  for (const sendChange of [
    () => deleteEvent(owner, first, 'this'),
    () => updateEvent(owner, second, getFutureHour(server, 10)),
    () => deleteEvent(owner, fourth, 'following'),
  ]) {
    await sendChange();
    await server.waitForJobs();

    assert.deepEqual(
      await listEventValues(teammate, 'start', RANGE),
      await listEventValues(owner, 'start', RANGE),
    );
  }
});

test('mail with an unreadable calendar part is delivered without an invitation', async () => {
  const {invitation} = await receiveInvitation({
    extraLines: ['RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'],
  });

  assert.equal((await invitation.readState()).code, 'not_found');
});
