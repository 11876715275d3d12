import {createSenderAuthenticator} from '../../server/src/adapters/mailauth.js';
import {createSmtpRelay} from '../../server/src/adapters/smtpRelay.js';
import {loadConfig} from '../../server/src/config.js';
import {createServer} from '../../server/src/createServer.js';
import {openDatabase} from '../../server/src/db/openDatabase.js';
import {createLogger} from '../../server/src/logger.js';
import {splitAddress} from '../../server/src/mime/addresses.js';
import {isHostedDomain} from '../../server/src/modules/domains/index.js';
import {createFakeClock} from '../fakes/server/clock.js';
import {
  createFakeDnsResolver,
  publishZoneRecords,
} from '../fakes/server/dnsResolver.js';
import {startSmtpSink} from '../fakes/server/smtpSink.js';
import {createFakeSpamScanner} from '../fakes/server/spamScanner.js';
import {createFakeVirusScanner} from '../fakes/server/virusScanner.js';
import {createExternalMail} from './externalMail.js';
import {advanceJobs, waitForDueJobs} from './jobQueue.js';
import {getDevSettings} from './settings.js';

const LOOPBACK = '127.0.0.1';

function createDevAdapters(config, logger) {
  const dnsResolver = createFakeDnsResolver();
  publishZoneRecords(dnsResolver, config);
  return {
    dnsResolver,
    clock: createFakeClock(),
    imapPolicy: {isAddressAllowed: address => address === LOOPBACK},
    mailTransport: createSmtpRelay(config),
    senderAuthenticator: createSenderAuthenticator({
      config,
      dnsResolver,
      logger,
    }),
    spamScanner: createFakeSpamScanner(),
    virusScanner: createFakeVirusScanner(),
  };
}

/**
 * Starts the real server on loopback with fake adapters. `settings` are environment variables, and
 * `dependencies` replace those that would be passed to `createServer`.
 */
export async function startDevServer(settings, dependencies = {}) {
  const sink = await startSmtpSink();
  const config = loadConfig({
    ...(await getDevSettings()),
    ...Object.fromEntries(
      Object.entries(settings).filter(([, value]) => value),
    ),
    HTTP_HOST: LOOPBACK,
    SMTP_HOST: LOOPBACK,
    RELAY_URL: `smtp://${LOOPBACK}:${sink.port}`,
  });
  config.allowedOrigins.push(/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/);

  const logger = createLogger(config.logLevel);
  const {db, pool} = await openDatabase(config, logger);
  const server = await createServer({
    config,
    logger,
    db,
    pool,
    ...createDevAdapters(config, logger),
    ...dependencies,
  });
  const {context, routes} = server;
  const {httpPort, smtpPort} = await server.start();
  const apiUrl = `http://${LOOPBACK}:${httpPort}`;
  config.publicUrl = settings.PUBLIC_URL ? config.publicUrl : apiUrl;

  const {sendMessage: deliverInbound} = createSmtpRelay({
    relayUrl: `smtp://${LOOPBACK}:${smtpPort ?? 0}?ignoreTLS=true`,
    mailHostname: 'mail.external.example',
  });
  const inboundRoute = {
    deliverInbound,
    isHostedAddress: address =>
      isHostedDomain(context, splitAddress(address).domainName),
  };
  sink.setInboundRoute(inboundRoute);
  const waitForJobs = () => waitForDueJobs(db);

  return {
    context,
    routes,
    apiUrl,
    smtpPort,
    sink,
    externalMail: createExternalMail({
      apiUrl,
      clock: context.clock,
      sink,
      spamScanner: context.spamScanner,
      ...inboundRoute,
      waitForJobs,
    }),
    waitForJobs,

    /** Moves the clock, and resolves when the jobs that fell due have run. */
    async advanceClock(durationMs) {
      await waitForJobs();
      context.clock.addOffset(durationMs);
      await advanceJobs(db, durationMs);
      await waitForJobs();
    },

    async stop() {
      await server.stop();
      await sink.stop();
      await db.destroy();
    },
  };
}
