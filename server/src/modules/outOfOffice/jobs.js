import {endOutOfOffice} from './periods.js';

export const jobs = {endOutOfOffice};
