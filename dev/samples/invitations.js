// Calendar mail as other services write it, without the server's own writer.
import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '@firmpost/common/units';
import {CONTACTS} from './messages.js';

export function formatIcsTime(time) {
  return new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Each of `events` is the content lines of one VEVENT. */
export function createIcs(events, headerLines = []) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//External//Calendar//EN',
    ...headerLines,
    ...events.flatMap(lines => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

/** Returns nodemailer's options. A REPLY goes from its attendee `from` to the organizer `to`. */
export function createInvitationMail({
  to,
  from = CONTACTS.jonas,
  method = 'REQUEST',
  uid = randomUUID(),
  sequence = 0,
  title = 'Site walk-through',
  location = '18 Mill Lane',
  start,
  recurrenceId,
  participationStatus = 'NEEDS-ACTION',
  extraLines = [],
}) {
  const sender = `;CN=${from.name}:mailto:${from.address}`;
  const [organizer, attendee] =
    method === 'REPLY' ? [`:mailto:${to}`, sender] : [sender, `:mailto:${to}`];
  const lines = [
    `UID:${uid}`,
    `SEQUENCE:${sequence}`,
    `DTSTAMP:${formatIcsTime(Date.now())}`,
    `DTSTART:${formatIcsTime(start)}`,
    `DTEND:${formatIcsTime(new Date(start).getTime() + HOUR_MS)}`,
    ...(recurrenceId ? [`RECURRENCE-ID:${formatIcsTime(recurrenceId)}`] : []),
    `SUMMARY:${title}`,
    `LOCATION:${location}`,
    `ORGANIZER${organizer}`,
    `ATTENDEE;PARTSTAT=${participationStatus}${attendee}`,
    ...extraLines,
  ];
  const subjectPrefix = {
    REQUEST: 'Invitation',
    CANCEL: 'Canceled',
    REPLY: 'Answer',
    PUBLISH: 'Ticket',
  }[method];
  return {
    from,
    to,
    subject: `${subjectPrefix}: ${title}`,
    text: `${title}, at ${location}.\n\n${from.name}`,
    icalEvent: {method, content: createIcs([lines], [`METHOD:${method}`])},
  };
}
