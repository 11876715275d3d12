import {listAccountMailboxes} from '../../../server/src/modules/mailboxes/index.js';
import {createTimberImage, TIMBER_COLORS} from '../../samples/images.js';
import {SAMPLES} from '../../samples/messages.js';

export function registerActions(app, {context, externalMail}) {
  app.get('/api/mailboxes', async () => {
    const accounts = await context.db
      .selectFrom('accounts')
      .select('id')
      .orderBy('createdAt', 'desc')
      .execute();
    const mailboxes = await Promise.all(
      accounts.map(account => listAccountMailboxes(context.db, account.id)),
    );
    return {items: mailboxes.flat()};
  });

  app.get('/api/samples', () => ({
    items: Object.entries(SAMPLES).map(([name, {label}]) => ({name, label})),
  }));

  for (const [name, {createMessage}] of Object.entries(SAMPLES)) {
    app.post(`/api/samples/${name}`, request =>
      externalMail.sendMessage({
        ...createMessage({consoleUrl: app.listeningOrigin}),
        to: request.body.to,
      }),
    );
  }

  for (const timberName of Object.keys(TIMBER_COLORS)) {
    app.get(`/images/${timberName}.png`, (request, reply) =>
      reply.type('image/png').send(createTimberImage(timberName)),
    );
  }
}
