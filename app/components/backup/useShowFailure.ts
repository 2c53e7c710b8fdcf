import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '../../providers/SnackbarProvider';
import {getBackupFailure} from '../../services/backup/backupFailure';
import {formatByteCount} from './formatByteCount';

/** Returns a function that explains `error` in a snackbar. A cancellation shows none. */
export function useShowFailure(): (error: unknown) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return error => {
    const failure = getBackupFailure(error);
    switch (failure.kind) {
      case 'cancelled':
        return;
      case 'offline':
        return showSnackbar(t('common.offline'));
      case 'unauthorized':
        return showSnackbar(t('backup.failure.unauthorized'), [
          {
            label: t('backup.account.signIn'),
            onPress: () => navigation.navigate('BackupEmail'),
          },
        ]);
      case 'rateLimited':
        return showSnackbar(
          t('backup.failure.rateLimited', {
            count: Math.ceil(failure.retryAfterSeconds / 60),
          }),
        );
      case 'archiveTooLarge':
        return showSnackbar(
          t('backup.failure.archiveTooLarge', {
            limit: formatByteCount(t, failure.maxByteCount),
          }),
        );
      default:
        return showSnackbar(t(`backup.failure.${failure.kind}`));
    }
  };
}
