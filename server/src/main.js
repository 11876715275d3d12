import {createClamdScanner} from './adapters/clamd.js';
import {createDnsResolver} from './adapters/dnsResolver.js';
import {PUBLIC_IMAP_POLICY} from './adapters/imapPolicy.js';
import {createSenderAuthenticator} from './adapters/mailauth.js';
import {createRspamdScanner} from './adapters/rspamd.js';
import {createSmtpRelay} from './adapters/smtpRelay.js';
import {loadConfig} from './config.js';
import {createServer} from './createServer.js';
import {openDatabase} from './db/openDatabase.js';
import {createLogger} from './logger.js';
import {runProcess} from './runProcess.js';

runProcess(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const {db, pool} = await openDatabase(config, logger);
  const dnsResolver = createDnsResolver(config);
  const server = await createServer({
    config,
    logger,
    db,
    pool,
    clock: {getCurrentTime: () => new Date()},
    dnsResolver,
    imapPolicy: PUBLIC_IMAP_POLICY,
    mailTransport: createSmtpRelay(config),
    senderAuthenticator: createSenderAuthenticator({
      config,
      dnsResolver,
      logger,
    }),
    spamScanner: createRspamdScanner(config),
    virusScanner: createClamdScanner(config),
  });
  logger.info(await server.start(), 'Server started');

  return async () => {
    await server.stop();
    await db.destroy();
    logger.info('Server stopped');
  };
});
