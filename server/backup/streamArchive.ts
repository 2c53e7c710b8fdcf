import {Readable} from 'node:stream';

import {ApiError} from '../ApiError';
import type {Store} from '../Store';
import type {ByteRange} from './byteRanges';

/**
 * Streams a range of one archive, a part at a time. A replacement has another `archiveId`, so the
 * stream never mixes two archives: if this one is deleted meanwhile, the stream fails.
 */
export function streamArchive(
  store: Store,
  archiveId: string,
  {firstOffset, lastOffset}: ByteRange,
): Readable {
  async function* readChunks(): AsyncGenerator<Buffer> {
    let offset = firstOffset;
    while (offset <= lastOffset) {
      const part = await store.findPart(archiveId, offset);
      if (!part) {
        throw new ApiError('unavailable', 'The archive was deleted');
      }
      const chunk = part.bytes.subarray(
        offset - part.startOffset,
        lastOffset + 1 - part.startOffset,
      );
      yield chunk;
      offset += chunk.length;
    }
  }

  return Readable.from(readChunks(), {objectMode: false});
}
