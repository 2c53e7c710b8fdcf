import {rmSync} from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import {LOCALES} from '../../app/domain/locales';
import {encodeBookFonts} from './bookFonts';
import {readCities} from './cities';
import {writeCityTables} from './cityTables';
import {
  createCountryFacts,
  mapIso3ToIso2,
  readSourceCountries,
} from './countries';
import {createCountryNames} from './countryNames';
import {writeJson} from './files';
import {createFlags} from './flags';
import {buildOutlines} from './outlines/buildOutlines';
import {
  validateCities,
  validateCountries,
  validateOutlines,
} from './validation';

/** Builds everything that comes from packages: the JSON assets, and the city tables at `cityDatabasePath`. */
export function buildBaseData(
  outputDirectory: string,
  cityDatabasePath: string,
): void {
  const sourceCountries = readSourceCountries();
  const countryFacts = createCountryFacts(sourceCountries);
  validateCountries(countryFacts);
  const countryIso2s = countryFacts.map(({iso2}) => iso2);

  const outlines = buildOutlines(outputDirectory);
  validateOutlines(outlines.countryIso2s, countryIso2s);

  const countries = countryFacts.map(facts => ({
    ...facts,
    hasRegions: outlines.countryIso2sWithRegions.has(facts.iso2),
  }));
  writeJson(path.join(outputDirectory, 'countries.json'), countries);
  writeJson(
    path.join(outputDirectory, 'iso3Codes.json'),
    mapIso3ToIso2(sourceCountries),
  );
  writeJson(
    path.join(outputDirectory, 'flags.json'),
    createFlags(countryIso2s),
  );
  writeJson(path.join(outputDirectory, 'bookFonts.json'), encodeBookFonts());
  for (const locale of LOCALES) {
    writeJson(
      path.join(outputDirectory, 'countryNames', `${locale}.json`),
      createCountryNames(countries, sourceCountries, locale),
    );
  }

  const cities = readCities(outlines.findUserAssignedIso2);
  validateCities(cities, countries);
  const database = new Database(':memory:');
  writeCityTables(database, cities);
  rmSync(cityDatabasePath, {force: true});
  database.prepare('VACUUM INTO ?').run(cityDatabasePath);
  database.close();
}
