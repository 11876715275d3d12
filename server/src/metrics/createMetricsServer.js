import createFastify from 'fastify';

/** Serves `GET /metrics` for Prometheus. It has no authentication, so its port must stay private. */
export function createMetricsServer({config, metrics: {registry}}) {
  const app = createFastify();
  app.get('/metrics', (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });

  return {
    /** Resolves to the port. */
    async start() {
      await app.listen({host: config.metricsHost, port: config.metricsPort});
      return app.server.address().port;
    },
    stop: () => app.close(),
  };
}
