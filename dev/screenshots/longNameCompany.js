import {randomUUID} from 'node:crypto';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {HOUR_MS} from '@firmpost/common/units';
import {bookMeeting, enableBookingPage} from '../samples/booking.js';
import {LONG_WEBSITE, publishWebsite} from '../samples/websites.js';

export const LONG_OWNER_NAME = 'Alexandria Montgomery-Featherstonehaugh';
export const LONG_TEAMMATE_NAME = 'Maximiliano Wolfeschlegelsteinhausen Jr.';
export const LONG_CONTACT = {
  name: 'Dr. Wilhelmina Oyelaran-Vanderbilt de la Cruz',
  address:
    'wilhelmina.oyelaran-vanderbilt@international-property-group.example',
};
export const LONG_SUBJECT =
  'Party wall agreement and boundary survey for the three cottages behind the old rectory';

const LONG_FILE_NAME = 'Schedule of condition with photographs, revised.pdf';

/** The options of `createOwner`. Each call has another domain. */
export function getLongOwnerOptions() {
  return {
    businessName: LONG_WEBSITE.businessName,
    domainLabel: `featherstonehaugh-chartered-surveyors-${randomUUID().slice(0, 4)}`,
    localPart: 'alexandria.montgomery-featherstonehaugh',
    displayName: LONG_OWNER_NAME,
  };
}

export function createLongOwner(server) {
  return server.createOwner(getLongOwnerOptions());
}

export function addLongTeammate(server, owner) {
  return server.createTeammate(owner, {
    localPart: 'maximiliano.wolfeschlegelsteinhausen',
    displayName: LONG_TEAMMATE_NAME,
  });
}

/** Adds a received message, a sent one that was opened, and an invitation. */
export async function addLongMail(server, owner) {
  await server.requestApi(owner, 'POST', '/messages/send', {
    to: [LONG_CONTACT.address],
    displayNames: {[LONG_CONTACT.address]: LONG_CONTACT.name},
    subject: `Quote: ${LONG_SUBJECT}`,
    bodyHtml: '<p>Our quote follows.</p>',
    trackReceipt: true,
    followUpDays: 3,
  });
  await server.advanceClock(UNDO_WINDOW_MS);
  const sentMessages = await server.listExternalMessages(LONG_CONTACT.address);
  const {id} = sentMessages.find(({sender, from}) =>
    JSON.stringify([sender, from]).includes(owner.domain.name),
  );
  await server.postConsole(`/api/external-messages/${id}/open`);
  await server.postConsole('/api/inbound-invitations', {
    from: LONG_CONTACT,
    to: owner.address,
    title: LONG_SUBJECT,
    start: new Date(Date.now() + 48 * HOUR_MS),
  });
  await server.sendInboundMessage({
    from: LONG_CONTACT,
    to: owner.address,
    cc: {name: LONG_TEAMMATE_NAME, address: 'maximiliano@partners.example'},
    subject: LONG_SUBJECT,
    text: `The drawings are at https://example.com/${'drawings-'.repeat(12)}`,
    attachments: [
      {filename: LONG_FILE_NAME, content: 'Schedule'},
      {filename: LONG_FILE_NAME.replace('pdf', 'zip'), isInfected: true},
    ],
  });
}

/** Shares both calendars, and adds an event at the current time to each. */
export async function addLongEvents(server, owner, teammate) {
  const start = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  for (const [user, {mailboxId}] of [
    [owner, teammate],
    [teammate, owner],
  ]) {
    const {items} = await server.requestApi(user, 'GET', '/calendars');
    await server.requestApi(user, 'PUT', `/calendars/${items[0].id}/shares`, {
      mailboxId,
      access: 'edit',
    });
    await server.requestApi(user, 'POST', '/events', {
      title: LONG_SUBJECT,
      location: 'The Old Rectory, 1428 Llanfairpwllgwyngyll Road, second gate',
      start: new Date(start),
      end: new Date(start + HOUR_MS),
      timeZone: 'UTC',
      attendees: [LONG_CONTACT],
    });
  }
}

/** Fills the lists of the Business tab, and resolves to the booking page. */
export async function addLongBusinessRecords(server, owner) {
  const createRecord = (path, body) =>
    server.requestApi(owner, 'POST', path, body);
  await createRecord('/aliases', {localPart: 'party-wall-agreements-desk'});
  await createRecord('/blocked-senders', {address: LONG_CONTACT.address});
  await createRecord('/templates', {
    name: LONG_SUBJECT,
    subject: LONG_SUBJECT,
    bodyHtml: '<p>Hi {first name},</p>',
  });
  await createRecord('/signatures', {
    layout: 'banner',
    name: LONG_OWNER_NAME,
    title: 'Senior Partner and Head of Residential Valuations',
    links: [owner.domain.name],
    isDefault: true,
  });
  await publishWebsite(server, owner, LONG_WEBSITE);
  const bookingPage = await enableBookingPage(server, owner, {
    timezone: 'America/North_Dakota/New_Salem',
  });
  await bookMeeting(server, bookingPage, {
    guestName: LONG_CONTACT.name,
    guestEmail: LONG_CONTACT.address,
  });
  return bookingPage;
}
