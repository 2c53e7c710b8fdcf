import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfGenerator} from '../platform/PdfGenerator';
import {translateDiskFull} from './diskFull';
import {moveToCache} from './fileSystem';

export const pdfGenerator: PdfGenerator = {
  generatePdf: async ({html, fileName, pageWidth, pageHeight}) => {
    // The library's own `fileName` gets random digits appended on Android, so the file is renamed instead.
    const {filePath} = await translateDiskFull(
      generatePDF({
        html,
        width: pageWidth,
        height: pageHeight,
        // The iOS defaults are a 10-point margin, beige paper and no CSS backgrounds.
        padding: 0,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      }),
    );
    return moveToCache(filePath, `${fileName}.pdf`);
  },
};
