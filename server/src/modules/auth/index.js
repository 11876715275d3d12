export {cronSchedules, jobs} from './jobs.js';
export {registerRoutes} from './routes.js';
export {
  authenticateCaller,
  createSession,
  revokeUserSessions,
} from './sessions.js';
