import {wrapText} from '../../../domain/travelBook/wrapText';
import type {BookTrip} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {markup} from './markup';
import {paginateBlocks, type Block, type Page} from './pagination';
import {renderFlag} from './renderFlag';
import {createTextBlocks, TEXT_STYLES} from './textBlocks';

/** In em. */
const NAME_COLUMN_WIDTH = 23;
const ROW_PADDING = 16;

export interface ContentsEntry {
  trip: BookTrip;
  pageNumber: number;
}

function createEntryBlock(
  {formatters}: BookContext,
  {trip, pageNumber}: ContentsEntry,
): Block {
  const nameLines = wrapText(trip.name, NAME_COLUMN_WIDTH);
  const [iso2] = trip.countryIso2s;
  return {
    height: nameLines.length * TEXT_STYLES.label.lineHeight + ROW_PADDING,
    render: () => markup`<div class="entry">
<div class="entryFlag">${iso2 ? renderFlag(iso2) : false}</div>
<div class="entryName">${nameLines.map(line => markup`<p class="line label" dir="auto">${line}</p>`)}</div>
<p>${formatters.formatDateRange(trip)}</p><b>${pageNumber}</b></div>`,
  };
}

/** The number of pages does not depend on the entries' `pageNumber`. */
export function layOutContents(
  context: BookContext,
  entries: readonly ContentsEntry[],
): Page[] {
  if (entries.length < 2) {
    return [];
  }
  const title = context.t('travelBook.book.tripsTitle');
  return paginateBlocks(
    title,
    [
      ...createTextBlocks(context, 'title', title, 44),
      ...entries.map((entry, index) => ({
        ...createEntryBlock(context, entry),
        spaceBefore: index === 0 ? 18 : 0,
      })),
    ],
    context.paper,
  );
}
