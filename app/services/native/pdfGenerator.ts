import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfGenerator, PdfRequest} from '../platform/PdfGenerator';
import {translateDiskFull} from './diskFull';
import {fileSystem, moveToCache} from './fileSystem';
import {type HtmlSource, writeHtmlLoader} from './htmlLoader';

/**
 * Android's WebView receives HTML as a base64 data URL and drops one above 20 MiB, which is
 * about 15 MB of HTML. A UTF-16 code unit takes up to three bytes.
 */
const MAX_ANDROID_HTML_LENGTH = 5_000_000;

/** Android creates its `PDF_*` output file first, and does not remove it after a failure. */
async function removePartialOutput(): Promise<void> {
  const {cacheDirectory} = fileSystem;
  for (const {name} of await fileSystem.listDirectory(cacheDirectory)) {
    if (name.startsWith('PDF_')) {
      await fileSystem.removePath(`${cacheDirectory}/${name}`);
    }
  }
}

async function printHtml(
  source: HtmlSource,
  {fileName, pageWidth, pageHeight}: PdfRequest,
): Promise<string> {
  // The library's own `fileName` gets random digits appended on Android, so the file is renamed instead.
  const {filePath} = await translateDiskFull(
    generatePDF({
      ...source,
      width: pageWidth,
      height: pageHeight,
      // The iOS defaults are a 10-point margin, beige paper and no CSS backgrounds.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  ).catch(async error => {
    await removePartialOutput();
    throw error;
  });
  return moveToCache(filePath, `${fileName}.pdf`);
}

export const pdfGenerator: PdfGenerator = {
  generatePdf: async request => {
    const {html} = request;
    if (Platform.OS !== 'android' || html.length <= MAX_ANDROID_HTML_LENGTH) {
      return printHtml({html}, request);
    }
    const directory = `${fileSystem.cacheDirectory}/htmlLoader`;
    try {
      return await printHtml(await writeHtmlLoader(html, directory), request);
    } finally {
      await fileSystem.removePath(directory);
    }
  },
};
