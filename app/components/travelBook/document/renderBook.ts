import {isRightToLeft} from '../../../domain/locales';
import type {BookContext} from './BookContext';
import {markup, type Markup} from './markup';
import type {Page, PhotoSources} from './pagination';
import {createStylesheet} from './stylesheet';

/** The WebView runs scripts and has network access, and the book needs neither. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export function renderPage(
  {t, locale, hasWatermark}: BookContext,
  {title, blocks}: Page,
  pageNumber: number,
  photoSources: PhotoSources,
): Markup {
  const content = blocks.map(
    ({height, spaceBefore = 0, render}, index) =>
      markup`<div class="block" style="height:${height}pt;margin-top:${index === 0 ? 0 : spaceBefore}pt">${render(photoSources)}</div>`,
  );
  // The direction is on the page: a right-to-left root would overflow to the left in WebKit.
  return markup`<section class="page" dir="${isRightToLeft(locale) ? 'rtl' : 'ltr'}">${content}<footer>
<span class="runningTitle"><bdi>${title ?? ''}</bdi></span>
${hasWatermark && markup`<span class="watermark">${t('travelBook.book.watermark')}</span>`}
${title !== null && markup`<b>${pageNumber}</b>`}</footer></section>`;
}

export function renderDocument(
  context: BookContext,
  title: string,
  pages: readonly Markup[],
): string {
  return markup`<!DOCTYPE html><html lang="${context.locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${title}</title><style>${{html: createStylesheet(context)}}</style></head><body>${pages}</body></html>`
    .html;
}
