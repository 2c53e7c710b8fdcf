import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {type City, type Continent, CONTINENTS} from '../../app/domain/places';
import type {CountryFacts} from './countries';
import {listFiles} from './files';
import type {SourceSite} from './unescoSites';

const STATE_COUNTS: Record<Continent, number> = {
  AF: 54,
  AS: 48,
  EU: 44,
  NA: 23,
  SA: 12,
  OC: 14,
};
const STATE_COUNT = 195;
const MIN_CITY_COUNT = 190_000;
const MAX_OUTPUT_BYTES = 35_000_000;

export function validateCountries(countries: readonly CountryFacts[]): void {
  const states = countries.filter(country => country.isSovereign);
  assert.equal(
    states.length,
    STATE_COUNT,
    `state count is ${states.length}, expected ${STATE_COUNT}`,
  );
  for (const continent of CONTINENTS) {
    const stateCount = states.filter(
      state => state.continent === continent,
    ).length;
    assert.equal(
      stateCount,
      STATE_COUNTS[continent],
      `continent ${continent} has ${stateCount} states, expected ${STATE_COUNTS[continent]}`,
    );
  }
  for (const {iso2, areaKm2, capital, isSovereign, neighbours} of countries) {
    assert.ok(areaKm2 > 0, `country ${iso2} has areaKm2 ${areaKm2}`);
    assert.ok(capital !== null || !isSovereign, `state ${iso2} has no capital`);
    for (const neighbourIso2 of neighbours) {
      const neighbour = countries.find(
        country => country.iso2 === neighbourIso2,
      );
      assert.ok(
        neighbour?.neighbours.includes(iso2),
        `country ${iso2} lists neighbour ${neighbourIso2}, which does not list it`,
      );
    }
  }
}

export function validateOutlines(
  outlineIso2s: readonly string[],
  countryIso2s: readonly string[],
): void {
  assert.deepEqual(new Set(outlineIso2s), new Set(countryIso2s));
}

export function validateCities(
  cities: readonly City[],
  countries: readonly CountryFacts[],
): void {
  assert.ok(
    cities.length >= MIN_CITY_COUNT,
    `city count ${cities.length} is below the minimum ${MIN_CITY_COUNT}`,
  );
  const cityCountryIso2s = new Set(cities.map(city => city.countryIso2));
  for (const iso2 of cityCountryIso2s) {
    assert.ok(
      countries.some(country => country.iso2 === iso2),
      `a city has the unknown countryIso2 ${iso2}`,
    );
  }
  for (const {iso2, isSovereign, isDisputed} of countries) {
    assert.ok(
      cityCountryIso2s.has(iso2) || !(isSovereign || isDisputed),
      `country ${iso2} has no city`,
    );
  }
}

export function validateSites(
  sites: readonly SourceSite[],
  countries: readonly CountryFacts[],
): void {
  const knownIso2s = new Set(countries.map(country => country.iso2));
  for (const {id, countryIso2s} of sites) {
    assert.ok(
      countryIso2s.length > 0 &&
        countryIso2s.every(iso2 => knownIso2s.has(iso2)),
      `site ${id} has missing or unknown countryIso2s [${countryIso2s}]`,
    );
  }
}

export function validateOutputSize(outputDirectory: string): void {
  const byteCount = listFiles(outputDirectory).reduce(
    (total, filePath) => total + statSync(filePath).size,
    0,
  );
  assert.ok(
    byteCount <= MAX_OUTPUT_BYTES,
    `${outputDirectory} holds ${byteCount} bytes, above the maximum ${MAX_OUTPUT_BYTES}`,
  );
}
