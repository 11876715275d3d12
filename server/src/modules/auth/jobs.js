import {deleteExpiredAuthRecords} from './deleteExpiredAuthRecords.js';
import {sendSignInCode} from './signIn.js';
import {sendSignupCode} from './signup.js';

export const jobs = {sendSignupCode, sendSignInCode, deleteExpiredAuthRecords};

export const cronSchedules = {deleteExpiredAuthRecords: '10 * * * *'};
