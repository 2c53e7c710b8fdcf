import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard, StyleSheet} from 'react-native';

import {CODE_LENGTH, CODE_LIFETIME_MINUTES} from '../../../contracts/backupApi';
import type {ScreenProps} from '../../navigation/routes';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {requestCode} from '../../services/api/accountRequests';
import {signIn} from '../../services/backup/account';
import {getBackupFailure} from '../../services/backup/backupFailure';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {CodeField} from './CodeField';
import {SignInIntro} from './SignInIntro';
import {useRefreshAccount} from './useAccount';
import {useBackupContext} from './useBackupContext';
import {useCountdown} from './useCountdown';
import {useShowFailure} from './useShowFailure';

const RESEND_DELAY_SECONDS = 30;

type CodeError = 'codeIncorrect' | 'codeExpired';

export function BackupCodeScreen({
  navigation,
  route,
}: ScreenProps<'BackupCode'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation();
  const context = useBackupContext();
  const refreshAccount = useRefreshAccount();
  const showFailure = useShowFailure();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<CodeError | null>(null);
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  function handleError(error: unknown): void {
    const {kind} = getBackupFailure(error);
    if (kind === 'codeIncorrect' || kind === 'codeExpired') {
      setCode('');
      setCodeError(kind);
    } else {
      Keyboard.dismiss();
      showFailure(error);
    }
  }

  const signInMutation = useMutation({
    mutationFn: (submittedCode: string) =>
      signIn(context, email, submittedCode),
    onSuccess: async () => {
      await refreshAccount();
      AccessibilityInfo.announceForAccessibility(t('backup.account.signedIn'));
    },
    onError: handleError,
  });

  const resendMutation = useMutation({
    mutationFn: () => requestCode(context.httpClient, email),
    onSuccess: () => {
      setCode('');
      setCodeError(null);
      restartCountdown();
      showSnackbar(t('backup.code.resent'));
    },
    onError: handleError,
  });

  function submitCode(submittedCode: string): void {
    // Closes this screen and the email screen, unless the user has left already.
    signInMutation.mutate(submittedCode, {onSuccess: () => navigation.pop(2)});
  }

  function handleCodeChange(newCode: string): void {
    if (signInMutation.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    setCodeError(null);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  const canResend = resendSeconds === 0 || codeError === 'codeExpired';

  return (
    <Screen>
      <ScreenHeader title={t('backup.account.signIn')} />
      <ScreenScrollView>
        <SignInIntro
          icon="email-fast-outline"
          heading={t('backup.code.heading')}
          message={t('backup.code.message', {email})}
        />
        <CodeField
          code={code}
          error={codeError ? t(`backup.failure.${codeError}`) : undefined}
          onChange={handleCodeChange}
        />
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {t('backup.code.hint', {minutes: CODE_LIFETIME_MINUTES})}
        </AppText>
        {canResend ? (
          <Button
            variant="text"
            label={t('backup.code.resend')}
            isDisabled={signInMutation.isPending}
            isLoading={resendMutation.isPending}
            onPress={resendMutation.mutate}
            style={styles.resend}
          />
        ) : (
          <AppText
            variant="bodyStrong"
            color="textMuted"
            style={styles.countdown}>
            {t('backup.code.resendIn', {seconds: resendSeconds})}
          </AppText>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('backup.account.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={signInMutation.isPending}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {marginTop: SPACING.lg},
  countdown: {paddingVertical: SPACING.lg},
  resend: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
