import {MAX_RECIPIENT_COUNT} from '@firmpost/common/limits/mail';
import {cleanText} from '../text/cleanText.js';
import {extractMessageIds} from './messageIds.js';

const STATUS_PART_PATTERN = /^message\/(global-)?delivery-status$/;
const ORIGINAL_PART_PATTERN =
  /^(message\/(rfc822|global|global-headers)|text\/rfc822-headers)$/;
/** Holds the fields for the maximum number of recipients, or any real header section. */
const MAX_PART_LENGTH = 200_000;

function readPart({attachments}, typePattern) {
  const part = attachments.find(attachment =>
    typePattern.test(attachment.contentType),
  );
  return (
    part &&
    cleanText(part.content.toString('utf8', 0, MAX_PART_LENGTH)).replaceAll(
      '\r',
      '',
    )
  );
}

function readField(text, name) {
  return (
    text
      .replace(/\n[ \t]+/g, ' ')
      .match(new RegExp(`^${name}:(.*)`, 'im'))?.[1]
      .trim() ?? ''
  );
}

function readAddressField(text, name) {
  return readField(text, name)
    .split(';')
    .at(-1)
    .replace(/[<>\s]/g, '')
    .toLowerCase();
}

/** The per-recipient fields of RFC 3464 section 2.3. */
function parseStatusPart(text) {
  return text
    .split(/\n\n+/, MAX_RECIPIENT_COUNT + 1)
    .map(block => ({
      recipient: readAddressField(block, 'Final-Recipient'),
      originalRecipient: readAddressField(block, 'Original-Recipient') || null,
      action: readField(block, 'Action').toLowerCase().split(' ')[0],
      status: extractStatusCode(readField(block, 'Status')),
    }))
    .filter(entry => entry.recipient && entry.action);
}

/** Exim sends no status part, and names the recipients in a header instead. */
function parseFailedRecipientsHeader({headers}, text) {
  const addresses = cleanText(String(headers.get('x-failed-recipients') ?? ''))
    .toLowerCase()
    .split(/[\s,]+/, MAX_RECIPIENT_COUNT);
  return addresses.filter(Boolean).map(recipient => ({
    recipient,
    originalRecipient: null,
    action: 'failed',
    status: extractStatusCode(text),
  }));
}

/** The first enhanced status code (RFC 3463) in `text` that is not part of an IP address, or `null`. */
export function extractStatusCode(text) {
  return text.match(/(?<![\d.])[245]\.\d\.\d{1,3}(?!\.?\d)/)?.[0] ?? null;
}

export function isReportPart({contentType}) {
  return (
    STATUS_PART_PATTERN.test(contentType) ||
    contentType === 'text/rfc822-headers'
  );
}

/**
 * Reads a bounce or delay notice from mailparser's result. `deliveryReport` is empty for other mail,
 * and `reportedMessageId` is the Message-ID of the mail that it is about.
 */
export function parseDeliveryReport(mail) {
  const text = (mail.text ?? '').slice(0, MAX_PART_LENGTH);
  const statusPart = readPart(mail, STATUS_PART_PATTERN);
  const deliveryReport = statusPart
    ? parseStatusPart(statusPart)
    : parseFailedRecipientsHeader(mail, text);
  if (deliveryReport.length === 0) {
    return {deliveryReport, reportedMessageId: null};
  }
  const originalMessageId = readField(
    readPart(mail, ORIGINAL_PART_PATTERN) ?? text,
    'Message-ID',
  );
  return {
    deliveryReport,
    reportedMessageId:
      extractMessageIds(`${originalMessageId} ${mail.inReplyTo}`)[0] ?? null,
  };
}
