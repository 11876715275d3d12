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

/** Starts an SMTP server whose `messages` are `{recipient, raw, acceptedAt}`, oldest first. */
export async function startRecordingServer() {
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
    }),
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  after(() => new Promise(resolve => server.close(resolve)));
  return {port: listener.address().port, messages};
}
