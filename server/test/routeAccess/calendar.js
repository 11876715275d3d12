import {
  createIcs,
  createInvitationMail,
} from '../../../dev/samples/invitations.js';
import {
  createEvent,
  getCalendarId,
  getFutureTime,
  importIcs,
} from '../support/calendar.js';
import {receiveMessage} from '../support/mail.js';

function createEventEntry(buildBody = () => undefined) {
  return {
    async createRequest(server, owner) {
      const event = await createEvent(owner);
      return {id: event.id, body: buildBody(event)};
    },
  };
}

const calendarEntry = {
  async createRequest(server, owner) {
    const id = await getCalendarId(owner);
    const {body} = await owner.client.get(`/calendars/${id}/shares`);
    return {id, body: body.items[0]};
  },
};

const invitationEntry = {
  async createRequest(server, owner) {
    const {id} = await receiveMessage(
      server,
      owner,
      createInvitationMail({
        to: owner.address,
        start: getFutureTime(server, 2),
      }),
    );
    return {id, body: {rsvp: 'accepted'}};
  },
};

export const routes = {
  'GET /calendars': {},
  'GET /calendars/:id/shares': calendarEntry,
  'PUT /calendars/:id/shares': calendarEntry,
  'GET /calendars/:id/export': calendarEntry,
  'GET /events': {},
  'POST /events': createEventEntry(event => event),
  'GET /events/:id': createEventEntry(),
  'PUT /events/:id': createEventEntry(event => event),
  'DELETE /events/:id': createEventEntry(),
  'POST /events/:id/rsvp': createEventEntry(() => ({rsvp: 'accepted'})),
  'GET /messages/:id/invitation': invitationEntry,
  'POST /messages/:id/invitation/rsvp': invitationEntry,
  'POST /messages/:id/invitation/apply': invitationEntry,
  'POST /imports/ics': {},
  'GET /imports/:id': {
    createRequest: (server, owner) => importIcs(server, owner, createIcs([])),
  },
};
