export {jobs} from './jobs.js';
export {
  deleteOutOfOffice,
  handleEventChange,
  saveOutOfOffice,
} from './periods.js';
export {registerRoutes} from './routes.js';
export {sendAutomaticReply} from './sendAutomaticReply.js';
