import {countDays} from '../../../domain/dates';
import {CONTINENTS, type Continent} from '../../../domain/places';
import {
  getWorldPercentage,
  WORLD_COUNTRY_COUNT,
} from '../../../domain/progress';
import {getCountries} from '../../../services/reference/countries';
import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {countSovereignCountries, createFiguresBlock} from './figures';
import {markup} from './markup';
import {paginateBlocks, type Block, type Page} from './pagination';
import {createTextBlocks} from './textBlocks';

function createWorldBlock({t, formatters}: BookContext, book: Book): Block {
  const visitedCount = countSovereignCountries(book.countryIso2s);
  const percentage = formatters.formatPercentage(
    getWorldPercentage(visitedCount),
  );
  const caption = t('travelBook.book.worldShare', {
    visitedCount,
    totalCount: WORLD_COUNTRY_COUNT,
  });
  return {
    height: 132,
    spaceBefore: 24,
    render: () =>
      markup`<div class="world"><b>${percentage}</b>${caption}</div>`,
  };
}

function createContinentBlock(
  {t}: BookContext,
  book: Book,
  continent: Continent,
): Block {
  const iso2s = getCountries()
    .filter(country => country.isSovereign && country.continent === continent)
    .map(country => country.iso2);
  const totalCount = iso2s.length;
  const visitedCount = iso2s.filter(iso2 =>
    book.countryStatuses.has(iso2),
  ).length;
  return {
    height: 28,
    spaceBefore: 14,
    render: () => markup`<div class="continent">
<p><b>${t(`continents.${continent}`)}</b>${t('travelBook.book.continentShare', {visitedCount, totalCount})}</p>
<div class="track"><div style="width:${(100 * visitedCount) / totalCount}%"></div></div></div>`,
  };
}

function createLongestTripBlocks(context: BookContext, book: Book): Block[] {
  if (book.trips.length < 2) {
    return [];
  }
  const {t} = context;
  const trip = book.trips.reduce((longest, candidate) =>
    countDays(candidate) > countDays(longest) ? candidate : longest,
  );
  const label = t('travelBook.book.longestTrip', {count: countDays(trip)});
  return [
    ...createTextBlocks(context, 'label', label, 34),
    ...createTextBlocks(context, 'lead', trip.name, 2),
  ];
}

export function layOutStats(context: BookContext, book: Book): Page[] {
  const title = context.t('travelBook.book.statsTitle');
  const [firstContinentBlock, ...continentBlocks] = CONTINENTS.map(continent =>
    createContinentBlock(context, book, continent),
  );
  return paginateBlocks(
    title,
    [
      ...createTextBlocks(context, 'title', title),
      createWorldBlock(context, book),
      {...createFiguresBlock(context, book), spaceBefore: 28},
      {...firstContinentBlock, spaceBefore: 34},
      ...continentBlocks,
      ...createLongestTripBlocks(context, book),
    ],
    context.paper,
  );
}
