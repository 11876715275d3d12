import {drainMailStore} from './transferMail.js';

export const jobs = {drainMailStore};
