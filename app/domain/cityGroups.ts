import {isVisited, type MarkMap} from './marks';
import type {City} from './places';

export interface CityCounts {
  /** Been and Lived cities. */
  visitedCount: number;
  /** The countries and territories of the visited cities. */
  countryCount: number;
  wantCount: number;
}

export function getVisitedCities(
  cities: readonly City[],
  cityMarks: MarkMap,
): City[] {
  return cities.filter(city =>
    isVisited(cityMarks.get(String(city.id))?.status),
  );
}

export function countMarkedCities(
  cities: readonly City[],
  cityMarks: MarkMap,
): CityCounts {
  const countryIso2s = new Set<string>();
  let visitedCount = 0;
  let wantCount = 0;
  for (const city of cities) {
    const status = cityMarks.get(String(city.id))?.status;
    if (isVisited(status)) {
      visitedCount++;
      countryIso2s.add(city.countryIso2);
    } else if (status === 'want') {
      wantCount++;
    }
  }
  return {visitedCount, countryCount: countryIso2s.size, wantCount};
}

/** Sorts by ASCII name. On Android, Hermes makes a Java call for each `Intl.Collator` comparison. */
export function sortCitiesByName(cities: readonly City[]): City[] {
  return cities
    .map(city => ({city, sortKey: city.asciiName.toLowerCase()}))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) -
        Number(first.sortKey < second.sortKey),
    )
    .map(({city}) => city);
}

/** Maps each `countryIso2` to its cities, sorted by name. */
export function groupCitiesByCountry(
  cities: readonly City[],
): Map<string, City[]> {
  const citiesByCountry = new Map<string, City[]>();
  for (const city of cities) {
    const group = citiesByCountry.get(city.countryIso2) ?? [];
    group.push(city);
    citiesByCountry.set(city.countryIso2, group);
  }
  return new Map(
    Array.from(citiesByCountry, ([iso2, group]) => [
      iso2,
      sortCitiesByName(group),
    ]),
  );
}
