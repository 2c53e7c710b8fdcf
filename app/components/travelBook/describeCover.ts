import {getYear} from '../../domain/dates';
import type {BookScope} from '../../domain/travelBook/scope';
import type {Trip} from '../../domain/userData';
import type {BookContext} from './document/BookContext';

interface CoverText {
  title: string;
  subtitle: string;
}

/** `trips` are those of `scope`. */
export function describeCover(
  {t, formatters}: Pick<BookContext, 't' | 'formatters'>,
  {scope, trips}: {scope: BookScope; trips: readonly Trip[]},
): CoverText {
  switch (scope.kind) {
    case 'all': {
      const years = trips
        .flatMap(trip => [trip.startDate, trip.endDate])
        .map(getYear);
      const bounds = new Set([Math.min(...years), Math.max(...years)]);
      return {
        title: t('travelBook.book.title'),
        subtitle: years.length > 0 ? [...bounds].join('–') : '',
      };
    }
    case 'year':
      return {
        title: String(scope.year),
        subtitle: t('travelBook.book.yearSubtitle'),
      };
    case 'trip':
      return {
        title: trips[0].name,
        subtitle: formatters.formatDateRange(trips[0]),
      };
  }
}
