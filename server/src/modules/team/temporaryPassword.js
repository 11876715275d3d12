import {generateCode} from '../../secrets.js';
import {hashPassword} from '../accounts/index.js';

/** Leaves out characters that look alike. Three groups carry 59 bits. */
const GROUP_FORMAT = {alphabet: 'abcdefghjkmnpqrstuvwxyz23456789', length: 4};
const GROUP_COUNT = 3;

export async function generateTemporaryPassword() {
  const temporaryPassword = Array.from({length: GROUP_COUNT}, () =>
    generateCode(GROUP_FORMAT),
  ).join('-');
  return {
    temporaryPassword,
    passwordHash: await hashPassword(temporaryPassword),
  };
}
