import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {
  DOMAIN_LABEL_PATTERN,
  isEmailAddress,
} from '@firmpost/common/schemas/fields';
import {SECOND_MS} from '@firmpost/common/units';
import {StartupError} from './errors.js';

const MIN_SECRET_KEY_LENGTH = 32;
/** RFC 8301 section 3.2. */
const MIN_DKIM_KEY_BITS = 2048;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function assertSetting(isValid, requirement) {
  if (!isValid) {
    throw new Error(`must be ${requirement}`);
  }
}

function parseCount(text) {
  assertSetting(/^[1-9]\d*$/.test(text), 'a positive integer');
  return Number(text);
}

function parsePoolSize(text) {
  // The job queue and the live events each keep one connection for LISTEN.
  assertSetting(parseCount(text) >= 4, 'at least 4');
  return Number(text);
}

function parsePort(text) {
  assertSetting(/^\d+$/.test(text) && Number(text) <= 65535, 'a port number');
  return Number(text);
}

function parseHostname(text) {
  assertSetting(
    text.split('.').every(label => DOMAIN_LABEL_PATTERN.test(label)),
    'a host name',
  );
  return text.toLowerCase();
}

function createUrlParser(...schemes) {
  return text => {
    const hasScheme = schemes.some(scheme => text.startsWith(`${scheme}://`));
    assertSetting(
      hasScheme && URL.canParse(text),
      `a URL with the scheme ${schemes.join(' or ')}`,
    );
    return text.replace(/\/$/, '');
  };
}

function parseEmailAddress(text) {
  assertSetting(isEmailAddress(text), 'an email address');
  return text;
}

function parseSeconds(text) {
  return parseCount(text) * SECOND_MS;
}

function parseList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

function parseLogLevel(text) {
  assertSetting(LOG_LEVELS.includes(text), `one of ${LOG_LEVELS.join(', ')}`);
  return text;
}

function parseSecretKey(text) {
  assertSetting(
    text.length >= MIN_SECRET_KEY_LENGTH,
    `at least ${MIN_SECRET_KEY_LENGTH} characters`,
  );
  return text;
}

function readDkimKey(path) {
  const key = createPrivateKey(readFileSync(path));
  assertSetting(
    key.asymmetricKeyType === 'rsa' &&
      key.asymmetricKeyDetails.modulusLength >= MIN_DKIM_KEY_BITS,
    `an RSA key of at least ${MIN_DKIM_KEY_BITS} bits`,
  );
  return key.export({type: 'pkcs8', format: 'pem'});
}

function createTlsFileReader(optionName) {
  return path => {
    const pem = readFileSync(path, 'utf8');
    createSecureContext({[optionName]: pem});
    return pem;
  };
}

function buildConfig(readSetting) {
  const parseHttpUrl = createUrlParser('https', 'http');
  return {
    databaseUrl: readSetting(
      'DATABASE_URL',
      createUrlParser('postgres', 'postgresql'),
    ),
    databasePoolSize: readSetting('DATABASE_POOL_SIZE', parsePoolSize, '20'),
    secretKey: readSetting('SECRET_KEY', parseSecretKey),
    logLevel: readSetting('LOG_LEVEL', parseLogLevel, 'info'),
    operatorEmail: readSetting('OPERATOR_EMAIL', parseEmailAddress),

    httpHost: readSetting('HTTP_HOST', String, '127.0.0.1'),
    httpPort: readSetting('HTTP_PORT', parsePort, '4000'),
    publicUrl: readSetting('PUBLIC_URL', parseHttpUrl),
    trustedProxies: readSetting('TRUSTED_PROXIES', parseList, ''),
    allowedOrigins: readSetting('ALLOWED_ORIGINS', parseList, ''),

    smtpHost: readSetting('SMTP_HOST', String, '127.0.0.1'),
    smtpPort: readSetting('SMTP_PORT', parsePort, '2525'),
    smtpTlsKey: readSetting('SMTP_TLS_KEY_FILE', createTlsFileReader('key')),
    smtpTlsCertificate: readSetting(
      'SMTP_TLS_CERT_FILE',
      createTlsFileReader('cert'),
    ),
    mailHostname: readSetting('MAIL_HOSTNAME', parseHostname),
    freeDomainZone: readSetting('FREE_DOMAIN_ZONE', parseHostname),
    dkimSelector: readSetting('DKIM_SELECTOR', parseHostname, 'firmpost'),
    dkimPrivateKey: readSetting('DKIM_PRIVATE_KEY_FILE', readDkimKey),

    idleTimeoutMs: readSetting('IDLE_TIMEOUT_SECONDS', parseSeconds, '300'),
    transferTimeoutMs: readSetting(
      'TRANSFER_TIMEOUT_SECONDS',
      parseSeconds,
      '1800',
    ),
    metricsHost: readSetting('METRICS_HOST', String, '127.0.0.1'),
    metricsPort: readSetting('METRICS_PORT', parsePort, '9464'),

    relayUrl: readSetting('RELAY_URL', createUrlParser('smtp', 'smtps')),
    rspamdUrl: readSetting('RSPAMD_URL', parseHttpUrl),
    clamdHost: readSetting('CLAMD_HOST', String),
    clamdPort: readSetting('CLAMD_PORT', parsePort, '3310'),
    dnsServers: readSetting('DNS_SERVERS', parseList, ''),

    rateLimits: {
      signInFailuresPerAddressAndIp: readSetting(
        'RATE_SIGN_IN_FAILURES_PER_ADDRESS_AND_IP',
        parseCount,
        '10',
      ),
      signInFailuresPerAddress: readSetting(
        'RATE_SIGN_IN_FAILURES_PER_ADDRESS',
        parseCount,
        '100',
      ),
      codeMailsPerAddress: readSetting(
        'RATE_CODE_MAILS_PER_ADDRESS',
        parseCount,
        '5',
      ),
      codeMailsPerIp: readSetting('RATE_CODE_MAILS_PER_IP', parseCount, '20'),
      domainRequestsPerAccount: readSetting(
        'RATE_DOMAIN_REQUESTS_PER_ACCOUNT',
        parseCount,
        '120',
      ),
      featureRequestsPerUser: readSetting(
        'RATE_FEATURE_REQUESTS_PER_USER',
        parseCount,
        '10',
      ),
      bookingReadsPerIp: readSetting(
        'RATE_BOOKING_READS_PER_IP',
        parseCount,
        '1000',
      ),
      bookingRequestsPerIp: readSetting(
        'RATE_BOOKING_REQUESTS_PER_IP',
        parseCount,
        '30',
      ),
      dailyRecipients: readSetting('RATE_DAILY_RECIPIENTS', parseCount, '1000'),
      dailyRecipientsOnFreeDomain: readSetting(
        'RATE_DAILY_RECIPIENTS_ON_FREE_DOMAIN',
        parseCount,
        '200',
      ),
    },
  };
}

/** Reads every setting from `environment`. Throws one error that names each missing or invalid one. */
export function loadConfig(environment) {
  const problems = [];

  function readSetting(name, parseText, defaultText) {
    const text = environment[name]?.trim() || defaultText;
    try {
      assertSetting(text !== undefined, 'set');
      return parseText(text);
    } catch (error) {
      problems.push(`  ${name}: ${error.message}`);
      return undefined;
    }
  }

  const config = buildConfig(readSetting);
  if (problems.length > 0) {
    throw new StartupError(
      `Invalid settings (see .env.example):\n${problems.join('\n')}`,
    );
  }
  return config;
}
