import {DiskFullError} from '../platform/FileSystem';

export type BookFailureCode = 'diskFull' | 'timeout' | 'tooLarge' | 'failed';

export class BookTooLargeError extends Error {
  override name = 'BookTooLargeError';
}

export function getBookFailureCode(error: Error): BookFailureCode {
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  if (error instanceof BookTooLargeError) {
    return 'tooLarge';
  }
  // The message of react-native-html-to-pdf's timeout on Android, and of `printBook`'s.
  return error.message.includes('timed out') ? 'timeout' : 'failed';
}
