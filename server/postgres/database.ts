import {Pool, TypeOverrides, types, type PoolClient} from 'pg';

import {ApiError} from '../ApiError';

/** Covers waiting for a free pooled connection too, and is below the app's 15 s timeout. */
export const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 10_000;
/** Releases the row locks of an instance that disappeared without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;

/** Resolves to the result rows, or throws `unavailable`. */
export type RunQuery = <Row extends object>(
  sql: string,
  parameters?: unknown[],
  timeoutMs?: number,
) => Promise<Row[]>;

export interface Database {
  runQuery: RunQuery;
  runTransaction<Result>(
    operation: (runQuery: RunQuery) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'The database request failed', {cause});
}

function createQueryRunner(connection: Pool | PoolClient): RunQuery {
  return (sql, parameters, timeoutMs = QUERY_TIMEOUT_MS) => {
    const query = {text: sql, values: parameters, query_timeout: timeoutMs};
    return connection
      .query(query)
      .then(result => result.rows, throwUnavailable);
  };
}

/** Releases `client`. After a database failure it may not respond, so it is destroyed instead of rolled back. */
async function abortTransaction(
  client: PoolClient,
  error: unknown,
): Promise<void> {
  if (error instanceof ApiError && error.code === 'unavailable') {
    client.release(error);
    return;
  }
  await createQueryRunner(client)('ROLLBACK').then(
    () => client.release(),
    rollbackError => client.release(rollbackError),
  );
}

/**
 * An `error` event without a listener would end the process. A lost connection needs no other
 * handling: its pending query rejects, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string): Database {
  // The only bigint values are byte counts and offsets, which are safe integers.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: typeOverrides,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  return {
    runQuery: createQueryRunner(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch(throwUnavailable);
      const runQuery = createQueryRunner(client);
      try {
        await runQuery('BEGIN');
        const result = await operation(runQuery);
        await runQuery('COMMIT');
        client.release();
        return result;
      } catch (error) {
        await abortTransaction(client, error);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
