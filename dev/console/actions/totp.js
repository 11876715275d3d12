import {addTotp, generateTotpCode} from '../../harness/totp.js';

export function registerActions(app, {context}) {
  app.post('/api/totp/enable', request => addTotp(context, request.body));

  app.post('/api/totp/code', request => ({
    code: generateTotpCode(context, request.body.secret),
  }));
}
