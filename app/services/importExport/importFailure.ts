import {
  ImportError,
  type ImportErrorCode,
} from '../../domain/import/importError';
import {getBackupFailure} from '../backup/backupFailure';

export interface ImportFailure {
  code: ImportErrorCode | 'diskFull' | 'unexpected';
  line: number | null;
}

/** Classifies any `error` that an import rejects with. */
export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) {
    return {code: error.code, line: error.line};
  }
  const isDiskFull = getBackupFailure(error).kind === 'diskFull';
  return {code: isDiskFull ? 'diskFull' : 'unexpected', line: null};
}
