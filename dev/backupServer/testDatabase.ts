import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';

import {Client, type QueryResultRow} from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/postgres';
const EXPIRING_TABLES = [
  'sign_in_codes',
  'sessions',
  'rate_limits',
  'archives',
];

export interface TestDatabase {
  url: string;
  runQuery(sql: string): Promise<QueryResultRow[]>;
  /** Moves every expiry `seconds` earlier. */
  advanceTime(seconds: number): Promise<void>;
  drop(): Promise<void>;
}

/** Defaults the user to the OS account as psql does. `pg` reads only PGUSER and USER, which may be unset. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

async function runQuery(
  databaseUrl: string,
  sql: string,
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is required at DATABASE_URL (default ${DEFAULT_DATABASE_URL}): ${cause.message || cause.code}`,
      {cause},
    );
  });
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = addDefaultUser(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  );
  const databaseName = `farflung_test_${randomBytes(8).toString('hex')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${databaseName}`);
  const url = new URL(adminUrl);
  url.pathname = databaseName;

  return {
    url: url.href,
    runQuery: sql => runQuery(url.href, sql),
    async advanceTime(seconds) {
      const statements = EXPIRING_TABLES.map(
        table =>
          `UPDATE ${table} SET expires_at = expires_at - interval '${seconds} seconds';`,
      );
      await runQuery(url.href, statements.join('\n'));
    },
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
