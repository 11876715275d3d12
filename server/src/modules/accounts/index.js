export {createAccount, createUser} from './createAccount.js';
export {hashPassword, verifyPassword} from './passwords.js';
export {
  findUserByRecoveryEmail,
  getAccount,
  getUser,
  updatePasswordHash,
} from './queries.js';
