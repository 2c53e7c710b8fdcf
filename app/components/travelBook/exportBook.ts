import type {BookSummary} from '../../domain/travelBook/summary';
import type {Databases} from '../../providers/DatabasesContext';
import {throwIfCancelled} from '../../services/backup/operationControl';
import type {Services} from '../../services/platform/Services';
import {BookTooLargeError} from '../../services/travelBook/bookFailure';
import {printBook, removeBookFiles} from '../../services/travelBook/bookFiles';
import {embedPhotos} from '../../services/travelBook/embedPhotos';
import {loadBook, type Book} from '../../services/travelBook/loadBook';
import {describeCover} from './describeCover';
import type {BookContext} from './document/BookContext';
import {layOutBook} from './document/layOutBook';
import type {Markup} from './document/markup';
import type {Page, PhotoSources} from './document/pagination';
import {renderDocument, renderPage} from './document/renderBook';

const MAX_HTML_BYTE_COUNT = 40_000_000;
/** The rest of the limit is for the maps, the flags and the fonts. */
const PHOTO_AND_NOTE_BYTE_BUDGET = 29_000_000;
/** A CJK character and its share of the markup of a line. */
const BYTES_PER_NOTE_CHARACTER = 6;

export interface BookProgress {
  phase: 'photos' | 'pages' | 'printing';
  completedCount: number;
  totalCount: number;
}

export interface ExportRequest {
  services: Services;
  databases: Databases;
  context: BookContext;
  summary: BookSummary;
  signal: AbortSignal;
  onProgress: (progress: BookProgress) => void;
}

export interface ExportedBook {
  path: string;
  pageCount: number;
  /** The photos that were left out because their files are missing or unreadable. */
  missingPhotoCount: number;
  hasWatermark: boolean;
}

function getFileName({scope, trips}: Book): string {
  switch (scope.kind) {
    case 'all':
      return 'Farflung';
    case 'year':
      return `Farflung-${scope.year}`;
    case 'trip':
      return `Farflung-${trips[0].startDate}`;
  }
}

/** Returns an upper bound: a code unit outside ASCII takes at most three bytes. */
function estimateUtf8Length(text: string): number {
  const nonAsciiRuns = text.match(/[\u0080-\uFFFF]+/g) ?? [];
  return text.length + 2 * nonAsciiRuns.join('').length;
}

function getPhotoByteBudget({trips}: Book): number {
  const noteLength = trips.map(trip => trip.note ?? '').join('').length;
  return PHOTO_AND_NOTE_BYTE_BUDGET - BYTES_PER_NOTE_CHARACTER * noteLength;
}

function omitMissingPhotos(book: Book, photoSources: PhotoSources): Book {
  const trips = book.trips.map(trip => ({
    ...trip,
    photos: trip.photos.filter(photo => photoSources.has(photo.id)),
  }));
  return {...book, trips};
}

async function renderPages(
  {context, signal, onProgress}: ExportRequest,
  pages: readonly Page[],
  photoSources: PhotoSources,
): Promise<Markup[]> {
  const renderedPages: Markup[] = [];
  for (const [index, page] of pages.entries()) {
    // Drawing a map blocks the thread, so touches are handled between pages.
    await new Promise(resolve => setTimeout(resolve, 0));
    throwIfCancelled(signal);
    onProgress({
      phase: 'pages',
      completedCount: index,
      totalCount: pages.length,
    });
    renderedPages.push(renderPage(context, page, index + 1, photoSources));
  }
  return renderedPages;
}

/** Writes the PDF of `request.summary`. After a failure or a cancellation no file remains. */
export async function exportBook(
  request: ExportRequest,
): Promise<ExportedBook> {
  const {services, databases, context, summary, signal, onProgress} = request;
  const book = await loadBook(
    databases.userDatabase,
    databases.referenceDatabase,
    summary,
  );
  let pages = layOutBook(context, book);
  const slots = pages
    .flatMap(page => page.blocks)
    .flatMap(block => block.photoSlots ?? []);
  const photoSources = await embedPhotos(services, slots, {
    byteBudget: getPhotoByteBudget(book),
    signal,
    onProgress: completedCount =>
      onProgress({phase: 'photos', completedCount, totalCount: slots.length}),
  });
  const missingPhotoCount = slots.length - photoSources.size;
  if (missingPhotoCount > 0) {
    pages = layOutBook(context, omitMissingPhotos(book, photoSources));
  }

  const html = renderDocument(
    context,
    describeCover(context, book).title,
    await renderPages(request, pages, photoSources),
  );
  const byteCount = estimateUtf8Length(html);
  if (byteCount > MAX_HTML_BYTE_COUNT) {
    throw new BookTooLargeError(
      `byteCount ${byteCount} exceeds ${MAX_HTML_BYTE_COUNT}`,
    );
  }
  onProgress({phase: 'printing', completedCount: 0, totalCount: 1});
  const path = await printBook(services, {
    html,
    fileName: getFileName(book),
    pageWidth: context.paper.width,
    pageHeight: context.paper.height,
  });
  // The conversion cannot be interrupted, so a cancelled one is discarded when it ends.
  if (signal.aborted) {
    await removeBookFiles(services.fileSystem);
  }
  throwIfCancelled(signal);
  return {
    path,
    pageCount: pages.length,
    missingPhotoCount,
    hasWatermark: context.hasWatermark,
  };
}
