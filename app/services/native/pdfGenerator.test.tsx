import {readdirSync, writeFileSync} from 'node:fs';

import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';

import {
  CachesDirectoryPath,
  disk,
} from '../../../dev/testing/nativeLibraries/reactNativeFs';
import {DiskFullError} from '../platform/FileSystem';
import {pdfGenerator} from './pdfGenerator';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const REQUEST = {
  html: '<p>Japan</p>',
  fileName: '旅',
  pageWidth: 595,
  pageHeight: 842,
};

beforeEach(() => {
  // iOS resolves with the path even if it could not write the file.
  generatePDF.mockImplementation(async () => {
    const filePath = `${CachesDirectoryPath}/PDF_4711.pdf`;
    if (!disk.isFull) {
      writeFileSync(filePath, '%PDF');
    }
    return {filePath};
  });
});

test('generatePdf gives the file exactly the requested name', async () => {
  expect(await pdfGenerator.generatePdf(REQUEST)).toBe(
    `${CachesDirectoryPath}/旅.pdf`,
  );
});

test('generatePdf prints backgrounds to the edge of the page', async () => {
  await pdfGenerator.generatePdf(REQUEST);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      padding: 0,
      shouldPrintBackgrounds: true,
    }),
  );
});

test('generatePdf rejects with DiskFullError when the file was not written', async () => {
  disk.isFull = true;

  await expect(pdfGenerator.generatePdf(REQUEST)).rejects.toBeInstanceOf(
    DiskFullError,
  );
});

test('generatePdf removes the partial file of a failed conversion', async () => {
  generatePDF.mockImplementation(async () => {
    writeFileSync(`${CachesDirectoryPath}/PDF_4711.pdf`, '%P');
    throw new Error('PDF conversion timed out');
  });

  await expect(pdfGenerator.generatePdf(REQUEST)).rejects.toThrow('timed out');

  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

describe('HTML above the size of a data URL', () => {
  const largeRequest = {...REQUEST, html: '旅'.repeat(5_300_000)};

  test('is passed directly only on iOS', async () => {
    await pdfGenerator.generatePdf(largeRequest);

    const [{html}] = generatePDF.mock.lastCall;
    expect(html === largeRequest.html).toBe(Platform.OS === 'ios');
  });

  test('leaves only the PDF in the cache directory', async () => {
    await pdfGenerator.generatePdf(largeRequest);

    expect(readdirSync(CachesDirectoryPath)).toEqual(['旅.pdf']);
  });
});
