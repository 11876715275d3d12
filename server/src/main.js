import {createClamdScanner} from './adapters/clamd.js';
import {createDnsResolver} from './adapters/dnsResolver.js';
import {PUBLIC_IMAP_POLICY} from './adapters/imapPolicy.js';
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
  const server = await createServer({
    config,
    logger,
    db,
    pool,
    clock: {getCurrentTime: () => new Date()},
    dnsResolver: createDnsResolver(config),
    imapPolicy: PUBLIC_IMAP_POLICY,
    mailTransport: createSmtpRelay(config),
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
