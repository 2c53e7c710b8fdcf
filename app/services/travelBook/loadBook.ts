import type {City} from '../../domain/places';
import type {BookSummary} from '../../domain/travelBook/summary';
import {selectTripCities} from '../../domain/trips';
import type {Trip, TripPhoto} from '../../domain/userData';
import {getCitiesByIds} from '../storage/cityRepository';
import type {SqlExecutor} from '../storage/sqlDatabase';
import {getTripPhotos} from '../storage/tripRepository';

export interface BookTrip extends Trip {
  countryIso2s: readonly string[];
  cities: City[];
  photos: TripPhoto[];
}

export interface Book extends Omit<BookSummary, 'trips'> {
  trips: BookTrip[];
  cities: City[];
}

/** Adds the cities and the photo rows to `summary`. */
export async function loadBook(
  userDatabase: SqlExecutor,
  referenceDatabase: SqlExecutor,
  summary: BookSummary,
): Promise<Book> {
  const tripCities = await getCitiesByIds(
    referenceDatabase,
    summary.trips.flatMap(trip => trip.cityIds),
  );
  const trips = await Promise.all(
    summary.trips.map(async trip => ({
      ...trip,
      cities: selectTripCities(trip.cityIds, tripCities),
      photos: await getTripPhotos(userDatabase, trip.id),
    })),
  );
  const cities = await getCitiesByIds(referenceDatabase, summary.cityIds);
  return {...summary, trips, cities};
}
