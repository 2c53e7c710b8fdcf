import {isRightToLeft} from '../../../domain/locales';
import {wrapText} from '../../../domain/travelBook/wrapText';
import type {BookContext} from './BookContext';
import {markup} from './markup';
import {getContentSize, type Block} from './pagination';

/** The share of the content width at which lines wrap. The rest, and the margin, are for a wider font. */
const WRAP_WIDTH_RATIO = 0.94;

export const TEXT_STYLES = {
  coverTitle: {fontSize: 52, lineHeight: 62},
  title: {fontSize: 30, lineHeight: 38},
  lead: {fontSize: 15, lineHeight: 22},
  label: {fontSize: 11, lineHeight: 17},
  places: {fontSize: 11, lineHeight: 17},
  detail: {fontSize: 10.5, lineHeight: 17},
  note: {fontSize: 11, lineHeight: 18},
} as const;

export type TextStyleName = keyof typeof TEXT_STYLES;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Every line of a paragraph takes the direction of the paragraph's first letter. */
function getDirection(text: string, {locale}: BookContext): 'ltr' | 'rtl' {
  const firstLetter = text.match(/\p{L}/u)?.[0];
  const isRtl = firstLetter
    ? RIGHT_TO_LEFT_LETTER.test(firstLetter)
    : isRightToLeft(locale);
  return isRtl ? 'rtl' : 'ltr';
}

/** Returns one block for each line of the paragraph `text`. */
export function createTextBlocks(
  context: BookContext,
  styleName: TextStyleName,
  text: string,
  spaceBefore: number = 0,
): Block[] {
  const {fontSize, lineHeight} = TEXT_STYLES[styleName];
  const width = getContentSize(context.paper).width * WRAP_WIDTH_RATIO;
  const direction = getDirection(text, context);
  return wrapText(text, width / fontSize).map((line, index, lines) => ({
    height: lineHeight,
    spaceBefore: index === 0 ? spaceBefore : 0,
    // Neither the first nor the last line of a paragraph stands alone on a page.
    keepsWithNext: index === 0 || index === lines.length - 2,
    render: () =>
      markup`<p class="line ${styleName}" dir="${direction}">${line}</p>`,
  }));
}
