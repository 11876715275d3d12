import {DAY_MS} from '@firmpost/common/units';
import {writeCalendar} from '../../ical/writeCalendar.js';
import {splitAddress} from '../../mime/addresses.js';
import {describeRecurrence} from '../../recurrence/recurrenceFields.js';
import {cleanLine} from '../../text/cleanText.js';
import {addMilliseconds} from '../../time.js';
import {renderView} from '../../views.js';
import {enqueueGeneratedMail} from '../generatedMail/index.js';
import {listSenderIdentities} from '../mailboxes/index.js';

const DATE_OPTIONS = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
};
const TIME_OPTIONS = {
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};
const INTERVAL_UNITS = {
  daily: 'days',
  weekly: 'weeks',
  monthly: 'months',
  yearly: 'years',
};

/** Names the zone, since the reader's own is unknown. */
function formatEventTime({isAllDay, start, end, timeZone}) {
  const text = isAllDay
    ? new Intl.DateTimeFormat('en-US', {
        ...DATE_OPTIONS,
        timeZone: 'UTC',
      }).formatRange(start, addMilliseconds(end, -DAY_MS))
    : new Intl.DateTimeFormat('en-US', {
        ...DATE_OPTIONS,
        ...TIME_OPTIONS,
        timeZone,
      }).formatRange(start, end);
  return cleanLine(text);
}

function formatRecurrence(event) {
  const {frequency, interval} = describeRecurrence(event);
  return interval === 1
    ? `Repeats ${frequency}`
    : `Repeats every ${interval} ${INTERVAL_UNITS[frequency]}`;
}

function listDetails(event) {
  const timeText = formatEventTime(event);
  const details = {
    When:
      event.rrule && !event.recurrenceId
        ? `${timeText}\n${formatRecurrence(event)}`
        : timeText,
    Where: event.location,
    Guests: event.attendees
      .map(({address, name}) => name || address)
      .join(', '),
    Notes: event.notes,
  };
  return Object.entries(details).filter(([, text]) => text);
}

/**
 * The `{mailboxId, fromAddress}` for mail about an event that names the owner as `address`. An event can
 * outlive that address's domain, and is then mailed from the same local part on an active one.
 */
export async function getEventSender(db, mailboxId, address) {
  const {localPart} = splitAddress(address);
  const candidates = (await listSenderIdentities(db, mailboxId))
    .filter(({domainStatus}) => domainStatus === 'active')
    .map(identity => identity.address)
    .filter(candidate => splitAddress(candidate).localPart === localPart);
  const needsFallback = candidates.length > 0 && !candidates.includes(address);
  return {mailboxId, fromAddress: needsFallback ? candidates[0] : address};
}

/**
 * Mails an event or one occurrence, as text and as a calendar part (RFC 6047), from `sender`, which is
 * `{mailboxId, fromAddress}`. `method` is REQUEST, CANCEL or REPLY, and `to` is `[{address, name}]`.
 */
export async function enqueueEventMail(
  transaction,
  sender,
  {method, event, to, subjectPrefix, heading},
) {
  const details = listDetails(event);
  await enqueueGeneratedMail(transaction, sender, {
    to: to.map(({address, name}) => ({address, name})),
    subject: `${subjectPrefix}: ${event.title}`,
    text: [heading, ...details.map(detail => detail.join(': '))].join('\n\n'),
    html: renderView('mail/event', {heading, title: event.title, details}),
    icalEvent: {
      method,
      content: writeCalendar(event, {
        method,
        now: transaction.clock.getCurrentTime(),
      }),
    },
  });
}
