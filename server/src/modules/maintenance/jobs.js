import {deleteExhaustedJobs} from './queries.js';

export const jobs = {deleteExhaustedJobs: ({db}) => deleteExhaustedJobs(db)};

export const cronSchedules = {deleteExhaustedJobs: '50 3 * * *'};
