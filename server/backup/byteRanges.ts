import {ApiError} from '../ApiError';

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  firstOffset: number;
  lastOffset: number;
}

/** Locates a body of `bodyByteCount` bytes in its archive. Without `header`, it is the whole archive. */
export function parseContentRange(
  header: string | undefined,
  bodyByteCount: number,
): {startOffset: number; archiveByteCount: number} {
  if (header === undefined) {
    return {startOffset: 0, archiveByteCount: bodyByteCount};
  }
  const match = header.match(/^bytes (\d+)-(\d+)\/(\d+)$/);
  if (!match) {
    throw new ApiError(
      'invalid_request',
      'Content-Range must have the form "bytes first-last/total"',
    );
  }
  const [firstOffset, lastOffset, archiveByteCount] = match
    .slice(1)
    .map(Number);
  if (
    lastOffset - firstOffset + 1 !== bodyByteCount ||
    lastOffset >= archiveByteCount
  ) {
    throw new ApiError(
      'invalid_request',
      `Content-Range "${header}" does not describe a body of ${bodyByteCount} bytes`,
    );
  }
  return {startOffset: firstOffset, archiveByteCount};
}

/**
 * Resolves a `Range` header against `byteCount` bytes. Returns undefined for an absent, malformed
 * or multi-range header, which HTTP lets a server ignore.
 */
export function parseRange(
  header: string | undefined,
  byteCount: number,
): ByteRange | 'unsatisfiable' | undefined {
  const [, firstText, lastText] = header?.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (!firstText && !lastText) {
    return undefined;
  }
  const firstOffset = firstText
    ? Number(firstText)
    : Math.max(0, byteCount - Number(lastText));
  const lastOffset =
    firstText && lastText
      ? Math.min(Number(lastText), byteCount - 1)
      : byteCount - 1;
  return firstOffset > lastOffset ? 'unsatisfiable' : {firstOffset, lastOffset};
}
