import {countDays, findLongestRange} from '../../../domain/dates';
import {
  computeWorldProgress,
  WORLD_COUNTRY_COUNT,
  type ContinentProgress,
  type WorldProgress,
} from '../../../domain/progress';
import {getCountries} from '../../../services/reference/countries';
import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {createFiguresBlock} from './figures';
import {markup} from './markup';
import {paginateBlocks, type Block, type Page} from './pagination';
import {createTextBlocks} from './textBlocks';

function createWorldBlock(
  {t, formatters}: BookContext,
  {visitedCount, percentage}: WorldProgress,
): Block {
  const caption = t('travelBook.book.worldShare', {
    visitedCount,
    totalCount: WORLD_COUNTRY_COUNT,
  });
  return {
    height: 132,
    spaceBefore: 24,
    render: () =>
      markup`<div class="world"><b>${formatters.formatPercentage(percentage)}</b>${caption}</div>`,
  };
}

function createContinentBlock(
  {t}: BookContext,
  {continent, visitedCount, totalCount}: ContinentProgress,
): Block {
  return {
    height: 28,
    spaceBefore: 14,
    render: () => markup`<div class="continent">
<p><b>${t(`continents.${continent}`)}</b>${t('travelBook.book.continentShare', {visitedCount, totalCount})}</p>
<div class="track"><div style="width:${(100 * visitedCount) / totalCount}%"></div></div></div>`,
  };
}

function createLongestTripBlocks(context: BookContext, book: Book): Block[] {
  const trip = findLongestRange(book.trips);
  if (!trip || book.trips.length === 1) {
    return [];
  }
  const {t} = context;
  const label = t('travelBook.book.longestTrip', {count: countDays(trip)});
  return [
    ...createTextBlocks(context, 'label', label, 34),
    ...createTextBlocks(context, 'lead', trip.name, 2),
  ];
}

export function layOutStats(context: BookContext, book: Book): Page[] {
  const title = context.t('travelBook.book.statsTitle');
  const progress = computeWorldProgress(getCountries(), book.countryStatuses);
  const [firstContinentBlock, ...continentBlocks] = progress.continents.map(
    continent => createContinentBlock(context, continent),
  );
  return paginateBlocks(
    title,
    [
      ...createTextBlocks(context, 'title', title),
      createWorldBlock(context, progress),
      {...createFiguresBlock(context, book), spaceBefore: 28},
      {...firstContinentBlock, spaceBefore: 34},
      ...continentBlocks,
      ...createLongestTripBlocks(context, book),
    ],
    context.paper,
  );
}
