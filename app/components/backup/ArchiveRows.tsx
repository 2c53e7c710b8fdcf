import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ARCHIVE_CONTENT_TYPE} from '../../../contracts/backupApi';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {exportArchive} from '../../services/backup/exportArchive';
import {restoreFromFile} from '../../services/backup/restoreArchive';
import {Divider} from '../../ui/Divider';
import {ListRow} from '../../ui/ListRow';
import {OperationDialog} from './OperationDialog';
import {useApplyRestore} from './useApplyRestore';
import {useBackupContext} from './useBackupContext';
import {useOperationDialog} from './useOperationDialog';
import {useShowFailure} from './useShowFailure';

/** Export everything and Restore from file, for a `RowGroup`. Neither needs Pro or an account. */
export function ArchiveRows(): ReactElement {
  const {t} = useTranslation();
  const {documentPicker, fileSystem, shareSheet} = useServices();
  const context = useBackupContext();
  const applyRestore = useApplyRestore();
  const {operationState, startOperation} = useOperationDialog();

  function handleExportPress(): void {
    startOperation({
      name: 'export',
      initialProgress: {phase: 'packing'},
      async run(control) {
        const {path, missingPhotoCount: count} = await exportArchive(
          context,
          control,
        );
        control.onProgress({phase: 'sharing'});
        await shareSheet.shareFile(path, ARCHIVE_CONTENT_TYPE);
        if (count > 0) {
          showSnackbar(t('backup.exportedWithMissingPhotos', {count}));
        }
      },
    });
  }

  function startRestore(archivePath: string): void {
    startOperation({
      name: 'restore',
      initialProgress: {phase: 'verifying'},
      async run(control) {
        try {
          await applyRestore(
            await restoreFromFile(context, archivePath, control),
          );
        } finally {
          // The picker's copy is in the cache directory, so a failed removal is harmless.
          await fileSystem.removePath(archivePath).catch(() => undefined);
        }
      },
    });
  }

  // The picker copies the file before it resolves, which takes a while for a large archive.
  const pickMutation = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onError: useShowFailure(),
  });

  function handleRestorePress(): void {
    // A callback passed to `mutate` does not run once the user has left Settings.
    pickMutation.mutate(undefined, {
      onSuccess: document => document && startRestore(document.path),
    });
  }

  return (
    <>
      <ListRow
        icon="archive-arrow-up-outline"
        title={t('backup.exportArchive')}
        subtitle={t('backup.exportArchiveHint')}
        disabled={pickMutation.isPending}
        onPress={handleExportPress}
      />
      <Divider />
      <ListRow
        icon="backup-restore"
        title={t('backup.restoreFromFile')}
        subtitle={t('backup.restoreFromFileHint')}
        disabled={pickMutation.isPending}
        onPress={handleRestorePress}
      />
      {operationState && <OperationDialog {...operationState} />}
    </>
  );
}
