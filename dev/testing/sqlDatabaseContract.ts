import type {SqlConnection} from '../../app/services/platform/DatabaseDriver';
import {
  createSqlDatabase,
  type SqlDatabase,
} from '../../app/services/storage/sqlDatabase';

/** Declares the tests that every driver must pass. `openConnection` opens a new, empty database. */
export function describeSqlDatabaseContract(
  driverName: string,
  openConnection: () => Promise<SqlConnection>,
): void {
  describe(`SqlDatabase over ${driverName}`, () => {
    const INSERT_ITEM = 'INSERT INTO item (name) VALUES (?)';
    let database: SqlDatabase;

    async function getItemNames(): Promise<string[]> {
      const rows = await database.query<{name: string}>(
        'SELECT name FROM item ORDER BY id',
      );
      return rows.map(row => row.name);
    }

    beforeEach(async () => {
      database = createSqlDatabase(await openConnection());
      await database.execute(
        'CREATE TABLE item (id INTEGER PRIMARY KEY, name TEXT UNIQUE) STRICT',
      );
    });

    afterEach(() => database.close());

    test('binds and returns text, integers, reals and null', async () => {
      const rows = await database.query(
        'SELECT ? AS a, ? AS b, ? AS c, ? AS d',
        ["Côte d'Ivoire 🇨🇮", 2 ** 40, 1.5, null],
      );

      expect(rows).toEqual([
        {a: "Côte d'Ivoire 🇨🇮", b: 2 ** 40, c: 1.5, d: null},
      ]);
    });

    test('returns an empty array when no row matches', async () => {
      expect(await getItemNames()).toEqual([]);
    });

    test('expands a JSON array parameter with json_each', async () => {
      await database.execute(
        'INSERT INTO item (name) SELECT value FROM json_each(?)',
        ['["a","b"]'],
      );

      expect(await getItemNames()).toEqual(['a', 'b']);
    });

    test('rejects a constraint violation', async () => {
      await database.execute(INSERT_ITEM, ['a']);

      await expect(database.execute(INSERT_ITEM, ['a'])).rejects.toThrow(
        'UNIQUE',
      );
    });

    test('commits a transaction that resolves', async () => {
      await database.runTransaction(transaction =>
        transaction.execute(INSERT_ITEM, ['a']),
      );

      expect(await getItemNames()).toEqual(['a']);
    });

    test('rolls back a transaction that throws and rethrows its error', async () => {
      const error = new RangeError('operation failed');

      const result = database.runTransaction(async transaction => {
        await transaction.execute(INSERT_ITEM, ['a']);
        throw error;
      });

      await expect(result).rejects.toBe(error);
      expect(await getItemNames()).toEqual([]);
    });

    test('rolls back when COMMIT fails', async () => {
      await database.execute('PRAGMA foreign_keys = ON');
      await database.execute(
        'CREATE TABLE child (item_id REFERENCES item DEFERRABLE INITIALLY DEFERRED)',
      );

      const result = database.runTransaction(async transaction => {
        await transaction.execute(INSERT_ITEM, ['a']);
        await transaction.execute('INSERT INTO child VALUES (99)');
      });

      await expect(result).rejects.toThrow('FOREIGN KEY');
      expect(await getItemNames()).toEqual([]);
    });

    test('keeps a concurrent write out of a failing transaction', async () => {
      await Promise.allSettled([
        database.runTransaction(async transaction => {
          await transaction.execute(INSERT_ITEM, ['inside']);
          throw new Error('operation failed');
        }),
        database.execute(INSERT_ITEM, ['outside']),
      ]);

      expect(await getItemNames()).toEqual(['outside']);
    });
  });
}
