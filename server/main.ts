import type {FastifyInstance} from 'fastify';

import {createCodeMailer} from './auth/codeMailer';
import {DEFAULT_RATE_LIMITS} from './auth/rateLimits';
import {buildServer} from './buildServer';
import {parseConfig} from './config';
import {createDatabase, type Database} from './postgres/database';
import {deleteExpiredRows} from './postgres/deleteExpiredRows';
import {createPostgresStore} from './postgres/postgresStore';
import {runMigrations} from './postgres/runMigrations';

const CLEANUP_INTERVAL_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

function scheduleCleanup(server: FastifyInstance, database: Database): void {
  function runCleanup(): void {
    deleteExpiredRows(database).catch(error =>
      server.log.error({err: error}, 'Cleanup failed'),
    );
  }

  runCleanup();
  const timer = setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
  server.addHook('preClose', async () => clearInterval(timer));
}

async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down');
  setTimeout(() => {
    server.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await runMigrations(config.databaseUrl);

  const database = createDatabase(config.databaseUrl);
  const server = buildServer({
    store: createPostgresStore(database),
    sendCode: createCodeMailer(config.smtpUrl, config.mailFrom),
    rateLimits: DEFAULT_RATE_LIMITS,
    maxArchiveByteCount: config.maxArchiveByteCount,
    trustedProxies: config.trustedProxies,
    isLoggingEnabled: true,
  });
  server.addHook('onClose', () => database.close());
  scheduleCleanup(server, database);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopServer(server));
  }
  await server.listen({host: config.host, port: config.port});
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
