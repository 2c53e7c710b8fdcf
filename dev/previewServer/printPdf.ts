import type {PdfRequest} from '../../app/services/platform/PdfGenerator';
import {launchChromium} from './chromium';

const POINTS_PER_INCH = 72;

/** Prints `html` in a Chromium that has no network access. */
export async function printPdf({
  html,
  pageWidth,
  pageHeight,
}: PdfRequest): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({offline: true});
    await page.setContent(html);
    return await page.pdf({
      width: `${pageWidth / POINTS_PER_INCH}in`,
      height: `${pageHeight / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
