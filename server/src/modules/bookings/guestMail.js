import {writeCalendar} from '../../ical/writeCalendar.js';
import {renderView} from '../../views.js';
import {getPageUrl} from '../bookingPages/index.js';
import {getEventSender} from '../calendar/index.js';
import {
  enqueueGeneratedMail,
  enqueueUnmeteredMail,
} from '../generatedMail/index.js';
import {createGuestEvent, formatBookingTime} from './guestEvent.js';
import {getManageUrl} from './readBookings.js';

/** Mail that can be triggered again and again is metered. The rest must never block its cause. */
const MAIL_TYPES = {
  booked: {
    subjectPrefix: 'Confirmed',
    heading: 'Your meeting is booked.',
    isMetered: true,
  },
  rescheduled: {
    subjectPrefix: 'Rescheduled',
    heading: 'Your meeting has a new time.',
    isMetered: true,
  },
  relocated: {
    subjectPrefix: 'Updated',
    heading: 'Your meeting has a new location.',
    isMetered: true,
  },
  transferred: {
    subjectPrefix: 'Updated',
    heading: 'Your meeting has a new host. Its time stays the same.',
  },
  reminder: {subjectPrefix: 'Reminder', heading: 'Your meeting is coming up.'},
  cancelled: {subjectPrefix: 'Canceled', heading: 'This meeting is canceled.'},
};

function getButton(config, {host, booking}) {
  if (booking.status === 'confirmed') {
    return {label: 'Reschedule or cancel', url: getManageUrl(config, booking)};
  }
  return host.isBookable
    ? {label: 'Book another time', url: getPageUrl(config, host.page)}
    : null;
}

/** Mails the guest from the host's address. `meeting` is `{host, booking, event}`. */
export async function mailGuest(transaction, type, meeting) {
  const {config, db, clock} = transaction;
  const {booking, event} = meeting;
  const {subjectPrefix, heading, isMetered} = MAIL_TYPES[type];
  const guestEvent = createGuestEvent(config, meeting);
  const {day, hours} = formatBookingTime(booking);
  const details = [
    ['When', `${day}\n${hours}`],
    ['Where', event.location],
    ['Guest', booking.guestName],
  ].filter(([, text]) => text);
  const button = getButton(config, meeting);
  const textLines = [
    ...details,
    ...(button ? [[button.label, button.url]] : []),
  ];
  const method = guestEvent.isCanceled ? 'CANCEL' : 'REQUEST';

  const enqueueMail = isMetered ? enqueueGeneratedMail : enqueueUnmeteredMail;
  await enqueueMail(
    transaction,
    await getEventSender(db, booking.mailboxId, event.organizer.address),
    {
      to: [{address: booking.guestEmail, name: booking.guestName}],
      subject: `${subjectPrefix}: ${guestEvent.title}`,
      text: [heading, ...textLines.map(line => line.join(': '))].join('\n\n'),
      html: renderView('mail/event', {
        heading,
        title: guestEvent.title,
        details,
        button,
      }),
      ...(type !== 'reminder' && {
        icalEvent: {
          method,
          content: writeCalendar(guestEvent, {
            method,
            now: clock.getCurrentTime(),
          }),
        },
      }),
    },
  );
}
