import type {
  DatabaseDriver,
  SqlConnection,
} from '../../app/services/platform/DatabaseDriver';
import {
  DiskFullError,
  type FileSystem,
} from '../../app/services/platform/FileSystem';
import type {Switches} from './switches';
import {waitWhile} from './waitWhile';

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE)\b/i;
const READ_STATEMENT = /^\s*(SELECT|WITH)\b/i;

export function injectFileSystemFaults(
  fileSystem: FileSystem,
  switches: Switches,
): FileSystem {
  function guardWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ): (...parameters: Parameters) => Promise<void> {
    return async (...parameters) => {
      if (switches.isDiskFull) {
        throw new DiskFullError('ENOSPC: no space left on device');
      }
      await write(...parameters);
    };
  }

  return {
    ...fileSystem,
    writeText: guardWrite(fileSystem.writeText),
    appendBytes: guardWrite(fileSystem.appendBytes),
    copyFile: guardWrite(fileSystem.copyFile),
    getFreeByteCount: async () =>
      switches.isDiskFull ? 0 : fileSystem.getFreeByteCount(),
  };
}

function injectConnectionFaults(
  connection: SqlConnection,
  switches: Switches,
): SqlConnection {
  return {
    close: () => connection.close(),
    async execute(sql, parameters) {
      await waitWhile(() => switches.isDatabasePaused);
      if (switches.databaseFailure === 'write' && WRITE_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
      if (switches.databaseFailure === 'read' && READ_STATEMENT.test(sql)) {
        throw new Error('disk I/O error');
      }
      return connection.execute(sql, parameters);
    },
  };
}

export function injectDatabaseFaults(
  driver: DatabaseDriver,
  switches: Switches,
): DatabaseDriver {
  return {
    async openUserDatabase() {
      if (switches.databaseFailure === 'open') {
        throw new Error('unable to open database file');
      }
      return injectConnectionFaults(await driver.openUserDatabase(), switches);
    },
    openReferenceDatabase: async () =>
      injectConnectionFaults(await driver.openReferenceDatabase(), switches),
  };
}
