import {DAY_MS} from '@firmpost/common/units';
import {createFileForm, getSuccessBody} from './httpClient.js';
import {readNewestMessage} from './mail.js';

const JANUARY = {from: '2027-01-01', to: '2027-02-01'};

/** The ISO time of `hour` UTC, `dayCount` days from the server's today. */
export function getFutureTime({context}, dayCount, hour = 10) {
  const time = new Date(
    context.clock.getCurrentTime().getTime() + dayCount * DAY_MS,
  );
  return new Date(time.setUTCHours(hour, 0, 0, 0)).toISOString();
}

export function getFutureHour(server, dayCount, hour = 10) {
  return {
    start: getFutureTime(server, dayCount, hour),
    end: getFutureTime(server, dayCount, hour + 1),
  };
}

export function getNextWeeks(server) {
  return {from: getFutureTime(server, 0), to: getFutureTime(server, 60)};
}

export function postEvent({client}, fields) {
  return client.post('/events', {
    title: 'Quote review',
    start: '2027-01-04T10:00:00Z',
    end: '2027-01-04T11:00:00Z',
    ...fields,
  });
}

export async function createEvent(user, fields) {
  return getSuccessBody(await postEvent(user, fields));
}

export function putEvent({client}, occurrence, changes) {
  return client.put(`/events/${occurrence.id}`, {...occurrence, ...changes});
}

export async function updateEvent(user, occurrence, changes) {
  return getSuccessBody(await putEvent(user, occurrence, changes));
}

export function deleteEvent({client}, {id, recurrenceId}, scope = 'all') {
  return client.delete(
    `/events/${id}?${new URLSearchParams({scope, ...(recurrenceId && {recurrenceId})})}`,
  );
}

export async function listEvents({client}, range = JANUARY) {
  return getSuccessBody(await client.get('/events', range)).items;
}

/** The value of `field` in each occurrence. */
export async function listEventValues(user, field, range) {
  return (await listEvents(user, range)).map(event => event[field]);
}

export async function getCalendarId({client}) {
  return getSuccessBody(await client.get('/calendars')).items[0].id;
}

export async function shareCalendar(owner, {mailboxId}, access) {
  return owner.client.put(`/calendars/${await getCalendarId(owner)}/shares`, {
    mailboxId,
    access,
  });
}

export function postIcs({client}, content, timeZone = 'UTC') {
  return client.post(
    `/imports/ics?timeZone=${timeZone}`,
    createFileForm('calendar.ics', content),
  );
}

/** Resolves to the finished import. */
export async function importIcs(server, user, content, timeZone) {
  const {id} = getSuccessBody(await postIcs(user, content, timeZone));
  await server.waitForJobs();
  return getSuccessBody(await user.client.get(`/imports/${id}`));
}

export async function exportIcs(user) {
  return getSuccessBody(
    await user.client.get(`/calendars/${await getCalendarId(user)}/export`),
  ).toString();
}

/** Acts on the invitation in the user's newest message. */
export async function openInvitation(user) {
  const path = `/messages/${(await readNewestMessage(user)).id}/invitation`;
  return {
    readState: async () => (await user.client.get(path)).body,
    sendRsvp: (rsvp = 'accepted') => user.client.post(`${path}/rsvp`, {rsvp}),
    applyChange: () => user.client.post(`${path}/apply`),
  };
}
