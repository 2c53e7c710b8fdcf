import {NitroSQLite} from 'react-native-nitro-sqlite';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlRow,
} from '../platform/DatabaseDriver';
import {DiskFullError} from '../platform/FileSystem';
import {
  installReferenceDatabase,
  REFERENCE_DIRECTORY_NAME,
} from './referenceDatabaseFile';

const USER_DATABASE_NAME = 'farflung.sqlite';
const SQLITE_FULL_MESSAGE = 'database or disk is full';

// `SqlDatabase` already queues statements, so the library's JavaScript queue is bypassed.
const sqlite = NitroSQLite.native;

/** Native connections outlive a JavaScript reload, and `open` throws for a name that is open. */
function closeStaleConnection(fileName: string): void {
  try {
    sqlite.close(fileName);
  } catch {
    // `close` throws if `fileName` is not open, and the library has no way to ask.
  }
}

/** `directoryName` is relative to the document directory. */
function openConnection(
  fileName: string,
  directoryName?: string,
): SqlConnection {
  closeStaleConnection(fileName);
  sqlite.open(fileName, directoryName);
  return {
    execute: async (sql, parameters) => {
      try {
        const result = await sqlite.executeAsync(fileName, sql, [
          ...parameters,
        ]);
        return result.results as SqlRow[];
      } catch (error) {
        if (String(error).includes(SQLITE_FULL_MESSAGE)) {
          throw new DiskFullError(SQLITE_FULL_MESSAGE, {cause: error});
        }
        throw error;
      }
    },
    close: async () => sqlite.close(fileName),
  };
}

export function createDatabaseDriver(
  referenceChecksum: string,
): DatabaseDriver {
  return {
    openUserDatabase: async () => openConnection(USER_DATABASE_NAME),
    openReferenceDatabase: async () => {
      const fileName = await installReferenceDatabase(referenceChecksum);
      const connection = openConnection(fileName, REFERENCE_DIRECTORY_NAME);
      await connection.execute('PRAGMA query_only = ON', []);
      return connection;
    },
  };
}
