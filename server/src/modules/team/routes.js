import {
  mailboxRemovalSchema,
  mailboxSchema,
  roleChangeSchema,
} from '@firmpost/common/schemas/mailboxes';
import {ADMIN_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {createSinglePage} from '../../pagination.js';
import {createMailbox} from '../mailboxes/index.js';
import {addTeammate} from './addTeammate.js';
import {listTeammates} from './queries.js';
import {removeTeammate} from './removeTeammate.js';
import {resetTeammatePassword} from './resetTeammatePassword.js';
import {changeRole} from './roles.js';

export function registerRoutes(app, context) {
  app.get('/mailboxes', ADMIN_ROUTE, async ({caller}) =>
    createSinglePage(await listTeammates(context.db, caller.accountId)),
  );

  app.post('/mailboxes', ADMIN_ROUTE, ({caller, body}, reply) => {
    const input = validateInput(mailboxSchema, body);
    reply.code(201);
    return caller.mailboxId
      ? addTeammate(context, caller.accountId, input)
      : createMailbox(context, caller, input);
  });

  app.patch('/mailboxes/:id', ADMIN_ROUTE, ({caller, params, body}) => {
    const {role} = validateInput(roleChangeSchema, body);
    return changeRole(context, caller.accountId, params.id, role);
  });

  app.post(
    '/mailboxes/:id/reset-password',
    ADMIN_ROUTE,
    ({caller, params, ip}) =>
      resetTeammatePassword(context, caller, params.id, ip),
  );

  app.delete(
    '/mailboxes/:id',
    ADMIN_ROUTE,
    async ({caller, params, query}, reply) => {
      await removeTeammate(
        context,
        caller,
        params.id,
        validateInput(mailboxRemovalSchema, query),
      );
      return reply.code(204).send();
    },
  );
}
