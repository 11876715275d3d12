export {cronSchedules, jobs} from './jobs.js';
export {registerRoutes} from './routes.js';
export {
  authenticateCaller,
  createSession,
  revokeUserSessions,
  subscribeIfUnrestricted,
} from './sessions.js';
export {confirmPassword} from './passwordChange.js';
export {enqueueAdminResetMail} from './signIn.js';
export {consumeCodeMailLimits} from './rateLimits.js';
export {describeTotp, enableTotp, startTotpSetup} from './totpSettings.js';
