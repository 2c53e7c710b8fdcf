// Mocks the native object of react-native-nitro-sqlite, which keeps one connection per name for the whole process.
import path from 'node:path';

import type {
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../../app/services/platform/DatabaseDriver';
import {openNodeConnection} from '../nodeDatabaseDriver';
import {DocumentDirectoryPath} from './reactNativeFs';

const connections = new Map<string, SqlConnection>();

beforeEach(() => connections.clear());

function getConnection(name: string): SqlConnection {
  const connection = connections.get(name);
  if (connection === undefined) {
    throw new Error(`Database ${name} is not open`);
  }
  return connection;
}

export const NitroSQLite = {
  native: {
    open(name: string, location: string = ''): void {
      if (connections.has(name)) {
        throw new Error(`Database ${name} is already open`);
      }
      connections.set(
        name,
        openNodeConnection(path.join(DocumentDirectoryPath, location, name)),
      );
    },
    close(name: string): void {
      void getConnection(name).close();
      connections.delete(name);
    },
    async executeAsync(
      name: string,
      sql: string,
      parameters: SqlValue[],
    ): Promise<{results: SqlRow[]}> {
      return {results: await getConnection(name).execute(sql, parameters)};
    },
  },
};
