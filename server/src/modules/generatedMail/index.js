export {enqueueGeneratedMail} from './generatedMail.js';
export {jobs} from './jobs.js';
