import type {FileSystem} from '../../app/services/platform/FileSystem';
import type {PdfGenerator} from '../../app/services/platform/PdfGenerator';
import type {Switches} from '../fakes/switches';

/** A page cannot print to a file, so the preview server prints the HTML in Chromium. */
export function createBrowserPdfGenerator(
  fileSystem: FileSystem,
  switches: Switches,
): PdfGenerator {
  return {
    async generatePdf(request) {
      if (switches.isPdfGenerationFailing) {
        throw new Error('PDF conversion timed out');
      }
      const response = await fetch('/pdf', {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(request),
      });
      if (!response.ok) {
        throw new Error(`POST /pdf failed: ${await response.text()}`);
      }
      const path = `${fileSystem.cacheDirectory}/${request.fileName}.pdf`;
      await fileSystem.removePath(path);
      await fileSystem.appendBytes(
        path,
        new Uint8Array(await response.arrayBuffer()),
      );
      return path;
    },
  };
}
