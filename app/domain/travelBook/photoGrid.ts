import type {Size} from '../geometry/bounds';

export const PHOTO_GAP = 8;

/** The factors by which a row's height may differ from its uncropped height. */
const MIN_ROW_SCALE = 0.85;
const MAX_ROW_SCALE = 1.12;

/** The rectangle of `photo`, from the top start corner of its grid. */
export interface PhotoSlot<Photo> extends Size {
  photo: Photo;
  x: number;
  y: number;
}

export interface PhotoGrid<Photo> {
  slots: PhotoSlot<Photo>[];
  height: number;
}

function getSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getAspectRatio({width, height}: Size): number {
  return width / height;
}

/** Returns the height at which the uncropped photos of `row` fill `width`. */
function getRowHeight(row: readonly Size[], width: number): number {
  return (
    (width - PHOTO_GAP * (row.length - 1)) / getSum(row.map(getAspectRatio))
  );
}

/** Returns every split of `photos` into consecutive rows of up to three. */
function listRowSplits<Photo>(photos: readonly Photo[]): Photo[][][] {
  if (photos.length === 0) {
    return [[]];
  }
  return [1, 2, 3]
    .filter(rowLength => rowLength <= photos.length)
    .flatMap(rowLength =>
      listRowSplits(photos.slice(rowLength)).map(rows => [
        photos.slice(0, rowLength),
        ...rows,
      ]),
    );
}

/** Returns the factor that makes the uncropped `rows` as high as `box`. */
function getFillScale(rows: readonly Size[][], box: Size): number {
  return (
    (box.height - PHOTO_GAP * (rows.length - 1)) /
    getSum(rows.map(row => getRowHeight(row, box.width)))
  );
}

/** Lower is better: the rows fill `box`, and none is much smaller than another. */
function getLayoutCost(rows: readonly Size[][], box: Size): number {
  const heights = rows.map(row => getRowHeight(row, box.width));
  return (
    Math.abs(Math.log(getFillScale(rows, box))) +
    0.2 * Math.log(Math.max(...heights) / Math.min(...heights))
  );
}

/** Arranges `photos`, at least one, in order in justified rows within `box`. */
export function layOutPhotoGrid<Photo extends Size>(
  photos: readonly Photo[],
  box: Size,
): PhotoGrid<Photo> {
  const {rows} = listRowSplits(photos)
    .map(split => ({rows: split, cost: getLayoutCost(split, box)}))
    .reduce((best, layout) => (layout.cost < best.cost - 1e-9 ? layout : best));
  const fillScale = getFillScale(rows, box);
  const heightScale = Math.min(fillScale, MAX_ROW_SCALE);
  // Rows that are too high for a slight crop become narrower, and are centred.
  const widthScale = Math.min(1, fillScale / MIN_ROW_SCALE);

  const slots: PhotoSlot<Photo>[] = [];
  let y = 0;
  for (const row of rows) {
    const uncroppedHeight = getRowHeight(row, box.width);
    const height = uncroppedHeight * heightScale;
    const gapWidth = PHOTO_GAP * (row.length - 1);
    let x = ((box.width - gapWidth) * (1 - widthScale)) / 2;
    for (const photo of row) {
      const width = getAspectRatio(photo) * uncroppedHeight * widthScale;
      slots.push({photo, x, y, width, height});
      x += width + PHOTO_GAP;
    }
    y += height + PHOTO_GAP;
  }
  return {slots, height: y - PHOTO_GAP};
}

/** Splits `items` into the fewest groups of at most `maxGroupSize`, whose sizes differ by at most one. */
export function splitEvenly<Item>(
  items: readonly Item[],
  maxGroupSize: number,
): Item[][] {
  const groupCount = Math.ceil(items.length / maxGroupSize);
  const getStartIndex = (groupIndex: number): number =>
    Math.ceil((groupIndex * items.length) / groupCount);
  return Array.from({length: groupCount}, (_, index) =>
    items.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
}
