import {deleteExpiredAuthRecords} from './deleteExpiredAuthRecords.js';
import {sendRecoveryEmailCode} from './recoveryEmail.js';
import {sendSignInCode} from './signIn.js';
import {sendSignupCode} from './signup.js';

export const jobs = {
  sendSignupCode,
  sendSignInCode,
  sendRecoveryEmailCode,
  deleteExpiredAuthRecords,
};

export const cronSchedules = {deleteExpiredAuthRecords: '10 * * * *'};
