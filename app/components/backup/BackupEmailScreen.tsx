import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import * as v from 'valibot';

import {emailSchema} from '../../../contracts/backupApi';
import type {ScreenProps} from '../../navigation/routes';
import {requestCode} from '../../services/api/accountRequests';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Icon} from '../../ui/Icon';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {TextField} from '../../ui/TextField';
import {SignInIntro} from './SignInIntro';
import {useBackupContext} from './useBackupContext';
import {useShowFailure} from './useShowFailure';

export function BackupEmailScreen({
  navigation,
}: ScreenProps<'BackupEmail'>): ReactElement {
  const {t} = useTranslation();
  const {httpClient} = useBackupContext();
  const showFailure = useShowFailure();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const {mutate, isPending} = useMutation({
    mutationFn: (email: string) => requestCode(httpClient, email),
    onError: error => {
      Keyboard.dismiss();
      showFailure(error);
    },
  });

  function handleTextChange(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function submitEmail(): void {
    const result = v.safeParse(emailSchema, text);
    setIsInvalid(!result.success);
    if (result.success && !isPending) {
      const email = result.output;
      // A callback passed to `mutate` does not run once the user has left the screen.
      mutate(email, {
        onSuccess: () => navigation.navigate('BackupCode', {email}),
      });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.account.signIn')} />
      <ScreenScrollView>
        <SignInIntro
          icon="cloud-check-outline"
          heading={t('backup.email.heading')}
          message={t('backup.email.message')}
        />
        <TextField
          label={t('backup.email.label')}
          value={text}
          error={isInvalid ? t('backup.email.invalid') : undefined}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={submitEmail}
        />
        <View style={styles.privacy}>
          <Icon name="shield-check-outline" size={18} color="textMuted" />
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.privacyText}>
            {t('backup.email.privacy')}
          </AppText>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('backup.email.send')}
          isLoading={isPending}
          onPress={submitEmail}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: {flexDirection: 'row', gap: 6, marginTop: SPACING.lg},
  privacyText: {flex: 1},
});
