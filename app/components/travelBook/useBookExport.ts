import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {selectPaper} from '../../domain/travelBook/paper';
import type {BookSummary} from '../../domain/travelBook/summary';
import {useDatabases} from '../../providers/DatabasesContext';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {getSettings} from '../../services/storage/settingsRepository';
import {
  getBookFailureCode,
  type BookFailureCode,
} from '../../services/travelBook/bookFailure';
import {exportBook, type BookProgress, type ExportedBook} from './exportBook';
import {useBookColors} from './useBookColors';

export type ExportState =
  | {status: 'idle'}
  | {status: 'running'; progress: BookProgress | null}
  | {status: 'failed'; failureCode: BookFailureCode}
  | {status: 'ready'; book: ExportedBook};

interface BookExport {
  state: ExportState;
  startExport: () => void;
  /** Cancels a running export, and returns to `idle` immediately. */
  resetExport: () => void;
}

export function useBookExport(summary: BookSummary): BookExport {
  const {t} = useTranslation();
  const services = useServices();
  const databases = useDatabases();
  const locale = useLocale();
  const formatters = useFormatters();
  const colors = useBookColors();
  const [progress, setProgress] = useState<BookProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  async function runExport(signal: AbortSignal): Promise<ExportedBook> {
    // Read now, because an export may start as the purchase of Pro completes.
    const {isPro, showDisputed} = await getSettings(databases.userDatabase);
    const paper = selectPaper(services.device.getRegionCode());
    const allowScreenLock = services.device.keepScreenAwake();
    return exportBook({
      services,
      databases,
      summary,
      context: {
        t,
        locale,
        formatters,
        paper,
        colors,
        showDisputed,
        hasWatermark: !isPro,
      },
      signal,
      onProgress: setProgress,
    }).finally(allowScreenLock);
  }

  const mutation = useMutation({
    mutationFn: runExport,
    // The PDF library converts one document at a time, so an export waits for a cancelled one.
    scope: {id: 'travelBook'},
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setProgress(null);
    mutation.mutate(controllerRef.current.signal);
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  function getState(): ExportState {
    switch (mutation.status) {
      case 'idle':
        return {status: 'idle'};
      case 'pending':
        return {status: 'running', progress};
      case 'error':
        return {
          status: 'failed',
          failureCode: getBookFailureCode(mutation.error),
        };
      case 'success':
        return {status: 'ready', book: mutation.data};
    }
  }

  return {state: getState(), startExport, resetExport};
}
