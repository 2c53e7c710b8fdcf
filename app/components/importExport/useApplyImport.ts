import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportChoices} from '../../domain/import/importChoices';
import type {ResolvedImport} from '../../domain/import/resolveSource';
import {QUERY_KEYS} from '../../providers/queryClient';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {
  applyImport,
  type ImportResult,
} from '../../services/importExport/applyImport';
import {getImportFailure} from '../../services/importExport/importFailure';
import {useImportContext} from './useImportContext';

interface ApplyImport {
  /** Null unless the import is running. */
  fraction: number | null;
  startImport: (choices: ImportChoices) => void;
  /** Has no effect once the transaction has begun. */
  cancelImport: () => void;
}

/** A failure shows a snackbar and keeps the preview, with the user's choices. */
export function useApplyImport(
  resolvedImport: ResolvedImport,
  onApplied: (result: ImportResult) => void,
): ApplyImport {
  const {t} = useTranslation();
  const context = useImportContext();
  const queryClient = useQueryClient();
  const [fraction, setFraction] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startImport(choices: ImportChoices): Promise<void> {
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setFraction(0);
    try {
      const result = await applyImport(context, resolvedImport, choices, {
        signal,
        onProgress: setFraction,
      });
      await queryClient.invalidateQueries({queryKey: QUERY_KEYS.userData});
      onApplied(result);
    } catch (error) {
      setFraction(null);
      if (!signal.aborted) {
        const isDiskFull = getImportFailure(error).code === 'diskFull';
        showSnackbar(
          t(
            isDiskFull
              ? 'importExport.errors.diskFull.message'
              : 'common.saveFailed',
          ),
        );
      }
    }
  }

  return {
    fraction,
    startImport,
    cancelImport: () => abortControllerRef.current?.abort(),
  };
}
