/** Hourly slots from 09:00 to 17:00 UTC on every day, so that no test depends on the weekday. */
export const DAILY_BOOKING_PAGE = {
  enabled: true,
  durationMin: 60,
  bufferMin: 0,
  minNoticeHours: 24,
  timezone: 'UTC',
  windows: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    from: '09:00',
    to: '17:00',
  })),
};

/** `server` is a result of `createServerClient`. Resolves to the page. */
export function enableBookingPage(server, user, settings) {
  return server.requestApi(user, 'PUT', '/booking-page', {
    ...DAILY_BOOKING_PAGE,
    ...settings,
  });
}

export async function listFreeSlots(server, {slug}) {
  return (await server.requestApi(null, 'GET', `/book/${slug}/slots`)).items;
}

/** Books the first free slot of `page`, unless `fields` has a `start`. */
export async function bookMeeting(server, page, fields) {
  const [{start}] = await listFreeSlots(server, page);
  return server.requestApi(null, 'POST', `/book/${page.slug}/bookings`, {
    start,
    guestName: 'Sam Achebe',
    guestEmail: 'sam@achebecoffee.example',
    ...fields,
  });
}

/** The link of each proposed time in a delivered message. */
export function listProposalUrls({html}) {
  return [...html.matchAll(/href="([^"]+start=[^"]+)"/g)].map(
    ([, url]) => new URL(url.replaceAll('&amp;', '&')),
  );
}
