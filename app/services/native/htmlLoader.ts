import {fileSystem} from './fileSystem';
import {convertPathToUri} from './fileUri';

const SCRIPT_NAME = 'writeDocument.js';
const CHUNK_LENGTH = 512 * 1024;

export interface HtmlSource {
  html: string;
  baseURL?: string;
}

/** Stores `html` as a script in `directory`, and returns a short page that loads as the same document. */
export async function writeHtmlLoader(
  html: string,
  directory: string,
): Promise<HtmlSource> {
  await fileSystem.removePath(directory);
  await fileSystem.createDirectory(directory);
  const encoder = new TextEncoder();
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    const chunk = html.slice(offset, offset + CHUNK_LENGTH);
    await fileSystem.appendBytes(
      `${directory}/${SCRIPT_NAME}`,
      encoder.encode(`document.write(${JSON.stringify(chunk)});\n`),
    );
  }
  // The script blocks the parser, so the page finishes loading only once `html` and its images have.
  return {
    html: `<!DOCTYPE html><meta charset="utf-8"><script src="${SCRIPT_NAME}"></script>`,
    baseURL: convertPathToUri(`${directory}/`),
  };
}
