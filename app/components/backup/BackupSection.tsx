import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSettings} from '../../hooks/useSettings';
import {useFormatters} from '../../providers/LocaleProvider';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {backUpToCloud} from '../../services/backup/backUpToCloud';
import {restoreFromCloud} from '../../services/backup/restoreArchive';
import {ListRow} from '../../ui/ListRow';
import {ProBadge} from '../../ui/ProBadge';
import {RowGroup} from '../../ui/RowGroup';
import {SectionHeader} from '../../ui/SectionHeader';
import {useRequirePro} from '../paywall/useRequirePro';
import {AccountCard} from './AccountCard';
import {OperationDialog} from './OperationDialog';
import {useAccountEmail} from './useAccount';
import {useApplyRestore} from './useApplyRestore';
import {useBackupContext} from './useBackupContext';
import {useOperationDialog, type Operation} from './useOperationDialog';
import {useRequireSession} from './useRequireSession';

/** The Backup section of Settings, with its header. */
export function BackupSection(): ReactElement {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const navigation = useNavigation();
  const {isPro, lastBackupAt} = useSettings();
  const email = useAccountEmail();
  const context = useBackupContext();
  const requirePro = useRequirePro();
  const requireSession = useRequireSession();
  const applyRestore = useApplyRestore();
  const {operationState, startOperation} = useOperationDialog();

  function startCloudOperation(
    name: Operation['name'],
    run: Operation['run'],
  ): void {
    requirePro(() =>
      requireSession(() =>
        startOperation({name, initialProgress: {phase: 'connecting'}, run}),
      ),
    );
  }

  function handleBackUpPress(): void {
    startCloudOperation('backUp', async control => {
      const {missingPhotoCount: count} = await backUpToCloud(context, control);
      showSnackbar(
        count === 0
          ? t('backup.backedUp')
          : t('backup.backedUpWithMissingPhotos', {count}),
      );
    });
  }

  function handleRestorePress(): void {
    startCloudOperation('restore', async control =>
      applyRestore(await restoreFromCloud(context, control)),
    );
  }

  return (
    <>
      <SectionHeader title={t('backup.title')} />
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title={t('backup.backUpNow')}
          subtitle={
            lastBackupAt === null
              ? t('backup.neverBackedUp')
              : t('backup.lastBackup', {time: formatTimestamp(lastBackupAt)})
          }
          trailing={!isPro && <ProBadge />}
          onPress={handleBackUpPress}
        />
        <ListRow
          icon="cloud-download-outline"
          title={t('backup.restore')}
          trailing={!isPro && <ProBadge />}
          onPress={handleRestorePress}
        />
        {/* Signing in needs no Pro, so that an account can be deleted from any phone. */}
        {email === null && (
          <ListRow
            icon="account-circle-outline"
            title={t('backup.account.signIn')}
            subtitle={t(
              isPro ? 'backup.account.signInHint' : 'backup.account.manageHint',
            )}
            hasChevron
            onPress={() => navigation.navigate('BackupEmail')}
          />
        )}
      </RowGroup>
      {email ? <AccountCard email={email} /> : null}
      {operationState && <OperationDialog {...operationState} />}
    </>
  );
}
