import {isVisited} from './marks';
import {CONTINENTS, type Continent, type Country} from './places';
import type {MarkStatus} from './userData';

/** The 193 UN members, the Vatican and Palestine. */
export const WORLD_COUNTRY_COUNT = 195;

export interface ContinentProgress {
  continent: Continent;
  visitedCount: number;
  totalCount: number;
}

export interface WorldProgress {
  visitedCount: number;
  /** `visitedCount` out of 195, from 0 to 100, rounded to one decimal. */
  percentage: number;
  territoryCount: number;
  continents: ContinentProgress[];
}

export function getWorldPercentage(visitedCount: number): number {
  return Math.round((visitedCount / WORLD_COUNTRY_COUNT) * 1000) / 10;
}

export function computeWorldProgress(
  countries: readonly Country[],
  countryMarks: ReadonlyMap<string, {status: MarkStatus}>,
): WorldProgress {
  const visitedCountries = countries.filter(country =>
    isVisited(countryMarks.get(country.iso2)?.status),
  );
  const visitedCount = visitedCountries.filter(
    country => country.isSovereign,
  ).length;
  return {
    visitedCount,
    percentage: getWorldPercentage(visitedCount),
    territoryCount: visitedCountries.length - visitedCount,
    continents: CONTINENTS.map(continent => ({
      continent,
      visitedCount: countStates(visitedCountries, continent),
      totalCount: countStates(countries, continent),
    })),
  };
}

function countStates(
  countries: readonly Country[],
  continent: Continent,
): number {
  return countries.filter(
    country => country.isSovereign && country.continent === continent,
  ).length;
}
