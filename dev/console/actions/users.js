import {
  addSession,
  createOwner,
  createTeammate,
} from '../../harness/factories.js';

export function registerActions(app, {context}) {
  app.post('/api/owners', async request =>
    addSession(context, await createOwner(context, request.body)),
  );

  app.post('/api/teammates', async request => {
    const {accountId, ...options} = request.body;
    return addSession(
      context,
      await createTeammate(context, {accountId}, options),
    );
  });
}
