import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after} from 'node:test';
import {callbackify} from 'node:util';
import {createTransport} from 'nodemailer';
import {SMTPServer} from 'smtp-server';

/** Sends one nodemailer `message` to `port` on loopback, and rejects unless it gets 250. */
export function submitMessage(port, message) {
  return createTransport({host: '127.0.0.1', port, ignoreTLS: true}).sendMail({
    from: 'jonas@weber.example',
    ...message,
  });
}

/**
 * Starts an SMTP server whose `messages` are `{recipient, raw, acceptedAt}`, oldest first. It awaits
 * `handleMessage` with each before it answers 250.
 */
export async function startRecordingServer(handleMessage = () => {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData: callbackify(async (stream, {envelope}) => {
      const recipient = envelope.rcptTo[0].address;
      messages.push({
        recipient,
        raw: await text(stream),
        acceptedAt: Date.now(),
      });
      await handleMessage(messages.at(-1));
    }),
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  after(() => new Promise(resolve => server.close(resolve)));
  return {port: listener.address().port, messages};
}
