import path from 'node:path';

import Database from 'better-sqlite3';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlRow,
} from '../../app/services/platform/DatabaseDriver';
import {addCleanupTask} from './cleanupTasks';

export const REFERENCE_DATABASE_PATH = path.resolve(
  __dirname,
  '../../assets/generated/reference.sqlite',
);

/** Opens `filePath` (or `:memory:`) with foreign keys off, which is nitro-sqlite's default. */
export function openNodeConnection(
  filePath: string,
  options: Database.Options = {},
): SqlConnection {
  const database = new Database(filePath, options);
  database.pragma('foreign_keys = OFF');
  addCleanupTask(() => database.close());
  return {
    async execute(sql, parameters) {
      try {
        const statement = database.prepare<unknown[], SqlRow>(sql);
        if (statement.reader) {
          // Rows from the addon belong to another realm, which toStrictEqual rejects.
          return Array.from(statement.all(...parameters), row => ({...row}));
        }
        statement.run(...parameters);
        return [];
      } catch (error) {
        // The addon keeps the error class of the first test file that loaded it in a Jest worker.
        throw new Error((error as Error).message, {cause: error});
      }
    },
    async close() {
      database.close();
    },
  };
}

export function createNodeDatabaseDriver(
  userDatabasePath: string = ':memory:',
): DatabaseDriver {
  return {
    openUserDatabase: async () => openNodeConnection(userDatabasePath),
    openReferenceDatabase: async () =>
      openNodeConnection(REFERENCE_DATABASE_PATH, {readonly: true}),
  };
}
