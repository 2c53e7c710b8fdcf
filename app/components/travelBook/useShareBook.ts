import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';

/**
 * Returns a function that shares the PDF at `path`. Unmounting removes the file unless it
 * was shared: the receiving app may read it later, so it stays until the next export or start-up.
 */
export function useShareBook(path: string): () => void {
  const {t} = useTranslation();
  const {fileSystem, shareSheet} = useServices();
  const isSharedRef = useRef(false);

  useEffect(
    () => () => {
      if (!isSharedRef.current) {
        fileSystem.removePath(path).catch(() => undefined);
      }
    },
    [fileSystem, path],
  );

  return () => {
    isSharedRef.current = true;
    shareSheet
      .shareFile(path, 'application/pdf')
      .catch(() => showSnackbar(t('travelBook.shareFailed')));
  };
}
