import {createHtmlSanitizer} from './html/createHtmlSanitizer.js';
import {createEventPublisher} from './http/createEventPublisher.js';
import {createHttpServer} from './http/createHttpServer.js';
import {createSocketServer} from './http/socketServer.js';
import {createJobRunner} from './jobs/createJobRunner.js';
import {loadModules} from './loadModules.js';
import {createMetrics} from './metrics/createMetrics.js';
import {createMetricsServer} from './metrics/createMetricsServer.js';
import {measureTransport} from './metrics/measureTransport.js';
import {createMessageParser} from './mime/createMessageParser.js';
import {createSmtpServer} from './modules/inbound/index.js';
import {createIndexMerger} from './modules/search/index.js';
import {createRateLimiter} from './rateLimiter.js';

/**
 * Wires HTTP, SMTP and the job runner around one `context`, which every operation takes first.
 * `dependencies` is `{config, logger, db, clock, dnsResolver, imapPolicy, mailTransport,
 * senderAuthenticator, spamScanner, virusScanner}`, and `pool` is the connection pool under `db`.
 */
export async function createServer({pool, ...dependencies}) {
  const modules = await loadModules();
  const metrics = createMetrics(dependencies.db);
  const socketServer = createSocketServer(pool, dependencies.logger);
  const context = {
    ...dependencies,
    socketServer,
    publishEvent: createEventPublisher(socketServer),
    eventChangeHandlers: modules.flatMap(
      ({handleEventChange}) => handleEventChange ?? [],
    ),
    metrics,
    mailTransport: measureTransport(dependencies.mailTransport, metrics),
    rateLimiter: createRateLimiter(pool),
    htmlSanitizer: createHtmlSanitizer(dependencies.logger),
    messageParser: createMessageParser(dependencies.logger),
  };
  const httpServer = await createHttpServer(context, modules);
  const smtpServer = createSmtpServer(context);
  const metricsServer = createMetricsServer(context);
  const jobRunner = createJobRunner(context, pool, modules);
  const indexMerger = createIndexMerger(context);

  return {
    context,
    routes: httpServer.routes,

    async start() {
      const {httpHost, httpPort} = context.config;
      await jobRunner.start();
      indexMerger.start();
      await httpServer.listen({host: httpHost, port: httpPort});
      return {
        httpPort: httpServer.server.address().port,
        smtpPort: await smtpServer.start(),
        metricsPort: await metricsServer.start(),
      };
    },

    /** Stops accepting work, and resolves when the work in progress has finished. */
    async stop() {
      await Promise.all([
        httpServer.close(),
        smtpServer.stop(),
        metricsServer.stop(),
        jobRunner.stop(),
        indexMerger.stop(),
      ]);
      await Promise.all([
        socketServer.close(),
        context.htmlSanitizer.stop(),
        context.messageParser.stop(),
      ]);
    },
  };
}
