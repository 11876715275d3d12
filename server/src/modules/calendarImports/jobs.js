import {runIcsImport} from './icsImport.js';

export const jobs = {runIcsImport};
