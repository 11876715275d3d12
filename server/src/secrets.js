import {createHmac, randomBytes} from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/**
 * Hashes `secret` under SECRET_KEY, so that a copy of the database is not enough to brute-force a
 * short code. `purpose` keeps a hash made for one use from being valid for another.
 */
export function hashSecret({secretKey}, purpose, secret) {
  return createHmac('sha256', secretKey)
    .update(`${purpose}:${secret}`)
    .digest('base64url');
}
