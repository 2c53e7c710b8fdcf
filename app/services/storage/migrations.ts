import type {SqlDatabase} from './sqlDatabase';

/**
 * Entry `index` upgrades the user database from version `index` to `index + 1`.
 * A released entry never changes. Each string is one statement.
 * Places, photos and wish-item countries keep their order through `rowid` or JSON order.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE place_mark (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('country', 'region', 'city')),
      ref_id TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('been', 'want', 'lived')),
      first_visited_year INTEGER,
      updated_at TEXT NOT NULL,
      UNIQUE (kind, ref_id)
    ) STRICT`,
    `CREATE TABLE unesco_visit (
      site_id INTEGER PRIMARY KEY,
      visited_at TEXT CHECK (visited_at IS date(visited_at))
    ) STRICT`,
    `CREATE TABLE trip (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
      start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
      end_date TEXT NOT NULL CHECK (end_date IS date(end_date)),
      note TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      CHECK (end_date >= start_date)
    ) STRICT`,
    `CREATE TABLE trip_place (
      trip_id TEXT NOT NULL REFERENCES trip (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('country', 'city')),
      ref_id TEXT NOT NULL,
      PRIMARY KEY (trip_id, kind, ref_id)
    ) STRICT`,
    `CREATE TABLE trip_photo (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL REFERENCES trip (id) ON DELETE CASCADE,
      local_uri TEXT NOT NULL UNIQUE,
      width INTEGER NOT NULL CHECK (width > 0),
      height INTEGER NOT NULL CHECK (height > 0),
      added_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX trip_photo_by_trip ON trip_photo (trip_id)',
    `CREATE TABLE wish_item (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
      note TEXT CHECK (length(note) <= 2000),
      country_iso2s TEXT NOT NULL CHECK (json_type(country_iso2s) = 'array'),
      done INTEGER NOT NULL CHECK (done IN (0, 1)),
      done_at TEXT,
      created_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      theme_id TEXT NOT NULL,
      show_disputed INTEGER NOT NULL CHECK (show_disputed IN (0, 1)),
      locale TEXT NOT NULL,
      is_pro INTEGER NOT NULL CHECK (is_pro IN (0, 1)),
      purchase_id TEXT,
      backup_account_email_hidden INTEGER NOT NULL CHECK (backup_account_email_hidden IN (0, 1)),
      last_backup_at TEXT,
      last_backup_checksum TEXT
    ) STRICT`,
  ],
];

/** Applies the pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{user_version: version}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new RangeError(
      `user_version ${version} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
