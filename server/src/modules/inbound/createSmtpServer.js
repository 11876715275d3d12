import {once} from 'node:events';
import {domainToASCII} from 'node:url';
import {
  MAX_INBOUND_MESSAGE_BYTES,
  MAX_RECIPIENT_COUNT,
} from '@firmpost/common/limits/mail';
import {SECOND_MS} from '@firmpost/common/units';
import {SMTPServer} from 'smtp-server';
import {splitAddress} from '../../mime/addresses.js';
import {createDataReader} from './createDataReader.js';
import {createMailboxDeliverer} from './createMailboxDeliverer.js';
import {acceptRecipient, receiveMessage} from './receiveMessage.js';
import {SmtpError} from './SmtpError.js';

/** After this, open connections get 421 and their senders retry. */
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_CONNECTION_COUNT = 500;

/** smtp-server decodes punycode, and domains are stored encoded. */
function encodeAddressDomain(address) {
  const {localPart, domainName} = splitAddress(address);
  return `${localPart}@${domainToASCII(domainName)}`;
}

/** Adapts an async handler to smtp-server. Any unexpected error gets 451, so the sender retries. */
function toCallbackHandler(logger, handleCommand) {
  return (argument, session, callback) => {
    handleCommand(argument, session).then(
      () => callback(),
      error => {
        if (error instanceof SmtpError) {
          logger.info({responseCode: error.responseCode}, error.message);
          callback(error);
        } else {
          logger.error({err: error}, 'SMTP command failed');
          callback(
            new SmtpError(451, '4.3.0 Temporary failure, try again later'),
          );
        }
      },
    );
  };
}

function measureHandler(histogram, handleCommand) {
  return async (argument, session) => {
    const stopTimer = histogram.startTimer();
    try {
      await handleCommand(argument, session);
      stopTimer({code: 250});
    } catch (error) {
      stopTimer({code: error.responseCode ?? 451});
      throw error;
    }
  };
}

export function createSmtpServer(context) {
  const {config, logger, metrics} = context;
  const readData = createDataReader();
  const deliverToMailbox = createMailboxDeliverer(context);
  const recipientsByCommand = new WeakMap();

  async function handleRecipient(command) {
    recipientsByCommand.set(
      command,
      await acceptRecipient(context, encodeAddressDomain(command.address)),
    );
  }

  function handleData(stream, {envelope, remoteAddress, hostNameAppearsAs}) {
    return readData(stream, raw =>
      receiveMessage(context, deliverToMailbox, raw, {
        ip: remoteAddress,
        helo: hostNameAppearsAs,
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(command =>
          recipientsByCommand.get(command),
        ),
      }),
    );
  }

  /** A client that trickles bytes is never idle. An interrupted sender retries. */
  function limitLifetime(socket) {
    const timer = setTimeout(
      () => socket.destroy(),
      config.transferTimeoutMs,
    ).unref();
    socket.on('close', () => clearTimeout(timer));
  }

  const server = new SMTPServer({
    name: config.mailHostname,
    key: config.smtpTlsKey,
    cert: config.smtpTlsCertificate,
    minVersion: 'TLSv1.2',
    disabledCommands: ['AUTH', 'WIZ', 'SHELL', 'KILL'],
    size: MAX_INBOUND_MESSAGE_BYTES,
    maxRecipients: MAX_RECIPIENT_COUNT,
    maxClients: MAX_CONNECTION_COUNT,
    socketTimeout: config.idleTimeoutMs,
    closeTimeout: SHUTDOWN_TIMEOUT_MS,
    greetingDelay: 0,
    disableReverseLookup: true,
    onRcptTo: toCallbackHandler(logger, handleRecipient),
    onData: toCallbackHandler(
      logger,
      measureHandler(metrics.inboundMessages, handleData),
    ),
  });
  server.on('error', error =>
    logger.info({code: error.code}, 'SMTP connection failed'),
  );

  return {
    /** Resolves to the port. */
    async start() {
      const listener = server.listen(config.smtpPort, config.smtpHost);
      listener.on('connection', limitLifetime);
      await once(listener, 'listening');
      return listener.address().port;
    },

    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
