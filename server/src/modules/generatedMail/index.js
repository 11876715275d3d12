export {enqueueGeneratedMail, enqueueUnmeteredMail} from './generatedMail.js';
export {jobs} from './jobs.js';
