import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {layOutContents, type ContentsEntry} from './contentsPages';
import {layOutCountries} from './countryPages';
import {layOutCover} from './coverPage';
import type {Page} from './pagination';
import {layOutStats} from './statsPages';
import {layOutTrip} from './tripPages';

/** A book with more photos prints them smaller, so that they stay sharp within the size limit. */
export const LARGE_BOOK_PHOTO_COUNT = 150;

/** Returns every page of `book`. A book of one trip has only the cover before it. */
export function layOutBook(context: BookContext, book: Book): Page[] {
  const isSingleTrip = book.scope.kind === 'trip';
  const photoCount = book.trips.flatMap(trip => trip.photos).length;
  const frontPages = [
    layOutCover(context, book),
    ...(isSingleTrip
      ? []
      : [...layOutStats(context, book), ...layOutCountries(context, book)]),
  ];
  const contentsPageCount = layOutContents(
    context,
    book.trips.map(trip => ({trip, pageNumber: 0})),
  ).length;
  const firstTripPageNumber = frontPages.length + contentsPageCount + 1;

  const entries: ContentsEntry[] = [];
  const tripPages: Page[] = [];
  for (const trip of book.trips) {
    entries.push({trip, pageNumber: firstTripPageNumber + tripPages.length});
    tripPages.push(
      ...layOutTrip(context, trip, {
        photosPerPage: photoCount > LARGE_BOOK_PHOTO_COUNT ? 9 : 6,
        showsMap: !isSingleTrip,
      }),
    );
  }
  return [...frontPages, ...layOutContents(context, entries), ...tripPages];
}
