import {profileSchema} from '@firmpost/common/schemas/accounts';
import {MAILBOX_ROUTE, RESTRICTED_SESSION_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {getProfile} from './getProfile.js';
import {updateProfile} from './updateProfile.js';

export function registerRoutes(app, context) {
  app.get('/me', RESTRICTED_SESSION_ROUTE, request =>
    getProfile(context, request.caller),
  );

  app.patch('/me', MAILBOX_ROUTE, async ({caller, body}) => {
    await updateProfile(
      context,
      caller,
      validateInput(profileSchema.partial(), body),
    );
    return getProfile(context, caller);
  });
}
