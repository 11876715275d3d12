import {generateKeyPair} from 'node:crypto';
import {promisify} from 'node:util';
import {decryptSecret, encryptSecret} from '../../secrets.js';

export const DKIM_SELECTOR = 'fp1';

/** RFC 8301 section 3.2. */
const DKIM_KEY_BITS = 2048;
const ENCRYPTION_PURPOSE = 'dkim private key';

/** Resolves to the key columns of a connected domain. */
export async function generateDkimKeys(config) {
  const {publicKey, privateKey} = await promisify(generateKeyPair)('rsa', {
    modulusLength: DKIM_KEY_BITS,
    publicKeyEncoding: {type: 'spki', format: 'der'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  return {
    dkimPublicKey: publicKey.toString('base64'),
    encryptedDkimPrivateKey: encryptSecret(
      config,
      ENCRYPTION_PURPOSE,
      privateKey,
    ),
  };
}

export function decryptDkimKey(config, domain) {
  return decryptSecret(
    config,
    ENCRYPTION_PURPOSE,
    domain.encryptedDkimPrivateKey,
  );
}
