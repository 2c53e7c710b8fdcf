import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import {Button} from '../../ui/Button';
import {Dialog} from '../../ui/Dialog';
import type {IconName} from '../../ui/Icon';
import {ProgressDetails} from './ProgressDetails';
import {RestoreComparison} from './RestoreComparison';
import {StoredBackupSummary} from './StoredBackupSummary';
import type {OperationName, OperationState} from './useOperationDialog';

const OPERATION_ICONS: Record<OperationName, IconName> = {
  backUp: 'cloud-upload-outline',
  restore: 'backup-restore',
  export: 'archive-arrow-up-outline',
};

/** Every branch returns a `Dialog`, so one native modal stays open: iOS cannot swap two at once. */
export function OperationDialog({
  name,
  step,
  cancel,
}: OperationState): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {device} = useServices();

  // Auto-lock would suspend the app in the middle of a transfer.
  useEffect(() => device.keepScreenAwake(), [device]);

  if (step.phase === 'confirmingOverwrite') {
    return (
      <Dialog
        icon="cloud-alert-outline"
        title={t('backup.overwrite.title')}
        message={t('backup.overwrite.message')}
        onClose={() => step.answer(false)}>
        <StoredBackupSummary backup={step.storedBackup} />
        <Button
          variant="danger"
          label={t('backup.overwrite.confirm')}
          onPress={() => step.answer(true)}
        />
        <Button
          variant="secondary"
          label={t('backup.overwrite.cancel')}
          onPress={() => step.answer(false)}
        />
      </Dialog>
    );
  }

  if (step.phase === 'confirmingRestore') {
    return (
      <Dialog
        icon={OPERATION_ICONS.restore}
        title={t('backup.comparison.title')}
        message={t('backup.comparison.message', {
          time: formatTimestamp(step.proposal.snapshot.createdAt),
        })}
        onClose={() => step.answer(false)}>
        <RestoreComparison proposal={step.proposal} />
        <Button
          variant="danger"
          label={t('backup.comparison.confirm')}
          onPress={() => step.answer(true)}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => step.answer(false)}
        />
      </Dialog>
    );
  }

  const isCancellable = !['replacing', 'sharing', 'cancelling'].includes(
    step.phase,
  );
  return (
    <Dialog
      icon={OPERATION_ICONS[name]}
      title={t(`backup.progress.${name}`)}
      message={t('backup.progress.keepOpen')}
      onClose={() => isCancellable && cancel()}>
      <ProgressDetails step={step} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={!isCancellable}
        onPress={cancel}
      />
    </Dialog>
  );
}
