import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {computeChecksum} from './checksums';
import {writeJson} from './files';
import {parseUnescoSites, type SourceSite} from './unescoSites';

export const DEFAULT_UNESCO_EXPORT =
  'https://data.unesco.org/api/explore/v2.1/catalog/datasets/whc001/exports/json';

const DOWNLOAD_TIMEOUT_MS = 45_000;

/** The list only grows, so an export with fewer sites is truncated or is a fixture. */
const MIN_SITE_COUNT = 1200;

export class UnescoExportError extends Error {
  constructor(location: string, cause: unknown) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    super(
      `Cannot read UNESCO_EXPORT ${location}: ${reason.replace(/\s+/g, ' ')}`,
      {cause},
    );
    this.name = 'UnescoExportError';
  }
}

function parseCompleteList(json: string): SourceSite[] {
  const sites = parseUnescoSites(json);
  if (sites.length < MIN_SITE_COUNT) {
    throw new Error(
      `site count ${sites.length} is below the minimum ${MIN_SITE_COUNT}`,
    );
  }
  return sites;
}

/** Downloads `url` once. Only a valid export is cached. */
async function downloadSites(
  url: string,
  cacheDirectory: string,
): Promise<SourceSite[]> {
  const cachePath = path.join(
    cacheDirectory,
    `unescoExport-${computeChecksum([url])}.json`,
  );
  if (existsSync(cachePath)) {
    return parseCompleteList(readFileSync(cachePath, 'utf8'));
  }
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  const json = await response.text();
  const sites = parseCompleteList(json);
  writeJson(cachePath, JSON.parse(json));
  return sites;
}

/** `location` is an HTTP(S) URL or a file path. Every failure is an `UnescoExportError`. */
export async function readUnescoExport(
  location: string,
  cacheDirectory: string,
): Promise<SourceSite[]> {
  try {
    return /^https?:\/\//.test(location)
      ? await downloadSites(location, cacheDirectory)
      : parseCompleteList(readFileSync(location, 'utf8'));
  } catch (error) {
    throw new UnescoExportError(location, error);
  }
}
