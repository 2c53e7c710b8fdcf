import {wrap} from 'comlink';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../app/services/platform/DatabaseDriver';

/** The functions that `previewServer/public/databaseWorker.js` exposes. */
interface DatabaseWorker {
  openUserDatabase(): number;
  openReferenceDatabase(): number;
  execute(
    handle: number,
    sql: string,
    parameters: readonly SqlValue[],
  ): SqlRow[];
  close(handle: number): void;
  removeUserDatabase(): void;
}

const worker = wrap<DatabaseWorker>(
  new Worker('/databaseWorker.js', {type: 'module'}),
);

function createConnection(handle: number): SqlConnection {
  return {
    execute: (sql, parameters) => worker.execute(handle, sql, parameters),
    close: () => worker.close(handle),
  };
}

export const browserDatabaseDriver: DatabaseDriver = {
  openUserDatabase: async () =>
    createConnection(await worker.openUserDatabase()),
  openReferenceDatabase: async () =>
    createConnection(await worker.openReferenceDatabase()),
};

export function removeUserDatabase(): Promise<void> {
  return worker.removeUserDatabase();
}
