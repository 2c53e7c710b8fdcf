import {countSovereignCountries} from '../../../services/reference/countries';
import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {markup} from './markup';
import type {Block} from './pagination';

/** Returns a row of the book's totals, without those that are zero. */
export function createFiguresBlock(
  {t, formatters}: BookContext,
  book: Book,
): Block {
  const totals = [
    ['countries', countSovereignCountries(book.countryIso2s)],
    ['cities', book.cities.length],
    ['trips', book.scope.kind === 'trip' ? 0 : book.trips.length],
    ['days', book.dayCount],
  ] as const;
  const figures = totals
    .filter(([, count]) => count > 0)
    .map(
      ([name, count]) =>
        markup`<div class="figure"><b>${formatters.formatNumber(count)}</b>${t(`stats.review.${name}`, {count})}</div>`,
    );
  return {
    height: 60,
    render: () => markup`<div class="figures">${figures}</div>`,
  };
}
