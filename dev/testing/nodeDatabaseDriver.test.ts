import {createNodeDatabaseDriver} from './nodeDatabaseDriver';
import {describeSqlDatabaseContract} from './sqlDatabaseContract';

describeSqlDatabaseContract('better-sqlite3', () =>
  createNodeDatabaseDriver().openUserDatabase(),
);
