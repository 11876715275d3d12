import {isEmailAddress} from '@firmpost/common/schemas/fields';
import libmime from 'libmime';

const SYSTEM_SENDER_PATTERN =
  /^(mailer-daemon@|postmaster@|listserv@|majordomo@|owner-|bounces?[-+@]|(no|do[-_.]?not)[-_.]?reply)|-(request|owner|bounces)[+@]/;

/** RFC 2369 and RFC 2919, and the headers that older lists and Exchange use. */
function hasSuppressingHeader(raw) {
  const [headerText] = raw.toString('latin1').split(/\r?\n\r?\n/, 1);
  const headers = libmime.decodeHeaders(headerText);
  return (
    Object.keys(headers).some(name => name.startsWith('list-')) ||
    /\b(bulk|list|junk)\b/i.test(headers.precedence) ||
    /\b(all|oof|autoreply)\b/i.test(headers['x-auto-response-suppress'])
  );
}

/** RFC 3834 section 2: only mail that a person addressed to `address` itself is answered. */
export function allowsAutomaticReply(
  {raw, isAutomatic, fromAddress, to, cc, bcc},
  {address, returnPath},
) {
  const namedAddresses = [...to, ...cc, ...bcc].map(recipient =>
    recipient.replace(/\+[^@]*@/, '@'),
  );
  return (
    !isAutomatic &&
    isEmailAddress(returnPath) &&
    ![returnPath, fromAddress].some(sender =>
      SYSTEM_SENDER_PATTERN.test(sender),
    ) &&
    namedAddresses.includes(address) &&
    !hasSuppressingHeader(raw)
  );
}
