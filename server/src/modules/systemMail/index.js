export {enqueueNotice} from './enqueueNotice.js';
export {jobs} from './jobs.js';
export {sendSystemMail} from './sendSystemMail.js';
