import {openTestUserDatabase} from '../../../dev/testing/testDatabases';
import {migrateDatabase} from './migrations';

const INSERT_TRIP =
  "INSERT INTO trip VALUES ('trip-1', 'Alps', ?, ?, NULL, '', '')";

test('a failed migration leaves the schema and its version unchanged', async () => {
  const database = await openTestUserDatabase();
  await database.execute('DROP TABLE place_mark');
  await database.execute('PRAGMA user_version = 0');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(
    await database.query(
      "SELECT name FROM sqlite_schema WHERE name = 'place_mark'",
    ),
  ).toEqual([]);
  expect(await database.query('PRAGMA user_version')).toEqual([
    {user_version: 0},
  ]);
});

test('the schema rejects a trip that ends before it starts', async () => {
  const database = await openTestUserDatabase();

  await expect(
    database.execute(INSERT_TRIP, ['2025-03-02', '2025-03-01']),
  ).rejects.toThrow('CHECK');
});

test('the schema rejects a place of a missing trip', async () => {
  const database = await openTestUserDatabase();

  await expect(
    database.execute(
      "INSERT INTO trip_place VALUES ('trip-1', 'country', 'FR')",
    ),
  ).rejects.toThrow('FOREIGN KEY');
});
