import {assertFreeSpace} from '../backup/temporaryFiles';
import type {FileSystem} from '../platform/FileSystem';
import type {PdfRequest} from '../platform/PdfGenerator';
import type {Services} from '../platform/Services';

/** On iOS the library never settles if the WebView's process is terminated. */
export const PRINT_TIMEOUT_MS = 120_000;

function getBookDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/travelBook`;
}

/** Never rejects: the next export or start-up repeats a failed removal. */
export function removeBookFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem
    .removePath(getBookDirectory(fileSystem))
    .catch(() => undefined);
}

function generatePdfWithTimeout(
  {fileSystem, pdfGenerator}: Services,
  request: PdfRequest,
): Promise<string> {
  const conversion = pdfGenerator.generatePdf(request);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(`PDF conversion timed out after ${PRINT_TIMEOUT_MS} ms`),
      );
      conversion.then(fileSystem.removePath).catch(() => undefined);
    }, PRINT_TIMEOUT_MS);
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Converts `request` to a PDF that replaces the previous book, and returns its path. */
export async function printBook(
  services: Services,
  request: PdfRequest,
): Promise<string> {
  const {fileSystem} = services;
  await removeBookFiles(fileSystem);
  await assertFreeSpace(fileSystem, 2 * request.html.length);
  const generatedPath = await generatePdfWithTimeout(services, request);
  try {
    const directory = getBookDirectory(fileSystem);
    const path = `${directory}/${request.fileName}.pdf`;
    await fileSystem.createDirectory(directory);
    await fileSystem.moveFile(generatedPath, path);
    return path;
  } finally {
    await fileSystem.removePath(generatedPath);
  }
}
