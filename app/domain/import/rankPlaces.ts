import type {CityMatch, Region} from '../places';
import {createCityPlace, createRegionPlace, type Place} from './gazetteer';

/** A city is chosen without asking if it has this many times the population of every namesake. */
const DOMINANCE_RATIO = 5;
/** Alternate names include nicknames and former names, so such a match counts for less. */
const ALTERNATE_NAME_WEIGHT = 0.1;
/** From this size, a name means the city and not the region: Kyoto, New York. */
const MAJOR_CITY_POPULATION = 100_000;
/** Under this size, a name means the region and not the city: California, Texas. */
const MINOR_CITY_POPULATION = 15_000;
const MAX_CANDIDATE_COUNT = 30;

function getWeight({city, alternateName}: CityMatch): number {
  // One is added because some cities have a recorded population of 0.
  return (
    (city.population + 1) * (alternateName === null ? 1 : ALTERNATE_NAME_WEIGHT)
  );
}

export function isMajorCity(cityMatch: CityMatch): boolean {
  return getWeight(cityMatch) >= MAJOR_CITY_POPULATION;
}

/** Returns the one place that a name clearly means, or else its candidates, most likely first. */
export function rankPlaces(
  cityMatches: readonly CityMatch[],
  regions: readonly Region[] = [],
): Place[] {
  const rankedMatches = [...cityMatches]
    .sort((first, second) => getWeight(second) - getWeight(first))
    .slice(0, MAX_CANDIDATE_COUNT);
  const [firstWeight = 0, secondWeight = 0] = rankedMatches.map(getWeight);
  const cities = rankedMatches.map(({city}) => createCityPlace(city));

  if (regions.length === 0 || firstWeight >= MAJOR_CITY_POPULATION) {
    return firstWeight >= DOMINANCE_RATIO * secondWeight
      ? cities.slice(0, 1)
      : cities;
  }
  const regionPlaces = regions.map(createRegionPlace);
  return firstWeight < MINOR_CITY_POPULATION
    ? regionPlaces
    : [...regionPlaces, ...cities];
}
