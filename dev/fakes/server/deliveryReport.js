import {randomUUID} from 'node:crypto';

/** Builds the RFC 3464 report that a relay returns when it cannot deliver `raw` to `recipient`. */
export function createDeliveryReport(
  {sender, raw},
  {recipient, action = 'failed', status = '5.1.1'},
) {
  const boundary = randomUUID();
  const isFailure = action === 'failed';
  const lines = [
    'From: Mail Delivery System <mailer-daemon@relay.example>',
    `To: ${sender}`,
    `Subject: ${isFailure ? 'Undelivered Mail Returned to Sender' : 'Delayed Mail (still being retried)'}`,
    `Message-ID: <${randomUUID()}@relay.example>`,
    'Auto-Submitted: auto-replied',
    `Content-Type: multipart/report; report-type=delivery-status; boundary="${boundary}"`,
    '',
    `--${boundary}`,
    'Content-Type: text/plain',
    '',
    `Your message to ${recipient} ${isFailure ? 'could not be delivered' : 'has been delayed'}.`,
    `--${boundary}`,
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; relay.example',
    '',
    `Final-Recipient: rfc822; ${recipient}`,
    `Action: ${action}`,
    `Status: ${status}`,
    `--${boundary}`,
    'Content-Type: text/rfc822-headers',
    '',
    raw.toString('latin1', 0, raw.indexOf('\r\n\r\n')),
    `--${boundary}--`,
    '',
  ];
  return {
    sender: '',
    recipients: [sender],
    raw: Buffer.from(lines.join('\r\n'), 'latin1'),
  };
}
