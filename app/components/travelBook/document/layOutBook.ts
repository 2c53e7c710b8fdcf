import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {layOutContents, type ContentsEntry} from './contentsPages';
import {layOutCountries} from './countryPages';
import {layOutCover} from './coverPage';
import {joinSections, type Page} from './pagination';
import {layOutStats} from './statsPages';
import {layOutTrip} from './tripPages';

/** A book with more photos prints them smaller, so that they stay sharp within the size limit. */
export const LARGE_BOOK_PHOTO_COUNT = 150;

/** Returns the pages before the first trip. A book of one trip has only its cover. */
function layOutFrontPages(
  context: BookContext,
  book: Book,
  entries: readonly ContentsEntry[],
): Page[] {
  const cover = layOutCover(context, book);
  if (book.scope.kind === 'trip') {
    return [cover];
  }
  return [
    cover,
    ...layOutStats(context, book),
    ...joinSections(
      layOutCountries(context, book),
      layOutContents(context, entries),
      context.paper,
    ),
  ];
}

export function layOutBook(context: BookContext, book: Book): Page[] {
  const photoCount = book.trips.flatMap(trip => trip.photos).length;
  const frontPageCount = layOutFrontPages(
    context,
    book,
    book.trips.map(trip => ({trip, pageNumber: 0})),
  ).length;

  const entries: ContentsEntry[] = [];
  const tripPages: Page[] = [];
  for (const trip of book.trips) {
    entries.push({trip, pageNumber: frontPageCount + tripPages.length + 1});
    tripPages.push(
      ...layOutTrip(context, trip, {
        photosPerPage: photoCount > LARGE_BOOK_PHOTO_COUNT ? 9 : 6,
        showsMap: book.scope.kind !== 'trip',
      }),
    );
  }
  return [...layOutFrontPages(context, book, entries), ...tripPages];
}
