import {estimateTextWidth} from '../../../domain/travelBook/wrapText';
import type {Book} from '../../../services/travelBook/loadBook';
import {describeCover} from '../describeCover';
import type {BookContext} from './BookContext';
import {createFiguresBlock} from './figures';
import {createMapBlock} from './mapBlock';
import {markup} from './markup';
import {getContentSize, measureBlocks, type Page} from './pagination';
import {createTextBlocks} from './textBlocks';

/** In em. A wider title is set smaller, so that the map keeps its room. */
const MAX_LARGE_TITLE_WIDTH = 15;
const SECTION_GAP = 36;

export function layOutCover(context: BookContext, book: Book): Page {
  const {title, subtitle} = describeCover(context, book);
  const titleStyle =
    estimateTextWidth(title) > MAX_LARGE_TITLE_WIDTH ? 'title' : 'coverTitle';
  const headingBlocks = [
    {height: 60, render: () => markup`<div class="coverRule"></div>`},
    ...createTextBlocks(context, titleStyle, title, 16),
    ...createTextBlocks(context, 'lead', subtitle, 6),
  ];
  const figuresBlock = {
    ...createFiguresBlock(context, book),
    spaceBefore: SECTION_GAP,
  };
  const mapBlock = createMapBlock(context, {
    countryStatuses: book.countryStatuses,
    // Every city of a lifetime would hide the countries.
    cities: book.scope.kind === 'all' ? [] : book.cities,
    showsCityNames: book.scope.kind === 'trip',
    width: context.paper.width,
    height:
      getContentSize(context.paper).height -
      measureBlocks([...headingBlocks, figuresBlock]) -
      SECTION_GAP,
    spaceBefore: SECTION_GAP,
  });
  return {title: null, blocks: [...headingBlocks, mapBlock, figuresBlock]};
}
