import {eventCreationSchema} from '@firmpost/common/schemas/calendar';
import {
  createEvent,
  getOwnCalendar,
  setShare,
} from '../../../server/src/modules/calendar/index.js';
import {
  listCalendarMail,
  sendInvitation,
  sendInvitationReply,
} from '../../harness/externalCalendar.js';
import {CONTACTS} from '../../samples/messages.js';
import {getSeededUsers} from '../company.js';
import {createTimeline, getDate, getDayTime} from '../createTimeline.js';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
const WEEKLY = {frequency: 'weekly'};

/** By owner: `[title, days from today, start, end, other fields]`. */
const TIMED_EVENTS = {
  maya: [
    ['Workshop check-in', -28, '08:15', '09:05', {recurrence: WEEKLY}],
    [
      'Quote review',
      0,
      '10:00',
      '11:00',
      {
        location: 'Studio',
        notes:
          'Go through the oak fronts and the island.\nDrawings: https://weberhaus.example/kitchen',
        attendees: [CONTACTS.jonas, CONTACTS.elena],
        reminderMinutes: 10,
      },
    ],
    ['Call with Hannah', 0, '15:00', '15:30'],
    [
      'Team plan',
      -26,
      '09:00',
      '10:00',
      {recurrence: WEEKLY, location: 'Showroom'},
    ],
    ['Studio time', -17, '11:00', '13:30', {recurrence: WEEKLY}],
    ['Site walk', -2, '14:00', '15:30', {location: '18 Mill Lane'}],
    ['Lunch with Sam', -4, '12:30', '13:30', {location: 'Achebe Coffee'}],
    ['Design review', 4, '09:00', '10:30'],
    ['Payroll', 6, '15:00', '16:00', {recurrence: {frequency: 'monthly'}}],
  ],
  tom: [
    ['Loft survey', 0, '10:30', '12:00', {location: '4 Dock Road'}],
    ['Photo shoot', -1, '10:00', '12:00'],
    ['Door fitting', -5, '13:00', '15:00'],
    ['Van service', 3, '08:30', '10:00'],
  ],
  priya: [
    ['Oak order', -3, '08:30', '10:00'],
    ['Tile samples', 5, '11:00', '12:00'],
  ],
};

export async function runSeedStep(devServer) {
  const {context} = devServer;
  const {runAt} = createTimeline(devServer);
  const users = await getSeededUsers(context);
  const {maya, tom, priya} = users;
  const addEvent = ({mailboxId}, fields) =>
    createEvent(
      context,
      mailboxId,
      eventCreationSchema.validateSync({timeZone, ...fields}),
    );

  for (const [owner, {mailboxId}, access] of [
    [tom, maya, 'edit'],
    [priya, maya, 'view'],
    [maya, tom, 'view'],
  ]) {
    const calendar = await getOwnCalendar(context.db, owner.mailboxId);
    await setShare(context, owner, calendar.id, {mailboxId, access});
  }
  for (const [userName, events] of Object.entries(TIMED_EVENTS)) {
    for (const [title, dayOffset, startTime, endTime, fields] of events) {
      const [start, end] = [startTime, endTime].map(time =>
        getDayTime(dayOffset, time).toISOString(),
      );
      await addEvent(users[userName], {title, start, end, ...fields});
    }
  }
  await addEvent(priya, {
    title: 'Trade fair',
    isAllDay: true,
    start: getDate(-2),
    end: getDate(0),
  });

  const [invitation] = await listCalendarMail(
    devServer,
    CONTACTS.jonas.address,
  );
  await runAt(getDayTime(-3, '09:12'), () =>
    sendInvitationReply(devServer, invitation, {
      address: CONTACTS.jonas.address,
      from: CONTACTS.jonas,
      location: 'the studio',
      participationStatus: 'ACCEPTED',
    }),
  );
  await runAt(getDayTime(-1, '16:05'), () =>
    sendInvitation(devServer, {
      from: CONTACTS.elena,
      to: maya.address,
      title: 'Garden room visit',
      location: '7 Orchard Row',
      start: getDayTime(4, '10:00'),
    }),
  );
}
