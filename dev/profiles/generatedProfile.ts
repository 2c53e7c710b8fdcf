import {addDays} from '../../app/domain/dates';
import type {SqlExecutor} from '../../app/services/storage/sqlDatabase';
import type {SeedData, SeedMark} from './seedData';

const HISTORY_DAY_COUNT = 25 * 365;
const MAX_TRIP_DAY_COUNT = 12;

export interface ProfileSize {
  countryCount: number;
  cityCount: number;
  tripCount: number;
  photosPerTrip: number;
  wishItemCount: number;
}

interface CityRow {
  id: number;
  name: string;
  countryIso2: string;
}

/** Returns the largest city of each of `countryCount` countries, and then their other cities by population. */
function selectCities(
  referenceDatabase: SqlExecutor,
  {countryCount, cityCount}: ProfileSize,
): Promise<CityRow[]> {
  return referenceDatabase.query<CityRow>(
    `SELECT id, name, country_iso2 AS countryIso2 FROM cities
     WHERE population >= 15000 AND country_iso2 IN (
       SELECT country_iso2 FROM cities GROUP BY country_iso2 ORDER BY max(population) DESC LIMIT ?)
     ORDER BY row_number() OVER (PARTITION BY country_iso2 ORDER BY population DESC) > 1, population DESC, id
     LIMIT ?`,
    [countryCount, cityCount],
  );
}

function getMark(index: number): SeedMark {
  if (index % 20 === 19) {
    return 'lived';
  }
  return index % 10 === 4 ? 'want' : 'been';
}

/** Returns deterministic data of `size`, with trips over the 25 years that end with `lastYear`. */
export async function generateProfile(
  referenceDatabase: SqlExecutor,
  size: ProfileSize,
  lastYear: number,
): Promise<SeedData> {
  const cities = await selectCities(referenceDatabase, size);
  const countryIso2s = [...new Set(cities.map(city => city.countryIso2))];

  const trips = Array.from({length: size.tripCount}, (_, index) => {
    const tripCities = [0, 1].map(
      offset => cities[(index * 2 + offset) % cities.length],
    );
    const dayOffset = Math.round((index * HISTORY_DAY_COUNT) / size.tripCount);
    const endDate = addDays(`${lastYear}-12-20`, -dayOffset);
    return {
      name: `${tripCities[0].name} and ${tripCities[1].name}`.slice(0, 80),
      startDate: addDays(endDate, -(index % MAX_TRIP_DAY_COUNT)),
      endDate,
      note:
        index % 3 === 0 ? `Walked all over ${tripCities[0].name}.` : undefined,
      countryIso2s: tripCities.map(city => city.countryIso2),
      cityIds: tripCities.map(city => city.id),
      photoCount: size.photosPerTrip,
    };
  });
  const wishItems = Array.from({length: size.wishItemCount}, (_, index) => {
    const city = cities[index % cities.length];
    return {
      title: `Spend a week in ${city.name}`,
      countryIso2s: [city.countryIso2],
      done: index % 4 === 3,
    };
  });

  return {
    countries: Object.fromEntries(
      countryIso2s.map((iso2, index) => [iso2, getMark(index)]),
    ),
    cities: Object.fromEntries(
      cities.map((city, index) => [city.id, getMark(index)]),
    ),
    trips,
    wishItems,
    omitsPhotoFiles: true,
  };
}
