import {isUuid} from '@firmpost/common/schemas/fields';
import {ConflictError, ForbiddenError, NotFoundError} from '../errors.js';
import {authenticateCaller} from '../modules/auth/index.js';
import {getBearerToken} from './access.js';

/**
 * Enforces each route's access level before its body is read, and sets `request.caller` to
 * `{sessionId, userId, accountId, role, mailboxId}`. A malformed `:id` gets 404 like an unknown one.
 */
export function registerAuthHook(app, context) {
  app.decorateRequest('caller', null);

  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (request.is404 || access === 'public') {
      return;
    }
    const caller = await authenticateCaller(context, getBearerToken(request));
    if (caller.restriction && access !== 'restrictedSession') {
      throw new ForbiddenError(
        caller.restriction,
        `User ${caller.userId} has a restricted session`,
      );
    }
    if (access === 'admin' && caller.role !== 'admin') {
      throw new ForbiddenError(
        'forbidden',
        `User ${caller.userId} is not an admin`,
      );
    }
    if (access === 'mailbox' && !caller.mailboxId) {
      throw new ConflictError(
        'mailbox_required',
        `User ${caller.userId} has no mailbox`,
      );
    }
    if (request.params.id !== undefined && !isUuid(request.params.id)) {
      throw new NotFoundError('Record', 'with a malformed id');
    }
    request.caller = caller;
  });
}
