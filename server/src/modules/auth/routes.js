import {
  codeRequestSchema,
  loginSchema,
  logoutSchema,
  magicVerifySchema,
  passwordResetConfirmSchema,
  refreshSchema,
  signupResendSchema,
  signupSchema,
  signupVerifySchema,
} from '@firmpost/common/schemas/auth';
import {getBearerToken, PUBLIC_ROUTE} from '../../http/access.js';
import {validateInput} from '../../http/validateInput.js';
import {renderView} from '../../views.js';
import {registerCredentialRoutes} from './credentialRoutes.js';
import {LINK_TEXTS} from './mailContent.js';
import {refreshSession, revokeSessionByToken} from './sessions.js';
import {
  requestSignInCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
} from './signIn.js';
import {resendSignupCode, startSignup, verifySignup} from './signup.js';
import {registerTotpRoutes} from './totpRoutes.js';

function registerSignupRoutes(app, context) {
  app.post('/auth/signup', PUBLIC_ROUTE, (request, reply) => {
    const input = validateInput(signupSchema, request.body);
    reply.code(201);
    return startSignup(context, input, request.ip);
  });

  app.post('/auth/signup/resend', PUBLIC_ROUTE, async (request, reply) => {
    const {signupId} = validateInput(signupResendSchema, request.body);
    await resendSignupCode(context, signupId, request.ip);
    return reply.code(202).send();
  });

  app.post('/auth/signup/verify', PUBLIC_ROUTE, (request, reply) => {
    const input = validateInput(signupVerifySchema, request.body);
    reply.code(201);
    return verifySignup(context, input);
  });
}

function registerMailedLinkRoutes(app, context, requestPath, purpose) {
  app.post(requestPath, PUBLIC_ROUTE, async (request, reply) => {
    const {email} = validateInput(codeRequestSchema, request.body);
    await requestSignInCode(context, {email, purpose}, request.ip);
    return reply.code(202).send();
  });

  // Mail scanners load links, so this page neither checks nor consumes the code.
  app.get(`/links/${purpose}`, PUBLIC_ROUTE, (request, reply) => {
    const link = {email: request.query.email, code: request.query.code};
    reply.type('text/html; charset=utf-8');
    if (!magicVerifySchema.isValidSync(link)) {
      reply.code(400);
      return renderView('pages/appLink', {heading: 'This link is incomplete'});
    }
    const appUrl = `firmpost://${purpose}?${new URLSearchParams(link)}`;
    return renderView('pages/appLink', {
      heading: LINK_TEXTS[purpose].heading,
      code: link.code,
      appUrl,
    });
  });
}

export function registerRoutes(app, context) {
  registerSignupRoutes(app, context);
  registerCredentialRoutes(app, context);
  registerTotpRoutes(app, context);
  registerMailedLinkRoutes(app, context, '/auth/magic', 'sign-in');
  registerMailedLinkRoutes(
    app,
    context,
    '/auth/password-reset',
    'reset-password',
  );

  app.post('/auth/login', PUBLIC_ROUTE, request =>
    signInWithPassword(
      context,
      validateInput(loginSchema, request.body),
      request.ip,
    ),
  );

  app.post('/auth/magic/verify', PUBLIC_ROUTE, request =>
    signInWithCode(
      context,
      validateInput(magicVerifySchema, request.body),
      request.ip,
    ),
  );

  app.post('/auth/password-reset/confirm', PUBLIC_ROUTE, request =>
    resetPassword(
      context,
      validateInput(passwordResetConfirmSchema, request.body),
      request.ip,
    ),
  );

  app.post('/auth/refresh', PUBLIC_ROUTE, request => {
    const {refreshToken} = validateInput(refreshSchema, request.body);
    return refreshSession(context, refreshToken);
  });

  app.post('/auth/logout', PUBLIC_ROUTE, async (request, reply) => {
    const {refreshToken} = validateInput(logoutSchema, request.body);
    await revokeSessionByToken(context, {
      refreshToken,
      accessToken: getBearerToken(request),
    });
    return reply.code(204).send();
  });
}
