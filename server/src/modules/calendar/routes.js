import {Readable} from 'node:stream';
import {
  calendarShareSchema,
  eventCreationSchema,
  eventRangeSchema,
  eventScopeSchema,
  eventUpdateSchema,
  occurrenceSchema,
  rsvpSchema,
} from '@firmpost/common/schemas/calendar';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {getDownloadHeaders} from '../../http/files.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {getCalendar, listCalendars} from './calendars.js';
import {createEvent} from './createEvent.js';
import {deleteEvent} from './deleteEvent.js';
import {exportCalendar} from './exportCalendar.js';
import {listEvents, readEvent} from './readEvents.js';
import {respondToEvent} from './rsvp.js';
import {listShares, setShare} from './shares.js';
import {updateEvent} from './updateEvent.js';

const eventRsvpSchema = rsvpSchema.concat(occurrenceSchema);

function registerCalendarRoutes(app, context) {
  app.get('/calendars', MAILBOX_ROUTE, async ({caller}) =>
    createSinglePage(await listCalendars(context, caller)),
  );

  app.get('/calendars/:id/shares', MAILBOX_ROUTE, async ({caller, params}) =>
    createSinglePage(await listShares(context, caller, params.id)),
  );

  app.put('/calendars/:id/shares', MAILBOX_ROUTE, ({caller, params, body}) =>
    setShare(
      context,
      caller,
      params.id,
      validateInput(calendarShareSchema, body),
    ),
  );

  app.get(
    '/calendars/:id/export',
    MAILBOX_ROUTE,
    async ({caller, params}, reply) => {
      const calendar = await getCalendar(
        context.db,
        caller.mailboxId,
        params.id,
        'owner',
      );
      reply.headers(
        getDownloadHeaders({
          name: 'calendar.ics',
          mime: 'text/calendar; charset=utf-8',
        }),
      );
      return Readable.from(exportCalendar(context, calendar.id), {
        objectMode: false,
      });
    },
  );
}

export function registerRoutes(app, context) {
  registerCalendarRoutes(app, context);

  app.get('/events', MAILBOX_ROUTE, async ({caller, query}) => {
    const {from, to, timeZone} = validateInput(eventRangeSchema, query);
    return createSinglePage(
      await listEvents(context, caller.mailboxId, {
        from: new Date(from),
        to: new Date(to),
        timeZone,
      }),
    );
  });

  app.post('/events', MAILBOX_ROUTE, ({caller, body}, reply) => {
    const input = validateInput(eventCreationSchema, body);
    reply.code(201);
    return createEvent(context, caller.mailboxId, input);
  });

  app.get('/events/:id', MAILBOX_ROUTE, ({caller, params, query}) =>
    readEvent(
      context,
      caller.mailboxId,
      params.id,
      validateInput(occurrenceSchema, query).recurrenceId,
    ),
  );

  app.put('/events/:id', MAILBOX_ROUTE, ({caller, params, body}) =>
    updateEvent(
      context,
      caller.mailboxId,
      params.id,
      validateInput(eventUpdateSchema, body),
    ),
  );

  app.delete(
    '/events/:id',
    MAILBOX_ROUTE,
    async ({caller, params, query}, reply) => {
      await deleteEvent(
        context,
        caller.mailboxId,
        params.id,
        validateInput(eventScopeSchema, query),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/events/:id/rsvp',
    MAILBOX_ROUTE,
    async ({caller, params, body}, reply) => {
      await respondToEvent(
        context,
        caller.mailboxId,
        params.id,
        validateInput(eventRsvpSchema, body),
      );
      return reply.code(204).send();
    },
  );
}
