export {cronSchedules, jobs} from './jobs.js';
