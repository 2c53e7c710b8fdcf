import {isRightToLeft} from '../../../domain/locales';
import {
  CITY_LABEL_FONT_SIZE,
  CITY_LABEL_HEIGHT,
} from '../../../domain/travelBook/cityLabels';
import {getFontStyle} from '../../../styles/typography';
import type {BookContext} from './BookContext';
import {PAGE_MARGINS} from './pagination';
import {TEXT_STYLES} from './textBlocks';

/** A WebView rounds the paper's height down to pixels, and a page that exceeds it adds a blank one. */
const PAGE_HEIGHT_TOLERANCE = 2;

/** A WebView cannot load the app's fonts. `swap` prevents invisible text if printing starts early. */
function createFontFaces(): string {
  const base64ByWeight: Record<
    string,
    string
  > = require('../../../../assets/generated/bookFonts.json');
  return Object.entries(base64ByWeight)
    .map(
      ([weight, base64]) =>
        `@font-face { font-family: Manrope; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`,
    )
    .join('\n');
}

/**
 * Chromium prints a CSS point as one point. WebKit lays out narrower paper, and
 * then scales a wider document to fit, so the fixed width of `body` serves both.
 */
export function createStylesheet({colors, paper, locale}: BookContext): string {
  const usesManrope = 'fontFamily' in getFontStyle('500', locale);
  const {top, side} = PAGE_MARGINS;
  const textStyleRules = Object.entries(TEXT_STYLES).map(
    ([name, {fontSize, lineHeight}]) =>
      `.${name} { font-size: ${fontSize}pt; line-height: ${lineHeight}pt; }`,
  );
  return `
${usesManrope ? createFontFaces() : ''}
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${paper.width}pt; background: white; color: ${colors.text}; font: 500 10.5pt/1.3 Manrope, -apple-system, sans-serif; }
b { font-weight: 800; }
.page { position: relative; height: ${paper.height - PAGE_HEIGHT_TOLERANCE}pt; padding: ${top}pt ${side}pt 0; overflow: hidden; }
.page + .page { break-before: page; }
.block { position: relative; }
.block > div { height: 100%; }
.block > img { position: absolute; object-fit: cover; }

${textStyleRules.join('\n')}
.line { white-space: pre; }
.line:not(.note) { text-align: ${isRightToLeft(locale) ? 'right' : 'left'}; }
.coverTitle, .title { font-weight: 800; letter-spacing: ${usesManrope ? '-0.015em' : 'normal'}; }
.label { font-weight: 800; color: ${colors.accentText}; }
.places { font-weight: 800; }
.detail { color: ${colors.textMuted}; }

footer { position: absolute; bottom: 28pt; left: ${side}pt; right: ${side}pt; display: flex; gap: 16pt; font-size: 8.5pt; line-height: 14pt; color: ${colors.textMuted}; white-space: nowrap; }
.runningTitle { flex: 1; min-width: 0; overflow: hidden; text-overflow: ellipsis; }
.watermark { font-weight: 800; color: ${colors.accentText}; }

.coverRule { width: 44pt; border-bottom: 5pt solid ${colors.accent}; }
.map { position: relative; direction: ltr; }
.map b { position: absolute; border-radius: 7pt; background: white; font-size: ${CITY_LABEL_FONT_SIZE}pt; line-height: ${CITY_LABEL_HEIGHT}pt; text-align: center; white-space: nowrap; }
.map svg, .flag svg { display: block; width: 100%; height: 100%; }
.flags { display: flex; gap: 6pt; }
.flag { display: block; flex: none; width: 27pt; height: 18pt; border: 0.5pt solid ${colors.border}; border-radius: 2.5pt; overflow: hidden; }

.figures { display: flex; gap: 16pt; }
.figure { flex: 0 1 25%; color: ${colors.textMuted}; font-size: 11pt; }
.figure b { display: block; color: ${colors.text}; font-size: 34pt; line-height: 44pt; }
.world { padding: 18pt 24pt; border-radius: 12pt; background: ${colors.accentSoft}; font-size: 13pt; }
.world b { display: block; color: ${colors.accentText}; font-size: 60pt; line-height: 72pt; }
.continent p { display: flex; justify-content: space-between; line-height: 16pt; color: ${colors.textMuted}; }
.continent b { color: ${colors.text}; }
.track { height: 7pt; margin-top: 5pt; border-radius: 4pt; background: ${colors.surfaceMuted}; }
.track div { height: 100%; border-radius: 4pt; background: ${colors.been}; }

.countries { display: flex; }
.country { display: flex; align-items: center; gap: 8pt; width: 33.33%; padding-inline-end: 6pt; font-size: 10pt; line-height: 11pt; }
.country b { color: ${colors.lived}; font-size: 8pt; margin-inline-start: 2pt; }

.entry { display: flex; align-items: center; gap: 10pt; border-top: 0.5pt solid ${colors.border}; color: ${colors.textMuted}; font-size: 9.5pt; white-space: nowrap; }
.entryFlag { flex: none; width: 27pt; }
.entryName { flex: 1; min-width: 0; }
.entryName .label { color: ${colors.text}; }
.entry > b { width: 26pt; text-align: end; color: ${colors.accentText}; }
`;
}
