import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';

import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';

const IMAGE_SIZE = {width: 1080, height: 1920};

/** Captures `cardRef` as a PNG and opens the share sheet. Each share replaces the previous file of `year`. */
export function useShareCard(
  cardRef: RefObject<View | null>,
  year: number,
): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const {fileSystem, shareSheet, viewCapture} = useServices();
  return useMutation({
    mutationFn: async () => {
      const capturePath = await viewCapture.captureView(cardRef, IMAGE_SIZE);
      const cardPath = `${fileSystem.cacheDirectory}/farflung-${year}.png`;
      await fileSystem.removePath(cardPath);
      await fileSystem.moveFile(capturePath, cardPath);
      await shareSheet.shareFile(cardPath, 'image/png');
    },
    onError: () => showSnackbar(t('stats.review.shareFailed')),
  });
}
