import {DAY_MS, MINUTE_MS} from '../units.js';

/** Length is the only rule: composition rules make passwords more predictable. */
export const MIN_PASSWORD_LENGTH = 10;

/** Fits any passphrase and bounds the input to the hash function. */
export const MAX_PASSWORD_LENGTH = 256;

/** Business, display and device names. Keeps an encoded From header within one line limit. */
export const MAX_NAME_LENGTH = 100;

/** RFC 5321 section 4.5.3.1.3, less the angle brackets. */
export const MAX_EMAIL_ADDRESS_LENGTH = 254;

/** RFC 5321 section 4.5.3.1.1. */
export const MAX_LOCAL_PART_LENGTH = 64;

/** RFC 1035 section 2.3.4. */
export const MAX_DOMAIN_LABEL_LENGTH = 63;

/** As many as fit one phone screen. */
export const MAX_DOMAIN_ALTERNATIVE_COUNT = 10;

/** Digits. It is useless without the unguessable `signupId`, so it can be short. */
export const SIGNUP_CODE_LENGTH = 6;

/** Base32 characters. It alone grants a session, so it carries 50 bits. */
export const SIGN_IN_CODE_LENGTH = 10;

/** Allows for slow mail delivery, yet a code left in an inbox is soon worthless. */
export const CODE_LIFETIME_MS = 15 * MINUTE_MS;

/** Allows for typing errors, and gives a guess at six digits odds of 1 in 200,000. */
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Digits, as authenticator apps show. */
export const TOTP_CODE_LENGTH = 6;

/** Gives someone who has the password odds of about 1 in 1,400 a day. */
export const MAX_HOURLY_TOTP_FAILURE_COUNT = 10;

/** Enough for years of lost phones, and few enough to write down. */
export const RECOVERY_CODE_COUNT = 10;

/** The access token is stored outside the keychain, so a leaked copy must expire soon. */
export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** Counted from the last refresh, so only an abandoned device is signed out. */
export const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;

/** RFC 1035 allows 253, less room for the DKIM record's `<selector>._domainkey.` prefix. */
export const MAX_DOMAIN_NAME_LENGTH = 180;

/** Each connected domain costs a key pair and recurring DNS queries. */
export const MAX_DOMAIN_COUNT = 10;

/** The team is listed on one screen, and every mailbox adds to the account's sending quota. */
export const MAX_MAILBOX_COUNT = 100;

/** Leaves two days for retries within the promise to purge in 30. */
export const DELETION_GRACE_DAY_COUNT = 28;

/** About two pages. */
export const MAX_FEATURE_REQUEST_LENGTH = 5000;
