import {existsSync} from 'node:fs';
import {link, mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const MAIL_HOSTNAME = 'mx.firmpost.example';
const KEY_FILE = fileURLToPath(
  new URL(
    '../../node_modules/.cache/firmpost/development.pem',
    import.meta.url,
  ),
);

/** Generates one private key and certificate, which serve both DKIM and STARTTLS. */
async function generateKeyFile() {
  const {generate} = await import('selfsigned');
  const pems = await generate([{name: 'commonName', value: MAIL_HOSTNAME}], {
    keySize: 2048,
    algorithm: 'sha256',
  });
  const partialFile = `${KEY_FILE}.${process.pid}`;
  await mkdir(path.dirname(KEY_FILE), {recursive: true});
  await writeFile(partialFile, `${pems.private}\n${pems.cert}\n`, {
    mode: 0o600,
  });
  // Linking is atomic and never replaces a file, so parallel test processes agree on one key.
  await Promise.allSettled([link(partialFile, KEY_FILE)]);
  await rm(partialFile);
}

/** Values for the required settings. The service addresses are unused while fakes are passed in. */
export async function getDevSettings() {
  if (!existsSync(KEY_FILE)) {
    await generateKeyFile();
  }
  return {
    SECRET_KEY: 'development-only-secret-key-0123456789',
    DATABASE_POOL_SIZE: '10',
    LOG_LEVEL: 'warn',
    METRICS_PORT: '0',
    OPERATOR_EMAIL: 'product@operator.example',
    PUBLIC_URL: 'http://127.0.0.1',
    MAIL_HOSTNAME,
    FREE_DOMAIN_ZONE: 'firmpost.example',
    DKIM_PRIVATE_KEY_FILE: KEY_FILE,
    SMTP_TLS_KEY_FILE: KEY_FILE,
    SMTP_TLS_CERT_FILE: KEY_FILE,
    RSPAMD_URL: 'http://rspamd.invalid',
    CLAMD_HOST: 'clamd.invalid',
  };
}

/** For a server that runs beside others, and whose users all sign up from one IP address. */
export const TEMPORARY_SERVER_SETTINGS = {
  HTTP_PORT: '0',
  SMTP_PORT: '0',
  CONSOLE_PORT: '0',
  LOG_LEVEL: 'error',
  RATE_BOOKING_READS_PER_IP: '100000',
  RATE_BOOKING_REQUESTS_PER_IP: '100000',
  RATE_CODE_MAILS_PER_IP: '100000',
};
