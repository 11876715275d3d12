import {transferSearchRows} from './transferMail.js';

export const jobs = {transferSearchRows};
