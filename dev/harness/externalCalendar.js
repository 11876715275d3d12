import {
  readCalendar,
  decodeCalendar,
} from '../../server/src/ical/readCalendar.js';
import {splitAddress} from '../../server/src/mime/addresses.js';
import {createInvitationMail} from '../samples/invitations.js';

/** Delivers `createInvitationMail(fields)`. Unless `isAuthenticated` is false, its sender passes SPF. */
export function sendInvitation(
  {context, externalMail},
  {isAuthenticated = true, ...fields},
) {
  const mail = createInvitationMail(fields);
  const spfRecords = isAuthenticated ? [['v=spf1 ip4:127.0.0.1 -all']] : [];
  context.dnsResolver.setRecords(
    splitAddress(mail.from.address).domainName,
    'TXT',
    spfRecords,
  );
  return externalMail.sendMessage(mail);
}

/** The calendar mail that reached `recipient`, or anyone outside, newest first. Each has `ics`, `method` and `event`. */
export async function listCalendarMail({externalMail}, recipient) {
  const results = [];
  for (const message of await externalMail.listMessages(recipient)) {
    const part = message.attachments.find(
      ({contentType}) => contentType === 'text/calendar',
    );
    if (part) {
      const ics = decodeCalendar(part.content);
      const {method, events} = await readCalendar(ics, {timeZone: 'UTC'});
      results.push({...message, ics, method, event: events[0]});
    }
  }
  return results;
}

/** Replies as `address` to a result of `listCalendarMail`. `fields` has the `participationStatus`. */
export function sendInvitationReply(
  server,
  {event: {uid, sequence, title, start, organizer}},
  {address, ...fields},
) {
  return sendInvitation(server, {
    method: 'REPLY',
    from: {address, name: splitAddress(address).localPart},
    to: organizer.address,
    uid,
    sequence,
    title,
    start,
    ...fields,
  });
}
