import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Uses Argon2id, the library's default. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** With no `passwordHash`, fails in the time of a real check, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
