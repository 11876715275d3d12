import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const CIPHER_OPTIONS = {authTagLength: 16};
const NONCE_BYTES = 12;
const SIGNATURE_BYTES = 16;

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

/** Returns a token that names `id` and cannot be made without SECRET_KEY. */
export function signId(config, purpose, id) {
  const signature = Buffer.from(hashSecret(config, purpose, id), 'base64url');
  // Hexadecimal, since mail clients drop a final hyphen or underscore from a link.
  return `${id}.${signature.toString('hex', 0, SIGNATURE_BYTES)}`;
}

/** Returns the id in a result of `signId`, or `undefined` for any other `token`. */
export function verifySignedId(config, purpose, token) {
  const [id] = token.split('.');
  const [actual, expected] = [token, signId(config, purpose, id)].map(text =>
    Buffer.from(text),
  );
  return actual.length === expected.length && timingSafeEqual(actual, expected)
    ? id
    : undefined;
}

export function generateCode({alphabet, length}) {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

function deriveEncryptionKey({secretKey}, purpose) {
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
}

/** Encrypts `secret` under a key derived from SECRET_KEY and `purpose`. */
export function encryptSecret(config, purpose, secret) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(
    CIPHER,
    deriveEncryptionKey(config, purpose),
    nonce,
    CIPHER_OPTIONS,
  );
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return [nonce, cipher.getAuthTag(), ciphertext]
    .map(bytes => bytes.toString('base64url'))
    .join('.');
}

/** Throws if `encryptedSecret` was altered, or SECRET_KEY has changed. */
export function decryptSecret(config, purpose, encryptedSecret) {
  const [nonce, authTag, ciphertext] = encryptedSecret
    .split('.')
    .map(text => Buffer.from(text, 'base64url'));
  const decipher = createDecipheriv(
    CIPHER,
    deriveEncryptionKey(config, purpose),
    nonce,
    CIPHER_OPTIONS,
  ).setAuthTag(authTag);
  return Buffer.concat([
    decipher.update(ciphertext),
    decipher.final(),
  ]).toString();
}
