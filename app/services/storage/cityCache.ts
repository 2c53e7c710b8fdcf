import type {City} from '../../domain/places';
import {getCitiesByIds} from './cityRepository';
import type {SqlExecutor} from './sqlDatabase';

const cachesByDatabase = new WeakMap<SqlExecutor, Map<number, City>>();

/**
 * Returns the cities in the order of `ids`, without the unknown ones. The reference database is
 * read-only, so each city is read once.
 */
export async function getCachedCities(
  database: SqlExecutor,
  ids: readonly number[],
): Promise<City[]> {
  const citiesById = cachesByDatabase.get(database) ?? new Map<number, City>();
  cachesByDatabase.set(database, citiesById);
  const missingIds = ids.filter(id => !citiesById.has(id));
  if (missingIds.length > 0) {
    for (const city of await getCitiesByIds(database, missingIds)) {
      citiesById.set(city.id, city);
    }
  }
  return ids.map(id => citiesById.get(id)).filter(city => city !== undefined);
}
