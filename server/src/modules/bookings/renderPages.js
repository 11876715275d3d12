import {randomUUID} from 'node:crypto';
import {getInitials} from '@firmpost/common/initials';
import {RENAMED_TIME_ZONES} from '@firmpost/common/timeZones';
import {MINUTE_MS} from '@firmpost/common/units';
import {readStylesheet, renderView} from '../../views.js';
import {
  getHost,
  getHostBySlug,
  getPagePath,
  listTimeZones,
} from '../bookingPages/index.js';
import {findEvent} from '../calendar/index.js';
import {listInvitees} from '../proposals/index.js';
import {ASSET_PATH, SCRIPT_NAMES} from './assets.js';
import {listCalendarLinks} from './calendarLinks.js';
import {createGuestEvent, formatBookingTime} from './guestEvent.js';
import {
  getBookingByToken,
  getManagePath,
  isChangeable,
} from './readBookings.js';
import {listRescheduleSlots, listSlots} from './slots.js';

const STYLESHEET_NAMES = [
  'booking/layout',
  'booking/controls',
  'booking/picker',
];

function renderPage(viewName, data) {
  return renderView(`booking/${viewName}`, {
    ...data,
    initials: data.host && getInitials(data.host.name),
    assetPath: ASSET_PATH,
    styles: STYLESHEET_NAMES.map(readStylesheet).join(''),
  });
}

/** `scriptData` is what the page's script reads. */
function renderPicker({host, slots, currentTime}, scriptData) {
  const {durationMin} = host.page;
  return renderPage('picker', {
    host,
    durationMin,
    currentTime,
    timeZones: listTimeZones(),
    scriptNames: SCRIPT_NAMES,
    scriptData: JSON.stringify({
      ...scriptData,
      durationMin,
      starts: slots.map(({start}) => start.getTime()),
      renamedTimeZones: RENAMED_TIME_ZONES,
    }),
  });
}

export function renderNotFoundPage() {
  return renderPage('notFound', {title: 'Link not found'});
}

export function renderRateLimitPage() {
  return renderPage('rateLimit', {title: 'Try again later'});
}

export async function renderBookingPage(context, slug, {locale, proposal}) {
  const host = await getHostBySlug(context.db, slug);
  if (!host.isBookable) {
    return renderPage('disabled', {host});
  }
  const path = getPagePath(host.page);
  return renderPicker(
    {host, slots: await listSlots(context, host)},
    {
      locale,
      slotsPath: `${path}/slots`,
      submitPath: `${path}/bookings`,
      hiddenFields: {proposal, requestId: randomUUID()},
      invitees: await listInvitees(context, host.mailboxId, proposal),
    },
  );
}

/** `step` is `summary`, `cancel` or `reschedule`. One that is no longer possible shows the summary. */
export async function renderManagePage(context, token, {step, locale}) {
  const {config, db} = context;
  const booking = await getBookingByToken(context, token);
  const host = await getHost(db, booking.mailboxId);
  const path = getManagePath(config, booking);
  const time = formatBookingTime({...booking, guestLocale: locale});
  const canChange = isChangeable(context, booking);

  if (step === 'reschedule' && canChange && host.isBookable) {
    return renderPicker(
      {
        host,
        slots: await listRescheduleSlots(context, booking),
        currentTime: {...time, path},
      },
      {
        locale,
        timeZone: booking.guestTimeZone,
        slotsPath: `${path}/slots`,
        submitPath: `${path}/reschedule`,
      },
    );
  }
  const event = booking.eventId && (await findEvent(db, {id: booking.eventId}));
  return renderPage(step === 'cancel' && canChange ? 'cancel' : 'summary', {
    host,
    booking,
    path,
    time,
    canChange,
    durationMin: Math.round((booking.end - booking.start) / MINUTE_MS),
    location: event?.location,
    pagePath: host.isBookable && getPagePath(host.page),
    calendarLinks: event
      ? listCalendarLinks(
          createGuestEvent(config, {host, booking, event}),
          path,
        )
      : [],
  });
}
