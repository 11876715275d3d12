import {downloadFile, uploadFile} from './fileTransferService';

export async function fetchCalendars(client) {
  const {data} = await client.get('/calendars');
  return data.items;
}

export async function fetchShares(client, calendarId) {
  const {data} = await client.get(`/calendars/${calendarId}/shares`);
  return data.items;
}

export async function saveShare(client, {calendarId, mailboxId, access}) {
  await client.put(`/calendars/${calendarId}/shares`, {mailboxId, access});
}

/** `range` is `{from, to, timeZone}`. */
export async function fetchEvents(client, range) {
  const {data} = await client.get('/events', {params: range});
  return data.items;
}

export async function fetchEvent(client, {eventId, recurrenceId}) {
  const {data} = await client.get(`/events/${eventId}`, {
    params: {recurrenceId},
  });
  return data;
}

/** Creates the event, or changes it when it has an `id`. */
export async function saveEvent(client, {id, ...fields}) {
  await (id
    ? client.put(`/events/${id}`, fields)
    : client.post('/events', fields));
}

export async function deleteEvent(client, {id, recurrenceId, scope}) {
  await client.delete(`/events/${id}`, {params: {recurrenceId, scope}});
}

export async function respondToEvent(client, {id, recurrenceId, rsvp}) {
  await client.post(`/events/${id}/rsvp`, {recurrenceId, rsvp});
}

export async function fetchInvitation(client, messageId, timeZone) {
  const {data} = await client.get(`/messages/${messageId}/invitation`, {
    params: {timeZone},
  });
  return data;
}

export async function respondToInvitation(client, {messageId, rsvp, timeZone}) {
  await client.post(`/messages/${messageId}/invitation/rsvp`, {rsvp, timeZone});
}

export async function applyInvitation(client, {messageId, timeZone}) {
  await client.post(`/messages/${messageId}/invitation/apply`, {timeZone});
}

export function startCalendarImport(client, {file, timeZone, onProgress}) {
  return uploadFile(client, {
    path: `/imports/ics?timeZone=${encodeURIComponent(timeZone)}`,
    file,
    onProgress,
  });
}

export async function fetchImport(client, importId) {
  const {data} = await client.get(`/imports/${importId}`);
  return data;
}

/** Returns the file's local URI. */
export function downloadCalendar(client, {calendarId, name}) {
  return downloadFile(client, {path: `/calendars/${calendarId}/export`, name});
}
