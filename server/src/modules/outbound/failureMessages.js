export const EXPIRED_MESSAGE =
  'We kept trying, but their mail server couldn’t be reached.';
export const SENDER_UNAVAILABLE_MESSAGE =
  'The address that this was written from can no longer send mail.';

const UNKNOWN_ADDRESS_PATTERN = /^\d\.1\.[0136]$/;

/** By the subject and detail of an enhanced status code (RFC 3463 section 3). */
const MESSAGES_BY_STATUS = [
  [UNKNOWN_ADDRESS_PATTERN, 'This address doesn’t exist. Check it for typos.'],
  [
    /^\d\.(1\.2|1\.10|4\.4)$/,
    'The part after the @ doesn’t receive mail. Check it for typos.',
  ],
  [/^\d\.2\.1$/, 'Their mailbox is no longer in use.'],
  [/^\d\.2\.2$/, 'Their mailbox is full.'],
  [/^\d\.(2\.3|3\.4)$/, 'The message is too large for their mail server.'],
  [/^\d\.4\./, EXPIRED_MESSAGE],
  [/^\d\.7\./, 'The message was blocked by a spam or security rule.'],
];

/** The user's text for an enhanced status code, which may be `null`. */
function describeFailure(statusCode) {
  return (
    MESSAGES_BY_STATUS.find(([pattern]) => pattern.test(statusCode))?.[1] ??
    'The mail server didn’t accept the message.'
  );
}

export function createFailureResult(address, statusCode) {
  return {
    address,
    status: 'failed',
    failureMessage: describeFailure(statusCode),
    isUnknownAddress: UNKNOWN_ADDRESS_PATTERN.test(statusCode),
  };
}
