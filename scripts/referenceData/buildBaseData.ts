import path from 'node:path';
import {LOCALES} from '../../app/domain/locales';
import {
  createCountryFacts,
  mapIso3ToIso2,
  readSourceCountries,
} from './countries';
import {createCountryNames} from './countryNames';
import {writeJson} from './files';
import {createFlags} from './flags';

export function buildBaseData(outputDirectory: string): void {
  const sourceCountries = readSourceCountries();
  const countries = createCountryFacts(sourceCountries).map(facts => ({
    ...facts,
    hasRegions: false,
  }));
  writeJson(path.join(outputDirectory, 'countries.json'), countries);
  writeJson(
    path.join(outputDirectory, 'iso3Codes.json'),
    mapIso3ToIso2(sourceCountries),
  );
  writeJson(
    path.join(outputDirectory, 'flags.json'),
    createFlags(countries.map(({iso2}) => iso2)),
  );
  for (const locale of LOCALES) {
    writeJson(
      path.join(outputDirectory, 'countryNames', `${locale}.json`),
      createCountryNames(countries, sourceCountries, locale),
    );
  }
}
