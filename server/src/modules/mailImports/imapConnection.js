import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {MEBIBYTE, MINUTE_MS, SECOND_MS} from '@firmpost/common/units';
import {ImapFlow} from 'imapflow';
import {InvalidInputError} from '../../errors.js';
import {decryptSecret, encryptSecret} from '../../secrets.js';

const ENCRYPTION_PURPOSE = 'imap account';
const STARTTLS_PORT = 143;
const TLS_ERROR_CODE_PATTERN = /CERT|TLS|SSL|SIGNATURE|^EPROTO$/;
const MAX_RESPONSE_BYTES = MAX_INBOUND_MESSAGE_BYTES + MEBIBYTE;

/** A command that is rejected with one of these may succeed later (RFC 5530 section 3). */
const TEMPORARY_RESPONSE_CODES = ['UNAVAILABLE', 'INUSE', 'LIMIT', 'OVERQUOTA'];

const CLIENT_OPTIONS = {
  logger: false,
  disableAutoIdle: true,
  // Together under the app's 15-second timeout, so that the user learns the reason.
  connectionTimeout: 6 * SECOND_MS,
  greetingTimeout: 6 * SECOND_MS,
  socketTimeout: MINUTE_MS,
  maxLineLength: MAX_RESPONSE_BYTES,
  maxLiteralSize: MAX_RESPONSE_BYTES,
  maxResponseSize: MAX_RESPONSE_BYTES,
};

export function encryptImapAccount(config, account) {
  return encryptSecret(config, ENCRYPTION_PURPOSE, JSON.stringify(account));
}

export function decryptImapAccount(config, encryptedAccount) {
  return JSON.parse(
    decryptSecret(config, ENCRYPTION_PURPOSE, encryptedAccount),
  );
}

/** Resolves to an IP address of `host`. Throws unless the policy allows all of them. */
export async function resolveImapHost({dnsResolver, imapPolicy}, host) {
  const results = await Promise.allSettled(
    ['A', 'AAAA'].map(type => dnsResolver.resolveRecords(host, type)),
  );
  const addresses = results.flatMap(result => result.value ?? []);
  if (addresses.length === 0) {
    throw new InvalidInputError(
      'imap_host_not_found',
      'host has no A or AAAA record',
      {field: 'host'},
    );
  }
  if (!addresses.every(imapPolicy.isAddressAllowed)) {
    throw new InvalidInputError(
      'imap_host_private',
      'host has an address that imapPolicy forbids',
      {field: 'host'},
    );
  }
  return addresses[0];
}

function convertConnectionError({
  authenticationFailed,
  serverResponseCode,
  tlsFailed,
  code,
}) {
  if (
    authenticationFailed &&
    !TEMPORARY_RESPONSE_CODES.includes(serverResponseCode)
  ) {
    return new InvalidInputError(
      'imap_login_failed',
      'host rejected username and password',
      {field: 'password'},
    );
  }
  const isTlsFailure = tlsFailed || TLS_ERROR_CODE_PATTERN.test(code);
  return new InvalidInputError(
    isTlsFailure ? 'imap_tls_failed' : 'imap_unreachable',
    `Connecting to host failed with ${code}`,
    {field: 'host'},
  );
}

/** Resolves to a logged-in client, which the caller closes. */
export async function connectImap(context, {host, port, username, password}) {
  const client = new ImapFlow({
    ...CLIENT_OPTIONS,
    // The checked address is used, since a second lookup could return another.
    host: await resolveImapHost(context, host),
    servername: host,
    port,
    secure: port !== STARTTLS_PORT,
    doSTARTTLS: port === STARTTLS_PORT,
    tls: context.imapPolicy.tlsOptions,
    auth: {user: username, pass: password},
  });
  // The pending command rejects too. Without a listener, this would be an uncaught exception.
  client.on('error', ({code}) =>
    context.logger.info({code}, 'IMAP connection lost'),
  );
  try {
    await client.connect();
  } catch (error) {
    client.close();
    throw convertConnectionError(error);
  }
  return client;
}

/** Opens a folder read-only. Resolves to `null` when the server rejects it for a lasting reason. */
export async function openFolder(client, path) {
  try {
    return await client.mailboxOpen(path, {readOnly: true});
  } catch (error) {
    if (
      ['NO', 'BAD'].includes(error.responseStatus) &&
      error.code !== 'ETHROTTLE' &&
      !TEMPORARY_RESPONSE_CODES.includes(error.serverResponseCode)
    ) {
      return null;
    }
    throw error;
  }
}
