import type {Services} from '../platform/Services';
import type {SqlDatabase} from '../storage/sqlDatabase';

/** The dependencies of import and CSV export. */
export interface ImportContext extends Pick<
  Services,
  'archiver' | 'device' | 'fileSystem' | 'imageResizer'
> {
  userDatabase: SqlDatabase;
  referenceDatabase: SqlDatabase;
}

/** How the caller of a long step follows it and cancels it. */
export interface ImportControl {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}
