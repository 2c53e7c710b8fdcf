import * as v from 'valibot';
import {
  CONTINENTS,
  type Continent,
  type Country,
} from '../../app/domain/places';
import {
  ADDED_ISO3_CODES,
  ADDED_TERRITORIES,
  ANTARCTIC_TERRITORIES,
  COUNTRY_OVERRIDES,
  DISPUTED_TERRITORIES,
  OBSERVER_STATES,
} from './corrections';
import {readPackageJson} from './files';

/** `hasRegions` comes from the outlines. */
export type CountryFacts = Omit<Country, 'hasRegions'>;

const M49_CODES: Record<Continent, string> = {
  AF: '002',
  AS: '142',
  EU: '150',
  NA: '003',
  SA: '005',
  OC: '009',
};

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const WHITE_FLAG_EMOJI = '🏳️';

const sourceCountrySchema = v.object({
  cca2: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  cca3: v.string(),
  name: v.object({common: v.string(), official: v.string()}),
  altSpellings: v.array(v.string()),
  capital: v.array(v.string()),
  borders: v.array(v.string()),
  area: v.number(),
});

const containmentSchema = v.object({
  supplemental: v.object({
    territoryContainment: v.record(
      v.string(),
      v.object({_contains: v.array(v.string())}),
    ),
  }),
});

const territoryInfoSchema = v.object({
  supplemental: v.object({
    territoryInfo: v.record(
      v.string(),
      v.object({_population: v.pipe(v.string(), v.digits())}),
    ),
  }),
});

export type SourceCountry = v.InferOutput<typeof sourceCountrySchema>;

export function readSourceCountries(): SourceCountry[] {
  return readPackageJson(
    'world-countries/countries.json',
    v.array(sourceCountrySchema),
  );
}

export function mapIso3ToIso2(
  sourceCountries: readonly SourceCountry[],
): Record<string, string> {
  return {
    ...Object.fromEntries(sourceCountries.map(({cca2, cca3}) => [cca3, cca2])),
    ...ADDED_ISO3_CODES,
  };
}

function createFlagEmoji(iso2: string): string {
  return Array.from(iso2, letter =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  ).join('');
}

function getAddedNeighbours(iso2: string): string[] {
  return Object.keys(ADDED_TERRITORIES).filter(code =>
    ADDED_TERRITORIES[code].neighbours.includes(iso2),
  );
}

/** Returns the states and territories in order of their codes. */
export function createCountryFacts(
  sourceCountries: readonly SourceCountry[],
): CountryFacts[] {
  const {territoryContainment} = readPackageJson(
    'cldr-core/supplemental/territoryContainment.json',
    containmentSchema,
  ).supplemental;
  const {territoryInfo} = readPackageJson(
    'cldr-core/supplemental/territoryInfo.json',
    territoryInfoSchema,
  ).supplemental;
  const iso2ByIso3 = mapIso3ToIso2(sourceCountries);

  function isInGroup(iso2: string, groupCode: string): boolean {
    const memberCodes = territoryContainment[groupCode]?._contains ?? [];
    return memberCodes.some(code => code === iso2 || isInGroup(iso2, code));
  }

  function findContinent(iso2: string): Continent | null {
    if (ANTARCTIC_TERRITORIES.includes(iso2)) {
      return null;
    }
    return CONTINENTS.find(code => isInGroup(iso2, M49_CODES[code])) ?? null;
  }

  const listedCountries = sourceCountries.map(
    ({cca2: iso2, capital, area, borders}): CountryFacts => ({
      iso2,
      continent: findContinent(iso2),
      capital: capital[0] ?? null,
      areaKm2: area,
      population: Number(territoryInfo[iso2]._population),
      neighbours: [
        ...borders.map(iso3 => iso2ByIso3[iso3]),
        ...getAddedNeighbours(iso2),
      ],
      isSovereign: isInGroup(iso2, 'UN') || OBSERVER_STATES.includes(iso2),
      isDisputed: DISPUTED_TERRITORIES.includes(iso2),
      flagEmoji: createFlagEmoji(iso2),
      ...COUNTRY_OVERRIDES[iso2],
    }),
  );

  const addedCountries = Object.entries(ADDED_TERRITORIES).map(
    ([iso2, territory]): CountryFacts => ({
      iso2,
      continent: territory.continent,
      capital: territory.capital,
      areaKm2: territory.areaKm2,
      population: territory.population,
      neighbours: territory.neighbours,
      isSovereign: false,
      isDisputed: DISPUTED_TERRITORIES.includes(iso2),
      flagEmoji: WHITE_FLAG_EMOJI,
    }),
  );

  return [...listedCountries, ...addedCountries].sort((first, second) =>
    first.iso2.localeCompare(second.iso2),
  );
}
