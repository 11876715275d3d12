import {
  composeSignedMessage,
  getZoneSigningKey,
} from '../../mime/composeSignedMessage.js';
import {renderView} from '../../views.js';

function renderText({heading, paragraphs, code, button, footnote}) {
  return [
    heading,
    ...paragraphs,
    code,
    button && `${button.label}:\n${button.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Mails `content`, which is `{subject, heading, paragraphs, code?, button?: {label, url}, footnote?}`.
 * Call it from a job: it throws when the relay delays the mail, so that the job is retried.
 */
export async function sendSystemMail(
  {config, clock, logger, mailTransport},
  recipient,
  content,
) {
  const sender = `no-reply@${config.freeDomainZone}`;
  const raw = await composeSignedMessage(
    {
      from: {name: 'Firmpost', address: sender},
      to: {address: recipient},
      date: clock.getCurrentTime(),
      subject: content.subject,
      text: renderText(content),
      html: renderView('mail/system', content),
      headers: {'Auto-Submitted': 'auto-generated'},
    },
    getZoneSigningKey(config),
  );

  const [{status, diagnostic}] = await mailTransport.sendMessage({
    sender,
    recipients: [recipient],
    raw,
  });
  if (status === 'delayed') {
    throw new Error(`The relay delayed a system mail: ${diagnostic}`);
  }
  if (status === 'failed') {
    logger.warn('The relay rejected a system mail');
  }
}
