import {createHttpServer} from './http/createHttpServer.js';
import {createSocketServer} from './http/socketServer.js';
import {createJobRunner} from './jobs/createJobRunner.js';
import {loadModules} from './loadModules.js';
import {createRateLimiter} from './rateLimiter.js';

/**
 * Wires HTTP, SMTP and the job runner around one `context`, which every operation takes first.
 * `dependencies` is `{config, logger, db, clock, dnsResolver, mailTransport, spamScanner,
 * virusScanner}`, and `pool` is the connection pool under `db`.
 */
export async function createServer({pool, ...dependencies}) {
  const modules = await loadModules();
  const context = {
    ...dependencies,
    socketServer: createSocketServer(pool, dependencies.logger),
    rateLimiter: createRateLimiter(pool),
  };
  const httpServer = await createHttpServer(context, modules);
  const jobRunner = createJobRunner(context, pool, modules);

  return {
    context,
    routes: httpServer.routes,

    async start() {
      const {httpHost, httpPort} = context.config;
      await jobRunner.start();
      await httpServer.listen({host: httpHost, port: httpPort});
      return {httpPort: httpServer.server.address().port};
    },

    /** Stops accepting work, and resolves when the work in progress has finished. */
    async stop() {
      await Promise.all([httpServer.close(), jobRunner.stop()]);
      await context.socketServer.close();
    },
  };
}
