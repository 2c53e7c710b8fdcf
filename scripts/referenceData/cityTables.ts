import type {Database} from 'better-sqlite3';
import {
  COORDINATE_UNITS_PER_DEGREE,
  SPELLING_SEPARATOR,
} from '../../app/domain/cityIndex';
import type {SourceCity} from './cities';
import {
  type CitySearchKey,
  createCitySearchKeys,
  selectShortPrefixKeys,
} from './citySearchKeys';

function writeAdmin1Names(
  database: Database,
  cities: readonly SourceCity[],
): Map<string | null, number> {
  database.exec(
    'CREATE TABLE admin1_names (id INTEGER PRIMARY KEY, name TEXT NOT NULL)',
  );
  const names = [...new Set(cities.flatMap(city => city.admin1 ?? []))];
  const statement = database.prepare('INSERT INTO admin1_names VALUES (?, ?)');
  names.forEach((name, id) => statement.run(id, name));
  return new Map(names.map((name, id) => [name, id]));
}

function writeCities(database: Database, cities: readonly SourceCity[]): void {
  const admin1Ids = writeAdmin1Names(database, cities);
  database.exec(`
    CREATE TABLE cities (
      rank INTEGER PRIMARY KEY, -- 0 is the most populous city
      id INTEGER NOT NULL UNIQUE,
      name TEXT NOT NULL,
      ascii_name TEXT, -- NULL if equal to name
      country_iso2 TEXT NOT NULL,
      admin1_id INTEGER REFERENCES admin1_names,
      lat INTEGER NOT NULL,
      lon INTEGER NOT NULL,
      population INTEGER NOT NULL
    );
    CREATE INDEX cities_by_country ON cities (country_iso2)`);
  const statement = database.prepare(
    'INSERT INTO cities VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  cities.forEach((city, rank) =>
    statement.run(
      rank,
      city.id,
      city.name,
      city.asciiName === city.name ? null : city.asciiName,
      city.countryIso2,
      admin1Ids.get(city.admin1) ?? null,
      Math.round(city.lat * COORDINATE_UNITS_PER_DEGREE),
      Math.round(city.lon * COORDINATE_UNITS_PER_DEGREE),
      city.population,
    ),
  );
}

/** The filter columns repeat those of `cities`, so that a search reads one range of one table. */
function writeSearchKeys(
  database: Database,
  tableName: string,
  keys: readonly CitySearchKey[],
): void {
  database.exec(`
    CREATE TABLE ${tableName} (
      search_key TEXT NOT NULL,
      city_rank INTEGER NOT NULL,
      country_iso2 TEXT NOT NULL,
      is_disputed INTEGER NOT NULL,
      is_whole_name INTEGER NOT NULL,
      spellings TEXT,
      PRIMARY KEY (search_key, city_rank)
    ) WITHOUT ROWID`);
  const statement = database.prepare(
    `INSERT INTO ${tableName} VALUES (?, ?, ?, ?, ?, ?)`,
  );
  for (const key of keys) {
    statement.run(
      key.searchKey,
      key.cityRank,
      key.countryIso2,
      Number(key.isDisputed),
      Number(key.isWholeName),
      key.spellings.join(SPELLING_SEPARATOR) || null,
    );
  }
}

/** `cities` must be in order of population, largest first. */
export function writeCityTables(
  database: Database,
  cities: readonly SourceCity[],
): void {
  const searchKeys = cities.flatMap(createCitySearchKeys);
  database.transaction(() => {
    writeCities(database, cities);
    writeSearchKeys(database, 'city_search_keys', searchKeys);
    writeSearchKeys(
      database,
      'city_short_prefix_keys',
      selectShortPrefixKeys(searchKeys),
    );
  })();
}
