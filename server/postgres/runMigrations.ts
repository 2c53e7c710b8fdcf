import path from 'node:path';

import {PG_MIGRATE_LOCK_ID, runner} from 'node-pg-migrate';
import {Client} from 'pg';

import {CONNECTION_TIMEOUT_MS} from './database';

/** Applies pending migrations. An advisory lock serializes concurrent instances. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`,
      {cause},
    );
  });
  try {
    // node-pg-migrate's own lock throws instead of waiting. Disconnecting releases this one.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
