import type {IncomingHttpHeaders} from 'node:http';

import {formatEntityTag} from '../../contracts/backupApi';
import {ApiError} from '../ApiError';
import type {Archive} from '../Store';

export type Preconditions = Pick<
  IncomingHttpHeaders,
  'if-match' | 'if-none-match'
>;

function matchesBackup(header: string, backup: Archive | undefined): boolean {
  return (
    backup !== undefined &&
    header
      .split(',')
      .some(tag => ['*', formatEntityTag(backup.sha256)].includes(tag.trim()))
  );
}

export function assertIfMatch(
  {'if-match': header}: Preconditions,
  backup: Archive | undefined,
): void {
  if (header !== undefined && !matchesBackup(header, backup)) {
    throw new ApiError(
      'precondition_failed',
      'If-Match does not match the stored backup',
    );
  }
}

export function assertIfNoneMatch(
  {'if-none-match': header}: Preconditions,
  backup: Archive | undefined,
): void {
  if (header !== undefined && matchesBackup(header, backup)) {
    throw new ApiError(
      'precondition_failed',
      'If-None-Match matches the stored backup',
    );
  }
}
