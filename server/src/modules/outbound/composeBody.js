import {MAX_ATTACHMENT_TOTAL_BYTES} from '@firmpost/common/limits/mail';
import {
  convertHtmlToText,
  escapeHtml,
  linkifyText,
} from '../../html/textConversion.js';
import {removePixels} from '../../html/trackingPixel.js';
import {getParticipant} from '../../mime/addresses.js';
import {
  listMessageAttachments,
  sumAttachmentSizes,
} from '../attachments/index.js';
import {renderProposal} from '../proposals/index.js';
import {renderSignature} from '../signatures/index.js';

/** The sender's time zone is unknown here, so the zone is named. */
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
  timeZoneName: 'short',
});

/** A quoted message's style sheet would also restyle the text above it. */
const SANITIZER_OPTIONS = {
  allowRemoteImages: true,
  allowStyleSheets: false,
  markQuotes: false,
};

const QUOTE_STYLE =
  'margin:0 0 0 0.8ex;padding-left:1ex;border-left:2px solid #C5CDDB';

async function toSafeHtml({htmlSanitizer}, {html, text}) {
  const sanitized =
    html && (await htmlSanitizer.sanitizeHtml(html, SANITIZER_OPTIONS));
  return sanitized
    ? removePixels(sanitized.html)
    : linkifyText((text ?? convertHtmlToText(html)).trimEnd()).replaceAll(
        '\n',
        '<br>',
      );
}

function formatAddresses(message, addresses) {
  return addresses
    .map(address => getParticipant(message, address))
    .map(({address, name}) => (name ? `${name} <${address}>` : address))
    .join(', ');
}

function renderSource(source, sourceHtml) {
  const sender = formatAddresses(source, [source.fromAddress]);
  const date = DATE_FORMAT.format(source.sentAt ?? source.receivedAt);
  if (source.relation === 'reply') {
    return `<br><div>On ${date}, ${escapeHtml(sender)} wrote:</div><blockquote type="cite" style="${QUOTE_STYLE}">${sourceHtml}</blockquote>`;
  }
  const headers = {
    From: sender,
    Date: date,
    Subject: source.subject,
    To: formatAddresses(source, source.to),
    Cc: formatAddresses(source, source.cc),
  };
  const headerLines = Object.entries(headers)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${escapeHtml(value)}`);
  return `<br><div>---------- Forwarded message ----------<br>${headerLines.join('<br>')}</div><br><div>${sourceHtml}</div>`;
}

/** The source's clean inline images, or none if they would exceed the attachment limit. */
async function listQuotedImages(db, {mailboxId, source, attachments}) {
  const sourceAttachments = source
    ? await listMessageAttachments(db, mailboxId, [source.id])
    : [];
  const images = sourceAttachments.filter(
    ({id, isInline, scanStatus}) =>
      isInline &&
      scanStatus === 'clean' &&
      !attachments.some(attachment => attachment.id === id),
  );
  return sumAttachmentSizes([...attachments, ...images]) <=
    MAX_ATTACHMENT_TOTAL_BYTES
    ? images
    : [];
}

/** Joins what was typed, the proposed times, the signature, and the quoted or forwarded source into `{html, text, inlineImages}`. */
export async function composeBody(context, draft) {
  // The editor shows paragraphs and lists without the margins that mail clients give them.
  const typedHtml = await toSafeHtml(context, {
    html: draft.bodyHtml.replace(/<(p|ul|ol)>/g, '<$1 style="margin:0">'),
  });
  const proposalHtml = await renderProposal(context, draft);
  const signature = draft.signature
    ? await renderSignature(context, draft.mailboxId, draft.signature)
    : {html: '', images: []};
  const sourceHtml = draft.source
    ? renderSource(draft.source, await toSafeHtml(context, draft.source))
    : '';
  const html = `<div dir="auto">${typedHtml}</div>${proposalHtml}${signature.html}${sourceHtml}`;

  // The history can hold an earlier copy of the signature's photo.
  const images = [
    ...(await listQuotedImages(context.db, draft)),
    ...signature.images,
  ];
  const imagesByContentId = new Map(
    images.map(image => [image.contentId, image]),
  );
  return {
    html,
    text: convertHtmlToText(html, {includeLinkUrls: true}),
    inlineImages: [...imagesByContentId.values()],
  };
}
