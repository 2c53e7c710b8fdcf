import {migrateDatabase} from '../../app/services/storage/migrations';
import {
  createSqlDatabase,
  type SqlDatabase,
} from '../../app/services/storage/sqlDatabase';
import {createNodeDatabaseDriver} from './nodeDatabaseDriver';

/** Opens a migrated user database with foreign keys on. It is in memory unless `filePath` is given. */
export async function openTestUserDatabase(
  filePath?: string,
): Promise<SqlDatabase> {
  const database = createSqlDatabase(
    await createNodeDatabaseDriver(filePath).openUserDatabase(),
  );
  await database.execute('PRAGMA foreign_keys = ON');
  await migrateDatabase(database);
  return database;
}

export async function openTestReferenceDatabase(): Promise<SqlDatabase> {
  return createSqlDatabase(
    await createNodeDatabaseDriver().openReferenceDatabase(),
  );
}
