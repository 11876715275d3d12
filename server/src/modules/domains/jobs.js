import {recheckDomain} from './verification.js';

export const jobs = {recheckDomain};
