import type {Locale} from '../../domain/locales';
import type {DatabaseDriver, SqlConnection} from '../platform/DatabaseDriver';
import {migrateDatabase} from './migrations';
import {initializeSettings} from './settingsRepository';
import {createSqlDatabase, type SqlDatabase} from './sqlDatabase';

/** Opens and migrates the user database. `deviceLocale` is the language of a new one. */
export async function openUserDatabase(
  driver: DatabaseDriver,
  deviceLocale: Locale,
): Promise<SqlDatabase> {
  const database = createSqlDatabase(await driver.openUserDatabase());
  try {
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    // A commit then syncs one file once. The default journal syncs three times.
    await database.execute('PRAGMA journal_mode = WAL');
    // nitro-sqlite's default for WAL can lose the latest commits in a power failure.
    await database.execute('PRAGMA synchronous = FULL');
    await initializeSettings(database, deviceLocale);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * Returns the reference database without opening it, so that start-up does not
 * wait for the first launch's copy. Each query retries the open until one succeeds.
 */
export function createReferenceDatabase(driver: DatabaseDriver): SqlDatabase {
  let connection: SqlConnection | undefined;
  return createSqlDatabase({
    execute: async (sql, parameters) => {
      connection ??= await driver.openReferenceDatabase();
      return connection.execute(sql, parameters);
    },
    close: async () => connection?.close(),
  });
}
