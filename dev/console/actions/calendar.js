import {
  listCalendarMail,
  sendInvitation,
  sendInvitationReply,
} from '../../harness/externalCalendar.js';

export function registerActions(app, server) {
  async function listInvitations() {
    return (await listCalendarMail(server)).filter(
      ({method}) => method === 'REQUEST',
    );
  }

  app.post('/api/inbound-invitations', request =>
    sendInvitation(server, request.body),
  );

  app.get('/api/external-invitations', async () => ({
    items: (await listInvitations()).map(({id, subject, recipients}) => ({
      id,
      subject,
      recipients,
    })),
  }));

  app.post('/api/external-invitations/:id/reply', async (request, reply) => {
    const invitation = (await listInvitations()).find(
      ({id}) => id === request.params.id,
    );
    return invitation
      ? sendInvitationReply(server, invitation, request.body)
      : reply.callNotFound();
  });
}
