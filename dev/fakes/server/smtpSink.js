import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {callbackify} from 'node:util';
import {SMTPServer} from 'smtp-server';
import {createDeliveryReport} from './deliveryReport.js';

const MAX_STORED_MESSAGE_COUNT = 1000;

const REJECTION_TEXTS = {
  451: '4.3.0 Try again later',
  550: '5.1.1 User unknown',
  552: '5.2.2 Mailbox full',
  554: '5.7.1 Message rejected',
};

function createRejection(responseCode) {
  return Object.assign(new Error(REJECTION_TEXTS[responseCode] ?? 'Rejected'), {
    responseCode,
  });
}

async function relayToHostedRecipients(message, deliverInbound) {
  const results = await deliverInbound(message);
  if (results.some(result => result.status === 'delayed')) {
    throw createRejection(451);
  }
  for (const {address} of results.filter(
    result => result.status === 'failed',
  )) {
    await deliverInbound(createDeliveryReport(message, {recipient: address}));
  }
}

/**
 * Starts a fake relay on loopback. It keeps mail for external recipients in `messages`, newest first,
 * and passes the rest along the route given to `setInboundRoute`, bouncing what that rejects.
 */
export async function startSmtpSink() {
  const messages = [];
  const responseCodesByAddress = new Map();
  let setInboundRoute;
  const inboundRoute = new Promise(resolve => {
    setInboundRoute = resolve;
  });

  async function acceptMessage(stream, {envelope}) {
    const message = {
      sender: envelope.mailFrom.address,
      raw: await buffer(stream),
    };
    const {isHostedAddress, deliverInbound} = await inboundRoute;
    const hosted = [];
    const external = [];
    for (const {address} of envelope.rcptTo) {
      const recipients = (await isHostedAddress(address)) ? hosted : external;
      recipients.push(address);
    }
    if (hosted.length > 0) {
      await relayToHostedRecipients(
        {...message, recipients: hosted},
        deliverInbound,
      );
    }
    if (external.length > 0) {
      messages.unshift({...message, id: randomUUID(), recipients: external});
      messages.splice(MAX_STORED_MESSAGE_COUNT);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onRcptTo({address}, session, callback) {
      const responseCode = responseCodesByAddress.get(address);
      callback(responseCode && createRejection(responseCode));
    },
    onData: callbackify(acceptMessage),
  });
  // A client that disconnects in mid-message is no fault of the sink.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    messages,
    setInboundRoute,
    rejectAddress: (address, responseCode = 550) =>
      responseCodesByAddress.set(address, responseCode),
    acceptAddress: address => responseCodesByAddress.delete(address),
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
