import {randomUUID} from 'node:crypto';
import {simpleParser} from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import {createDeliveryReport} from '../fakes/server/deliveryReport.js';

const DEFAULT_SENDER = 'Jonas Weber <jonas@weberhaus.example>';
const CODE_LINE_PATTERN = /^(\d{6}|[A-Z2-7]{10})$/m;

async function parseExternalMessage(message) {
  const mail = await simpleParser(message.raw);
  return {
    ...message,
    messageId: mail.messageId,
    references: [mail.references ?? []].flat(),
    date: mail.date,
    from: mail.from.value[0],
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    code: mail.text?.match(CODE_LINE_PATTERN)?.[1] ?? null,
    attachments: mail.attachments.map(
      ({filename, contentType, cid, content}) => ({
        filename,
        contentType,
        cid,
        content,
      }),
    ),
  };
}

const parseResults = new WeakMap();

function getParsedMessage(message) {
  if (!parseResults.has(message)) {
    parseResults.set(message, parseExternalMessage(message));
  }
  return parseResults.get(message);
}

/** Acts as the mail system outside Firmpost. Each method waits for the jobs that are due. */
export function createExternalMail({
  apiUrl,
  clock,
  sink,
  spamScanner,
  deliverInbound,
  isHostedAddress,
  waitForJobs,
}) {
  /** Delivers `{sender, recipients, raw}` over SMTP. Throws the reply if a recipient is rejected. */
  async function sendRawMessage(message) {
    const rejection = (await deliverInbound(message)).find(
      result => result.status !== 'accepted',
    );
    if (rejection) {
      throw new Error(rejection.diagnostic);
    }
    await waitForJobs();
  }

  /** Takes nodemailer's message options, and the `spamScore` that the fake scanner should give. */
  async function sendMessage({spamScore, ...mailOptions}) {
    const messageId =
      mailOptions.messageId ?? `<${randomUUID()}@external.example>`;
    const mime = new MailComposer({
      from: DEFAULT_SENDER,
      date: clock.getCurrentTime(),
      ...mailOptions,
      messageId,
      disableFileAccess: true,
      disableUrlAccess: true,
    }).compile();
    if (spamScore !== undefined) {
      spamScanner.setScore(messageId, spamScore);
    }
    const {from, to} = mime.getEnvelope();
    const isHosted = await Promise.all(to.map(isHostedAddress));
    const hosted = to.filter((address, index) => isHosted[index]);
    await sendRawMessage({
      sender: from,
      // With no hosted recipient, the server's rejection is what the caller should see.
      recipients: hosted.length > 0 ? hosted : to,
      raw: await mime.build(),
    });
    return {messageId};
  }

  return {
    sendRawMessage,
    sendMessage,

    /** The mail that reached `recipient`, or anyone outside, newest first. */
    async listMessages(recipient) {
      await waitForJobs();
      const messages = sink.messages.filter(
        message => !recipient || message.recipients.includes(recipient),
      );
      return Promise.all(messages.map(getParsedMessage));
    },

    /** Loads a tracked message's pixel, as a mail client does when it shows pictures. */
    async loadPixel({html}) {
      const url = html.match(/src="([^"]+\/receipts\/[^"]+)"/)?.[1];
      if (!url) {
        throw new Error('This message has no read receipt');
      }
      // Only the path is used, so that no mail can make this request leave the machine.
      const response = await fetch(apiUrl + new URL(url).pathname);
      await response.arrayBuffer();
      return response;
    },

    sendReply(original, {text, ...mailOptions}) {
      const quotedText = original.text.trimEnd().replace(/^/gm, '> ');
      return sendMessage({
        from: original.recipients[0],
        to: original.from,
        subject: original.subject.replace(/^(Re: )?/, 'Re: '),
        inReplyTo: original.messageId,
        references: [...original.references, original.messageId],
        text: `${text}\n\nOn ${original.date.toDateString()}, ${original.from.name} wrote:\n${quotedText}\n`,
        ...mailOptions,
      });
    },

    sendDeliveryReport: (original, report) =>
      sendRawMessage(
        createDeliveryReport(original, {
          recipient: original.recipients[0],
          ...report,
        }),
      ),
  };
}
