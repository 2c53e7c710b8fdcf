import type {Size} from '../../../domain/geometry/bounds';
import type {Paper} from '../../../domain/travelBook/paper';
import type {PhotoSlot} from '../../../domain/travelBook/photoGrid';
import type {TripPhoto} from '../../../domain/userData';
import type {Markup} from './markup';

/** The bottom margin holds the footer. */
export const PAGE_MARGINS = {top: 48, side: 48, bottom: 68};

/** Data URIs by photo id. */
export type PhotoSources = ReadonlyMap<string, string>;

/** Content that stays on one page. Its height is fixed, so no font can change the page breaks. */
export interface Block {
  height: number;
  /** The space above the block, unless it starts a page. */
  spaceBefore?: number;
  /** Moves the block to the next page if the following block does not fit. */
  keepsWithNext?: boolean;
  photoSlots?: readonly PhotoSlot<TripPhoto>[];
  render: (photoSources: PhotoSources) => Markup;
}

export interface Page {
  /** The running title in the footer. The cover has none, and no page number. */
  title: string | null;
  blocks: Block[];
}

export function getContentSize(paper: Paper): Size {
  return {
    width: paper.width - 2 * PAGE_MARGINS.side,
    height: paper.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
}

/** Returns the height of `blocks` from the top of a page. */
export function measureBlocks(blocks: readonly Block[]): number {
  return blocks.reduce(
    (total, {height, spaceBefore = 0}, index) =>
      total + height + (index === 0 ? 0 : spaceBefore),
    0,
  );
}

/** Distributes `blocks` in order over as many pages as they need. */
export function paginateBlocks(
  title: string,
  blocks: readonly Block[],
  paper: Paper,
): Page[] {
  const pages: Page[] = [];
  let freeHeight = 0;
  blocks.forEach((block, index) => {
    const requiredHeight =
      (block.spaceBefore ?? 0) +
      measureBlocks(blocks.slice(index, index + (block.keepsWithNext ? 2 : 1)));
    if (requiredHeight > freeHeight) {
      pages.push({title, blocks: [block]});
      freeHeight = getContentSize(paper).height - block.height;
    } else {
      pages[pages.length - 1].blocks.push(block);
      freeHeight -= (block.spaceBefore ?? 0) + block.height;
    }
  });
  return pages;
}

/** Returns the pages of both sections, or a single page if they fit on one. */
export function joinSections(
  firstPages: readonly Page[],
  secondPages: readonly Page[],
  paper: Paper,
): Page[] {
  const pages = [...firstPages, ...secondPages];
  const blocks = pages.flatMap(page => page.blocks);
  return pages.length > 1 &&
    measureBlocks(blocks) <= getContentSize(paper).height
    ? [{title: pages[0].title, blocks}]
    : pages;
}
