import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { Refusal } from '../core/refusal.js';
import { createDelivery } from './delivery/index.js';
import { answerError } from './errors.js';
import { SERVER_LIMITS } from './limits.js';
import { loggerOptions } from './logging.js';
import { accountRoutes } from './routes/account.js';
import { authRoutes } from './routes/auth.js';
import { imageRoutes } from './routes/images.js';
import { syncRoutes } from './routes/sync.js';
import { webAppRoutes } from './routes/webApp.js';

async function requireHttps(request) {
  if (request.protocol !== 'https' && request.url !== '/health') throw new Refusal('https_required');
}

async function signedInRoutes(app, parts) {
  app.addHook('onRequest', async (request) => {
    await request.jwtVerify().catch(() => {
      throw new Refusal('unauthorized');
    });
  });
  for (const routes of [syncRoutes, imageRoutes, accountRoutes]) await app.register(routes, parts);
}

export async function buildApp({ config, db, delivery = createDelivery(config) }) {
  const app = Fastify({
    https: config.tls,
    trustProxy: config.tlsProxy,
    logger: loggerOptions(config),
    bodyLimit: SERVER_LIMITS.otherBodyBytes,
    requestTimeout: SERVER_LIMITS.requestMs,
    frameworkErrors: answerError,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  if (!config.local) app.addHook('onRequest', requireHttps);
  await app.register(rateLimit, {
    ...SERVER_LIMITS.allRequests,
    errorResponseBuilder: () => new Refusal('rate_limited'),
    // Every header is paid for on a weak signal.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });
  await app.register(jwt, { secret: config.secret, verify: { algorithms: ['HS256'] } });

  const parts = { db, delivery, secret: config.secret };
  app.get('/health', async () => {
    await db.selectFrom('users').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  await app.register(authRoutes, parts);
  await app.register(signedInRoutes, parts);
  await app.register(webAppRoutes);
  return app;
}
