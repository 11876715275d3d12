import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import {MEBIBYTE} from '@firmpost/common/units';
import createFastify, {LogController} from 'fastify';
import {sql} from 'kysely';
import {NotFoundError} from '../errors.js';
import {PUBLIC_ROUTE} from './access.js';
import {registerAuthHook} from './authHook.js';
import {handleError} from './errorHandler.js';
import {attachSocketServer} from './socketServer.js';

/** Fits the longest mail body. Files are streamed as multipart instead. */
const MAX_JSON_BODY_BYTES = 2 * MEBIBYTE;
/** Node's default of 30 seconds would let a slow request outlive its timeout by that much. */
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const PREFLIGHT_CACHE_SECONDS = 7200;

// The route's pattern is logged instead of the URL, which can hold codes and search terms.
async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.caller?.userId,
    },
    'Request completed',
  );
}

// axios names a content type even for a POST with no body, which Fastify would reject.
async function ignoreTypeOfEmptyBody({headers}) {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
}

/** Returns a Fastify instance whose `routes` lists each route as `{method, url, access}`. */
export async function createHttpServer(context, modules) {
  const {config, db, logger, metrics} = context;
  const app = createFastify({
    loggerInstance: logger,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: config.transferTimeoutMs,
    connectionTimeout: config.idleTimeoutMs,
    // Given here too, Node keeps its header timeout at or below the request timeout.
    http: {
      requestTimeout: config.transferTimeoutMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: handleError,
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: config.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.decorate('routes', []);
  app.addHook('onRoute', route => {
    app.routes.push({
      method: route.method,
      url: route.url,
      access: route.config?.access ?? 'session',
    });
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  app.addHook('onRequest', ignoreTypeOfEmptyBody);
  app.addHook('onResponse', logResponse);
  app.addHook('onResponse', async ({method, routeOptions}, reply) => {
    metrics.httpRequests
      .labels(method, routeOptions.url ?? 'unknown', reply.statusCode)
      .observe(reply.elapsedTime / 1000);
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new NotFoundError('Route for method', request.method);
  });
  registerAuthHook(app, context);
  attachSocketServer(app, context);

  app.get('/health', PUBLIC_ROUTE, async () => {
    await sql`select 1`.execute(db);
    return {status: 'ok'};
  });
  for (const {registerRoutes} of modules) {
    await app.register(async scope => registerRoutes?.(scope, context));
  }
  return app;
}
