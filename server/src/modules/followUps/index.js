export {
  assertFollowUpTime,
  cancelAnsweredFollowUps,
  cancelOpenFollowUp,
} from './followUps.js';
export {jobs} from './jobs.js';
export {enqueueReminder} from './reminders.js';
export {registerRoutes} from './routes.js';
