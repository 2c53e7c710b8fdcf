import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Trip} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useConfirmation} from '../../providers/ConfirmationProvider';
import {useDatabases} from '../../providers/DatabasesContext';
import {QUERY_KEYS} from '../../providers/queryClient';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {removePhotoFiles} from '../../services/photos/photoFiles';
import {deleteTrip} from '../../services/storage/tripRepository';

/**
 * Returns a function that deletes a trip and its photos after a confirmation.
 * `onDeleted` runs before the queries reload, so the caller can leave the trip's screens first.
 */
export function useDeleteTrip(
  onDeleted: () => void,
): (trip: Trip) => Promise<void> {
  const {t} = useTranslation();
  const {userDatabase} = useDatabases();
  const {fileSystem} = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const runSaveOperation = useSaveOperation();

  return async trip => {
    const isConfirmed = await requestConfirmation({
      title: t('trips.delete.title'),
      message: t('trips.delete.message', {name: trip.name}),
      confirmLabel: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await runSaveOperation(async () => {
      const localUris = await deleteTrip(userDatabase, trip.id);
      onDeleted();
      showSnackbar(t('trips.delete.done'));
      await queryClient.invalidateQueries({queryKey: QUERY_KEYS.trips});
      await removePhotoFiles(fileSystem, localUris);
    });
  };
}
