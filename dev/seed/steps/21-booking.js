import {bookingPageSchema} from '@firmpost/common/schemas/booking';
import {saveBookingPage} from '../../../server/src/modules/bookingPages/index.js';
import {
  createBooking,
  listOwnSlots,
} from '../../../server/src/modules/bookings/index.js';
import {saveOutOfOffice} from '../../../server/src/modules/outOfOffice/index.js';
import {listProposalUrls} from '../../samples/booking.js';
import {CONTACTS} from '../../samples/messages.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getDate, getMinutesAgo} from '../createTimeline.js';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

const PAGE_SETTINGS = bookingPageSchema.cast({
  slug: 'maya',
  enabled: true,
  durationMin: 60,
  bufferMin: 15,
  timezone: timeZone,
  daysOff: [getDate(17)],
  windows: [
    ...[1, 2, 4].map(weekday => ({weekday, from: '09:00', to: '17:00'})),
    {weekday: 3, from: '09:00', to: '12:00'},
    {weekday: 3, from: '14:00', to: '17:00'},
  ],
});

export async function runSeedStep(devServer) {
  const {context} = devServer;
  const timeline = createTimeline(devServer);
  const {maya} = await getSeededUsers(context);
  const listStarts = async () =>
    (await listOwnSlots(context, maya.mailboxId)).map(({start}) =>
      start.toISOString(),
    );
  const bookAt = (time, {name, address}, fields) =>
    timeline.runAt(time, () =>
      createBooking(context, PAGE_SETTINGS.slug, {
        guestName: name,
        guestEmail: address,
        locale: 'en-US',
        note: '',
        ...fields,
      }),
    );

  await saveBookingPage(context, maya.mailboxId, PAGE_SETTINGS);
  await saveOutOfOffice(context, maya.mailboxId, {
    firstDay: getDate(30),
    lastDay: getDate(34),
    timeZone,
    message:
      'Thanks for your email. I’m at the furniture fair this week. For anything urgent, Tom is in the workshop.',
  });
  await bookAt(getMinutesAgo(140), CONTACTS.sam, {
    start: (await listStarts())[0],
    note: 'I’d like to go over the counter for our second shop.',
  });

  const proposal = await timeline.sendAt(getMinutesAgo(120), maya, {
    to: [CONTACTS.hannah],
    subject: 'Showroom visit',
    text: 'Hi Hannah,\n\nThe walnut samples have arrived. Would you like to come and see them? Pick a time:',
    proposedTimes: (await listStarts()).filter((_, index) =>
      [4, 8, 12].includes(index),
    ),
    followUpDays: 3,
  });
  const [url] = listProposalUrls(proposal.external);
  await bookAt(
    getMinutesAgo(50),
    CONTACTS.hannah,
    Object.fromEntries(url.searchParams),
  );
}
