import {CONTINENTS} from '../../../domain/places';
import {
  getCountry,
  getCountryName,
} from '../../../services/reference/countries';
import type {Book} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {markup, type Markup} from './markup';
import {paginateBlocks, type Block, type Page} from './pagination';
import {renderFlag} from './renderFlag';
import {createTextBlocks} from './textBlocks';

const COLUMN_COUNT = 3;

function renderCountry(context: BookContext, book: Book, iso2: string): Markup {
  const isLived = book.countryStatuses.get(iso2)?.status === 'lived';
  return markup`<div class="country">${renderFlag(iso2)}<p>${getCountryName(iso2, context.locale)}${
    isLived && markup` <b>${context.t('status.lived')}</b>`
  }</p></div>`;
}

function createRowBlocks(cells: readonly Markup[]): Block[] {
  const rowCount = Math.ceil(cells.length / COLUMN_COUNT);
  return Array.from({length: rowCount}, (_, index) => ({
    height: 30,
    spaceBefore: index === 0 ? 4 : 0,
    render: () =>
      markup`<div class="countries">${cells.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT)}</div>`,
  }));
}

/** Lists the book's countries and territories by continent. */
export function layOutCountries(context: BookContext, book: Book): Page[] {
  const {t, locale, formatters, showDisputed} = context;
  const countries = book.countryIso2s
    .flatMap(iso2 => getCountry(iso2) ?? [])
    .filter(country => showDisputed || !country.isDisputed)
    .sort((first, second) =>
      formatters.compareText(
        getCountryName(first.iso2, locale),
        getCountryName(second.iso2, locale),
      ),
    );
  if (countries.length === 0) {
    return [];
  }
  const groupBlocks = [...CONTINENTS, null].flatMap(continent => {
    const cells = countries
      .filter(country => country.continent === continent)
      .map(country => renderCountry(context, book, country.iso2));
    const name = t(continent ? `continents.${continent}` : 'places.antarctic');
    return cells.length === 0
      ? []
      : [
          ...createTextBlocks(context, 'label', name, 18),
          ...createRowBlocks(cells),
        ];
  });
  const title = t('travelBook.book.countriesTitle');
  return paginateBlocks(
    title,
    [...createTextBlocks(context, 'title', title), ...groupBlocks],
    context.paper,
  );
}
