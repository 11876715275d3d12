import {rsvpSchema, timeZoneSchema} from '@firmpost/common/schemas/calendar';
import {MAILBOX_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {applyInvitation, respondToInvitation} from './invitationActions.js';
import {readInvitation} from './readInvitation.js';

const invitationRsvpSchema = rsvpSchema.concat(timeZoneSchema);

export function registerRoutes(app, context) {
  app.get(
    '/messages/:id/invitation',
    MAILBOX_ROUTE,
    ({caller, params, query}) =>
      readInvitation(
        context,
        caller.mailboxId,
        params.id,
        validateInput(timeZoneSchema, query).timeZone,
      ),
  );

  app.post(
    '/messages/:id/invitation/rsvp',
    MAILBOX_ROUTE,
    async ({caller, params, body}, reply) => {
      await respondToInvitation(
        context,
        caller.mailboxId,
        params.id,
        validateInput(invitationRsvpSchema, body),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/messages/:id/invitation/apply',
    MAILBOX_ROUTE,
    async ({caller, params, body}, reply) => {
      await applyInvitation(
        context,
        caller.mailboxId,
        params.id,
        validateInput(timeZoneSchema, body).timeZone,
      );
      return reply.code(204).send();
    },
  );
}
