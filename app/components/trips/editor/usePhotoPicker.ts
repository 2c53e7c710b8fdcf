import type {TFunction} from 'i18next';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getRemainingPhotoCount, type StoredPhoto} from '../../../domain/trips';
import {useSetting} from '../../../hooks/useSettings';
import {useConfirmation} from '../../../providers/ConfirmationProvider';
import {useDatabases} from '../../../providers/DatabasesContext';
import {useServices} from '../../../providers/ServicesContext';
import {removeUnreferencedPhotos} from '../../../services/photos/photoFiles';
import {
  type PickedPhotoReport,
  storePickedPhotos,
} from '../../../services/photos/storePickedPhotos';
import {DiskFullError} from '../../../services/platform/FileSystem';
import {useRequirePro} from '../../paywall/useRequirePro';

export interface PhotoProgress {
  /** Counts from 1. */
  position: number;
  total: number;
}

export interface PhotoPickerState {
  /** True from the opening of the system picker until its photos are stored. */
  isBusy: boolean;
  progress: PhotoProgress | null;
  /** What went wrong in the last batch, in the user's language. */
  problem: string | null;
  /** Opens the system picker, or the Paywall at the free limit. */
  addPhotos: () => void;
}

function describeReport(
  {unreadableCount, stopReason}: PickedPhotoReport,
  t: TFunction,
): string | null {
  const sentences = [
    unreadableCount > 0 &&
      t('trips.photos.unreadable', {count: unreadableCount}),
    stopReason === 'limitReached' && t('trips.photos.limitReached'),
    stopReason === 'diskFull' && t('trips.photos.diskFull'),
  ];
  return sentences.filter(Boolean).join('\n') || null;
}

/** Adds photos to a draft that has `photoCount`. Unmounting removes the added files that no saved trip references. */
export function usePhotoPicker(
  photoCount: number,
  onPhotoStored: (photo: StoredPhoto) => void,
): PhotoPickerState {
  const {t} = useTranslation();
  const services = useServices();
  const {userDatabase} = useDatabases();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const requestConfirmation = useConfirmation();
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const activeBatchRef = useRef<AbortController | null>(null);
  const [storedUris] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      activeBatchRef.current?.abort();
      if (storedUris.size > 0) {
        // If this fails, the next start-up cleanup removes the files.
        removeUnreferencedPhotos(services.fileSystem, userDatabase, [
          ...storedUris,
        ]).catch(() => undefined);
      }
    },
    [services, storedUris, userDatabase],
  );

  async function explainPermission(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'image-lock-outline',
      title: t('trips.photos.permissionTitle'),
      message: t('trips.photos.permissionMessage'),
      confirmLabel: t('trips.photos.openSettings'),
    });
    if (isConfirmed) {
      await services.device.openAppSettings();
    }
  }

  async function runBatch(
    maxPhotoCount: number | null,
    signal: AbortSignal,
  ): Promise<void> {
    const result = await services.photoPicker.pickPhotos(maxPhotoCount);
    if (result.outcome === 'permissionDenied') {
      await explainPermission();
    } else if (result.outcome === 'picked') {
      const report = await storePickedPhotos(services, result.paths, {
        maxPhotoCount,
        signal,
        onPhotoStarted: index =>
          setProgress({position: index + 1, total: result.paths.length}),
        onPhotoStored: photo => {
          storedUris.add(photo.localUri);
          onPhotoStored(photo);
        },
      });
      setProblem(describeReport(report, t));
    }
  }

  async function pickPhotos(maxPhotoCount: number | null): Promise<void> {
    if (activeBatchRef.current) {
      return;
    }
    activeBatchRef.current = new AbortController();
    setIsBusy(true);
    setProblem(null);
    try {
      await runBatch(maxPhotoCount, activeBatchRef.current.signal);
    } catch (error) {
      setProblem(
        t(
          error instanceof DiskFullError
            ? 'trips.photos.diskFull'
            : 'trips.photos.pickerFailed',
        ),
      );
    } finally {
      activeBatchRef.current = null;
      setIsBusy(false);
      setProgress(null);
    }
  }

  function addPhotos(): void {
    const remainingCount = getRemainingPhotoCount(photoCount, isPro);
    if (remainingCount === 0) {
      requirePro(() => pickPhotos(null));
    } else {
      void pickPhotos(remainingCount);
    }
  }

  return {isBusy, progress, problem, addPhotos};
}
