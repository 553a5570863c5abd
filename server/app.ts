import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { LIMITS } from '@contracts/limits';
import { FEATURES } from './features';
import { guardRoutes } from './http/access';
import { answerErrors, sendError } from './http/errors';
import { hangUpOnClose } from './http/hangUp';
import { describeRoutes } from './http/openapi';
import { secureHeaders } from './http/secureHeaders';
import { validateWithContracts } from './http/serve';
import { logOptions } from './log';
import { openChangeFeed } from './records/changeFeed';
import { createWriter } from './records/writer';
import type { AppOptions, Services } from './services';
import { runWorkers } from './worker';

/** The whole server, routes and background work, on a database that has been migrated. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: logOptions(options.logLevel),
    // Addresses hold invoice tokens, which must stay out of logs.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: (_address, hop) => hop < options.trustedProxies,
    frameworkErrors: sendError,
    // A request that is already on its way is answered like any other.
    return503OnClosing: false,
  });

  const changes = openChangeFeed(options.database, app.log);
  const writer = createWriter(options.database, options.clock, changes);
  const services: Services = { ...options, writer, changes, log: app.log };

  answerErrors(app);
  validateWithContracts(app);
  await secureHeaders(app);
  // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: 7_200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await describeRoutes(app, services);
  guardRoutes(app, services);
  for (const feature of FEATURES) {
    await app.register(async (scope) => feature.routes?.(scope, services));
  }

  const closing = new AbortController();
  const workers = runWorkers(FEATURES, services, closing.signal);
  hangUpOnClose(app);
  app.addHook('preClose', async () => {
    closing.abort();
    changes.close();
  });
  app.addHook('onClose', () => workers);
  return app;
}
