import {countDays} from '../../../domain/dates';
import {splitEvenly} from '../../../domain/travelBook/photoGrid';
import {getCountryName} from '../../../services/reference/countries';
import type {BookTrip} from '../../../services/travelBook/loadBook';
import type {BookContext} from './BookContext';
import {createMapBlock} from './mapBlock';
import {markup} from './markup';
import {
  getContentSize,
  measureBlocks,
  paginateBlocks,
  type Block,
  type Page,
} from './pagination';
import {createPhotoBlock} from './photoBlock';
import {renderFlag} from './renderFlag';
import {createTextBlocks} from './textBlocks';

const SECTION_GAP = 20;
const PARAGRAPH_GAP = 10;
const MIN_MAP_HEIGHT = 210;
/** Less free space below the text stays empty. */
const MIN_PHOTO_AREA_HEIGHT = 180;
const FLAGS_PER_ROW = 14;

export interface TripLayoutOptions {
  photosPerPage: number;
  /** False if the cover is the map of this trip. */
  showsMap: boolean;
}

function createHeadingBlocks(context: BookContext, trip: BookTrip): Block[] {
  const {t, locale, formatters} = context;
  const separator = t('common.listSeparator');
  const dates = `${formatters.formatDateRange(trip)} · ${t('trips.dayCount', {count: countDays(trip)})}`;
  const countryNames = trip.countryIso2s.map(iso2 =>
    getCountryName(iso2, locale),
  );
  const cityNames = trip.cities.map(city => city.name);
  const flagBlocks = splitEvenly(trip.countryIso2s, FLAGS_PER_ROW).map(
    iso2s => ({
      height: 18,
      spaceBefore: 8,
      render: () => markup`<div class="flags">${iso2s.map(renderFlag)}</div>`,
    }),
  );
  return [
    ...createTextBlocks(context, 'label', dates),
    ...createTextBlocks(context, 'title', trip.name, 2),
    ...flagBlocks,
    ...createTextBlocks(context, 'places', countryNames.join(separator), 8),
    ...createTextBlocks(context, 'detail', cityNames.join(separator)),
  ];
}

/** A line break starts a new line, and any run of blank lines is one paragraph gap. */
function createNoteBlocks(context: BookContext, note: string): Block[] {
  return note.split(/\n\s*\n/).flatMap((paragraph, paragraphIndex) => {
    const gap = paragraphIndex === 0 ? SECTION_GAP : PARAGRAPH_GAP;
    return paragraph
      .split('\n')
      .flatMap((line, lineIndex) =>
        createTextBlocks(context, 'note', line, lineIndex === 0 ? gap : 0),
      );
  });
}

function createTripMapBlock(
  context: BookContext,
  trip: BookTrip,
  height: number,
): Block {
  return createMapBlock(context, {
    countryStatuses: new Map(
      trip.countryIso2s.map(iso2 => [iso2, {status: 'been'}]),
    ),
    cities: trip.cities,
    showsCityNames: true,
    width: getContentSize(context.paper).width,
    height,
    spaceBefore: SECTION_GAP,
  });
}

/** Returns how many of `photoCount` photos go in `freeHeight` below the text. */
function countPhotosBelowText(photoCount: number, freeHeight: number): number {
  if (freeHeight < MIN_PHOTO_AREA_HEIGHT) {
    return 0;
  }
  const fittingCount = freeHeight > 480 ? 3 : freeHeight > 280 ? 1 : 2;
  // A last photo joins the others instead of taking a page of its own.
  return photoCount <= fittingCount + 1 ? photoCount : fittingCount;
}

/** Lays out the heading, the map, the note and then the photos of `trip`. */
export function layOutTrip(
  context: BookContext,
  trip: BookTrip,
  {photosPerPage, showsMap}: TripLayoutOptions,
): Page[] {
  const content = getContentSize(context.paper);
  const hasMap = showsMap && trip.countryIso2s.length > 0;
  const mapBlock = createTripMapBlock(context, trip, MIN_MAP_HEIGHT);
  const pages = paginateBlocks(
    trip.name,
    [
      ...createHeadingBlocks(context, trip),
      ...(hasMap ? [mapBlock] : []),
      ...createNoteBlocks(context, trip.note ?? ''),
    ],
    context.paper,
  );

  const {blocks} = pages[pages.length - 1];
  const height = content.height - measureBlocks(blocks) - SECTION_GAP;
  const inlineCount = countPhotosBelowText(trip.photos.length, height);
  if (inlineCount > 0) {
    const photos = trip.photos.slice(0, inlineCount);
    blocks.push({
      ...createPhotoBlock(photos, {width: content.width, height}),
      spaceBefore: SECTION_GAP,
    });
  }
  // The map takes the space that the text and the photos leave.
  if (blocks.includes(mapBlock)) {
    const freeHeight = content.height - measureBlocks(blocks);
    blocks[blocks.indexOf(mapBlock)] = createTripMapBlock(
      context,
      trip,
      MIN_MAP_HEIGHT + Math.floor(freeHeight),
    );
  }

  const photoPages = splitEvenly(
    trip.photos.slice(inlineCount),
    photosPerPage,
  ).map(photos => ({
    title: trip.name,
    blocks: [createPhotoBlock(photos, content)],
  }));
  return [...pages, ...photoPages];
}
