import {fastify, type FastifyInstance} from 'fastify';

import {ApiError} from './ApiError';
import {registerAuthRoutes, type AuthOptions} from './auth/authRoutes';
import {registerBackupRoutes, type BackupOptions} from './backup/backupRoutes';
import {LOGGER_OPTIONS} from './logging';
import {sendError} from './sendError';

const MAX_JSON_BODY_BYTE_COUNT = 4096;
const REQUEST_TIMEOUT_MS = 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export interface ServerOptions extends AuthOptions, BackupOptions {
  /** IP addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  isLoggingEnabled: boolean;
}

/** Returns the HTTP API over `options.store`, not yet listening. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const server = fastify({
    logger: options.isLoggingEnabled && LOGGER_OPTIONS,
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  server.setErrorHandler(sendError);
  server.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // During shutdown, a keep-alive connection would delay the exit.
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
  });

  server.get('/health', async () => {
    await options.store.checkConnection();
    return {status: 'ok'};
  });
  server.decorateRequest('session');
  server.register(async scope => registerAuthRoutes(scope, options));
  server.register(async scope => registerBackupRoutes(scope, options));
  return server;
}
