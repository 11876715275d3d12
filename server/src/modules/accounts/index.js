export {emitAccountChange} from './accountEvents.js';
export {createAccount, createUser} from './createAccount.js';
export {hashPassword, verifyPassword} from './passwords.js';
export {
  deleteUser,
  findUserByRecoveryEmail,
  getAccount,
  getUser,
  HAS_EXTERNAL_RECOVERY_EMAIL,
  listUsers,
  lockAccount,
  updateAccount,
  updatePasswordHash,
  updateUser,
} from './queries.js';
