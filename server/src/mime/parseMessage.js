import {createHash} from 'node:crypto';
import {
  MAX_EMAIL_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
} from '@firmpost/common/limits/accounts';
import {MAX_SUBJECT_LENGTH} from '@firmpost/common/limits/mail';
import {simpleParser} from 'mailparser';
import {detectExtension} from 'nodemailer/lib/mime-funcs';
import {createInlineImageMatcher} from '../html/inlineImages.js';
import {convertHtmlToText} from '../html/textConversion.js';
import {cleanLine, cleanText} from '../text/cleanText.js';
import {normalizeFileName, normalizeMimeType} from './fileMetadata.js';
import {extractMessageIds, trimReferenceIds} from './messageIds.js';
import {isReportPart, parseDeliveryReport} from './parseDeliveryReport.js';

/** A phone cannot lay out more. A longer body is cut, and the source is attached. */
const MAX_TEXT_LENGTH = 1_000_000;
const MAX_HTML_LENGTH = 5_000_000;
/** For each header. Bounds the size of a list row. */
const MAX_HEADER_ADDRESS_COUNT = 200;

const PARSER_OPTIONS = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipTextLinks: true,
  skipImageLinks: true,
  keepCidLinks: true,
  keepDeliveryStatus: true,
  ignoreEmbedded: true,
  checksumAlgo: false,
};

/** What `skipTextToHtml` leaves in place of a text part that sits between HTML parts. */
const SKIPPED_TEXT_PART_PATTERN = /^<br\/>\n|<br\/>\n(<br\/>\n|$)/;

const UNPARSEABLE_NOTICE =
  'This message couldn’t be displayed. The original is attached.';

async function parseHeadersOnly(raw) {
  const header = raw.subarray(0, Math.max(raw.indexOf('\r\n\r\n'), 0));
  const mail = await simpleParser(header, PARSER_OPTIONS).catch(() => ({}));
  return {
    headers: new Map(),
    ...mail,
    text: UNPARSEABLE_NOTICE,
    html: false,
    attachments: [],
    isUnparseable: true,
  };
}

/** mailparser reports no error when it finds no parts in a multipart, or takes a body for headers. */
function hasLostContent({headers, text, html, attachments}, raw) {
  const {value: mime, params} = headers.get('content-type') ?? {};
  if (/^multipart\//i.test(mime)) {
    return !raw.includes(`--${params.boundary}`);
  }
  const hasBody = text?.trim() || html || attachments.length > 0;
  return !hasBody && !headers.has('from') && !headers.has('subject');
}

async function parseMime(raw) {
  try {
    const mail = await simpleParser(raw, PARSER_OPTIONS);
    if (hasLostContent(mail, raw)) {
      return await parseHeadersOnly(raw);
    }
    const hasSkippedTextPart =
      mail.text && SKIPPED_TEXT_PART_PATTERN.test(mail.html);
    return hasSkippedTextPart
      ? await simpleParser(raw, {...PARSER_OPTIONS, skipTextToHtml: false})
      : mail;
  } catch {
    return parseHeadersOnly(raw);
  }
}

function listParticipants(headerValues = []) {
  return [headerValues]
    .flat()
    .flatMap(header => header.value)
    .flatMap(entry => entry.group ?? entry)
    .filter(entry => entry.address)
    .slice(0, MAX_HEADER_ADDRESS_COUNT)
    .map(({address, name = ''}) => ({
      address: cleanLine(address.toLowerCase(), MAX_EMAIL_ADDRESS_LENGTH),
      name: cleanLine(name, MAX_NAME_LENGTH),
    }));
}

function readAddressFields(mail) {
  const lists = [mail.from, mail.to, mail.cc, mail.bcc, mail.replyTo].map(
    header => listParticipants(header),
  );
  const [[fromAddress = ''], to, cc, bcc, replyTo] = lists.map(list =>
    list.map(({address}) => address),
  );
  // Reversed, so that the name in From wins.
  const namedParticipants = lists
    .flat()
    .filter(({name}) => name)
    .reverse();
  return {
    fromAddress,
    to,
    cc,
    bcc,
    replyTo,
    displayNames: Object.fromEntries(
      namedParticipants.map(({address, name}) => [address, name]),
    ),
  };
}

function toAttachment({filename, contentType, cid, content}) {
  const mime = normalizeMimeType(contentType);
  const defaultName =
    mime === 'message/rfc822'
      ? 'message.eml'
      : `attachment.${detectExtension(mime)}`;
  return {
    name: normalizeFileName(filename ?? defaultName),
    mime,
    contentId: cid ? cleanLine(cid) : null,
    content,
  };
}

function readBody(mail, raw) {
  const html =
    mail.html && mail.html.length <= MAX_HTML_LENGTH
      ? cleanText(mail.html)
      : null;
  const text = mail.text?.trim()
    ? mail.text
    : convertHtmlToText((mail.html || '').slice(0, MAX_TEXT_LENGTH));
  const parts = mail.attachments.filter(part => !isReportPart(part));
  const isCut = !html && (mail.html || text.length > MAX_TEXT_LENGTH);
  if (isCut || mail.isUnparseable || mail.headers.size === 0) {
    parts.push({
      filename: 'original.eml',
      contentType: 'message/rfc822',
      content: raw,
    });
  }
  const isInlineImage = createInlineImageMatcher(
    parts.length > 0 && html ? html : '',
  );
  const attachments = parts
    .map(toAttachment)
    .map(attachment => ({...attachment, isInline: isInlineImage(attachment)}));
  return {html, text: cleanText(text, MAX_TEXT_LENGTH), attachments};
}

/** RFC 3834 section 5, and the headers that older responders use instead. */
function hasAutomaticHeader({headers}) {
  return (
    !/^no\b/i.test(headers.get('auto-submitted') ?? 'no') ||
    /^auto_reply$/i.test(headers.get('precedence')) ||
    headers.has('x-autoreply') ||
    headers.has('x-autorespond') ||
    /^multipart\/report$/i.test(headers.get('content-type')?.value) ||
    /^(auto(matic)?[ -]?reply|out of office) ?:/i.test(headers.get('subject'))
  );
}

/** Parses any bytes into the fields that `storeMessages` takes. Never rejects because of its input. */
export async function parseMessage(raw) {
  const mail = await parseMime(raw);
  const {deliveryReport, reportedMessageId} = parseDeliveryReport(mail);
  return {
    raw,
    rawSha256: createHash('sha256').update(raw).digest('hex'),
    ...readAddressFields(mail),
    ...readBody(mail, raw),
    subject: cleanLine(mail.subject ?? '', MAX_SUBJECT_LENGTH),
    date: mail.date?.getTime() > 0 ? mail.date : null,
    internetMessageId: extractMessageIds(mail.messageId ?? '')[0] ?? null,
    referenceIds: trimReferenceIds([
      ...extractMessageIds(`${mail.references} ${mail.inReplyTo}`),
      reportedMessageId,
    ]),
    isAutomatic: hasAutomaticHeader(mail) || deliveryReport.length > 0,
    deliveryReport,
    reportedMessageId,
  };
}
