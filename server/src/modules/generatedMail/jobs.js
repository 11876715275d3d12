import {deliverGeneratedMail} from './generatedMail.js';

export const jobs = {deliverGeneratedMail};
