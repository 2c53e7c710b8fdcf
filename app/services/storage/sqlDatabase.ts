import type {SqlConnection, SqlValue} from '../platform/DatabaseDriver';

export interface SqlExecutor {
  /** Runs one statement. `Row` must match the statement's column names. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `operation` resolves, and rolls back when it or the commit
   * rejects. `operation` must use its `transaction` argument: a call on the
   * database waits for the transaction to end.
   */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Runs calls on `connection` one at a time, so no statement runs inside another caller's transaction. */
export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const executor: SqlExecutor = {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
    execute: async (sql, parameters = []) => {
      await connection.execute(sql, parameters);
    },
  };

  async function runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await executor.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(executor);
      await executor.execute('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
      await executor.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    query: (sql, parameters) =>
      enqueueTask(() => executor.query(sql, parameters)),
    execute: (sql, parameters) =>
      enqueueTask(() => executor.execute(sql, parameters)),
    runTransaction: operation => enqueueTask(() => runTransaction(operation)),
    close: () => enqueueTask(() => connection.close()),
  };
}
