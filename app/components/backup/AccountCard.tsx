import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useSetting, useUpdateSettings} from '../../hooks/useSettings';
import {useConfirmation} from '../../providers/ConfirmationProvider';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {eraseAccount, signOut} from '../../services/backup/account';
import {SPACING} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {maskEmail} from './maskEmail';
import {useRefreshAccount} from './useAccount';
import {useBackupContext} from './useBackupContext';
import {useShowFailure} from './useShowFailure';

interface AccountCardProps {
  email: string;
}

export function AccountCard({email}: AccountCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const context = useBackupContext();
  const isEmailHidden = useSetting('backupAccountEmailHidden');
  const shownEmail = isEmailHidden ? maskEmail(email) : email;
  const isTextLarge = useIsTextLarge();
  const updateSettings = useUpdateSettings();
  const runSaveOperation = useSaveOperation();
  const requestConfirmation = useConfirmation();
  const callbacks = {onError: useShowFailure(), onSettled: useRefreshAccount()};

  const signOutMutation = useMutation({
    mutationFn: () => signOut(context),
    onSuccess: () => showSnackbar(t('backup.account.signedOut')),
    ...callbacks,
  });
  const deleteMutation = useMutation({
    mutationFn: () => eraseAccount(context),
    onSuccess: () => showSnackbar(t('backup.account.deleted')),
    ...callbacks,
  });
  const isBusy = signOutMutation.isPending || deleteMutation.isPending;
  const spinner = <ActivityIndicator color={colors.accentText} />;

  function toggleEmailVisibility(): void {
    runSaveOperation(() =>
      updateSettings({backupAccountEmailHidden: !isEmailHidden}),
    );
  }

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'account-remove-outline',
      title: t('backup.account.deleteTitle'),
      message: t('backup.account.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate();
    }
  }

  return (
    <RowGroup style={styles.card}>
      <View style={styles.emailRow}>
        <ListRow
          icon="account-circle-outline"
          // Large text would otherwise wrap the address in the middle of a word.
          title={isTextLarge ? shownEmail.replace('@', '\n@') : shownEmail}
          subtitle={t('backup.account.signedIn')}
          style={styles.email}
        />
        <IconButton
          icon={isEmailHidden ? 'eye-outline' : 'eye-off-outline'}
          color="textMuted"
          label={t(
            isEmailHidden
              ? 'backup.account.showEmail'
              : 'backup.account.hideEmail',
          )}
          onPress={toggleEmailVisibility}
        />
      </View>
      <ListRow
        icon="logout"
        title={t('backup.account.signOut')}
        trailing={signOutMutation.isPending && spinner}
        disabled={isBusy}
        onPress={() => signOutMutation.mutate()}
      />
      <ListRow
        icon="account-remove-outline"
        title={t('backup.account.delete')}
        isDestructive
        trailing={deleteMutation.isPending && spinner}
        disabled={isBusy}
        onPress={handleDeletePress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: SPACING.md},
  emailRow: {flexDirection: 'row', alignItems: 'center', paddingEnd: 6},
  email: {flex: 1, paddingEnd: 0},
});
